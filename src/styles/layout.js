import { StyleSheet } from 'react-native';

export const GUTTER = 16;
export const RADIUS = { small: 12, card: 16, sheet: 20, pill: 999 };
export const CONTROL_HEIGHT = 52;
export const TOUCH_SIZE = 44;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  columns: { flexDirection: 'row', gap: 8 },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  stack: { gap: 8 },
  sections: { gap: GUTTER },
  padded: { padding: GUTTER, gap: GUTTER },
  inset: { paddingHorizontal: GUTTER },
  centered: { alignItems: 'center', justifyContent: 'center', gap: 8 },
  centeredText: { textAlign: 'center' },
});
