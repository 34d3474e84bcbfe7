import { findShipping } from '@klubbslag/functions/rules/checkout';
import { formatKronor } from '@klubbslag/functions/rules/money';
import { t } from 'i18next';

export const PAYMENT_ICONS = {
  swish: 'cellphone-check',
  bank_transfer: 'bank-outline',
  card_on_pickup: 'credit-card-outline',
  cash_on_pickup: 'cash',
};

export const describeRate = ({ serviceName, deliveryDays, priceSek }) => ({
  title: serviceName,
  hint: t('item.deliveryDays', { count: deliveryDays }),
  value: formatKronor(priceSek),
});

/** A way of delivery as a row's title, hint and value. */
export function describeDelivery(offer, choice) {
  if (!choice.pickup) return describeRate(findShipping(offer, choice));
  const place = [
    offer.pickupArea,
    offer.county && t(`counties.${offer.county}`),
  ];
  return {
    title: t('deliveries.pickup'),
    hint: place.filter(Boolean).join(', '),
    value: t('item.free'),
  };
}
