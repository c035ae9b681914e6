import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts as people do: a Chinese character or a family emoji is one. Hermes has no Intl.Segmenter. */
export const countCharacters: (text: string) => number = countGraphemes;
