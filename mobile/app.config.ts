import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { APP_NAME } from '../domain/src/brand';
import { PALETTES } from './src/theme/tokens';

const APP_ID = process.env.APP_ID ?? 'au.com.movematch.app';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const androidMapsKey = process.env.ANDROID_MAPS_KEY;
const apiUrl = process.env.API_URL?.trim().replace(/\/+$/, '') || undefined;

// Xcode and Gradle run this command to put the JavaScript into a release build.
const isStoreBuild = process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';
if (isStoreBuild && !apiUrl?.startsWith('https://'))
  throw new Error("A release build needs the server's address. Put API_URL=https://... in mobile/.env.");

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'movematch',
  scheme: 'movematch',
  version: '1.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PALETTES.light.action,
  ios: { bundleIdentifier: APP_ID, buildNumber: BUILD_NUMBER, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PALETTES.light.brand },
    // A backup would copy chats off the phone, out of reach of sign-out and deletion.
    allowBackup: false,
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'VIBRATE', 'ACCESS_WIFI_STATE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'en-AU' },
  experiments: { typedRoutes: true, reactCompiler: true },
  plugins: [
    'expo-router',
    // Without scenes, an app that is built with Xcode 27 stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    'expo-image',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: PALETTES.light.page,
        dark: { backgroundColor: PALETTES.dark.page },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: `${APP_NAME} uses the photos you choose to show your home to the members you match with.`,
        cameraPermission: `${APP_NAME} uses the camera to photograph your ID and take a selfie. Only our staff see them.`,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: `${APP_NAME} uses your location to suggest nearby suburbs. It never leaves your phone.`,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  extra: {
    apiUrl,
    devServerPort: process.env.PORT ?? '3000',
    hasAndroidMapsKey: Boolean(androidMapsKey),
  },
};

export default config;
