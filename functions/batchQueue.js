/**
 * Runs one batch at a time per key. Work that arrives meanwhile waits and forms the next batch, so
 * a lone item is never delayed. `runBatch(key, items)` gives one result per item.
 */
export function createBatchQueue(runBatch) {
  const queues = new Map();

  async function drain(key, queue) {
    while (queue.length > 0) {
      const batch = queue.splice(0);
      try {
        const results = await runBatch(
          key,
          batch.map(({ item }) => item),
        );
        batch.forEach(({ resolve }, index) => resolve(results[index]));
      } catch (error) {
        batch.forEach(({ reject }) => reject(error));
      }
    }
    queues.delete(key);
  }

  return (key, item) =>
    new Promise((resolve, reject) => {
      const waiter = { item, resolve, reject };
      if (queues.has(key)) {
        queues.get(key).push(waiter);
      } else {
        queues.set(key, [waiter]);
        drain(key, queues.get(key));
      }
    });
}
