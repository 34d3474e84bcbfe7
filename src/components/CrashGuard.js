import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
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

export const CrashGuard = ({ children }) => (
  <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
);
