import {
  onDocumentCreated,
  onDocumentUpdated,
} from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { callable } from './callable.js';
import { REGION } from './rules/catalog.js';
import { LIMITS } from './rules/limits.js';

const RUNTIME = {
  region: REGION,
  memory: '256MiB',
  cpu: 1,
  timeoutSeconds: 30,
  concurrency: 80,
  maxInstances: 20,
};

function createCalls(clock) {
  const call = (path, options) =>
    callable(() => import(path), { ...RUNTIME, clock, ...options });

  return {
    serverTime: call('./bidding/serverTime.js', { open: true }),
    searchListings: call('./search/searchListings.js', {
      open: true,
      memory: '512MiB',
    }),
    shippingQuote: call('./shipping/shippingQuote.js'),
    closeAuction: call('./bidding/closeAuction.js', {
      open: true,
      concurrency: 250,
    }),
    placeBid: call('./bidding/placeBid.js', {
      perMinute: LIMITS.perMinute.bids,
      concurrency: 250,
      minInstances: 1,
      maxInstances: 10,
    }),
    publishListing: call('./listings/publishListing.js', { memory: '512MiB' }),
    editListing: call('./listings/editListing.js', { memory: '512MiB' }),
    addToListing: call('./listings/addToListing.js'),
    endListing: call('./listings/endListing.js'),
    buyNow: call('./orders/buyNow.js'),
    completeCheckout: call('./orders/completeCheckout.js'),
    setPaymentDetails: call('./orders/setPaymentDetails.js'),
    advanceOrder: call('./orders/advanceOrder.js'),
    leaveFeedback: call('./feedback/leaveFeedback.js'),
    requestWithdrawal: call('./feedback/requestWithdrawal.js'),
    answerWithdrawal: call('./feedback/answerWithdrawal.js'),
    registerUser: call('./accounts/registerUser.js'),
    setProfileImage: call('./accounts/setProfileImage.js'),
    deleteAccount: call('./accounts/deleteAccount.js', { timeoutSeconds: 300 }),
  };
}

function createBackgroundWork(services) {
  const work = path => async event => (await import(path)).run(services, event);
  const everyMinute = {
    ...RUNTIME,
    schedule: '* * * * *',
    timeoutSeconds: 120,
    concurrency: 1,
    maxInstances: 2,
  };
  const on = document => ({
    ...RUNTIME,
    document,
    timeoutSeconds: 120,
    retry: true,
  });
  const mailing = { secrets: services.mail.secrets ?? [] };

  return {
    closeAuctions: onSchedule(everyMinute, work('./bidding/closeAuctions.js')),
    sendReminders: onSchedule(everyMinute, work('./watches/sendReminders.js')),
    retryNotifications: onSchedule(
      { ...everyMinute, ...mailing },
      work('./notifications/retryNotifications.js'),
    ),
    onListingUpdated: onDocumentUpdated(
      on('listings/{id}'),
      work('./listings/onListingUpdated.js'),
    ),
    onWatchCreated: onDocumentCreated(
      on('users/{uid}/watches/{id}'),
      work('./watches/onWatchCreated.js'),
    ),
    onNotificationCreated: onDocumentCreated(
      { ...on('notifications/{id}'), ...mailing },
      work('./notifications/onNotificationCreated.js'),
    ),
  };
}

/**
 * Every Cloud Function, by name.
 * - `mail.send({ to, subject, text })` sends an e-mail.
 * - `push.send(userId, type, payload)` is the sending side of PushService. The payload holds the
 *   device's `token`, a `title`, a `body` and the `path` that a tap opens.
 * Both reject when they fail, and are then tried again.
 */
export const createFunctions = ({ push, mail, clock = Date.now }) => ({
  ...createCalls(clock),
  ...createBackgroundWork({ push, mail, clock }),
});
