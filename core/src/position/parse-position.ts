import type { Coordinates } from './coordinates';
import { METRES_IN_A_DEGREE, metresBetween } from './distance';
import { getMapViewRadius } from './map-view-radius';
import { splitLinks } from './position-links';
import { passagesOf } from './position-notation';
import { readAngle, type Angle } from './read-angle';

export type PositionProblem =
  | 'no_position'
  | 'unclear'
  | 'too_long'
  | 'several_positions'
  | 'link_without_position'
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
  /** How far the true spot can be from it, given the digits that were typed. */
  accuracyM: number;
}

export type PositionReading =
  | { ok: true; position: TypedPosition }
  | { ok: false; reason: PositionProblem; ifSwapped?: TypedPosition };

const MAX_TEXT_LENGTH = 2000;
// However many digits a plotter shows, its own fix is no better than this.
const RECEIVER_ERROR_M = 10;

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
    if (first && second && belongTogether(first, second)) pairs.set(head, [first, second]);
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

/** `parsePosition`, with the accuracy that the digits give, and the other order of a swapped pair. */
export function readPosition(text: string): PositionReading {
  if (text.length > MAX_TEXT_LENGTH) return refuse('too_long');
  const { rest, linked, hasLink, hasShiftedLink } = splitLinks(text);
  if (hasShiftedLink) return refuse('shifted_link');

  const readings = [...linked, rest].flatMap(readingsIn);
  const [position, ...others] = readings.flatMap((reading) => (reading.ok ? reading.position : []));
  if (position) {
    const agrees = (other: TypedPosition) => metresBetween(position, other) <= RECEIVER_ERROR_M;
    if (!others.every(agrees)) return refuse('several_positions');
    const accuracyM = Math.max(position.accuracyM, getMapViewRadius(text));
    return { ok: true, position: { ...position, accuracyM } };
  }
  if (hasLink && linked.length === 0) return refuse('link_without_position');
  return (
    readings.find((reading) => !reading.ok && reading.reason !== 'no_position') ??
    refuse('no_position')
  );
}

/** Reads a position off a plotter or out of a chat. What could be read two ways is refused. */
export function parsePosition(
  text: string,
): ({ ok: true } & Coordinates) | { ok: false; reason: PositionProblem } {
  const reading = readPosition(text);
  if (!reading.ok) return { ok: false, reason: reading.reason };
  return { ok: true, lat: reading.position.lat, lng: reading.position.lng };
}
