import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useUid } from '../redux/session';
import { EmptyState } from './EmptyState';
import { useSignInFirst } from './useSignInFirst';

export function MembersOnly({ children }) {
  const { t } = useTranslation();
  const signInFirst = useSignInFirst();
  const uid = useUid();
  if (uid) return <Fragment key={uid}>{children}</Fragment>;
  return (
    <EmptyState
      icon="account-circle-outline"
      title={t('signIn.guestTitle')}
      text={t('signIn.guestText')}
      action={{ title: t('signIn.title'), onPress: () => signInFirst() }}
    />
  );
}
