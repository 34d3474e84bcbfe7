import { array, number, object, string } from 'yup';
import { db, shippingRates } from '../database.js';
import { toRecord } from '../rules/documents.js';
import { fittingRates } from '../rules/parcel.js';

const positive = number().required().positive();
const tableSchema = array(
  object({
    id: string()
      .required()
      .matches(/^[a-z\d-]+$/),
    carrierCode: string().required(),
    serviceName: string().required(),
    maxWeightG: positive.integer(),
    maxLengthCm: positive,
    maxSumCm: positive,
    priceSek: positive.integer(),
    deliveryDays: positive.integer(),
  }),
)
  .required()
  .min(1)
  .test(
    'unique',
    'two rates share an id',
    rates => new Set(rates.map(({ id }) => id)).size === rates.length,
  );

export async function ratesFor(parcel) {
  const { docs } = await shippingRates
    .where('maxWeightG', '>=', parcel.weightG)
    .get();
  return fittingRates(parcel, docs.map(toRecord));
}

/** Replaces the whole table at once. Published listings keep the prices they were given. */
export async function replaceRates(rates) {
  await tableSchema.validate(rates, { strict: true });
  const batch = db.batch();
  for (const ref of await shippingRates.listDocuments()) batch.delete(ref);
  for (const { id, ...rate } of rates) batch.set(shippingRates.doc(id), rate);
  await batch.commit();
}
