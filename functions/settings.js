export function setting(name) {
  const value = process.env[name];
  if (!value)
    throw new Error(`The setting ${name} is missing. See docs/deploying.md.`);
  return value;
}
