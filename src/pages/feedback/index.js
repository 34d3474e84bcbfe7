import { feedbackSchema, RATINGS } from '@klubbslag/functions/rules/feedback';
import { LIMITS } from '@klubbslag/functions/rules/limits';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { useToast } from 'react-native-toast-notifications';
import { ChipField, Field } from '../../components/form/Field';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { useServerForm } from '../../components/form/useServerForm';
import { ItemRow } from '../../components/listing/ItemRow';
import { Page } from '../../components/Page';
import { SubmitButton } from '../../components/SubmitButton';
import { leaveFeedback } from '../../services/feedback';
import { useOrder } from '../../services/orders';

export default function Feedback({ route }) {
  const { t } = useTranslation();
  const toast = useToast();
  const orderId = route.params.id;
  const { data: order } = useOrder(orderId);
  const { form, button } = useServerForm({
    schema: feedbackSchema,
    initialValues: { rating: null, comment: '' },
    submit: feedback => leaveFeedback({ ...feedback, orderId }),
    onSuccess: () => toast.show(t('feedback.thanks')),
  });

  return (
    <FormikProvider value={form}>
      <LeaveGuard saved={button.mutation.isSuccess} />
      <Page footer={<SubmitButton title={t('feedback.send')} {...button} />}>
        {order && <ItemRow {...order.item} price={order.price} />}
        <ChipField
          name="rating"
          label={t('feedback.question')}
          options={RATINGS}
          titleOf={rating => t(`ratings.${rating}`)}
        />
        <Field
          multiline
          name="comment"
          label={t('feedback.comment')}
          hint={t('feedback.isPublic')}
          limit={LIMITS.comment.max}
        />
      </Page>
    </FormikProvider>
  );
}
