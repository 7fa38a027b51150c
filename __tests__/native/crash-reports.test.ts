import { TurboModuleRegistry } from 'react-native';

const mockSent: Error[] = [];
const mockCrashes: Error[] = [];
const mockSdk = {
  // As the library does, on first use.
  getCrashlytics: jest.fn(() => ErrorUtils.setGlobalHandler((error) => void mockCrashes.push(error))),
  recordError: (_client: unknown, error: Error) => mockSent.push(error),
  setUserId: jest.fn(),
};
jest.mock('@react-native-firebase/crashlytics', () => mockSdk);

const { reportError, setReportedUser, startCrashReports } = jest.requireActual(
  '@/services/crash/crash-reports.adapter',
);

test('a release build reports only with Firebase linked, and then without content', () => {
  const tracker = jest.fn();
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker: tracker } });
  const linked = jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(null);
  startCrashReports();
  reportError(new Error('Oat flakes'));
  expect(mockSdk.getCrashlytics).not.toHaveBeenCalled();
  expect(mockSent).toEqual([]);

  linked.mockReturnValue({});
  startCrashReports();
  setReportedUser('user-1');
  reportError(new RangeError('Oat flakes'));
  ErrorUtils.getGlobalHandler()(new SyntaxError('Oat flakes'), false);
  tracker.mock.calls[0][0].onUnhandled(1, 'Oat flakes');
  ErrorUtils.getGlobalHandler()(new TypeError('Oat flakes'), true);
  Object.assign(globalThis, { __DEV__: true });

  expect(mockSdk.setUserId.mock.calls[0][1]).toBe('user-1');
  expect(mockSent.map(({ message }) => message)).toEqual(['RangeError', 'SyntaxError', 'Error']);
  expect(mockCrashes.map(({ message }) => message)).toEqual(['TypeError']);
  expect(mockCrashes[0]!.stack).toContain('crash-reports.test.ts');
  expect([...mockSent, ...mockCrashes].map(({ stack }) => stack).join()).not.toContain('Oat');
});
