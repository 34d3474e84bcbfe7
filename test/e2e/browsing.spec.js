import { listings, searchEntries } from '../../functions/database.js';
import { endIn, FIXED, mediaUrl } from '../support/market.js';
import { openTrades, rareWord } from './support/steps.js';
import { expect, test } from './support/test.js';

const results = phone => phone.part('results').getByTestId('card');
const searchFor = (phone, text) => phone.role('searchbox').fill(text);

test('a tile opens Search, and filters combine, show as chips and clear', async ({
  market,
  open,
}) => {
  const seller = await market.member('Sara', 'I');
  const word = rareWord();
  await seller.publish({ title: `Pinnstolar ${word}` });
  await seller.publish({
    ...FIXED,
    title: `Gungstol ${word}`,
    fixedPrice: 1500,
  });
  await seller.publish({ title: `Pistol ${word}` });
  const phone = await open('/');
  await phone.tap('Antiques');
  await searchFor(phone, `${word} stol`);
  await expect(phone.text('No items match')).toBeVisible();
  await expect(phone.page).toHaveURL(/text=/);
  await phone.tap('Clear filters');
  await expect(results(phone)).toHaveText([/Gungstol/, /Pinnstolar/]);

  await phone.tap(/^Sort/);
  await phone.choose('Lowest price');
  await expect(results(phone)).toHaveText([/Pinnstolar/, /Gungstol/]);
  await phone.tap('Filters');
  await phone.fill('Lowest price', '1 000 kr');
  await phone.tap(/^County/);
  await phone.choose('Gotland');
  await phone.tap('Show results');
  await expect(results(phone)).toHaveText([/Gungstol/]);
  await phone.tap(/^Remove filter: From/);
  await expect(results(phone)).toHaveCount(2);
});

test('pages load on scroll, and going back keeps the search and the place', async ({
  market,
  open,
}) => {
  const [seller, buyer] = await market.members(2);
  const word = rareWord();
  const ids = [];
  for (let n = 1; n <= 36; n += 1)
    ids.push(
      await seller.publish({
        ...FIXED,
        title: `${word} nr ${n}`,
        fixedPrice: n,
      }),
    );
  const phone = await open(
    `/search?text=${word}&sort=price_low&category=nonsense`,
  );
  const last = phone.role('link', /nr 36/);
  await expect(async () => {
    await phone.page.mouse.move(200, 500);
    await phone.page.mouse.wheel(0, 3000);
    await expect(last).toBeInViewport({ timeout: 500 });
  }).toPass();

  await phone.role('link', /nr 35/).click();
  await buyer.buy(ids[34]);
  await expect(phone.text('Already sold')).toBeVisible();
  await phone.tap('Back');
  await expect(last).toBeInViewport();
  await expect(phone.role('link', /nr 35/)).toBeHidden();
  await phone.tap('Clear the text');
  await phone.tap(word);
  await expect(phone.role('searchbox')).toHaveValue(word);
});

test('an extended auction returns to "Ending soon" by itself', async ({
  market,
  open,
}) => {
  const [seller, bidder] = await market.members(2);
  const title = rareWord();
  const id = await seller.publish({ title });
  const phone = await open('/account');
  await phone.role('tab', 'Home').waitFor();
  const endsAt = Date.now() + 15_000;
  await searchEntries.doc(id).update({ endsAt, endRank: endsAt });
  await phone.tab('Home');
  const card = phone
    .part('endingSoon')
    .getByTestId('card')
    .filter({ hasText: title });
  await expect(card).toContainText('No bids');

  await endIn(id, 10_000);
  await bidder.bid(id, 100);
  await expect(card).toContainText('1 bid', { timeout: 40_000 });
});

test('a late answer never replaces a newer one', async ({ market, open }) => {
  const seller = await market.member();
  const [slow, quick] = [rareWord(), rareWord()];
  await Promise.all([slow, quick].map(title => seller.publish({ title })));
  const phone = await open('/search');
  let held;
  await phone.page.route('**/searchListings', route =>
    route.request().postData().includes(slow)
      ? (held = route)
      : route.continue(),
  );
  await searchFor(phone, slow);
  await expect.poll(() => held).toBeTruthy();
  await searchFor(phone, quick);
  await expect(results(phone)).toHaveText([new RegExp(quick)]);
  await held.fulfill({ response: await held.fetch() });
  await phone.page.waitForTimeout(300);
  await expect(results(phone)).toHaveText([new RegExp(quick)]);
});

test('after three empty calls the app asks, instead of saying that nothing matches', async ({
  open,
}) => {
  const phone = await open('/account');
  let calls = 0;
  await phone.page.route('**/searchListings', route => {
    calls += 1;
    return route.fulfill({
      json: {
        result: { items: [], cursor: calls < 5 ? `after ${calls}` : null },
      },
    });
  });
  await phone.tab('Search');
  await expect(phone.button('Keep searching')).toBeVisible();
  expect(calls).toBe(3);
  await phone.tap('Keep searching');
  await expect(phone.text('No items match')).toBeVisible();
});

test('the carousel shows its position and enlarges, and the item can be shared', async ({
  market,
  open,
}) => {
  const id = await (
    await market.member()
  ).publish({ imageUrls: ['a', 'b', 'c'].map(mediaUrl) });
  const phone = await open(`/item/${id}`);
  await phone.button('Enlarge photo 3').scrollIntoViewIfNeeded();
  await expect(phone.text('3 / 3')).toBeVisible();
  await phone.tap('Enlarge photo 3');
  await expect(phone.sheet()).toContainText('3 / 3');
  await phone.tap('Close');

  const shared = new Promise(resolve =>
    phone.page.once('dialog', dialog =>
      dialog.dismiss().then(() => resolve(dialog.defaultValue())),
    ),
  );
  await phone.tap('Share');
  expect(await shared).toMatch(new RegExp(`^Pinnstol i björk\n.*/item/${id}$`));
});

test('dead links and a crashed screen each offer a way on', async ({
  market,
  open,
  faults,
}) => {
  const phone = await open('/item/no%2Fsuch');
  await expect(phone.text('This item is not here')).toBeVisible();
  await phone.page.goto('/no/such/page');
  await phone.tap('Keep browsing');
  await expect(phone.role('heading', 'Ending soon')).toBeVisible();

  const damaged = listings.doc(await (await market.member()).publish());
  await damaged.update({ additions: null });
  await phone.page.goto(`/item/${damaged.id}`);
  await expect(phone.text('This screen stopped working')).toBeVisible();
  await damaged.update({ additions: [] });
  await phone.tap('Try again');
  await expect(phone.button('Bid')).toBeVisible();
  expect(faults.splice(0).join()).toContain('TypeError');
});

test('after a restart offline, what was seen is still there, and it refreshes on reconnect', async ({
  market,
  open,
}) => {
  const [seller, user, rival] = await market.members(3);
  const title = rareWord();
  const id = await seller.publish({ title });
  await user.bid(id, 100);
  const phone = await open('/', user);
  async function visitEverything() {
    await expect(
      phone.part('newlyListed').getByTestId('card').first(),
    ).toBeVisible();
    await openTrades(phone, 'Buying');
    await expect(phone.part('leading')).toContainText(title);
    await phone.tab('Search');
    await searchFor(phone, title);
    await expect(phone.page).toHaveURL(/text=/);
    await expect(results(phone)).toHaveCount(1);
    await results(phone).click();
    await expect(phone.text('Södermalm, Stockholm')).toBeVisible();
    await expect(phone.part('bid')).toHaveCount(1);
  }
  await visitEverything();
  await phone.page.waitForFunction(() =>
    localStorage['klubbslag.cache'].includes('"bids"'),
  );

  // The app's own files are on a phone, so they are served even though the network is down.
  await phone.page.route(
    `${new URL(phone.page.url()).origin}/**`,
    async route => route.fulfill({ response: await route.fetch() }),
  );
  await phone.context.setOffline(true);
  await phone.page.goto('/');
  await visitEverything();
  await expect(phone.role('alert').getByText(/^You are offline/)).toBeVisible();
  await expect(phone.button('Raise your max bid')).toBeDisabled();

  await rival.bid(id, 200);
  await phone.context.setOffline(false);
  await expect(phone.part('price')).toHaveText('105 kr');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
});
