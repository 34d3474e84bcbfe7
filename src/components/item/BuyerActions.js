import { isOpen } from '@klubbslag/functions/rules/bidding';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUid } from '../../redux/session';
import { useClock } from '../../services/clock';
import { useIsOnline } from '../../services/connection';
import { useOrder } from '../../services/orders';
import { Banner } from '../Banner';
import { BidSheet } from '../bidding/BidSheet';
import { Standing } from '../bidding/Standing';
import { Button } from '../Button';
import { useSignInFirst } from '../useSignInFirst';

function Result({ listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const uid = useUid();
  const { id, status, format, leadingBidderId } = listing;
  // A listing does not name who bought it at a fixed price, but only they can read the order.
  const { data: purchase } = useOrder(
    status === 'sold' && format === 'fixed' ? id : null,
  );

  if (status === 'active') return <Button busy title={t('item.closing')} />;
  if (!purchase && !(uid && uid === leadingBidderId)) {
    return (
      <Banner title={t(`item.over.${status === 'sold' ? format : status}`)} />
    );
  }
  return (
    <>
      <Banner
        tone="success"
        title={t(purchase ? 'item.youBought' : 'item.youWon')}
      />
      <Button
        title={t('item.openOrder')}
        onPress={() => navigation.navigate('Order', { id })}
      />
    </>
  );
}

function TradeButton({ listing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  const isOnline = useIsOnline();
  const uid = useUid();
  const action = listing.format === 'auction' ? 'bid' : 'buy';
  const leads = uid && uid === listing.leadingBidderId;

  function start() {
    if (!uid) signInFirst(action, listing.id);
    else if (action === 'bid') navigation.setParams({ sheet: 'bid' });
    else navigation.navigate('Buy', { id: listing.id });
  }

  return (
    <>
      {isOnline && <Standing listing={listing} />}
      <Button
        kind={leads ? 'secondary' : 'primary'}
        icon={action === 'bid' ? 'gavel' : 'shopping-outline'}
        title={t(leads ? 'bid.raiseTitle' : `item.${action}`)}
        disabled={!isOnline}
        onPress={start}
      />
    </>
  );
}

export function BuyerActions({ listing }) {
  const navigation = useNavigation();
  const { sheet } = useRoute().params;
  const uid = useUid();
  const isRunning = useClock(now => isOpen(listing, now));
  return (
    <>
      {isRunning ? (
        <TradeButton listing={listing} />
      ) : (
        <Result listing={listing} />
      )}
      {sheet === 'bid' &&
        uid &&
        listing.format === 'auction' &&
        listing.status === 'active' && (
          <BidSheet
            listing={listing}
            onClose={() => navigation.replaceParams({ id: listing.id })}
          />
        )}
    </>
  );
}
