import { deliveryChoices } from '@klubbslag/functions/rules/checkout';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { formatMoment } from '../../utils/dates';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { PersonCard } from '../profile/PersonCard';
import { InfoRow } from '../Rows';
import { Hint, Text } from '../Text';
import { describeDelivery, PAYMENT_ICONS } from './offer';

function Addition({ addition: { text, addedAt } }) {
  const { t } = useTranslation();
  return (
    <View>
      <Hint>{t('item.added', { moment: formatMoment(addedAt) })}</Hint>
      <Text selectable>{text}</Text>
    </View>
  );
}

/** Everything that a buyer agrees to, besides the price. */
export function Terms({ listing }) {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('item.about')}>
        <View style={layout.wrap}>
          <Badge text={t(`conditions.${listing.condition}`)} />
          <Badge text={t(`categories.${listing.category}`)} />
        </View>
        {Boolean(listing.description) && (
          <Text selectable>{listing.description}</Text>
        )}
        {listing.additions.map(addition => (
          <Addition key={addition.id} addition={addition} />
        ))}
      </Card>
      <Card title={t('item.delivery')}>
        {deliveryChoices(listing).map(choice => (
          <InfoRow
            key={String(choice.shippingOptionId)}
            icon={choice.pickup ? 'map-marker-outline' : 'truck-outline'}
            {...describeDelivery(listing, choice)}
          />
        ))}
      </Card>
      <Card title={t('item.payment')}>
        {listing.paymentMethods.map(method => (
          <InfoRow
            key={method}
            icon={PAYMENT_ICONS[method]}
            title={t(`payment.${method}.title`)}
          />
        ))}
      </Card>
    </>
  );
}

export function TermsAndSeller({ listing }) {
  const { t } = useTranslation();
  return (
    <>
      <Terms listing={listing} />
      <PersonCard title={t('roles.seller')} userId={listing.sellerId} />
    </>
  );
}
