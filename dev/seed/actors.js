import { getAuth } from 'firebase-admin/auth';
import { createFunctions } from '../../functions/createFunctions.js';
import '../../functions/database.js';
import { smtpMail } from '../../functions/notifications/smtpMail.js';

/** Every call of `functions` as a method, made as `account` (or as a guest). */
export const actAs = (functions, account) =>
  Object.fromEntries(
    Object.entries(functions).map(([name, { run }]) => [
      name,
      data =>
        run({
          data,
          auth: account && { uid: account.uid, token: account },
          rawRequest: { ip: '127.0.0.1' },
        }),
    ]),
  );

/** The same, on a server whose clock stands at `time`. */
export const actAt = (time, account) =>
  actAs(createFunctions({ mail: smtpMail, clock: () => time }), account);

export const createGoogleUser = ({ uid, email, name }) =>
  getAuth().importUsers([
    {
      uid,
      email,
      displayName: name,
      emailVerified: true,
      providerData: [{ providerId: 'google.com', uid, email }],
    },
  ]);
