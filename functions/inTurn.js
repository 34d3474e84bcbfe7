import { createBatchQueue } from './batchQueue.js';

/** Runs the tasks of one key one after another, so that they do not fight over a document's lock. */
export const inTurn = createBatchQueue(async (_, tasks) => {
  const outcomes = [];
  for (const task of tasks) {
    outcomes.push(task());
    await Promise.allSettled([outcomes.at(-1)]);
  }
  return outcomes;
});
