import { likeliest, readingsOf } from './inflection.js';
import { lookUp } from './lexicon.js';
import { OPAQUE_COMPOUNDS, SHORT_MODIFIERS } from './vocabulary.js';

// How a word changes when it begins a compound: bord(s)lampa, soff(a)bord, pinn(e)stol.
const modifierBases = part => [
  part,
  part.replace(/s$/, ''),
  `${part}a`,
  `${part}e`,
];

/** The listed words that a compound's first part stands for. */
export function modifierWords(part) {
  if (SHORT_MODIFIERS.has(part)) return [part];
  if (part.length < 3) return [];
  return modifierBases(part)
    .filter(base => base.length >= 3)
    .flatMap(lookUp)
    .filter(({ word, isName }) => !isName || (word === part && part.length > 3))
    .map(({ word }) => word);
}

function isModifier(part) {
  if (modifierWords(part).length > 0) return true;
  for (let at = 2; at <= part.length - 3; at += 1) {
    if (
      modifierWords(part.slice(0, at)).length > 0 &&
      modifierWords(part.slice(at)).length > 0
    ) {
      return true;
    }
  }
  return false;
}

// "lagring" and "montering" come from verbs, and are no rings.
const isVerbEnding = ({ modifier, head: { word } }) =>
  /^.ing$/.test(word) &&
  (modifier.endsWith('e') || lookUp(`${modifier}${word[0]}a`).length > 0);

function cuts(word, headsOf) {
  const found = [];
  for (let at = 2; at <= word.length - 2; at += 1) {
    for (const head of headsOf(word.slice(at))) {
      const cut = { modifier: word.slice(0, at), head };
      if (head.isNoun && !isVerbEnding(cut)) found.push(cut);
    }
  }
  // Nothing is cut inside an opaque compound.
  return found.filter(({ modifier, head }) =>
    OPAQUE_COMPOUNDS.every(
      opaque =>
        head.word.length >= opaque.length ||
        !(modifier + head.word).endsWith(opaque),
    ),
  );
}

// A compound takes its last part's plural: pinnstolar and stolar, but pistoler.
const inflectsLike = (whole, head) =>
  whole.plurals.length === 0 ||
  head.plurals.length === 0 ||
  whole.plurals.some(plural => head.plurals.includes(plural));

function isPlausible({ modifier, head: { word } }) {
  // So many words end in any two letters that these count only after a long, listed first part.
  if (word.length === 2)
    return modifier.length > 3 && modifierWords(modifier).length > 0;
  return isModifier(modifier);
}

/** The ways to read a listed word as { modifier, head }. */
export function splitListed(entry) {
  if (!entry.isNoun) return [];
  const headsOf = tail =>
    readingsOf(tail).filter(
      head => head.asTyped && (entry.isListedInPlural || head.word === tail),
    );
  const isTooLongForChance = ({ modifier, head }) =>
    modifier.length > 4 && head.word.length > 4;
  // The list gives only one plural of a word that has two: byråer, but teakbyråar.
  const hasTwoLongParts = ({ modifier, head }) =>
    modifier.length > 3 &&
    head.word.length > 3 &&
    modifierWords(modifier).length > 0;
  return cuts(entry.word, headsOf).filter(cut =>
    inflectsLike(entry, cut.head)
      ? isPlausible(cut) || isTooLongForChance(cut)
      : hasTwoLongParts(cut),
  );
}

/** The same for a word that the list lacks. Its first part may be foreign: gamingdator. */
export function splitUnlisted(word) {
  const all = cuts(word, tail =>
    likeliest(readingsOf(tail).filter(({ isNoun }) => isNoun)),
  );
  const longest = all.find(
    ({ modifier, head }) => modifier.length > 2 && head.word.length > 3,
  );
  // In "designslampa" the s may belong to either part.
  const isLongest = ({ modifier }) =>
    [longest?.modifier, `${longest?.modifier}s`].includes(modifier);
  return all.filter(cut => isLongest(cut) || isPlausible(cut));
}
