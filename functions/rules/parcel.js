import { problem, record, REQUIRED, typedNumber } from './fields.js';
import { readCentimetres, readGrams } from './typed.js';

const measure = (read, max) =>
  typedNumber(read)
    .required(REQUIRED)
    .positive(problem('not_positive'))
    .max(max, problem('too_large', { max }));

const side = measure(readCentimetres, 10_000);

export const parcelSchema = record({
  // "1,5" in a field for grams almost surely means kilograms, so it is questioned.
  weightG: measure(readGrams, 10_000_000).integer(problem('whole_grams')),
  lengthCm: side,
  widthCm: side,
  heightCm: side,
});

export function parcelFits({ weightG, lengthCm, widthCm, heightCm }, rate) {
  const sumCm = Number((lengthCm + widthCm + heightCm).toFixed(3));
  return (
    weightG <= rate.maxWeightG &&
    Math.max(lengthCm, widthCm, heightCm) <= rate.maxLengthCm &&
    sumCm <= rate.maxSumCm
  );
}

export const fittingRates = (parcel, rates) =>
  rates
    .filter(rate => parcelFits(parcel, rate))
    .sort((a, b) => a.priceSek - b.priceSek || a.deliveryDays - b.deliveryDays);
