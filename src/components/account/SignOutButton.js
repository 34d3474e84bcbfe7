import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { saveSettings, useSettings } from '../../services/account';
import { endSession } from '../../services/auth';
import { usePushToken } from '../../services/push';
import { Button } from '../Button';

export function SignOutButton() {
  const { t } = useTranslation();
  const { data: settings } = useSettings();
  const { data: token } = usePushToken();
  const { mutate, isPending } = useMutation({
    // Another phone's token stays.
    mutationFn: async () =>
      token &&
      token === settings?.pushToken &&
      saveSettings({ pushToken: null }),
    onSettled: endSession,
  });
  return (
    <Button
      kind="secondary"
      icon="logout"
      title={t('account.signOut')}
      busy={isPending}
      onPress={() => mutate()}
    />
  );
}
