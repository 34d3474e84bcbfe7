import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { CONTROL_HEIGHT, layout } from '../styles/layout';
import { useColors } from '../styles/theme';
import { Icon } from './Icon';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

const MARKS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

const styles = StyleSheet.create({
  hint: { maxWidth: '100%' },
  control: {
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 6,
    justifyContent: 'center',
  },
});

/** An icon, a title with a line under it, and a value or `children` at the end. */
export function InfoRow({ icon, title, hint, badge, value, tone, children }) {
  return (
    <View style={layout.row}>
      {icon && <Icon name={icon} tone={tone} />}
      <View style={layout.fill}>
        <Text tone={tone}>{title}</Text>
        {Boolean(hint) && (
          <View style={layout.wrap}>
            <Hint style={styles.hint}>{hint}</Hint>
            {badge}
          </View>
        )}
      </View>
      {Boolean(value) && <Text variant="strong">{value}</Text>}
      {children}
    </View>
  );
}

export function LinkRow({ onPress, ...content }) {
  return (
    <Touchable style={styles.control} onPress={onPress}>
      <InfoRow {...content}>
        <Icon name="chevron-right" tone="secondary" />
      </InfoRow>
    </Touchable>
  );
}

export function ChoiceRow({
  role = 'radio',
  checked,
  disabled,
  onPress,
  ...content
}) {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      style={styles.control}
      onPress={onPress}
    >
      <InfoRow
        icon={MARKS[role][Number(checked)]}
        tone={disabled ? 'secondary' : undefined}
        {...content}
      />
    </Touchable>
  );
}

export function SwitchRow({ checked, onChange, ...content }) {
  const colors = useColors();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={styles.control}
      onPress={() => onChange(!checked)}
    >
      <InfoRow {...content}>
        <Switch
          aria-label={content.title}
          value={checked}
          onValueChange={onChange}
          thumbColor={colors.white}
          activeThumbColor={colors.white}
          trackColor={{ false: colors.outline, true: colors.primary }}
        />
      </InfoRow>
    </Pressable>
  );
}
