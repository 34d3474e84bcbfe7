import { createBatchQueue } from '../batchQueue.js';
import { db, listings, read } from '../database.js';
import { isDueToClose } from '../rules/bidding.js';
import { documentId, record } from '../rules/fields.js';
import { refuseUnless } from '../rules/refusal.js';
import { closeIfDue } from './close.js';

export const schema = record({ listingId: documentId() });

// Everyone who has the auction open asks at the same moment, so they share one answer.
const enqueue = createBatchQueue(async (listingId, times) => {
  const now = times.at(-1);
  // A plain read first: an early request must not lock the auction against bids.
  const [listing] = await read(db, listings.doc(listingId));
  refuseUnless(listing, 'not_found');
  if (isDueToClose(listing, now)) await closeIfDue(listingId, now);
  return times.map(() => ({}));
});

export const run = ({ listingId }, { now }) => enqueue(listingId, now);
