import { record, requiredChoice, text } from './fields.js';
import { LIMITS } from './limits.js';

/** Each rating, and the profile field that counts it. */
export const RATING_COUNTS = {
  positive: 'ratingPositive',
  neutral: 'ratingNeutral',
  negative: 'ratingNegative',
};
export const RATINGS = Object.keys(RATING_COUNTS);

export const feedbackSchema = record({
  rating: requiredChoice(RATINGS),
  comment: text({ ...LIMITS.comment, multiline: true }),
});

export const withdrawalSchema = record({
  reason: text({ ...LIMITS.withdrawalReason, multiline: true }),
});

export function findFeedbackRefusal(order, uid) {
  if (!['shipped', 'completed'].includes(order.status))
    return 'feedback_too_early';
  return order.feedbackFrom.includes(uid) ? 'feedback_already_left' : null;
}

export const isWithdrawable = feedback =>
  feedback.rating === 'negative' && feedback.status === 'visible';
