import { text } from '../rules/fields.js';
import { LIMITS } from '../rules/limits.js';
import { searchSchema } from '../rules/search.js';
import { readCursor, writeCursor } from './cursor.js';
import { entryQuery, ORDERS } from './entryQuery.js';
import { satisfies, termsOf } from './query.js';

const MOST_READS = 500;
// A count is billed as one read per thousand entries.
const COUNT_UP_TO = 1000;
const MOST_WORDS_COUNTED = 8;

export const schema = searchSchema.shape({ cursor: text({ max: 600 }) });

/** The index of the term with the fewest entries. */
async function rarestTerm(terms, { search, now, budget }) {
  if (terms.length < 2) return 0;
  const counts = await Promise.all(
    terms.slice(0, MOST_WORDS_COUNTED).map(async term => {
      const total = await entryQuery(search, term, now)
        .limit(COUNT_UP_TO)
        .count()
        .get();
      return total.data().count;
    }),
  );
  budget.reads -= counts.length;
  return counts.indexOf(Math.min(...counts));
}

const isWanted = (entry, terms, { search, now }) =>
  entry.endRank > now &&
  entry.currentPrice >= (search.minPrice ?? 0) &&
  entry.currentPrice <= (search.maxPrice ?? Infinity) &&
  satisfies(entry.keys, terms);

/** Reads on from `position` until the page is full, the entries end or the reads are spent. */
async function scan(position, context) {
  const { search, now, budget } = context;
  const terms = termsOf(search.text, position);
  const lead = position.lead ?? (await rarestTerm(terms, context));
  const query = entryQuery(search, terms[lead], now);
  const items = [];
  let { after } = position;
  const pause = () => ({
    items,
    next: {
      ...position,
      lead,
      after,
      found: position.found || items.length > 0,
    },
  });

  // One more than a page tells whether another follows.
  for (let size = LIMITS.pageSize + 1, passed = 0; budget.reads > 0;) {
    const limit = Math.min(size, budget.reads);
    const { docs } = await (after ? query.startAfter(...after) : query)
      .limit(limit)
      .get();
    budget.reads -= Math.max(docs.length, 1);
    for (const entry of docs.map(snapshot => snapshot.data())) {
      if (items.length === LIMITS.pageSize) return pause();
      after = [entry[ORDERS[search.sort][0]], entry.id];
      if (isWanted(entry, terms, context)) items.push(entry);
    }
    if (docs.length < limit) return { items, next: null };
    // Enough to fill the page, if matches keep coming as thinly as so far.
    passed += docs.length;
    size = Math.ceil(
      ((LIMITS.pageSize + 1 - items.length) * passed) / (items.length + 1),
    );
  }
  return pause();
}

export async function run({ cursor, ...search }, { now }) {
  const context = { search, now, budget: { reads: MOST_READS } };
  const position = readCursor(cursor);
  let page = await scan(position, context);

  const foundNothing = !page.next && page.items.length === 0 && !position.found;
  if (foundNothing && search.text && !position.unfinished) {
    const again = { unfinished: true };
    page =
      context.budget.reads > MOST_WORDS_COUNTED
        ? await scan(again, context)
        : { items: [], next: again };
  }
  return {
    items: page.items.map(({ keys, endRank, ...card }) => card),
    cursor: page.next && writeCursor(page.next),
  };
}
