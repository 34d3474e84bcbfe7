import { getIn, useField, useFormikContext } from 'formik';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { CONTROL_HEIGHT, layout, RADIUS } from '../../styles/layout';
import { themedStyles, useColors } from '../../styles/theme';
import { type } from '../../styles/type';
import { describeProblem } from '../../utils/messages';
import { ChipChoice } from '../Chip';
import { Hint, Text } from '../Text';

export const useInputStyles = themedStyles(colors => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  faulty: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 3,
    fontSize: type.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: {
    minHeight: 64,
    fontSize: type.display.fontSize,
    fontWeight: type.display.fontWeight,
  },
  multiline: { minHeight: 120, paddingVertical: 12, textAlignVertical: 'top' },
}));

/** A field's problem, once the user has left the field or tried to go on. */
function useProblem(name) {
  const { errors, touched } = useFormikContext();
  return getIn(touched, name) ? getIn(errors, name) : undefined;
}

export function FieldProblem({ name }) {
  const problem = useProblem(name);
  if (!problem) return null;
  return (
    <Text role="alert" variant="small" tone="danger">
      {describeProblem(problem)}
    </Text>
  );
}

/** `limit` adds a counter. Longer text is refused and not cut, so a paste loses nothing. */
export function Field({
  name,
  label,
  hint,
  unit,
  limit,
  large,
  style,
  ...input
}) {
  const styles = useInputStyles();
  const colors = useColors();
  const [{ value }, , { setValue, setTouched }] = useField(name);
  const [isFocused, setFocused] = useState(false);
  const problem = useProblem(name);

  function leave() {
    setFocused(false);
    // An error that appears under an untouched field would move what the user is about to tap.
    if (value) setTouched(true);
  }

  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          problem && styles.faulty,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(problem)}
          value={value}
          onChangeText={setValue}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          placeholderTextColor={colors.secondary}
          style={[
            styles.input,
            large && styles.large,
            input.multiline && styles.multiline,
          ]}
          {...input}
        />
        {unit && <Text tone="secondary">{unit}</Text>}
      </View>
      {Boolean(problem || hint || limit) && (
        <View style={layout.columns}>
          <View style={layout.fill}>
            {problem ? (
              <FieldProblem name={name} />
            ) : (
              hint && <Hint>{hint}</Hint>
            )}
          </View>
          {limit && (
            <Hint
              tone={value.length > limit ? 'danger' : 'secondary'}
            >{`${value.length}/${limit}`}</Hint>
          )}
        </View>
      )}
    </View>
  );
}

export function ChipField({ name, ...choice }) {
  const [{ value }, , { setValue }] = useField(name);
  return (
    <View style={layout.stack}>
      <ChipChoice value={value} onChange={setValue} {...choice} />
      <FieldProblem name={name} />
    </View>
  );
}
