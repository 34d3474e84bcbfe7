import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../services/connection';
import { Button } from './Button';

export function ShowMore({ list }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!list.hasMore) return null;
  return (
    <Button
      kind="plain"
      title={t('common.showMore')}
      busy={list.query.isPlaceholderData}
      disabled={!isOnline}
      onPress={list.showMore}
    />
  );
}
