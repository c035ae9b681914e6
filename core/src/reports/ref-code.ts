// No 0, O, 1, I or L: the code is read out over a bad line.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const REF_CODE_LENGTH = 8;
export const REF_CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${REF_CODE_LENGTH}}$`);

export function makeRefCode(randomBytes: (count: number) => Uint8Array): string {
  return Array.from(randomBytes(REF_CODE_LENGTH), (byte) => ALPHABET[byte % ALPHABET.length]).join(
    '',
  );
}

/** Undoes the spacing, dashes, lower case and full-width forms of a typed code. */
export function tidyRefCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s\-\u2010-\u2015]/g, '')
    .toUpperCase();
}
