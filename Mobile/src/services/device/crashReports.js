let firebase = null;
let crashlytics = null;

/** Crashlytics installs its own handler for unhandled errors when it starts. */
export function startCrashReports() {
  try {
    // Importing it throws in a build without Firebase's native module, such as Expo Go.
    firebase = require('@react-native-firebase/crashlytics');
    crashlytics = firebase.getCrashlytics();
  } catch {
    crashlytics = null;
  }
}

/** The member's id is all that a report says about her. */
export function setCrashReportMember(memberId) {
  if (crashlytics) firebase.setUserId(crashlytics, memberId ?? '').catch(() => {});
}

export function reportCrash(error) {
  if (crashlytics) firebase.recordError(crashlytics, error);
}
