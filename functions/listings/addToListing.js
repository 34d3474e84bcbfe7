import { FieldValue } from 'firebase-admin/firestore';
import { listings, withTimestamps } from '../database.js';
import { isOpen } from '../rules/bidding.js';
import { documentId, requestId } from '../rules/fields.js';
import { LIMITS } from '../rules/limits.js';
import { additionSchema } from '../rules/listingSchema.js';
import { refuseUnless } from '../rules/refusal.js';
import { withOwnListing } from './ownListing.js';

export const schema = additionSchema.shape({
  listingId: documentId(),
  requestId: requestId(),
});

export const run = ({ listingId, text, requestId: id }, { uid, now }) =>
  withOwnListing(listingId, uid, (transaction, listing) => {
    if (listing.additions.some(addition => addition.id === id)) return;
    refuseUnless(isOpen(listing, now), 'listing_closed');
    refuseUnless(listing.bidCount > 0, 'no_bids_yet');
    refuseUnless(
      listing.additions.length < LIMITS.additions,
      'too_many_additions',
    );
    transaction.update(listings.doc(listingId), {
      additions: FieldValue.arrayUnion(
        withTimestamps({ id, text, addedAt: now }),
      ),
      version: listing.version + 1,
    });
  });
