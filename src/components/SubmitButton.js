import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOutcomeUnknown } from '../services';
import { useIsOnline } from '../services/connection';
import { layout } from '../styles/layout';
import { Banner, ErrorBanner } from './Banner';
import { Button } from './Button';

// The second half of a double tap must not send again, or hit a button that has just appeared.
const REST_MS = 400;

function useRest() {
  const [isResting, setResting] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setResting(false), REST_MS);
    return () => clearTimeout(timer);
  }, [isResting]);
  return [isResting, () => setResting(true)];
}

/**
 * The button of a mutation: it spins while that runs, shows its error, and is disabled offline.
 * `unknownOutcome` replaces the general message for a lost answer.
 */
export function SubmitButton({
  mutation,
  title,
  disabled,
  unknownOutcome,
  onPress,
  ...props
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { error, isPending } = mutation;
  const isLost = isOutcomeUnknown(error);

  const [isResting, rest] = useRest();

  function press() {
    rest();
    onPress();
  }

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
        resting={isResting}
        onPress={press}
        disabled={disabled || !isOnline}
        {...props}
      />
    </View>
  );
}
