// A number is written with or without its country code; this much of its end is always there.
const LOCAL_DIGITS = 8;
const HAN = /\p{Script=Han}/u;
const WORD = /\p{Script=Han}+|[^\P{L}\p{Script=Han}]+/gu;

export interface PersonalDetails {
  names: string[];
  phones: string[];
  /** An e-mail address, an account id. */
  identifiers: string[];
}

const plain = (text: string) => text.normalize('NFKC').toLowerCase();
const wordsOf = (text: string): string[] => plain(text).match(WORD) ?? [];

/** Whether free text holds one of a person's numbers or identifiers, or any word of their name. */
export function mentions(text: string, { names, phones, identifiers }: PersonalDetails): boolean {
  const written = plain(text);
  const words = wordsOf(text);
  const digits = written.replace(/\D/g, '');
  // Chinese has no spaces, so a name there is looked for anywhere.
  const holdsWord = (word: string) =>
    HAN.test(word) ? written.includes(word) : word.length > 1 && words.includes(word);
  return (
    names.flatMap(wordsOf).some(holdsWord) ||
    phones.some((phone) => phone !== '' && digits.includes(phone.slice(-LOCAL_DIGITS))) ||
    identifiers.some((identifier) => written.includes(identifier))
  );
}
