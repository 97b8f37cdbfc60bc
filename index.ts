import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/root/App';
import { createSentryReporter } from '@/services/crash/sentryReporter';
import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

const services: Services = {
  ...deviceServices,
  apiUrl,
  fetch,
  crashReporter: createSentryReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
};

registerRootComponent(() => createElement(App, { services }));
