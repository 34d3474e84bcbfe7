export function setting(name) {
  const { [name]: value } = process.env;
  if (!value)
    throw new Error(`The setting ${name} is missing. See docs/deploying.md.`);
  return value;
}
