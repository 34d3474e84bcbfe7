import { feedback, orders, read, users, withTimestamps } from '../database.js';
import { withOwnOrder } from '../orders/ownOrder.js';
import {
  feedbackSchema,
  findFeedbackRefusal,
  RATING_COUNTS,
} from '../rules/feedback.js';
import { documentId } from '../rules/fields.js';
import { otherParty, roleIn } from '../rules/orderSteps.js';
import { isMember } from '../rules/profile.js';
import { refuseUnless } from '../rules/refusal.js';

export const schema = feedbackSchema.shape({ orderId: documentId() });

export const run = ({ orderId, rating, comment }, { uid, now }) =>
  withOwnOrder(orderId, uid, async (transaction, order) => {
    const reason = findFeedbackRefusal(order, uid);
    refuseUnless(!reason, reason);
    const toUserId = otherParty(order, uid);
    const [giver, recipient] = await read(
      transaction,
      users.doc(uid),
      users.doc(toUserId),
    );
    refuseUnless(isMember(giver) && isMember(recipient), 'account_deleted');

    transaction.create(
      feedback.doc(`${orderId}_${uid}`),
      withTimestamps({
        orderId,
        fromUserId: uid,
        fromRole: roleIn(order, uid),
        toUserId,
        rating,
        comment,
        itemTitle: order.item.title,
        status: 'visible',
        createdAt: now,
      }),
    );
    const count = RATING_COUNTS[rating];
    transaction.update(users.doc(toUserId), { [count]: recipient[count] + 1 });
    transaction.update(orders.doc(orderId), {
      feedbackFrom: [...order.feedbackFrom, uid],
    });
  });
