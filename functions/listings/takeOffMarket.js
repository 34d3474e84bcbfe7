import { listings, searchEntries, withTimestamps } from '../database.js';

export function takeOffMarket(transaction, listingId, status, now) {
  transaction.update(
    listings.doc(listingId),
    withTimestamps({ status, closedAt: now }),
  );
  transaction.delete(searchEntries.doc(listingId));
}
