import { StyleSheet, View } from 'react-native';
import { layout, RADIUS } from '../styles/layout';
import { useColors } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    borderRadius: RADIUS.small,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
});

export function Badge({ text, icon, tone = 'primary' }) {
  return (
    <View
      style={[
        layout.tightRow,
        styles.badge,
        { backgroundColor: useColors()[`${tone}Soft`] },
      ]}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="tag" tone={tone} style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}
