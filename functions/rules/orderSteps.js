import { needsCheckout } from './checkout.js';
import { isRemote } from './payment.js';
import { DAY } from './time.js';

export const OPEN_STATUSES = ['awaiting_payment', 'paid', 'shipped'];

export const paymentDeadline = order => order.createdAt + 7 * DAY;

/** Who may move an order, and from where to where. The buttons and the server both follow it. */
export const ORDER_STEPS = {
  mark_paid: {
    by: 'seller',
    from: 'awaiting_payment',
    to: 'paid',
    hindrance: order => needsCheckout(order) && 'checkout_pending',
  },
  mark_shipped: { by: 'seller', from: 'paid', to: 'shipped' },
  mark_received: { by: 'buyer', from: 'shipped', to: 'completed' },
  cancel: {
    by: 'seller',
    from: 'awaiting_payment',
    to: 'cancelled',
    hindrance: (order, now) =>
      now < paymentDeadline(order) && 'too_early_to_cancel',
  },
};

export function roleIn(order, uid) {
  if (order.buyerId === uid) return 'buyer';
  return order.sellerId === uid ? 'seller' : null;
}

export const otherParty = (order, uid) =>
  order.buyerId === uid ? order.sellerId : order.buyerId;

export function findStepRefusal(name, order, uid, now) {
  const step = ORDER_STEPS[name];
  if (roleIn(order, uid) !== step.by) return 'wrong_party';
  if (order.status !== step.from) return 'wrong_order_status';
  return step.hindrance?.(order, now) || null;
}

export const availableSteps = (order, uid, now) =>
  Object.keys(ORDER_STEPS).filter(
    name => !findStepRefusal(name, order, uid, now),
  );

export const takesPaymentDetails = order =>
  order.status === 'awaiting_payment' && isRemote(order.paymentMethod);

/** Where an order stands, in finer steps than its status. */
export function orderStage(order) {
  if (needsCheckout(order)) return 'checkout';
  if (order.status !== 'awaiting_payment') return order.status;
  if (!takesPaymentDetails(order)) return 'pay_on_pickup';
  return order.paymentDetails ? 'pay' : 'details';
}
