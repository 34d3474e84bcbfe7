import { listings, read, users } from '../database.js';
import { isOpen } from '../rules/bidding.js';
import { requestId, REQUIRED, wholeNumber } from '../rules/fields.js';
import { listingSchema } from '../rules/listingSchema.js';
import { refuseUnless } from '../rules/refusal.js';
import { withOwnListing } from './ownListing.js';
import { putOnMarket } from './putOnMarket.js';

export const schema = listingSchema.shape({
  version: wholeNumber().required(REQUIRED),
  editId: requestId(),
});

export const run = ({ version, editId, ...terms }, { uid, now }) =>
  withOwnListing(terms.id, uid, async (transaction, published) => {
    refuseUnless(isOpen(published, now), 'listing_closed');
    refuseUnless(published.bidCount === 0, 'has_bids');
    // A form may save over its own save, whose answer was lost, but over nobody else's.
    refuseUnless(
      published.version === version || published.editId === editId,
      'terms_changed',
    );

    const [seller] = await read(transaction, users.doc(uid));
    await putOnMarket(transaction, terms, { seller, published, now });
    transaction.update(listings.doc(terms.id), { editId });
    return { listingId: terms.id };
  });
