export const toggled = (list, entry) =>
  list.includes(entry)
    ? list.filter(other => other !== entry)
    : [...list, entry];

export function moved(list, from, to) {
  const result = [...list];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}
