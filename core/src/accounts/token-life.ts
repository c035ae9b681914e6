import { MINUTE_MS } from '../time';

/** The app renews a token that is about to run out, which spares a thin link a refused request. */
export const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE_MS;
