import {
  checkoutSchema,
  deliveryChoices,
  findShipping,
  totalWith,
} from '@klubbslag/functions/rules/checkout';
import { methodsFor } from '@klubbslag/functions/rules/payment';
import { FormikProvider, useFormik } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { saveAddress, useSavedAddress } from '../../services/account';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { FieldProblem } from '../form/Field';
import { describeDelivery } from '../item/offer';
import { Loaded } from '../Loaded';
import { Page } from '../Page';
import { ChoiceRow } from '../Rows';
import { SubmitButton } from '../SubmitButton';
import { Hint } from '../Text';
import { AddressFields, addressValues } from './AddressFields';
import { Totals } from './Totals';

const onlyOne = list => (list.length === 1 ? list[0] : null);

/** Keeps the choices that the offer allows. Else: its first delivery, and a method if only one fits. */
function fitted(offer, values) {
  const deliveries = deliveryChoices(offer);
  const delivery =
    deliveries.find(
      ({ shippingOptionId }) => shippingOptionId === values.shippingOptionId,
    ) ?? deliveries[0];
  const methods = methodsFor(offer.paymentMethods, delivery);
  const paymentMethod = methods.includes(values.paymentMethod)
    ? values.paymentMethod
    : onlyOne(methods);
  return { ...values, ...delivery, paymentMethod };
}

function Choices({ title, name, children }) {
  return (
    <Card title={title}>
      <View role="radiogroup" aria-label={title}>
        {children}
      </View>
      <FieldProblem name={name} />
    </Card>
  );
}

function CheckoutForm({
  offer,
  price,
  savedAddress,
  action,
  mutation,
  children,
}) {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: fitted(offer, { address: addressValues(savedAddress) }),
    validationSchema: checkoutSchema,
    onSubmit(typed) {
      const choice = checkoutSchema.cast(typed);
      mutation.mutate(choice);
      // Remembering the address is a convenience, and must not fail the purchase.
      if (choice.address) saveAddress(choice.address).catch(() => {});
    },
  });
  const { values, setValues, setFieldValue } = form;
  const shipping = findShipping(offer, values);
  useEffect(
    () => void setValues(chosen => fitted(offer, chosen)),
    [offer, setValues],
  );

  const footer = (
    <>
      {form.submitCount > 0 && !form.isValid && (
        <Banner tone="danger" text={t('checkout.incomplete')} />
      )}
      <SubmitButton
        mutation={mutation}
        title={t(`checkout.${action}`, { total: totalWith(price, shipping) })}
        unknownOutcome={t('checkout.unknownOutcome')}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <FormikProvider value={form}>
      <Page footer={footer}>
        {children}
        <Choices title={t('item.delivery')} name="shippingOptionId">
          {deliveryChoices(offer).map(delivery => (
            <ChoiceRow
              key={String(delivery.shippingOptionId)}
              {...describeDelivery(offer, delivery)}
              checked={delivery.shippingOptionId === values.shippingOptionId}
              onPress={() =>
                setValues(fitted(offer, { ...values, ...delivery }))
              }
            />
          ))}
        </Choices>
        <Choices title={t('item.payment')} name="paymentMethod">
          {methodsFor(offer.paymentMethods, values).map(method => (
            <ChoiceRow
              key={method}
              title={t(`payment.${method}.title`)}
              checked={method === values.paymentMethod}
              onPress={() => setFieldValue('paymentMethod', method)}
            />
          ))}
        </Choices>
        {!values.pickup && <AddressFields />}
        <Card>
          <Totals price={price} shipping={shipping} />
        </Card>
        <Hint>{t('checkout.finePrint')}</Hint>
      </Page>
    </FormikProvider>
  );
}

/** The one form for Buy now and for an auction's winner. `action` is buy or confirm. */
export function CheckoutPage(props) {
  return (
    <Loaded query={useSavedAddress()}>
      {address => <CheckoutForm savedAddress={address} {...props} />}
    </Loaded>
  );
}
