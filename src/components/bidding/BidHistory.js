import { formatKronor } from '@klubbslag/functions/rules/money';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUid } from '../../redux/session';
import { useBids } from '../../services/bidding';
import { useDisplayName } from '../../services/profile';
import { layout } from '../../styles/layout';
import { formatExactMoment } from '../../utils/dates';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Loaded } from '../Loaded';
import { ShowMore } from '../ShowMore';
import { Spinner } from '../Skeleton';
import { Hint, Text } from '../Text';

const BidRow = memo(function BidRow({
  bidderId,
  amount,
  isAuto,
  wonTie,
  createdAt,
}) {
  const { t } = useTranslation();
  const name = useDisplayName(bidderId);
  const isOwn = useUid() === bidderId;
  const notes = [
    formatExactMoment(createdAt),
    isAuto && t('bid.automatic'),
    wonTie && t('bid.tie'),
  ];
  return (
    <View testID="bid" style={layout.row}>
      <View style={layout.fill}>
        <View style={layout.tightRow}>
          <Text numberOfLines={1} style={layout.shrink}>
            {name}
          </Text>
          {isOwn && (
            <View>
              <Badge text={t('bid.you')} />
            </View>
          )}
        </View>
        <Hint>{notes.filter(Boolean).join(' · ')}</Hint>
      </View>
      <Text variant="strong">{formatKronor(amount)}</Text>
    </View>
  );
});

export function BidHistory({ listingId }) {
  const { t } = useTranslation();
  const bids = useBids(listingId);
  return (
    <Card title={t('bid.history')}>
      <Loaded query={bids.query} skeleton={<Spinner />}>
        {() => bids.items.map(bid => <BidRow key={bid.id} {...bid} />)}
      </Loaded>
      <ShowMore list={bids} />
    </Card>
  );
}
