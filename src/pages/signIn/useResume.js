import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { useErrorToast } from '../../components/Toasts';
import { interrupted } from '../../redux/interrupted';
import { signedIn } from '../../redux/session';
import { useListing } from '../../services/listings';
import { addWatch } from '../../services/watches';

/** Leaves sign-in for the interrupted action. A bid or purchase is opened, never sent. */
export function useResume() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { action, listingId: id } = useSelector(state => state.interrupted);
  const sellerId = useListing(id).data?.sellerId;

  return user => {
    dispatch(interrupted({}));
    if (user) dispatch(signedIn(user));
    const next = user && user.uid !== sellerId && action;

    if (next === 'watch') addWatch(user.uid, id).catch(showError);
    if (next === 'bid') navigation.popTo('Item', { id, sheet: 'bid' });
    else if (next === 'buy') navigation.replace('Buy', { id });
    else if (next === 'sell') navigation.replace('Sell', { id: uuid() });
    else navigation.goBack();
  };
}
