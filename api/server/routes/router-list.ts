import type { Router } from 'express';
import type { ServerContext } from '../context';
import { authRouter } from './auth';
import { contentRouter } from './content';
import { docsRouter } from './docs';
import { exportRouter } from './export';
import { healthRouter } from './health';
import { meRouter } from './me';
import { photosRouter } from './photos';
import { reportsRouter } from './reports';

export const ROUTERS: ((context: ServerContext) => Router)[] = [
  // In the order that they are tried.
  reportsRouter,
  photosRouter,
  authRouter,
  meRouter,
  contentRouter,
  exportRouter,
  healthRouter,
  docsRouter,
];
