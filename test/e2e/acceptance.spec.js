import { HOUR, MINUTE } from '../../functions/rules/time.js';
import {
  endIn,
  eventsTo,
  FIXED,
  handedOver,
  listingOf,
  stored,
} from '../support/market.js';
import {
  addPhotos,
  composeListing,
  confirmStep,
  photos,
  placeBid,
  sentTo,
} from './support/steps.js';
import { expect, test } from './support/test.js';

test('1. A guest is blocked from bidding', async ({ market, open }) => {
  const [seller, buyer] = await market.members(2);
  const id = await seller.publish();
  const phone = await open(`/item/${id}`);
  await phone.tap('Bid');
  await expect(phone.role('heading', 'Sign in')).toBeVisible();
  await phone.continueWithGoogle(buyer);
  await expect(phone.sheet()).toContainText('Minimum next bid: 100 kr');
  expect((await listingOf(id)).bidCount).toBe(0);
});

test('2. Publishing a new listing', async ({ open }) => {
  const phone = await open('/');
  await phone.tab('Sell');
  await phone.continueWithGoogle({ uid: `newcomer${Date.now()}` });
  await phone.fill('Display name', 'Nora Ny');
  await phone.tap(/^County/);
  await expect(phone.role('radio')).toHaveCount(21);
  await phone.choose('Gotland');
  await phone.tap('Create my account');
  await expect(phone.text('Step 1 of 6')).toBeVisible();
  await phone.tap('Back');

  await composeListing(phone, {
    title: 'Fårskinn från Fårö',
    files: await photos(3),
  });
  await expect(phone.text('1 / 3')).toBeVisible();
  await phone.tap('Publish');
  await expect(phone.role('heading', 'Active')).toBeVisible();
  await expect(phone.part('active')).toHaveText(
    /Fårskinn från Fårö100\skrNo bids(2 d 23 h|3 d 0 h)/,
  );
  await expect(phone.part('drafts')).toHaveCount(0);
});

test('3. The photo limit', async ({ market, open }) => {
  const phone = await open('/', await market.member());
  await phone.tab('Sell');
  await addPhotos(phone, await photos(5));
  await expect(
    phone.text('A listing can have at most 5 photos.'),
  ).toBeVisible();
  await expect(phone.button('Choose photos')).toBeDisabled();
  await expect(phone.button('Take a photo')).toBeDisabled();
});

async function outbidByProxy({ market, open }) {
  const [seller, ...bidders] = await market.members(3);
  const id = await seller.publish();
  const [a, b] = await Promise.all(
    bidders.map(bidder => open(`/item/${id}`, bidder)),
  );
  await placeBid(a, '300', { asMax: true });
  await expect(a.sheet()).toContainText('You are highest bidder');
  await placeBid(b, '150');
  await expect(b.sheet()).toContainText('You were outbid by an automatic bid');
  return [a, b];
}

test('4. Proxy bidding', async ({ market, open }) => {
  const [a, b] = await outbidByProxy({ market, open });
  await expect(a.sheet()).toContainText(
    /Current bid 155\skr.*You are highest bidder/,
  );
  await expect(b.part('price')).toHaveText('155 kr');
  await expect(b.page.locator('body')).not.toContainText('300');
});

test('5. A tie on maximum bids', async ({ market, open }) => {
  const [a, b] = await outbidByProxy({ market, open });
  await placeBid(b, '300', { asMax: true });
  await expect(a.sheet()).toContainText(
    /Current bid 300\skr.*You are highest bidder/,
  );
  await expect(a.part('bid').first()).toHaveText(
    /You.*Automatic bid · Tie: the earlier bid leads300\skr/,
  );
});

test('6. An own listing has no Bid or Buy', async ({ market, open }) => {
  const seller = await market.member();
  const phone = await open('/', seller);
  for (const terms of [{}, FIXED]) {
    await phone.page.goto(`/item/${await seller.publish(terms)}`);
    await expect(phone.role('button', /^(Edit|End|Bid|Buy now)$/)).toHaveText([
      /Edit/,
      /End/,
    ]);
  }
});

test('7. A fixed-price race', async ({ market, open }) => {
  const [seller, ...buyers] = await market.members(3);
  const id = await seller.publish(FIXED);
  const phones = await Promise.all(
    buyers.map(buyer => open(`/item/${id}`, buyer)),
  );
  const held = [];
  for (const phone of phones) {
    await phone.page.route('**/buyNow', route => held.push(route));
    await phone.tap('Buy now');
    await phone.tap(/^Buy for 250/);
  }
  await expect.poll(() => held.length).toBe(2);
  await Promise.all(held.map(route => route.continue()));

  const headings = phones.map(phone =>
    phone.role('heading', /^(Order|Already sold)$/).textContent(),
  );
  expect((await Promise.all(headings)).sort()).toEqual([
    'Already sold',
    'Order',
  ]);
});

test('8. The watch reminder', async ({ market, open }) => {
  const [seller, watcher] = await market.members(2);
  const id = await seller.publish();
  await endIn(id, 61 * MINUTE);
  const phone = await open(`/item/${id}`, watcher);
  await phone.tap('Watch');
  await phone.tap('Back');
  const { endsAt } = await listingOf(id);
  await expect
    .poll(
      async () =>
        (await stored(`users/${watcher.uid}/watches/${id}`))?.remindAt,
    )
    .toBe(endsAt - HOUR);

  market.wait(MINUTE);
  await market.functions.sendReminders.run();
  await phone.tap(/ends in (59|60) min/);
  await expect(phone.button('Bid')).toBeVisible();
  await market.functions.sendReminders.run();
  expect(await eventsTo(watcher)).toEqual(['reminder']);
  expect(
    await sentTo('pushes', ({ userId }) => userId === watcher.uid),
  ).toHaveLength(1);
});

test('9. Soft close', async ({ market, open }) => {
  const [seller, bidder] = await market.members(2);
  const id = await seller.publish();
  const phone = await open('/', bidder);
  await endIn(id, MINUTE);
  const { endsAt } = await listingOf(id);
  await phone.page.goto(`/item/${id}`);
  await placeBid(phone, '100');
  await phone.tap('Done');
  await expect(phone.text('Extended by 2 minutes')).toBeVisible();
  await expect(phone.role('timer')).toHaveText(/^2 min/);
  expect((await listingOf(id)).endsAt).toBe(endsAt + 2 * MINUTE);
});

test('10. The shipping calculator', async ({ market, open }) => {
  const phone = await open('/', await market.member());
  await phone.tab('Sell');
  await phone.tab('Shipping');
  for (const [name, value] of Object.entries({
    Weight: '800',
    Length: '30',
    Width: '12,5',
    Height: '5',
  }))
    await phone.fill(name, value);
  await phone.tap('Show all 18 options');

  const options = await phone.role('checkbox').allTextContents();
  const prices = options.map(option => Number(/(\d+)\skr$/.exec(option)[1]));
  expect(options.filter(option => /\d kg/.test(option))).toHaveLength(18);
  expect(prices).toEqual(prices.toSorted((a, b) => a - b));
  expect(options[0]).toContain('Cheapest');

  await phone.fill('Weight', '25 kg');
  await expect(phone.text('No carrier fits, offer pickup')).toBeVisible();
});

test('11. Feedback withdrawal', async ({ market, open }) => {
  const [seller, buyer] = await market.members(2);
  await buyer.leaveFeedback({
    orderId: await handedOver(seller, buyer),
    rating: 'negative',
    comment: 'Kom sent.',
  });
  const recipient = await open(`/profile/${seller.uid}`, seller);
  await expect(recipient.text('Negative 1')).toBeVisible();
  await recipient.tab('Feedback');
  await recipient.tap('Request withdrawal');
  await recipient.fill('Why should it be withdrawn?', 'Tåget stod still.');
  await recipient.tap('Send request');
  await expect(recipient.text('Withdrawal requested')).toBeVisible();

  const giver = await open('/account', buyer);
  await giver.tap(/^Withdrawal requests/);
  await expect(giver.text('Tåget stod still.')).toBeVisible();
  await confirmStep(giver, 'Accept');
  await expect(recipient.text('Negative 0')).toBeVisible();
  await expect(recipient.text('Kom sent.')).toBeHidden();
});

test('12. Profile edit', async ({ market, open }) => {
  const user = await market.member();
  const phone = await open(`/profile/${user.uid}`, user);
  await phone.tap('Edit profile');
  await phone.pickFiles('Cover image', await photos(1));
  await phone.fill('Presentation', 'ord, '.repeat(119) + 'slut!');
  await phone.tap('Save');
  await expect(phone.text('Write at most 500 characters.')).toBeVisible();
  expect((await stored(`users/${user.uid}`)).bio).toBe('');

  await phone.fill('Presentation', 'ord, '.repeat(99) + 'slut!');
  await phone.tap('Save');
  await expect(phone.part('cover').locator('img')).toHaveAttribute(
    'src',
    /\/media\//,
  );
  await expect(phone.button('Edit profile')).toBeVisible();
  expect((await stored(`users/${user.uid}`)).bio).toHaveLength(500);
});
