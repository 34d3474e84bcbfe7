import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../styles/layout';
import { Pending } from './Loaded';
import { ShowMore } from './ShowMore';
import { Heading } from './Text';
import { usePullToRefresh } from './usePullToRefresh';

const styles = StyleSheet.create({
  entry: { paddingHorizontal: GUTTER, paddingTop: 10 },
  heading: { marginTop: 8 },
});

const SectionHeading = ({ item: title }) => (
  <Heading style={styles.heading}>{title}</Heading>
);
const SectionEnd = ({ item: list }) => <ShowMore list={list} />;

function entriesOf({ name, title, list, Row }) {
  if (list.items.length === 0) return [];
  return [
    title && { key: name, kind: 'heading', Row: SectionHeading, item: title },
    ...list.items.map(item => ({
      key: `${name}/${item.id}`,
      kind: name,
      Row,
      item,
    })),
    list.hasMore && {
      key: `${name}/`,
      kind: 'end',
      Row: SectionEnd,
      item: list,
    },
  ].filter(Boolean);
}

const renderEntry = ({ item: { Row, item, kind } }) => (
  <View testID={kind} style={styles.entry}>
    <Row item={item} />
  </View>
);

/**
 * Several lists as one. A section is { name, title, list, Row }, where `list` comes from
 * useLiveList or is just { items }. Empty sections are left out.
 */
export function Sections({ sections, header, empty }) {
  const { bottom } = useSafeAreaInsets();
  const queries = sections.flatMap(({ list }) => list.query ?? []);
  const refreshControl = usePullToRefresh(() =>
    Promise.all(queries.map(query => query.refetch())),
  );
  const waiting = queries.find(query => query.data === undefined);
  const entries = sections.flatMap(entriesOf);

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      // What needs the user arrives at the top, and must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={
        waiting ? (
          <Pending query={waiting} />
        ) : entries.length === 0 ? (
          empty
        ) : null
      }
      contentContainerStyle={{ paddingBottom: bottom + GUTTER }}
      refreshControl={refreshControl}
    />
  );
}
