import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { wordingOf } from './stage';

const MILESTONES = ['awaiting_payment', 'paid', 'shipped', 'completed'];

const styles = StyleSheet.create({
  milestone: { flexGrow: 1, alignItems: 'center', gap: 2 },
});

export function Progress({ order }) {
  const { t } = useTranslation();
  const reached = MILESTONES.indexOf(order.status);
  const nameOf = status => t(`order.milestones.${status}`, wordingOf(order));
  if (reached < 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={nameOf(order.status)}
      style={layout.tightRow}
    >
      {MILESTONES.map((status, index) => (
        <View key={status} style={styles.milestone}>
          <Icon
            name={index <= reached ? 'check-circle' : 'circle-outline'}
            tone={index <= reached ? 'primary' : 'outline'}
          />
          <Text variant="tag" tone={index <= reached ? 'primary' : 'secondary'}>
            {nameOf(status)}
          </Text>
        </View>
      ))}
    </View>
  );
}
