import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/root/App';
import { createStoreBillingService } from '@/services/billing/storeBillingService';
import { createSentryReporter } from '@/services/crash/sentryReporter';
import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';

import { storeBillingModule } from './modules/store-billing';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

const services: Services = {
  ...deviceServices,
  apiUrl,
  fetch,
  billing: createStoreBillingService(storeBillingModule),
  crashReporter: createSentryReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
};

registerRootComponent(() => createElement(App, { services }));
