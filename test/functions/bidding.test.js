import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listings, orders, serverRef } from '../../functions/database.js';
import { DAY } from '../../functions/rules/time.js';
import {
  bidsOn,
  createMarket,
  endIn,
  eventOf,
  eventsTo,
  FIXED,
  listingOf,
  orderOf,
  refused,
  stored,
} from '../support/market.js';

async function auction(overrides) {
  const market = createMarket();
  const [seller, anna, bo] = await market.members(3);
  return { market, seller, anna, bo, id: await seller.publish(overrides) };
}

const standingOf = async ({ uid }, id) => {
  const { state, maxAmount } = await stored(`users/${uid}/standings/${id}`);
  return [state, maxAmount];
};

test('a max bid defends the lead without showing anywhere public', async () => {
  const { anna, bo, id } = await auction();
  await anna.bid(id, 100, { maxAmount: 317 });
  const answer = await bo.bid(id, 150);

  const [listing, bids] = [await listingOf(id), await bidsOn(id)];
  assert.deepEqual(answer, {
    outcome: 'outbid by automatic bid',
    currentPrice: 155,
    endsAt: listing.endsAt,
  });
  assert.deepEqual(
    bids.map(({ amount, isAuto }) => [amount, isAuto]),
    [
      [100, false],
      [150, false],
      [155, true],
    ],
  );
  assert.ok(![listing, ...bids].flatMap(Object.values).includes(317));
  assert.deepEqual(
    [await standingOf(anna, id), await standingOf(bo, id)],
    [
      ['leading', 317],
      ['outbid', 150],
    ],
  );
});

test('the displaced leader is notified and keeps their max on record', async () => {
  const { anna, bo, id } = await auction();
  await anna.bid(id, 200);
  await bo.bid(id, 300);
  assert.deepEqual(
    [await eventsTo(anna), await eventsTo(bo)],
    [['outbid'], []],
  );
  assert.deepEqual(await standingOf(anna, id), ['outbid', 200]);
});

test('a repeated request gets the first answer, at once or later, and is per user', async () => {
  const { anna, bo, id } = await auction();
  const request = { requestId: 'any/text.1' };
  const [first, ...repeats] = await Promise.all(
    [1, 2, 3].map(() => anna.bid(id, 200, request)),
  );
  assert.equal((await bo.bid(id, 300, request)).currentPrice, 210);
  assert.deepEqual(
    [...repeats, await anna.bid(id, 900, request)],
    [first, first, first],
  );
  assert.equal((await listingOf(id)).bidCount, 2);
});

test('a crowd is settled in arrival order, and everyone gets a ruling', async () => {
  const { market, id } = await auction();
  const crowd = await market.members(40);
  const answers = await Promise.all(
    crowd.map((bidder, place) => bidder.bid(id, 200 + place * 20)),
  );
  assert.ok(answers.every(({ outcome }) => outcome === 'leading'));
  const { leadingBidderId, currentPrice, bidCount } = await listingOf(id);
  assert.deepEqual(
    [leadingBidderId, currentPrice, bidCount],
    [crowd.at(-1).uid, 970, 40],
  );
});

test('refusals carry a reason and the agreed message', async () => {
  const { market, seller, anna, id } = await auction();
  await refused(seller.bid(id, 100), 'own_listing');
  await refused(anna.bid('nothing', 100), 'not_found');
  await refused(anna.bid(id, 200, { maxAmount: 150 }), 'invalid_input');
  await refused(anna.bid(await seller.publish(FIXED), 300), 'not_an_auction');
  await refused(market.as({ uid: 'stranger' }).bid(id, 100), 'not_registered');
  await endIn(id, 0);
  await assert.rejects(anna.bid(id, 100), {
    code: 'failed-precondition',
    message: 'Auction has ended',
  });
});

test('closing makes one order for the leader, however often it runs', async () => {
  const { market, seller, anna, bo, id } = await auction();
  const unwanted = await seller.publish();
  await anna.bid(id, 500);
  await bo.bid(id, 150);
  await market.guest.closeAuction({ listingId: id });
  assert.equal((await listingOf(id)).status, 'active');

  market.wait(3 * DAY + 2000);
  const closing = await eventOf(id, () => market.functions.closeAuctions.run());
  await market.functions.closeAuctions.run();
  await market.guest.closeAuction({ listingId: id });
  await market.functions.onListingUpdated.run(closing);

  const { buyerId, price, status, pickup, paymentMethod } = await orderOf(id);
  assert.deepEqual(
    [buyerId, price, status, pickup, paymentMethod],
    [anna.uid, 155, 'awaiting_payment', true, 'swish'],
  );
  assert.deepEqual(
    [(await listingOf(id)).status, (await listingOf(unwanted)).status],
    ['sold', 'unsold'],
  );
  assert.deepEqual(
    [await eventsTo(anna), await eventsTo(seller)],
    [['won'], ['sold']],
  );
  assert.deepEqual(
    [await standingOf(anna, id), await standingOf(bo, id)],
    [
      ['won', 500],
      ['lost', 150],
    ],
  );
  assert.deepEqual(
    [await orderOf(unwanted), await stored(`searchEntries/${id}`)],
    [null, null],
  );
});

test('a bid received in time is refused if it finds the auction closed', async () => {
  const { anna, id } = await auction();
  await listings.doc(id).update({ status: 'unsold' });
  await refused(anna.bid(id, 100), 'auction_ended');
});

test('a closing that fails leaves nothing half done, holds up no other, and is taken up again', async () => {
  const { market, seller, anna, bo, id: broken } = await auction();
  const [blocked, sound] = [await seller.publish(), await seller.publish()];
  await anna.bid(broken, 100);
  await Promise.all([blocked, sound].map(id => bo.bid(id, 100)));
  await serverRef(anna.uid, 'account').delete();
  await orders.doc(blocked).set({});
  market.wait(4 * DAY);
  const statuses = () =>
    Promise.all(
      [broken, blocked, sound].map(async id => (await listingOf(id)).status),
    );

  await assert.rejects(market.functions.closeAuctions.run(), /2 document/);
  assert.deepEqual(await statuses(), ['active', 'active', 'sold']);
  assert.deepEqual(await eventsTo(seller), ['sold']);

  await serverRef(anna.uid, 'account').set({ email: anna.email });
  await orders.doc(blocked).delete();
  await market.functions.closeAuctions.run();
  assert.deepEqual(await statuses(), ['sold', 'sold', 'sold']);
});
