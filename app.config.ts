import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { firebaseFiles } from './scripts/firebase-files';

const BRAND_BLUE = '#005BFF';
const PAGE_COLOUR = '#F8FAFC';

/** The scanner's plugin and the picker's write the same two texts, so both are given them. */
const CAPTURE_PERMISSIONS = {
  cameraPermission:
    'The camera scans barcodes, and takes the photos and videos of shelves and products that you attach.',
  microphonePermission: 'The microphone records the sound of the videos that you attach.',
};

const appId = process.env.APP_ID ?? 'com.example.planogram';
const build = Number(process.env.APP_BUILD ?? 1);
const firebase = firebaseFiles();

/** These plugins stop a prebuild whose platform has no Firebase file. */
const firebasePlugins: ExpoConfig['plugins'] = [
  // Firebase's Swift packages cannot be linked statically, as Expo's modules are. Its pods can.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

export default {
  name: process.env.APP_NAME ?? 'Planogram',
  slug: 'planogram',
  scheme: 'planogram',
  version,
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE_COLOUR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(build),
    supportsTablet: true,
    googleServicesFile: firebase.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: build,
    googleServicesFile: firebase.android,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: BRAND_BLUE,
    },
    // The project template asks for it, and nothing here draws over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-dev-client',
    'expo-sqlite',
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', CAPTURE_PERMISSIONS],
    [
      'expo-image-picker',
      {
        ...CAPTURE_PERMISSIONS,
        photosPermission: 'Your library is opened so that you can choose photos and videos to attach.',
      },
    ],
    ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
    ['expo-splash-screen', { image: './assets/icon-foreground.png', imageWidth: 200, backgroundColor: BRAND_BLUE }],
    [
      'expo-build-properties',
      {
        // The manifest of debug builds overrides this, so they still reach a server on the desk.
        android: { usesCleartextTraffic: false },
        ios: {
          // Built with Xcode 27, an app without scenes crashes at launch.
          enableSceneSupport: true,
          ...(firebase.ios && { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }),
        },
      },
    ],
    ...(firebase.ios || firebase.android ? firebasePlugins : []),
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
} satisfies ExpoConfig;
