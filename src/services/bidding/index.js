import { isDueToClose } from '@klubbslag/functions/rules/bidding';
import { SECOND } from '@klubbslag/functions/rules/time';
import { useQuery } from '@tanstack/react-query';
import { orderBy, query, where } from 'firebase/firestore';
import { call, collectionAt, documentAt } from '..';
import { useUid } from '../../redux/session';
import { privateKey, UNSTORED } from '../cache';
import { useClock } from '../clock';
import { useLive, useLiveList } from '../live';

export const placeBid = bid => call('placeBid', bid);

export const useBids = listingId =>
  useLiveList(['bids', listingId], () =>
    query(
      collectionAt('listings', listingId, 'bids'),
      orderBy('sequence', 'desc'),
    ),
  );

/** The user's own max on an auction, if they have bid. */
export function useOwnMax({ id, bidCount }) {
  const uid = useUid();
  const standing = useLive(
    privateKey(uid, 'standing', id),
    () => documentAt('users', uid, 'standings', id),
    {
      enabled: Boolean(uid) && bidCount > 0,
    },
  );
  return standing.data?.maxAmount;
}

export function useStandings(state) {
  const uid = useUid();
  return useLiveList(privateKey(uid, 'standings', state), () =>
    query(
      collectionAt('users', uid, 'standings'),
      where('state', '==', state),
      orderBy('endsAt', state === 'lost' ? 'desc' : 'asc'),
    ),
  );
}

/** Asks the server to close an auction that is past its end, so nobody waits for the schedule. */
export function usePromptClosing(listing) {
  useQuery({
    ...UNSTORED,
    queryKey: ['closing', listing.id],
    queryFn: () => call('closeAuction', { listingId: listing.id }),
    enabled: useClock(now => isDueToClose(listing, now)),
    refetchInterval: SECOND,
    gcTime: 0,
  });
}
