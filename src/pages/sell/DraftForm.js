import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { FormikProvider, setNestedObjectValues, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToast } from 'react-native-toast-notifications';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { BarePage, Page } from '../../components/Page';
import { DetailsStep } from '../../components/sell/DetailsStep';
import { STEPS } from '../../components/sell/draft';
import { EditBlocked, isLocked } from '../../components/sell/EditBlocked';
import { FormatStep } from '../../components/sell/FormatStep';
import { PaymentStep } from '../../components/sell/PaymentStep';
import { ADDING_PHOTOS, PhotosStep } from '../../components/sell/PhotosStep';
import { PreviewStep } from '../../components/sell/PreviewStep';
import { PublishButton } from '../../components/sell/PublishButton';
import { ShippingStep } from '../../components/sell/ShippingStep';
import { StepHeader } from '../../components/sell/StepHeader';
import {
  findProblems,
  problemsOfStep,
  stepsWithProblems,
} from '../../components/sell/terms';
import { usePublishing } from '../../components/sell/usePublishing';
import { segmentChosen } from '../../redux/preferences';
import { serverNow } from '../../services/clock';
import { useListing } from '../../services/listings';
import { layout } from '../../styles/layout';
import { styles } from './Style';
import { useAutosave } from './useAutosave';
import { useHardwareBack } from './useHardwareBack';

const VIEWS = {
  photos: PhotosStep,
  details: DetailsStep,
  format: FormatStep,
  shipping: ShippingStep,
  payment: PaymentStep,
  preview: PreviewStep,
};

export function DraftForm({ initialDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const toast = useToast();
  const published = useListing(initialDraft.editOf?.id).data;
  const cannotSave = useSelector(state => state.storage.failed);
  const validate = values =>
    findProblems(values, { now: serverNow(), published });
  const form = useFormik({ initialValues: initialDraft, validate });
  const draft = form.values;
  const publishing = usePublishing(form.setValues);
  const isBusy =
    useIsMutating(ADDING_PHOTOS) > 0 || publishing.mutation.isPending;
  useAutosave(form, {
    isPaused: publishing.mutation.isPending || publishing.mutation.isSuccess,
  });

  const { step } = draft;
  const [previous, next] = [-1, 1].map(
    distance => STEPS[STEPS.indexOf(step) + distance],
  );
  const goTo = name => form.setFieldValue('step', name);
  useHardwareBack(previous && !isBusy && (() => goTo(previous)));

  function mend(name) {
    goTo(name);
    form.setTouched({
      ...form.touched,
      ...setNestedObjectValues(problemsOfStep(validate(draft), name), true),
    });
  }
  const goOn = () =>
    stepsWithProblems(validate(draft)).includes(step) ? mend(step) : goTo(next);
  function showPublished(id) {
    toast.show(t(draft.editOf ? 'sell.saved' : 'sell.published'));
    dispatch(segmentChosen('selling'));
    if (draft.editOf) navigation.popTo('Item', { id });
    else navigation.popTo('Tabs', { screen: 'Trades' });
  }

  const unfinished = next ? [] : stepsWithProblems(validate(draft));
  const back = props =>
    previous && (
      <Button
        title={t('sell.previous')}
        disabled={isBusy}
        onPress={() => goTo(previous)}
        {...props}
      />
    );
  const footer = (
    <>
      {cannotSave && <Banner tone="danger" text={t('errors.storage_failed')} />}
      {isLocked(published) && (
        <EditBlocked published={published} draft={draft} />
      )}
      {next ? (
        <View style={layout.columns}>
          {back({ kind: 'secondary' })}
          <Button
            title={t('sell.next')}
            disabled={isBusy}
            style={layout.fill}
            onPress={goOn}
          />
        </View>
      ) : (
        <>
          <PublishButton
            publishing={publishing}
            isEdit={Boolean(draft.editOf)}
            disabled={unfinished.length > 0 || isLocked(published)}
            onPress={() =>
              publishing.mutation.mutate(draft, { onSuccess: showPublished })
            }
          />
          {back({ kind: 'plain', style: styles.lastBack })}
        </>
      )}
    </>
  );

  const Step = VIEWS[step];
  const StepPage = next ? Page : BarePage;
  return (
    <FormikProvider value={form}>
      <StepHeader step={step} disabled={isBusy} onChoose={goTo} />
      <StepPage key={step} footer={footer}>
        <Step published={published} unfinished={unfinished} onMend={mend} />
      </StepPage>
    </FormikProvider>
  );
}
