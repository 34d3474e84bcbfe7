import { paymentDetailsSchema } from '../rules/contact.js';
import { DETAIL_FIELDS } from '../rules/payment.js';

/** The one detail that a method needs. Sellers write theirs directly, so it is checked again here. */
export function detailsFor(method, saved) {
  const field = DETAIL_FIELDS[method];
  const rule = paymentDetailsSchema.fields[field];
  const value = saved?.[field];
  return value && rule.isValidSync(value)
    ? { [field]: rule.cast(value) }
    : null;
}
