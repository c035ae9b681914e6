import type { Language } from '@tidecall/core/language';
import {
  HONG_KONG,
  HONG_KONG_ISLANDS,
  HONG_KONG_SHORES,
  NEIGHBOURING_PLACES,
  place,
  type Place,
} from '@tidecall/core/position/places';
import type { Box } from '../../models/chart/camera';
import { project, type Point } from '../../models/chart/projection';

type LabelKind = 'land' | 'water' | 'place';

/** Laid out in dp from the chart's origin, so panning never moves one. */
export interface ChartLabel {
  text: string;
  kind: LabelKind;
  point: Point;
  box: Box;
}

export const LABEL_SIZE = 12;
const LINE_HEIGHT = 16;
const GAP = 5;
// Below this scale all of Hong Kong is the size of a thumb, and takes one name.
const SMALLEST_DETAILED_SCALE = 0.2;

const LANDS = [
  place('Lantau', '大嶼山', '大屿山', 22.262, 113.94),
  place('Hong Kong Island', '香港島', '香港岛', 22.263, 114.195),
  place('New Territories', '新界', '新界', 22.425, 114.09),
  place('Lamma', '南丫島', '南丫岛', 22.212, 114.122),
  place('Kowloon', '九龍', '九龙', 22.33, 114.18),
  place('Shenzhen', '深圳', '深圳', 22.58, 114.06),
];

const WATERS = [
  place('South China Sea', '南海', '南海', 21.97, 114.45),
  place('Pearl River Estuary', '珠江口', '珠江口', 22.31, 113.72),
  place('Mirs Bay', '大鵬灣', '大鹏湾', 22.5, 114.42),
  place('Deep Bay', '后海灣', '后海湾', 22.485, 113.975),
  place('Tolo Harbour', '吐露港', '吐露港', 22.44, 114.21),
  place('Port Shelter', '牛尾海', '牛尾海', 22.335, 114.3),
  place('West Lamma Channel', '西博寮海峽', '西博寮海峡', 22.225, 114.07),
];

// Where names would collide the earlier one is kept, so the best-known waters for dolphins and turtles lead.
const LEADING = [
  'Macau',
  'Tai O',
  'Sai Kung',
  'Po Toi',
  'Soko Islands',
  'Cheung Chau',
  'Sha Chau',
  'Tap Mun',
];
const PLACES = [...HONG_KONG_ISLANDS, ...HONG_KONG_SHORES, ...NEIGHBOURING_PLACES];
const isLeading = ({ name }: Place) => LEADING.includes(name.en);

const NAMED: [LabelKind, Place[]][] = [
  ['land', LANDS],
  ['place', PLACES.filter(isLeading)],
  ['place', PLACES.filter((named) => !isLeading(named))],
  ['water', WATERS],
];

/** An area's name is centred on it. A place's may sit on any side of its dot. */
function boxesFor(kind: LabelKind, { x, y }: Point, width: number): Box[] {
  const across = width / 2 + GAP;
  const down = LINE_HEIGHT / 2 + GAP / 2;
  const sides = [
    { x, y: y + down },
    { x, y: y - down },
    { x: x + across, y },
    { x: x - across, y },
  ];
  return (kind === 'place' ? sides : [{ x, y }]).map((middle) => ({
    left: middle.x - width / 2,
    right: middle.x + width / 2,
    top: middle.y - LINE_HEIGHT / 2,
    bottom: middle.y + LINE_HEIGHT / 2,
  }));
}

export function overlaps(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

/** A name, its dot and some air around both. */
function roomFor(box: Box, { x, y }: Point): Box {
  return {
    left: Math.min(box.left, x) - GAP,
    right: Math.max(box.right, x) + GAP,
    top: Math.min(box.top, y - GAP / 2),
    bottom: Math.max(box.bottom, y + GAP / 2),
  };
}

export function layOutLabels(scale: number, language: Language): ChartLabel[] {
  const named: typeof NAMED = scale < SMALLEST_DETAILED_SCALE ? [['place', [HONG_KONG]]] : NAMED;
  const characterWidth = language === 'en' ? LABEL_SIZE * 0.55 : LABEL_SIZE;
  const labels: ChartLabel[] = [];
  const taken: Box[] = [];
  for (const [kind, places] of named) {
    for (const { name, ...position } of places) {
      const { x, y } = project(position);
      const point = { x: x * scale, y: y * scale };
      const text = name[language];
      const box = boxesFor(kind, point, text.length * characterWidth).find((choice) => {
        const room = roomFor(choice, point);
        return !taken.some((other) => overlaps(room, other));
      });
      if (!box) continue;
      labels.push({ text, kind, point, box });
      taken.push(roomFor(box, point));
    }
  }
  return labels;
}
