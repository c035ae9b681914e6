import { describe, expect, it } from 'vitest';
import { BUNDLED_CONTENT } from './bundled';
import { chooseContact } from './choose-contact';

const line = (id, region, appliesTo) => ({ ...BUNDLED_CONTENT.contacts[0], id, region, appliesTo });
const contacts = [
  line('general', 'hong-kong', ['live_stranded', 'injured', 'entangled', 'dead']),
  line('rescue', 'hong-kong', ['live_stranded']),
  line('macau', 'macau', ['dead']),
];

describe('chooseContact', () => {
  it.each([
    ['hong-kong', 'dead', 'general', false],
    ['hong-kong', 'live_stranded', 'rescue', false],
    ['hong-kong', 'sighting', 'general', false],
    ['macau', 'dead', 'macau', false],
    ['macau', 'injured', 'general', true],
    [null, 'live_stranded', 'rescue', true],
  ])('in %s, for %s, picks %s', (region, status, id, isFallback) => {
    expect(chooseContact(contacts, { region, status })).toMatchObject({
      contact: { id },
      isFallback,
    });
  });

  const officeLine = { ...line('office', 'hong-kong', ['injured']), hours: '09:00-18:00' };

  it('adds the 24-hour line to a direct line with office hours', () => {
    const chosen = chooseContact([...contacts, officeLine], {
      region: 'hong-kong',
      status: 'injured',
    });
    expect(chosen).toMatchObject({ contact: { id: 'office' }, allDayContact: { id: 'general' } });
  });

  it('adds the 24-hour line even if it does not list the status', () => {
    const hotline = line('hotline', 'hong-kong', ['live_stranded', 'entangled', 'dead']);
    const chosen = chooseContact([hotline, officeLine], { region: 'hong-kong', status: 'injured' });
    expect(chosen.allDayContact).toBe(hotline);
  });

  it('adds no second line to a 24-hour line', () => {
    const chosen = chooseContact(contacts, { region: 'hong-kong', status: 'live_stranded' });
    expect(chosen.allDayContact).toBeUndefined();
  });
});
