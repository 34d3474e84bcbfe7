export const PAYMENT_METHODS = [
  'swish',
  'bank_transfer',
  'card_on_pickup',
  'cash_on_pickup',
];

/** The methods that work at a distance, and the seller's detail that each one needs. */
export const DETAIL_FIELDS = {
  swish: 'swishNumber',
  bank_transfer: 'bankAccount',
};

export const isRemote = method => method in DETAIL_FIELDS;

export const methodsFor = (methods, { pickup }) =>
  pickup ? methods : methods.filter(isRemote);

/** Why a listing's payment methods do not go with its delivery, if they do not. */
export function findPaymentProblem(methods, { pickup, shipping }) {
  if (methods.length === 0) return 'payment_required';
  if (!pickup && !methods.every(isRemote)) return 'payment_needs_pickup';
  if (shipping && !methods.some(isRemote))
    return 'shipping_needs_remote_payment';
  return null;
}
