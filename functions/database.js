import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { toRecord } from './rules/documents.js';

export const db = getFirestore(initializeApp());

export const users = db.collection('users');
export const listings = db.collection('listings');
export const orders = db.collection('orders');
export const feedback = db.collection('feedback');
export const withdrawalRequests = db.collection('withdrawalRequests');
export const notifications = db.collection('notifications');
export const searchEntries = db.collection('searchEntries');
export const shippingRates = db.collection('shippingRates');
export const leaderMaxes = db.collection('leaderMaxes');
export const allWatches = db.collectionGroup('watches');
export const allStandings = db.collectionGroup('standings');

export const privateRef = (uid, name) => db.doc(`users/${uid}/private/${name}`);
export const serverRef = (uid, name) => db.doc(`users/${uid}/server/${name}`);
export const standingRef = (uid, listingId) =>
  db.doc(`users/${uid}/standings/${listingId}`);

/** Reads documents in one round trip, through a transaction or `db`. A missing one is null. */
export const read = async (reader, ...refs) =>
  (await reader.getAll(...refs)).map(toRecord);

/** Fields named "…At" are epoch milliseconds in code and timestamps in Firestore. */
export const withTimestamps = fields =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      name.endsWith('At') && typeof value === 'number'
        ? new Date(value)
        : value,
    ]),
  );
