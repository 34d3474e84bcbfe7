import { paymentDeadline } from '@klubbslag/functions/rules/orderSteps';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUid } from '../../redux/session';
import { formatMoment } from '../../utils/dates';
import { Banner } from '../Banner';
import { ItemRow } from '../listing/ItemRow';
import { Progress } from './Progress';
import { presentStage, wordingOf } from './stage';

export function OrderHeader({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { labelKey, textKey, tone } = presentStage(order, useUid());
  const wording = {
    ...wordingOf(order),
    deadline: formatMoment(paymentDeadline(order)),
  };
  return (
    <>
      <ItemRow
        {...order.item}
        price={order.price}
        onPress={() => navigation.navigate('Item', { id: order.id })}
      />
      <Progress order={order} />
      <Banner
        tone={tone}
        title={t(labelKey, wording)}
        text={t(textKey, wording)}
      />
    </>
  );
}
