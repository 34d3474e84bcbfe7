import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../device';
import { useIsOnline } from '../services/connection';
import { GUTTER, layout, RADIUS } from '../styles/layout';
import { themedStyles, useColors } from '../styles/theme';
import { describeError } from '../utils/messages';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  primary: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  danger: 'alert-circle',
};

const useStyles = themedStyles(() => ({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: 12,
    borderRadius: RADIUS.small,
  },
  action: { alignSelf: 'flex-start', marginBottom: -10, marginLeft: -4 },
  apart: { marginHorizontal: GUTTER, marginVertical: 6 },
}));

export function Banner({
  tone = 'primary',
  icon = ICONS[tone],
  title,
  text,
  action,
  style,
}) {
  const styles = useStyles();
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor }, style]}
    >
      <Icon name={icon} size={20} tone={tone} />
      <View style={layout.fill}>
        {title && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        {text && <Text variant="small">{text}</Text>}
        {action && <Button kind="plain" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

export function ErrorBanner({ error, onRetry }) {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  if (!error) return null;

  const retry = onRetry && {
    title: t('common.retry'),
    onPress: () => onRetry(),
  };
  const settings = { title: t('common.openSettings'), onPress: openSettings };
  return (
    <Banner
      tone="danger"
      text={describeError(error)}
      action={error.reason?.endsWith('_denied') ? settings : retry}
    />
  );
}

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon="wifi-off"
      title={t('common.offlineBanner')}
      style={styles.apart}
    />
  );
}
