import { readBankAccount } from '@klubbslag/functions/rules/contact';
import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useSavedPaymentDetails } from '../../services/account';
import { Card } from '../Card';
import { FieldProblem } from '../form/Field';
import { DetailField, detailValues } from '../payment/DetailField';
import { MethodChoices } from '../payment/MethodChoices';
import { LinkRow } from '../Rows';
import { Spinner } from '../Skeleton';
import { Hint } from '../Text';
import { neededDetails, possibleMethods } from './terms';

export function PaymentStep() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { values: draft } = useFormikContext();
  const { data, isLoading } = useSavedPaymentDetails();
  const saved = detailValues(data);
  const needed = neededDetails(draft);
  const isAsked = name => Boolean(draft[name]) || !saved[name];

  function renderDetail(name) {
    if (isAsked(name)) return <DetailField key={name} name={name} />;
    const account = name === 'bankAccount' && readBankAccount(saved[name]);
    const hint = account
      ? t('payment.account', { replace: account })
      : saved[name];
    return (
      <LinkRow
        key={name}
        icon="lock-outline"
        title={t(`payment.${name}`)}
        hint={hint}
        onPress={() => navigation.navigate('Payment')}
      />
    );
  }

  return (
    <>
      <Hint>{t('sell.paymentHint')}</Hint>
      <FieldProblem name="paymentMethods" />
      <MethodChoices possible={possibleMethods(draft)} />
      {needed.length > 0 && (
        <Card title={t('payment.details')}>
          {isLoading ? <Spinner /> : needed.map(renderDetail)}
          <Hint>
            {t('payment.arePrivate')}{' '}
            {needed.some(isAsked) && t('payment.maySkip')}
          </Hint>
        </Card>
      )}
    </>
  );
}
