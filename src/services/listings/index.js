import { useQuery } from '@tanstack/react-query';
import { orderBy, query, where } from 'firebase/firestore';
import { call, collectionAt, documentAt } from '..';
import { useLive, useLiveList } from '../live';
import { refreshSearches } from '../search';

export const useListing = (id, options) =>
  useLive(['listing', id], () => documentAt('listings', id), {
    enabled: Boolean(id),
    ...options,
  });

export const useListingsBy = (sellerId, statuses) =>
  useLiveList(['listingsBy', sellerId, statuses], () =>
    query(
      collectionAt('listings'),
      where('sellerId', '==', sellerId),
      where('status', 'in', statuses),
      orderBy('createdAt', 'desc'),
    ),
  );

export const useShippingQuote = parcel =>
  useQuery({
    queryKey: ['shippingQuote', parcel],
    queryFn: () => call('shippingQuote', parcel),
    enabled: Boolean(parcel),
  });

export const publishListing = terms =>
  call('publishListing', terms).then(refreshSearches);
export const editListing = terms => call('editListing', terms);
export const addToListing = addition => call('addToListing', addition);
export const endListing = listingId => call('endListing', { listingId });
