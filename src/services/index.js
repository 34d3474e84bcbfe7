// The one Firebase client. Whatever goes wrong in it comes out as a Refusal.
import { REGION } from '@klubbslag/functions/rules/catalog';
import { Refusal, refuseUnless } from '@klubbslag/functions/rules/refusal';
import { onlineManager } from '@tanstack/react-query';
import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { collection, doc, getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import pTimeout from 'p-timeout';

export const TIMEOUT_MS = 15_000;

const REASON_BY_CODE = {
  'auth/network-request-failed': 'offline',
  'functions/unauthenticated': 'sign_in_required',
  'permission-denied': 'wrong_party',
  unavailable: 'unreachable',
};

export const client = {};

export function connectFirebase(settings, persistence) {
  const app = initializeApp(settings);
  return Object.assign(client, {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app, REGION),
  });
}

export const documentAt = (...path) =>
  doc(client.db, ...path.map(encodeURIComponent));
export const collectionAt = (...path) =>
  collection(client.db, ...path.map(encodeURIComponent));

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  const fallback = String(error.code).startsWith('functions/')
    ? 'unreachable'
    : 'unknown';
  return new Refusal(
    error.details?.reason ?? REASON_BY_CODE[error.code] ?? fallback,
    error.details,
  );
}

/** After these, the server may or may not have done what was asked. */
export const isOutcomeUnknown = error =>
  ['timeout', 'unreachable', 'busy'].includes(error?.reason);

export const withTimeout = promise =>
  pTimeout(promise, {
    milliseconds: TIMEOUT_MS,
    message: new Refusal('timeout'),
  }).catch(error => {
    throw toRefusal(error);
  });

/** Starts nothing while offline, so nothing is queued to happen later. */
export async function send(request) {
  refuseUnless(onlineManager.isOnline(), 'offline');
  return withTimeout(request());
}

export const call = async (name, input) =>
  (await send(() => httpsCallable(client.functions, name)(input))).data;
