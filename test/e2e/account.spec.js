import { randomUUID } from 'node:crypto';
import { privateRef, users } from '../../functions/database.js';
import { MINUTE } from '../../functions/rules/time.js';
import { endIn, FIXED, handedOver, stored } from '../support/market.js';
import { openTrades, photos } from './support/steps.js';
import { expect, test } from './support/test.js';

const settingsOf = ({ uid }) => stored(`users/${uid}/private/settings`);

test('a cancelled or unreachable sign-in leaves a guest, and a finished one sets the heart', async ({
  market,
  open,
}) => {
  const [seller, user] = await market.members(2);
  const phone = await open(`/item/${await seller.publish()}`);
  await phone.tap('Bid');
  await phone.tap('Continue with Google');
  await phone.tap('Cancel');
  await phone.tap('Watch');

  await phone.page.route('**/accounts:signInWithIdp*', route => route.abort(), {
    times: 1,
  });
  await phone.continueWithGoogle(user);
  await expect(phone.text('You are offline')).toBeVisible();
  await phone.continueWithGoogle(user);
  await expect(phone.button('Stop watching')).toBeVisible();
  await expect(phone.sheet()).toBeHidden();

  await phone.page.route(/Firestore\/Write/, () => {});
  await phone.tap('Stop watching');
  await expect(phone.button('Watch')).toBeVisible();
});

test('with notifications denied, My Trades says so and marks what ends soon', async ({
  market,
  open,
}) => {
  const [seller, user] = await market.members(2);
  const id = await seller.publish();
  await endIn(id, 30 * MINUTE);
  const phone = await open(`/item/${id}`, user, { denied: 'notifications' });
  await phone.tap('Watch');
  await phone.tap('Back');
  await openTrades(phone, 'Watching');
  await expect(phone.text('Notifications are off')).toBeVisible();
  await expect(phone.part('watching')).toContainText(/Ending soon.*29 min/);
});

test("signing out removes the phone's token and what is private in its cache", async ({
  market,
  open,
}) => {
  const [seller, user] = await market.members(2);
  const phone = await open(`/order/${await handedOver(seller, user)}`, user);
  const cache = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(cache).toContain(seller.email);
  await expect
    .poll(() => settingsOf(user))
    .toMatchObject({ pushToken: expect.any(String) });
  await phone.tap('Back');
  await phone.tab('Account');
  await phone.tap('Sign out');
  await expect.poll(cache).not.toContain('@example.test');
  expect((await settingsOf(user)).pushToken).toBeNull();
});

test('settings reach the server, the next listing and the next start', async ({
  market,
  open,
}) => {
  const user = await market.member();
  const phone = await open('/account', user);
  await phone.tap('Notifications');
  await phone.text('When someone passes your bid').click();
  await phone.tap('Back');
  await phone.tap('Payment methods');
  await phone.tick(/^Bank transfer/);
  await phone.tap('Back');
  await phone.tap('Cancel');
  await phone.tap('Save');
  await phone.choose('Svenska');
  await expect
    .poll(() => settingsOf(user))
    .toMatchObject({
      language: 'sv',
      notifications: { outbid: false },
      paymentMethods: ['bank_transfer'],
    });

  await phone.page.reload();
  await phone.tab('Sälj');
  await phone.tab('Betalsätt');
  await expect(phone.role('checkbox', /^Banköverföring/)).toBeChecked();
});

test('forms start from what another phone has saved, and not from the cache', async ({
  market,
  open,
}) => {
  const user = await market.member();
  const phone = await open('/account', user);
  await phone.tap('Payment methods');
  await phone.page.waitForFunction(() =>
    ['"payment"', '"settings"', '"profile"'].every(key =>
      localStorage['klubbslag.cache']?.includes(key),
    ),
  );
  await phone.page.addInitScript(
    outdated => (localStorage['klubbslag.cache'] = outdated),
    await phone.page.evaluate(() => localStorage['klubbslag.cache']),
  );
  await privateRef(user.uid, 'settings').set(
    { paymentMethods: ['swish'] },
    { merge: true },
  );
  await privateRef(user.uid, 'payment').set({ swishNumber: '+46701740605' });
  await users.doc(user.uid).update({ displayName: 'Berit Ny' });

  await phone.page.goto('/account/payment');
  await expect(phone.field('Swish number')).toHaveValue('070-174 06 05');
  await phone.page.goto('/account/profile');
  await expect(phone.field('Display name')).toHaveValue('Berit Ny');
  await phone.page.goto(`/sell/${randomUUID()}`);
  await phone.tab('Payment methods');
  await expect(phone.role('checkbox', /^Swish/)).toBeChecked();
});

test('a replaced picture is removed from the media store', async ({
  market,
  open,
}) => {
  const user = await market.member();
  const phone = await open(`/profile/${user.uid}`, user);
  const urls = [];
  for (const file of await photos(2)) {
    await phone.tap('Edit profile');
    await phone.pickFiles('Profile picture', [file]);
    await phone.tap('Save');
    await phone.button('Edit profile').waitFor();
    urls.push((await stored(`users/${user.uid}`)).avatarUrl);
  }
  expect(
    await Promise.all(urls.map(async url => (await fetch(url)).status)),
  ).toEqual([404, 200]);
});

test('deletion says what blocks it, and goes through once nothing does', async ({
  market,
  open,
}) => {
  const [seller, user] = await market.members(2);
  const orderId = await handedOver(seller, user, FIXED);
  const phone = await open('/account', user);
  await phone.tap('Delete account');
  await phone.tap('Delete for good');
  await expect(phone.sheet()).toContainText('You have 1 open order.');
  await user.step(orderId, 'mark_received');
  await phone.tap('Delete for good');
  await expect(phone.button('Sign in')).toBeVisible();
  await expect(
    (await open(`/order/${orderId}`, seller)).text('Deleted user'),
  ).toBeVisible();
});
