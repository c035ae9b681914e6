import type { Species } from '@tidecall/core/content/schemas';
import type { ImageRequireSource } from 'react-native';

interface Photograph {
  /** What a species names in its `imageKeys`. */
  key: string;
  source: ImageRequireSource;
  /** The photographer and the licence. */
  credit: string;
}

// None ships yet. docs/content.md says how to add one.
export const PHOTOGRAPHS: Photograph[] = [];

/** An older app may lack a photograph that the server names, and then shows the plate. */
export function photographOf({ imageKeys }: Species): Photograph | undefined {
  return imageKeys.flatMap((key) => PHOTOGRAPHS.filter((photograph) => photograph.key === key))[0];
}
