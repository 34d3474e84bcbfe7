import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOutcomeUnknown } from '../services';
import { useIsOnline } from '../services/connection';
import { layout } from '../styles/layout';
import { Banner, ErrorBanner } from './Banner';
import { Button } from './Button';

/**
 * The button of a mutation: it spins while that runs, shows its error, and is disabled offline.
 * `unknownOutcome` replaces the general message for a lost answer.
 */
export function SubmitButton({
  mutation,
  title,
  disabled,
  unknownOutcome,
  ...props
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { error, isPending } = mutation;
  const isLost = isOutcomeUnknown(error);

  function renderNotice() {
    if (!isOnline)
      return (
        <Banner tone="warning" icon="wifi-off" title={t('errors.offline')} />
      );
    if (isLost)
      return (
        <Banner
          tone="warning"
          text={unknownOutcome ?? t('common.unknownOutcome')}
        />
      );
    return <ErrorBanner error={error} />;
  }

  return (
    <View style={layout.stack}>
      {renderNotice()}
      <Button
        title={
          isLost || error?.reason === 'upload_failed'
            ? t('common.retry')
            : title
        }
        busy={isPending}
        disabled={disabled || !isOnline}
        {...props}
      />
    </View>
  );
}
