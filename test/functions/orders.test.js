import assert from 'node:assert/strict';
import { test } from 'node:test';
import { privateRef, serverRef } from '../../functions/database.js';
import { orderStage } from '../../functions/rules/orderSteps.js';
import { DAY } from '../../functions/rules/time.js';
import '../../functions/shipping/loadRates.js';
import {
  ADDRESS,
  BANK_ACCOUNT,
  createMarket,
  eventsTo,
  FIXED,
  orderOf,
  refused,
  SHIPPED,
  stored,
  SWISH_NUMBER,
} from '../support/market.js';

const BY_POST = {
  pickup: false,
  shippingOptionId: 'postnord-paket-1kg',
  address: ADDRESS,
  paymentMethod: 'swish',
};

async function trade(overrides = FIXED) {
  const market = createMarket();
  const [seller, buyer, other] = await market.members(3);
  return { market, seller, buyer, other, id: await seller.publish(overrides) };
}

async function wonAuction(overrides) {
  const scene = await trade(overrides);
  await scene.buyer.bid(scene.id, 100);
  scene.market.wait(4 * DAY);
  await scene.market.guest.closeAuction({ listingId: scene.id });
  return scene;
}

test('an order copies the address, the e-mail addresses and only the detail that it needs', async () => {
  const { seller, buyer, id } = await trade({ ...FIXED, ...SHIPPED });
  await privateRef(seller.uid, 'payment').set({
    swishNumber: SWISH_NUMBER,
    bankAccount: BANK_ACCOUNT,
  });
  await buyer.buy(id, {
    ...BY_POST,
    address: { ...ADDRESS, postalCode: '11455', phone: '070-174 06 10' },
  });
  const order = await orderOf(id);
  assert.deepEqual(
    [
      order.price,
      order.shipping.priceSek,
      order.address,
      order.paymentDetails,
      order.buyerEmail,
      order.sellerEmail,
    ],
    [
      250,
      79,
      ADDRESS,
      { swishNumber: SWISH_NUMBER },
      buyer.email,
      seller.email,
    ],
  );
});

test("a buyer's retry returns their order, and every other mismatch is Already sold", async () => {
  const { seller, buyer, other, id } = await trade();
  await refused(seller.buy(id), 'own_listing');
  await refused(buyer.buy(id, { version: 2 }), 'already_sold');
  assert.deepEqual(
    [await buyer.buy(id), await buyer.buy(id)],
    [{ orderId: id }, { orderId: id }],
  );
  await assert.rejects(other.buy(id), {
    code: 'failed-precondition',
    message: 'Already sold',
  });
  assert.deepEqual(await eventsTo(seller), ['sold']);
});

test('only what the seller offers can be chosen', async () => {
  const { buyer, id } = await trade({
    ...FIXED,
    ...SHIPPED,
    paymentMethods: ['swish', 'cash_on_pickup'],
  });
  await refused(
    buyer.buy(id, { paymentMethod: 'bank_transfer' }),
    'payment_not_offered',
  );
  await refused(
    buyer.buy(id, { ...BY_POST, paymentMethod: 'cash_on_pickup' }),
    'payment_not_offered',
  );
  await refused(
    buyer.buy(id, { ...BY_POST, shippingOptionId: 'dhl-paket-1kg' }),
    'delivery_not_offered',
  );
  await refused(
    buyer.buy(id, { ...BY_POST, address: undefined }),
    'invalid_input',
  );
  assert.equal(await orderOf(id), null);
});

test('the 51st purchase of a day is refused', async () => {
  const { seller, buyer, id } = await trade();
  await buyer.buy(id);
  await serverRef(buyer.uid, 'purchases').update({ used: 50 });
  await refused(buyer.buy(await seller.publish(FIXED)), 'daily_limit');
});

test('a winner with a choice makes it once', async () => {
  const { seller, buyer, id: orderId } = await wonAuction(SHIPPED);
  assert.equal((await orderOf(orderId)).paymentMethod, null);
  await refused(seller.step(orderId, 'mark_paid'), 'checkout_pending');
  await refused(
    seller.completeCheckout({ orderId, ...BY_POST }),
    'wrong_party',
  );
  await buyer.completeCheckout({ orderId, ...BY_POST });
  await buyer.completeCheckout({ orderId, ...BY_POST });
  await refused(
    buyer.completeCheckout({ orderId, pickup: true, paymentMethod: 'swish' }),
    'checkout_done',
  );
  assert.deepEqual(await eventsTo(seller), ['checkout', 'sold']);
});

test('a winner with nothing to choose still owes an address for shipping', async () => {
  const order = await orderOf(
    (
      await wonAuction({
        ...SHIPPED,
        shipping: ['dhl-paket-1kg'],
        pickupAllowed: false,
      })
    ).id,
  );
  assert.deepEqual(
    [order.shippingOptionId, order.paymentMethod, orderStage(order)],
    ['dhl-paket-1kg', 'swish', 'checkout'],
  );
});

test('the seller can give and correct their details until the order is paid', async () => {
  const { seller, buyer, id: orderId } = await trade();
  await buyer.buy(orderId);
  assert.equal(orderStage(await orderOf(orderId)), 'details');
  await refused(
    buyer.setPaymentDetails({ orderId, swishNumber: SWISH_NUMBER }),
    'wrong_party',
  );
  await refused(
    seller.setPaymentDetails({ orderId, bankAccount: BANK_ACCOUNT }),
    'invalid_input',
  );
  await seller.setPaymentDetails({ orderId, swishNumber: '070-174 06 99' });
  await seller.setPaymentDetails({ orderId, swishNumber: '070-174 06 05' });

  assert.deepEqual((await orderOf(orderId)).paymentDetails, {
    swishNumber: SWISH_NUMBER,
  });
  assert.equal(
    (await stored(`users/${seller.uid}/private/payment`)).swishNumber,
    SWISH_NUMBER,
  );
  assert.deepEqual(await eventsTo(buyer), [
    'payment_details',
    'payment_details',
  ]);
  await seller.step(orderId, 'mark_paid');
  await refused(
    seller.setPaymentDetails({ orderId, swishNumber: '0701740699' }),
    'wrong_order_status',
  );
});

test('an order moves in order, by the right party, and a refusal changes nothing', async () => {
  const { seller, buyer, other, id } = await trade();
  await buyer.buy(id);
  await refused(seller.step(id, 'mark_shipped'), 'wrong_order_status');
  for (const [step, actor, wrong, status] of [
    ['mark_paid', seller, buyer, 'paid'],
    ['mark_shipped', seller, other, 'shipped'],
    ['mark_received', buyer, seller, 'completed'],
  ]) {
    await refused(wrong.step(id, step), 'wrong_party');
    await actor.step(id, step);
    const moved = await orderOf(id);
    await refused(actor.step(id, step), 'wrong_order_status');
    assert.deepEqual(await orderOf(id), { ...moved, status });
  }
  assert.deepEqual(
    [await eventsTo(buyer), await eventsTo(seller)],
    [
      ['handed_over', 'paid'],
      ['completed', 'sold'],
    ],
  );
});

test('the seller can cancel after seven unpaid days', async () => {
  const { market, seller, buyer, id } = await trade();
  await buyer.buy(id);
  market.wait(7 * DAY - 60_000);
  await refused(seller.step(id, 'cancel'), 'too_early_to_cancel');
  market.wait(60_000);
  await refused(buyer.step(id, 'cancel'), 'wrong_party');
  await seller.step(id, 'cancel');
  assert.equal((await orderOf(id)).status, 'cancelled');
});
