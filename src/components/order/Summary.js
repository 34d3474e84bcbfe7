import { formatMobileNumber } from '@klubbslag/functions/rules/contact';
import { useTranslation } from 'react-i18next';
import { Card } from '../Card';
import { Totals } from '../checkout/Totals';
import { describeDelivery, PAYMENT_ICONS } from '../item/offer';
import { InfoRow } from '../Rows';
import { CopyRow } from './CopyRow';

const linesOf = ({ name, street, postalCode, city, phone }) =>
  [name, street, `${postalCode} ${city}`, formatMobileNumber(phone)].join('\n');

export function Summary({ order }) {
  const { t } = useTranslation();
  const { paymentMethod, address } = order;
  return (
    <Card title={t('order.summary')}>
      {paymentMethod && (
        <>
          <InfoRow
            icon="package-variant-closed"
            {...describeDelivery(order.item, order)}
            value={null}
          />
          <InfoRow
            icon={PAYMENT_ICONS[paymentMethod]}
            title={t(`payment.${paymentMethod}.title`)}
          />
        </>
      )}
      {address && (
        <CopyRow label={t('address.title')} shown={linesOf(address)} />
      )}
      <Totals price={order.price} shipping={order.shipping} />
    </Card>
  );
}
