import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { forgetUnshownData } from '../services/cache';
import { EmptyState } from './EmptyState';

function Crashed({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="emoticon-confused-outline"
      title={t('common.crashTitle')}
      text={t('common.crashText')}
      action={{ title: t('common.retry'), onPress: () => resetErrorBoundary() }}
    />
  );
}

// If a cached answer caused the crash, it would cause it again before a new one could arrive.
export const CrashGuard = ({ children }) => (
  <ErrorBoundary FallbackComponent={Crashed} onReset={forgetUnshownData}>
    {children}
  </ErrorBoundary>
);
