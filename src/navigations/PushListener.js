import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useToast } from 'react-native-toast-notifications';
import { useDevice } from '../device';
import { usePushToken } from '../services/push';

/** Opens a tapped notification, and shows one that arrives while the app is open. */
export function PushListener() {
  const { push } = useDevice();
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const toast = useToast();
  usePushToken();

  const onMessage = useEffectEvent(({ title, body, path, tapped }) => {
    const onOpen = () => path && linkTo(`/${path}`);
    if (tapped) return onOpen();
    // An open item or order is live, and tells its own news.
    if (path?.endsWith(`/${navigation.getCurrentRoute().params?.id}`)) return;
    toast.hideAll();
    toast.show(title, { data: { tone: 'primary', text: body, onOpen } });
  });
  useEffect(() => push.onReceive(message => onMessage(message)), [push]);
  return null;
}
