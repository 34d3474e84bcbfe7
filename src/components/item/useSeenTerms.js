import { useState } from 'react';

/** Nobody is bound to terms that they did not see: an edit has to be acknowledged first. */
export function useSeenTerms(listing) {
  const [version, setVersion] = useState(listing.version);
  return {
    version,
    haveChanged: version !== listing.version,
    acknowledge: () => setVersion(listing.version),
  };
}
