import { orderStage, roleIn } from '@klubbslag/functions/rules/orderSteps';

const WHOSE_TURN = {
  checkout: 'buyer',
  details: 'seller',
  pay: 'buyer',
  pay_on_pickup: 'buyer',
  paid: 'seller',
  shipped: 'buyer',
};
const FINAL_TONES = { completed: 'success', cancelled: 'danger' };

/** Texts have a `pickup` variant where "shipped" should read "handed over". */
export const wordingOf = order => ({
  context: order.pickup ? 'pickup' : undefined,
});

/** How an order's stage is told to one of its parties. */
export function presentStage(order, uid) {
  const stage = orderStage(order);
  const role = roleIn(order, uid);
  return {
    labelKey: `stages.${stage}.${role}`,
    textKey: `stages.${stage}.${role}Text`,
    tone:
      FINAL_TONES[stage] ??
      (WHOSE_TURN[stage] === role ? 'warning' : 'primary'),
  };
}
