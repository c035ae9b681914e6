import { glow, OUTLINE, sliver, spots, wash } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { line, patch } from '../drawing';

/** Slimmer than the common bottlenose, with a longer beak and a spotted belly. */
export const indoPacificBottlenose = () =>
  cetacean({
    body: 'M11 113C18 110 30 108 39 105C42 93 56 84 78 78C104 71 135 68 163 68C180 57 197 37 224 34C229 33.5 230 35 227 38C217 48 216 65 233 74C270 80 305 91 338 97Q358 100 372 104Q356 108 338 112C315 118 295 121 270 126C230 135 190 140 152 139C114 138 84 133 60 124C44 119.5 24 120 13 118.5C9 118 8 114.5 11 113Z',
    skin: ['#7b858e', '#969fa7', '#b3bac0', '#cfd3d6'],
    marks: [
      wash('M8 121C40 117 72 120 102 124C150 120 210 124 272 128V160H8Z', '#f3efed', 8),
      wash(
        'M41 99C60 87 88 86 120 92C160 100 200 95 236 84C270 82 310 91 345 95V20H41Z',
        '#565f6a',
        3,
      ),
      patch(sliver([70, 108], [86, 113], [102, 124], 4), '#565f6a', 0.35),
      glow([28, 108, 22, 6], '#565f6a', 0.85, -14),
      spots([186, 125, 92, 15], 170, 2.2, '#49525c'),
      spots([88, 125, 24, 8], 22, 1.7, '#49525c'),
      line('M39 105Q45 108 53 108M70 82q3 0 5-2', OUTLINE, 0.7, 0.45),
    ],
    mouth: 'M10 115.5C24 114 40 114 51 114Q59 114 63 111',
    eye: [69, 106, 1],
    flipper: { shape: FLIPPERS.pointed, at: [103, 123], size: 1.05, color: '#616b75' },
    flukes: { notch: [372, 104], size: 1, color: '#616b75' },
  });
