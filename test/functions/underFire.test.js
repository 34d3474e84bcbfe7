// Fifty users on three server processes, while one is killed and answers are dropped.
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { notifications } from '../../functions/database.js';
import { DAY } from '../../functions/rules/time.js';
import { startServer } from '../support/http.js';
import {
  bidsOn,
  createMarket,
  FIXED,
  listingOf,
  orderOf,
  storedIn,
  termsFor,
} from '../support/market.js';

const USERS = 50;
const MOVES_EACH = 6;
const MOST_TRIES = 12;

const market = createMarket();
const users = await market.members(USERS);
const goods = await Promise.all(
  users.map(async (seller, n) => {
    const terms = termsFor(n % 3 === 0 ? FIXED : {});
    await seller.publishListing(terms);
    return terms;
  }),
);
const servers = await Promise.all([1, 2, 3].map(() => startServer()));
after(() => servers.forEach(server => server.kill()));

const moves = fc.sample(
  fc.noBias(
    fc.record({
      kind: fc.constantFrom(
        ...Array(12).fill('placeBid'),
        'buyNow',
        'buyNow',
        'editListing',
        'endListing',
      ),
      pick: fc.nat(1000),
      amount: fc.integer({ min: 100, max: 3000 }),
      drop: fc.constantFrom(true, false, false, false),
    }),
  ),
  { seed: 2027, numRuns: USERS * MOVES_EACH },
);

function inputFor({ kind, pick, amount }, number) {
  const among = format => goods.filter(good => good.format === format);
  const idOf = format => among(format)[pick % among(format).length].id;
  const own = goods[number % USERS];
  return {
    placeBid: {
      listingId: idOf('auction'),
      amount,
      requestId: `move ${number}`,
    },
    buyNow: {
      listingId: idOf('fixed'),
      version: 1,
      pickup: true,
      paymentMethod: 'swish',
    },
    editListing: {
      ...own,
      startPrice: 120,
      fixedPrice: 400,
      version: 1,
      editId: 'edit',
    },
    endListing: { listingId: own.id },
  }[kind];
}

/** As the app's user would: the same request again, until an answer gets through. */
async function makeMove(move, number) {
  const user = users[number % USERS];
  const input = inputFor(move, number);
  for (let tries = 0; tries < MOST_TRIES; tries += 1) {
    const answer = await servers[(number + tries) % 3]
      .call(move.kind, input, user)
      .catch(() => null);
    const isLost =
      !answer ||
      answer.error?.status === 'UNAVAILABLE' ||
      (move.drop && tries === 0);
    if (!isLost) return { kind: move.kind, uid: user.uid, input, ...answer };
  }
  throw new Error(`Move ${number} never got an answer`);
}

function checkAuction(listing, rows, { acknowledged, eventsTo }) {
  const bids = acknowledged('placeBid');
  const placed = rows.filter(({ isAuto }) => !isAuto);
  assert.equal(placed.length, listing.bidCount);
  // A leader's raise is acknowledged at the price that they already held, and adds no row.
  const traces = bids.map(
    ({ uid, input, result }) =>
      `${uid} ${Math.min(input.amount, result.currentPrice)}`,
  );
  const written = list =>
    list.map(({ bidderId, amount }) => `${bidderId} ${amount}`);
  for (const trace of traces)
    assert.equal(written(rows).filter(row => row === trace).length, 1, trace);
  for (const row of written(placed)) assert.ok(traces.includes(row), row);
  if (bids.length === 0) return;

  const maxOf = list => Math.max(0, ...list.map(({ input }) => input.amount));
  const winning = maxOf(
    bids.filter(({ uid }) => uid === listing.leadingBidderId),
  );
  const beaten = bids.filter(({ uid }) => uid !== listing.leadingBidderId);
  assert.ok(
    maxOf(beaten) <= listing.currentPrice && listing.currentPrice <= winning,
  );
  assert.equal(
    listing.currentPrice,
    Math.max(...bids.map(({ result }) => result.currentPrice)),
  );
  assert.equal(eventsTo(listing.leadingBidderId, 'won'), 1);
  for (const { uid, result } of beaten)
    assert.ok(result.outcome !== 'leading' || eventsTo(uid, 'outbid') > 0);
}

test(
  'nothing acknowledged is lost or doubled',
  { timeout: 400_000 },
  async () => {
    const answers = [];
    const trading = Promise.all(
      users.map(async (_, n) => {
        for (let number = n; number < moves.length; number += USERS)
          answers.push(await makeMove(moves[number], number));
      }),
    );
    while (answers.length < moves.length / 3)
      await Promise.race([sleep(5), trading]);
    servers[0].kill();
    servers[0] = await startServer();
    await trading;
    market.wait(4 * DAY);
    await market.functions.closeAuctions.run();

    assert.deepEqual(
      answers.filter(
        ({ error }) => error && error.status !== 'FAILED_PRECONDITION',
      ),
      [],
    );
    assert.ok(answers.filter(({ result }) => result).length > moves.length / 3);
    const notices = await storedIn(notifications);

    for (const { id } of goods) {
      const [listing, order, rows] = await Promise.all([
        listingOf(id),
        orderOf(id),
        bidsOn(id),
      ]);
      const acknowledged = kind =>
        answers.filter(
          answer =>
            answer.kind === kind &&
            answer.result &&
            answer.input.listingId === id,
        );
      const eventsTo = (uid, type) =>
        notices.filter(
          notice =>
            notice.listingId === id &&
            notice.userId === uid &&
            notice.type === type,
        ).length;
      const buyers = new Set(
        [
          ...acknowledged('buyNow').map(({ uid }) => uid),
          listing.leadingBidderId,
        ].filter(Boolean),
      );

      assert.deepEqual([...buyers], order ? [order.buyerId] : []);
      assert.equal(listing.status === 'sold', Boolean(order));
      assert.equal(
        listing.status === 'ended_by_seller',
        acknowledged('endListing').length > 0,
      );
      assert.equal(eventsTo(listing.sellerId, 'sold'), order ? 1 : 0);
      if (order)
        assert.equal(
          order.price,
          listing.format === 'fixed' ? FIXED.fixedPrice : listing.currentPrice,
        );
      checkAuction(listing, rows, { acknowledged, eventsTo });
    }
  },
);
