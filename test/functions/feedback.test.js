import assert from 'node:assert/strict';
import { test } from 'node:test';
import { users } from '../../functions/database.js';
import {
  createMarket,
  FIXED,
  handedOver,
  refused,
  stored,
} from '../support/market.js';

const market = createMarket();

async function countsOf({ uid }) {
  const { ratingPositive, ratingNeutral, ratingNegative } = await stored(
    `users/${uid}`,
  );
  return [ratingPositive, ratingNeutral, ratingNegative];
}

async function rated(seller, buyer, rating) {
  const orderId = await handedOver(seller, buyer);
  await buyer.leaveFeedback({ orderId, rating, comment: 'Sådär.' });
  return `${orderId}_${buyer.uid}`;
}

test('each party leaves feedback once, after the handover', async () => {
  const [seller, buyer, other] = await market.members(3);
  const unpaid = await seller.publish(FIXED);
  await buyer.buy(unpaid);
  await refused(
    buyer.leaveFeedback({ orderId: unpaid, rating: 'positive' }),
    'feedback_too_early',
  );

  const feedback = {
    orderId: await handedOver(seller, buyer),
    rating: 'positive',
  };
  await refused(other.leaveFeedback(feedback), 'wrong_party');
  await refused(
    buyer.leaveFeedback({ ...feedback, comment: 'x'.repeat(201) }),
    'invalid_input',
  );
  await buyer.leaveFeedback({ ...feedback, comment: 'x'.repeat(200) });
  await refused(buyer.leaveFeedback(feedback), 'feedback_already_left');
  await seller.leaveFeedback({ ...feedback, rating: 'neutral' });
  assert.deepEqual(
    [await countsOf(seller), await countsOf(buyer)],
    [
      [1, 0, 0],
      [0, 1, 0],
    ],
  );
});

test('an accepted withdrawal hides the feedback and recounts what is visible', async () => {
  const [seller, buyer] = await market.members(2);
  const praise = await rated(seller, buyer, 'positive');
  await rated(seller, buyer, 'negative');
  const feedbackId = await rated(seller, buyer, 'negative');
  await users.doc(seller.uid).update({ ratingPositive: 7 });

  await refused(
    seller.requestWithdrawal({ feedbackId: praise }),
    'not_withdrawable',
  );
  await refused(buyer.requestWithdrawal({ feedbackId }), 'wrong_party');
  await refused(
    seller.requestWithdrawal({ feedbackId, reason: 'x'.repeat(301) }),
    'invalid_input',
  );
  await seller.requestWithdrawal({ feedbackId, reason: 'Vi löste det.' });
  await refused(
    seller.answerWithdrawal({ feedbackId, accept: true }),
    'wrong_party',
  );
  await buyer.answerWithdrawal({ feedbackId, accept: true });
  await refused(
    buyer.answerWithdrawal({ feedbackId, accept: true }),
    'withdrawal_already_answered',
  );
  assert.deepEqual(
    [(await stored(`feedback/${feedbackId}`)).status, await countsOf(seller)],
    ['withdrawn', [1, 0, 1]],
  );
});

test('a declined request leaves the feedback, and cannot be made again', async () => {
  const [seller, buyer] = await market.members(2);
  const feedbackId = await rated(seller, buyer, 'negative');
  await seller.requestWithdrawal({ feedbackId });
  await buyer.answerWithdrawal({ feedbackId, accept: false });
  await refused(
    seller.requestWithdrawal({ feedbackId }),
    'withdrawal_already_requested',
  );
  assert.deepEqual(await countsOf(seller), [0, 0, 1]);
});
