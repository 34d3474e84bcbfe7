import {
  db,
  feedback,
  read,
  users,
  withdrawalRequests,
  withTimestamps,
} from '../database.js';
import { isWithdrawable, withdrawalSchema } from '../rules/feedback.js';
import { documentId } from '../rules/fields.js';
import { isMember } from '../rules/profile.js';
import { refuseUnless } from '../rules/refusal.js';

export const schema = withdrawalSchema.shape({ feedbackId: documentId() });

export const run = ({ feedbackId, reason }, { uid, now }) =>
  db.runTransaction(async transaction => {
    const ref = withdrawalRequests.doc(feedbackId);
    const [given, earlier] = await read(
      transaction,
      feedback.doc(feedbackId),
      ref,
    );
    refuseUnless(given, 'not_found');
    refuseUnless(given.toUserId === uid, 'wrong_party');
    refuseUnless(!earlier, 'withdrawal_already_requested');
    refuseUnless(isWithdrawable(given), 'not_withdrawable');
    const [giver] = await read(transaction, users.doc(given.fromUserId));
    refuseUnless(isMember(giver), 'account_deleted');

    transaction.create(
      ref,
      withTimestamps({
        feedbackId,
        reason,
        requesterId: uid,
        giverId: giver.id,
        comment: given.comment,
        itemTitle: given.itemTitle,
        status: 'pending',
        createdAt: now,
      }),
    );
  });
