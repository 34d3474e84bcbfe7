import { formatKronor as kr } from '../rules/money.js';

// Each event gives a notification's heading and body.
export const en = {
  reminder: ({ title, minutesLeft }) => [
    'Ending soon',
    `“${title}” ends in ${minutesLeft} min.`,
  ],
  outbid: ({ title, price }) => [
    'You were outbid',
    `“${title}” is now at ${kr(price)}.`,
  ],
  won: ({ title, price }) => [
    'You won the auction',
    `You won “${title}” for ${kr(price)}. Open the order in Klubbslag and pay within 7 days.`,
  ],
  sold: ({ title, price }) => [
    'Your item is sold',
    `“${title}” sold for ${kr(price)}. Open the order in Klubbslag to see the next step.`,
  ],
  checkout: ({ title }) => [
    'The buyer has chosen',
    `Delivery and payment are chosen for “${title}”.`,
  ],
  payment_details: ({ title }) => [
    'New payment details',
    `The seller has updated the payment details for “${title}”.`,
  ],
  paid: ({ title }) => [
    'Payment received',
    `The seller has your payment for “${title}”.`,
  ],
  shipped: ({ title }) => ['Item shipped', `“${title}” is on its way to you.`],
  handed_over: ({ title }) => [
    'Item handed over',
    `Confirm that you have “${title}”.`,
  ],
  completed: ({ title }) => [
    'Trade completed',
    `The buyer has received “${title}”.`,
  ],
  cancelled: ({ title }) => [
    'Order cancelled',
    `“${title}” was not paid in time.`,
  ],
};
