import { isMember } from '@klubbslag/functions/rules/profile';
import { updateDoc } from 'firebase/firestore';
import { useTranslation } from 'react-i18next';
import { call, documentAt, send } from '..';
import { useLive } from '../live';
import { removeImages, uploadImage } from '../media';

export const useProfile = id =>
  useLive(['profile', id], () => documentAt('users', id));

/** Names are looked up and never copied, so a rename or a deletion shows everywhere. */
export function useDisplayName(id) {
  const { t } = useTranslation();
  const { data: profile } = useProfile(id);
  if (profile === undefined) return '…';
  return isMember(profile) ? profile.displayName : t('profile.deleted');
}

export const saveProfile = (uid, fields) =>
  send(() => updateDoc(documentAt('users', uid), fields));

export async function replaceProfileImage(mediaStore, { kind, uri, oldUrl }) {
  await call('setProfileImage', {
    kind,
    url: await uploadImage(mediaStore, uri, kind),
  });
  await removeImages(mediaStore, [oldUrl]);
}
