import sharp from 'sharp';
import { listings } from '../../functions/database.js';
import { listingOf, SHIPPED, stored, storedIn } from '../support/market.js';
import {
  addPhotos,
  asFile,
  composeListing,
  loseAnswerTo,
  openTrades,
  photos,
} from './support/steps.js';
import { test as base, expect } from './support/test.js';

const test = base.extend({
  seller: async ({ market }, provide) => provide(await market.member()),
  phone: async ({ open, seller }, provide) => provide(await open('/', seller)),
});

const listingsBy = ({ uid }) => storedIn(listings.where('sellerId', '==', uid));
const blank = (width, height, alpha = 1) =>
  sharp({
    create: {
      width,
      height,
      channels: 4,
      background: { r: 200, g: 0, b: 0, alpha },
    },
  });
const photoSources = phone =>
  phone
    .part('photo')
    .locator('img')
    .evaluateAll(images => images.map(({ src }) => src));

async function publish(phone, button = 'Publish') {
  await phone.tap(button);
  await expect(phone.role('heading', 'My Trades')).toBeVisible();
}

test('photos come out upright, at most 1600 px, never enlarged and without a position', async ({
  phone,
  seller,
}) => {
  const sideways = blank(2400, 1800)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 20/1 0/1' } })
    .withMetadata({ orientation: 6 });
  const files = [
    asFile(await sideways.jpeg().toBuffer()),
    asFile(await blank(40, 30, 0.5).png().toBuffer(), 'image/png'),
  ];
  await composeListing(phone, { title: 'Två bilder', files });
  await publish(phone);

  const [{ images }] = await listingsBy(seller);
  const uploaded = await Promise.all(
    images.map(async ({ url }) =>
      sharp(await (await fetch(url)).arrayBuffer()).metadata(),
    ),
  );
  expect(
    uploaded.map(({ format, width, height, exif }) => [
      format,
      width,
      height,
      exif,
    ]),
  ).toEqual([
    ['jpeg', 1200, 1600, undefined],
    ['png', 40, 30, undefined],
  ]);
});

test('photos are ordered by dragging or by buttons, and a file that is no picture is named', async ({
  phone,
}) => {
  await phone.tab('Sell');
  await phone.pickFiles('Choose photos', [
    asFile(Buffer.from('just text')),
    ...(await photos(2)),
  ]);
  await expect(phone.text(/could not be read as a picture/)).toBeVisible();
  await expect.poll(() => photoSources(phone)).toHaveLength(2);
  const order = await photoSources(phone);
  await phone.tap('Move photo 2 earlier');
  await expect.poll(() => photoSources(phone)).toEqual(order.toReversed());

  const { x, y } = await phone.part('photo').first().boundingBox();
  await phone.page.mouse.move(x + 60, y + 60);
  await phone.page.mouse.down();
  await phone.page.waitForTimeout(600);
  await phone.page.mouse.move(x + 230, y + 60, { steps: 20 });
  await phone.page.waitForTimeout(300);
  await phone.page.mouse.up();
  await expect.poll(() => photoSources(phone)).toEqual(order);
});

test('a denied camera is explained, with a way to the settings', async ({
  open,
  seller,
}) => {
  const phone = await open('/', seller, { denied: 'camera' });
  await phone.tab('Sell');
  await phone.tap('Take a photo');
  await expect(phone.role('alert')).toContainText(
    /may not use the camera.*Open settings/,
  );
});

test('a draft and its photos survive a restart, stay with their account, and can be deleted', async ({
  phone,
  market,
  seller,
}) => {
  await phone.tab('Sell');
  await addPhotos(phone, await photos(1));
  await phone.tap('Next');
  await phone.fill('Title', 'Halvfärdig byrå');
  await phone.page.waitForFunction(() =>
    localStorage['klubbslag.1.drafts'].includes('byrå'),
  );

  for (const [user, drafts] of [
    [await market.member(), 0],
    [seller, 1],
  ]) {
    await phone.page.goto('/account');
    await phone.tap('Sign out');
    await phone.button('Sign in').waitFor();
    await phone.signIn(user);
    await openTrades(phone, 'Selling');
    await expect(phone.part('drafts')).toHaveCount(drafts);
  }
  await expect(phone.part('drafts').locator('img')).toHaveJSProperty(
    'naturalWidth',
    480,
  );
  await phone.text('Halvfärdig byrå').click();
  await expect(phone.field('Title')).toHaveValue('Halvfärdig byrå');
  await phone.tap('Back');
  await phone.tap('Delete draft');
  await phone.tap('Delete');
  await expect(phone.text('You are selling nothing yet')).toBeVisible();
});

test('after a failed upload, the retry sends only what is missing', async ({
  phone,
  seller,
}) => {
  await composeListing(phone, { title: 'Tre bilder', files: await photos(3) });
  let uploads = 0;
  await phone.page.route('**/uploads', route =>
    (uploads += 1) === 2 ? route.abort() : route.continue(),
  );
  await phone.tap('Publish');
  await expect(phone.text(/A photo could not be uploaded/)).toBeVisible();
  await publish(phone, 'Try again');
  expect([uploads, (await listingsBy(seller))[0].images.length]).toEqual([
    4, 3,
  ]);
});

test('a lost answer makes one listing, with what was changed before the retry', async ({
  phone,
  seller,
}) => {
  await composeListing(phone, { title: 'Första rubriken' });
  await phone.context.setOffline(true);
  await expect(phone.text('You are offline')).toBeVisible();
  await expect(phone.button('Publish')).toBeDisabled();
  await phone.context.setOffline(false);

  await loseAnswerTo(phone, 'publishListing');
  await phone.button('Publish').dblclick();
  await expect(phone.text(/we don't know if it was published/)).toBeVisible();
  await phone.tab('About the item');
  await phone.fill('Title', 'Andra rubriken');
  await phone.tab('Preview');
  await publish(phone, 'Try again');
  expect(await listingsBy(seller)).toMatchObject([{ title: 'Andra rubriken' }]);
});

test('the preview links to what is missing, and payment must fit delivery', async ({
  phone,
  seller,
}) => {
  await composeListing(phone, { title: 'Skickas gärna' });
  await phone.tab('Payment methods');
  await phone.tick(/^Swish/);
  await phone.tick(/^Cash/);
  await phone.tab('Shipping');
  await phone.tap('Shoebox');
  await phone.tick(/Cheapest/);
  await phone.tab('Preview');
  await expect(phone.button('Publish')).toBeDisabled();
  await phone.tap('Payment methods');
  await expect(
    phone.text('You offer shipping, so add Swish or bank transfer.'),
  ).toBeVisible();

  await phone.tick(/^Bank transfer/);
  await phone.fill('Bank account', '5000-12 345 60');
  await expect(phone.text('SEB, 5000 1234560')).toBeVisible();
  await phone.tap('Next');
  await publish(phone);
  expect(await stored(`users/${seller.uid}/private/payment`)).toMatchObject({
    bankAccount: '5000 1234560',
  });
  expect(JSON.stringify(await listingsBy(seller))).not.toContain('1234560');

  await phone.tab('Sell');
  await phone.tab('Payment methods');
  await expect(phone.role('checkbox', /^Bank transfer/)).toBeChecked();
  await expect(phone.button(/^Bank account.*SEB/)).toBeVisible();
});

test('an exact end is local time across the change to summer time, and is checked again later', async ({
  phone,
}) => {
  let now = Date.parse('2030-03-29T12:00:00+01:00');
  await phone.page.route('**/serverTime', route =>
    route.fulfill({ json: { result: { now } } }),
  );
  await phone.page.reload();
  await composeListing(phone, { title: 'Slutar på söndag' });
  await phone.tab('Price and format');
  await expect(
    phone.text(/^Ends Mon 1 Apr 13:0\d if you publish now/),
  ).toBeVisible();
  await phone.choose('Exact time');
  await phone.page.getByLabel('End time').fill('2030-03-31T20:00');
  await phone.page.waitForFunction(
    time => localStorage['klubbslag.1.drafts'].includes(time),
    Date.parse('2030-03-31T20:00:00+02:00'),
  );

  now = Date.parse('2030-03-31T08:00:00+02:00');
  await Promise.all([
    phone.page.waitForResponse('**/serverTime'),
    phone.page.reload(),
  ]);
  await phone.tap('Next');
  await expect(phone.text(/^Choose a later end/)).toBeVisible();
});

test('edit, end, relist and sell similar', async ({ phone, seller }) => {
  const id = await seller.publish(SHIPPED);
  const { endsAt } = await listingOf(id);
  await phone.page.goto(`/item/${id}`);
  await phone.tap('Edit');
  await phone.tab('Price and format');
  await phone.fill('Start price', '80');
  await phone.tab('Preview');
  await phone.tap('Save changes');
  await phone.tap('End');
  await phone.tap('End the listing');
  await phone.tap('Relist');
  await publish(phone);
  await expect(phone.part('unsold')).toContainText('Ended early');
  await expect(phone.part('active')).toContainText('80 kr');
  expect(await listingOf(id)).toMatchObject({
    version: 2,
    endsAt,
    shippingOptions: [{}, {}],
  });

  await phone.part('active').click();
  await phone.tap('Sell similar');
  await phone.tab('About the item');
  await expect(phone.field('Title')).toHaveValue('Pinnstol i björk');
});

test('a bid that arrives during an edit leaves the new text to be added', async ({
  phone,
  seller,
  market,
}) => {
  const id = await seller.publish({ description: 'Stadig.' });
  await phone.page.goto(`/item/${id}`);
  await phone.tap('Edit');
  await phone.tab('About the item');
  await phone.fill('Description (optional)', 'Stadig. En repa på sitsen.');
  await (await market.member()).bid(id, 100);
  await phone.tab('Preview');
  await expect(phone.button('Save changes')).toBeDisabled();
  await phone.tap('Add text');
  await phone.tap('Add to the listing');
  await expect
    .poll(() => listingOf(id))
    .toMatchObject({
      description: 'Stadig.',
      additions: [{ text: 'En repa på sitsen.' }],
    });
});
