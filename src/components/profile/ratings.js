import { t } from 'i18next';

export const RATING_LOOKS = {
  positive: { icon: 'thumb-up', tone: 'success' },
  neutral: { icon: 'minus-circle', tone: 'warning' },
  negative: { icon: 'thumb-down', tone: 'danger' },
};

export function describeRating({
  ratingPositive,
  ratingNeutral,
  ratingNegative,
}) {
  const count = ratingPositive + ratingNeutral + ratingNegative;
  // Rounded down, so that 100% means all of it.
  return t('profile.rating', {
    count,
    percent: Math.floor((100 * ratingPositive) / count),
  });
}
