import { serverRef } from '../database.js';
import { LIMITS } from '../rules/limits.js';
import { refuseUnless } from '../rules/refusal.js';

const swedishDate = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Stockholm',
});

/** A user's daily allowance of `listings` or `purchases`: read `ref`, then `spend` what it held. */
export function dailyQuota(uid, kind, now) {
  const ref = serverRef(uid, kind);
  const day = swedishDate.format(now);
  const max = LIMITS.perDay[kind];
  return {
    ref,
    spend(transaction, stored) {
      const used = stored?.day === day ? stored.used : 0;
      refuseUnless(used < max, 'daily_limit', { max });
      transaction.set(ref, { day, used: used + 1 });
    },
  };
}
