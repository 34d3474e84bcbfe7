import { ScrollView, View } from 'react-native';
import { layout, RADIUS } from '../styles/layout';
import { themedStyles } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const useStyles = themedStyles(colors => ({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  strip: { flexGrow: 0, flexShrink: 0 },
}));

export function Chip({ title, icon, endIcon, selected, style, ...props }) {
  const styles = useStyles();
  const tone = selected ? 'onPrimary' : 'primary';
  return (
    <Touchable
      style={[layout.tightRow, styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="label" tone={tone} numberOfLines={1}>
        {title}
      </Text>
      {endIcon && <Icon name={endIcon} size={18} tone={tone} />}
    </Touchable>
  );
}

/** One choice among `options`, each named by `titleOf`. */
export function ChipChoice({ label, options, titleOf, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.stack}>
      <Text variant="label">{label}</Text>
      <View style={layout.wrap}>
        {options.map(option => (
          <Chip
            key={String(option)}
            role="radio"
            aria-checked={option === value}
            selected={option === value}
            title={titleOf(option)}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

export function ChipStrip({ children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={useStyles().strip}
      contentContainerStyle={[layout.columns, layout.inset]}
    >
      {children}
    </ScrollView>
  );
}
