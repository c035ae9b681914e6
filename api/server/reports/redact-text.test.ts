import { expect, test } from 'vitest';
import { redactText } from './redact-text';

const DETAILS = {
  names: ['Ka Man To', '杜嘉敏'],
  phones: ['+85291230001', ''],
  identifiers: ['km@example.org'],
};

test.each([
  ['Called Ka Man To', 'Called […] […] […]'],
  ['Rang +852 9123-0001 twice', 'Rang +852 […] twice'],
  ['Rang 9123/0001', 'Rang […]'],
  ['Rang 9123·0001', 'Rang […]'],
  ['致電９１２３　０００１', '致電[…]'],
  ['多謝杜嘉敏小姐', '多謝[…]小姐'],
  ['Mailed KM@Example.org today', 'Mailed […] today'],
])('"%s" becomes "%s"', (text, expected) => {
  expect(redactText(text, DETAILS)).toBe(expected);
});

test.each(['Taken to Ocean Park, tag 17', '已送往海洋公園，編號１７'])(
  '"%s" is unchanged',
  (text) => {
    expect(redactText(text, DETAILS)).toBe(text);
  },
);
