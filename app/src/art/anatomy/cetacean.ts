import {
  blend,
  type Drawing,
  type Layer,
  line,
  oval,
  patch,
  placed,
  type Point,
  ramp,
} from '../drawing';
import { form, glow, OUTLINE, plate } from './brushes';

/** Open outlines, from the front of the root, round the tip, to the armpit. The root is at 0, 0. */
export const FLIPPERS = {
  pointed: 'M-9-2C-3 15 16 32 42 35C45 35 45 33 42 31C32 24 29 15 21 8C17 4 13 1 10-4',
  paddle: 'M-9-2C-5 15 10 33 31 36C39 37 41 32 38 26C33 15 23 6 10-4',
  sickle: 'M-8-2C-3 18 24 33 64 35C66 35 66 34 64 33C44 25 26 15 10-4',
  elbowed:
    'M-8-2C-7 6-7 16 1 19C9 22 19 20 27 25C33 29 39 33 44 33C46 33 45 30 42 27C34 15 22 6 8-4',
  slender: 'M-7-2C0 12 24 27 50 30C52 30 52 29 50 27C38 15 22 5 9-4',
};

const FLUKES =
  'M1 0C6-1 6-6 7-10C8-14 10-17 13-20C-2-21-15-12-32-5V6C-18 12-2 27 19 25C14 22 12 18 10 13C8 8 8 2 1 0Z';

interface Cetacean {
  /** Head to the left, with the dorsal fin, tapering to the notch of the flukes. */
  body: string;
  /** From the back down to the belly. */
  skin: readonly string[];
  /** Painted inside the body, in order. */
  marks: readonly Layer[];
  mouth: string;
  eye: readonly [x: number, y: number, size: number];
  flipper: { shape: string; at: Point; size: number; color: string; marks?: readonly Layer[] };
  flukes: { notch: Point; size: number; color: string; shape?: string };
  /** Painted last and not clipped: teeth, a blow, a second view. */
  extras?: readonly Layer[];
}

function eyeAt([x, y, size]: Cetacean['eye']): Layer {
  return placed(
    `translate(${x} ${y}) scale(${size})`,
    glow([0, 0, 7, 5], OUTLINE, 0.3),
    line('M-3.8-1.5Q0-4.6 4-1.3M-3 2.1Q0 3.7 3.2 1.9', '#ffffff', 0.6, 0.35),
    patch('M-3.2 0Q0-3.8 3.4 0Q0 3.4-3.2 0Z', '#0a0d11'),
    patch(oval(-0.7, -0.6, 0.5), '#ffffff', 0.85),
  );
}

function flukesAt({ notch, size, color, shape = FLUKES }: Cetacean['flukes']): Layer {
  // Turned a little towards the viewer, as in printed guides, and faded into the tail stock.
  return placed(
    `translate(${notch.join(' ')}) scale(${size})`,
    patch(shape, ramp([-32, 0], [-27, 0], [0, color, 0], [1, color, 1])),
    {
      clip: shape,
      layers: [
        glow([2, -16, 26, 12], OUTLINE, 0.22, -20),
        glow([-12, 3, 20, 3], OUTLINE, 0.3, -8),
        glow([0, 15, 20, 6], '#ffffff', 0.16, 32),
      ],
    },
  );
}

function flipperAt({ shape, at, size, color, marks = [] }: Cetacean['flipper']): Layer {
  return placed(
    `translate(${at.join(' ')}) scale(${size})`,
    patch(shape, ramp([0, -4], [0.6, 2], [0, color, 0], [1, color, 1])),
    { clip: shape, layers: [...marks, glow([10, 16, 24, 6], '#ffffff', 0.18, 42)] },
    { clip: 'M-20 2H120V90H-20Z', layers: [line(shape, OUTLINE, 0.6 / size, 0.6)] },
  );
}

export function cetacean({
  body,
  skin,
  marks,
  mouth,
  eye,
  flipper,
  flukes,
  extras = [],
}: Cetacean): Drawing {
  return plate(
    form(
      body,
      patch(body, blend([0, 64], [0, 140], ...skin)),
      ...marks,
      glow([...flukes.notch, 62, 34], flukes.color, 1),
      glow([135, 84, 95, 11], '#ffffff', 0.17, -5),
      glow([265, 91, 70, 6], '#ffffff', 0.12, 10),
      glow([180, 148, 170, 22], '#2b4157', 0.22, -2),
    ),
    flukesAt(flukes),
    line(mouth, OUTLINE, 0.85, 0.85),
    eyeAt(eye),
    flipperAt(flipper),
    ...extras,
  );
}
