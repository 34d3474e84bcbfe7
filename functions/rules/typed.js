// Reads what people type. A number comes back as { value } or as { problem }, never as a guess.

const INVISIBLE =
  /[\0-\x08\x0b-\x1f\x7f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;
const DECIMAL = /^(\d+|\d{1,3}(?: \d{3})+)(?:[.,](\d+))?$/;
const MAYBE_THOUSANDS = /^[1-9]\d{0,2}([.,]\d{3})+([.,]\d+)?$/;
const CURRENCY = /^(kr|sek)\.? ?|( ?[:;,.][-–—])? ?(kronor|kr\.?|sek)?$/g;

export function cleanText(typed, { multiline = false } = {}) {
  const text = typed
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE, '')
    .replace(SURROGATES, '$1')
    .normalize('NFC');
  return (multiline ? text : text.replace(/\s+/g, ' ')).trim();
}

function readDecimal(digits) {
  if (MAYBE_THOUSANDS.test(digits)) return { problem: 'ambiguous_number' };
  const [, whole, fraction = '0'] = DECIMAL.exec(digits) ?? [];
  if (!whole) return { problem: 'not_a_number' };
  return { value: Number(`${whole.replace(/ /g, '')}.${fraction}`) };
}

export const readKronor = typed =>
  readDecimal(cleanText(typed).toLowerCase().replace(CURRENCY, ''));

const measureReader = factors => typed => {
  const text = cleanText(typed).toLowerCase();
  const unit = Object.keys(factors).find(name => text.endsWith(name)) ?? '';
  const { value, problem } = readDecimal(
    text.slice(0, text.length - unit.length).trim(),
  );
  if (problem) return { problem };
  return { value: Number((value * (factors[unit] ?? 1)).toFixed(3)) };
};

export const readGrams = measureReader({ kg: 1000, hg: 100, gram: 1, g: 1 });
export const readCentimetres = measureReader({
  mm: 0.1,
  cm: 1,
  dm: 10,
  m: 100,
});
