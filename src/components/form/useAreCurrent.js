import { useState } from 'react';

/**
 * Whether a form may take its first values from these queries: a cached answer that is being checked
 * may be outdated. It stays true from then on, so that a reconnect closes no form.
 */
export function useAreCurrent(queries) {
  const [wereCurrent, setWereCurrent] = useState(false);
  if (!wereCurrent && queries.every(query => !query.isFetching))
    setWereCurrent(true);
  return wereCurrent;
}
