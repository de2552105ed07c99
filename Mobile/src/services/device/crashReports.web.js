// Crashlytics has no web version.
export function startCrashReports() {}
export function setCrashReportMember() {}
export function reportCrash() {}
