import { searchSchema } from '@klubbslag/functions/rules/search';
import { t } from 'i18next';

export const FILTER_NAMES = {
  category: category => t(`categories.${category}`),
  format: format => t(`formats.${format}`),
  minPrice: amount => t('search.from', { amount }),
  maxPrice: amount => t('search.upTo', { amount }),
  delivery: delivery => t(`deliveries.${delivery}`),
  county: county => t(`counties.${county}`),
};

export const activeFilters = search =>
  Object.keys(FILTER_NAMES).filter(name => name in search);

/** The parts of `params` that are set and make sense. A link can hold anything. */
export function searchFrom(params) {
  let search = {};
  for (const name of Object.keys(searchSchema.fields)) {
    const wider = { ...search, [name]: params[name] };
    if (searchSchema.isValidSync(wider)) search = wider;
  }
  return Object.fromEntries(
    Object.entries(searchSchema.cast(search)).filter(
      ([, value]) => (value ?? '') !== '',
    ),
  );
}
