import { orderBy, query, where } from 'firebase/firestore';
import { call, collectionAt, documentAt } from '..';
import { useUid } from '../../redux/session';
import { privateKey } from '../cache';
import { useLive, useLiveList } from '../live';

export function useOrder(id) {
  const uid = useUid();
  return useLive(privateKey(uid, 'order', id), () => documentAt('orders', id), {
    enabled: Boolean(uid && id),
  });
}

/** `role` is 'buyer' or 'seller'. */
export function useOrders(role, statuses) {
  const uid = useUid();
  return useLiveList(privateKey(uid, 'orders', role, statuses), () =>
    query(
      collectionAt('orders'),
      where(`${role}Id`, '==', uid),
      where('status', 'in', statuses),
      orderBy('updatedAt', 'desc'),
    ),
  );
}

export const buyNow = purchase => call('buyNow', purchase);
export const completeCheckout = choice => call('completeCheckout', choice);
export const setPaymentDetails = details => call('setPaymentDetails', details);
export const advanceOrder = (orderId, step) =>
  call('advanceOrder', { orderId, step });
