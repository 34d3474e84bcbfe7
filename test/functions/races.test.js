// Each race runs on two server processes, so that only Firestore's transactions keep it right.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { startServer } from '../support/http.js';
import {
  bidsOn,
  createMarket,
  endIn,
  eventsTo,
  FIXED,
  listingOf,
  orderOf,
  termsFor,
} from '../support/market.js';

const market = createMarket();
const [one, two] = await Promise.all([startServer(), startServer()]);
after(() => [one, two].forEach(server => server.kill()));

const bid = (server, user, listingId, amount) =>
  server.call(
    'placeBid',
    { listingId, amount, version: 1, requestId: randomUUID() },
    user,
  );
const reasonsOf = answers =>
  answers.map(({ error }) => error?.details.reason ?? 'accepted').join();

async function scene(overrides) {
  const [seller, anna, bo] = await market.members(3);
  return { seller, anna, bo, id: await seller.publish(overrides) };
}

describe('races', { concurrency: true }, () => {
  test('bid against bid', async () => {
    const { anna, bo, id } = await scene();
    assert.equal(
      reasonsOf(
        await Promise.all([bid(one, anna, id, 300), bid(two, bo, id, 500)]),
      ),
      'accepted,accepted',
    );
    const { leadingBidderId, currentPrice, bidCount } = await listingOf(id);
    assert.deepEqual(
      [leadingBidderId, currentPrice, bidCount],
      [bo.uid, 310, 2],
    );
    assert.deepEqual(
      (await bidsOn(id)).map(({ amount }) => amount),
      [100, 300, 310],
    );
  });

  test('bid against close', async () => {
    const { anna, bo, id } = await scene();
    await anna.bid(id, 100);
    await endIn(id, -2000);
    const { endsAt } = await listingOf(id);
    const receivedInTime = createMarket({ clock: () => endsAt - 1 }).as(bo);
    const [late] = await Promise.allSettled([
      receivedInTime.bid(id, 200),
      one.call('closeAuction', { listingId: id }),
    ]);

    const { status, leadingBidderId } = await listingOf(id);
    assert.deepEqual(
      [
        late.reason?.message,
        status,
        leadingBidderId,
        (await orderOf(id))?.buyerId,
      ],
      late.value
        ? [undefined, 'active', bo.uid, undefined]
        : ['Auction has ended', 'sold', anna.uid, anna.uid],
    );
  });

  test('close against close', async () => {
    const { seller, anna, id } = await scene();
    await anna.bid(id, 100);
    await endIn(id, -2000);
    assert.equal(
      reasonsOf(
        await Promise.all(
          [one, two].map(server =>
            server.call('closeAuction', { listingId: id }),
          ),
        ),
      ),
      'accepted,accepted',
    );
    assert.deepEqual(
      [await eventsTo(anna), await eventsTo(seller)],
      [['won'], ['sold']],
    );
  });

  test('bid against End', async () => {
    const { seller, anna, id } = await scene();
    const answers = await Promise.all([
      bid(one, anna, id, 100),
      two.call('endListing', { listingId: id }, seller),
    ]);
    const { status, bidCount } = await listingOf(id);
    assert.deepEqual(
      [reasonsOf(answers), status],
      bidCount
        ? ['accepted,has_bids', 'active']
        : ['auction_ended,accepted', 'ended_by_seller'],
    );
  });

  test('bid against Edit', async () => {
    const { seller, anna, id } = await scene();
    const edit = termsFor({ id, startPrice: 150, version: 1, editId: 'edit' });
    const answers = await Promise.all([
      bid(one, anna, id, 200),
      two.call('editListing', edit, seller),
    ]);
    const { currentPrice, bidCount } = await listingOf(id);
    assert.deepEqual(
      [reasonsOf(answers), currentPrice],
      bidCount ? ['accepted,has_bids', 100] : ['terms_changed,accepted', 150],
    );
  });

  test('buy against buy', async () => {
    const { anna, bo, id } = await scene(FIXED);
    const purchase = {
      listingId: id,
      version: 1,
      pickup: true,
      paymentMethod: 'swish',
    };
    const answers = await Promise.all([
      one.call('buyNow', purchase, anna),
      two.call('buyNow', purchase, bo),
    ]);
    assert.equal(
      reasonsOf(answers),
      (await orderOf(id)).buyerId === anna.uid
        ? 'accepted,already_sold'
        : 'already_sold,accepted',
    );
  });
});
