import { documentId, record, requiredChoice } from '../rules/fields.js';
import { findStepRefusal, ORDER_STEPS } from '../rules/orderSteps.js';
import { refuseUnless } from '../rules/refusal.js';
import { updateOrder, withOwnOrder } from './ownOrder.js';

export const schema = record({
  orderId: documentId(),
  step: requiredChoice(Object.keys(ORDER_STEPS)),
});

export const run = ({ orderId, step }, caller) =>
  withOwnOrder(orderId, caller.uid, (transaction, order) => {
    const reason = findStepRefusal(step, order, caller.uid, caller.now);
    refuseUnless(!reason, reason);
    const status = ORDER_STEPS[step].to;
    const event = status === 'shipped' && order.pickup ? 'handed_over' : status;
    updateOrder(transaction, order, { changes: { status }, event, caller });
  });
