import { fileURLToPath } from 'node:url';

// This file and the built bundles both sit one directory below api/, so the paths hold for either.
export const FONTCONFIG_FILE = fileURLToPath(new URL('../config/fonts.conf', import.meta.url));
export const MIGRATIONS_DIR = fileURLToPath(new URL('../db/migrations', import.meta.url));
export const MARK_FILE = fileURLToPath(new URL('../assets/mark.png', import.meta.url));
