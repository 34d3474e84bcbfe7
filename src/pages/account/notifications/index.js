import { NOTIFICATION_TYPES } from '@klubbslag/functions/rules/catalog';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { DeniedBanner } from '../../../components/account/DeniedBanner';
import { ErrorBanner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Pending } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { SwitchRow } from '../../../components/Rows';
import { saveSettings, useSettings } from '../../../services/account';

export default function Notifications() {
  const { t } = useTranslation();
  const query = useSettings();
  const { mutate, error, variables } = useMutation({
    mutationFn: notifications => saveSettings({ notifications }),
  });
  if (query.data === undefined) return <Pending query={query} />;

  const renderSwitch = type => (
    <SwitchRow
      key={type}
      title={t(`notifications.${type}.title`)}
      hint={t(`notifications.${type}.hint`)}
      checked={query.data?.notifications?.[type] !== false}
      onChange={wanted => mutate({ [type]: wanted })}
    />
  );
  return (
    <Page>
      <DeniedBanner />
      <ErrorBanner error={error} onRetry={() => mutate(variables)} />
      <Card rows>{NOTIFICATION_TYPES.map(renderSwitch)}</Card>
      <Card rows>{renderSwitch('mail')}</Card>
    </Page>
  );
}
