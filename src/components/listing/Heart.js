import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { useUid } from '../../redux/session';
import { addWatch, removeWatch, useIsWatched } from '../../services/watches';
import { IconButton } from '../Button';
import { useErrorToast } from '../Toasts';
import { useSignInFirst } from '../useSignInFirst';

export function Heart({ listing: { id, sellerId }, style }) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const uid = useUid();
  const signInFirst = useSignInFirst();
  const isWatched = useIsWatched(id);
  if (uid === sellerId && !isWatched) return null;

  function toggle() {
    if (!uid) return signInFirst('watch', id);
    selectionAsync();
    (isWatched ? removeWatch : addWatch)(uid, id).catch(showError);
  }

  return (
    <IconButton
      icon={isWatched ? 'heart' : 'heart-outline'}
      tone={isWatched ? 'pink' : 'primary'}
      label={t(isWatched ? 'item.unwatch' : 'item.watch')}
      style={style}
      onPress={toggle}
    />
  );
}
