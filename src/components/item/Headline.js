import { formatKronor } from '@klubbslag/functions/rules/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { formatMoment } from '../../utils/dates';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Countdown } from '../listing/Countdown';
import { Hint, Text } from '../Text';

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end', marginLeft: 'auto' },
});

/** Needs only what a card knows, so it can be drawn before the listing has arrived. */
export function Headline({
  item: { title, format, currentPrice, bidCount, endsAt, status = 'active' },
}) {
  const { t } = useTranslation();
  const isAuction = format === 'auction';
  return (
    <Card>
      <View style={layout.wrap}>
        <Badge
          icon={isAuction ? 'gavel' : 'tag-outline'}
          text={t(`formats.${format}`)}
        />
        {status !== 'active' && (
          <Badge tone="warning" text={t(`listingStatus.${status}`)} />
        )}
      </View>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <View style={layout.spread}>
        <View>
          <Text
            testID="price"
            aria-live="polite"
            variant="display"
            tone="primary"
          >
            {formatKronor(currentPrice)}
          </Text>
          {isAuction && <Hint>{t('item.bids', { count: bidCount })}</Hint>}
        </View>
        {isAuction && status === 'active' && (
          <View style={styles.end}>
            <Countdown endsAt={endsAt} variant="heading" tone="text" />
            <Hint>{formatMoment(endsAt)}</Hint>
          </View>
        )}
      </View>
    </Card>
  );
}
