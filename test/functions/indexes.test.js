// preload.js fails any query that has no index. The Chromium tests check the app's in the same way.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allStandings, listings } from '../../functions/database.js';
import { DELIVERIES, SORTS } from '../../functions/rules/catalog.js';
import { entryQuery } from '../../functions/search/entryQuery.js';
import { keysOf } from '../../functions/search/keys.js';
import { termsOf } from '../../functions/search/query.js';
import { fieldOverrides, indexes } from '../support/indexes.js';

test('a query without an index is caught', () => {
  assert.throws(
    () => listings.where('category', '==', 'home').orderBy('endsAt').toProto(),
    /No index/,
  );
  assert.throws(
    () =>
      listings
        .where('status', '==', 'sold')
        .orderBy('endsAt', 'desc')
        .toProto(),
    /No index/,
  );
  assert.throws(
    () => allStandings.where('state', '==', 'won').toProto(),
    /No index/,
  );
});

test('every shape of search is served', () => {
  const choices = {
    term: termsOf('skal till mobil'),
    category: ['home'],
    format: ['fixed'],
    county: ['M'],
    delivery: DELIVERIES,
    minPrice: [0],
    maxPrice: [9],
  };
  const searches = Object.entries(choices).reduce(
    (shapes, [name, values]) =>
      shapes.flatMap(shape => [
        shape,
        ...values.map(value => ({ ...shape, [name]: value })),
      ]),
    SORTS.map(sort => ({ sort })),
  );
  for (const search of searches)
    assert.doesNotThrow(() => entryQuery(search, search.term, 0).toProto());
});

test("the indexes and the fullest entry stay within Firestore's limits", () => {
  const word = n =>
    `${String.fromCharCode(97 + n)}åtbordslampskärmshållarfästestolar`;
  const keys = keysOf({
    title: [20, 21, 22].map(word).join(' '),
    description: Array.from({ length: 20 }, (_, n) => word(n)).join(' '),
  });
  const indexesOnKeys = indexes.filter(
    ({ fields }) => fields[0].fieldPath === 'keys',
  );
  assert.ok(indexes.length <= 200 && fieldOverrides.length <= 200);
  assert.ok(keys.length * indexesOnKeys.length < 40_000);
});
