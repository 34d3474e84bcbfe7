import {
  orders,
  privateRef,
  read,
  serverRef,
  withTimestamps,
} from '../database.js';
import { takeOffMarket } from '../listings/takeOffMarket.js';
import { notify } from '../notifications/notify.js';
import { detailsFor } from './paymentDetails.js';

const copyOfItem = listing => ({
  title: listing.title,
  imageUrl: listing.images[0].url,
  format: listing.format,
  county: listing.county,
  shippingOptions: listing.shippingOptions,
  pickupAllowed: listing.pickupAllowed,
  pickupArea: listing.pickupArea,
  paymentMethods: listing.paymentMethods,
});

/** The order takes the listing's id, so nothing can be sold twice. Call before any write. */
export async function sell(transaction, { listing, buyerId, terms, now }) {
  const { id: listingId, sellerId, title, currentPrice: price } = listing;
  const [buyer, seller, saved] = await read(
    transaction,
    serverRef(buyerId, 'account'),
    serverRef(sellerId, 'account'),
    privateRef(sellerId, 'payment'),
  );

  transaction.create(
    orders.doc(listingId),
    withTimestamps({
      ...terms,
      listingId,
      buyerId,
      sellerId,
      price,
      item: copyOfItem(listing),
      reference: `KS${listingId.slice(0, 6).toUpperCase()}`,
      buyerEmail: buyer.email,
      sellerEmail: seller.email,
      paymentDetails: detailsFor(terms.paymentMethod, saved),
      feedbackFrom: [],
      status: 'awaiting_payment',
      createdAt: now,
      updatedAt: now,
    }),
  );
  takeOffMarket(transaction, listingId, 'sold', now);
  notify(transaction, {
    userId: sellerId,
    type: 'sold',
    listingId,
    title,
    price,
    now,
  });
}
