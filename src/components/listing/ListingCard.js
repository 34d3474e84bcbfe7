import { formatKronor } from '@klubbslag/functions/rules/money';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, RADIUS } from '../../styles/layout';
import { themedStyles } from '../../styles/theme';
import { type } from '../../styles/type';
import { useCardStyles } from '../Card';
import { Photo } from '../Photo';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Countdown } from './Countdown';
import { Heart } from './Heart';

const useStyles = themedStyles(colors => ({
  cell: { padding: 6 },
  card: { flexGrow: 1 },
  photo: {
    aspectRatio: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  facts: { padding: 10, gap: 2 },
  title: { minHeight: 2 * type.small.lineHeight },
  heart: {
    position: 'absolute',
    top: 12,
    right: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));

export const ListingCard = memo(function ListingCard({ card, style, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const open = () => {
    navigation.navigate('Item', { id: card.id });
    onOpen?.();
  };

  return (
    <View testID="card" style={[styles.cell, style]}>
      <Touchable
        role="link"
        style={[useCardStyles().surface, styles.card]}
        onPress={open}
      >
        <Photo uri={card.imageUrl} style={styles.photo} />
        <View style={styles.facts}>
          <Text variant="small" numberOfLines={2} style={styles.title}>
            {card.title}
          </Text>
          <Text variant="heading" tone="primary">
            {formatKronor(card.currentPrice)}
          </Text>
          <View style={layout.spread}>
            <Text variant="caption" tone="secondary">
              {card.format === 'fixed'
                ? t('formats.fixed')
                : t('item.bids', { count: card.bidCount })}
            </Text>
            {card.format === 'auction' && <Countdown endsAt={card.endsAt} />}
          </View>
        </View>
      </Touchable>
      <Heart listing={card} style={styles.heart} />
    </View>
  );
});
