import { db, listings, read, withTimestamps } from '../database.js';
import { notify } from '../notifications/notify.js';
import { isOpen, REMINDER_LEAD_MS } from '../rules/bidding.js';
import { MINUTE } from '../rules/time.js';

/** Brings a watch's `remindAt` in line with its listing, and records the reminder if it is due. */
export const reviewWatch = (ref, now) =>
  db.runTransaction(async transaction => {
    const [watch] = await read(transaction, ref);
    if (!watch) return;
    // Read outside the transaction: a thousand watchers must not lock an auction against its bids.
    const [listing] = await read(db, listings.doc(ref.id));
    const isRunning = listing?.format === 'auction' && isOpen(listing, now);
    const remindAt = isRunning ? listing.endsAt - REMINDER_LEAD_MS : null;
    const isDue = isRunning && remindAt <= now && !watch.reminderSent;

    transaction.update(
      ref,
      withTimestamps({ remindAt, reminderSent: watch.reminderSent || isDue }),
    );
    if (!isDue) return;
    notify(transaction, {
      userId: watch.userId,
      type: 'reminder',
      listingId: listing.id,
      title: listing.title,
      minutesLeft: Math.ceil((listing.endsAt - now) / MINUTE),
      now,
    });
  });
