import { isFarFromHongKong } from './charted-area';
import type { Coordinates } from './coordinates';
import { METRES_IN_A_DEGREE, metresBetween } from './distance';
import { splitLinks } from './position-links';
import { passagesOf } from './position-notation';
import { readAngle, type Angle } from './read-angle';
import { splitStatedAccuracy } from './stated-accuracy';

export type PositionProblem =
  | 'no_position'
  | 'unclear'
  | 'too_long'
  | 'too_wide'
  | 'several_positions'
  | 'link_without_position'
  | 'route_link'
  | 'shifted_link'
  | 'swapped'
  | 'latitude_missing'
  | 'longitude_missing'
  | 'two_latitudes'
  | 'two_longitudes'
  | 'latitude_out_of_range'
  | 'longitude_out_of_range'
  | 'minutes_out_of_range'
  | 'seconds_out_of_range';

export interface TypedPosition extends Coordinates {
  /** How far the true spot can be from it, given its digits, a stated accuracy or a map view's size. */
  accuracyM: number;
}

export type PositionReading =
  | {
      ok: true;
      position: TypedPosition;
      /** The other reading of 22.15300 114.10500: a plotter's 22°15.300' 114°10.500'. */
      ifMinutes?: TypedPosition;
    }
  | { ok: false; reason: PositionProblem; ifSwapped?: TypedPosition };

const MAX_TEXT_LENGTH = 2000;
// Wider than whole degrees give, and than all of Hong Kong.
const MAX_ACCURACY_M = 100_000;
// However many digits a plotter shows, its own fix is no better than this.
const RECEIVER_ERROR_M = 10;
const SHIFTED_DATUM = /\b(?:gcj|bd)-?0[29]/i;
/** In notation: degrees, a point in place of the degree sign, then minutes with 2 or 3 decimals. */
const UNSEPARATED_MINUTES = /(\d+)\.([0-5]\d)(\d{2,3})(?![\d°])/g;

const refuse = (reason: PositionProblem): PositionReading => ({ ok: false, reason });

function positionOf(lat: Angle, lng: Angle): TypedPosition {
  const roundingM = Math.ceil((Math.hypot(lat.step, lng.step) / 2) * METRES_IN_A_DEGREE);
  return { lat: lat.degrees, lng: lng.degrees, accuracyM: Math.max(RECEIVER_ERROR_M, roundingM) };
}

function readPair([first, second]: [Angle, Angle]): PositionReading {
  if (first.axis && first.axis === second.axis) {
    return refuse(first.axis === 'lat' ? 'two_latitudes' : 'two_longitudes');
  }
  const problem = first.problem ?? second.problem;
  if (problem) return refuse(problem);

  const isReversed = first.axis === 'lng' || second.axis === 'lat';
  const [lat, lng] = isReversed ? [second, first] : [first, second];
  if (Math.abs(lng.degrees) > 180) return refuse('longitude_out_of_range');
  if (Math.abs(lat.degrees) <= 90) return { ok: true, position: positionOf(lat, lng) };
  if (Math.abs(lat.degrees) > 180 || Math.abs(lng.degrees) > 90) {
    return refuse('latitude_out_of_range');
  }
  return { ok: false, reason: 'swapped', ifSwapped: positionOf(lng, lat) };
}

function belongTogether(first: Angle, second: Angle): boolean {
  // A lone S or W may be a word of the message, and would put the position across the world.
  if (/^[SW]$/.test(`${first.hemisphere ?? ''}${second.hemisphere ?? ''}`)) return false;
  return first.parts === second.parts || (first.isMarked && second.isMarked);
}

/** Every way to cut a passage into two angles. More than one makes it ambiguous. */
function pairsIn(passage: string): [Angle, Angle][] {
  const cuts = passage.matchAll(/ - |(?<=[\d°'"] ?[NSEW])-|[ ,/]+|(?<=[°'"A-Z])|(?=[A-Z])/g);
  const pairs = new Map<string, [Angle, Angle]>();
  for (const { index, 0: gap } of cuts) {
    const head = passage.slice(0, index).trim();
    const first = readAngle(head);
    const second = readAngle(passage.slice(index + gap.length));
    if (!first || !second || !belongTogether(first, second)) continue;
    // In "22°10' 114°07' 12 dolphins", the 12 may be a count or seconds. Likewise a leading number.
    const hasExtraNumber =
      (second.parts > first.parts && / \d+$/.test(passage)) ||
      (first.parts > second.parts && /^\d+ \d/.test(passage));
    if (!hasExtraNumber) pairs.set(head, [first, second]);
  }
  return [...pairs.values()];
}

/** A count, a date or a time of day looks like this. */
function isEverydayNumber({ isMarked, parts, step }: Angle): boolean {
  return !isMarked && parts < 3 && step === 1 / 60 ** (parts - 1);
}

function readPassage(passage: string, isAmongWords: boolean): PositionReading {
  const counts = (angle: Angle) => !(isAmongWords && isEverydayNumber(angle));
  const alone = passage.includes(',') ? null : readAngle(passage);
  // "22 10.5" is half a position, not a spot in the Sahara.
  const pairs = alone && !alone.problem ? [] : pairsIn(passage);
  const readings = pairs.filter((pair) => pair.every(counts)).map(readPair);
  const sound = readings.filter((reading) => reading.ok);
  if (sound.length > 1) return refuse('unclear');

  const reading = sound[0] ?? readings[0];
  if (reading) return reading;
  if (!alone) return refuse('unclear');
  if (!counts(alone)) return refuse('no_position');
  const isLongitude = alone.axis ? alone.axis === 'lng' : Math.abs(alone.degrees) > 90;
  return refuse(alone.problem ?? (isLongitude ? 'latitude_missing' : 'longitude_missing'));
}

function readingsIn(text: string): PositionReading[] {
  const { passages, hasOtherWords } = passagesOf(text);
  const readings = passages.map((passage) => readPassage(passage, hasOtherWords));
  // Stray minutes or a stray hemisphere mean that a word cut the position short.
  const isCutShort = passages.some(
    (passage, index) => !readings[index]?.ok && /\d ?['"NSEW]/.test(passage),
  );
  return isCutShort && passages.length > 1 ? [refuse('unclear')] : readings;
}

/** Reads the decimals of `position` in `text` as minutes, if both readings are local waters. */
function readAsMinutes(text: string, position: TypedPosition): TypedPosition | undefined {
  const passage = passagesOf(text).passages.find(
    (candidate) => candidate.match(UNSEPARATED_MINUTES)?.length === 2,
  );
  if (!passage || isFarFromHongKong(position)) return undefined;
  const reading = readPassage(passage.replace(UNSEPARATED_MINUTES, "$1°$2.$3'"), false);
  if (!reading.ok || isFarFromHongKong(reading.position)) return undefined;
  if (metresBetween(position, reading.position) <= position.accuracyM) return undefined;
  return {
    ...reading.position,
    accuracyM: Math.max(reading.position.accuracyM, position.accuracyM),
  };
}

/** `parsePosition`, with the other reading of a swapped pair or of a plotter's digits. */
export function readPosition(message: string): PositionReading {
  if (message.length > MAX_TEXT_LENGTH) return refuse('too_long');
  const { rest, linked, hasLink, hasRouteLink, hasShiftedLink } = splitLinks(message);
  if (hasShiftedLink || SHIFTED_DATUM.test(rest)) return refuse('shifted_link');

  const stated = splitStatedAccuracy(rest);
  const readings = [...linked.map(({ text }) => text), stated.rest].flatMap(readingsIn);
  const [first, ...others] = readings.flatMap((reading) => (reading.ok ? reading.position : []));
  if (first) {
    const agrees = (other: TypedPosition) => metresBetween(first, other) <= RECEIVER_ERROR_M;
    if (!others.every(agrees)) return refuse('several_positions');
    const radiiM = [first.accuracyM, stated.accuracyM, ...linked.map(({ radiusM }) => radiusM)];
    const position = { ...first, accuracyM: Math.ceil(Math.max(...radiiM)) };
    if (position.accuracyM > MAX_ACCURACY_M) return refuse('too_wide');
    // A link's figures were written by a program, so they are decimal degrees.
    const ifMinutes = linked.length === 0 ? readAsMinutes(stated.rest, position) : undefined;
    return { ok: true, position, ifMinutes };
  }
  if (hasLink && linked.length === 0) {
    return refuse(hasRouteLink ? 'route_link' : 'link_without_position');
  }
  return (
    readings.find((reading) => !reading.ok && reading.reason !== 'no_position') ??
    refuse('no_position')
  );
}

/** Reads a position off a plotter or out of a chat. What could be read two ways is refused. */
export function parsePosition(
  text: string,
): ({ ok: true } & TypedPosition) | { ok: false; reason: PositionProblem } {
  const reading = readPosition(text);
  return reading.ok ? { ok: true, ...reading.position } : { ok: false, reason: reading.reason };
}
