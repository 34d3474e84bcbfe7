// What no rule of spelling can tell.

/** Compounds that are no kind of their last part: a tangentbord is not a table. */
export const OPAQUE_COMPOUNDS = `
  tangentbord mixerbord styrbord babord julbord smörgåsbord domstol takstol vävstol rullstol
  motorcykel livscykel plånbok armband halsband löpband bredband handduk hästsko fingerborg
  strykjärn våffeljärn skruvstäd
`
  .trim()
  .split(/\s+/);

/** Short words that begin compounds. No other two letters do: elcykel, but not pistol. */
export const SHORT_MODIFIERS = new Set(
  'el tv cd lp pc vr mc hd öl is ek al sy gå te ur ut ute'.split(' '),
);

/** The word list knows a noun by its endings, and these have none. */
export const UNINFLECTED_NOUNS = ['tv', 'cd', 'lp', 'pc', 'dvd'];

/** Names that sellers use for one thing. */
export const SYNONYMS = [
  ['playstation', 'ps'],
  ['tv', 'teve'],
  ['mobil', 'mobiltelefon', 'smartphone'],
  ['mountainbike', 'mtb'],
  ['skinn', 'läder'],
  ['kyl', 'kylskåp'],
  ['storlek', 'stl', 'strl'],
];
