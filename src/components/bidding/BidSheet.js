import {
  isOpen,
  LEADING,
  minimumBid,
  minimumRaise,
  OUTBID,
} from '@klubbslag/functions/rules/bidding';
import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as uuid } from 'uuid';
import { useUid } from '../../redux/session';
import { placeBid, useOwnMax } from '../../services/bidding';
import { useClock } from '../../services/clock';
import { layout } from '../../styles/layout';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { NewTerms } from '../item/NewTerms';
import { useSeenTerms } from '../item/useSeenTerms';
import { Countdown } from '../listing/Countdown';
import { SheetBody, SheetFrame } from '../modals/Sheet';
import { Text } from '../Text';
import { BidForm } from './BidForm';
import { Standing } from './Standing';

/** A bid's answer can arrive before the listing's own update does. */
function withAnswer(listing, answer, uid) {
  if (
    !answer ||
    (listing.bidCount > 0 && listing.currentPrice >= answer.currentPrice)
  )
    return listing;
  const { outcome, currentPrice, endsAt } = answer;
  return {
    ...listing,
    currentPrice,
    endsAt,
    bidCount: listing.bidCount + 1,
    leadingBidderId: outcome === LEADING ? uid : null,
  };
}

function Situation({ listing, byAutomaticBid }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={layout.spread}>
        <Text variant="strong">
          {t(listing.bidCount > 0 ? 'bid.currentPrice' : 'bid.startPrice', {
            price: listing.currentPrice,
          })}
        </Text>
        <Countdown endsAt={listing.endsAt} variant="strong" />
      </View>
      <Standing listing={listing} byAutomaticBid={byAutomaticBid} />
    </>
  );
}

export function BidSheet({ listing: live, onClose }) {
  const { t } = useTranslation();
  const uid = useUid();
  const terms = useSeenTerms(live);
  const [answer, setAnswer] = useState(null);
  const listing = withAnswer(live, answer, uid);
  const ownMax = useOwnMax(listing);
  const isRunning = useClock(now => isOpen(listing, now));
  const leads = listing.leadingBidderId === uid;

  const mutation = useMutation({
    mutationFn: placeBid,
    onSuccess(result, { requestId }) {
      setAnswer({ ...result, requestId });
      notificationAsync(
        NotificationFeedbackType[
          result.outcome === LEADING ? 'Success' : 'Warning'
        ],
      );
    },
  });
  const send = ({ amount, asMax }) =>
    mutation.mutate({
      listingId: listing.id,
      version: terms.version,
      requestId: uuid(),
      ...(asMax || leads
        ? { amount: minimumBid(listing), maxAmount: amount }
        : { amount }),
    });
  const acknowledge = () => {
    mutation.reset();
    terms.acknowledge();
  };

  const hasEnded = !isRunning && !mutation.isPending;
  const isDone = hasEnded || (leads && mutation.isSuccess);
  const situation = (
    <Situation listing={listing} byAutomaticBid={answer?.outcome === OUTBID} />
  );

  function renderBody() {
    if (isDone) {
      return (
        <SheetBody
          footer={<Button title={t('common.done')} onPress={onClose} />}
        >
          {situation}
          {hasEnded && <Banner title={t('errors.auction_ended')} />}
        </SheetBody>
      );
    }
    if (terms.haveChanged)
      return (
        <SheetBody>
          <NewTerms listing={listing} onAcknowledge={acknowledge} />
        </SheetBody>
      );
    return (
      <BidForm
        key={answer?.requestId}
        listing={listing}
        minimum={
          leads ? minimumRaise(listing, ownMax ?? 0) : minimumBid(listing)
        }
        purpose={leads ? 'raise' : answer ? 'again' : 'bid'}
        mutation={mutation}
        onSend={send}
      >
        {situation}
      </BidForm>
    );
  }

  return (
    <SheetFrame
      title={t(leads && !isDone ? 'bid.raiseTitle' : 'bid.title')}
      onClose={onClose}
    >
      {renderBody()}
    </SheetFrame>
  );
}
