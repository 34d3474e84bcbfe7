import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  bidIncrement,
  isDueToClose,
  minimumBid,
  settleBid,
  settleBids,
} from '../../functions/rules/bidding.js';

const END = 1_000_000;
const START = {
  sellerId: 'seller',
  format: 'auction',
  status: 'active',
  version: 1,
  startPrice: 100,
  currentPrice: 100,
  bidCount: 0,
  leadingBidderId: null,
  leaderMax: 0,
  endsAt: END,
};

const play = (...bids) =>
  settleBids(
    START,
    bids.map(([bidderId, amount, more], key) => ({
      key,
      bidderId,
      amount,
      receivedAt: 0,
      ...more,
    })),
  );
const standing = ({ auction }) => [
  auction.leadingBidderId,
  auction.currentPrice,
];
const history = ({ rows }) =>
  rows.map(
    row =>
      `${row.bidderId} ${row.amount}${row.isAuto ? ' auto' : ''}${row.wonTie ? ' tie' : ''}`,
  );
const lastRefusal = ({ rulings }) => [...rulings.values()].at(-1).refusal;

test('the increment steps up at 200, 1,000 and 5,000', () => {
  assert.deepEqual(
    [1, 199, 200, 999, 1000, 4999, 5000].map(bidIncrement),
    [5, 5, 10, 10, 50, 50, 100],
  );
});

test('the first bid must reach the start price, and sets the price to it', () => {
  assert.deepEqual(lastRefusal(play(['a', 99])), {
    reason: 'bid_too_low',
    details: { minimum: 100 },
  });
  assert.deepEqual(history(play(['a', 900])), ['a 100']);
});

test('a max of 300 answers a bid of 150 at 155', () => {
  const settled = play(['a', 100, { maxAmount: 300 }], ['b', 150]);
  assert.deepEqual(history(settled), ['a 100', 'b 150', 'a 155 auto']);
  assert.deepEqual(settled.rulings.get(1).answer, {
    outcome: 'outbid by automatic bid',
    currentPrice: 155,
    endsAt: END,
  });
});

test('a tie goes to the earlier bid', () => {
  assert.deepEqual(history(play(['a', 300], ['b', 105, { maxAmount: 300 }])), [
    'a 100',
    'b 300',
    'a 300 auto tie',
  ]);
});

test('the increment is looked up at the second-highest max', () => {
  assert.deepEqual(history(play(['a', 1000], ['b', 9000])), [
    'a 100',
    'a 1000 auto',
    'b 1050',
  ]);
});

test('a max that wins by less than an increment is the price', () => {
  assert.deepEqual(standing(play(['a', 300], ['b', 301])), ['b', 301]);
});

test("a leader's raise changes nothing public, and a max cannot be lowered", () => {
  const raised = play(['a', 200], ['a', 400, { receivedAt: END - 1 }]);
  assert.deepEqual(raised.auction, {
    ...play(['a', 200]).auction,
    leaderMax: 400,
  });
  assert.deepEqual(history(raised), ['a 100']);
  assert.deepEqual(lastRefusal(play(['a', 200], ['a', 150])), {
    reason: 'max_not_raised',
    details: { minimum: 201 },
  });
  assert.deepEqual(lastRefusal(play(['a', 100], ['a', 104])).details, {
    minimum: 105,
  });
});

test('each bid in the last two minutes adds two minutes', () => {
  const endAfter = (...times) =>
    play(
      ...times.map((receivedAt, n) => [
        `bidder ${n}`,
        200 * (n + 1),
        { receivedAt },
      ]),
    ).auction.endsAt;
  assert.equal(endAfter(END - 120_001), END);
  assert.equal(endAfter(END - 120_000), END + 120_000);
  assert.equal(endAfter(END - 1, END + 60_000), END + 240_000);
});

test('late, own and outdated bids are refused', () => {
  assert.equal(
    lastRefusal(play(['a', 100, { receivedAt: END }])).reason,
    'auction_ended',
  );
  assert.equal(lastRefusal(play(['seller', 100])).reason, 'own_listing');
  assert.equal(
    lastRefusal(play(['a', 100, { version: 0 }])).reason,
    'terms_changed',
  );
});

test('a repeat within a batch gets the first ruling', () => {
  const settled = play(
    ['a', 200, { key: 'same' }],
    ['b', 300],
    ['a', 900, { key: 'same' }],
  );
  assert.deepEqual(standing(settled), ['b', 210]);
  assert.equal(settled.rulings.get('same').answer.outcome, 'leading');
});

test('whoever regains the lead within a batch is not told that they were outbid', () => {
  assert.deepEqual([...play(['a', 200], ['b', 300], ['a', 400]).outbid], ['b']);
});

test('closing waits two seconds past the end', () => {
  assert.deepEqual(
    [END + 1999, END + 2000].map(now => isDueToClose(START, now)),
    [false, true],
  );
});

const sequences = fc
  .array(
    fc.record({
      bidderId: fc.constantFrom('a', 'b', 'c', 'd', 'seller'),
      amount: fc.oneof(
        fc.integer({ min: 90, max: 260 }),
        fc.constantFrom(200, 1000, 5000),
        fc.integer({ min: 1, max: 8000 }),
      ),
      receivedAt: fc.integer({ min: END - 400_000, max: END + 100_000 }),
    }),
    { maxLength: 30, size: 'max' },
  )
  .map(bids =>
    bids
      .toSorted((a, b) => a.receivedAt - b.receivedAt)
      .map((bid, key) => ({ ...bid, key })),
  );

const always = (name, check) =>
  test(name, () =>
    fc.assert(fc.property(sequences, check), { seed: 2027, numRuns: 500 }),
  );

function* oneByOne(bids) {
  let before = START;
  for (const bid of bids) {
    const settled = settleBid(before, bid);
    yield { bid, before, ...settled };
    before = settled.auction;
  }
}

always("the price never falls, and never passes the leader's max", bids => {
  for (const { before, auction, rows } of oneByOne(bids)) {
    assert.ok(
      auction.currentPrice >=
        (rows.length > 0 ? minimumBid(before) : before.currentPrice),
    );
    assert.ok(
      auction.bidCount === 0 || auction.currentPrice <= auction.leaderMax,
    );
  }
});

always('no public row is above the price', bids => {
  for (const { auction, rows } of oneByOne(bids))
    assert.ok(rows.every(row => row.amount <= auction.currentPrice));
});

always('the earliest highest max leads', bids => {
  const { auction, rulings } = settleBids(START, bids);
  const stood = bids.filter(({ key }) => rulings.get(key).answer);
  const highest = Math.max(...stood.map(({ amount }) => amount));
  assert.equal(
    auction.leadingBidderId,
    stood.find(({ amount }) => amount === highest)?.bidderId ?? null,
  );
});

always('settling together equals settling one by one', bids => {
  const together = settleBids(START, bids);
  const steps = [...oneByOne(bids)];
  assert.deepEqual(together.auction, steps.at(-1)?.auction ?? START);
  assert.deepEqual(
    together.rows,
    steps.flatMap(({ rows }) => rows),
  );
  assert.deepEqual(
    [...together.rulings.values()],
    steps.map(({ ruling }) => ruling),
  );
});
