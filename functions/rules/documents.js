function withMillis(value) {
  if (value === null || typeof value !== 'object') return value;
  if (typeof value.toMillis === 'function') return value.toMillis();
  if (Array.isArray(value)) return value.map(withMillis);
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, withMillis(field)]),
  );
}

/** A stored document as the rules take it: with its id, and times in epoch milliseconds. */
export function toRecord(snapshot) {
  const data = snapshot.data();
  return data ? { ...withMillis(data), id: snapshot.id } : null;
}
