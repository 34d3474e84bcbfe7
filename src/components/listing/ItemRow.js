import { formatKronor } from '@klubbslag/functions/rules/money';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { useCardStyles } from '../Card';
import { Thumbnail } from '../Photo';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const styles = StyleSheet.create({
  row: { paddingRight: 6, gap: 0 },
  main: { flex: 1, padding: 10, paddingRight: 4 },
  facts: { flex: 1, gap: 2 },
  marks: { rowGap: 2 },
});

/** An item in a line: `children` go under its price, and `action` at the end. */
export function ItemRow({ imageUrl, title, price, action, onPress, children }) {
  const Main = onPress ? Touchable : View;
  return (
    <View
      testID="row"
      style={[useCardStyles().surface, layout.row, styles.row]}
    >
      <Main
        role={onPress && 'link'}
        style={[layout.row, styles.main]}
        onPress={onPress}
      >
        <Thumbnail uri={imageUrl} />
        <View style={styles.facts}>
          <Text variant="small" numberOfLines={2}>
            {title}
          </Text>
          {Boolean(price) && (
            <Text variant="strong" tone="primary">
              {formatKronor(price)}
            </Text>
          )}
          <View style={[layout.wrap, styles.marks]}>{children}</View>
        </View>
      </Main>
      {action}
    </View>
  );
}
