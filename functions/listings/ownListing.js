import { db, listings, read } from '../database.js';
import { refuseUnless } from '../rules/refusal.js';

/** Runs `change(transaction, listing)` on a listing of the caller's own. */
export const withOwnListing = (listingId, uid, change) =>
  db.runTransaction(async transaction => {
    const [listing] = await read(transaction, listings.doc(listingId));
    refuseUnless(listing, 'not_found');
    refuseUnless(listing.sellerId === uid, 'wrong_party');
    return change(transaction, listing);
  });
