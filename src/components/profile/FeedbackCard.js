import {
  isWithdrawable,
  withdrawalSchema,
} from '@klubbslag/functions/rules/feedback';
import { LIMITS } from '@klubbslag/functions/rules/limits';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUid } from '../../redux/session';
import { requestWithdrawal, useOwnRequest } from '../../services/feedback';
import { useDisplayName } from '../../services/profile';
import { layout } from '../../styles/layout';
import { formatDay } from '../../utils/dates';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Field } from '../form/Field';
import { FormSheet } from '../modals/FormSheet';
import { useSheet } from '../modals/useSheet';
import { Hint, Text } from '../Text';
import { RATING_LOOKS } from './ratings';

function Withdrawal({ feedbackId }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const request = useOwnRequest(feedbackId).data?.[0];
  if (request)
    return (
      <Text variant="label" tone="primary">
        {t(`withdrawal.${request.status}`)}
      </Text>
    );
  return (
    <>
      <Button
        kind="secondary"
        title={t('withdrawal.request')}
        onPress={sheet.opener('request')}
      />
      {sheet.name && (
        <FormSheet
          title={t('withdrawal.request')}
          confirm={t('withdrawal.send')}
          schema={withdrawalSchema}
          initialValues={{ reason: '' }}
          submit={({ reason }) => requestWithdrawal({ feedbackId, reason })}
          onClose={sheet.close}
        >
          <Field
            multiline
            name="reason"
            label={t('withdrawal.reason')}
            hint={t('withdrawal.onlyOnce')}
            limit={LIMITS.withdrawalReason.max}
          />
        </FormSheet>
      )}
    </>
  );
}

export function FeedbackCard({ item: feedback }) {
  const { t } = useTranslation();
  const name = useDisplayName(feedback.fromUserId);
  const isOwn = useUid() === feedback.toUserId;
  return (
    <Card>
      <View style={layout.spread}>
        <Badge
          {...RATING_LOOKS[feedback.rating]}
          text={t(`ratings.${feedback.rating}`)}
        />
        <Hint>{formatDay(feedback.createdAt)}</Hint>
      </View>
      {Boolean(feedback.comment) && <Text>{feedback.comment}</Text>}
      <Hint>
        {t(`feedback.from.${feedback.fromRole}`, {
          name,
          title: feedback.itemTitle,
        })}
      </Hint>
      {isOwn && isWithdrawable(feedback) && (
        <Withdrawal key={feedback.id} feedbackId={feedback.id} />
      )}
    </Card>
  );
}
