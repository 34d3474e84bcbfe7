// What no rule of spelling can tell.

const list = words => words.trim().split(/\s+/);

/** Words that are no kind of their last part: a tangentbord is not a table. */
export const OPAQUE_COMPOUNDS = list(`
  tangentbord mixerbord styrbord babord julbord smörgåsbord domstol takstol vävstol rullstol
  motorcykel livscykel plånbok armband halsband löpband bredband handduk hästsko fingerborg
  strykjärn våffeljärn skruvstäd kristall
`);

/** Short words that begin compounds. No other two letters do: elcykel, but not pistol. */
export const SHORT_MODIFIERS = new Set(
  list('el tv cd lp pc vr mc hd öl is ek al sy gå te ur ut ute'),
);

/** Abbreviations and loans that the word list lacks, or has without the endings that mark a noun. */
export const EXTRA_NOUNS = list(`
  tv cd lp pc dvd bh laptop smartphone smartwatch powerbank soundbar airfryer blender scooter
  kickbike hoodie sneaker jumpsuit clutch
`);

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
