import { privateRef } from '../../functions/database.js';
import { DAY } from '../../functions/rules/time.js';
import {
  BANK_ACCOUNT,
  endIn,
  FIXED,
  orderOf,
  SHIPPED,
  termsFor,
} from '../support/market.js';
import {
  composeListing,
  confirmStep,
  fillAddress,
  loseAnswerTo,
  openTrades,
  placeBid,
  rareWord,
  sentTo,
} from './support/steps.js';
import { expect, test } from './support/test.js';

test('from publishing, through a won auction and a purchase, to feedback both ways', async ({
  market,
  open,
}) => {
  test.slow();
  const [sara, bo, rival] = [
    await market.member('Sara'),
    await market.member('Bo'),
    await market.member(),
  ];
  const [lamp, rug] = [`Lampa & fot ${rareWord()}`, `Matta ${rareWord()}`];
  const [seller, buyer] = await Promise.all([
    open('/', sara),
    open('/account', bo),
  ]);
  async function publishAndFindOnHome(listing) {
    await composeListing(seller, listing);
    await seller.tap('Publish');
    await expect(seller.part('active').getByText(listing.title)).toBeVisible();
    await buyer.page.goto('/');
    await buyer.part('newlyListed').getByText(listing.title).click();
  }

  await publishAndFindOnHome({ title: rug, price: '1 200 kr', isFixed: true });
  await buyer.tap('Buy now');
  await buyer.tap(/^Buy for 1\s200/);
  await expect(buyer.text('Waiting for the seller')).toBeVisible();
  await seller.part('toHandle').click();
  await seller.tap('Add payment details');
  await seller.fill('Swish number', '070-174 06 05');
  await seller.tap('Send to the buyer');
  await expect(buyer.text('070-174 06 05')).toBeVisible();
  await seller.tap('Back');

  await publishAndFindOnHome({ title: lamp });
  await buyer.button('Bid').waitFor();
  const id = buyer.page.url().split('/').at(-1);
  await rival.bid(id, 150);
  await placeBid(buyer, '400');
  await buyer.tap('Done');
  await endIn(id, 1000);
  await buyer.tap('Open the order');
  await expect(buyer.role('img', 'QR code for Swish')).toBeVisible();
  await buyer.page.evaluate(
    () => void (window.open = url => void (window.opened = url)),
  );
  await buyer.tap('Pay in Swish');
  const message = `${(await orderOf(id)).reference} ${lamp.replace('& ', '')}`;
  expect(await buyer.page.evaluate('window.opened')).toBe(
    `https://app.swish.nu/1/p/sw/?sw=46701740605&amt=155&cur=SEK&msg=${encodeURIComponent(message)}`,
  );
  await expect
    .poll(() => sentTo('mail', ({ to }) => to === bo.email))
    .toMatchObject([{ subject: `You won the auction: ${lamp}` }]);

  await buyer.page.goto('/');
  await openTrades(buyer, 'Buying');
  await expect(buyer.part('toPay')).toHaveText([/Lampa.*Won/, /Matta.*Bought/]);
  await buyer.part('toPay').first().click();
  await seller.part('toHandle').getByText(lamp).click();
  await confirmStep(seller, 'Mark paid');
  await confirmStep(seller, 'Mark handed over');
  await confirmStep(buyer, 'Mark received');
  for (const phone of [buyer, seller]) {
    await phone.tap('Leave feedback');
    await phone.choose('Positive');
    await phone.tap('Send feedback');
    await expect(phone.text('100% positive of 1 rating')).toBeVisible();
    await expect(phone.button('Leave feedback')).toBeHidden();
  }
});

test('a winner chooses delivery, sees only the methods that fit, and has the address remembered', async ({
  market,
  open,
}) => {
  const [seller, winner] = await market.members(2);
  const offer = {
    ...SHIPPED,
    paymentMethods: ['swish', 'bank_transfer', 'cash_on_pickup'],
  };
  await privateRef(seller.uid, 'payment').set({ bankAccount: BANK_ACCOUNT });
  const id = await seller.publish(offer);
  await winner.bid(id, 100);
  await endIn(id, 0);
  const phone = await open(`/item/${id}`, winner);
  await phone.tap('Open the order');

  await phone.choose(/^Pickup/);
  await phone.choose('Cash on pickup');
  await phone.choose(/^PostNord/);
  await expect(phone.role('radio', 'Cash on pickup')).toBeHidden();
  await phone.tap(/^Confirm: 179/);
  await expect(phone.text('Choose one.')).toBeVisible();
  await phone.choose('Bank transfer');
  await fillAddress(phone);
  await phone.tap(/^Confirm: 179/);
  await phone.tap('Copy: Account at SEB');
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(
    '50001234560',
  );

  await phone.page.goto(
    `/item/${await seller.publish({ ...offer, ...FIXED })}/buy`,
  );
  await expect(phone.field('Postal code')).toHaveValue('114 55');
});

test('a buyer is shown edited terms before they can buy', async ({
  market,
  open,
}) => {
  const [seller, buyer] = await market.members(2);
  const id = await seller.publish({ ...FIXED, ...SHIPPED });
  const phone = await open(`/item/${id}`);
  await phone.tap('Buy now');
  await phone.continueWithGoogle(buyer);
  await expect(phone.button(/^Buy for 309/)).toBeVisible();
  await seller.editListing(
    termsFor({
      ...FIXED,
      id,
      fixedPrice: 900,
      paymentMethods: ['cash_on_pickup'],
      version: 1,
      editId: 'edit',
    }),
  );
  await expect(phone.sheet()).toContainText(
    /The seller has changed the listing.*900\skr/,
  );
  await phone.tap('Continue with these terms');
  await phone.tap(/^Buy for 900/);
  await expect(phone.text('Pay on pickup')).toBeVisible();
});

test('a purchase whose answer is lost is found by trying again', async ({
  market,
  open,
}) => {
  const [seller, buyer] = await market.members(2);
  const phone = await open(`/item/${await seller.publish(FIXED)}/buy`, buyer);
  await loseAnswerTo(phone, 'buyNow');
  await phone.tap(/^Buy for/);
  await expect(phone.text(/we don't know if it went through/)).toBeVisible();
  await phone.tap('Try again');
  await expect(phone.role('heading', 'Order')).toBeVisible();
});

test('a seller cancels after seven unpaid days, and a stranger cannot open the order', async ({
  market,
  open,
}) => {
  market.wait(-8 * DAY);
  const [seller, buyer, stranger] = await market.members(3);
  const { orderId } = await buyer.buy(await seller.publish(FIXED));
  const phone = await open(`/order/${orderId}`, seller);
  await confirmStep(phone, 'Cancel the order');
  await expect(phone.text('Cancelled')).toBeVisible();
  await expect(
    (await open(`/order/${orderId}`, stranger)).text('This order is not here'),
  ).toBeVisible();
});
