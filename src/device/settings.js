import { Platform } from 'react-native';

// Expo fills in only variables that are spelled out in full.
const given = () => ({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID:
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID:
    process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
});

function setting(name) {
  const value = given()[name];
  if (!value)
    throw new Error(
      `This build lacks the setting ${name}. Copy .env.example to .env, fill it in and build again.`,
    );
  return value;
}

export const firebaseSettings = () => ({
  apiKey: setting('EXPO_PUBLIC_FIREBASE_API_KEY'),
  projectId: setting('EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
  appId: setting('EXPO_PUBLIC_FIREBASE_APP_ID'),
});

export const googleClientId = () =>
  setting(`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`);
