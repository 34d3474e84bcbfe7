import { db, orders, read, withTimestamps } from '../database.js';
import { notify } from '../notifications/notify.js';
import { otherParty, roleIn } from '../rules/orderSteps.js';
import { refuseUnless } from '../rules/refusal.js';

/** Runs `change(transaction, order)` on an order that the caller is a party to. */
export const withOwnOrder = (orderId, uid, change) =>
  db.runTransaction(async transaction => {
    const [order] = await read(transaction, orders.doc(orderId));
    refuseUnless(order, 'not_found');
    refuseUnless(roleIn(order, uid), 'wrong_party');
    return change(transaction, order);
  });

/** Changes an order and tells the other party. */
export function updateOrder(
  transaction,
  order,
  { changes, event, caller: { uid, now } },
) {
  transaction.update(
    orders.doc(order.id),
    withTimestamps({ ...changes, updatedAt: now }),
  );
  notify(transaction, {
    userId: otherParty(order, uid),
    type: 'order',
    event,
    listingId: order.id,
    title: order.item.title,
    now,
  });
}
