const firebaseFiles = require('./firebaseFiles');

const APP_ID = process.env.APP_ID ?? 'com.example.clothingrental';
const LAVENDER = '#6B6593';

const firebasePlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
];

module.exports = {
  name: 'Clothing Rental',
  slug: 'clothing-rental',
  scheme: 'clothingrental',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, googleServicesFile: firebaseFiles?.ios },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: LAVENDER },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: LAVENDER },
  plugins: [
    'expo-font',
    'expo-image',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: LAVENDER },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose photos of your outfits to share as Looks.',
        cameraPermission: 'Take photos of your outfits to share as Looks.',
        microphonePermission: false,
      },
    ],
    ...(firebaseFiles ? firebasePlugins : []),
  ],
};
