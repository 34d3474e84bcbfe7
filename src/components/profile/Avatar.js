import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { useColors } from '../../styles/theme';
import { Icon } from '../Icon';
import { Photo } from '../Photo';

export function Avatar({ uri, size = 48 }) {
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: useColors().primarySoft,
  };
  if (uri) return <Photo testID="avatar" uri={uri} style={disc} />;
  return (
    <View style={[layout.centered, disc]}>
      <Icon name="account" size={size * 0.6} />
    </View>
  );
}
