import { DEFAULT_REGION } from '../position/regions';
import type { Status } from '../reports/vocabulary';
import type { ResponderContact } from './schemas';
import { ALL_DAY } from './vocabulary';

export interface ChosenContact {
  contact: ResponderContact;
  /** The place has no line of its own for this status, so this is the default region's. */
  isFallback: boolean;
  /** A 24-hour line to offer as well. Undefined if `contact` is one, or the content has none. */
  allDayContact: ResponderContact | undefined;
}

/**
 * `region` is null outside every known region. Of two lines that apply, the one for fewer statuses
 * wins, so a direct line for live animals comes before a general call centre.
 */
export function chooseContact(
  contacts: readonly ResponderContact[],
  { region, status }: { region: string | null; status: Status },
): ChosenContact {
  const linesOf = (wanted: string | null) =>
    contacts
      .filter((contact) => contact.region === wanted)
      .sort((a, b) => a.appliesTo.length - b.appliesTo.length);
  const applies = (contact: ResponderContact) => contact.appliesTo.includes(status);

  const defaults = linesOf(DEFAULT_REGION);
  // Only a sighting can lack a line of its own. It gets the most general one.
  const contact = linesOf(region).find(applies) ?? defaults.find(applies) ?? defaults.pop();
  if (!contact) throw new Error(`The content has no contact for ${DEFAULT_REGION}`);

  const allDayLines = [...linesOf(region), ...linesOf(DEFAULT_REGION)].filter(
    ({ hours }) => hours === ALL_DAY,
  );
  const allDayContact =
    contact.hours === ALL_DAY ? undefined : (allDayLines.find(applies) ?? allDayLines.at(-1));
  return { contact, isFallback: contact.region !== region, allDayContact };
}
