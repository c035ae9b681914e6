import fc from 'fast-check';
import { expect, test } from 'vitest';
import { redactText } from './redact-text';

const DETAILS = { names: ['Chan Tai Man', '陳大文'], phones: ['+85291230001', ''] };

test.each([
  ['Called Chan Tai Man.', 'Called […].'],
  ['CHAN Tai-man, or chan taiman', '[…], or […]'],
  ['Ask Tai-man CHAN about it', 'Ask […] about it'],
  ['Chan, Tai Man is here', '[…] is here'],
  ['多謝陳大文！（在大澳）', '多謝[…]！（在大澳）'],
  ['我是Chan Tai Man，陳 大文', '我是[…]，[…]'],
  ['Rang +852 9123-0001 twice', 'Rang […] twice'],
  ['Rang (852) 9123 0001', 'Rang […]'],
  ['Rang me (9123 0001)', 'Rang me ([…])'],
  ['Rang 9123/0001, 9123·0001 and 91 23 00 01', 'Rang […], […] and […]'],
  ['致電９１２３　０００１，謝謝！', '致電[…]，謝謝！'],
  ['My brother is on 6123 4567 or 27654321', 'My brother is on […] or […]'],
  ['Skipper 138 0013 8000', 'Skipper […]'],
  ['Call +44 7400 123456 2 hours from now', 'Call […] 2 hours from now'],
  ['Call 6123 4567 6234 5678', 'Call […] […]'],
  ['Guests: 07400 123456, 0412 345 678, (202) 555-0113', 'Guests: […], […], […]'],
  ['Office 0755-8888 1234 or 020 7946 0018', 'Office […] or […]'],
  ['1.61234567 2.62345678', '1.[…] 2.[…]'],
  ['Call 61 23 45 67, tel: 612 34567 或致電6123，4567', 'Call […], tel: […] 或致電[…]'],
  ['Skipper 6123\u20094567，船家六一二三四五六七', 'Skipper […]，船家[…]'],
  ['Mine is 9123，0001 or 9123\n0001', 'Mine is […] or […]'],
  ['tm@example。com。hk。Thanks, or tm@ example.com', '[…]。Thanks, or […]'],
  ['Mail josé@example.org or zoë.b@example.org', 'Mail […] or […]'],
  ['Mail TM.Chan+sea@Example.org.', 'Mail […].'],
  ['電郵ｔｍ＠ｅｘａｍｐｌｅ．ｏｒｇ。', '電郵[…]。'],
])('"%s" becomes "%s"', (text, expected) => {
  expect(redactText(text, DETAILS)).toBe(expected);
});

test.each([
  'at Tai O, a man is guarding it',
  'Chan Tai Mandarin',
  '多謝大文！陳先生，編號１７',
  '9 m long, 1.2 m fin, 3 cuts, 0 gear, seen 00:01',
  'At 22.24710 113.84020, or 22.24712345, 113.91234567',
  "22°15.300' 114°10.500', 2215.3000N",
  'Seen 2027-01-09 14:30, again on 20270110 and 21012027',
  'Watched 2130-2200 in the 2026-2027 season',
  'About 2500-3000 mm and 2100-2345kg，重2500-2875公斤',
  'Found it 9/1/2027 1545, and watched 2115-2143',
  'Flipper tags 3051/3052, photos 4521-4530',
  'Dolphin @ Lamma.It left，一二三四次',
  'Call 1823 2 times, or call 2130-2200',
  'Position from phone: 22.247103, 113.840211',
  'Missed call 23-01-2027 14:30, call 25.01.2027 and call 26 01 2027',
  'Among 2000-3000 fish',
  'Chip 985121012345678, tag 0412345678',
  'Surfaced at 0730 0800 0915, and 0930-1000',
])('"%s" is unchanged', (text) => {
  expect(redactText(text, DETAILS)).toBe(text);
});

test.each([
  ['Chan Tai Man (Peter)', 'I am Chan Tai Man (Peter), or Chan Tai Man', 'I am […], or […]'],
  ['陳大文 Chan Tai Man', '我係陳大文。Chan Tai Man', '我係[…]。[…]'],
  ['Peter Chan / 陳大文', 'Peter Chan / 陳大文, or just Peter', '[…], or just Peter'],
  ['Peter (陳大文)', '多謝陳大文', '多謝[…]'],
  ['陳大文 Peter Chan', 'Peter Chan is here', '[…] is here'],
  ['Peter Chan - AFCD', 'Peter Chan rang AFCD', '[…] rang AFCD'],
  ['Peter Chan Tai Man', 'Ask for Chan Tai Man', 'Ask for […]'],
  ['Dr. Mei Chan', 'Mei Chan is here', '[…] is here'],
  ['陳大文先生', '多謝陳大文', '多謝[…]'],
])('each full name within "%s" is removed', (name, text, expected) => {
  expect(redactText(text, { names: [name], phones: [] })).toBe(expected);
});

test.each([
  ['Cheung', 'On Cheung Sha beach, facing Cheung Chau'],
  ['Peter (Tai O)', 'By Tai O Public Pier'],
  ['Amy 海豚', '兩條海豚在船邊'],
  ['陳大文（漁民）', '有漁民在附近落網'],
  ['Peter Chan (漁護署)', '已通知漁護署'],
  ['Amy (sea kayak)', 'Seen from a sea kayak'],
  ['Tom Chan Tai Man', 'Tom Chan, Tai O pier'],
  ['To Wing', 'A boat is towing it'],
  ['Mr Wong', 'Another Wong is here'],
])('the name "%s" leaves "%s" unchanged', (name, text) => {
  expect(redactText(text, { names: [name], phones: [] })).toBe(text);
});

test('a one-word name is kept where it is an ordinary word', () => {
  const details = { names: ['Sandy'], phones: [] };
  expect(redactText('On a sandy spit. Ask for Sandy', details)).toBe(
    'On a sandy spit. Ask for […]',
  );
});

test('a name is removed with its surname first, unless those are ordinary words', () => {
  const details = { names: ['May Green'], phones: [] };
  expect(redactText('GREEN, May says that the green may be algae', details)).toBe(
    '[…] says that the green may be algae',
  );
});

test('a one-character name is not removed from words', () => {
  expect(redactText('海豚在海上', { names: ['海'], phones: [] })).toBe('海豚在海上');
});

test("the reporter's foreign number is removed in its national form", () => {
  const details = { names: [], phones: ['+447400123456'] };
  expect(redactText('Ring 07400 123456 today', details)).toBe('Ring […] today');
});

test('the text around a phone number is kept character for character', () => {
  const context = fc.stringMatching(/^[d-z，。！（）海豚 ]{0,30}$/);
  fc.assert(
    fc.property(context, context, fc.integer({ min: 0, max: 999_999 }), (before, after, suffix) => {
      const phone = 61_000_000 + suffix;
      expect(redactText(`${before}${phone}${after}`, DETAILS)).toBe(`${before}[…]${after}`);
    }),
    { seed: 1 },
  );
});

test('any name is matched as text, never as a pattern', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 60 }), (name) => {
      expect(redactText('海豚擱淺', { names: [name], phones: [] })).toBe('海豚擱淺');
    }),
    { seed: 1 },
  );
});
