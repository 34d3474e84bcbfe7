import { DAY, HOUR, MINUTE, SECOND } from '@klubbslag/functions/rules/time';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { sv } from 'date-fns/locale/sv';
import i18n, { t } from 'i18next';

const formatter = pattern => time =>
  format(time, pattern, { locale: i18n.language === 'sv' ? sv : enGB });

export const formatMoment = formatter('EEE d MMM HH:mm');
export const formatExactMoment = formatter('d MMM HH:mm:ss');
export const formatDay = formatter('d MMM yyyy');
export const formatMonth = formatter('MMMM yyyy');

/** Time left, only as finely as it is shown, so that a countdown redraws only when its text changes. */
export function roundTimeLeft(ms) {
  if (ms < HOUR) return Math.max(0, Math.ceil(ms / SECOND) * SECOND);
  return ms - (ms % (ms < DAY ? MINUTE : HOUR));
}

// Elapsed time and not calendar time, so a change to or from summer time moves nothing.
export function formatTimeLeft(ms) {
  const part = (unit, within = Infinity) => Math.floor((ms % within) / unit);
  if (ms >= DAY)
    return t('time.days', { days: part(DAY), hours: part(HOUR, DAY) });
  if (ms >= HOUR)
    return t('time.hours', { hours: part(HOUR), minutes: part(MINUTE, HOUR) });
  return t(ms >= MINUTE ? 'time.minutes' : 'time.seconds', {
    minutes: part(MINUTE),
    seconds: part(SECOND, MINUTE),
  });
}
