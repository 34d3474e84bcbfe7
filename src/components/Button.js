import { ActivityIndicator } from 'react-native';
import { CONTROL_HEIGHT, layout, RADIUS, TOUCH_SIZE } from '../styles/layout';
import { themedStyles, useColors } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'danger',
  plain: 'primary',
};

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.card,
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primarySoft },
  danger: { backgroundColor: colors.dangerSoft },
  plain: { minHeight: TOUCH_SIZE, paddingHorizontal: 4 },
  disabled: { opacity: 0.45 },
}));

export function Button({
  title,
  icon,
  kind = 'primary',
  busy,
  resting,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const tone = TONES[kind];
  const color = useColors()[tone];
  return (
    <Touchable
      aria-busy={busy}
      disabled={Boolean(disabled || busy || resting)}
      style={[
        layout.centered,
        styles.button,
        styles[kind],
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text
        variant={kind === 'plain' ? 'label' : 'strong'}
        tone={tone}
        style={[layout.shrink, layout.centeredText]}
      >
        {title}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, label, tone, disabled, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[layout.centered, disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}
