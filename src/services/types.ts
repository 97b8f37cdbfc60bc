import type { BillingService } from './billing/types';
import type { CrashReporter } from './crash/types';
import type { FileStore } from './files/types';
import type { SecureStorage } from './storage/types';

/** What an entry point hands to `<App>`. */
export interface Services {
  apiUrl: string;
  fetch: typeof fetch;
  secureStorage: SecureStorage;
  files: FileStore;
  billing: BillingService;
  crashReporter: CrashReporter;
  openSystemSettings: () => Promise<void>;
}
