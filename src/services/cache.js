import { DAY, SECOND } from '@klubbslag/functions/rules/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';

const KEPT_FOR_MS = 7 * DAY;
// Android cannot read back a stored value of more than 2 MB.
const MOST_STORED_CHARS = 600_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { gcTime: KEPT_FOR_MS, staleTime: 30 * SECOND, retry: false },
    // Otherwise a bid made offline would wait and be sent later.
    mutations: { networkMode: 'always' },
  },
});

/** Query options: never stored, or stored before all else. */
export const UNSTORED = { meta: { stored: false } };
export const PINNED = { meta: { pinned: true } };

export const privateKey = (uid, ...rest) => ['private', uid, ...rest];

export const forgetPrivateData = () =>
  queryClient.removeQueries({ queryKey: ['private'] });

export const forgetUnshownData = () =>
  queryClient.removeQueries({
    predicate: query => query.getObserversCount() === 0,
  });

export const firstPageOf = data =>
  data?.pages
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;

const rank = ({ meta, state }) =>
  state.dataUpdatedAt + (meta?.pinned ? KEPT_FOR_MS : 0);

/** The newest queries that fit, each as its last good answer. */
export function serializeWithinBounds(persisted) {
  let room = MOST_STORED_CHARS;
  const queries = [];
  for (const { state, ...query } of [...persisted.clientState.queries].sort(
    (a, b) => rank(b) - rank(a),
  )) {
    const data = firstPageOf(state.data);
    const kept = {
      ...query,
      state: {
        ...state,
        data,
        status: 'success',
        error: null,
        isInvalidated: true,
      },
    };
    const size = JSON.stringify(kept).length;
    if (size > room) continue;
    room -= size;
    queries.push(kept);
  }
  return JSON.stringify({
    ...persisted,
    clientState: { queries, mutations: [] },
  });
}

export const persistOptions = {
  maxAge: KEPT_FOR_MS,
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'klubbslag.cache',
    serialize: serializeWithinBounds,
  }),
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      state.data !== undefined && meta?.stored !== false,
  },
};

/** Calls `handle(query)` when the last screen that showed a query lets go of it. */
export const whenUnobserved = handle =>
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (
      type === 'removed' ||
      (type === 'observerRemoved' && query.getObserversCount() === 0)
    )
      handle(query);
  });
