// Phone numbers, bank accounts and addresses, taken as people type them.
import Kontonummer from 'kontonummer';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { problem, record, REQUIRED, text } from './fields.js';

/** "070-123 45 67" → "+46701234567" */
function readMobileNumber(typed) {
  const number = parsePhoneNumberFromString(typed, {
    defaultCountry: 'SE',
    extract: false,
  });
  return number?.isValid() ? number.number : null;
}

export function formatMobileNumber(stored = '') {
  const number = parsePhoneNumberFromString(stored);
  if (!number) return stored;
  return number.country === 'SE'
    ? number.formatNational()
    : number.formatInternational();
}

/**
 * Gives { number, bank, verified }, or null. Some older kinds of account (type 2) have no check
 * digit, so one that fails its check is kept, unverified.
 */
export function readBankAccount(typed) {
  if (!/^[\d\s,.\-–/]{9,32}$/.test(typed)) return null;
  try {
    const account = Kontonummer.parse(typed, { mode: 'lax' });
    const plausible =
      account.type === 2 && /^\d{6,10}$/.test(account.accountNumber);
    if (!account.valid && !plausible) return null;
    return {
      number: `${account.sortingCode} ${account.accountNumber}`,
      bank: account.bankName,
      verified: account.valid,
    };
  } catch {
    return null;
  }
}

function readPostalCode(typed) {
  const digits = /^(?:SE?[- ]*)?([1-9]\d\d)[- ]?(\d\d)$/i.exec(typed);
  return digits && `${digits[1]} ${digits[2]}`;
}

const readBy = (read, code) =>
  text({ max: 40 })
    .transform(typed => (typeof typed === 'string' && read(typed)) || typed)
    .test(code, problem(code), value => !value || Boolean(read(value)));

const mobileNumber = readBy(readMobileNumber, 'not_a_mobile_number');
const line = text({ max: 80 }).required(REQUIRED);

export const paymentDetailsSchema = record({
  swishNumber: mobileNumber,
  bankAccount: readBy(
    typed => readBankAccount(typed)?.number,
    'not_a_bank_account',
  ),
});

export const addressSchema = record({
  name: line,
  street: line,
  postalCode: readBy(readPostalCode, 'not_a_postal_code').required(REQUIRED),
  city: line,
  phone: mobileNumber.required(REQUIRED),
});
