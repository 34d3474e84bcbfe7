import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';

const PAGE_SIZE = 500;
const AT_ONCE = 50;

/** Visits every document of a query. One that fails holds up no other, but fails the sweep. */
export async function sweep(query, visit) {
  let failures = 0;
  const visitAlone = async snapshot => {
    try {
      await visit(snapshot);
    } catch (error) {
      failures += 1;
      logger.error(
        `Could not process ${snapshot.ref.parent.id}/${snapshot.id}`,
        error,
      );
    }
  };

  for (let page = query; page;) {
    const { docs } = await page.limit(PAGE_SIZE).get();
    await pMap(docs, visitAlone, { concurrency: AT_ONCE });
    page = docs.length === PAGE_SIZE && query.startAfter(docs.at(-1));
  }
  if (failures > 0)
    throw new Error(`${failures} document(s) were left for the next run`);
}
