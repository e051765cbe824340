import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';

export interface CrashReporter {
  /** Records a non-fatal error. Its message must hold no learner content. */
  recordError(error: unknown): void;
}

/** For a build without Firebase's configuration files. */
export const consoleCrashReporter: CrashReporter = { recordError: (error) => console.error(error) };

/** Also installs Crashlytics' handler for uncaught errors. */
export function createCrashlyticsReporter(): CrashReporter {
  // Evaluating the module throws in a build that does not link Firebase, so it cannot be a static import.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { getCrashlytics, recordError }: typeof CrashlyticsModule = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  return {
    // A thrown value that is not an Error could be learner content, so only its type is sent.
    recordError: (error) =>
      recordError(
        crashlytics,
        error instanceof Error ? error : new Error(`Thrown value is not an Error: type=${typeof error}`),
      ),
  };
}
