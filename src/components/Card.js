import { View } from 'react-native';
import { GUTTER, RADIUS } from '../styles/layout';
import { themedStyles } from '../styles/theme';
import { Heading } from './Text';

export const useCardStyles = themedStyles(colors => ({
  surface: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  content: { padding: GUTTER, gap: 12 },
  rows: { paddingHorizontal: GUTTER, paddingVertical: 4 },
}));

/** With `rows`, the children bring their own spacing. */
export function Card({ title, rows, style, children }) {
  const styles = useCardStyles();
  return (
    <View style={[styles.surface, rows ? styles.rows : styles.content, style]}>
      {title && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}
