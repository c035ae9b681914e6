import { startTransition, useState, type PropsWithChildren } from 'react';
import { openEngine, type Engine } from '../src/engine/create-engine';
import { restoreLanguage } from '../src/features/language/language-choice';
import { EngineLoaderContext, useDevice, type EngineState } from '../src/providers/services';
import { restoreSavedContent } from '../src/queries/content';
import { createQueryClient } from '../src/queries/query-client';
import type { DeviceServices } from '../src/services/device-services';

function createLoadEngine(device: DeviceServices, setState: (state: EngineState) => void) {
  async function attemptOpen(onOpen: (engine: Engine) => void) {
    try {
      const engine = await openEngine(device);
      await restoreLanguage(engine);
      const queryClient = createQueryClient(engine);
      // A transition, so that a tap interrupts the render of everything that waited for the engine.
      startTransition(() => setState({ status: 'open', engine, queryClient }));
      onOpen(engine);
    } catch {
      setState({
        status: 'failed',
        retry() {
          setState({ status: 'opening' });
          void attemptOpen(onOpen);
        },
      });
      await restoreSavedContent(device);
    }
  }

  let pendingEngine: Promise<Engine> | undefined;
  return () => (pendingEngine ??= new Promise<Engine>(attemptOpen));
}

/** Renders `children` at once. The engine is not opened until one of them calls `loadEngine`. */
export function EngineProvider({ children }: PropsWithChildren) {
  const device = useDevice();
  const [state, setState] = useState<EngineState>({ status: 'opening' });
  const [loadEngine] = useState(() => createLoadEngine(device, setState));
  return <EngineLoaderContext value={{ state, loadEngine }}>{children}</EngineLoaderContext>;
}
