import { Refusal, refuseUnless } from '@klubbslag/functions/rules/refusal';
import { onlineManager } from '@tanstack/react-query';
import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
} from 'firebase/auth';
import { getDocFromServer } from 'firebase/firestore';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { call, client, documentAt, isOutcomeUnknown, send } from '..';
import { signedOut, useUid } from '../../redux/session';
import { forgetPrivateData } from '../cache';

/** Gives { uid, email, name, isRegistered }, or null if the user backed out. */
export async function signInWithGoogle(requestIdToken) {
  refuseUnless(onlineManager.isOnline(), 'offline');
  try {
    const idToken = await requestIdToken();
    if (!idToken) return null;
    const { user } = await send(() =>
      signInWithCredential(client.auth, GoogleAuthProvider.credential(idToken)),
    );
    const profile = await send(() =>
      getDocFromServer(documentAt('users', user.uid)),
    );
    return {
      uid: user.uid,
      email: user.email,
      name: user.displayName,
      isRegistered: profile.exists(),
    };
  } catch (error) {
    throw isOutcomeUnknown(error) ? new Refusal('offline') : error;
  }
}

export const registerUser = profile => call('registerUser', profile);

export const endSession = () => signOut(client.auth);

/** Ends the app's session when Firebase's ends, whatever the cause. */
export function useAuthWatch() {
  const dispatch = useDispatch();
  const uid = useUid();
  useEffect(
    () =>
      onAuthStateChanged(client.auth, user => {
        if (!uid || user?.uid === uid) return;
        dispatch(signedOut());
        forgetPrivateData();
      }),
    [dispatch, uid],
  );
}
