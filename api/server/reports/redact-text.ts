const REDACTION_MARK = '[…]';
// The last 8 digits identify a phone number with or without its country code.
const LOCAL_DIGIT_COUNT = 8;
const DIGIT_SEPARATOR = String.raw`\D*`;
const HAN_RUN = /\p{Script=Han}+/gu;
const NON_HAN_WORD = /[^\P{L}\p{Script=Han}]+/gu;
const IDENTIFIER_TOKEN = /[\w.+'@-]+/g;

export interface PersonalDetails {
  names: string[];
  phones: string[];
  /** Lower-case e-mail addresses and account ids. */
  identifiers: string[];
}

function redactNames(text: string, names: string[]): string {
  const allNames = names.join(' ').normalize('NFKC').toLowerCase();
  const nameWords = new Set(allNames.match(NON_HAN_WORD));
  let redacted = text.replace(NON_HAN_WORD, (word) => {
    // A two-letter name such as "To" is also a common word, so it counts only when capitalised.
    const minLength = word === word.toLowerCase() ? 3 : 2;
    return word.length >= minLength && nameWords.has(word.toLowerCase()) ? REDACTION_MARK : word;
  });
  // Chinese has no word boundaries, so these match anywhere.
  for (const name of allNames.match(HAN_RUN) ?? []) {
    redacted = redacted.replaceAll(name, REDACTION_MARK);
  }
  return redacted;
}

/** Replaces each identifier, phone number and word of a name in `text`, and keeps the rest. */
export function redactText(text: string, { names, phones, identifiers }: PersonalDetails): string {
  const normalised = text.normalize('NFKC');
  let redacted = normalised.replace(IDENTIFIER_TOKEN, (token) =>
    identifiers.some((identifier) => token.toLowerCase().includes(identifier))
      ? REDACTION_MARK
      : token,
  );
  for (const phone of phones.filter(Boolean)) {
    const pattern = [...phone.replace('+', '').slice(-LOCAL_DIGIT_COUNT)].join(DIGIT_SEPARATOR);
    redacted = redacted.replace(new RegExp(pattern, 'gu'), REDACTION_MARK);
  }
  redacted = redactNames(redacted, names);
  return redacted === normalised ? text : redacted;
}
