import type { RequestHandler } from 'express';
import { startAlertWarnings } from './alerts/warnings';
import { loadBundledContent } from './content/load-bundle';
import { startOperatorWarning } from './content/operator-warning';
import { closeContext, openContext, type ServerContext, type ServerParts } from './context';
import { createApp } from './http/app';
import { listen } from './http/listen';
import { startWorker } from './jobs/worker';
import { startPhotoMaintenance } from './photos/photo-maintenance';
import type { Settings } from './settings';

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Finishes the requests and jobs in flight first. */
  close: () => Promise<void>;
}

export interface EntryParts extends ServerParts {
  /** Runs ahead of everything else on each request. */
  middleware?: RequestHandler[];
}

export async function startServer(
  settings: Settings,
  { middleware = [], ...parts }: EntryParts,
): Promise<RunningServer> {
  const context = await openContext(settings, parts);
  const closers = [() => closeContext(context)];
  const close = async () => {
    for (const closer of closers.splice(0).reverse()) await closer();
  };

  try {
    await loadBundledContent(context.db);
    const worker = await startWorker(context);
    closers.push(() => worker.stop(), startAlertWarnings(context));
    closers.push(startPhotoMaintenance(context), startOperatorWarning(context));
    const listener = await listen(createApp(context, middleware), settings);
    closers.push(listener.close);
    return { url: listener.url, context, close };
  } catch (error) {
    await close();
    throw error;
  }
}
