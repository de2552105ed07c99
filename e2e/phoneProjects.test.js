// Generates the iOS and Android projects in a scratch copy, and reads them. Nothing is compiled.
import assert from 'node:assert/strict';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { MOBILE, ROOT } from '../scripts/setup.js';
import { runExpo } from '../testing/appSizes.js';

const AUTOLINKING = path.join(ROOT, 'node_modules/expo/bin/autolinking');
const INPUTS = [
  'package.json',
  'app.config.js',
  'firebaseFiles.js',
  'react-native.config.js',
  'assets',
  'src/theme',
];

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/ClothingRental/Info.plist';
const APP_DELEGATE = 'ios/ClothingRental/AppDelegate.swift';

const PLACEHOLDERS = {
  'google-services.json': '{ "project_info": { "project_id": "placeholder" } }',
  'GoogleService-Info.plist': `<?xml version="1.0" encoding="UTF-8"?>
    <plist version="1.0"><dict><key>PROJECT_ID</key><string>placeholder</string></dict></plist>`,
};

async function prebuild(context, extraFiles = {}) {
  const scratch = mkdtempSync(path.join(os.tmpdir(), 'prebuild-'));
  context.after(() => rmSync(scratch, { recursive: true }));
  const cwd = path.join(scratch, 'Mobile');
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'));
  for (const input of INPUTS)
    cpSync(path.join(MOBILE, input), path.join(cwd, input), { recursive: true });
  for (const [name, text] of Object.entries(extraFiles)) writeFileSync(path.join(cwd, name), text);
  await runExpo(['prebuild', '--no-install'], { cwd });

  async function linkedFirebase(platform) {
    const args = ['react-native-config', '--json', '--platform', platform];
    const { dependencies } = JSON.parse(await runExpo(args, { cwd, program: AUTOLINKING }));
    assert.ok('react-native-screens' in dependencies);
    return Object.keys(dependencies).filter((name) => name.includes('firebase'));
  }

  return {
    linkedFirebase,
    has: (file) => existsSync(path.join(cwd, file)),
    read: (file) => readFileSync(path.join(cwd, file), 'utf8'),
  };
}

const allOf = (pattern, text) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

// Built with Xcode 27, an app that makes its own window stops at launch.
function assertStartsInScene(read) {
  assert.match(read(INFO_PLIST), /UIApplicationSceneManifest/);
  assert.match(
    read(INFO_PLIST),
    /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
  );
  assert.match(read(APP_DELEGATE), /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(read(APP_DELEGATE), /UIWindow\(|startReactNative/);
}

test('the project takes the versions of Node that React Native takes', () => {
  const enginesOf = (folder) => JSON.parse(readFileSync(path.join(folder, 'package.json'))).engines;
  assert.equal(enginesOf(ROOT).node, enginesOf(path.join(ROOT, 'node_modules/react-native')).node);
});

test('the steps for Expo Go include the sign-in that an iPhone needs', () => {
  const guide = readFileSync(path.join(ROOT, 'docs/phone.md'), 'utf8');
  const [steps] = guide.match(/^## Expo Go$.*?^## /ms);
  assert.match(steps, /npx expo login/);
  assert.match(steps, /same\s+account/);
});

test('without Firebase’s files, the projects', async (context) => {
  const { has, read, linkedFirebase } = await prebuild(context);

  await context.test('leave Firebase out', async () => {
    assert.deepEqual([await linkedFirebase('ios'), await linkedFirebase('android')], [[], []]);
    for (const file of ['android/app/build.gradle', 'ios/Podfile', APP_DELEGATE]) {
      assert.doesNotMatch(read(file), /firebase|google-services/i);
    }
  });

  await context.test('start in a scene on iOS', () => assertStartsInScene(read));

  await context.test('ask for no permission that the app does not use', () => {
    const kept = /android\.permission\.(\w+)"(?! tools:node="remove")/g;
    assert.deepEqual(allOf(kept, read(MANIFEST)), [
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    // The development launcher asks for the local network, and a release build strips that.
    assert.deepEqual(allOf(/NS(\w+)UsageDescription/g, read(INFO_PLIST)), [
      'Camera',
      'LocalNetwork',
      'PhotoLibrary',
    ]);
    assert.doesNotMatch(read(INFO_PLIST), /Allow \$\(PRODUCT_NAME\)/);
  });

  await context.test('allow plain HTTP only for development', () => {
    assert.doesNotMatch(read(MANIFEST), /usesCleartextTraffic/);
    assert.match(read('android/app/src/debug/AndroidManifest.xml'), /usesCleartextTraffic="true"/);
    assert.match(read(INFO_PLIST), /NSAllowsArbitraryLoads<\/key>\s*<false/);
    assert.match(read(INFO_PLIST), /NSAllowsLocalNetworking<\/key>\s*<true/);
  });

  await context.test('take the app’s links, and keep its token out of backups', () => {
    assert.match(read(MANIFEST), /android:scheme="clothingrental"/);
    assert.match(read(INFO_PLIST), /<string>clothingrental<\/string>/);
    assert.match(read(MANIFEST), /secure_store_data_extraction_rules/);
  });

  await context.test('have the themed icons and the dark splash screen', () => {
    const res = 'android/app/src/main/res';
    const images = 'ios/ClothingRental/Images.xcassets';
    assert.match(read(`${res}/mipmap-anydpi-v26/ic_launcher.xml`), /<monochrome/);
    assert.ok(has(`${res}/drawable-night-xxhdpi/splashscreen_logo.png`));
    assert.match(read(`${images}/AppIcon.appiconset/Contents.json`), /"dark"/);
    assert.match(read(`${images}/SplashScreenBackground.colorset/Contents.json`), /"dark"/);
  });
});

test('with Firebase’s files, both projects link and start Crashlytics', async (context) => {
  const { has, read, linkedFirebase } = await prebuild(context, PLACEHOLDERS);
  const packages = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
  assert.deepEqual(await linkedFirebase('android'), packages);
  assert.ok(has('android/app/google-services.json'));
  assert.match(read('android/app/build.gradle'), /com\.google\.gms\.google-services/);
  assert.match(read('android/app/build.gradle'), /com\.google\.firebase\.crashlytics/);

  assert.deepEqual(await linkedFirebase('ios'), packages);
  assert.ok(has('ios/ClothingRental/GoogleService-Info.plist'));
  assert.match(read(APP_DELEGATE), /FirebaseApp\.configure\(\)/);
  assert.match(read('ios/Podfile'), /\$RNFirebaseDisableSPM = true/);
  assert.equal(JSON.parse(read('ios/Podfile.properties.json'))['ios.useFrameworks'], 'static');
  assertStartsInScene(read);
});
