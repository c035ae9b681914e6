import { glow, sliver, wash } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { oval, patch } from '../drawing';

/** The hourglass: tan in front, grey behind, crossing where the dark back dips under the fin. */
export const commonDolphin = () =>
  cetacean({
    body: 'M9 112C18 109.5 34 107.5 45 104.5C50 94 62 87 82 81C108 74 138 71 168 71C183 60 197 41 220 37C224 36.5 225 38 223 41C215 51 214 68 230 76C268 82 305 93 338 98Q358 101 372 104Q356 108 338 111C315 116 295 119 270 124C230 132 192 137 154 136C118 135 88 130 64 121.5C48 117.5 24 117.5 11 116.5C7 116 7 113 9 112Z',
    skin: ['#ffffff', '#f4f2ee'],
    marks: [
      wash('M200 108C226 112 248 122 270 128L380 120V70H200Z', '#a3adb6', 2),
      wash('M48 102C66 108 88 116 120 118C152 119 182 114 202 107V70H48Z', '#dcbd7c', 2),
      glow([118, 110, 60, 11], '#f0dca9', 0.8),
      wash(
        'M46 101C64 91 92 87 120 89C154 91 180 99 202 111C220 98 244 92 272 94C300 96 322 104 345 108H380V20H46Z',
        '#272d36',
        1.2,
      ),
      patch(
        'M5 108L45 103Q58 103 73 103.5V107Q58 106 50 109L44 114L5 118Z' + oval(73, 105, 5, 3.6),
        '#272d36',
      ),
      patch('M40 116Q72 113 106 117L106 126Q76 117 40 117.5Z', '#343b45'),
      patch(sliver([104, 116], [180, 119], [256, 127], 1.8), '#7b858f', 0.55),
    ],
    mouth: 'M8 114C24 113 44 112.5 56 112.5Q63 112.5 67 110',
    eye: [73, 105, 0.95],
    flipper: { shape: FLIPPERS.pointed, at: [107, 121], size: 0.95, color: '#343b45' },
    flukes: { notch: [372, 104], size: 0.92, color: '#303741' },
    extras: [glow([203, 61, 10, 17], '#c4cad0', 0.3, 35)],
  });
