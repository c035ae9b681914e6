import type { Language } from '@tidecall/core/language';
import type { Coordinates } from '@tidecall/core/position/coordinates';
import {
  HONG_KONG,
  PLACES,
  removeQualifier,
  type NamedPoint,
  type Place,
  type PlaceKind,
} from '@tidecall/core/position/places';
import { overlaps, PIN_SIZE, type Box } from '../../models/chart/camera';
import { METRES_PER_UNIT, project, type Point, type Size } from '../../models/chart/projection';
import { scalePoint } from './chart-paths';

/** A `land` or `water` name is centred on its area. A `point` name stands beside a dot. */
type LabelKind = 'land' | 'water' | 'point';

interface Candidate {
  text: string;
  kind: LabelKind;
  position: Coordinates;
}

/** Laid out in dp from the chart's origin, so panning never moves one. */
export interface ChartLabel {
  text: string;
  kind: LabelKind;
  fontSize: number;
  point: Point;
  box: Box;
}

const FONT_SIZE = 12;
const LINE_HEIGHT_EM = 4 / 3;
const LATIN_CHARACTER_WIDTH_EM = 0.55;
const GAP_DP = 5;

// Farther out, all of Hong Kong is the size of a thumb and takes one name.
const MAX_NAMED_METRES_PER_DP = 550;
/** A place is named once its radius is this large on screen, or from its kind's zoom below. */
const MIN_RADIUS_DP = 16;
const MAX_METRES_PER_DP: Record<PlaceKind, number> = {
  beach: 60,
  island: 60,
  village: 30,
  headland: 30,
  pier: 15,
  waters: 15,
};
/** An island this large on screen is named as an area. */
const MIN_AREA_RADIUS_DP = 40;

function defineArea(en: string, hant: string, hans: string, lat: number, lng: number): NamedPoint {
  return { name: { en, 'zh-Hant': hant, 'zh-Hans': hans }, lat, lng };
}

const LANDS = [
  defineArea('Lantau', '大嶼山', '大屿山', 22.262, 113.945),
  defineArea('Hong Kong Island', '香港島', '香港岛', 22.263, 114.195),
  defineArea('New Territories', '新界', '新界', 22.425, 114.09),
  defineArea('Lamma', '南丫島', '南丫岛', 22.212, 114.125),
  defineArea('Kowloon', '九龍', '九龙', 22.33, 114.18),
  defineArea('Shenzhen', '深圳', '深圳', 22.58, 114.06),
];

const SEAS = [
  defineArea('South China Sea', '南海', '南海', 21.97, 114.45),
  defineArea('Pearl River Estuary', '珠江口', '珠江口', 22.31, 113.72),
];

/** Named at every zoom, for orientation. Where names collide, the earlier one is kept. */
const LANDMARKS = [
  'Macau',
  'Tai O',
  'Sai Kung Public Pier',
  'Po Toi',
  'Soko Islands',
  'Cheung Chau',
  'Sha Chau',
  'Tap Mun',
  'Tuen Mun Ferry Pier',
  'Tai Po',
  'Tung Ping Chau',
  'Tung Chung Development Pier',
  'Mui Wo Ferry Pier',
  'Central Ferry Piers',
  'Stanley',
  'Yung Shue Wan Pier',
  'Sok Kwu Wan Pier',
  'Tsuen Wan Pier',
  'Fan Lau',
].flatMap((name) => PLACES.filter((place) => place.name.en === name));

/** From afar, a pier stands for its town: "Sai Kung Public Pier" is "Sai Kung". */
function getPlaceText(place: Place, language: Language, metresPerDp: number): string {
  const name = removeQualifier(place.name[language]);
  if (place.kind !== 'pier' || metresPerDp <= MAX_METRES_PER_DP.pier) return name;
  return place.aliases[language].find((alias) => name.startsWith(alias)) ?? name;
}

function getLabelKind({ kind, radiusM }: Place, metresPerDp: number): LabelKind {
  if (kind === 'waters') return 'water';
  return kind === 'island' && radiusM / metresPerDp >= MIN_AREA_RADIUS_DP ? 'land' : 'point';
}

/** Returns the names for this zoom, highest priority first. */
function listCandidates(metresPerDp: number, language: Language): Candidate[] {
  const toCandidates = (kind: LabelKind, areas: NamedPoint[]) =>
    areas.map((area) => ({ kind, text: area.name[language], position: area }));
  if (metresPerDp > MAX_NAMED_METRES_PER_DP) return toCandidates('point', [HONG_KONG]);

  const visiblePlaces = PLACES.filter(
    ({ kind, radiusM }) =>
      metresPerDp <= MAX_METRES_PER_DP[kind] || radiusM / metresPerDp >= MIN_RADIUS_DP,
  );
  const places = [...new Set([...LANDMARKS, ...visiblePlaces])].map((place) => ({
    kind: getLabelKind(place, metresPerDp),
    text: getPlaceText(place, language, metresPerDp),
    position: place,
  }));
  return [...toCandidates('land', LANDS), ...places, ...toCandidates('water', SEAS)];
}

function getCentredBox({ x, y }: Point, { width, height }: Size): Box {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}

function listBoxOptions(kind: LabelKind, { x, y }: Point, size: Size): Box[] {
  const offsetX = size.width / 2 + GAP_DP;
  const offsetY = size.height / 2 + GAP_DP / 2;
  const sides = [
    { x, y: y + offsetY },
    { x: x + offsetX, y },
    { x: x - offsetX, y },
    { x, y: y - offsetY },
  ];
  return (kind === 'point' ? sides : [{ x, y }]).map((centre) => getCentredBox(centre, size));
}

function getDotBox({ x, y }: Point): Box {
  return { left: x - GAP_DP, top: y - GAP_DP, right: x + GAP_DP, bottom: y + GAP_DP };
}

function getPinBox({ x, y }: Point): Box {
  const { width, height } = PIN_SIZE;
  return { left: x - width / 2, top: y - height, right: x + width / 2, bottom: y };
}

/** Where a name goes if the pin covers its usual positions: beside the pin, or below it for an area. */
function listBoxOptionsAroundPin(kind: LabelKind, point: Point, size: Size, pinBox: Box): Box[] {
  if (kind !== 'point') {
    // Moved by more than its own height, the name would stand on another area.
    if (pinBox.bottom - point.y > size.height / 2) return [];
    return [getCentredBox({ x: point.x, y: pinBox.bottom + (size.height + GAP_DP) / 2 }, size)];
  }
  const offsetX = (size.width + GAP_DP) / 2;
  return [
    { x: Math.max(pinBox.right, point.x + GAP_DP) + offsetX, y: point.y },
    { x: Math.min(pinBox.left, point.x - GAP_DP) - offsetX, y: point.y },
  ].map((centre) => getCentredBox(centre, size));
}

function addSideMargins(box: Box): Box {
  return { ...box, left: box.left - 2 * GAP_DP, right: box.right + 2 * GAP_DP };
}

/** Places every name that fits at `scale`, clear of the pin. `textScale` is 1 at the default text size. */
export function layOutLabels(
  scale: number,
  language: Language,
  textScale: number,
  pinPoint?: Point | null,
): ChartLabel[] {
  const pinBox = pinPoint && getPinBox(scalePoint(pinPoint, scale));
  const fontSize = FONT_SIZE * textScale;
  const characterWidth = language === 'en' ? fontSize * LATIN_CHARACTER_WIDTH_EM : fontSize;
  const labels: ChartLabel[] = [];
  const occupied: Box[] = [];
  const isFree = (box: Box) => !occupied.some((other) => overlaps(box, other));
  const candidates = listCandidates(METRES_PER_UNIT / scale, language).map((candidate) => {
    const point = scalePoint(project(candidate.position), scale);
    return { ...candidate, point, dotBox: getDotBox(point) };
  });
  for (const { kind, text, point, dotBox } of candidates) {
    if (!isFree(dotBox)) continue;
    const size = { width: text.length * characterWidth, height: fontSize * LINE_HEIGHT_EM };
    const uncovered = listBoxOptions(kind, point, size).filter(
      (box) => !pinBox || !overlaps(box, pinBox),
    );
    const boxes =
      pinBox && uncovered.length === 0
        ? listBoxOptionsAroundPin(kind, point, size, pinBox)
        : uncovered;
    const options = boxes.filter(isFree);
    const coversNoOtherDot = (option: Box) =>
      candidates.every(
        (other) => other.dotBox === dotBox || !overlaps(addSideMargins(option), other.dotBox),
      );
    const box = options.find(coversNoOtherDot) ?? options[0];
    if (!box) continue;
    labels.push({ text, kind, fontSize, point, box });
    occupied.push(dotBox, addSideMargins(box));
  }
  return labels;
}
