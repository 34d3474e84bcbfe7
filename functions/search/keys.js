// The keys that a listing is found by. query.js asks for the same ones.
import { analyse, keysMeantBy } from './swedish/analyse.js';
import { isNumber, wordsOf, fold } from './swedish/words.js';

const OPENING_WORDS = 16;
const NUMBER_REACH = 3;

export const startKey = start => `${start}*`;
export const modifierKey = key => `${key}-`;

/** A model number belongs to the few words before it: "iPad Air 5" is an "ipad 5". */
function numberKeys(words, index) {
  const before = words.slice(Math.max(0, index - NUMBER_REACH), index);
  return before
    .slice(before.findLastIndex(isNumber) + 1)
    .map(word => word + words[index]);
}

function joinedKeys(words, index, eitherOrder) {
  const [previous, word] = [words[index - 1], words[index]];
  if (!previous) return [];
  if (isNumber(word)) return [previous + word, ...numberKeys(words, index)];
  // Titles are often written backwards: "Jacka herr".
  const backwards =
    eitherOrder && !isNumber(previous) ? keysMeantBy(word + previous) : [];
  return [...keysMeantBy(previous + word), ...backwards];
}

const startsOf = word =>
  [...word].map((_, index, letters) =>
    startKey(letters.slice(0, index + 1).join('')),
  );

const keysOfWords = (words, eitherOrder) =>
  words.flatMap((word, index) => {
    const { own, heads, brands, modifiers } = analyse(word);
    return [
      ...own,
      ...heads,
      ...brands,
      ...modifiers.map(modifierKey),
      ...joinedKeys(words, index, eitherOrder),
      ...startsOf(word),
      ...startsOf(fold(word)),
    ];
  });

export const keysOf = ({ title, description = '' }) => [
  ...new Set([
    ...keysOfWords(wordsOf(title), true),
    ...keysOfWords(wordsOf(description).slice(0, OPENING_WORDS), false),
  ]),
];
