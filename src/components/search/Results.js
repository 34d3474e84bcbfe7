import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSearch } from '../../services/search';
import { layout } from '../../styles/layout';
import { ErrorBanner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ListingCard } from '../listing/ListingCard';
import { Pending } from '../Loaded';
import { Skeleton, Spinner } from '../Skeleton';
import { Hint } from '../Text';
import { usePullToRefresh } from '../usePullToRefresh';
import { activeFilters } from './filters';

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 10 },
  card: { flexGrow: 1 },
});

function Tail({ query, isStalled }) {
  const { t } = useTranslation();
  return (
    <View style={layout.padded}>
      {query.isFetchNextPageError && (
        <ErrorBanner error={query.error} onRetry={query.fetchNextPage} />
      )}
      {query.isFetchingNextPage && <Spinner />}
      {isStalled && (
        <>
          <Hint style={layout.centeredText}>{t('search.stalled')}</Hint>
          <Button
            kind="secondary"
            title={t('search.keepSearching')}
            onPress={() => query.fetchNextPage()}
          />
        </>
      )}
    </View>
  );
}

export function Results({ search, onOpen, onReplace }) {
  const { t } = useTranslation();
  const { query, cards, isStalled, refresh } = useSearch(search);
  const refreshControl = usePullToRefresh(refresh);
  const list = useRef(null);
  useScrollToTop(list);

  if (!query.data)
    return (
      <Pending
        query={query}
        skeleton={<Skeleton rows={2} columns={2} height={240} />}
      />
    );
  if (cards.length === 0 && !query.hasNextPage) {
    // The words stay as long as there are filters to give up first.
    const clear = () =>
      onReplace(
        activeFilters(search).length > 0 ? { text: search.text ?? '' } : {},
      );
    return (
      <EmptyState
        icon="magnify-close"
        title={t('search.noMatch')}
        text={t('search.noMatchText')}
        action={{ title: t('search.clearFilters'), onPress: clear }}
      />
    );
  }

  const loadMore = () =>
    query.hasNextPage &&
    !query.isError &&
    !isStalled &&
    query.fetchNextPage({ cancelRefetch: !query.isFetchingNextPage });
  return (
    <FlashList
      ref={list}
      testID="results"
      data={cards}
      numColumns={2}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ListingCard card={item} style={styles.card} onOpen={onOpen} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={styles.grid}
      ListHeaderComponent={
        <ErrorBanner
          error={query.isRefetchError && query.error}
          onRetry={refresh}
        />
      }
      ListFooterComponent={<Tail query={query} isStalled={isStalled} />}
    />
  );
}
