export type Point = readonly [x: number, y: number];

export interface Gradient {
  /** In the coordinates of the filled shape. With none, it spreads from the origin to radius 100. */
  axis?: { x1: number; y1: number; x2: number; y2: number };
  stops: readonly (readonly [offset: number, color: string, opacity?: number])[];
}

export interface Shape {
  d: string;
  fill?: string | Gradient;
  /** Strokes always have round caps and joins. */
  stroke?: string;
  width?: number;
  opacity?: number;
  /** Inner subpaths are cut out, so that whatever lies behind the drawing shows through. */
  holes?: boolean;
}

export interface Group {
  layers: readonly Layer[];
  clip?: string;
  transform?: string;
}

export type Layer = Shape | Group;

/** Plain data, bottom layer first, so that the app and the scripts render the same picture. */
export interface Drawing {
  width: number;
  height: number;
  layers: readonly Layer[];
}

/** Stands for the colour that the caller gives. */
export const INK = 'currentColor';

export function line(d: string, stroke: string, width: number, opacity = 1): Shape {
  return { d, stroke, width, opacity };
}

export function patch(d: string, fill: string | Gradient, opacity = 1): Shape {
  return { d, fill, opacity };
}

export function placed(transform: string, ...layers: Layer[]): Group {
  return { transform, layers };
}

export function ramp([x1, y1]: Point, [x2, y2]: Point, ...stops: Gradient['stops']): Gradient {
  return { axis: { x1, y1, x2, y2 }, stops };
}

export function blend(from: Point, to: Point, ...colors: string[]): Gradient {
  return ramp(
    from,
    to,
    ...colors.map((color, index) => [index / (colors.length - 1), color] as const),
  );
}

/** Full colour at `from`, clear at `to`. */
export function fade(from: Point, to: Point, color: string): Gradient {
  return ramp(from, to, [0, color, 1], [1, color, 0]);
}

export function oval(x: number, y: number, rx: number, ry = rx): string {
  const [left, right, middle, a, b] = [x - rx, x + rx, y, rx, ry].map((n) => n.toFixed(2));
  return `M${left} ${middle}A${a} ${b} 0 1 0 ${right} ${middle}A${a} ${b} 0 1 0 ${left} ${middle}Z`;
}

export function box(x: number, y: number, width: number, height: number, radius: number): string {
  const corner = (dx: number, dy: number) =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}Z`;
}
