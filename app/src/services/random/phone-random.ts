import { getRandomValues, randomUUID } from 'expo-crypto';
import type { Random } from './random';

export const phoneRandom: Random = {
  uuid: randomUUID,
  bytes: (count) => getRandomValues(new Uint8Array(count)),
};
