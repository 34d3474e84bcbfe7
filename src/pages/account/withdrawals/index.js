import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { useSheet } from '../../../components/modals/useSheet';
import { InfoRow } from '../../../components/Rows';
import { Sections } from '../../../components/Sections';
import { Text } from '../../../components/Text';
import {
  answerWithdrawal,
  useIncomingRequests,
} from '../../../services/feedback';
import { useDisplayName } from '../../../services/profile';
import { layout } from '../../../styles/layout';

function RequestCard({ feedbackId, requesterId, itemTitle, comment, reason }) {
  const { t } = useTranslation();
  const name = useDisplayName(requesterId);
  const { name: answer, opener, close } = useSheet();
  return (
    <Card>
      <Text variant="strong">
        {t('withdrawal.asks', { name, title: itemTitle })}
      </Text>
      {Boolean(comment) && (
        <InfoRow
          icon="thumb-down-outline"
          title={t('withdrawal.youWrote')}
          hint={comment}
        />
      )}
      {Boolean(reason) && (
        <InfoRow
          icon="comment-outline"
          title={t('withdrawal.theirReason')}
          hint={reason}
        />
      )}
      <View style={layout.columns}>
        <Button
          kind="secondary"
          title={t('withdrawal.decline')}
          style={layout.fill}
          onPress={opener('decline')}
        />
        <Button
          title={t('withdrawal.accept')}
          style={layout.fill}
          onPress={opener('accept')}
        />
      </View>
      {answer && (
        <ConfirmSheet
          title={t(`withdrawal.${answer}`)}
          text={t(`withdrawal.${answer}Text`)}
          confirm={t('common.confirm')}
          action={() =>
            answerWithdrawal({ feedbackId, accept: answer === 'accept' })
          }
          onClose={close}
        />
      )}
    </Card>
  );
}

// The list reuses its rows, and an open question must not pass to another request.
const Row = ({ item }) => <RequestCard key={item.id} {...item} />;

export default function Withdrawals() {
  const { t } = useTranslation();
  return (
    <Sections
      sections={[{ name: 'requests', list: useIncomingRequests(), Row }]}
      empty={
        <EmptyState
          icon="comment-check-outline"
          title={t('withdrawal.none')}
          text={t('withdrawal.noneText')}
        />
      }
    />
  );
}
