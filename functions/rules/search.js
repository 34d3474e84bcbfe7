import { CATEGORIES, COUNTIES, DELIVERIES, FORMATS, SORTS } from './catalog.js';
import { choice, kronor, problem, record, text } from './fields.js';
import { LIMITS } from './limits.js';

const priceBound = kronor()
  .min(0, problem('price_too_low', { amount: 0 }))
  .nullable();

export const searchSchema = record({
  text: text(LIMITS.searchText),
  category: choice(CATEGORIES),
  format: choice(FORMATS),
  delivery: choice(DELIVERIES),
  county: choice(COUNTIES),
  minPrice: priceBound,
  maxPrice: priceBound.test(
    'order',
    problem('range_reversed'),
    (max, { parent }) => typeof max !== 'number' || !(max < parent.minPrice),
  ),
  sort: choice(SORTS).nonNullable().default('newest'),
});
