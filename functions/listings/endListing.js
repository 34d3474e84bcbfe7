import { documentId, record } from '../rules/fields.js';
import { refuseUnless } from '../rules/refusal.js';
import { withOwnListing } from './ownListing.js';
import { takeOffMarket } from './takeOffMarket.js';

export const schema = record({ listingId: documentId() });

export const run = ({ listingId }, { uid, now }) =>
  withOwnListing(listingId, uid, (transaction, listing) => {
    if (listing.status === 'ended_by_seller') return;
    refuseUnless(listing.status === 'active', 'listing_closed');
    refuseUnless(listing.bidCount === 0, 'has_bids');
    takeOffMarket(transaction, listingId, 'ended_by_seller', now);
  });
