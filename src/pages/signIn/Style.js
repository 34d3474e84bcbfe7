import { GUTTER } from '../../styles/layout';
import { themedStyles } from '../../styles/theme';

export const useStyles = themedStyles(colors => ({
  page: { flexGrow: 1 },
  brand: { flexGrow: 1, paddingBottom: 24 },
  card: {
    gap: GUTTER,
    padding: 24,
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
    backgroundColor: colors.card,
    boxShadow: `0 -4px 16px ${colors.shadow}`,
  },
}));
