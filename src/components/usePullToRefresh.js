import { useMutation } from '@tanstack/react-query';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../services/connection';
import { useColors } from '../styles/theme';

/** A list's `refreshControl`. It spins only for the user's own pull. */
export function usePullToRefresh(refresh) {
  const { primary } = useColors();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useMutation({ mutationFn: refresh });
  return (
    <RefreshControl
      refreshing={isPending && isOnline}
      onRefresh={mutate}
      tintColor={primary}
      colors={[primary]}
    />
  );
}
