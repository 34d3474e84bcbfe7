import { dailyQuota } from '../accounts/quota.js';
import { db, listings, orders, read, users } from '../database.js';
import { inTurn } from '../inTurn.js';
import { agreeTerms, checkoutSchema } from '../rules/checkout.js';
import { documentId, REQUIRED, wholeNumber } from '../rules/fields.js';
import { isMember } from '../rules/profile.js';
import { refuseUnless } from '../rules/refusal.js';
import { sell } from './sell.js';

export const schema = checkoutSchema.shape({
  listingId: documentId(),
  version: wholeNumber().required(REQUIRED),
});

const buy = ({ listingId, version, ...choice }, { uid, now }) =>
  db.runTransaction(async transaction => {
    const quota = dailyQuota(uid, 'purchases', now);
    const [listing, order, buyer, spent] = await read(
      transaction,
      listings.doc(listingId),
      orders.doc(listingId),
      users.doc(uid),
      quota.ref,
    );
    refuseUnless(isMember(buyer), 'not_registered');
    refuseUnless(listing, 'not_found');
    refuseUnless(listing.sellerId !== uid, 'own_listing');

    if (order?.buyerId !== uid) {
      refuseUnless(
        listing.status === 'active' &&
          listing.format === 'fixed' &&
          listing.version === version,
        'already_sold',
      );
      await sell(transaction, {
        listing,
        buyerId: uid,
        terms: agreeTerms(listing, choice),
        now,
      });
      quota.spend(transaction, spent);
    }
    return { orderId: listingId };
  });

export const run = (purchase, caller) =>
  inTurn(purchase.listingId, () => buy(purchase, caller));
