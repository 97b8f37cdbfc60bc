import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './types';

const SCAN_CATEGORY = 'scan';

export function createSentryReporter(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    beforeBreadcrumb: (breadcrumb) => (breadcrumb.category === SCAN_CATEGORY ? breadcrumb : null),
  });
  return {
    reportError: (error) => Sentry.captureException(error),
    recordScanFailure: (reasonCode) => Sentry.addBreadcrumb({ category: SCAN_CATEGORY, message: reasonCode }),
  };
}
