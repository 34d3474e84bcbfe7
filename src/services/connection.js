import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { client } from '.';

export const useIsOnline = () =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

/** Tells the queries when the network or the app comes back. */
export function useConnectionWatch() {
  useEffect(() => {
    // Left alone, Firestore would wait out a back-off of up to a minute before it reconnects.
    const stopFollowing = onlineManager.subscribe(online =>
      (online ? enableNetwork : disableNetwork)(client.db),
    );
    onlineManager.setEventListener(setOnline =>
      NetInfo.addEventListener(({ isConnected }) =>
        setOnline(isConnected !== false),
      ),
    );
    const appState = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      stopFollowing();
      appState.remove();
    };
  }, []);
}
