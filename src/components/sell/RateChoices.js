import { parcelSchema } from '@klubbslag/functions/rules/parcel';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useShippingQuote } from '../../services/listings';
import { Badge } from '../Badge';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FieldProblem } from '../form/Field';
import { describeRate } from '../item/offer';
import { Pending } from '../Loaded';
import { ChoiceRow } from '../Rows';
import { Spinner } from '../Skeleton';
import { Hint } from '../Text';

const PAUSE_MS = 250;
const SHOWN_AT_FIRST = 5;

const has = (rates, { id }) => rates.some(rate => rate.id === id);

export function RateChoices() {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext();
  const [showsAll, setShowsAll] = useState(false);
  const [typed] = useDebounce(values.parcel, PAUSE_MS, { leading: true });
  const parcel = parcelSchema.isValidSync(typed)
    ? parcelSchema.cast(typed)
    : null;
  const quote = useShippingQuote(parcel);
  const fitting = quote.data ?? [];
  const ticked = values.shipping;

  // A ticked option stays in view even when it no longer fits, so that it can be unticked.
  const strays = ticked.filter(rate => !has(fitting, rate));
  const offered = fitting.filter(
    (rate, index) => showsAll || index < SHOWN_AT_FIRST || has(ticked, rate),
  );

  function renderRate(rate) {
    const isTicked = has(ticked, rate);
    const misfit = quote.data &&
      !has(fitting, rate) && { tone: 'danger', hint: t('sell.doesNotFit') };
    return (
      <ChoiceRow
        key={rate.id}
        role="checkbox"
        {...describeRate(rate)}
        {...misfit}
        badge={
          rate === fitting[0] && (
            <Badge tone="success" text={t('sell.cheapest')} />
          )
        }
        checked={isTicked}
        onPress={() =>
          setFieldValue(
            'shipping',
            isTicked
              ? ticked.filter(({ id }) => id !== rate.id)
              : [...ticked, rate],
          )
        }
      />
    );
  }

  return (
    <>
      <FieldProblem name="shipping" />
      {strays.length + offered.length > 0 && (
        <View>{[...strays, ...offered].map(renderRate)}</View>
      )}
      {parcel && !quote.data && (
        <Pending query={quote} skeleton={<Spinner />} />
      )}
      {quote.data?.length === 0 && (
        <Banner tone="warning" title={t('sell.noCarrier')} />
      )}
      {offered.length < fitting.length && (
        <Button
          kind="plain"
          title={t('sell.allRates', { total: fitting.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {fitting.length > 0 && <Hint>{t('sell.estimates')}</Hint>}
    </>
  );
}
