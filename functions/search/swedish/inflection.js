import { lookUp } from './lexicon.js';

// Each pair turns an inflected ending back into the listed form's.
const NOUN_ENDINGS = [
  [/(?<=[^aeiouyåäö])(s|en|et|ar|er|arna|erna)$/, ''],
  [/(?<=[eiouyåäö])(er|erna|ar|arna)$/, ''],
  [/(?<=[aeiouyåäö])(s|n|t|r|na|rna)$/, ''],
  [/or(na)?$/, 'a'],
  [/ar(na)?$/, 'e'],
  [/arna$/, 'are'],
  [/(?<=el|er|or)na?$/, ''],
  [/([lrn])(ar|er|et|en|arna|erna)$/, 'e$1'],
  [/mm(en|et|ar|arna)$/, 'm'],
  [/[öo]tter(na)?$/, 'ot'],
  [/[äa]n([dg])er(na)?$/, 'an$1'],
  [/[äa]nger(na)?$/, 'ång'],
  [/b[öo]cker(na)?$/, 'bok'],
  [/möss$/, 'mus'],
];
const ADJECTIVE_ENDINGS = [
  [/[at]$/, ''],
  [/tt$/, ''],
  [/tt?$/, 'd'],
  [/ade$/, 'ad'],
];

function undo(word, endings, wordClass) {
  return endings
    .filter(([ending]) => ending.test(word))
    .map(([ending, listed]) => word.replace(ending, listed))
    .filter(base => base.length > 1)
    .flatMap(base =>
      lookUp(base)
        .filter(entry => entry[wordClass])
        .map(entry => ({ ...entry, asTyped: entry.word === base })),
    );
}

/** The list has "spelare" only as something that "spela" makes. */
function agentNouns(word) {
  const verb = /^(.+a)r(e|en|na)$/.exec(word)?.[1];
  return (verb ? lookUp(verb) : [])
    .filter(({ makesAgentNoun }) => makesAgentNoun)
    .map(entry => ({
      word: `${entry.word}re`,
      isNoun: true,
      plurals: [],
      asTyped: entry.word === verb,
    }));
}

/** The listed words that a word can be a form of. `asTyped` ones needed no å, ä or ö put back. */
export function readingsOf(word) {
  const listed = lookUp(word).map(entry => ({
    ...entry,
    asTyped: entry.word === word,
  }));
  // A noun with a plural of its own is no form of another: "dator" is not several "data".
  if (
    listed.some(
      ({ asTyped, isNoun, plurals }) => asTyped && isNoun && plurals.length > 0,
    )
  ) {
    return listed;
  }
  return [
    ...listed,
    ...undo(word, NOUN_ENDINGS, 'isNoun'),
    ...agentNouns(word),
    ...undo(word, ADJECTIVE_ENDINGS, 'isAdjective'),
  ];
}

export function likeliest(readings) {
  const exact = readings.filter(({ asTyped }) => asTyped);
  return exact.length > 0 ? exact : readings;
}
