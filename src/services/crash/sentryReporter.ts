import * as Sentry from '@sentry/react-native';

import { SCAN_CATEGORY, scrubBreadcrumb, scrubEvent } from './scrubEvent';
import type { CrashReporter } from './types';
import { APP_VERSION, BUILD_NUMBER } from '../release';

/** Without a `dsn` the reporter does nothing. */
export function createSentryReporter(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    release: `leklek@${APP_VERSION}`,
    dist: BUILD_NUMBER,
    // The native SDKs bypass beforeSend, and their events hold exception messages, URLs and device ids.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: (event, hint) => {
      hint.attachments = [];
      return scrubEvent(event, hint.originalException);
    },
  });
  return {
    reportError: (error) => Sentry.captureException(error),
    recordScanFailure: (reasonCode) => Sentry.addBreadcrumb({ category: SCAN_CATEGORY, message: reasonCode }),
  };
}
