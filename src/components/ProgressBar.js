import { View } from 'react-native';
import { themedStyles } from '../styles/theme';

const useStyles = themedStyles(colors => ({
  track: {
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.primarySoft,
  },
  done: { height: '100%', borderRadius: 3, backgroundColor: colors.primary },
}));

export function ProgressBar({ label, share }) {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}
