import { setDoc } from 'firebase/firestore';
import { call, client, documentAt, send } from '..';
import { useUid } from '../../redux/session';
import { privateKey } from '../cache';
import { useLive } from '../live';

const privateDocument = (uid, name) =>
  documentAt('users', uid, 'private', name);

function usePrivate(name) {
  const uid = useUid();
  return useLive(privateKey(uid, name), () => privateDocument(uid, name), {
    enabled: Boolean(uid),
  });
}

const saver = name => fields =>
  send(async () => {
    await client.auth.authStateReady();
    await setDoc(privateDocument(client.auth.currentUser.uid, name), fields, {
      merge: true,
    });
  });

export const useSettings = () => usePrivate('settings');
export const useSavedPaymentDetails = () => usePrivate('payment');
export const useSavedAddress = () => usePrivate('address');

export const saveSettings = saver('settings');
export const savePaymentDetails = saver('payment');
export const saveAddress = saver('address');

export const deleteAccount = () => call('deleteAccount');
