import { bidIncrement } from '@klubbslag/functions/rules/bidding';
import { totalWith } from '@klubbslag/functions/rules/checkout';
import { LIMITS } from '@klubbslag/functions/rules/limits';
import { t } from 'i18next';

/** The minimum, and then the next round figures above it. */
export function quickAmounts(minimum) {
  const nextRound = (amount, step) => (Math.floor(amount / step) + 1) * step;
  const step = bidIncrement(minimum) * 5;
  const second = nextRound(minimum, step);
  return [minimum, second, nextRound(second, step * 2)].filter(
    amount => amount <= LIMITS.price,
  );
}

export const isSuspiciouslyHigh = (amount, minimum) => amount > minimum * 10;

export function describeTotal({ shippingOptions, pickupAllowed }, amount) {
  // A listing's options are stored cheapest first.
  const [cheapest] = shippingOptions;
  const kind = cheapest ? (pickupAllowed ? 'either' : 'shipping') : 'pickup';
  return t(`bid.total.${kind}`, {
    amount,
    shipped: totalWith(amount, cheapest),
  });
}
