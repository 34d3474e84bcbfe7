import { cardOf } from '@klubbslag/functions/rules/listing';
import { SECOND } from '@klubbslag/functions/rules/time';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { call } from '..';
import { firstPageOf, queryClient, whenUnobserved } from '../cache';
import { serverNow, useClock } from '../clock';

const EMPTY_CALLS_BEFORE_ASKING = 3;

const searches = () =>
  queryClient.getQueryCache().findAll({ queryKey: ['search'] });
const cardsIn = data => data?.pages.flatMap(page => page.items) ?? [];

// An amended answer is no fresher than it was.
const amend = ({ queryKey, state }, change) =>
  state.data &&
  queryClient.setQueryData(queryKey, change, {
    updatedAt: state.dataUpdatedAt,
  });

// A search that is opened again starts from the top, and should not refetch every page it once had.
whenUnobserved(
  query => query.state.data?.pages?.length > 1 && amend(query, firstPageOf),
);

export function refreshSearches() {
  queryClient.invalidateQueries({ queryKey: ['search'] });
}

export const refreshIfStale = search =>
  queryClient.refetchQueries(
    { queryKey: ['search', search], exact: true, stale: true },
    { cancelRefetch: false },
  );

/** A `refetchInterval`: once a card's time is up, a late bid may have extended it, or another is next. */
export const soonAfterAnEnd = ({ state }) =>
  cardsIn(state.data).some(({ endsAt }) => endsAt && endsAt <= serverNow()) &&
  5 * SECOND;

/** Carries what an item's own page learns to the lists that show it. */
export function updateCards(listing) {
  const update = card => {
    if (card.id !== listing.id) return [card];
    return listing.status === 'active' ? [{ ...card, ...cardOf(listing) }] : [];
  };
  for (const query of searches()) {
    if (!cardsIn(query.state.data).some(({ id }) => id === listing.id))
      continue;
    amend(query, data => ({
      ...data,
      pages: data.pages.map(page => ({
        ...page,
        items: page.items.flatMap(update),
      })),
    }));
  }
}

/** The newest card of a listing that any list has shown. */
export const findCard = id =>
  searches()
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(query => cardsIn(query.state.data))
    .find(card => card.id === id);

function useRunningCards(data) {
  // A bid can move an item past the cursor, so that a later page has it again.
  const cards = useMemo(
    () => [...new Map(cardsIn(data).map(card => [card.id, card])).values()],
    [data],
  );
  const lastEnd = useClock(now =>
    Math.max(0, ...cards.map(({ endsAt }) => (endsAt <= now ? endsAt : 0))),
  );
  return useMemo(
    () => cards.filter(({ endsAt }) => !endsAt || endsAt > lastEnd),
    [cards, lastEnd],
  );
}

/** `isStalled`: several calls in a row found nothing though more remains, so the user decides. */
export function useSearch(search, options) {
  const queryKey = ['search', search];
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }) =>
      call('searchListings', { ...search, cursor }),
    initialPageParam: null,
    getNextPageParam: page => page.cursor,
    refetchOnWindowFocus: ({ state }) => !(state.data?.pages.length > 1),
    ...options,
  });
  const { data, hasNextPage, isError, fetchStatus, fetchNextPage, refetch } =
    query;

  const pages = data?.pages ?? [];
  const emptyCalls =
    pages.length - 1 - pages.findLastIndex(page => page.items.length > 0);
  const isWaiting =
    hasNextPage && emptyCalls > 0 && fetchStatus === 'idle' && !isError;
  const isStalled = isWaiting && emptyCalls % EMPTY_CALLS_BEFORE_ASKING === 0;
  useEffect(() => {
    if (isWaiting && !isStalled) fetchNextPage();
  }, [isWaiting, isStalled, emptyCalls, fetchNextPage]);

  return {
    query,
    cards: useRunningCards(data),
    isStalled,
    refresh() {
      queryClient.setQueryData(queryKey, firstPageOf);
      return refetch();
    },
  };
}
