import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startMailServer } from '../../dev/standIns/mailServer.js';
import { privateRef } from '../../functions/database.js';
import { smtpMail } from '../../functions/notifications/smtpMail.js';
import { DAY, HOUR, MINUTE } from '../../functions/rules/time.js';
import {
  createMarket,
  eventOf,
  eventsTo,
  FIXED,
  listingOf,
  noticesTo,
  stored,
  termsFor,
  watch,
} from '../support/market.js';

const smtp = await startMailServer(new URL(process.env.SMTP_URL).port);
after(smtp.stop);

const mailTo = ({ email }) => smtp.inbox.filter(({ to }) => to === email);

async function sale({ settings, title = 'Pinnstol', ...services }) {
  const pushes = [];
  const market = createMarket({
    mail: smtpMail,
    push: { send: async (...sent) => pushes.push(sent) },
    ...services,
  });
  const [seller, buyer] = await market.members(2);
  await privateRef(seller.uid, 'settings').set({
    pushToken: 'phone',
    ...settings,
  });
  const id = await seller.publish({ ...FIXED, title });
  await buyer.buy(id);
  const [notice] = await noticesTo(seller);
  return {
    market,
    seller,
    id,
    pushes,
    trigger: () =>
      market.functions.onNotificationCreated.run({ params: notice }),
  };
}

test("a sale is pushed and mailed once, in the seller's language, with the title as text", async () => {
  const { seller, id, pushes, trigger } = await sale({
    settings: { language: 'en' },
    title: '<b>Stol</b>\r\nBcc: x@example.test',
  });
  await Promise.all([trigger(), trigger()]);
  await trigger();
  const body =
    '“<b>Stol</b> Bcc: x@example.test” sold for 250\u00a0kr. Open the order in Klubbslag to see the next step.';
  assert.deepEqual(pushes, [
    [
      seller.uid,
      'sold',
      { token: 'phone', title: 'Your item is sold', body, path: `order/${id}` },
    ],
  ]);
  assert.deepEqual(mailTo(seller), [
    {
      to: seller.email,
      subject: 'Your item is sold: <b>Stol</b> Bcc: x@example.test',
      text: `${body}\n`,
    },
  ]);
});

test('a kind that is switched off is not pushed, and Swedish is the default', async () => {
  const { seller, pushes, trigger } = await sale({
    settings: { notifications: { sold: false } },
  });
  await trigger();
  assert.deepEqual(
    [pushes, mailTo(seller)[0].subject],
    [[], 'Din vara är såld: Pinnstol'],
  );
});

test('a failed push is tried again later, without mailing again', async t => {
  const send = t.mock.fn(async () => {});
  send.mock.mockImplementationOnce(() => Promise.reject(new Error('down')));
  const { market, seller, trigger } = await sale({ push: { send } });
  const tries = () =>
    send.mock.calls.filter(call => call.arguments[0] === seller.uid).length;
  await trigger();
  await market.functions.retryNotifications.run();
  assert.equal(tries(), 1);
  for (const wait of [3 * MINUTE, HOUR]) {
    market.wait(wait);
    await market.functions.retryNotifications.run();
  }
  assert.deepEqual([tries(), mailTo(seller).length], [2, 1]);
});

test('without a push sender, the mail still goes', async () => {
  const { seller, trigger } = await sale({ push: undefined });
  await trigger();
  assert.equal(mailTo(seller).length, 1);
});

async function watched(overrides) {
  const market = createMarket();
  const [seller, watcher] = await market.members(2);
  const id = await seller.publish(overrides);
  await watch(watcher, id);
  const trigger = () =>
    market.functions.onWatchCreated.run({ params: { uid: watcher.uid, id } });
  await trigger();
  const remindAt = async () =>
    (await stored(`users/${watcher.uid}/watches/${id}`)).remindAt;
  return {
    market,
    seller,
    watcher,
    id,
    trigger,
    remindAt,
    remind: () => market.functions.sendReminders.run(),
  };
}

test('a watch gets one reminder, through overlapping runs, a repeated trigger and an extension', async () => {
  const { market, watcher, id, trigger, remind } = await watched();
  market.wait(3 * DAY - 61 * MINUTE);
  await remind();
  assert.deepEqual(await eventsTo(watcher), []);

  market.wait(MINUTE);
  await Promise.all([remind(), remind()]);
  market.wait(59 * MINUTE);
  await market.functions.onListingUpdated.run(
    await eventOf(id, () => watcher.bid(id, 100)),
  );
  await trigger();
  await remind();
  assert.deepEqual(
    (await noticesTo(watcher)).map(({ type, values }) => [
      type,
      values.minutesLeft,
    ]),
    [['reminder', 60]],
  );
});

test('the reminder follows an edited end, and lapses when the listing is ended', async () => {
  const { market, seller, id, remindAt } = await watched();
  const { run } = market.functions.onListingUpdated;
  await run(
    await eventOf(id, () =>
      seller.editListing(
        termsFor({ id, durationDays: 1, version: 1, editId: 'edit' }),
      ),
    ),
  );
  assert.equal(await remindAt(), (await listingOf(id)).createdAt + 23 * HOUR);
  await run(await eventOf(id, () => seller.endListing({ listingId: id })));
  assert.equal(await remindAt(), null);
});

test('a watched fixed-price item has no reminder', async () => {
  assert.equal(await (await watched(FIXED)).remindAt(), null);
});
