import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { push } from '../../src/device/push';

test('a denial gives no token and is not asked about twice; a later yes gives one', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect([await push.register(), await push.register()]).toEqual([null, null]);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await push.register()).toBe('device-token');
  expect(Notifications.setNotificationChannelAsync.mock.lastCall?.[0]).toBe(
    Platform.select({ android: 'trades' }),
  );
});

test('a push straight from APNs is read from its payload', () => {
  const handler = jest.fn();
  push.onReceive(handler);
  const [arrive] = Notifications.addNotificationReceivedListener.mock.lastCall;
  arrive({
    request: {
      content: { title: 'Såld', body: 'Stol', data: null },
      trigger: { payload: { path: 'order/a' } },
    },
  });
  expect(handler.mock.calls).toEqual([
    [{ title: 'Såld', body: 'Stol', path: 'order/a', tapped: false }],
  ]);
});
