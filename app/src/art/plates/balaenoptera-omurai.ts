import { glow, plate, sliver, wash } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { headFromAbove, pleats } from '../anatomy/rorqual';
import { line, patch, placed } from '../drawing';

const rightSide = () =>
  cetacean({
    body: 'M15 104C30 98 52 93 72 90Q77 87.5 84 89C122 84 170 83 214 85C234 86 248 87 258 88C268 84 276 73 293 73C296 73 296 74.5 293 76C285 80 282 88 289 92C308 95 324 98 340 100Q358 102 370 105Q356 108 340 111C318 116 294 119 270 121C230 127 190 131 148 132C106 133 64 129 38 119C26 115 16 111 14 107Z',
    skin: ['#2e353f', '#3d4651', '#59636e', '#838c95'],
    marks: [
      wash('M80 120C120 121 150 122 180 120C210 120 236 123 266 126V150H80Z', '#f2efec', 6),
      wash('M10 106C36 104 62 103 80 107Q92 112 104 122V150H10Z', '#f8f6f2', 1),
      glow([106, 98, 20, 9], '#d3d9de', 0.75, -40),
      patch(
        sliver([124, 116], [164, 100], [128, 85], 6) + sliver([142, 114], [182, 100], [146, 85], 3),
        '#d3d9de',
        0.65,
      ),
      patch(
        sliver([92, 107], [104, 101], [114, 88], 2.5) +
          sliver([104, 114], [118, 106], [124, 92], 3),
        '#2e353f',
        0.75,
      ),
      pleats([26, 111], [184, 118], 2.4, '#8a949e'),
    ],
    mouth: 'M15 105C36 103 62 102 80 106Q88 109 94 112',
    eye: [91, 105, 0.7],
    flipper: {
      shape: FLIPPERS.slender,
      at: [124, 119],
      size: 0.78,
      color: '#414a55',
      marks: [line('M-7-2C0 12 24 27 50 30', '#f8f6f2', 4)],
    },
    flukes: { notch: [370, 105], size: 0.95, color: '#3d4651' },
    extras: [
      headFromAbove('#454e5a', 'M8 0H60', {
        d: 'M2 3C18 14 50 21 76 21.4V20C54 17 22 12 5 2Z',
        fill: '#f8f6f2',
        stroke: '#59636e',
        width: 0.4,
      }),
    ],
  });

/** The one plate that faces right, since only that side of the jaw is white. One head ridge. */
export const omurasWhale = () =>
  plate(placed('translate(400 0) scale(-1 1)', ...rightSide().layers));
