import { fileURLToPath } from 'node:url';

// This file and the built bundles both sit one folder below api/, so the path holds for either.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../db/migrations', import.meta.url));
