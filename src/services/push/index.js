import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { withTimeout } from '..';
import { useDevice } from '../../device';
import { useUid } from '../../redux/session';
import { saveSettings, useSettings } from '../account';
import { privateKey, UNSTORED } from '../cache';

/**
 * Keeps the server told of this phone's token and language. `data` is the token, or null if
 * notifications are denied. It is asked again whenever the app returns, as from the settings.
 */
export function usePushToken() {
  const { push } = useDevice();
  const uid = useUid();
  const { language } = useTranslation().i18n;
  const { data: settings } = useSettings();

  async function register() {
    if (settings?.language !== language) await saveSettings({ language });
    const pushToken = await push.register();
    if (pushToken && pushToken !== settings?.pushToken)
      await saveSettings({ pushToken });
    return pushToken;
  }

  // A sign-out without a network leaves the token on the server, so a guest's phone gives it up.
  async function unregister() {
    await withTimeout(push.unregister());
    return null;
  }

  return useQuery({
    ...UNSTORED,
    queryKey: privateKey(uid, 'pushToken', language),
    queryFn: uid ? register : unregister,
    enabled: !uid || settings !== undefined,
    staleTime: uid ? 0 : Infinity,
    gcTime: 0,
  });
}
