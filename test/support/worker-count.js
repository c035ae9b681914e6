import { availableParallelism } from 'node:os';

// Three workers' servers peak at about 60 connections, and PostgreSQL's default limit is 100.
const MAX_WORKER_COUNT = 3;

export const WORKER_COUNT =
  Number(process.env.TEST_WORKER_COUNT) || Math.min(availableParallelism(), MAX_WORKER_COUNT);
