import { stemmer } from '@orama/stemmers/swedish';
import { modifierWords, splitListed, splitUnlisted } from './compounds.js';
import { likeliest, readingsOf } from './inflection.js';
import { lookUp } from './lexicon.js';
import { fold } from './words.js';

// Only short words differ by their marks alone (skål, skal), so longer ones meet without them.
const keyOf = word => (word.length > 5 ? fold(word) : word);

function describe(word, readings) {
  if (/\d/.test(word)) return { bases: [word], splits: [] };
  const isListed = readings.length > 0;
  const splits = isListed ? readings.flatMap(splitListed) : splitUnlisted(word);
  const whole = isListed
    ? readings.map(entry => entry.word)
    : [fold(stemmer(word))];
  return {
    bases: [
      ...whole,
      ...splits.map(({ modifier, head }) => modifier + head.word),
    ],
    splits,
  };
}

/** The keys of every word that a searcher can have meant, with or without å, ä and ö. */
export function keysMeantBy(word) {
  const readings = readingsOf(word);
  // Whoever types "skor" means shoes, not the adjective skör.
  const namesAThing = readings.some(({ asTyped, isNoun }) => asTyped && isNoun);
  const meant = readings.filter(
    ({ asTyped, isNoun }) => asTyped || isNoun || !namesAThing,
  );
  return describe(word, meant).bases.map(keyOf);
}

const isBrand = modifier =>
  modifier.length > 3 &&
  (modifierWords(modifier).length === 0 ||
    lookUp(modifier).some(({ isName }) => isName));

/**
 * A seller's word as keys. `own` is the word itself, `heads` what it is a kind of (pinnstolar:
 * stol), `brands` a name that it begins with (Lundbysoffa), and `modifiers` any first part.
 */
export function analyse(word) {
  const readings = readingsOf(word);
  // Sellers name things, so "vaska" is more likely a väska than the verb.
  const nouns = likeliest(
    readings.filter(({ isNoun, isName }) => isNoun || isName),
  );
  const { bases, splits } = describe(word, [...likeliest(readings), ...nouns]);
  const firstParts = [...new Set(splits.map(({ modifier }) => modifier))];
  const heads = splits.flatMap(({ head }) => [
    head,
    ...splitListed(head).map(inner => inner.head),
  ]);
  return {
    own: bases.map(keyOf),
    heads: heads.map(head => keyOf(head.word)),
    brands: firstParts.filter(isBrand).flatMap(keysMeantBy),
    modifiers: firstParts.flatMap(modifierWords).map(keyOf),
  };
}
