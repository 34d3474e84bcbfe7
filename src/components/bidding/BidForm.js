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
import { SheetBody } from '../modals/Sheet';
import { ChoiceRow } from '../Rows';
import { SubmitButton } from '../SubmitButton';
import { Text } from '../Text';
import { describeTotal, isSuspiciouslyHigh, quickAmounts } from './amounts';

const GROW = { flexGrow: 1, paddingHorizontal: 8 };

/** The same request again, which the server answers without bidding twice. */
function Resend({ mutation }) {
  const { t } = useTranslation();
  const bid = mutation.variables;
  return (
    <SubmitButton
      mutation={mutation}
      unknownOutcome={t('bid.unknownOutcome', {
        amount: bid.maxAmount ?? bid.amount,
      })}
      onPress={() => mutation.mutate(bid)}
    />
  );
}

/** `purpose` is bid, again or raise. The amount changes only by the user's own hand. */
export function BidForm({
  listing,
  minimum,
  purpose,
  mutation,
  onSend,
  children,
}) {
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

  if (isOutcomeUnknown(mutation.error))
    return (
      <SheetBody footer={<Resend mutation={mutation} />}>{children}</SheetBody>
    );

  if (doubted) {
    const confirm = () => {
      setDoubted(null);
      onSend(doubted);
    };
    const answers = (
      <>
        <SubmitButton
          mutation={mutation}
          title={t('bid.doubtConfirm', doubted)}
          onPress={confirm}
        />
        <Button
          kind="secondary"
          title={t('bid.doubtChange')}
          onPress={() => setDoubted(null)}
        />
      </>
    );
    return (
      <SheetBody footer={answers}>
        {children}
        <Banner
          tone="warning"
          title={t('bid.doubtTitle', doubted)}
          text={t('bid.doubtText')}
        />
      </SheetBody>
    );
  }

  const amount = schema.isValidSync(values) ? schema.cast(values).amount : null;
  const isRaise = purpose === 'raise';
  return (
    <FormikProvider value={form}>
      <SheetBody
        footer={
          <SubmitButton
            mutation={mutation}
            title={
              amount
                ? t(`bid.send.${purpose}`, { amount })
                : t('bid.send.plain')
            }
            onPress={form.submitForm}
          />
        }
      >
        {children}
        <KronorField
          large
          selectTextOnFocus
          name="amount"
          label={t(isRaise ? 'bid.newMax' : 'bid.amount')}
          hint={t(isRaise ? 'bid.minimumRaise' : 'bid.minimum', { minimum })}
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
        {!isRaise && (
          <ChoiceRow
            role="checkbox"
            title={t('bid.useAsMax')}
            hint={t('bid.maxExplained')}
            checked={values.asMax}
            onPress={() => setFieldValue('asMax', !values.asMax)}
          />
        )}
        <View>
          <Text variant="label">
            {amount ? describeTotal(listing, amount) : ' '}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('bid.finePrint')}
          </Text>
        </View>
      </SheetBody>
    </FormikProvider>
  );
}
