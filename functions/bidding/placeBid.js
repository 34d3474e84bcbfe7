import { createBatchQueue } from '../batchQueue.js';
import { Refusal } from '../rules/refusal.js';
import { commitBids } from './commitBids.js';

export { bidSchema as schema } from '../rules/bidSchema.js';

// With a transaction each, the bidders on one auction would fight over its document.
const enqueue = createBatchQueue(commitBids);

export async function run(bid, { uid, now }) {
  const { answer, refusal } = await enqueue(bid.listingId, {
    ...bid,
    bidderId: uid,
    receivedAt: now,
  });
  if (refusal) throw new Refusal(refusal.reason, refusal.details);
  return answer;
}
