import { blend, type Layer, line, patch, placed, type Point } from '../drawing';
import { glow, OUTLINE, polyline, scatter, sliver, times } from './brushes';

// The scutes are laid out on a unit disc, as seen from above with the head at x = -1 and the near
// side at y = 1, and then bent over a dome.

export interface Carapace {
  halfLength: number;
  halfWidth: number;
  arch: number;
  /** How much narrower the back is than the front; 0 is an oval. */
  taper: number;
  /** Where the costal scutes' seams meet the rim, in degrees from the head: one more than scutes. */
  costalSeams: readonly number[];
  colors: { light: string; dark: string; seam: string };
  /** Colours of the streaks that fan across each scute. */
  rays?: readonly string[];
  /** How far each scute laps over the one behind it. */
  overlap?: number;
  /** How far the rear marginal scutes jut out. */
  serration?: number;
}

const CENTRE: Point = [226, 100];
const INNER_RIM = 0.87;
const MARGINALS = 12;

const mix = (a: Point, b: Point, share: number): Point => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];
const mirrored = (corners: Point[]) => corners.map(([x, y]): Point => [x, -y]);

function polar(degrees: number, radius: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return [-Math.cos(angle) * radius, Math.sin(angle) * radius];
}

const arc = (from: number, to: number, radius: number, steps = 5) =>
  times(steps + 1, (step) => polar(from + ((to - from) * step) / steps, radius));

function project({ halfLength, halfWidth, arch, taper }: Carapace, [x, y]: Point): Point {
  const across = y - 0.36 * (1 - x * x - y * y);
  return [
    CENTRE[0] + x * halfLength,
    CENTRE[1] + across * halfWidth * (1 - taper * x) - arch * (1 - x * x) + 7 * x,
  ];
}

/** The far costals, the near costals and the vertebrals, each row from the tail to the head. */
function largeScutes({ costalSeams, overlap = 0 }: Carapace): Point[][] {
  const seams = costalSeams.map((degrees, index) => {
    const outer = polar(degrees, INNER_RIM);
    const atEnd = index === 0 || index === costalSeams.length - 1;
    const inner: Point = atEnd ? outer : [outer[0] * 0.82, 0.29];
    const [x, y] = mix(inner, outer, 0.35);
    const lap: Point = [x + (atEnd ? 0 : overlap), y];
    return { degrees, inner, lap };
  });
  const [first, ...others] = seams;
  if (!first) return [];

  const costals: Point[][] = [];
  const vertebrals: Point[][] = [];
  const addVertebral = (half: Point[]) =>
    vertebrals.unshift([...half, ...mirrored(half).reverse()]);
  let front = first;
  let frontEdge = arc(0, first.degrees, INNER_RIM, 2);
  for (const back of others) {
    const [x] = mix(front.inner, back.inner, 0.5);
    const waist: Point = [x, 0.18];
    costals.unshift([
      front.inner,
      front.lap,
      ...arc(front.degrees, back.degrees, INNER_RIM),
      back.lap,
      back.inner,
      waist,
    ]);
    addVertebral([...frontEdge, waist, [x + overlap * 1.4, 0]]);
    frontEdge = [[x, 0], waist, back.inner];
    front = back;
  }
  addVertebral([...frontEdge, ...arc(front.degrees, 180, INNER_RIM, 2)]);
  return [...costals.map(mirrored), ...costals, ...vertebrals];
}

function marginalScutes({ serration = 0 }: Carapace): Point[][] {
  const span = 180 / MARGINALS;
  const near = times(MARGINALS, (index) => {
    const [from, to] = [index * span, (index + 1) * span];
    // The shell is longer than it is wide, so the same jut would look longer towards the tail.
    const jut = index < 5 ? 0 : serration * (0.45 + 0.55 * polar(to, 1)[1]);
    return [
      polar(from, 1),
      polar(from + span / 2, 1.005 + jut / 2),
      polar(Math.min(180 - jut * 30, to + jut * 10), 1 + jut),
      ...arc(to, from, INNER_RIM - 0.02, 2),
    ];
  });
  return [...near.map(mirrored), ...near];
}

function streaks(shell: Carapace, corners: Point[], seed: number): string {
  const [xs, ys] = [corners.map(([x]) => x), corners.map(([, y]) => y)];
  // A scute grows outwards from a point near its rear edge, and its pattern fans out from there.
  const origin: Point = [
    Math.min(...xs) * 0.32 + Math.max(...xs) * 0.68,
    (Math.min(...ys) + Math.max(...ys)) * 0.42,
  ];
  return subdivided(corners)
    .map((edge, index) => {
      if (scatter(index, seed) > 0.42) return '';
      const along = (share: number) => project(shell, mix(origin, edge, share));
      return sliver(
        along(scatter(seed, index) * 0.4),
        along(0.7),
        along(0.98),
        1 + scatter(index + 3, seed) * 2.6,
      );
    })
    .join('');
}

/** Extra points along each edge, so that it can bend with the dome. */
function subdivided(corners: Point[]): Point[] {
  return corners.flatMap((corner, index) => {
    const next = corners[(index + 1) % corners.length] ?? corner;
    const steps = Math.ceil(Math.hypot(next[0] - corner[0], next[1] - corner[1]) / 0.07);
    return times(steps, (step) => mix(corner, next, step / steps));
  });
}

export function carapace(shell: Carapace): Layer {
  const { colors, rays = [], overlap, halfLength, halfWidth, arch } = shell;
  const trace = (corners: Point[]) =>
    `${polyline(subdivided(corners).map((point) => project(shell, point)))}Z`;
  const [x, y] = CENTRE;
  const horn = blend(
    [x, y - halfWidth - arch],
    [x + 8, y + halfWidth],
    colors.dark,
    colors.light,
    colors.light,
    colors.dark,
  );
  const rim = marginalScutes(shell).map(trace).join('');

  const scutes = largeScutes(shell).flatMap((corners, index) => {
    const d = trace(corners);
    return [
      ...(overlap ? [placed('translate(2.4 1)', patch(d, OUTLINE, 0.6))] : []),
      patch(d, horn),
      ...rays.map((color, ray) => patch(streaks(shell, corners, index * 5 + ray), color, 0.5)),
      line(d, colors.seam, 1.2),
    ];
  });

  return {
    layers: [
      line(rim, OUTLINE, 2.2, 0.75),
      { d: rim, fill: horn, stroke: colors.seam, width: 1 },
      ...scutes,
      {
        clip: trace(arc(0, 360, 1, 48)),
        layers: [
          glow([x - 22, y - arch - 18, halfLength * 0.75, 24], '#ffffff', 0.24),
          glow([x + 30, y + halfWidth, halfLength * 1.3, 46], OUTLINE, 0.3, -6),
        ],
      },
    ],
  };
}
