export type Axis = 'lat' | 'lng';

/** One half of a position. */
export interface Angle {
  degrees: number;
  /** What its last digit is worth, in degrees. */
  step: number;
  axis: Axis | null;
  hemisphere: string | null;
  /** 1 for degrees alone, 2 with minutes, 3 with seconds. */
  parts: number;
  /** It has a unit, a hemisphere or a label. */
  isMarked: boolean;
  problem: 'minutes_out_of_range' | 'seconds_out_of_range' | null;
}

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const after = (unit: string) => `(?: ?${unit}[ ,-]*|[ :,-]|, )`;
const ANGLE = new RegExp(
  `^(?:([YX])[ :=]*)?(?:([NSEW])[ :=]*)?([+-])?(${NUMBER})` +
    `(?:${after('°')}(${NUMBER})(?:${after("'")}(${NUMBER})(?: ?")?| ?')?| ?°)?` +
    ' *([NSEW])? *([YX])?$',
);

/** Receivers and radio logs run the figures together: 2210.500N, 1140730E. */
function unpacked(text: string): string {
  const packed = /[NS]/.test(text)
    ? /^([NS] ?)?(\d{2})(\d{2})(\d{2})?(\.\d+)?[ ,]?([NS])?$/
    : /^(?=.*[EW])([EW] ?)?(\d{3})(\d{2})(\d{2})?(\.\d+)?[ ,]?([EW])?$/;
  return text.replace(packed, '$1$2 $3 $4$5$6').replace(/^(?=.*[NSEW])(\D*\d+ \d{2}) \./, '$1.');
}

function axisOf(symbol: string): Axis {
  return 'NSY'.includes(symbol) ? 'lat' : 'lng';
}

// "030" may be the decimals of a minute whose point was left out, so three digits never pass.
function exceedsSixty(figure: string | undefined): boolean {
  return figure !== undefined && (Number(figure) >= 60 || /^\d{3}/.test(figure));
}

/** Reads text in the notation of `passagesOf`. Null if it is not exactly one angle. */
export function readAngle(text: string): Angle | null {
  const match = ANGLE.exec(unpacked(text));
  if (!match) return null;
  const [, labelBefore, before, sign, degrees, minutes, seconds, behind, labelBehind] = match;
  if ((before && behind) || (labelBefore && labelBehind)) return null;

  const hemisphere = before ?? behind ?? null;
  const label = labelBefore ?? labelBehind;
  const isSouthOrWest = hemisphere === 'S' || hemisphere === 'W';
  if (hemisphere && label && axisOf(hemisphere) !== axisOf(label)) return null;
  if (hemisphere && sign && (sign === '-') !== isSouthOrWest) return null;

  const figures = [degrees, minutes, seconds].filter((figure) => figure !== undefined);
  if (figures.slice(0, -1).some((figure) => figure.includes('.'))) return null;
  const size = figures.reduce((sum, figure, index) => sum + Number(figure) / 60 ** index, 0);
  const decimals = figures.at(-1)?.split('.')[1]?.length ?? 0;
  const symbol = hemisphere ?? label;
  // In 10'5, the last digit could be seconds or tenths of a minute.
  const hasAmbiguousSeconds = /' ?[1-9][ A-Z]*$/.test(text);
  const secondsProblem =
    exceedsSixty(seconds) || hasAmbiguousSeconds ? 'seconds_out_of_range' : null;
  return {
    degrees: size > 0 && (isSouthOrWest || sign === '-') ? -size : size,
    step: 10 ** -decimals / 60 ** (figures.length - 1),
    axis: symbol ? axisOf(symbol) : null,
    hemisphere,
    parts: figures.length,
    isMarked: /[°'"A-Z]/.test(text),
    problem: exceedsSixty(minutes) ? 'minutes_out_of_range' : secondsProblem,
  };
}
