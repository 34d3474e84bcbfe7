import { isDeepStrictEqual } from 'node:util';
import { privateRef, read } from '../database.js';
import {
  agreeTerms,
  checkoutSchema,
  needsCheckout,
} from '../rules/checkout.js';
import { documentId } from '../rules/fields.js';
import { refuseUnless } from '../rules/refusal.js';
import { updateOrder, withOwnOrder } from './ownOrder.js';
import { detailsFor } from './paymentDetails.js';

export const schema = checkoutSchema.shape({ orderId: documentId() });

export const run = ({ orderId, ...choice }, caller) =>
  withOwnOrder(orderId, caller.uid, async (transaction, order) => {
    refuseUnless(order.buyerId === caller.uid, 'wrong_party');
    const terms = agreeTerms(order.item, choice);
    const isRetry = isDeepStrictEqual(order, { ...order, ...terms });
    if (isRetry) return;
    refuseUnless(order.status === 'awaiting_payment', 'wrong_order_status');
    refuseUnless(needsCheckout(order), 'checkout_done');

    const [saved] = await read(
      transaction,
      privateRef(order.sellerId, 'payment'),
    );
    const paymentDetails = detailsFor(terms.paymentMethod, {
      ...saved,
      ...order.paymentDetails,
    });
    updateOrder(transaction, order, {
      changes: { ...terms, paymentDetails },
      event: 'checkout',
      caller,
    });
  });
