import { boolean } from 'yup';
import { db, feedback, read, users, withdrawalRequests } from '../database.js';
import { RATING_COUNTS } from '../rules/feedback.js';
import { documentId, record, REQUIRED } from '../rules/fields.js';
import { refuseUnless } from '../rules/refusal.js';

export const schema = record({
  feedbackId: documentId(),
  accept: boolean().strict().required(REQUIRED),
});

async function countVisible(transaction, uid) {
  const visible = feedback
    .where('toUserId', '==', uid)
    .where('status', '==', 'visible');
  const counts = Object.entries(RATING_COUNTS).map(async ([rating, field]) => {
    const total = await transaction.get(
      visible.where('rating', '==', rating).count(),
    );
    return [field, total.data().count];
  });
  return Object.fromEntries(await Promise.all(counts));
}

export const run = ({ feedbackId, accept }, { uid }) =>
  db.runTransaction(async transaction => {
    const ref = withdrawalRequests.doc(feedbackId);
    const [request] = await read(transaction, ref);
    refuseUnless(request, 'not_found');
    refuseUnless(request.giverId === uid, 'wrong_party');
    refuseUnless(request.status === 'pending', 'withdrawal_already_answered');

    if (accept) {
      const counts = await countVisible(transaction, request.requesterId);
      // A transaction reads before it writes, so the count still holds this feedback.
      counts.ratingNegative -= 1;
      transaction.update(users.doc(request.requesterId), counts);
      transaction.update(feedback.doc(feedbackId), { status: 'withdrawn' });
    }
    transaction.update(ref, { status: accept ? 'accepted' : 'declined' });
  });
