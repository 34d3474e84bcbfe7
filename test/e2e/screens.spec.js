// Every screen, with the longest texts and prices, in both languages and at both widths.
import { uploadPicture } from '../../dev/seed/pictures.js';
import { privateRef, users } from '../../functions/database.js';
import { NOTIFICATION_TYPES } from '../../functions/rules/catalog.js';
import { PAYMENT_METHODS } from '../../functions/rules/payment.js';
import { MINUTE } from '../../functions/rules/time.js';
import { STEPS } from '../../src/components/sell/draft.js';
import {
  ADDRESS,
  endIn,
  FIXED,
  handedOver,
  SHIPPED,
  SWISH_NUMBER,
  watch,
} from '../support/market.js';
import { inspect } from './support/inspect.js';
import { expect, test } from './support/test.js';

const LOOKS = [
  { language: 'sv', width: 320 },
  { language: 'sv', width: 390 },
  { language: 'en', width: 320, colorScheme: 'dark' },
  { language: 'en', width: 390 },
];

const longest = length =>
  'Sekelskiftesmatsalsmöblemang i välbevarad masurbjörk, '
    .repeat(99)
    .slice(0, length - 1) + '!';

async function crowdedLife(market) {
  const [me, other] = [
    await market.member(longest(40), 'O'),
    await market.member(longest(40), 'Y'),
  ];
  const imageUrls = await Promise.all(
    [0, 1, 2].map(view => uploadPicture('chair', { view })),
  );
  const auction = {
    ...SHIPPED,
    imageUrls,
    title: longest(80),
    description: longest(5000),
    pickupArea: longest(80),
    paymentMethods: PAYMENT_METHODS,
    startPrice: 9_990_000,
  };
  const fixed = {
    ...auction,
    ...FIXED,
    description: '',
    fixedPrice: 10_000_000,
  };
  await users.doc(me.uid).update({ bio: longest(500), coverUrl: imageUrls[1] });
  await privateRef(other.uid, 'payment').set({ swishNumber: SWISH_NUMBER });

  await privateRef(me.uid, 'settings').set({
    notifications: Object.fromEntries(
      NOTIFICATION_TYPES.map(type => [type, false]),
    ),
  });
  const ids = {
    auction: await other.publish(auction),
    fixed: await other.publish(fixed),
    own: await me.publish(auction),
    ended: await me.publish(fixed),
  };
  await me.endListing({ listingId: ids.ended });
  await (await market.member()).bid(ids.auction, 9_995_000);
  await me.bid(ids.auction, 9_995_000);
  await endIn(ids.auction, 50 * MINUTE);
  await watch(me, ids.auction);
  const byPost = {
    pickup: false,
    shippingOptionId: SHIPPED.shipping[0],
    address: { ...ADDRESS, street: longest(80) },
  };
  ids.bought = (await me.buy(await other.publish(fixed), byPost)).orderId;
  ids.sold = (await other.buy(await me.publish(fixed), byPost)).orderId;
  ids.toRate = await handedOver(other, me, fixed);

  const orderId = await handedOver(other, me, fixed);
  for (const giver of [me, other])
    await giver.leaveFeedback({
      orderId,
      rating: 'negative',
      comment: longest(200),
    });
  await other.requestWithdrawal({
    feedbackId: `${orderId}_${me.uid}`,
    reason: longest(300),
  });
  return { me, ids };
}

/** Steps name texts by their keys, so that one tour serves both languages. */
function guide(phone, folder) {
  const { t, page } = phone;
  const say = key =>
    (key.startsWith('#')
      ? phone.part(key.slice(1))
      : phone.text(t(key))
    ).last();
  return {
    go: path => page.goto(path),
    tap: key => phone.tap(t(key)),
    tab: key => phone.tab(t(key)),
    async see(name, key) {
      // A live list can replace the element while it is being scrolled to.
      await expect(() => say(key).scrollIntoViewIfNeeded()).toPass({
        timeout: 30_000,
      });
      await inspect(phone, `${folder}/${name}`);
    },
  };
}

for (const look of LOOKS) {
  const folder = `${look.language}-${look.width}`;
  const tour = (name, walk) =>
    test(`${name}, ${folder}`, async ({ market, open }) => {
      test.slow();
      const { me, ids } = await crowdedLife(market);
      await walk(guide(await open('/', me, look), folder), {
        ...ids,
        me: me.uid,
      });
    });

  tour('buying screens', async ({ go, tap, tab, see }, ids) => {
    await see('home-cards', '#card');
    await see('home', 'search.prompt');
    await go(
      '/search?text=masurbjörk&category=home&county=Y&maxPrice=10000000',
    );
    await see('search', '#results');
    await tap('search.filters');
    await see('search-filters', 'search.apply');
    await go(`/item/${ids.auction}`);
    await see('item', 'item.bid');
    await see('item-history', '#bid');
    await tap('item.bid');
    await see('item-bid', 'bid.amount');
    await go(`/item/${ids.fixed}`);
    await see('item-terms', 'item.payment');
    await tap('item.buy');
    await see('buy', 'item.delivery');
    await see('buy-address', 'checkout.finePrint');
    await go(`/order/${ids.bought}`);
    await see('order', 'stages.pay.buyer');
    await see('order-swish', 'order.scan');
    await see('order-summary', 'order.email');
    await go(`/order/${ids.toRate}`);
    await see('order-handed-over', 'screens.Feedback');
    await tap('screens.Feedback');
    await see('feedback', 'feedback.send');
    await go('/trades');
    await see('trades-buying', '#toPay');
    await tab('trades.watching.title');
    await see('trades-watching', '#watching');
  });

  tour('selling and account screens', async ({ go, tap, tab, see }, ids) => {
    await go(`/item/${ids.own}`);
    await see('own-item', 'item.edit');
    await tap('item.edit');
    for (const [index, step] of STEPS.entries()) {
      await tab(`sell.steps.${step}`);
      await see(`sell-${index + 1}`, `sell.steps.${step}`);
      if (step === 'shipping') await see('sell-4-rates', 'sell.estimates');
    }
    await go('/trades');
    await tab('trades.selling.title');
    await see('trades-selling', '#unsold');
    await go(`/order/${ids.sold}`);
    await see('order-seller', 'stages.details.seller');
    await tap('steps.mark_paid.title');
    await see('order-step', 'common.confirm');
    await go(`/profile/${ids.me}`);
    await see('profile', '#cover');
    await tab('profile.feedback.title');
    await see('profile-feedback', 'withdrawal.request');
    await tap('withdrawal.request');
    await see('profile-request', 'withdrawal.send');
    for (const [path, key] of Object.entries({
      '': 'account.viewProfile',
      profile: 'common.save',
      notifications: 'notifications.reminder.title',
      payment: 'common.save',
      withdrawals: 'withdrawal.accept',
    })) {
      await go(`/account/${path}`);
      await see(`account-${path}`, key);
    }
  });

  test(`empty, loading, error and offline states, ${folder}`, async ({
    open,
  }) => {
    test.slow();
    const phone = await open('/trades', null, {
      ...look,
      denied: 'notifications',
    });
    const { go, tap, tab, see } = guide(phone, folder);
    await see('state-guest', 'signIn.guestTitle');
    await tap('signIn.title');
    await see('state-sign-in', 'signIn.google');
    await phone.continueWithGoogle({ uid: `${folder}-${Date.now()}` });
    await tap('signIn.register');
    await see('state-register', 'problems.choose');
    await phone.text(phone.t('common.chooseCounty')).click();
    await phone.choose('Dalarna');
    await tap('signIn.register');
    await see('state-no-trades', 'trades.buying.empty');
    await tab('screens.NewListing');
    await tap('sell.next');
    await see('state-no-photos', 'problems.photo_required');
    await tab('sell.steps.preview');
    await see('state-unfinished', 'sell.unfinished');
    await go('/item/gone');
    await see('state-no-item', 'missing.item.title');
    await go('/search?text=zzzzzz');
    await see('state-no-match', 'search.noMatch');

    const held = [];
    await phone.page.route('**/searchListings', route => held.push(route));
    await go('/search?text=stol');
    await see('state-loading', 'search.filters');
    await Promise.all(held.map(route => route.abort()));
    await see('state-error', 'common.retry');
    await phone.context.setOffline(true);
    await see('state-offline', 'common.notCached');
  });
}
