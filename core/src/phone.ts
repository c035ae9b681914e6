import { parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js/min';

export type PhoneReading =
  | { ok: true; phone: string }
  | { ok: false; reason: 'phone_invalid' | 'phone_too_short' | 'phone_too_long' };

const LABEL = /^\s*(?:tel|phone|mobile|電話|电话|手機|手机)\.?\s*:?/i;
const MAINLAND_MOBILE = /^1[3-9]\d{7,}$/;
// Dialled after Hong Kong's own international prefix, or written with none.
const NEIGHBOUR_WITHOUT_PLUS = /^(?:001)?(85[23]\d{8}|861\d{10})$/;
// Includes the invisible direction marks that come with a number copied from Contacts.
const SEPARATORS = /[\s().\-/\u00B7\u200B-\u2015\u202A-\u202E\u2066-\u2069\u2212\u3002\u30FB]/g;

// The library allows other lengths for service numbers, so it would pass a mobile with a digit lost.
const EXACT_LENGTHS: [start: RegExp, length: number][] = [
  [/^\+85[23]/, '+85291234567'.length],
  [/^\+861[3-9]/, '+8613800138000'.length],
];

function withCountryCode(digits: string): string {
  const dialled = digits.replace(NEIGHBOUR_WITHOUT_PLUS, '+$1').replace(/^00/, '+');
  if (dialled.startsWith('+')) return dialled;
  return `${MAINLAND_MOBILE.test(dialled) ? '+86' : '+852'}${dialled}`;
}

function lengthProblem(phone: string) {
  const length = EXACT_LENGTHS.find(([start]) => start.test(phone))?.[1];
  if (length === undefined || length === phone.length) return validatePhoneNumberLength(phone);
  return phone.length < length ? 'TOO_SHORT' : 'TOO_LONG';
}

/** Reads a number as people in Hong Kong type it. With no country code it is a local one, or a mainland mobile. */
export function parsePhone(text: string): PhoneReading {
  const digits = text.normalize('NFKC').replace(LABEL, '').replace(SEPARATORS, '');
  if (!/^\+?\d+$/.test(digits)) return { ok: false, reason: 'phone_invalid' };

  const phone = withCountryCode(digits);
  const problem = lengthProblem(phone);
  if (problem === 'TOO_SHORT') return { ok: false, reason: 'phone_too_short' };
  if (problem === 'TOO_LONG') return { ok: false, reason: 'phone_too_long' };
  const number = parsePhoneNumberFromString(phone);
  return number?.isValid()
    ? { ok: true, phone: number.number }
    : { ok: false, reason: 'phone_invalid' };
}

/** An E.164 or local number in groups, for reading out. */
export function formatPhone(phone: string): string {
  if (!phone.startsWith('+')) return phone.replace(/^(\d{4})(\d{4})$/, '$1 $2');
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
