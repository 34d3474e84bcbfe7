import { isDeepStrictEqual } from 'node:util';
import { privateRef, read, users } from '../database.js';
import { paymentDetailsSchema } from '../rules/contact.js';
import { documentId } from '../rules/fields.js';
import { takesPaymentDetails } from '../rules/orderSteps.js';
import { DETAIL_FIELDS } from '../rules/payment.js';
import { isMember } from '../rules/profile.js';
import { refuseUnless } from '../rules/refusal.js';
import { updateOrder, withOwnOrder } from './ownOrder.js';
import { detailsFor } from './paymentDetails.js';

export const schema = paymentDetailsSchema.shape({ orderId: documentId() });

export const run = ({ orderId, ...given }, caller) =>
  withOwnOrder(orderId, caller.uid, async (transaction, order) => {
    refuseUnless(order.sellerId === caller.uid, 'wrong_party');
    refuseUnless(takesPaymentDetails(order), 'wrong_order_status');
    const [seller] = await read(transaction, users.doc(caller.uid));
    refuseUnless(isMember(seller), 'account_deleted');
    const paymentDetails = detailsFor(order.paymentMethod, given);
    refuseUnless(paymentDetails, 'invalid_input', {
      field: DETAIL_FIELDS[order.paymentMethod],
      problem: 'required',
    });
    if (isDeepStrictEqual(paymentDetails, order.paymentDetails)) return;

    updateOrder(transaction, order, {
      changes: { paymentDetails },
      event: 'payment_details',
      caller,
    });
    transaction.set(privateRef(caller.uid, 'payment'), paymentDetails, {
      merge: true,
    });
  });
