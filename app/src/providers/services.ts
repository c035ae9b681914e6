import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Engine } from '../engine/create-engine';
import type { DeviceServices } from '../services/device-services';

export type EngineState =
  | { status: 'opening' }
  | { status: 'failed'; retry: () => void }
  | { status: 'open'; engine: Engine; queryClient: QueryClient };

export interface EngineLoader {
  state: EngineState;
  /** The first call opens the engine. After a failure, it stays pending until a `retry` succeeds. */
  loadEngine: () => Promise<Engine>;
}

export const DeviceContext = createContext<DeviceServices | null>(null);
export const EngineLoaderContext = createContext<EngineLoader | null>(null);
export const EngineContext = createContext<Engine | null>(null);

export function useDevice(): DeviceServices {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice must be called inside AppProviders');
  return device;
}

export function useEngineLoader(): EngineLoader {
  const loader = use(EngineLoaderContext);
  if (!loader) throw new Error('useEngineLoader must be called inside AppProviders');
  return loader;
}

export function useEngine(): Engine {
  const engine = use(EngineContext);
  if (!engine) throw new Error('useEngine must be called inside an EngineBoundary');
  return engine;
}

/** For components outside an `EngineBoundary`. Null until the engine is open. */
export function useOptionalEngine(): Engine | null {
  const { state } = useEngineLoader();
  return state.status === 'open' ? state.engine : null;
}
