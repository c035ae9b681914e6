import { type Drawing, type Layer, line, oval, patch, placed, type Point } from '../drawing';

// Soft edges come from gradients and stacked strokes: a blur filter is too slow in a phone's list.

export const OUTLINE = '#141c24';

export function plate(...layers: Layer[]): Drawing {
  return { width: 400, height: 200, layers };
}

export function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

/** Looks random, from 0 to 1, but is the same on every run. */
export function scatter(a: number, b: number): number {
  return Math.abs(Math.sin(a * 91.7 + b * 47.3 + 1) * 9871.3) % 1;
}

const coordinates = ([x, y]: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

export const polyline = (points: readonly Point[]) => `M${points.map(coordinates).join('L')}`;

/** A curved stroke that thins to a point at both ends. */
export function sliver(from: Point, [x, y]: Point, to: Point, width: number): string {
  const angle = Math.atan2(to[1] - from[1], to[0] - from[0]);
  const side = (by: number) => coordinates([x - Math.sin(angle) * by, y + Math.cos(angle) * by]);
  return `M${coordinates(from)}Q${side(width)} ${coordinates(to)}Q${side(-width)} ${coordinates(from)}Z`;
}

export type Area = readonly [x: number, y: number, rx: number, ry: number];

/** A dab of the airbrush. */
export function glow([x, y, rx, ry]: Area, color: string, opacity: number, degrees = 0): Layer {
  return placed(
    `translate(${x} ${y}) rotate(${degrees}) scale(${rx / 100} ${ry / 100})`,
    patch(
      oval(0, 0, 100),
      {
        stops: [
          [0, color, 1],
          [0.35, color, 0.8],
          [0.75, color, 0.2],
          [1, color, 0],
        ],
      },
      opacity,
    ),
  );
}

/** A field of colour whose edge melts away over `spread`. */
export function wash(d: string, color: string, spread: number): Layer {
  const steps = Math.min(8, Math.ceil(spread * 1.5));
  const rings = times(steps, (ring) =>
    line(d, color, 2 * spread * (1 - ring / steps), 1 / (steps + 1 - ring)),
  );
  return { layers: [...rings, patch(d, color)] };
}

/** Steps by irrational fractions, nudged, which spreads marks without clumps or rows. */
function pointIn([x, y, rx, ry]: Area, index: number): Point {
  const angle = (index * 0.7549 + scatter(index, x) * 0.06) * 2 * Math.PI;
  const reach = ((index * 0.5698 + scatter(index, y) * 0.12) % 1) ** 0.55;
  return [x + Math.cos(angle) * rx * reach, y + Math.sin(angle) * ry * reach];
}

export function spots(
  area: Area,
  count: number,
  size: number,
  color: string,
  opacity = 0.8,
): Layer {
  const dots = times(
    count,
    (index) => `M${coordinates(pointIn(area, index))}h${(size * 0.4).toFixed(1)}`,
  );
  const large = Math.round(count / 3);
  return {
    layers: [
      line(dots.slice(0, large).join(''), color, size, opacity),
      line(dots.slice(large).join(''), color, size * 0.6, opacity),
    ],
  };
}

export function scratches(
  area: Area,
  count: number,
  length: number,
  color: string,
  opacity: number,
): Layer {
  const marks = times(count, (index) => {
    const [x, y] = pointIn(area, index);
    const angle = (scatter(index, 1) - 0.5) * 2.4;
    const half = length * (0.2 + scatter(index, 2) * 0.4);
    const [dx, dy] = [Math.cos(angle) * half, Math.sin(angle) * half];
    return sliver(
      [x - dx, y - dy],
      [x, y + (scatter(index, 3) - 0.5) * half],
      [x + dx, y + dy],
      0.5 + scatter(index, 4) * 0.8,
    );
  });
  return patch(marks.join(''), color, opacity);
}

/** The seams of a sheet of uneven six-sided scales that covers the area's bounding box. */
export function scales([x, y, rx, ry]: Area, size: number): string {
  const corner = (column: number, row: number): Point => [
    x - rx + size * (column / 2 + (scatter(column, row) - 0.5) * 0.34),
    y -
      ry +
      size *
        (row * 0.87 + ((column + row) % 2 ? -0.14 : 0.14) + (scatter(row, column + 9) - 0.5) * 0.3),
  ];
  const columns = Math.ceil((4 * rx) / size) + 1;
  return times(Math.ceil((2.3 * ry) / size) + 1, (row) => {
    const links = times(columns, (column) =>
      (column + row) % 2 ? '' : polyline([corner(column, row), corner(column, row + 1)]),
    );
    return polyline(times(columns, (column) => corner(column, row))) + links.join('');
  }).join('');
}

/** Paints inside an outline, then darkens towards its edge so that the form looks round. */
export function form(outline: string, ...paint: Layer[]): Layer {
  const edge = [12, 8, 5, 2.5].map((width) => line(outline, OUTLINE, width, 0.03));
  return {
    layers: [{ clip: outline, layers: [...paint, ...edge] }, line(outline, OUTLINE, 0.6, 0.65)],
  };
}
