import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { layout, RADIUS } from '../styles/layout';
import { themedStyles, useColors } from '../styles/theme';

const useStyles = themedStyles(colors => ({
  block: { borderRadius: RADIUS.card, backgroundColor: colors.primarySoft },
}));

export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={useColors().primary}
    />
  );
}

/** Blocks where content is about to be, the first with a spinner. */
export function Skeleton({
  rows = 3,
  columns = 1,
  height = 96,
  style = layout.padded,
}) {
  const styles = useStyles();
  return (
    <View style={style}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={layout.row}>
          {Array.from({ length: columns }, (__, column) => (
            <View
              key={column}
              style={[layout.fill, layout.centered, styles.block, { height }]}
            >
              {row + column === 0 && <Spinner />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
