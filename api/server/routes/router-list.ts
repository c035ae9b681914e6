import type { Router } from 'express';
import type { ServerContext } from '../context';
import { contentRouter } from './content';
import { healthRouter } from './health';

export const ROUTERS: ((context: ServerContext) => Router)[] = [
  // In the order that they are tried.
  contentRouter,
  healthRouter,
];
