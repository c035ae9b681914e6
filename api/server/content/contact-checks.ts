import { chooseContact } from '@tidecall/core/content/choose-contact';
import { NO_CONTENT, inReadingOrder } from '@tidecall/core/content/delta';
import type { ResponderContact } from '@tidecall/core/content/schemas';
import { parsePhone } from '@tidecall/core/phone';
import { DEFAULT_REGION } from '@tidecall/core/position/regions';
import { STATUSES, type Status } from '@tidecall/core/reports/vocabulary';

// Hong Kong's emergency, hotline and freephone numbers, which `parsePhone` refuses by their length.
const SERVICE_NUMBER = /^(999|112|(\+852)?(18\d{2,5}|800\d{6}))$/;

export function isDialable(phone: string): boolean {
  return SERVICE_NUMBER.test(phone) || parsePhone(phone).ok;
}

/** A message for each of `contacts` that the app would offer for no status. */
export function findHiddenContacts(contacts: ResponderContact[]): string[] {
  const orderedContacts = inReadingOrder({ ...NO_CONTENT, contacts }).contacts;
  const chooseForStatus = (status: Status) =>
    chooseContact(orderedContacts, { region: DEFAULT_REGION, status });
  const shownContacts = STATUSES.map(chooseForStatus).flatMap(({ contact, allDayContact }) => [
    contact,
    allDayContact,
  ]);
  return contacts
    .filter((contact) => !shownContacts.includes(contact))
    .map(({ id, appliesTo }) => {
      const winnerIds = new Set(
        appliesTo.map((status) => `"${chooseForStatus(status).contact.id}"`),
      );
      return `contacts "${id}", appliesTo: it would never show, because each of its statuses goes to ${[...winnerIds].join(' or ')}`;
    });
}
