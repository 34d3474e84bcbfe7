import {
  formatMobileNumber,
  readBankAccount,
} from '@klubbslag/functions/rules/contact';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { Field } from '../form/Field';

export const detailValues = saved => ({
  swishNumber: formatMobileNumber(saved?.swishNumber),
  bankAccount: saved?.bankAccount ?? '',
});

/** `name` is swishNumber or bankAccount. An account is shown back with its bank. */
export function DetailField({ name }) {
  const { t } = useTranslation();
  const [{ value }] = useField(name);
  const account = name === 'bankAccount' && readBankAccount(value);
  const hint = account
    ? t(account.verified ? 'payment.account' : 'payment.unverifiedAccount', {
        replace: account,
      })
    : t(`payment.${name}Hint`);
  return (
    <Field
      name={name}
      label={t(`payment.${name}`)}
      hint={hint}
      inputMode={name === 'swishNumber' ? 'tel' : 'numeric'}
    />
  );
}
