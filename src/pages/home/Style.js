import { GUTTER, RADIUS } from '../../styles/layout';
import { themedStyles } from '../../styles/theme';

export const useStyles = themedStyles(colors => ({
  page: { gap: 12, paddingBottom: GUTTER },
  search: { marginHorizontal: GUTTER, gap: 8 },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
  },
  tile: { alignItems: 'center', gap: 6 },
  tileIcon: {
    width: 54,
    height: 54,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  cards: { paddingHorizontal: 10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { width: '50%' },
  narrow: { width: 166 },
}));
