export const REGION = 'europe-west1';
export const LANGUAGES = ['sv', 'en'];
export const CATEGORIES = [
  'clothing',
  'electronics',
  'home',
  'antiques',
  'other',
];
export const CONDITIONS = ['new', 'like_new', 'used', 'defective'];
export const FORMATS = ['auction', 'fixed'];
export const DELIVERIES = ['shipping', 'pickup'];
export const SORTS = ['ending_soonest', 'newest', 'price_low', 'price_high'];
export const NOTIFICATION_TYPES = [
  'reminder',
  'outbid',
  'won',
  'sold',
  'order',
];

// ISO 3166-2:SE, in the order of the counties' names.
export const COUNTIES = 'K W I X N Z F H G BD M AB D C S AC Y U O T E'.split(
  ' ',
);
