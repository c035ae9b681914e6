import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { describe, expect, it } from 'vitest';
import { formatContentFile, readContentFile } from './content-file';

const exported = formatContentFile(BUNDLED_CONTENT);
const firstTipId = BUNDLED_CONTENT.tips[0].id;

function readEdited(edit) {
  const file = JSON.parse(exported);
  edit(file);
  return readContentFile(Buffer.from(JSON.stringify(file)));
}

const name = { en: 'Sample operator', 'zh-Hant': '示例', 'zh-Hans': '示例' };
const addContact = ({ contacts }, changes) =>
  contacts.push({ ...contacts[0], id: 'second-line', phone: '55500100', ...changes });

describe('a content file', () => {
  it('reads the same with a BOM, Windows line ends and trailing commas', () => {
    const saved = `\uFEFF${exported.replaceAll('}\n  ]', '},\n  ]').replaceAll('\n', '\r\n')}`;
    expect(readContentFile(Buffer.from(saved))).toEqual(readContentFile(Buffer.from(exported)));
  });

  it('reads keywords in any case or width, and numbers in quotes', () => {
    const typed = exported
      .replaceAll('"turtle"', '" Ｔurtle"')
      .replaceAll('"VU"', '"vu"')
      .replaceAll('": 2.7', '": "2.7"');
    expect(readContentFile(Buffer.from(typed))).toEqual(readContentFile(Buffer.from(exported)));
  });

  it.each([
    [{ phone: '１８２３' }, { phone: '1823' }],
    [{ phone: ' (+852) 5550-0100 ' }, { phone: '+85255500100' }],
    [{ phone: '(852) 5550 0100' }, { phone: '+85255500100' }],
    [{ hours: '0:00 – 24:00' }, { hours: '00:00-24:00' }],
    [{ hours: '24 Hours' }, { hours: '00:00-24:00' }],
    [{ hours: '24小時' }, { hours: '00:00-24:00' }],
    [{ phone: '\u202A+852 1823\u202C' }, { phone: '+8521823' }],
    [{ hours: '10:00-24:00' }, { hours: '10:00-24:00' }],
    [{ updatedAt: undefined }, { phone: '1823' }],
  ])('reads a contact with %o', (typed, read) => {
    expect(readEdited((file) => Object.assign(file.contacts[0], typed)).contacts[0]).toMatchObject(
      read,
    );
  });

  it('removes invisible characters and line breaks from names', () => {
    const { species } = readEdited(({ species: [dolphin] }) => {
      dolphin.commonName.en = '\u202EChinese\u00A0white\ndol\u00ADphin\u200B \u0007';
      dolphin.commonName['zh-Hant'] = '中華\u200D白海豚\uFEFF';
      dolphin.scientificName = '\u001B[3mSousa\u2060\tchinensis';
    });
    expect(species[0]).toEqual({ ...BUNDLED_CONTENT.species[0], updatedAt: '' });
  });

  it('reads an operator with one contact left blank', () => {
    const operator = { name, email: ' team＠example.org ', phone: '' };
    expect(readEdited((file) => (file.operator = operator)).operator).toEqual({
      name,
      email: 'team@example.org',
    });
  });

  it('accepts a 24-hour line that shows only beside a line with office hours', () => {
    const { contacts } = readEdited((file) =>
      addContact(file, { id: 'direct', hours: '09:00-18:00' }),
    );
    expect(contacts).toHaveLength(2);
  });

  it.each(['000', '12345', '5550010', '555001000', '+852', '+0123456', '+8525550010'])(
    'is refused with the undialable number %s',
    (phone) => {
      expect(() => readEdited((file) => (file.contacts[0].phone = phone))).toThrow(
        `phone: "${phone}" can't be dialled`,
      );
    },
  );

  it.each([
    [
      'species "sousa-chinensis", commonName.zh-Hans: required',
      (file) => delete file.species[0].commonName['zh-Hans'],
    ],
    ['species "sousa-chinensis", lengthMinM: is above', (file) => (file.species[0].lengthMinM = 9)],
    [
      'lookAlikeIds: "sousa-chinensis" is not another listed species',
      (file) => file.species.shift(),
    ],
    [
      '"hong-kong-hotline" is the id of more than one record',
      (file) => (file.tips[0].id = 'hong-kong-hotline'),
    ],
    [
      'contacts "hong-kong-hotline", phone: must be one number',
      (file) => (file.contacts[0].phone = '1823/999'),
    ],
    ['appliesTo: required', (file) => (file.contacts[0].appliesTo = [])],
    ['none with region "hong-kong" applies to dead', (file) => file.contacts[0].appliesTo.pop()],
    [
      'contacts "second-line", region: "hongkong" is unknown: expected "hong-kong"',
      (file) => addContact(file, { region: 'HongKong' }),
    ],
    [
      '"second-line", appliesTo: it would never show, because each of its statuses goes to "hong-kong-hotline"',
      (file) => addContact(file, {}),
    ],
    ['commonName.en: required', (file) => (file.species[0].commonName.en = '\u200B\u3164')],
    ['operator: needs an email or a phone', (file) => (file.operator = { name, email: '' })],
    ['operator.email: Invalid email', (file) => (file.operator = { name, email: 'team@' })],
    ['operator.phone: "5550010" can', (file) => (file.operator = { name, phone: '5550010' })],
    [`tips "${firstTipId}": Unrecognized key: "gear"`, (file) => (file.tips[0].gear = ['hook'])],
    [`tips "${firstTipId}", gears: only`, (file) => (file.tips[0].gears = ['hook'])],
    [`tips "${firstTipId}", text.en: bad_characters`, (file) => (file.tips[0].text.en = 'a\0b')],
    ['tips number 2, id: required', (file) => delete file.tips[1].id],
    ['tips: none has the status injured', (file) => (file.tips = [])],
    ['species: the list is empty', (file) => (file.species = [])],
    ['phone: must be one number', (file) => (file.contacts[0].phone = '1823 (5550 0100)')],
    ['tips: required', (file) => delete file.tips],
  ])('is refused with: %s', (message, edit) => {
    expect(() => readEdited(edit)).toThrow(message);
  });

  it.each([
    [/at 2:1/, Buffer.from('{"tips": []\n"species": []}')],
    [/saved as UTF-8/, Buffer.from(`\uFEFF${exported}`, 'utf16le')],
    [/over 1 MB/, Buffer.alloc(2 ** 20 + 1, '[')],
  ])('that can’t be read is refused with %s', (message, bytes) => {
    expect(() => readContentFile(bytes)).toThrow(message);
  });
});
