import { bidFormSchema } from '@klubbslag/functions/rules/bidSchema';
import { formatKronor } from '@klubbslag/functions/rules/money';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOutcomeUnknown } from '../../services';
import { layout } from '../../styles/layout';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { KronorField } from '../form/KronorField';
import { ChoiceRow } from '../Rows';
import { SubmitButton } from '../SubmitButton';
import { Text } from '../Text';
import { describeTotal, isSuspiciouslyHigh, quickAmounts } from './amounts';

const GROW = { flexGrow: 1, paddingHorizontal: 8 };

/** `purpose` is bid, again or raise. The amount changes only by the user's own hand. */
export function BidForm({ listing, minimum, purpose, mutation, onSend }) {
  const { t } = useTranslation();
  const schema = useMemo(() => bidFormSchema(minimum), [minimum]);
  const [doubted, setDoubted] = useState(null);
  const form = useFormik({
    initialValues: { amount: String(minimum), asMax: false },
    validationSchema: schema,
    onSubmit(values) {
      const bid = schema.cast(values);
      (isSuspiciouslyHigh(bid.amount, minimum) ? setDoubted : onSend)(bid);
    },
  });
  const { values, setFieldValue, validateForm } = form;
  useEffect(() => void validateForm(), [minimum, validateForm]);

  if (isOutcomeUnknown(mutation.error)) {
    // The same request again, which the server answers without bidding twice.
    const { amount, maxAmount = amount } = mutation.variables;
    return (
      <SubmitButton
        mutation={mutation}
        unknownOutcome={t('bid.unknownOutcome', { amount: maxAmount })}
        onPress={() => mutation.mutate(mutation.variables)}
      />
    );
  }

  if (doubted) {
    const confirm = () => {
      setDoubted(null);
      onSend(doubted);
    };
    return (
      <>
        <Banner
          tone="warning"
          title={t('bid.doubtTitle', { amount: doubted.amount })}
          text={t('bid.doubtText')}
        />
        <Button
          title={t('bid.doubtConfirm', { amount: doubted.amount })}
          onPress={confirm}
        />
        <Button
          kind="secondary"
          title={t('bid.doubtChange')}
          onPress={() => setDoubted(null)}
        />
      </>
    );
  }

  const amount = schema.isValidSync(values) ? schema.cast(values).amount : null;
  return (
    <FormikProvider value={form}>
      <KronorField
        large
        selectTextOnFocus
        name="amount"
        label={t(purpose === 'raise' ? 'bid.newMax' : 'bid.amount')}
        hint={t(purpose === 'raise' ? 'bid.minimumRaise' : 'bid.minimum', {
          minimum,
        })}
      />
      <View style={layout.wrap}>
        {quickAmounts(minimum).map(quick => (
          <Chip
            key={quick}
            title={formatKronor(quick)}
            selected={quick === amount}
            style={GROW}
            onPress={() => setFieldValue('amount', String(quick))}
          />
        ))}
      </View>
      {purpose !== 'raise' && (
        <ChoiceRow
          role="checkbox"
          title={t('bid.useAsMax')}
          hint={t('bid.maxExplained')}
          checked={values.asMax}
          onPress={() => setFieldValue('asMax', !values.asMax)}
        />
      )}
      <Text variant="label">
        {amount ? describeTotal(listing, amount) : ' '}
      </Text>
      <SubmitButton
        mutation={mutation}
        title={
          amount ? t(`bid.send.${purpose}`, { amount }) : t('bid.send.plain')
        }
        onPress={form.submitForm}
      />
      <Text variant="caption" tone="secondary">
        {t('bid.finePrint')}
      </Text>
    </FormikProvider>
  );
}
