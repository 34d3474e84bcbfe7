import { readdirSync, readFileSync } from 'node:fs';
import { refusals } from '../../functions/locales/refusals';
import i18n from '../../src/locales';
import en from '../../src/locales/en';
import sv from '../../src/locales/sv';

/** Each text's key, with the values that it fills in. */
const outline = (texts, path = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? `${path}${key} ${(text.match(/{{.+?}}/g) ?? []).sort()}`
      : outline(text, `${path}${key}.`),
  );

function namedIn(folder, pattern) {
  const files = readdirSync(folder, { recursive: true }).filter(name =>
    name.endsWith('.js'),
  );
  return files.flatMap(name =>
    [...readFileSync(`${folder}/${name}`, 'utf8').matchAll(pattern)].map(
      match => match[1],
    ),
  );
}

test('Swedish and English have the same texts, with the same values', () => {
  expect(outline(sv)).toEqual(outline(en));
});

test('every text, problem and refusal that the code names exists', () => {
  const keys = [
    ...namedIn('src', /\bt\(\s*'([\w.]+)'/g),
    ...['src', 'functions/rules']
      .flatMap(folder => namedIn(folder, /\bproblem\('(\w+)'/g))
      .map(code => `problems.${code}`),
    ...[...Object.keys(refusals), ...namedIn('src', /Refusal\('(\w+)'/g)].map(
      reason => `errors.${reason}`,
    ),
  ];
  expect(keys.length).toBeGreaterThan(200);
  expect(keys.filter(key => !i18n.exists(key, { count: 2 }))).toEqual([]);
});
