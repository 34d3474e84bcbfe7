import { db, read, users } from '../database.js';
import { checkImageUrls } from '../imageUrls.js';
import { imageUrl, record, requiredChoice } from '../rules/fields.js';
import { isMember } from '../rules/profile.js';
import { refuseUnless } from '../rules/refusal.js';

export const schema = record({
  kind: requiredChoice(['avatar', 'cover']),
  url: imageUrl(),
});

export function run({ kind, url }, { uid }) {
  checkImageUrls([url]);
  return db.runTransaction(async transaction => {
    const [profile] = await read(transaction, users.doc(uid));
    refuseUnless(isMember(profile), 'not_registered');
    transaction.update(users.doc(uid), { [`${kind}Url`]: url });
  });
}
