import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../services/connection';
import { describeError } from '../utils/messages';
import { EmptyState } from './EmptyState';
import { useAreCurrent } from './form/useAreCurrent';
import { Skeleton } from './Skeleton';

/** Why a query has nothing to show yet: it is loading, has failed, or waits for a network. */
export function Pending({ query, skeleton = <Skeleton /> }) {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('errors.offline')}
        text={t('common.notCached')}
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('common.loadFailed')}
      text={describeError(query.error)}
      action={{ title: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

/** Shows `children(data)` once the query has an answer, fresh or cached. */
export function Loaded({ query, skeleton, children }) {
  return query.data === undefined ? (
    <Pending query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}

/** The same for a form that saves over what it starts from, and so waits for current answers. */
export function LoadedForEditing({ queries, children }) {
  const areCurrent = useAreCurrent(queries);
  const waiting = queries.find(
    query => !areCurrent || query.data === undefined,
  );
  return waiting ? (
    <Pending query={waiting} />
  ) : (
    children(...queries.map(({ data }) => data))
  );
}
