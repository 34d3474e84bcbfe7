import { MINUTE } from '../../functions/rules/time.js';
import { endIn, listingOf, stored, termsFor } from '../support/market.js';
import { openTrades, placeBid } from './support/steps.js';
import { test as base, expect } from './support/test.js';

const test = base.extend({
  async auction({ market, open }, provide) {
    const [seller, bidder, rival] = await market.members(3);
    const id = await seller.publish();
    await provide({
      seller,
      bidder,
      rival,
      id,
      phone: await open(`/item/${id}`, bidder),
    });
  },
});

test('the minimum moves without touching what is typed', async ({
  auction: { phone, rival, id },
}) => {
  await phone.tap('Bid');
  await phone.field('Your bid').click({ delay: 50 });
  await phone.fill('Your bid', '12');
  await rival.bid(id, 100);
  await expect(phone.sheet()).toContainText('Minimum next bid: 105 kr');
  await phone.page.keyboard.type('0:-');
  await expect(phone.field('Your bid')).toHaveValue('120:-');
  await expect(phone.button(/^Place bid: 120/)).toBeVisible();
});

test('an unclear amount gets a message, and a huge one a question', async ({
  auction: { phone, id },
}) => {
  for (const [typed, message] of [
    ['1,200', 'thousands or decimals'],
    ['199,50', 'whole kronor'],
    ['100abc', 'digits only'],
  ]) {
    await placeBid(phone, typed);
    await expect(phone.sheet()).toContainText(message);
  }
  await placeBid(phone, '1 200');
  await expect(phone.sheet()).toContainText('Do you really mean 1 200 kr?');
  expect((await listingOf(id)).bidCount).toBe(0);
  await phone.tap(/^Yes, bid/);
  await expect(phone.sheet()).toContainText('Your max bid: 1 200 kr');
});

test('bid again in one tap, raise the max, be outbid live, and lose', async ({
  auction: { phone, rival, id },
}) => {
  await rival.bid(id, 112);
  await placeBid(phone, '105');
  await phone.tap(/^Bid again: 115/);
  await phone.tap('Done');
  await phone.tap('Raise your max bid');
  await phone.fill('New max bid', '200');
  await phone.tap(/^Raise to 200/);
  await expect(phone.sheet()).toContainText(
    /Current bid 115\skr.*Your max bid: 200\skr/,
  );

  await rival.bid(id, 500);
  await expect(phone.sheet()).toContainText('You were outbid');
  await expect(phone.button(/^Bid again: 220/)).toBeVisible();
  await endIn(id, 0);
  await expect(phone.text('Sold to the highest bidder')).toBeVisible();
  await phone.page.goto('/');
  await openTrades(phone, 'Buying');
  await expect(phone.part('lost')).toContainText('Lost');
});

test('a time-out says that the outcome is unknown, and the retry cannot bid twice', async ({
  auction: { phone, rival, bidder, id },
}) => {
  await rival.bid(id, 500);
  await phone.page.route('**/placeBid', route => route.fetch(), { times: 1 });
  await placeBid(phone, '150');
  await expect(phone.sheet().locator('[aria-busy=true]')).toBeVisible();
  await expect(phone.sheet()).toContainText(
    "we don't know if your bid of 150 kr was placed",
  );
  await phone.tap('Try again');
  await expect(phone.sheet()).toContainText(
    'You were outbid by an automatic bid',
  );
  expect(await listingOf(id)).toMatchObject({ bidCount: 2, currentPrice: 155 });
  expect((await stored(`users/${bidder.uid}/standings/${id}`)).maxAmount).toBe(
    150,
  );
});

test('offline, bidding is disabled and nothing is sent later', async ({
  auction: { phone, rival, id },
}) => {
  await phone.tap('Bid');
  await phone.context.setOffline(true);
  await expect(phone.sheet()).toContainText('You are offline');
  await expect(phone.button(/^Place bid/)).toBeDisabled();
  await rival.bid(id, 100);
  await phone.context.setOffline(false);
  await expect(phone.sheet()).toContainText('Minimum next bid: 105 kr');
  expect((await listingOf(id)).bidCount).toBe(1);
});

test('edited terms are shown before a bid can be placed', async ({
  auction: { phone, seller, id },
}) => {
  await phone.tap('Bid');
  await seller.editListing(
    termsFor({ id, condition: 'defective', version: 1, editId: 'edit' }),
  );
  await expect(phone.sheet()).toContainText(
    /The seller has changed the listing.*Defective/,
  );
  await phone.tap('Continue with these terms');
  await placeBid(phone, '100');
  await expect(phone.sheet()).toContainText('You are highest bidder');
});

test("the countdown follows the server when the phone's clock is ten minutes wrong", async ({
  auction: { phone, id },
}) => {
  await endIn(id, 6 * MINUTE);
  await phone.page.clock.setSystemTime(Date.now() + 10 * MINUTE);
  await phone.page.reload();
  await expect(phone.role('timer')).toHaveText(/^5 min/);

  await phone.page.clock.setSystemTime(Date.now() - 10 * MINUTE);
  for (const state of ['hidden', 'visible']) {
    await phone.page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
  await phone.page.waitForTimeout(500);
  await expect(phone.role('timer')).toHaveText(/^5 min/);
});
