import { createContext, use } from 'react';
import type { Engine } from '../engine/create-engine';
import type { DeviceServices } from '../services/device-services';

export const ServicesContext = createContext<{ device: DeviceServices; engine: Engine } | null>(
  null,
);

function useServices() {
  const services = use(ServicesContext);
  if (!services) throw new Error('This component must be inside AppProviders');
  return services;
}

export const useDevice = () => useServices().device;
export const useEngine = () => useServices().engine;
