import settings from '../firebase.json';

const FIREBASE = '@react-native-firebase/crashlytics';

function startWith(firebase) {
  jest.resetModules();
  jest.doMock(FIREBASE, firebase);
  const crashReports = require('../src/services/device/crashReports');
  crashReports.startCrashReports();
  return crashReports;
}

test('without Firebase’s native module, reporting does nothing and the app goes on', () => {
  const { setCrashReportMember, reportCrash } = startWith(() => jest.requireActual(FIREBASE));
  expect(() => setCrashReportMember('a-member')).not.toThrow();
  expect(() => reportCrash(new Error('A fault'))).not.toThrow();
});

test('with it, a report carries the error and the member’s id, which goes at sign-out', () => {
  const crashlytics = {};
  const firebase = {
    getCrashlytics: () => crashlytics,
    setUserId: jest.fn().mockRejectedValue(new Error('Could not send')),
    recordError: jest.fn(),
  };
  const { setCrashReportMember, reportCrash } = startWith(() => firebase);
  const error = new Error('A fault');
  setCrashReportMember('a-member');
  reportCrash(error);
  setCrashReportMember(null);

  expect(firebase.recordError).toHaveBeenCalledWith(crashlytics, error);
  expect(firebase.setUserId.mock.calls.map(([, memberId]) => memberId)).toEqual(['a-member', '']);
});

test('a release reports a rejection that nothing handled, unless it is a refusal', () => {
  const firebase = { getCrashlytics: () => ({}), recordError: jest.fn() };
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
  startWith(() => firebase);
  Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined });

  const { Refusal } = require('@clothing-rental/rules/refusal');
  const [[{ onUnhandled }]] = enablePromiseRejectionTracker.mock.calls;
  const fault = new TypeError('A fault');
  onUnhandled(1, new Refusal('not_found', 'Her own words'));
  onUnhandled(2, fault);
  expect(firebase.recordError.mock.calls.map(([, error]) => error)).toEqual([fault]);
});

test('with our settings, Crashlytics’ own handler reports an uncaught error once', async () => {
  jest.doMock('@react-native-firebase/app', () => ({}));
  const { setGlobalErrorHandler } = require(
    require.resolve(FIREBASE).replace(/index(?=\.\w+$)/, 'handlers'),
  );
  const reports = [];
  const report = (kind) => async () => reports.push(kind);
  const { ErrorUtils } = globalThis;
  const ownHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(report('native crash'));

  const handle = setGlobalErrorHandler({
    isCrashlyticsCollectionEnabled: true,
    isErrorGenerationOnJSCrashEnabled: true,
    isCrashlyticsJavascriptExceptionHandlerChainingEnabled:
      settings['react-native'].crashlytics_javascript_exception_handler_chaining_enabled ?? true,
    setAttribute() {},
    recordErrorPromise: report('error'),
    crashWithStackPromise: report('error, then exit'),
  });
  ErrorUtils.setGlobalHandler(ownHandler);
  await handle(new Error('A fault'), true);
  expect(reports).toEqual(['error, then exit']);
});
