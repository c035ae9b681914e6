import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { describe, expect, it } from 'vitest';
import { formatContentFile, readContentFile } from './content-file';

const exported = formatContentFile(BUNDLED_CONTENT);

function readEdited(edit) {
  const file = JSON.parse(exported);
  edit(file);
  return readContentFile(Buffer.from(JSON.stringify(file)));
}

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
    [{ hours: '10:00-24:00' }, { hours: '10:00-24:00' }],
    [{ updatedAt: undefined }, { phone: '1823' }],
  ])('reads a contact with %o', (typed, read) => {
    expect(readEdited((file) => Object.assign(file.contacts[0], typed)).contacts[0]).toMatchObject(
      read,
    );
  });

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
    ['none with region "hong-kong" applies to dead', (file) => file.contacts[0].appliesTo.pop()],
    [
      'none with region "hong-kong" applies to live_stranded',
      (file) => (file.contacts[0].region = 'macau'),
    ],
    [
      'tips "sighting-do-dolphin-speed": Unrecognized key: "gear"',
      (file) => (file.tips[0].gear = ['hook']),
    ],
    ['tips "sighting-do-dolphin-speed", gears: only', (file) => (file.tips[0].gears = ['hook'])],
    [
      'tips "sighting-do-dolphin-speed", text.en: bad_characters',
      (file) => (file.tips[0].text.en = 'a\0b'),
    ],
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
