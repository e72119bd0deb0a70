import { createContext, use, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import type { Services } from '../services/createServices';
import { startServices } from '../services/startServices';

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode {
  useEffect(() => startServices(services), [services]);
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider');
  return services;
}
