const firebaseFiles = require('./firebaseFiles');
const { version } = require('./package.json');
const { DARK, LIGHT } = require('./src/theme/colors.js');

const APP_ID = process.env.APP_ID ?? 'com.example.clothingrental';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';

const MARK = './assets/mark.png';

const firebasePlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];

const firebasePods = {
  useFrameworks: 'static',
  // As frameworks, these two cannot see the headers of React Native's prebuilt core.
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

module.exports = {
  name: 'Clothing Rental',
  slug: 'clothing-rental',
  scheme: 'clothingrental',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: LIGHT.accent,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    googleServicesFile: firebaseFiles?.ios,
    // It uses only the system's TLS and keychain.
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: MARK,
      monochromeImage: MARK,
      backgroundImage: './assets/ground.png',
    },
    googleServicesFile: firebaseFiles?.android,
    // Expo's template asks for these. A debug build's own manifest still has the first.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.VIBRATE'],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: LIGHT.header },
  plugins: [
    'expo-font',
    'expo-image',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: MARK,
        imageWidth: 288,
        backgroundColor: LIGHT.header,
        dark: { image: MARK, backgroundColor: DARK.page },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos for your Looks, your reviews and your profile.',
        cameraPermission: 'Take photos for your Looks, your reviews and your profile.',
        microphonePermission: false,
      },
    ],
    // Built with Xcode 27, an app without scenes stops at launch. Plugins run from last to first,
    // and Firebase's looks for lines of the app delegate that this one removes.
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true, ...(firebaseFiles && firebasePods) } },
    ],
    ...(firebaseFiles ? firebasePlugins : []),
  ],
};
