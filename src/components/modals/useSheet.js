import { useState } from 'react';

/** Which of a screen's sheets is open, by name. */
export function useSheet() {
  const [name, setName] = useState(null);
  return {
    name,
    opener: next => () => setName(next),
    close: () => setName(null),
  };
}
