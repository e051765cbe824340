import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';

export interface CrashReporter {
  /** Records a non-fatal error. Its message must hold no learner content. */
  recordError(error: unknown): void;
}

interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }): void;
}

/** For a build without Firebase's configuration files. */
export const consoleCrashReporter: CrashReporter = { recordError: (error) => console.error(error) };

/** Also reports uncaught errors and unhandled promise rejections. */
export function createCrashlyticsReporter(): CrashReporter {
  // Evaluating the module throws in a build that does not link Firebase, so it cannot be a static import.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { getCrashlytics, recordError }: typeof CrashlyticsModule = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  // A thrown value that is not an Error could be learner content, so only its type is sent.
  const reportError = (error: unknown): void =>
    recordError(
      crashlytics,
      error instanceof Error ? error : new Error(`Thrown value is not an Error: type=${typeof error}`),
    );
  // Crashlytics tracks only the rejections of a Promise polyfill, which Hermes does not use.
  (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => reportError(error),
  });
  return { recordError: reportError };
}
