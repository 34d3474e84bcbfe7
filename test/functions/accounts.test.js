import { getAuth } from 'firebase-admin/auth';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { db, privateRef, users } from '../../functions/database.js';
import { DAY } from '../../functions/rules/time.js';
import '../../functions/shipping/loadRates.js';
import {
  ADDRESS,
  createMarket,
  FIXED,
  handedOver,
  listingOf,
  mediaUrl,
  orderOf,
  refused,
  SHIPPED,
  stored,
  watch,
} from '../support/market.js';

async function everythingIn(parent) {
  const refs = (
    await Promise.all(
      (await parent.listCollections()).map(each => each.listDocuments()),
    )
  ).flat();
  return (
    await Promise.all(
      refs.map(
        async ref =>
          JSON.stringify((await ref.get()).data()) + (await everythingIn(ref)),
      ),
    )
  ).join();
}

test('registering again changes nothing', async () => {
  const user = await createMarket().member('Åsa Öst');
  await user.registerUser({
    displayName: 'Någon Annan',
    county: 'M',
    ratingPositive: 9,
  });
  const { displayName, externalAuthId, ratingPositive, email } = await stored(
    `users/${user.uid}`,
  );
  assert.deepEqual(
    [displayName, externalAuthId, ratingPositive, email],
    ['Åsa Öst', user.uid, 0, undefined],
  );
});

test('a profile image must be in the media store', async () => {
  const user = await createMarket().member();
  await refused(
    user.setProfileImage({
      kind: 'cover',
      url: 'https://elsewhere.example/a.png',
    }),
    'image_not_allowed',
  );
  await user.setProfileImage({ kind: 'cover', url: mediaUrl('cover.png') });
  assert.equal(
    (await stored(`users/${user.uid}`)).coverUrl,
    mediaUrl('cover.png'),
  );
});

test('deletion says what blocks it, and an order untouched for 30 days does not', async () => {
  const market = createMarket();
  const [seller, bidder, buyer] = await market.members(3);
  await bidder.bid(await seller.publish(), 100);
  await buyer.buy(await seller.publish(FIXED));
  const blockersOf = user =>
    user
      .deleteAccount()
      .catch(({ details }) => [
        details.openOrders,
        details.leadingBids,
        details.auctionsWithBids,
      ]);

  assert.deepEqual(
    [
      await blockersOf(seller),
      await blockersOf(bidder),
      await blockersOf(buyer),
    ],
    [
      [1, 0, 1],
      [0, 1, 0],
      [1, 0, 0],
    ],
  );
  market.wait(30 * DAY);
  assert.deepEqual(await buyer.deleteAccount(), { imageUrls: [] });
});

test('deletion leaves no personal data anywhere, also when it is resumed', async () => {
  const market = createMarket();
  const [leaver, other] = [
    await market.member('Hemlig Person'),
    await market.member(),
  ];
  const personal = {
    description: 'Ring Hemlig',
    pickupArea: 'Hemliga gatan',
    imageUrls: [mediaUrl('Hemlig.jpeg')],
  };
  await privateRef(leaver.uid, 'payment').set({ swishNumber: '+46701740666' });
  await leaver.setProfileImage({ kind: 'avatar', url: mediaUrl('Hemlig.png') });
  const forSale = await leaver.publish(personal);
  const sold = await handedOver(leaver, other, personal);
  await leaver.leaveFeedback({
    orderId: sold,
    rating: 'negative',
    comment: 'Hälsar Hemlig',
  });
  await other.requestWithdrawal({
    feedbackId: `${sold}_${leaver.uid}`,
    reason: 'Snälla Hemlig',
  });
  const bought = await other.publish({ ...FIXED, ...SHIPPED });
  await watch(leaver, bought);
  await leaver.buy(bought, {
    pickup: false,
    shippingOptionId: SHIPPED.shipping[0],
    address: { ...ADDRESS, name: 'Hemlig Person' },
  });
  market.wait(31 * DAY);

  await users.doc(leaver.uid).update({ deleted: true });
  const { imageUrls } = await leaver.deleteAccount();
  await leaver.deleteAccount();

  assert.doesNotMatch(
    await everythingIn(db),
    new RegExp(`Hemlig|701740666|${leaver.email}`),
  );
  assert.deepEqual(imageUrls, [
    mediaUrl('Hemlig.png'),
    mediaUrl('Hemlig.jpeg'),
  ]);
  assert.deepEqual(
    [(await listingOf(forSale)).status, (await orderOf(sold)).price],
    ['ended_by_seller', 250],
  );
  await assert.rejects(getAuth().getUser(leaver.uid), {
    code: 'auth/user-not-found',
  });
  await refused(leaver.publish(), 'not_registered');
  await refused(
    leaver.registerUser({ displayName: 'Igen', county: 'M' }),
    'account_deleted',
  );
});
