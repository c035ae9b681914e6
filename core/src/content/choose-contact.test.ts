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
});
