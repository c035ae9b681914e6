const UNITS: [pattern: string, metres: number][] = [
  ['km|kilomet(?:re|er)s?|公里|千米', 1000],
  ['nmi?|nautical miles?|海里|浬', 1852],
  ['mi|miles?|英里', 1609.344],
  ['ft|feet|英尺|呎', 0.3048],
  ['m|met(?:re|er)s?|米|公尺', 1],
];

const LABEL = String.raw`±|"accuracy"|\+/?-|\b(?:accuracy|accurate|acc|error|radius|within)(?![a-z])(?: (?:of|to|is|about)\b)*|[誤误]差|[精準准][確确]?度|半[徑径]`;
const AMOUNT = String.raw`\d+(?:,\d{3})*(?:[.,]\d+)?`;
const UNIT = UNITS.map(([pattern]) => pattern).join('|');
// With no unit the amount is in metres, unless it is the start of a position.
const STATED_ACCURACY = new RegExp(
  String.raw`(?:${LABEL})[\s:=±~約约"]*(${AMOUNT})(?![.,]?\d) ?(?:(${UNIT})(?![a-z])|(?![ ,°]*[\dNS]))`,
  'gi',
);
const LABEL_AFTER_AMOUNT = new RegExp(
  String.raw`(?<![\d.,])(${AMOUNT} ?(?:${UNIT})) ?(?:accuracy|radius|[範范][圍围])`,
  'gi',
);

function convertToMetres(amount: string, unit = 'm'): number {
  const metresPerUnit = UNITS.find(([pattern]) =>
    new RegExp(`^(?:${pattern})$`, 'i').test(unit),
  )?.[1];
  return Number(amount.replace(/,(?=\d{3})/g, '').replace(',', '.')) * (metresPerUnit ?? 1);
}

/** Takes "±20 m" or "Accuracy: 1.4 km" out of `message`. `accuracyM` is the largest stated, or 0. */
export function splitStatedAccuracy(message: string): { rest: string; accuracyM: number } {
  // Only full-width forms: normalising the whole text would turn the degree sign º into a letter.
  const text = message
    .replace(/[！-～]+/g, (fullWidth) => fullWidth.normalize('NFKC'))
    .replace(LABEL_AFTER_AMOUNT, '±$1');
  const stated = Array.from(text.matchAll(STATED_ACCURACY), ([, amount = '0', unit]) =>
    convertToMetres(amount, unit),
  );
  return { rest: text.replace(STATED_ACCURACY, ' accuracy '), accuracyM: Math.max(0, ...stated) };
}
