import { Image } from 'expo-image';
import { RADIUS } from '../styles/layout';
import { themedStyles } from '../styles/theme';

const useStyles = themedStyles(colors => ({
  photo: { backgroundColor: colors.primarySoft },
  thumbnail: { width: 72, height: 72, borderRadius: RADIUS.small },
}));

// The text beside a photo names it, so the photo itself is silent.
export function Photo({ uri, style, ...props }) {
  return (
    <Image
      accessibilityLabel=""
      source={uri}
      recyclingKey={uri}
      cachePolicy="memory-disk"
      style={[useStyles().photo, style]}
      {...props}
    />
  );
}

export const Thumbnail = ({ uri }) => (
  <Photo uri={uri} style={useStyles().thumbnail} />
);
