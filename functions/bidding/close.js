import { db, listings, read, standingRef } from '../database.js';
import { takeOffMarket } from '../listings/takeOffMarket.js';
import { notify } from '../notifications/notify.js';
import { sell } from '../orders/sell.js';
import { isDueToClose } from '../rules/bidding.js';
import { winnerTerms } from '../rules/checkout.js';

/** Closes an auction whose time is up. It is one transaction, so it happens whole and once. */
export const closeIfDue = (listingId, now) =>
  db.runTransaction(async transaction => {
    const [listing] = await read(transaction, listings.doc(listingId));
    if (!isDueToClose(listing, now)) return;

    const { leadingBidderId: buyerId, title, currentPrice: price } = listing;
    if (!buyerId) return takeOffMarket(transaction, listingId, 'unsold', now);

    await sell(transaction, {
      listing,
      buyerId,
      terms: winnerTerms(listing),
      now,
    });
    transaction.set(
      standingRef(buyerId, listingId),
      { state: 'won' },
      { merge: true },
    );
    notify(transaction, {
      userId: buyerId,
      type: 'won',
      listingId,
      title,
      price,
      now,
    });
  });
