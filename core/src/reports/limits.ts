import { DAY_MS, MINUTE_MS } from '../time';

export const MIN_COUNT = 1;
export const MAX_COUNT = 999;
export const MAX_NOTE_CHARACTERS = 1000;
export const MAX_PHOTOS = 5;
export const PHOTO_LONG_EDGE_PX = 2048;
export const PREVIEW_LONG_EDGE_PX = 640;
export const MAX_REPORT_AGE_MS = 30 * DAY_MS;
export const FAST_CLOCK_ALLOWANCE_MS = 15 * MINUTE_MS;
export const MAX_PAGE_SIZE = 100;
export const MAX_UPDATES = 50;
export const MAX_CASE_NUMBER_CHARACTERS = 60;
export const NEARBY_DISTANCE_M = 5000;
export const NEARBY_INTERVAL_MS = DAY_MS;
export const MAX_NEARBY_REPORTS = 50;
