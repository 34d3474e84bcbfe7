import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  where,
} from 'firebase/firestore';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, beforeEach, test } from 'node:test';
import { COUNTIES, NOTIFICATION_TYPES } from '../../functions/rules/catalog.js';
import { PAYMENT_METHODS } from '../../functions/rules/payment.js';

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  firestore: { rules: readFileSync('firestore.rules', 'utf8') },
});
after(() => environment.cleanup());

const AS = {
  guest: environment.unauthenticatedContext().firestore(),
  ...Object.fromEntries(
    ['owner', 'party', 'other'].map(uid => [
      uid,
      environment.authenticatedContext(uid).firestore(),
    ]),
  ),
};
const ANYONE = Object.keys(AS);
const OWNER = ['owner'];
const PARTIES = ['owner', 'party'];
const NOBODY = [];

const PROFILE = { displayName: 'Åsa Öst', county: 'AB', bio: '' };
const ADDRESS = {
  name: 'Åsa',
  street: 'Storgatan 1',
  postalCode: '114 55',
  city: 'Stockholm',
  phone: '+46701740605',
};
const watchOf = listingId => ({
  userId: 'owner',
  listingId,
  createdAt: serverTimestamp(),
});

// Path, content, who reads it, who writes it.
const DOCUMENTS = [
  ['users/owner', PROFILE, ANYONE, OWNER],
  [
    'users/owner/private/settings',
    {
      language: 'en',
      pushToken: 't',
      paymentMethods: PAYMENT_METHODS,
      notifications: Object.fromEntries(
        NOTIFICATION_TYPES.map(type => [type, false]),
      ),
    },
    OWNER,
    OWNER,
  ],
  [
    'users/owner/private/payment',
    { swishNumber: '+46701740605', bankAccount: '5000 1234560' },
    OWNER,
    OWNER,
  ],
  ['users/owner/private/address', ADDRESS, OWNER, OWNER],
  ['users/owner/private/plan', { paid: true }, OWNER, NOBODY],
  ['users/owner/watches/item', watchOf('item'), OWNER, OWNER],
  ['users/owner/standings/item', { maxAmount: 300 }, OWNER, NOBODY],
  ['users/owner/receipts/request', { ruling: {} }, OWNER, NOBODY],
  ['users/owner/server/account', { email: 'a@example.test' }, NOBODY, NOBODY],
  ['listings/item', { sellerId: 'owner', currentPrice: 100 }, ANYONE, NOBODY],
  [
    'listings/item/bids/bid',
    { bidderId: 'owner', amount: 100 },
    ANYONE,
    NOBODY,
  ],
  ['leaderMaxes/item', { leaderMax: 300 }, NOBODY, NOBODY],
  ['orders/item', { sellerId: 'owner', buyerId: 'party' }, PARTIES, NOBODY],
  ['searchEntries/item', { sellerId: 'owner' }, NOBODY, NOBODY],
  [
    'feedback/shown',
    { fromUserId: 'owner', status: 'visible' },
    ANYONE,
    NOBODY,
  ],
  [
    'feedback/hidden',
    { fromUserId: 'owner', status: 'withdrawn' },
    NOBODY,
    NOBODY,
  ],
  [
    'withdrawalRequests/shown',
    { giverId: 'owner', requesterId: 'party' },
    PARTIES,
    NOBODY,
  ],
  ['notifications/one', { userId: 'owner' }, NOBODY, NOBODY],
  ['shippingRates/letter', { priceSek: 22 }, NOBODY, NOBODY],
  ['roles/owner', { admin: true }, NOBODY, NOBODY],
];

const asServer = (path, data) =>
  environment.withSecurityRulesDisabled(server =>
    setDoc(doc(server.firestore(), path), data),
  );

const isAllowed = request =>
  request.then(
    () => true,
    error => {
      assert.equal(error.code, 'permission-denied');
      return false;
    },
  );

async function whoMay(request) {
  const allowed = await Promise.all(
    ANYONE.map(name => isAllowed(request(AS[name]))),
  );
  return ANYONE.filter((_, index) => allowed[index]);
}

const ownerMayMerge = (path, fields) =>
  isAllowed(setDoc(doc(AS.owner, path), fields, { merge: true }));

beforeEach(() => asServer('users/owner', PROFILE));

for (const [path, data, readers, writers] of DOCUMENTS) {
  test(`${path}: read by [${readers}], written by [${writers}]`, async () => {
    const isProfile = path === 'users/owner';
    if (!isProfile)
      assert.deepEqual(
        await whoMay(db => setDoc(doc(db, path), data)),
        writers,
        'create',
      );
    await asServer(path, data);
    assert.deepEqual(
      await whoMay(db => getDoc(doc(db, path))),
      readers,
      'read',
    );
    assert.deepEqual(
      await whoMay(db => setDoc(doc(db, path), data)),
      writers,
      'update',
    );
    assert.deepEqual(
      await whoMay(db => deleteDoc(doc(db, path))),
      isProfile ? NOBODY : writers,
      'delete',
    );
  });
}

test('a profile is created only by the server', async () => {
  assert.deepEqual(
    await whoMay(db => setDoc(doc(db, 'users/other'), PROFILE)),
    NOBODY,
  );
});

test("an owner writes none of the server's fields, and nothing malformed", async () => {
  await asServer('users/owner/private/address', ADDRESS);
  const forbidden = {
    'users/owner': [
      { ratingPositive: 99 },
      { role: 'admin' },
      { paid: true },
      { avatarUrl: 'x' },
      { deleted: false },
      { displayName: 'A' },
      { displayName: '   ' },
      { displayName: 'a\nb' },
      { displayName: 'x'.repeat(41) },
      { bio: 'x'.repeat(501) },
      { county: 'XX' },
    ],
    'users/owner/private/settings': [
      { role: 'admin' },
      { language: 'de' },
      { notifications: { won: 'no' } },
      { paymentMethods: ['gold'] },
    ],
    'users/owner/private/payment': [
      { swishNumber: '1&amt=1' },
      { bankAccount: 5 },
    ],
    'users/owner/private/address': [{ street: 'x'.repeat(81) }],
    'users/owner/watches/new': [
      { ...watchOf('new'), reminderSent: false },
      { ...watchOf('new'), remindAt: new Date() },
      watchOf('another'),
    ],
  };
  for (const [path, changes] of Object.entries(forbidden)) {
    for (const fields of changes)
      assert.equal(
        await ownerMayMerge(path, fields),
        false,
        `${path} ${JSON.stringify(fields)}`,
      );
  }
});

test('the rules take whatever the profile form takes', async () => {
  const changes = [
    ...COUNTIES.map(county => ({ county })),
    { bio: 'å'.repeat(500) },
    { displayName: 'Ö'.repeat(40) },
    { displayName: 'Bo 🙂' },
    { displayName: '🙂' },
  ];
  for (const fields of changes)
    assert.ok(
      await ownerMayMerge('users/owner', fields),
      JSON.stringify(fields),
    );
});

test('watching again cannot reset a sent reminder', async () => {
  const path = 'users/owner/watches/sent';
  await asServer(path, { ...watchOf('sent'), reminderSent: true });
  assert.equal(
    await isAllowed(setDoc(doc(AS.owner, path), watchOf('sent'))),
    false,
  );
  assert.equal(await ownerMayMerge(path, watchOf('sent')), true);
});

test("a deleted user's last token writes nothing", async () => {
  await asServer('users/owner', { deleted: true });
  assert.equal(await ownerMayMerge('users/owner', PROFILE), false);
  assert.equal(
    await ownerMayMerge('users/owner/private/address', ADDRESS),
    false,
  );
});

test("no query reaches across users' private data", async () => {
  for (const name of [
    'users',
    'private',
    'standings',
    'watches',
    'receipts',
    'orders',
    'withdrawalRequests',
    'feedback',
  ]) {
    assert.deepEqual(
      await whoMay(db => getDocs(collectionGroup(db, name))),
      NOBODY,
      name,
    );
  }
  assert.deepEqual(
    await whoMay(db =>
      getDocs(
        query(collection(db, 'orders'), where('sellerId', '==', 'owner')),
      ),
    ),
    OWNER,
  );
});
