import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { db, searchEntries } from '../../functions/database.js';
import {
  CATEGORIES,
  DELIVERIES,
  FORMATS,
  SORTS,
} from '../../functions/rules/catalog.js';
import { HOUR } from '../../functions/rules/time.js';
import { searchEntryOf } from '../../functions/search/entry.js';
import { createMarket, eventOf, refused, stored } from '../support/market.js';

const market = createMarket();
const NOW = Date.now();
const TITLES = ['Röd pinnstol', 'Blå stolar', 'Röd vinterjacka'];

// Few distinct prices and times, so that pages break in the middle of ties.
const GOODS = Array.from({ length: 620 }, (_, n) => ({
  id: `item${(n * 37) % 620}`,
  sellerId: 'seller',
  title: TITLES[n % 3],
  images: [],
  category: CATEGORIES[n % 5],
  format: FORMATS[n % 2],
  county: n % 7 ? 'AB' : 'M',
  currentPrice: n === 0 ? 9999 : 100 * (1 + (n % 11)),
  bidCount: 0,
  createdAt: NOW - HOUR + Math.ceil(n / 8),
  endsAt: n % 2 ? null : NOW + ((n % 13 || 13) - 1.5) * HOUR,
  shippingOptions: n % 4 < 3 ? [{}] : [],
  pickupAllowed: n % 4 > 1,
}));
await GOODS.reduce(
  (batch, good) => batch.set(searchEntries.doc(good.id), searchEntryOf(good)),
  db.batch(),
).commit();

async function pagesOf(search) {
  const pages = [];
  let cursor;
  do {
    const page = await market.guest.searchListings({ ...search, cursor });
    pages.push(page.items.map(({ id }) => id));
    ({ cursor } = page);
  } while (cursor);
  return pages;
}

const PATTERNS = {
  stol: /stol/,
  'röda stolar': /Röd pinnstol/,
  vinterj: /jacka/,
  '🪑': /./,
};
const RANKS = {
  ending_soonest: [good => good.endsAt ?? Number.MAX_SAFE_INTEGER, 1],
  newest: [good => good.createdAt, -1],
  price_low: [good => good.currentPrice, 1],
  price_high: [good => good.currentPrice, -1],
};

function expectedFor({
  text = '🪑',
  minPrice = 0,
  maxPrice = Infinity,
  delivery,
  sort,
  ...equal
}) {
  const [rank, direction] = RANKS[sort];
  return GOODS.filter(
    good => PATTERNS[text].test(good.title) && (good.endsAt ?? Infinity) > NOW,
  )
    .filter(
      good => good.currentPrice >= minPrice && good.currentPrice <= maxPrice,
    )
    .filter(
      good =>
        !delivery ||
        (delivery === 'pickup'
          ? good.pickupAllowed
          : good.shippingOptions.length),
    )
    .filter(good =>
      Object.entries(equal).every(([name, value]) => good[name] === value),
    )
    .sort((a, b) => direction * (rank(a) - rank(b) || (a.id < b.id ? -1 : 1)))
    .map(({ id }) => id);
}

test('any mix of filters and sort gives each match once, in order, in pages of 30', () => {
  const searches = fc.record(
    {
      text: fc.constantFrom(...Object.keys(PATTERNS)),
      category: fc.constantFrom(...CATEGORIES),
      format: fc.constantFrom(...FORMATS),
      delivery: fc.constantFrom(...DELIVERIES),
      county: fc.constantFrom('AB', 'M'),
      minPrice: fc.constantFrom(0, 300),
      maxPrice: fc.constantFrom(300, 900),
      sort: fc.constantFrom(...SORTS),
    },
    { requiredKeys: ['sort'] },
  );
  const property = fc.asyncProperty(searches, async search => {
    const pages = await pagesOf(search);
    assert.deepEqual(pages.flat(), expectedFor(search));
    assert.ok(pages.every(page => page.length <= 30));
  });
  return fc.assert(property, {
    seed: 2027,
    numRuns: 50,
    examples: SORTS.map(sort => [{ sort, category: 'home' }]),
  });
});

test('a call that runs out of reads gives a cursor, not a false "nothing"', async () => {
  assert.deepEqual(await pagesOf({ minPrice: 9000, sort: 'newest' }), [
    [],
    ['item0'],
  ]);
});

test('a damaged cursor, a reversed range and a long text are refused', async () => {
  for (const search of [
    { cursor: 'nonsense' },
    { cursor: btoa('null') },
    { minPrice: 5, maxPrice: 4 },
    { text: 'x'.repeat(101) },
  ]) {
    await refused(market.guest.searchListings(search), 'invalid_input');
  }
});

test("a bid's price reaches search, and a late or repeated event undoes nothing", async () => {
  const [seller, anna, bo] = await market.members(3);
  const id = await seller.publish();
  const events = [
    await eventOf(id, () => anna.bid(id, 200)),
    await eventOf(id, () => bo.bid(id, 300)),
  ];
  const { run } = market.functions.onListingUpdated;
  for (const event of events.toReversed()) await run(event);
  assert.equal((await stored(`searchEntries/${id}`)).currentPrice, 210);

  await searchEntries.doc(id).delete();
  await run(events[1]);
  assert.equal(await stored(`searchEntries/${id}`), null);
});
