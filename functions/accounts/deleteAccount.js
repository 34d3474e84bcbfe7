import { getAuth } from 'firebase-admin/auth';
import { db, listings, orders, users } from '../database.js';
import { takeOffMarket } from '../listings/takeOffMarket.js';
import { record } from '../rules/fields.js';
import { OPEN_STATUSES } from '../rules/orderSteps.js';
import { refuseUnless } from '../rules/refusal.js';
import { DAY } from '../rules/time.js';
import { erasePersonalData } from './erase.js';

const ABANDONED_AFTER_MS = 30 * DAY;

export const schema = record({});

/** One transaction, so that no bid or purchase can slip in between the check and the closing. */
const stopTrading = (uid, now) =>
  db.runTransaction(async transaction => {
    const openOrders = party =>
      orders
        .where(party, '==', uid)
        .where('status', 'in', OPEN_STATUSES)
        .where('updatedAt', '>', new Date(now - ABANDONED_AFTER_MS))
        .orderBy('updatedAt', 'desc')
        .select();
    const active = party =>
      listings
        .where(party, '==', uid)
        .where('status', '==', 'active')
        .select('bidCount');

    const [buying, selling, leading, own] = await Promise.all(
      [
        openOrders('buyerId'),
        openOrders('sellerId'),
        active('leadingBidderId'),
        active('sellerId'),
      ].map(query => transaction.get(query)),
    );
    const blockers = {
      openOrders: buying.size + selling.size,
      leadingBids: leading.size,
      auctionsWithBids: own.docs.filter(listing => listing.get('bidCount') > 0)
        .length,
    };
    refuseUnless(
      !Object.values(blockers).some(Boolean),
      'open_trades',
      blockers,
    );

    own.forEach(({ id }) =>
      takeOffMarket(transaction, id, 'ended_by_seller', now),
    );
    transaction.set(users.doc(uid), { deleted: true }, { merge: true });
  });

/** The sign-in goes last, so that an interrupted deletion can be asked for again. */
export async function run(_, { uid, now }) {
  await stopTrading(uid, now);
  const imageUrls = await erasePersonalData(uid);
  await getAuth()
    .deleteUser(uid)
    .catch(error => {
      if (error.code !== 'auth/user-not-found') throw error;
    });
  return { imageUrls };
}
