import { dailyQuota } from '../accounts/quota.js';
import { db, listings, read, users } from '../database.js';
import { inTurn } from '../inTurn.js';
import { isMember } from '../rules/profile.js';
import { refuseUnless } from '../rules/refusal.js';
import { putOnMarket } from './putOnMarket.js';

export { listingSchema as schema } from '../rules/listingSchema.js';

const publish = (terms, { uid, now }) =>
  db.runTransaction(async transaction => {
    const quota = dailyQuota(uid, 'listings', now);
    const [existing, seller, spent] = await read(
      transaction,
      listings.doc(terms.id),
      users.doc(uid),
      quota.ref,
    );
    refuseUnless(isMember(seller), 'not_registered');
    if (existing) {
      refuseUnless(existing.sellerId === uid, 'listing_id_taken');
    } else {
      quota.spend(transaction, spent);
      await putOnMarket(transaction, terms, { seller, now });
    }
    return { listingId: terms.id };
  });

export const run = (terms, caller) =>
  inTurn(caller.uid, () => publish(terms, caller));
