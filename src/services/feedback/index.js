import { orderBy, query, where } from 'firebase/firestore';
import { call, collectionAt } from '..';
import { useUid } from '../../redux/session';
import { privateKey } from '../cache';
import { useLive, useLiveList } from '../live';

export const useFeedbackFor = userId =>
  useLiveList(['feedback', userId], () =>
    query(
      collectionAt('feedback'),
      where('toUserId', '==', userId),
      where('status', '==', 'visible'),
      orderBy('createdAt', 'desc'),
    ),
  );

export function useIncomingRequests() {
  const uid = useUid();
  return useLiveList(privateKey(uid, 'incomingRequests'), () =>
    query(
      collectionAt('withdrawalRequests'),
      where('giverId', '==', uid),
      where('status', '==', 'pending'),
      orderBy('createdAt', 'desc'),
    ),
  );
}

/** A list of one or none: the rules cannot allow reading a document that does not exist yet. */
export function useOwnRequest(feedbackId) {
  const uid = useUid();
  return useLive(privateKey(uid, 'ownRequest', feedbackId), () =>
    query(
      collectionAt('withdrawalRequests'),
      where('requesterId', '==', uid),
      where('feedbackId', '==', feedbackId),
    ),
  );
}

export const leaveFeedback = feedback => call('leaveFeedback', feedback);
export const requestWithdrawal = request => call('requestWithdrawal', request);
export const answerWithdrawal = answer => call('answerWithdrawal', answer);
