import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePromptClosing } from '../../services/bidding';
import { updateCards } from '../../services/search';
import { formatMoment } from '../../utils/dates';
import { Banner } from '../Banner';
import { BidHistory } from '../bidding/BidHistory';
import { HeaderActions } from './HeaderActions';
import { TermsAndSeller } from './Terms';

function Extension({ listing: { endsAt, status } }) {
  const { t } = useTranslation();
  const [firstEnd] = useState(endsAt);
  if (status !== 'active' || endsAt === firstEnd) return null;
  return (
    <Banner
      key={endsAt}
      tone="warning"
      icon="timer-plus-outline"
      title={t('item.extended')}
      text={t('item.extendedText', { moment: formatMoment(endsAt) })}
    />
  );
}

/** The part of the item page that follows the listing as it changes. */
export function LiveDetails({ listing }) {
  const navigation = useNavigation();
  const { id, title, sellerId } = listing;
  usePromptClosing(listing);
  useEffect(() => updateCards(listing), [listing]);
  useEffect(() => {
    navigation.setOptions({
      headerRight: () => <HeaderActions {...{ id, title, sellerId }} />,
    });
  }, [navigation, id, title, sellerId]);

  return (
    <>
      <Extension key={listing.version} listing={listing} />
      <TermsAndSeller listing={listing} />
      {listing.bidCount > 0 && <BidHistory listingId={id} />}
    </>
  );
}
