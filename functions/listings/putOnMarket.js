import { listings, searchEntries, withTimestamps } from '../database.js';
import { checkImageUrls } from '../imageUrls.js';
import { composeListing, findEndProblem } from '../rules/listing.js';
import { refuseUnless } from '../rules/refusal.js';
import { searchEntryOf } from '../search/entry.js';
import { ratesFor } from '../shipping/rates.js';

async function chosenRates({ shipping, parcel }) {
  if (shipping.length === 0) return [];
  const rates = (await ratesFor(parcel)).filter(({ id }) =>
    shipping.includes(id),
  );
  refuseUnless(rates.length === shipping.length, 'rate_unavailable');
  return rates;
}

/** Checks a seller's terms and writes them, as a new listing or over the `published` one. */
export async function putOnMarket(
  transaction,
  terms,
  { seller, published, now },
) {
  checkImageUrls(terms.imageUrls);
  const endProblem =
    terms.format === 'auction' && findEndProblem(terms, { now, published });
  refuseUnless(!endProblem, endProblem);

  const listing = {
    ...composeListing(terms, await chosenRates(terms), { now, published }),
    sellerId: seller.id,
    county: seller.county,
    createdAt: published?.createdAt ?? now,
    version: (published?.version ?? 0) + 1,
  };
  transaction.set(listings.doc(listing.id), withTimestamps(listing));
  transaction.set(searchEntries.doc(listing.id), searchEntryOf(listing));
}
