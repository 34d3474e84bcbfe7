import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** A dead end, with a way on. `what` is item, order, profile, page or sold. */
export function Missing({ what = 'page', icon = 'help-circle-outline' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title={t(`missing.${what}.title`)}
      text={t(`missing.${what}.text`)}
      action={{
        title: t('common.keepBrowsing'),
        onPress: () => navigation.popTo('Tabs'),
      }}
    />
  );
}
