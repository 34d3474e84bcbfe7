import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

let hasAsked = false;

async function isAllowed() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || hasAsked) return granted;
  hasAsked = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

// iOS leaves the fields of a push sent straight through APNs in the trigger's payload.
const toMessage = ({ request: { content, trigger } }, tapped) => ({
  title: content.title,
  body: content.body,
  path: content.data?.path ?? trigger?.payload?.path,
  tapped,
});

export const push = {
  async register() {
    if (Platform.OS === 'android') {
      // Android 13 shows no permission prompt until a channel exists.
      await Notifications.setNotificationChannelAsync('trades', {
        name: t('notifications.channel'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await isAllowed())
      ? (await Notifications.getDevicePushTokenAsync()).data
      : null;
  },

  unregister: () => Notifications.unregisterForNotificationsAsync(),

  onReceive(handler) {
    const onTap = ({ notification }) => {
      Notifications.clearLastNotificationResponse();
      handler(toMessage(notification, true));
    };
    const subscriptions = [
      Notifications.addNotificationReceivedListener(arrived =>
        handler(toMessage(arrived, false)),
      ),
      Notifications.addNotificationResponseReceivedListener(onTap),
    ];
    const tapThatStartedTheApp = Notifications.getLastNotificationResponse();
    if (tapThatStartedTheApp) onTap(tapThatStartedTheApp);
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};
