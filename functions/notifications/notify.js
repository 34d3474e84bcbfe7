import { notifications, withTimestamps } from '../database.js';
import { DAY } from '../rules/time.js';

const MAILED_TYPES = ['won', 'sold'];

/** Records a notification with its event. It is delivered afterwards, so delivery fails no trade. */
export function notify(
  transaction,
  { userId, type, event = type, listingId, now, ...values },
) {
  transaction.create(
    notifications.doc(),
    withTimestamps({
      userId,
      type,
      event,
      listingId,
      values,
      pending: MAILED_TYPES.includes(type) ? ['push', 'mail'] : ['push'],
      attempts: 0,
      createdAt: now,
      dueAt: now,
      expiresAt: now + 30 * DAY,
    }),
  );
}
