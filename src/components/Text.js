import { Text as NativeText, StyleSheet } from 'react-native';
import { themedStyles } from '../styles/theme';
import { type } from '../styles/type';

const variants = StyleSheet.create(type);
const useTones = themedStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([tone, color]) => [tone, { color }]),
  ),
);

export function Text({ variant = 'body', tone = 'text', style, ...props }) {
  return (
    <NativeText
      style={[variants[variant], useTones()[tone], style]}
      {...props}
    />
  );
}

export const Heading = props => (
  <Text role="heading" variant="heading" tone="primary" {...props} />
);

export const Hint = props => (
  <Text variant="small" tone="secondary" {...props} />
);
