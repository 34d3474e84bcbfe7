import { needsCheckout } from '@klubbslag/functions/rules/checkout';
import { findFeedbackRefusal } from '@klubbslag/functions/rules/feedback';
import {
  availableSteps,
  roleIn,
  takesPaymentDetails,
} from '@klubbslag/functions/rules/orderSteps';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CheckoutPage } from '../../components/checkout/CheckoutPage';
import { Pending } from '../../components/Loaded';
import { Missing } from '../../components/Missing';
import { CopyRow } from '../../components/order/CopyRow';
import { OrderHeader } from '../../components/order/OrderHeader';
import { PaymentCard } from '../../components/order/PaymentCard';
import { StepButton } from '../../components/order/StepButton';
import { Summary } from '../../components/order/Summary';
import { Page } from '../../components/Page';
import { PersonCard } from '../../components/profile/PersonCard';
import { useUid } from '../../redux/session';
import { serverNow } from '../../services/clock';
import { completeCheckout, useOrder } from '../../services/orders';

function WinnerCheckout({ order }) {
  const mutation = useMutation({
    mutationFn: choice => completeCheckout({ ...choice, orderId: order.id }),
  });
  return (
    <CheckoutPage
      action="confirm"
      offer={order.item}
      price={order.price}
      mutation={mutation}
    >
      <OrderHeader order={order} />
    </CheckoutPage>
  );
}

export default function Order({ route, navigation }) {
  const { t } = useTranslation();
  const uid = useUid();
  const query = useOrder(route.params.id);
  const order = query.data;
  if (query.error?.reason === 'wrong_party') return <Missing what="order" />;
  if (!order) return <Pending query={query} />;

  const role = roleIn(order, uid);
  if (role === 'buyer' && needsCheckout(order))
    return <WinnerCheckout order={order} />;

  const other = role === 'buyer' ? 'seller' : 'buyer';
  const email = order[`${other}Email`];
  const actions = availableSteps(order, uid, serverNow()).map(step => (
    <StepButton key={step} order={order} step={step} />
  ));
  if (!findFeedbackRefusal(order, uid)) {
    actions.push(
      <Button
        key="feedback"
        kind={actions.length > 0 ? 'secondary' : 'primary'}
        title={t('screens.Feedback')}
        onPress={() => navigation.navigate('Feedback', { id: order.id })}
      />,
    );
  }

  return (
    <>
      <OfflineBanner />
      <Page footer={actions.length > 0 && actions}>
        <OrderHeader order={order} />
        {takesPaymentDetails(order) && (
          <PaymentCard order={order} role={role} />
        )}
        <Summary order={order} />
        <PersonCard title={t(`roles.${other}`)} userId={order[`${other}Id`]}>
          {email && <CopyRow label={t('order.email')} shown={email} />}
        </PersonCard>
      </Page>
    </>
  );
}
