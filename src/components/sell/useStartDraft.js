import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { v4 as uuid } from 'uuid';
import { selectDrafts } from '../../redux/drafts';
import { useSignInFirst } from '../useSignInFirst';

/** Opens the Sell steps: blank, or to `edit`, `relist` or sell something `similar` to a listing. */
export function useStartDraft() {
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  const store = useStore();

  return (purpose, from) => {
    const state = store.getState();
    if (!state.session.uid) return signInFirst('sell');
    const begun =
      purpose === 'edit' &&
      selectDrafts(state).find(({ editOf }) => editOf?.id === from);
    navigation.navigate(
      'Sell',
      begun ? { id: begun.id } : { id: uuid(), ...(from && { purpose, from }) },
    );
  };
}
