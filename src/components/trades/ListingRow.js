import { isOpen, REMINDER_LEAD_MS } from '@klubbslag/functions/rules/bidding';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUid } from '../../redux/session';
import { useClock } from '../../services/clock';
import { useIsOnline } from '../../services/connection';
import { useListing } from '../../services/listings';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Countdown } from '../listing/Countdown';
import { Heart } from '../listing/Heart';
import { ItemRow } from '../listing/ItemRow';
import { useStartDraft } from '../sell/useStartDraft';
import { Text } from '../Text';

const STANDING_TONES = {
  leading: 'success',
  won: 'success',
  outbid: 'danger',
  lost: 'warning',
};

export function ListingRow({ item: listing, action, badge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, status, format, bidCount } = listing;
  const isActive = status === 'active';
  const whileActive =
    format === 'fixed'
      ? t('formats.fixed')
      : t('item.bids', { count: bidCount });
  return (
    <ItemRow
      imageUrl={listing.images[0]?.url}
      title={listing.title}
      price={listing.currentPrice}
      action={action}
      onPress={() => navigation.navigate('Item', { id })}
    >
      {badge}
      <Text variant="caption" tone="secondary">
        {isActive ? whileActive : t(`listingStatus.${status}`)}
      </Text>
      {isActive && format === 'auction' && (
        <Countdown endsAt={listing.endsAt} />
      )}
    </ItemRow>
  );
}

/** Follows one listing for as long as its row is on screen. */
function Followed({ listingId, action, children }) {
  const { t } = useTranslation();
  const { data: listing, isPending } = useListing(listingId);
  const isLoading = useIsOnline() && isPending;
  return listing ? (
    children(listing)
  ) : (
    <ItemRow
      title={t(isLoading ? 'common.loading' : 'trades.unavailable')}
      action={action}
    />
  );
}

function EndingSoon({ listing }) {
  const { t } = useTranslation();
  const isSoon = useClock(
    now => isOpen(listing, now) && !isOpen(listing, now + REMINDER_LEAD_MS),
  );
  return (
    isSoon && (
      <Badge tone="danger" icon="timer-outline" text={t('home.endingSoon')} />
    )
  );
}

export function WatchRow({ item: { id } }) {
  const heart = <Heart listing={{ id }} />;
  return (
    <Followed listingId={id} action={heart}>
      {listing => (
        <ListingRow
          item={listing}
          action={heart}
          badge={<EndingSoon listing={listing} />}
        />
      )}
    </Followed>
  );
}

export function StandingRow({ item: { id } }) {
  const { t } = useTranslation();
  const uid = useUid();
  function renderRow(listing) {
    const [ahead, behind] =
      listing.status === 'active' ? ['leading', 'outbid'] : ['won', 'lost'];
    const state = listing.leadingBidderId === uid ? ahead : behind;
    return (
      <ListingRow
        item={listing}
        badge={
          <Badge tone={STANDING_TONES[state]} text={t(`standings.${state}`)} />
        }
      />
    );
  }
  return <Followed listingId={id}>{renderRow}</Followed>;
}

export function UnsoldRow({ item: listing }) {
  const { t } = useTranslation();
  const startDraft = useStartDraft();
  return (
    <ListingRow
      item={listing}
      action={
        <Button
          kind="plain"
          title={t('item.relist')}
          onPress={() => startDraft('relist', listing.id)}
        />
      }
    />
  );
}
