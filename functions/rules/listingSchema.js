import { array } from 'yup';
import { CATEGORIES, CONDITIONS, FORMATS } from './catalog.js';
import {
  documentId,
  flag,
  ignored,
  imageUrl,
  INVALID,
  kronor,
  problem,
  record,
  REQUIRED,
  requiredChoice,
  text,
  wholeNumber,
} from './fields.js';
import { LIMITS } from './limits.js';
import { parcelSchema } from './parcel.js';
import { findPaymentProblem, PAYMENT_METHODS } from './payment.js';

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const MOST_RATES = 40;

const listOf = entry =>
  array(entry)
    .typeError(INVALID)
    .default(() => []);

const setOf = entry =>
  listOf(entry).test(
    'unique',
    INVALID,
    list => new Set(list).size === list.length,
  );

const onlyFor = (format, schema) =>
  schema.when('format', { is: format, otherwise: ignored });

// A rate is named by its id, or by the row that shippingQuote gave.
const rateId = text({ max: 100 })
  .transform(rate => rate?.id ?? rate)
  .required(REQUIRED);

function checkPayment(methods, { parent, createError }) {
  const code = findPaymentProblem(
    PAYMENT_METHODS.filter(method => methods.includes(method)),
    { pickup: parent.pickupAllowed, shipping: parent.shipping?.length > 0 },
  );
  return !code || createError({ message: problem(code) });
}

export const listingSchema = record({
  id: documentId().matches(UUID, { message: INVALID }),
  imageUrls: listOf(imageUrl())
    .min(1, problem('photo_required'))
    .max(LIMITS.photos, problem('too_many_photos', { max: LIMITS.photos })),
  title: text(LIMITS.title).required(REQUIRED),
  description: text({ ...LIMITS.description, multiline: true }),
  category: requiredChoice(CATEGORIES),
  condition: requiredChoice(CONDITIONS),
  format: requiredChoice(FORMATS),
  fixedPrice: onlyFor('fixed', kronor().required(REQUIRED)),
  startPrice: onlyFor('auction', kronor().required(REQUIRED)),
  durationDays: onlyFor(
    'auction',
    wholeNumber()
      .nullable()
      .min(LIMITS.auctionDays.min, problem('end_too_soon'))
      .max(LIMITS.auctionDays.max, problem('end_too_late')),
  ),
  endsAt: onlyFor(
    'auction',
    wholeNumber()
      .required(REQUIRED)
      .when('durationDays', { is: Boolean, then: ignored }),
  ),
  shipping: setOf(rateId).max(MOST_RATES, INVALID),
  parcel: parcelSchema.when('shipping', {
    is: rates => rates?.length > 0,
    otherwise: ignored,
  }),
  pickupAllowed: flag().test(
    'delivery',
    problem('delivery_required'),
    (pickup, { parent }) => pickup || parent.shipping?.length > 0,
  ),
  pickupArea: text(LIMITS.pickupArea).when('pickupAllowed', {
    is: true,
    otherwise: ignored,
  }),
  paymentMethods: setOf(requiredChoice(PAYMENT_METHODS)).test(
    'fit',
    checkPayment,
  ),
});

export const additionSchema = record({
  text: text({ ...LIMITS.addition, multiline: true }).required(REQUIRED),
});
