import { addressSchema } from './contact.js';
import {
  documentId,
  flag,
  ignored,
  problem,
  record,
  requiredChoice,
} from './fields.js';
import { methodsFor, PAYMENT_METHODS } from './payment.js';
import { refuseUnless } from './refusal.js';

export const checkoutSchema = record({
  pickup: flag(),
  shippingOptionId: documentId()
    .required(problem('choose'))
    .when('pickup', { is: true, then: ignored }),
  paymentMethod: requiredChoice(PAYMENT_METHODS),
  address: addressSchema.when('pickup', { is: true, then: ignored }),
});

export const findShipping = (offer, { pickup, shippingOptionId }) =>
  (!pickup &&
    offer.shippingOptions.find(({ id }) => id === shippingOptionId)) ||
  null;

export const totalWith = (price, shipping) => price + (shipping?.priceSek ?? 0);

/** The buyer's choice as it is stored on an order, checked against what the seller offers. */
export function agreeTerms(offer, choice) {
  const { pickup, paymentMethod, address = null } = choice;
  const shipping = findShipping(offer, choice);
  refuseUnless(pickup ? offer.pickupAllowed : shipping, 'delivery_not_offered');
  refuseUnless(
    methodsFor(offer.paymentMethods, choice).includes(paymentMethod),
    'payment_not_offered',
  );
  return {
    pickup,
    shipping,
    shippingOptionId: shipping?.id ?? null,
    paymentMethod,
    address,
  };
}

export const deliveryChoices = offer => [
  ...offer.shippingOptions.map(({ id }) => ({
    pickup: false,
    shippingOptionId: id,
  })),
  ...(offer.pickupAllowed ? [{ pickup: true, shippingOptionId: null }] : []),
];

/** An auction's order starts open, unless the seller left nothing to choose. */
export function winnerTerms(offer) {
  const deliveries = deliveryChoices(offer);
  if (deliveries.length === 1 && offer.paymentMethods.length === 1) {
    return agreeTerms(offer, {
      ...deliveries[0],
      paymentMethod: offer.paymentMethods[0],
    });
  }
  return {
    pickup: false,
    shipping: null,
    shippingOptionId: null,
    paymentMethod: null,
    address: null,
  };
}

export const needsCheckout = order =>
  order.status === 'awaiting_payment' &&
  !(order.paymentMethod && (order.pickup || order.address));
