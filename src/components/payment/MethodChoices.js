import { PAYMENT_METHODS } from '@klubbslag/functions/rules/payment';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../utils/lists';
import { Card } from '../Card';
import { ChoiceRow } from '../Rows';

/** The form's `paymentMethods`. Those that are not `possible` are shown, with the reason. */
export function MethodChoices({ possible = PAYMENT_METHODS }) {
  const { t } = useTranslation();
  const [{ value: chosen }, , { setValue }] = useField('paymentMethods');
  return (
    <Card rows>
      {PAYMENT_METHODS.map(method => {
        const isPossible = possible.includes(method);
        return (
          <ChoiceRow
            key={method}
            role="checkbox"
            title={t(`payment.${method}.title`)}
            hint={t(
              isPossible ? `payment.${method}.hint` : 'payment.needsPickup',
            )}
            disabled={!isPossible}
            checked={isPossible && chosen.includes(method)}
            onPress={() => setValue(toggled(chosen, method))}
          />
        );
      })}
    </Card>
  );
}
