export interface CrashReporter {
  reportError: (error: unknown) => void;
  /** `reasonCode` is an error or failure code, never text from the user or the page. */
  recordScanFailure: (reasonCode: string) => void;
}
