const APP_ID = 'se.klubbslag.app';
const PURPLE = '#5a2d82';

export default {
  name: 'Klubbslag',
  slug: 'klubbslag',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  // The second scheme is where Google's sign-in returns to.
  scheme: ['klubbslag', APP_ID],
  icon: './src/assets/icon.png',
  locales: {
    sv: './src/locales/sv/native.json',
    en: './src/locales/en/native.json',
  },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // iOS needs the keys here; what it shows comes from `locales`.
      NSCameraUsageDescription:
        'Klubbslag uses the camera to photograph what you sell.',
      NSPhotoLibraryUsageDescription:
        'Klubbslag uses the photos you choose for your listings and your profile.',
    },
  },
  android: {
    package: APP_ID,
    permissions: ['android.permission.CAMERA'],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './src/assets/gavel.png',
      backgroundColor: PURPLE,
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-image',
    'expo-web-browser',
    ['expo-localization', { supportedLocales: ['sv', 'en'] }],
    [
      'expo-notifications',
      {
        icon: './src/assets/gavel.png',
        color: PURPLE,
        defaultChannel: 'trades',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './src/assets/gavel.png',
        imageWidth: 220,
        backgroundColor: PURPLE,
      },
    ],
    ['react-native-permissions', { iosPermissions: ['Camera'] }],
  ],
};
