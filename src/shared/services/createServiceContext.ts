import { createContext, use, type Context } from 'react';

/** Returns a context and the hook that reads it. */
export function createServiceContext<Service>(
  serviceName: string,
): [Context<Service | null>, () => Service] {
  const ServiceContext = createContext<Service | null>(null);

  function useService(): Service {
    const service = use(ServiceContext);
    if (!service) throw new Error(`No provider is mounted for serviceName=${serviceName}`);
    return service;
  }

  return [ServiceContext, useService];
}
