import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';

import { withoutContent } from './without-content';

interface Hermes {
  enablePromiseRejectionTracker?: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }) => void;
}

let firebase: { sdk: typeof CrashlyticsModule; client: CrashlyticsModule.Crashlytics } | null = null;

export function reportError(error: unknown): void {
  firebase?.sdk.recordError(firebase.client, withoutContent(error));
}

export function setReportedUser(userId: string | null): void {
  void firebase?.sdk.setUserId(firebase.client, userId ?? '');
}

/** Does nothing in development, or in a build that was made without Firebase's file. */
export function startCrashReports(): void {
  if (__DEV__ || firebase || !TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- only a build with the native module may load it
  const sdk = require('@react-native-firebase/crashlytics') as typeof CrashlyticsModule;
  firebase = { sdk, client: sdk.getCrashlytics() };

  // The library has just installed a handler that sends messages as they are, and ends the app on any error.
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (isFatal) reportCrash(withoutContent(error), true);
    else reportError(error);
  });

  // The library tracks rejections only in a Promise polyfill, which Hermes does not use.
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(reason),
  });
}
