import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { CrashGuard } from './components/CrashGuard';
import { linking } from './navigations/linking';
import { PushListener } from './navigations/PushListener';
import { RootStack } from './navigations/RootStack';
import { useAuthWatch } from './services/auth';
import { useClockSync } from './services/clock';
import { useConnectionWatch } from './services/connection';
import { useNavigationTheme } from './styles/theme';
import { WORDMARK_FONT } from './styles/type';

SplashScreen.preventAutoHideAsync();

export default function Klubbslag() {
  const [fontsLoaded, fontError] = useFonts({
    [WORDMARK_FONT]: Nunito_800ExtraBold,
  });
  const stateLoaded = useSelector(state => state.storage.loaded);
  const cacheLoading = useIsRestoring();
  const theme = useNavigationTheme();
  const [canNavigate, setCanNavigate] = useState(false);
  useConnectionWatch();
  useAuthWatch();
  useClockSync();

  if (!stateLoaded || cacheLoading || !(fontsLoaded || fontError)) return null;

  const onReady = () => {
    setCanNavigate(true);
    SplashScreen.hide();
  };
  return (
    <CrashGuard>
      <NavigationContainer linking={linking} theme={theme} onReady={onReady}>
        <StatusBar style="auto" />
        <RootStack />
        {canNavigate && <PushListener />}
      </NavigationContainer>
    </CrashGuard>
  );
}
