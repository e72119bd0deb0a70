import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { startCrashReporting } from './startCrashReporting';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn(), recordError: jest.fn() }));

const firebaseHandler = jest.fn();
const trackRejections = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra.crashReports = true;
  globalThis.HermesInternal = { enablePromiseRejectionTracker: trackRejections };
  getCrashlytics.mockImplementation(() => {
    ErrorUtils.setGlobalHandler(firebaseHandler);
    return { isCrashlyticsCollectionEnabled: true };
  });
});

it('leaves Firebase alone in a build without its files', () => {
  Constants.expoConfig.extra.crashReports = false;
  expect(startCrashReporting()).toBeNull();
  expect(getCrashlytics).not.toHaveBeenCalled();
});

it('records handled errors', () => {
  const error = new Error('render_failed');
  startCrashReporting()(error);
  expect(recordError).toHaveBeenCalledWith(expect.anything(), error);
});

it("strips an uncaught error's message before Firebase's handler sees it", () => {
  startCrashReporting();
  ErrorUtils.getGlobalHandler()(new RangeError('rue Colbert'), true);
  const [error, isFatal] = firebaseHandler.mock.lastCall;
  expect([error.message, isFatal]).toEqual(['uncaught_error (RangeError)', true]);
  expect(error.stack).not.toContain('Colbert');
});

it('records an unhandled rejection without its reason', () => {
  startCrashReporting();
  trackRejections.mock.lastCall[0].onUnhandled(1, 'rue Colbert');
  expect(recordError.mock.lastCall[1].message).toBe('unhandled_rejection');
});
