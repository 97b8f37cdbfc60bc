import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';

import { type ApiClient, createApiClient } from './api/client';
import type { Services } from './types';

export type AppServices = Services & { api: ApiClient };

const ServicesContext = createContext<AppServices | null>(null);

export function ServicesProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  const appServices = useMemo(() => ({ ...services, api: createApiClient(services) }), [services]);
  return <ServicesContext value={appServices}>{children}</ServicesContext>;
}

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesProvider ancestor');
  }
  return services;
}
