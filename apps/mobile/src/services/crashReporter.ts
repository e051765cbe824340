export interface CrashReporter {
  /** Records a non-fatal error. Its message must hold no learner content. It never throws. */
  recordError(error: unknown): void;
}

export function createCrashReporter(): CrashReporter {
  return { recordError: (error) => console.error(error) };
}
