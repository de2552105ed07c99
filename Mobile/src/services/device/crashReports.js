import { Refusal } from '@clothing-rental/rules/refusal';

let firebase = null;
let crashlytics = null;

// Crashlytics watches a Promise polyfill, which Hermes does not use.
function reportUnhandledRejections() {
  globalThis.HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    // A refusal is no fault of the app, and its message can quote what was typed.
    onUnhandled: (_id, error) => !(error instanceof Refusal) && reportCrash(error),
  });
}

/**
 * Crashlytics installs its own handler for thrown errors when it starts. firebase.json stops it
 * from passing them on to React Native, whose native crash would be a second report.
 */
export function startCrashReports() {
  try {
    // Importing it throws in a build without Firebase's native module, such as Expo Go.
    firebase = require('@react-native-firebase/crashlytics');
    crashlytics = firebase.getCrashlytics();
  } catch {
    return;
  }
  // In development, React Native's own tracker shows them on screen.
  if (!__DEV__) reportUnhandledRejections();
}

/** A report identifies the member only by id. */
export function setCrashReportMember(memberId) {
  if (crashlytics) firebase.setUserId(crashlytics, memberId ?? '').catch(() => {});
}

export function reportCrash(error) {
  if (crashlytics) firebase.recordError(crashlytics, error);
}
