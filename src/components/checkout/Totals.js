import { totalWith } from '@klubbslag/functions/rules/checkout';
import { formatKronor } from '@klubbslag/functions/rules/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Text } from '../Text';

function Line({ label, amount, ...text }) {
  return (
    <View style={layout.spread}>
      <Text {...text}>{label}</Text>
      <Text {...text}>{formatKronor(amount)}</Text>
    </View>
  );
}

export function Totals({ price, shipping }) {
  const { t } = useTranslation();
  return (
    <View style={layout.stack}>
      {shipping && <Line label={t('checkout.item')} amount={price} />}
      {shipping && (
        <Line label={t('deliveries.shipping')} amount={shipping.priceSek} />
      )}
      <Line
        label={t('checkout.total')}
        amount={totalWith(price, shipping)}
        variant="heading"
        tone="primary"
      />
    </View>
  );
}
