import { COUNTIES } from '@klubbslag/functions/rules/catalog';
import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { Icon } from '../Icon';
import { ChoiceSheet } from '../modals/ChoiceSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldProblem, useInputStyles } from './Field';

/** With `optional`, the whole country is a choice too. */
export function CountyField({ optional }) {
  const { t } = useTranslation();
  const styles = useInputStyles();
  const [{ value }, , { setValue }] = useField('county');
  const [isOpen, setOpen] = useState(false);
  const label = t('common.county');
  const titleOf = code =>
    t(
      code
        ? `counties.${code}`
        : optional
          ? 'search.wholeCountry'
          : 'common.chooseCounty',
    );

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <Touchable
        aria-label={`${label}: ${titleOf(value)}`}
        style={styles.box}
        onPress={() => setOpen(true)}
      >
        <Text style={layout.fill}>{titleOf(value)}</Text>
        <Icon name="chevron-down" />
      </Touchable>
      <FieldProblem name="county" />
      {isOpen && (
        <ChoiceSheet
          title={label}
          options={optional ? [null, ...COUNTIES] : COUNTIES}
          titleOf={titleOf}
          value={value}
          onChange={setValue}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
