import { deleteDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { useCallback } from 'react';
import { collectionAt, documentAt, send } from '..';
import { useUid } from '../../redux/session';
import { PINNED, privateKey } from '../cache';
import { useLive } from '../live';

const watchOf = (uid, listingId) =>
  documentAt('users', uid, 'watches', listingId);

// One listener serves every heart. It hears the phone's own writes before the server does.
export function useWatches(select) {
  const uid = useUid();
  return useLive(
    privateKey(uid, 'watches'),
    () => collectionAt('users', uid, 'watches'),
    {
      ...PINNED,
      enabled: Boolean(uid),
      select,
    },
  );
}

export function useIsWatched(listingId) {
  const select = useCallback(
    watches => watches.some(({ id }) => id === listingId),
    [listingId],
  );
  return useWatches(select).data ?? false;
}

export const addWatch = (uid, listingId) =>
  send(() =>
    setDoc(
      watchOf(uid, listingId),
      { userId: uid, listingId, createdAt: serverTimestamp() },
      { merge: true },
    ),
  );

export const removeWatch = (uid, listingId) =>
  send(() => deleteDoc(watchOf(uid, listingId)));
