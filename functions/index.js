import { defineSecret } from 'firebase-functions/params';
import { createFunctions } from './createFunctions.js';
import { smtpMail } from './notifications/smtpMail.js';

// Hand a PushService sender in as `push` here. Without one, pushes are logged as undelivered.
export const {
  serverTime,
  searchListings,
  shippingQuote,
  closeAuction,
  placeBid,
  publishListing,
  editListing,
  addToListing,
  endListing,
  buyNow,
  completeCheckout,
  setPaymentDetails,
  advanceOrder,
  leaveFeedback,
  requestWithdrawal,
  answerWithdrawal,
  registerUser,
  setProfileImage,
  deleteAccount,
  closeAuctions,
  sendReminders,
  retryNotifications,
  onListingUpdated,
  onWatchCreated,
  onNotificationCreated,
} = createFunctions({
  mail: { ...smtpMail, secrets: [defineSecret('SMTP_URL')] },
});
