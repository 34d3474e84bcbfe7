import { totalWith } from '@klubbslag/functions/rules/checkout';
import {
  formatMobileNumber,
  paymentDetailsSchema,
  readBankAccount,
} from '@klubbslag/functions/rules/contact';
import { REQUIRED } from '@klubbslag/functions/rules/fields';
import { formatKronor } from '@klubbslag/functions/rules/money';
import { DETAIL_FIELDS } from '@klubbslag/functions/rules/payment';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { object } from 'yup';
import { useSavedPaymentDetails } from '../../services/account';
import { setPaymentDetails } from '../../services/orders';
import { layout } from '../../styles/layout';
import { swishLink } from '../../utils/links';
import { Button } from '../Button';
import { Card } from '../Card';
import { FormSheet } from '../modals/FormSheet';
import { useSheet } from '../modals/useSheet';
import { DetailField, detailValues } from '../payment/DetailField';
import { Hint } from '../Text';
import { CopyRow } from './CopyRow';

const digitsOf = text => text.replace(/[^\d+]/g, '');

function Recipient({ details: { swishNumber, bankAccount } }) {
  const { t } = useTranslation();
  const shown = bankAccount ?? formatMobileNumber(swishNumber);
  const label = swishNumber
    ? t('payment.swishNumber')
    : t('order.accountAt', { bank: readBankAccount(bankAccount).bank });
  return <CopyRow label={label} shown={shown} copied={digitsOf(shown)} />;
}

function SwishCode({ link }) {
  const { t } = useTranslation();
  return (
    <View style={layout.centered}>
      <View accessible role="img" aria-label={t('order.qrCode')}>
        <QRCode value={link} size={176} quietZone={12} />
      </View>
      <Hint style={layout.centeredText}>{t('order.scan')}</Hint>
    </View>
  );
}

function DetailsEditor({ order }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { data: saved } = useSavedPaymentDetails();
  const field = DETAIL_FIELDS[order.paymentMethod];
  const title = t(
    order.paymentDetails ? 'order.correctDetails' : 'order.addDetails',
  );
  return (
    <>
      <Button
        kind={order.paymentDetails ? 'secondary' : 'primary'}
        title={title}
        onPress={sheet.opener('details')}
      />
      {sheet.name && (
        <FormSheet
          title={title}
          confirm={t('order.sendDetails')}
          schema={object({
            [field]: paymentDetailsSchema.fields[field].required(REQUIRED),
          })}
          initialValues={{
            [field]: detailValues(order.paymentDetails ?? saved)[field],
          }}
          submit={details =>
            setPaymentDetails({ ...details, orderId: order.id })
          }
          onClose={sheet.close}
        >
          <DetailField name={field} />
        </FormSheet>
      )}
    </>
  );
}

/** How to pay by Swish or transfer. The seller sees the same, and can correct it. */
export function PaymentCard({ order, role }) {
  const { t } = useTranslation();
  const { paymentDetails, reference } = order;
  const amount = totalWith(order.price, order.shipping);
  const link =
    role === 'buyer' &&
    paymentDetails?.swishNumber &&
    swishLink({
      ...paymentDetails,
      amount,
      message: `${reference} ${order.item.title}`,
    });

  return (
    <Card title={t(`payment.${order.paymentMethod}.title`)}>
      {link && (
        <Button
          icon="open-in-new"
          title={t('order.openSwish')}
          onPress={() => Linking.openURL(link)}
        />
      )}
      <CopyRow
        label={t('order.amount')}
        shown={formatKronor(amount)}
        copied={String(amount)}
      />
      {paymentDetails && <Recipient details={paymentDetails} />}
      <CopyRow label={t('order.reference')} shown={reference} />
      {link && <SwishCode link={link} />}
      {role === 'seller' && <DetailsEditor order={order} />}
    </Card>
  );
}
