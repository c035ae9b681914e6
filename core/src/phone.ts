import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export type PhoneReading =
  | { ok: true; phone: string }
  | { ok: false; reason: 'phone_invalid' | 'phone_too_short' | 'phone_too_long' };

const HONG_KONG_DIGITS = 8;
const E164_MAX_DIGITS = 15;
const MAINLAND_MOBILE = /^1[3-9]\d{9}$/;
const NEIGHBOUR_WITHOUT_PLUS = /^(853\d{8}|861\d{10})$/;
// Includes the invisible direction marks that come with a number copied from Contacts.
const SEPARATORS = /[\s().\-/\u00B7\u200B-\u2015\u202A-\u202E\u2066-\u2069\u2212\u3002\u30FB]/g;

/** Reads a number as people in Hong Kong type it. With no country code it is a local one, or a mainland mobile. */
export function parsePhone(text: string): PhoneReading {
  const compact = text.normalize('NFKC').replace(SEPARATORS, '');
  if (!/^\+?\d+$/.test(compact)) return { ok: false, reason: 'phone_invalid' };

  const dialled = NEIGHBOUR_WITHOUT_PLUS.test(compact)
    ? `+${compact}`
    : compact.replace(/^00/, '+');
  const number = parsePhoneNumberFromString(dialled, MAINLAND_MOBILE.test(dialled) ? 'CN' : 'HK');
  const digits = (number?.nationalNumber ?? dialled).length;
  // The library also accepts Hong Kong's short service numbers, which can't reach a person.
  const cutShort = digits < HONG_KONG_DIGITS && (number?.country ?? 'HK') === 'HK';
  if (cutShort) return { ok: false, reason: 'phone_too_short' };
  if (number?.isValid()) return { ok: true, phone: number.number };
  return { ok: false, reason: digits > E164_MAX_DIGITS ? 'phone_too_long' : 'phone_invalid' };
}

/** An E.164 number in groups, for reading out. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
