import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const {
  APP_ID = 'org.example.janitorial',
  APP_NAME = 'Janitorial',
  API_URL = 'http://127.0.0.1:8080',
} = process.env;

const BLUE = '#2563EB';
const cameraPermission = `${APP_NAME} uses the camera to add photos to a case.`;
const photosPermission = `${APP_NAME} adds the photos that you choose to a case.`;

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'janitorial',
  scheme: 'janitorial',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  extra: { apiUrl: API_URL },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BLUE,
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  web: { output: 'single', favicon: './public/icon-192.png' },
  plugins: [
    // First, so that it runs after the others.
    './plugins/withNativeLimits',
    ['expo-router', { sitemap: false }],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es', 'sv'] }],
    ['expo-notifications', { icon: './assets/mark.png', color: BLUE }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BLUE }],
    '@react-native-community/datetimepicker',
  ],
};

export default config;
