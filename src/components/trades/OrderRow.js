import { totalWith } from '@klubbslag/functions/rules/checkout';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUid } from '../../redux/session';
import { formatDay } from '../../utils/dates';
import { Badge } from '../Badge';
import { ItemRow } from '../listing/ItemRow';
import { presentStage, wordingOf } from '../order/stage';
import { Text } from '../Text';

export function OrderRow({ item: order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uid = useUid();
  const { labelKey, tone } = presentStage(order, uid);
  const origin = order.sellerId === uid ? 'sold' : order.item.format;
  return (
    <ItemRow
      {...order.item}
      price={totalWith(order.price, order.shipping)}
      onPress={() => navigation.navigate('Order', { id: order.id })}
    >
      <Badge tone={tone} text={t(labelKey, wordingOf(order))} />
      <Text variant="caption" tone="secondary">
        {t(`trades.origin.${origin}`, { day: formatDay(order.createdAt) })}
      </Text>
    </ItemRow>
  );
}
