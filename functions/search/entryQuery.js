import { FieldPath } from 'firebase-admin/firestore';
import { searchEntries } from '../database.js';

export const ORDERS = {
  ending_soonest: ['endRank', 'asc'],
  newest: ['createdAt', 'desc'],
  price_low: ['currentPrice', 'asc'],
  price_high: ['currentPrice', 'desc'],
};

/** As much of a search as the indexes can do: one term, the equality filters and the sort's range. */
export function entryQuery(
  { category, format, county, delivery, minPrice, maxPrice, sort },
  term,
  now,
) {
  const [field, direction] = ORDERS[sort];
  const byPrice = field === 'currentPrice';
  const conditions = [
    term && ['keys', 'array-contains-any', term],
    category && ['category', '==', category],
    format && ['format', '==', format],
    county && ['county', '==', county],
    delivery && [delivery, '==', true],
    field === 'endRank' && [field, '>', now],
    byPrice && Number.isInteger(minPrice) && [field, '>=', minPrice],
    byPrice && Number.isInteger(maxPrice) && [field, '<=', maxPrice],
  ];
  return conditions
    .filter(Boolean)
    .reduce((query, condition) => query.where(...condition), searchEntries)
    .orderBy(field, direction)
    .orderBy(FieldPath.documentId(), direction);
}
