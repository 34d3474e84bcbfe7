import { cardOf } from '../rules/listing.js';
import { keysOf } from './keys.js';

// orderBy leaves out a document without the field, so what never ends is ranked last instead.
const NEVER = Date.UTC(9999, 0);

/** An active listing's search entry. Its times stay in milliseconds, as cards and cursors need them. */
export const searchEntryOf = listing => ({
  ...cardOf(listing),
  category: listing.category,
  county: listing.county,
  shipping: listing.shippingOptions.length > 0,
  pickup: listing.pickupAllowed,
  createdAt: listing.createdAt,
  endRank: listing.endsAt ?? NEVER,
  keys: keysOf(listing),
});
