// Every call answers bad input with a refusal, never with an internal error.
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '../../functions/rules/limits.js';
import '../../functions/shipping/loadRates.js';
import { startServer } from '../support/http.js';
import {
  ADDRESS,
  createMarket,
  mediaUrl,
  PARCEL,
  SHIPPED,
  SWISH_NUMBER,
  termsFor,
} from '../support/market.js';

const server = await startServer();
after(server.kill);

const OPEN_CALLS = ['serverTime', 'searchListings', 'closeAuction'];
const CHECKOUT = {
  pickup: false,
  shippingOptionId: 'a',
  paymentMethod: 'swish',
  address: ADDRESS,
};
const WELL_FORMED = {
  serverTime: {},
  searchListings: {
    text: 'stol',
    category: 'home',
    format: 'fixed',
    minPrice: 1,
    maxPrice: 9,
    delivery: 'pickup',
    county: 'M',
    sort: 'price_low',
    cursor: null,
  },
  shippingQuote: PARCEL,
  closeAuction: { listingId: 'a' },
  placeBid: {
    listingId: 'a',
    amount: 5,
    maxAmount: 9,
    requestId: 'r',
    version: 1,
  },
  publishListing: termsFor({
    ...SHIPPED,
    endsAt: 1,
    fixedPrice: 1,
    durationDays: null,
  }),
  editListing: termsFor({ ...SHIPPED, version: 1, editId: 'e' }),
  addToListing: { listingId: 'a', text: 'x', requestId: 'r' },
  endListing: { listingId: 'a' },
  buyNow: { listingId: 'a', version: 1, ...CHECKOUT },
  completeCheckout: { orderId: 'a', ...CHECKOUT },
  setPaymentDetails: {
    orderId: 'a',
    swishNumber: SWISH_NUMBER,
    bankAccount: '',
  },
  advanceOrder: { orderId: 'a', step: 'cancel' },
  leaveFeedback: { orderId: 'a', rating: 'neutral', comment: '' },
  requestWithdrawal: { feedbackId: 'a', reason: '' },
  answerWithdrawal: { feedbackId: 'a', accept: true },
  registerUser: { displayName: 'Bo', county: 'M' },
  setProfileImage: { kind: 'cover', url: mediaUrl('a') },
  deleteAccount: {},
};

const ODD_VALUES = [
  null,
  true,
  -1,
  0.5,
  1e308,
  '',
  'a/b',
  '..',
  '__x__',
  'constructor',
  '\ud800',
  'ö'.repeat(3000),
  [],
  [null],
  [[]],
  {},
  { length: 1 },
  { toString: 1 },
  ...fc.sample(fc.jsonValue(), { seed: 2027, numRuns: 6 }),
];

const callsOf = functions =>
  Object.keys(functions).filter(
    name => functions[name].__endpoint.callableTrigger,
  );

test('this file covers every call', () => {
  assert.deepEqual(Object.keys(WELL_FORMED), callsOf(createMarket().functions));
});

for (const [name, wellFormed] of Object.entries(WELL_FORMED)) {
  const isOpen = OPEN_CALLS.includes(name);

  test(`${name} survives any value in any field`, async () => {
    const account = await createMarket().member();
    for (const odd of ODD_VALUES) {
      const user = createMarket().as(account);
      const inputs = [
        odd,
        ...[...Object.keys(wellFormed), 'constructor'].map(field => ({
          ...wellFormed,
          [field]: odd,
        })),
      ];
      for (const input of inputs) {
        await user[name](input).catch(error =>
          assert.ok(
            error.details?.reason,
            `${JSON.stringify(input)}\n${error.stack}`,
          ),
        );
      }
    }
  });

  test(`${name} refuses malformed, oversized and unsigned requests over HTTP`, async () => {
    const user = await createMarket().member();
    const statusOf = async (...request) =>
      (await server.call(name, ...request)).error?.status;
    assert.equal(await statusOf('text', user), 'INVALID_ARGUMENT');
    assert.equal(
      await statusOf({ ...wellFormed, padding: 'x'.repeat(1_000_000) }, user),
      'INVALID_ARGUMENT',
    );
    assert.equal(
      await statusOf(wellFormed, { token: 'junk' }),
      'UNAUTHENTICATED',
    );
    assert.equal((await statusOf(wellFormed)) === 'UNAUTHENTICATED', !isOpen);
  });

  test(`${name} refuses a caller past the limit per minute`, async () => {
    const user = createMarket().as({ uid: 'eager' });
    const limit =
      LIMITS.perMinute[
        name === 'placeBid' ? 'bids' : isOpen ? 'openCalls' : 'calls'
      ];
    const codes = await Promise.all(
      Array.from({ length: limit + 1 }, () =>
        user[name]('text').catch(({ code }) => code),
      ),
    );
    assert.deepEqual(codes.slice(-2), [
      'invalid-argument',
      'resource-exhausted',
    ]);
  });
}
