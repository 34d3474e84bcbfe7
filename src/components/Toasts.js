import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider, useToast } from 'react-native-toast-notifications';
import { RADIUS } from '../styles/layout';
import { themedStyles } from '../styles/theme';
import { describeError } from '../utils/messages';
import { Banner } from './Banner';
import { Touchable } from './Touchable';

const useStyles = themedStyles(colors => ({
  toast: {
    width: '92%',
    marginTop: 8,
    // Room for the shadow.
    marginBottom: 14,
    borderRadius: RADIUS.small,
    boxShadow: `0 2px 12px ${colors.scrim}`,
  },
}));

function Toast({
  message,
  data: { tone = 'success', text, onOpen } = {},
  onHide,
}) {
  const open = () => {
    onHide();
    onOpen?.();
  };
  return (
    <Touchable
      aria-label={[message, text].join(' ').trim()}
      style={useStyles().toast}
      onPress={open}
    >
      <Banner tone={tone} title={message} text={text} />
    </Touchable>
  );
}

export function useErrorToast() {
  const toast = useToast();
  return error =>
    toast.show(describeError(error), { data: { tone: 'danger' } });
}

export function Toasts({ children }) {
  const { top } = useSafeAreaInsets();
  // The library keeps clear of the status bar on iOS only.
  const offsetTop = Platform.OS === 'ios' ? 0 : top;
  return (
    <ToastProvider
      placement="top"
      duration={3500}
      offsetTop={offsetTop}
      renderToast={toast => <Toast {...toast} />}
    >
      {children}
    </ToastProvider>
  );
}
