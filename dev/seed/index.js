// Fills an empty database through the real calls, on a clock that is set back.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { listings, privateRef } from '../../functions/database.js';
import { bidIncrement } from '../../functions/rules/bidding.js';
import { DAY, HOUR, MINUTE } from '../../functions/rules/time.js';
import { TEST_ACCOUNTS } from '../accounts.js';
import { actAt, createGoogleUser } from './actors.js';
import { uploadPicture } from './pictures.js';

const MINUTES_LEFT_OF_THE_FIRST = [4, 9, 25, 50];

const accountAt = index => TEST_ACCOUNTS[index % TEST_ACCOUNTS.length];

async function readGoods() {
  const text = await readFile(new URL('goods.tsv', import.meta.url), 'utf8');
  const [names, ...rows] = text
    .trim()
    .split('\n')
    .map(line => line.split('\t'));
  return rows.map(row =>
    Object.fromEntries(names.map((name, column) => [name, row[column]])),
  );
}

async function register(account, index) {
  await createGoogleUser(account);
  await actAt(Date.now() - (index + 2) * 60 * DAY, account).registerUser({
    displayName: account.name,
    county: account.county,
  });
  // From the range that the Swedish Post and Telecom Authority reserves for fiction.
  await privateRef(account.uid, 'payment').set({
    swishNumber: `+4670174060${5 + index}`,
  });
}

async function deliveryOf({ weightG }, seller, index) {
  const pickup = {
    pickupAllowed: true,
    pickupArea: seller.area,
    paymentMethods: ['swish', 'cash_on_pickup'],
  };
  if (!weightG) return pickup;
  const parcel = { weightG, lengthCm: 40, widthCm: 30, heightCm: 15 };
  const rates = await actAt(Date.now(), seller).shippingQuote(parcel);
  const shipping = [
    rates[0],
    rates.find(({ carrierCode }) => carrierCode !== rates[0].carrierCode),
  ];
  return {
    parcel,
    shipping,
    ...(index % 2 ? pickup : { paymentMethods: ['swish', 'bank_transfer'] }),
  };
}

function timingOf(index) {
  const minutesLeft = MINUTES_LEFT_OF_THE_FIRST[index] ?? index * 97;
  const durationDays = Math.ceil((minutesLeft * MINUTE + HOUR) / DAY);
  return {
    durationDays,
    publishedAt: Date.now() + minutesLeft * MINUTE - durationDays * DAY,
  };
}

async function bidOn(
  { id: listingId, startPrice },
  { index, sellerIndex, publishedAt },
) {
  const count = (index * 7 + 3) % 5;
  for (let turn = 0, max = startPrice; turn < count; turn += 1) {
    max += bidIncrement(max) * (3 + ((index + turn) % 4));
    const time = Math.round(
      publishedAt + ((Date.now() - publishedAt) * (turn + 1)) / (count + 1),
    );
    await actAt(time, accountAt(sellerIndex + 1 + (turn % 3))).placeBid({
      listingId,
      amount: max,
      requestId: randomUUID(),
    });
  }
}

async function tradeToTheEnd(
  { id, paymentMethods },
  { sellerIndex, publishedAt },
  comment,
) {
  const [seller, buyer] = [0, 1].map(step =>
    actAt(publishedAt + HOUR, accountAt(sellerIndex + step)),
  );
  await buyer.buyNow({
    listingId: id,
    version: 1,
    pickup: true,
    paymentMethod: paymentMethods[0],
  });
  await seller.advanceOrder({ orderId: id, step: 'mark_paid' });
  await seller.advanceOrder({ orderId: id, step: 'mark_shipped' });
  await buyer.advanceOrder({ orderId: id, step: 'mark_received' });
  await buyer.leaveFeedback({ orderId: id, rating: 'positive', comment });
}

async function list(good, index) {
  const sellerIndex = index + Math.floor(index / TEST_ACCOUNTS.length);
  const seller = accountAt(sellerIndex);
  const story = { index, sellerIndex, ...timingOf(index) };
  const views = [0, 1, 2].slice(0, 3 - (index % 3));
  const terms = {
    ...good,
    ...(await deliveryOf(good, seller, index)),
    id: randomUUID(),
    startPrice: Number(good.price),
    fixedPrice: Number(good.price),
    durationDays: story.durationDays,
    imageUrls: await Promise.all(
      views.map(view =>
        uploadPicture(good.picture, { hue: (index * 47 + 30) % 360, view }),
      ),
    ),
  };
  await actAt(story.publishedAt, seller).publishListing(terms);
  if (good.format === 'auction') await bidOn(terms, story);
  if (good.feedback) await tradeToTheEnd(terms, story, good.feedback);
}

export async function seedIfEmpty() {
  if (!(await listings.limit(1).get()).empty) return;
  console.log('Filling the market…');
  await Promise.all(TEST_ACCOUNTS.map(register));
  for (const [index, good] of (await readGoods()).entries())
    await list(good, index);
}
