import { blend, type Drawing, type Layer, line, oval, patch, placed, type Point } from '../drawing';
import { form, glow, OUTLINE, plate, scales } from './brushes';
import { type Carapace, carapace } from './carapace';

const FORE_FLIPPER =
  'M-13-8C-20 8-20 27-6 40C14 57 56 66 92 61C96 60 95 58 91 56C66 47 40 38 24 24C18 16 18 4 18-8Z';
const HIND_FLIPPER = 'M-14-6C-10 14 8 32 34 35C46 36 54 31 52 24C46 8 28-4 12-14Z';
const CLAWS = ['M6 47q1 6 6 8l0-5Z', 'M23 54q2 5 7 7l-1-5Z'];

interface Skin {
  scale: string;
  seam: string;
  throat: string;
}

interface Head {
  /** With the neck, which ends under the shell. */
  outline: string;
  /** The part that large scales cover. */
  scaled: string;
  beak: string;
  beakColor: string;
  mouth: string;
  eye: Point;
  /** A second view, to count the scales between the eyes. */
  fromAbove: { halfWidth: number; snout: number; prefrontalPairs: 1 | 2 };
}

interface Turtle {
  shell: Carapace;
  skin: Skin;
  head: Head;
  claws: 1 | 2;
}

export function turtleEye([x, y]: Point): Layer {
  return placed(
    `translate(${x} ${y}) rotate(-12)`,
    { d: 'M-6 .5Q-1-7.5 6.5 0Q1 7-6 .5Z', fill: '#17130f', stroke: '#b9b298', width: 0.9 },
    patch(oval(-1, -1.2, 0.9), '#ffffff', 0.85),
    line('M-7-1.5Q-1-9 7.5-2', OUTLINE, 0.9, 0.7),
  );
}

function flipper(outline: string, seams: string, skin: Skin): Layer {
  return form(
    outline,
    patch(outline, skin.scale),
    glow([44, 50, 60, 20], OUTLINE, 0.3, 18),
    line(seams, skin.seam, 0.8, 0.85),
    glow([-4, -4, 30, 26], skin.throat, 0.75),
    line(outline, skin.seam, 2.2, 0.7),
  );
}

function headInProfile(
  { outline, scaled, beak, beakColor, mouth, eye }: Head,
  skin: Skin,
): Layer[] {
  return [
    form(
      outline,
      patch(outline, blend([90, 72], [86, 116], skin.scale, skin.throat)),
      line(
        'M98 84q6 16 0 34M106 84q6 18 0 38M114 84q6 20 0 42M66 116q18-2 36 6',
        OUTLINE,
        0.7,
        0.22,
      ),
      {
        clip: scaled,
        layers: [
          patch(scaled, skin.scale),
          line(scales([60, 94, 46, 36], 12) + scaled, skin.seam, 1.1),
        ],
      },
      { d: beak, fill: beakColor, stroke: skin.seam, width: 0.8 },
      glow([58, 84, 26, 8], '#ffffff', 0.2, -10),
      glow([128, 102, 24, 40], OUTLINE, 0.45),
    ),
    line(mouth, OUTLINE, 1, 0.85),
    turtleEye(eye),
  ];
}

function headFromAbove({ fromAbove, beakColor }: Head, skin: Skin): Layer {
  const { halfWidth: w, snout, prefrontalPairs } = fromAbove;
  const outline = `M${-snout} -2C${-snout + 6} ${-w * 0.6} -2 ${-w} 12 ${-w}Q22 ${-w} 34 ${-w * 0.6}V${w * 0.6}Q22 ${w} 12 ${w}C-2 ${w} ${-snout + 6} ${w * 0.6} ${-snout} 2Z`;
  const lens = oval(0, 0, 28);
  const prefrontals =
    prefrontalPairs === 1
      ? 'M-12 0Q-13-5-7-6L2-7Q6-4 4 0Z'
      : 'M-12 0Q-13-4-5-6L-4 0ZM-4 0L-5-6L2-7Q6-4 4 0Z';
  const side: Layer[] = [
    { d: oval(-1, -w * 0.76, 4, 2.2), fill: '#17130f', stroke: skin.seam, width: 0.6 },
    { d: prefrontals, fill: '#f6e3a6', stroke: '#3a2a1a', width: 0.9 },
  ];
  return placed(
    'translate(58 164)',
    patch(lens, '#ffffff', 0.7),
    {
      clip: lens,
      layers: [
        form(
          outline,
          patch(outline, skin.scale),
          line(scales([22, 0, 19, 26], 9), skin.seam, 0.7),
          patch(oval(-snout - 4, 0, snout - 9, 16), beakColor),
        ),
        ...side,
        placed('scale(1 -1)', ...side),
      ],
    },
    line(lens, OUTLINE, 0.6, 0.4),
  );
}

/** A hard-shelled turtle from the side and a little above, so that its scutes can be counted. */
export function turtle({ shell, skin, head, claws }: Turtle): Drawing {
  const fore = flipper(FORE_FLIPPER, scales([36, 28, 60, 42], 9), skin);
  const hind = flipper(HIND_FLIPPER, scales([20, 12, 36, 28], 8), skin);
  return plate(
    placed(
      'translate(140 70) rotate(-14) scale(0.7 -0.78)',
      fore,
      patch(FORE_FLIPPER, OUTLINE, 0.2),
    ),
    placed('translate(312 92) scale(0.9 -0.66)', hind, patch(HIND_FLIPPER, OUTLINE, 0.2)),
    placed('translate(302 126)', hind),
    ...headInProfile(head, skin),
    placed(
      'translate(146 124) scale(1.08)',
      patch(CLAWS.slice(0, claws).join(''), '#3a2f24'),
      fore,
    ),
    carapace(shell),
    headFromAbove(head, skin),
  );
}
