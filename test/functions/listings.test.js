import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverRef } from '../../functions/database.js';
import { DAY, HOUR } from '../../functions/rules/time.js';
import '../../functions/shipping/loadRates.js';
import {
  createMarket,
  FIXED,
  listingOf,
  mediaUrl,
  PARCEL,
  refused,
  SHIPPED,
  stored,
  termsFor,
} from '../support/market.js';

const market = createMarket();
const [seller, other] = await market.members(2);
const edit = (id, changes, user = seller) =>
  user.editListing(termsFor({ id, version: 1, editId: 'form', ...changes }));

test('publishing again returns the listing unchanged, and refuses anyone else', async () => {
  const terms = termsFor();
  await Promise.all([
    seller.publishListing(terms),
    seller.publishListing(terms),
  ]);
  const first = await listingOf(terms.id);
  assert.deepEqual(
    await seller.publishListing({ ...terms, title: 'Något annat' }),
    { listingId: terms.id },
  );
  assert.deepEqual(await listingOf(terms.id), first);
  await refused(other.publishListing(terms), 'listing_id_taken');
});

test("the server sets its own fields and looks up shipping's prices", async () => {
  const forged = {
    sellerId: other.uid,
    bidCount: 9,
    currentPrice: 1,
    parcel: PARCEL,
    shipping: [{ id: 'postnord-paket-1kg', priceSek: 1 }, 'instabox-skap-1kg'],
  };
  const { sellerId, bidCount, currentPrice, shippingOptions } = await listingOf(
    await seller.publish(forged),
  );
  assert.deepEqual([sellerId, bidCount, currentPrice], [seller.uid, 0, 100]);
  assert.deepEqual(
    shippingOptions.map(({ priceSek }) => priceSek),
    [59, 79],
  );
});

test('a duration is whole days of 24 hours from publishing, across summer time too', async () => {
  const beforeSummerTime = Date.parse('2027-03-27T19:00:00+01:00');
  const then = createMarket({ clock: () => beforeSummerTime }).as(seller);
  for (const durationDays of [1, 14]) {
    assert.equal(
      (await listingOf(await then.publish({ durationDays }))).endsAt,
      beforeSummerTime + durationDays * DAY,
    );
  }
});

test('every rule of the form is checked again', async () => {
  const cases = [
    [{ title: 'Stol' }, 'too_short'],
    [{ title: ' '.repeat(9) }, 'required'],
    [{ description: 'x'.repeat(5001) }, 'too_long'],
    [{ id: '../users' }, 'invalid'],
    [{ startPrice: 0 }, 'price_too_low'],
    [{ format: 'fixed' }, 'required'],
    [{ durationDays: 15 }, 'end_too_late'],
    [{ durationDays: null }, 'required'],
    [{ imageUrls: [] }, 'photo_required'],
    [{ imageUrls: Array(6).fill(mediaUrl('a')) }, 'too_many_photos'],
    [{ pickupAllowed: false }, 'delivery_required'],
    [{ shipping: SHIPPED.shipping }, 'required'],
    [{ paymentMethods: [] }, 'payment_required'],
    [
      { ...SHIPPED, paymentMethods: ['cash_on_pickup'] },
      'shipping_needs_remote_payment',
    ],
    [
      {
        ...SHIPPED,
        pickupAllowed: false,
        paymentMethods: ['swish', 'card_on_pickup'],
      },
      'payment_needs_pickup',
    ],
    [{ ...SHIPPED, shipping: ['postnord-brev-50g'] }, 'rate_unavailable'],
    [{ durationDays: null, endsAt: Date.now() + 23 * HOUR }, 'end_too_soon'],
    [{ durationDays: null, endsAt: Date.now() + 15 * DAY }, 'end_too_late'],
    [{ imageUrls: ['https://elsewhere.example/a.jpg'] }, 'image_not_allowed'],
    [{ imageUrls: [mediaUrl('../mail')] }, 'image_not_allowed'],
  ];
  for (const [changes, expected] of cases) {
    const { details } = await seller.publish(changes).catch(error => error);
    assert.equal(
      details?.problem ?? details?.reason,
      expected,
      JSON.stringify(changes),
    );
  }
});

test('a quote lists what fits, cheapest first', async () => {
  const rates = await seller.shippingQuote(PARCEL);
  assert.deepEqual(
    rates.slice(0, 4).map(({ priceSek }) => priceSek),
    [59, 69, 72, 79],
  );
  assert.ok(rates.every(({ maxWeightG }) => maxWeightG >= 800));
  assert.deepEqual(
    await seller.shippingQuote({ ...PARCEL, weightG: 20_001 }),
    [],
  );
});

test('an edit raises the version and reaches search, and a stale form is refused', async () => {
  const id = await seller.publish();
  await edit(id, { ...FIXED, title: 'Gungstol i ek' });
  const { version, currentPrice, endsAt } = await listingOf(id);
  assert.deepEqual(
    [
      version,
      currentPrice,
      endsAt,
      (await stored(`searchEntries/${id}`)).title,
    ],
    [2, 250, null, 'Gungstol i ek'],
  );
  await edit(id, FIXED);
  await refused(edit(id, { editId: 'another form' }), 'terms_changed');
  await refused(edit(id, {}, other), 'wrong_party');
});

test('an edit can keep a near end, but cannot stretch an auction past 14 days', async () => {
  const id = await seller.publish({ durationDays: 14 });
  const { endsAt } = await listingOf(id);
  const late = createMarket({ clock: () => endsAt - HOUR / 2 }).as(seller);
  await edit(id, { durationDays: null, endsAt }, late);
  await refused(
    edit(id, { durationDays: null, endsAt: endsAt + 2 * DAY }, late),
    'end_too_late',
  );
  await refused(edit(id, { durationDays: 3 }, late), 'end_too_soon');
});

test('after a bid, the seller can only add dated text', async () => {
  const listingId = await seller.publish({ description: 'Hel.' });
  await other.bid(listingId, 100);
  await refused(edit(listingId, {}), 'has_bids');
  await refused(seller.endListing({ listingId }), 'has_bids');

  const addition = { listingId, text: 'En repa på sitsen.', requestId: 'once' };
  await seller.addToListing(addition);
  await seller.addToListing(addition);
  const { description, additions, version, createdAt } =
    await listingOf(listingId);
  assert.deepEqual(
    [description, additions.map(({ text }) => text), version],
    ['Hel.', [addition.text], 2],
  );
  assert.ok(additions[0].addedAt >= createdAt);
});

test('ending takes a listing out of search', async () => {
  const listingId = await seller.publish();
  await refused(other.endListing({ listingId }), 'wrong_party');
  await seller.endListing({ listingId });
  assert.deepEqual(
    [
      (await listingOf(listingId)).status,
      await stored(`searchEntries/${listingId}`),
    ],
    ['ended_by_seller', null],
  );
  await refused(edit(listingId, {}), 'listing_closed');
});

test('the 201st listing of a day waits for the next day', async () => {
  const later = createMarket();
  const busy = await later.member();
  await busy.publish();
  await serverRef(busy.uid, 'listings').update({ used: 199 });
  await busy.publish();
  await refused(busy.publish(), 'daily_limit');
  later.wait(DAY + HOUR);
  assert.ok(await busy.publish());
});
