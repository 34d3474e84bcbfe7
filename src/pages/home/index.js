import { CATEGORIES } from '@klubbslag/functions/rules/catalog';
import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ErrorBanner } from '../../components/Banner';
import { Mark, Wordmark } from '../../components/Brand';
import { Button } from '../../components/Button';
import { useInputStyles } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { ListingCard } from '../../components/listing/ListingCard';
import { Loaded } from '../../components/Loaded';
import { TabPage } from '../../components/Page';
import { Skeleton } from '../../components/Skeleton';
import { Heading, Hint, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import { PINNED } from '../../services/cache';
import {
  refreshIfStale,
  soonAfterAnEnd,
  useSearch,
} from '../../services/search';
import { layout } from '../../styles/layout';
import { useStyles } from './Style';

const ENDING_SOON = { format: 'auction', sort: 'ending_soonest' };
const NEWLY_LISTED = { sort: 'newest' };
const SHELF_SIZE = 10;
const CATEGORY_ICONS = {
  clothing: 'tshirt-crew-outline',
  electronics: 'laptop',
  home: 'sofa-single-outline',
  antiques: 'candelabra',
  other: 'shape-outline',
};

const refreshStaleShelves = () =>
  [ENDING_SOON, NEWLY_LISTED].forEach(refreshIfStale);

function Shelf({ name, search: { query, cards }, horizontal, onSeeAll }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`home.${name}`);

  function renderCards() {
    if (cards.length === 0)
      return <Hint style={layout.inset}>{t(`home.${name}Empty`)}</Hint>;
    const shown = cards
      .slice(0, SHELF_SIZE)
      .map(card => (
        <ListingCard
          key={card.id}
          card={card}
          style={horizontal ? styles.narrow : styles.half}
        />
      ));
    if (!horizontal)
      return <View style={[styles.cards, styles.grid]}>{shown}</View>;
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {shown}
      </ScrollView>
    );
  }

  return (
    <View testID={name}>
      <View style={[layout.spread, layout.inset]}>
        <Heading>{title}</Heading>
        <Button
          kind="plain"
          title={t('home.seeAll')}
          aria-label={`${t('home.seeAll')}: ${title}`}
          onPress={onSeeAll}
        />
      </View>
      {query.isRefetchError && (
        <View style={layout.inset}>
          <ErrorBanner error={query.error} onRetry={query.refetch} />
        </View>
      )}
      <Loaded
        query={query}
        skeleton={<Skeleton rows={1} columns={2} height={240} />}
      >
        {renderCards}
      </Loaded>
    </View>
  );
}

export default function Home({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const endingSoon = useSearch(ENDING_SOON, {
    ...PINNED,
    refetchInterval: query => navigation.isFocused() && soonAfterAnEnd(query),
  });
  const newlyListed = useSearch(NEWLY_LISTED, PINNED);
  const refreshControl = usePullToRefresh(() =>
    Promise.all([endingSoon.refresh(), newlyListed.refresh()]),
  );
  const scroller = useRef(null);
  useScrollToTop(scroller);
  useFocusEffect(refreshStaleShelves);
  const searchFor = params => () => navigation.navigate('Search', params);

  return (
    <TabPage>
      <ScrollView
        ref={scroller}
        refreshControl={refreshControl}
        contentContainerStyle={styles.page}
      >
        <View style={[layout.wrap, layout.inset]}>
          <Mark size={36} />
          <Wordmark />
        </View>
        <Touchable
          style={[inputStyles.box, styles.search]}
          onPress={searchFor({ focus: true })}
        >
          <Icon name="magnify" />
          <Text tone="secondary">{t('search.prompt')}</Text>
        </Touchable>
        <View style={styles.tiles}>
          {CATEGORIES.map(category => (
            <Touchable
              key={category}
              style={styles.tile}
              onPress={searchFor({ category })}
            >
              <View style={[layout.centered, styles.tileIcon]}>
                <Icon name={CATEGORY_ICONS[category]} size={28} />
              </View>
              <Text variant="caption">{t(`categories.${category}`)}</Text>
            </Touchable>
          ))}
        </View>
        <Shelf
          horizontal
          name="endingSoon"
          search={endingSoon}
          onSeeAll={searchFor(ENDING_SOON)}
        />
        <Shelf
          name="newlyListed"
          search={newlyListed}
          onSeeAll={searchFor(NEWLY_LISTED)}
        />
      </ScrollView>
    </TabPage>
  );
}
