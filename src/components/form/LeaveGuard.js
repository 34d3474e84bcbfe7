import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { DiscardSheet } from '../modals/ConfirmSheet';

/** Asks before a screen with unsaved changes is left, and leaves it once they are `saved`. */
export function LeaveGuard({ saved }) {
  const navigation = useNavigation();
  const { dirty } = useFormikContext();
  const [blocked, setBlocked] = useState(null);
  usePreventRemove(dirty && !saved, ({ data }) => setBlocked(data.action));
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  if (!blocked) return null;
  return (
    <DiscardSheet
      onDiscard={() => navigation.dispatch(blocked)}
      onClose={() => setBlocked(null)}
    />
  );
}
