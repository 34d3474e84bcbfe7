// What a search text asks of a listing's keys.
import { modifierKey, startKey } from './keys.js';
import { keysMeantBy } from './swedish/analyse.js';
import { SYNONYMS } from './swedish/vocabulary.js';
import { isNumber, wordsOf } from './swedish/words.js';

// Firestore's limit for array-contains-any.
const MOST_ALTERNATIVES = 30;

const namesFor = word => SYNONYMS.find(names => names.includes(word)) ?? [word];

function joined(first, second) {
  if (!first || !second) return [];
  const links = isNumber(first) || isNumber(second) ? [''] : ['', 's'];
  return namesFor(first).flatMap(name =>
    links.flatMap(link => keysMeantBy(name + link + second)),
  );
}

function alternatives(words, index) {
  const [previous, word, next] = [
    words[index - 1],
    words[index],
    words[index + 1],
  ];
  const together = [...joined(previous, word), ...joined(word, next)];
  // A lone digit is in too many titles to count by itself: "PS4 med 5 spel" is no "ps 5".
  if (/^\d$/.test(word) && previous)
    return [...together, ...joined(word, previous)];

  const own = namesFor(word).flatMap(keysMeantBy);
  // "skinn jacka" finds a skinnjacka, but "bord" alone is not asking for a bordslampa.
  const asModifier = words.length > 1 ? own.map(modifierKey) : [];
  return [...own, ...asModifier, ...together];
}

/**
 * One list of keys per word; a listing matches if it has a key from each list.
 * With `unfinished`, the last word matches by its start.
 */
export function termsOf(text, { unfinished = false } = {}) {
  const words = wordsOf(text);
  return words.map((word, index) => {
    const isLast = index === words.length - 1;
    const keys =
      unfinished && isLast ? [startKey(word)] : alternatives(words, index);
    return [...new Set(keys)].slice(0, MOST_ALTERNATIVES);
  });
}

export const satisfies = (keys, terms) =>
  terms.every(term => term.some(key => keys.includes(key)));
