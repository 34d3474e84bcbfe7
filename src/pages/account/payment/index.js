import { paymentDetailsSchema } from '@klubbslag/functions/rules/contact';
import { DETAIL_FIELDS } from '@klubbslag/functions/rules/payment';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Card } from '../../../components/Card';
import { LeaveGuard } from '../../../components/form/LeaveGuard';
import { useServerForm } from '../../../components/form/useServerForm';
import { LoadedForEditing } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import {
  DetailField,
  detailValues,
} from '../../../components/payment/DetailField';
import { MethodChoices } from '../../../components/payment/MethodChoices';
import { SubmitButton } from '../../../components/SubmitButton';
import { Hint } from '../../../components/Text';
import { choicesRemembered } from '../../../redux/drafts';
import { useUid } from '../../../redux/session';
import {
  savePaymentDetails,
  saveSettings,
  useSavedPaymentDetails,
  useSettings,
} from '../../../services/account';

function PaymentForm({ settings, details }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const uid = useUid();
  const { form, button } = useServerForm({
    schema: paymentDetailsSchema,
    initialValues: {
      ...detailValues(details),
      paymentMethods: settings?.paymentMethods ?? [],
    },
    async submit({ paymentMethods, ...typed }) {
      await Promise.all([
        saveSettings({ paymentMethods }),
        savePaymentDetails(typed),
      ]);
      // New defaults outrank what the last listing used.
      dispatch(choicesRemembered({ uid, paymentMethods: null }));
    },
  });

  return (
    <FormikProvider value={form}>
      <LeaveGuard saved={button.mutation.isSuccess} />
      <Page footer={<SubmitButton title={t('common.save')} {...button} />}>
        <Hint>{t('payment.defaultsHint')}</Hint>
        <MethodChoices />
        <Card title={t('payment.details')}>
          <Hint>{t('payment.arePrivate')}</Hint>
          {Object.values(DETAIL_FIELDS).map(name => (
            <DetailField key={name} name={name} />
          ))}
        </Card>
      </Page>
    </FormikProvider>
  );
}

export default function Payment() {
  return (
    <LoadedForEditing queries={[useSettings(), useSavedPaymentDetails()]}>
      {(settings, details) => (
        <PaymentForm settings={settings} details={details} />
      )}
    </LoadedForEditing>
  );
}
