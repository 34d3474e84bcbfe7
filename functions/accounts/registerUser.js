import { db, read, serverRef, users, withTimestamps } from '../database.js';
import { RATING_COUNTS } from '../rules/feedback.js';
import { refuseUnless } from '../rules/refusal.js';

export { registrationSchema as schema } from '../rules/profile.js';

export const run = ({ displayName, county }, { uid, email, now }) =>
  db.runTransaction(async transaction => {
    const [existing] = await read(transaction, users.doc(uid));
    refuseUnless(!existing?.deleted, 'account_deleted');
    if (existing) return;

    transaction.create(
      users.doc(uid),
      withTimestamps({
        externalAuthId: uid,
        displayName,
        county,
        bio: '',
        avatarUrl: null,
        coverUrl: null,
        ...Object.fromEntries(
          Object.values(RATING_COUNTS).map(field => [field, 0]),
        ),
        createdAt: now,
      }),
    );
    transaction.set(serverRef(uid, 'account'), { email });
  });
