import { View } from 'react-native';
import { GUTTER, RADIUS } from '../../styles/layout';
import { themedStyles } from '../../styles/theme';
import { Photo } from '../Photo';
import { Avatar } from './Avatar';

export const IMAGE_SIZES = {
  cover: { width: 1500, height: 600 },
  avatar: { width: 600, height: 600 },
};

const useStyles = themedStyles(colors => ({
  cover: {
    aspectRatio: IMAGE_SIZES.cover.width / IMAGE_SIZES.cover.height,
    borderRadius: RADIUS.card,
  },
  ring: {
    alignSelf: 'flex-start',
    marginTop: -44,
    marginLeft: GUTTER,
    padding: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.page,
  },
}));

export function Portrait({ coverUrl, avatarUrl }) {
  const styles = useStyles();
  return (
    <View>
      <Photo testID="cover" uri={coverUrl} style={styles.cover} />
      <View style={styles.ring}>
        <Avatar uri={avatarUrl} size={80} />
      </View>
    </View>
  );
}
