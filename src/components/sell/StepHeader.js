import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { themedStyles } from '../../styles/theme';
import { Heading, Hint } from '../Text';
import { Touchable } from '../Touchable';
import { STEPS } from './draft';

const useStyles = themedStyles(colors => ({
  bars: {
    flexDirection: 'row',
    marginTop: -8,
    marginBottom: -6,
    marginHorizontal: -2,
  },
  target: { flex: 1, justifyContent: 'center', paddingHorizontal: 2 },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.outline },
  reached: { backgroundColor: colors.primary },
}));

/** The progress doubles as a shortcut to any step. */
export function StepHeader({ step, disabled, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const current = STEPS.indexOf(step);
  return (
    <View style={layout.inset}>
      <View style={layout.spread}>
        <Heading>{t(`sell.steps.${step}`)}</Heading>
        <Hint>
          {t('sell.progress', { number: current + 1, total: STEPS.length })}
        </Hint>
      </View>
      <View role="tablist" style={styles.bars}>
        {STEPS.map((name, index) => (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(`sell.steps.${name}`)}
            aria-selected={name === step}
            disabled={disabled}
            style={styles.target}
            onPress={() => onChoose(name)}
          >
            <View style={[styles.bar, index <= current && styles.reached]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}
