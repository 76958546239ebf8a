// docs/phone-app.md describes these settings.
const { ROADTILL_APP_ID, ROADTILL_SERVER_URL, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } = process.env;

const APP_ID = ROADTILL_APP_ID || 'app.roadtill';
const BRAND_GREEN = '#16A34A';
const DARK_PAGE = '#0C1410';

export default {
  name: 'Roadtill',
  slug: 'roadtill',
  scheme: 'roadtill',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_GREEN,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A restored backup would bring back an old queue and reuse this device's TMP numbers.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_GREEN,
    },
    // Expo's template asks for these. Files go through the system's pickers, which need no permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Roadtill records where you check in, and checks that you are at the shop when you sell, collect or take a return.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: 'Roadtill does not read motion data.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 150,
        backgroundColor: BRAND_GREEN,
        dark: { backgroundColor: DARK_PAGE },
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
    ],
    ['./plugins/withAsyncStorageSize.cjs', { megabytes: 512 }],
  ],
  extra: {
    defaultServerUrl: ROADTILL_SERVER_URL ?? '',
    hasGoogleMapsKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  },
};
