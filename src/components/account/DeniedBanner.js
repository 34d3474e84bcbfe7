import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device';
import { usePushToken } from '../../services/push';
import { Banner } from '../Banner';

export function DeniedBanner({ style }) {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  if (usePushToken().data !== null) return null;
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title={t('notifications.deniedTitle')}
      text={t('notifications.deniedText')}
      action={{ title: t('common.openSettings'), onPress: openSettings }}
      style={style}
    />
  );
}
