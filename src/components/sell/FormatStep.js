import { FORMATS } from '@klubbslag/functions/rules/catalog';
import {
  auctionStart,
  chosenEnd,
  endWindow,
} from '@klubbslag/functions/rules/listing';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../device';
import { serverNow } from '../../services/clock';
import { layout } from '../../styles/layout';
import { formatMoment } from '../../utils/dates';
import { Card } from '../Card';
import { ChipChoice } from '../Chip';
import { FieldProblem } from '../form/Field';
import { KronorField } from '../form/KronorField';
import { ChoiceRow } from '../Rows';
import { Hint } from '../Text';

const EXACT = null;
const DURATIONS = [1, 3, 5, 7, 10, 14, EXACT];

function EndChoice({ published }) {
  const { t } = useTranslation();
  const { DateTimeInput } = useDevice();
  const { values, setValues } = useFormikContext();
  const now = serverNow();
  const startedAt = auctionStart({ now, published });
  const { earliest, latest } = endWindow(startedAt, now);
  const end = chosenEnd(values, startedAt);
  const chooseExact = time =>
    setValues({
      ...values,
      durationDays: EXACT,
      endsAt: startOfMinute(time).getTime(),
    });
  const choose = days =>
    days === EXACT
      ? chooseExact(end)
      : setValues({ ...values, durationDays: days, endsAt: null });
  const isExact = values.durationDays === EXACT;

  return (
    <View style={layout.stack}>
      <ChipChoice
        label={t('sell.duration')}
        options={DURATIONS}
        titleOf={count =>
          count === EXACT ? t('sell.exactTime') : t('sell.days', { count })
        }
        value={values.durationDays}
        onChange={choose}
      />
      {isExact && (
        <DateTimeInput
          label={t('sell.endTime')}
          value={end}
          min={Math.min(earliest, latest)}
          max={latest}
          onChange={chooseExact}
        />
      )}
      <FieldProblem name="endsAt" />
      <Hint>
        {t(isExact || published ? 'sell.endsAt' : 'sell.endsIfNow', {
          moment: formatMoment(end),
        })}
      </Hint>
    </View>
  );
}

export function FormatStep({ published }) {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  const price = values.format === 'auction' ? 'startPrice' : 'fixedPrice';
  return (
    <>
      <Card rows>
        <View role="radiogroup" aria-label={t('search.format')}>
          {FORMATS.map(format => (
            <ChoiceRow
              key={format}
              title={t(`formats.${format}`)}
              hint={t(`sell.formatHints.${format}`)}
              checked={format === values.format}
              onPress={() => setFieldValue('format', format)}
            />
          ))}
        </View>
      </Card>
      <KronorField
        large
        name={price}
        label={t(`sell.${price}`)}
        autoFocus={!values[price]}
      />
      {values.format === 'auction' && <EndChoice published={published} />}
    </>
  );
}
