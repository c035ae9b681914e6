import { parsePhone } from '../phone';

/** A Chinese keyboard types the dots of an address as "。". */
export function tidyEmail(text: string): string {
  return text.normalize('NFKC').replaceAll('。', '.').trim().toLowerCase();
}

interface LoginFields {
  email?: string | null;
  phone: string;
}

/** Many fishers have no e-mail, so their phone number is their login. */
export function loginOf(account: LoginFields): string {
  return account.email ?? account.phone;
}

export function changesLogin(account: LoginFields, change: Partial<LoginFields>): boolean {
  return loginOf({ ...account, ...change }) !== loginOf(account);
}

/** A login as typed, in the form that `loginOf` gives. */
export function tidyLogin(text: string): string {
  const reading = parsePhone(text);
  return reading.ok ? reading.phone : tidyEmail(text);
}
