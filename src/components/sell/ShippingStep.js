import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Field, FieldProblem } from '../form/Field';
import { SwitchRow } from '../Rows';
import { Hint } from '../Text';
import { typedParcel } from './draft';
import { RateChoices } from './RateChoices';

const COMMON_PARCELS = {
  envelope: { weightG: 250, lengthCm: 30, widthCm: 22, heightCm: 3 },
  small: { weightG: 1000, lengthCm: 30, widthCm: 20, heightCm: 10 },
  shoebox: { weightG: 2000, lengthCm: 35, widthCm: 25, heightCm: 15 },
  large: { weightG: 10000, lengthCm: 58, widthCm: 35, heightCm: 40 },
};

const styles = StyleSheet.create({
  measures: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  measure: { flexGrow: 1, flexBasis: '40%' },
  area: { marginBottom: 12 },
});

export function ShippingStep() {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  const isTyped = parcel =>
    Object.entries(typedParcel(parcel)).every(
      ([name, typed]) => values.parcel[name] === typed,
    );

  return (
    <>
      <FieldProblem name="pickupAllowed" />
      <Card rows>
        <SwitchRow
          icon="map-marker-outline"
          title={t('sell.offerPickup')}
          checked={values.pickupAllowed}
          onChange={allowed => setFieldValue('pickupAllowed', allowed)}
        />
        {values.pickupAllowed && (
          <Field
            name="pickupArea"
            label={t('sell.pickupArea')}
            hint={t('sell.pickupAreaHint')}
            style={styles.area}
          />
        )}
      </Card>
      <Card title={t('sell.calculator')}>
        <Hint>{t('sell.calculatorHint')}</Hint>
        <View style={layout.wrap}>
          {Object.entries(COMMON_PARCELS).map(([name, parcel]) => (
            <Chip
              key={name}
              title={t(`sell.parcels.${name}`)}
              selected={isTyped(parcel)}
              onPress={() => setFieldValue('parcel', typedParcel(parcel))}
            />
          ))}
        </View>
        <View style={styles.measures}>
          {Object.keys(values.parcel).map(name => (
            <Field
              key={name}
              name={`parcel.${name}`}
              label={t(`sell.measures.${name}`)}
              unit={t(name === 'weightG' ? 'sell.g' : 'sell.cm')}
              inputMode="decimal"
              style={styles.measure}
            />
          ))}
        </View>
        <RateChoices />
      </Card>
    </>
  );
}
