import * as logger from 'firebase-functions/logger';
import {
  db,
  privateRef,
  read,
  serverRef,
  withTimestamps,
} from '../database.js';
import { en } from '../locales/en.js';
import { sv } from '../locales/sv.js';
import { MINUTE } from '../rules/time.js';

const MOST_ATTEMPTS = 8;
const OPENS_ITEM = ['reminder', 'outbid'];

/** Moving `dueAt` ahead both keeps other senders off and schedules the retry. */
const claim = (ref, now) =>
  db.runTransaction(async transaction => {
    const [notification] = await read(transaction, ref);
    if (!notification?.dueAt) return null;
    if (notification.attempts > 0 && notification.dueAt > now) return null;
    const attempts = notification.attempts + 1;
    const dueAt =
      attempts < MOST_ATTEMPTS ? now + 2 ** attempts * MINUTE : null;
    transaction.update(ref, withTimestamps({ attempts, dueAt }));
    return notification;
  });

async function channelsFor(
  { id, userId, type, event, listingId, values },
  { push, mail },
) {
  const [settings, account] = await read(
    db,
    privateRef(userId, 'settings'),
    serverRef(userId, 'account'),
  );
  const [title, body] = (settings?.language === 'en' ? en : sv)[event](values);
  return {
    async push() {
      if (!settings?.pushToken || settings.notifications?.[type] === false)
        return;
      if (!push)
        return logger.warn(
          `Push ${id} is undelivered: no PushService was handed in`,
        );
      const path = `${OPENS_ITEM.includes(type) ? 'item' : 'order'}/${listingId}`;
      await push.send(userId, type, {
        token: settings.pushToken,
        title,
        body,
        path,
      });
    },
    async mail() {
      if (!account?.email || settings?.notifications?.mail === false) return;
      await mail.send({
        to: account.email,
        subject: `${title}: ${values.title}`,
        text: body,
      });
    },
  };
}

export async function deliver(ref, services) {
  const notification = await claim(ref, services.clock());
  if (!notification) return;

  const channels = await channelsFor(notification, services);
  const pending = [];
  await Promise.all(
    notification.pending.map(channel =>
      channels[channel]().catch(error => {
        pending.push(channel);
        // A sender's own message can quote the recipient, so only its code is logged.
        logger.warn(`Notification ${ref.id} failed by ${channel}`, {
          code: error.code,
        });
      }),
    ),
  );
  await ref.update(pending.length > 0 ? { pending } : { pending, dueAt: null });
}
