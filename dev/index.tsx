// Development entry point, for Expo Go and the browser preview.
import { App } from '@/root/App';
import { deviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/types';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { getDevApiUrl } from './apiUrl';
import { browserServices } from './browserServices';
import { fakeBillingService } from './fakeStore/fakeBillingService';
import { FakeStoreOverlay } from './fakeStore/FakeStoreOverlay';
import { fetchAndRecordCode, SignInCodeBanner } from './SignInCodeBanner';

const services: Services = {
  ...(Platform.OS === 'web' ? browserServices : deviceServices),
  apiUrl: getDevApiUrl(),
  fetch: fetchAndRecordCode,
  billing: fakeBillingService,
  crashReporter: {
    reportError: (error) => console.error(error),
    recordScanFailure: (reasonCode) => console.info(`Scan failed: ${reasonCode}`),
  },
};

function DevApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <SignInCodeBanner />
      <FakeStoreOverlay />
    </>
  );
}

registerRootComponent(DevApp);
