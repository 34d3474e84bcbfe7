// Firestore listeners as queries: the first snapshot answers the query, and later ones update it.
import { toRecord } from '@klubbslag/functions/rules/documents';
import { hashKey, useQuery } from '@tanstack/react-query';
import { limit, onSnapshot, query } from 'firebase/firestore';
import { useState } from 'react';
import { withTimeout } from '.';
import { queryClient, whenUnobserved } from './cache';

const FIRST_PAGE_SIZE = 10;

const listeners = new Map();

function stopListening(hash) {
  if (!listeners.has(hash)) return;
  listeners.get(hash)();
  listeners.delete(hash);
  // An answer is fresh for exactly as long as its listener runs.
  queryClient.getQueryCache().get(hash)?.invalidate();
}
whenUnobserved(({ queryHash }) => stopListening(queryHash));

function listen(source, { queryKey, signal }) {
  const hash = hashKey(queryKey);
  stopListening(hash);
  return new Promise((resolve, reject) => {
    let heardFromServer = false;
    const onNext = snapshot => {
      // Offline, Firestore answers with an empty success, and during a write of our own with only
      // the fields written. Neither may replace what is cached.
      const { fromCache, hasPendingWrites } = snapshot.metadata;
      heardFromServer ||= !fromCache && !hasPendingWrites;
      if (!heardFromServer) return;
      const data = snapshot.docs
        ? snapshot.docs.map(toRecord)
        : toRecord(snapshot);
      queryClient.setQueryData(queryKey, data);
      resolve();
    };
    const onError = error => {
      stopListening(hash);
      reject(error);
    };
    signal.addEventListener('abort', resolve);
    listeners.set(
      hash,
      onSnapshot(source, { includeMetadataChanges: true }, onNext, onError),
    );
  });
}

/** `source` makes a Firestore document reference or query. A missing document is null. */
export const useLive = (queryKey, source, options) =>
  useQuery({
    queryKey,
    queryFn: async context => {
      await withTimeout(listen(source(), context));
      return queryClient.getQueryData(queryKey) ?? null;
    },
    staleTime: Infinity,
    ...options,
  });

/** A live list that grows on request. It doubles, so the reads stay in proportion to the rows. */
export function useLiveList(key, source) {
  const [size, setSize] = useState(FIRST_PAGE_SIZE);
  const result = useLive(
    [...key, size],
    () => query(source(), limit(size + 1)),
    {
      placeholderData: () => queryClient.getQueryData([...key, size / 2]),
    },
  );
  return {
    query: result,
    items: result.data?.slice(0, size) ?? [],
    hasMore: result.isPlaceholderData || result.data?.length > size,
    showMore: () => setSize(size * 2),
  };
}
