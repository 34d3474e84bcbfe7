import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { interrupted } from '../redux/interrupted';

/** Opens sign-in, which afterwards returns to `action`: bid, buy, watch or sell. */
export function useSignInFirst() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (action, listingId) => {
    dispatch(interrupted({ action, listingId }));
    navigation.navigate('SignIn');
  };
}
