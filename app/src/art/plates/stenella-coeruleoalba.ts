import { sliver, wash } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { oval, patch } from '../drawing';

/** Dark lines from the eye to the vent and to the flipper, and a pale blaze towards the fin. */
export const stripedDolphin = () =>
  cetacean({
    body: 'M11 112C18 109.5 28 107.5 37 104.5C41 93 55 85 78 79C104 72 138 69 167 69C182 58 197 41 221 38C225 37.5 226 39 223 42C214 51 213 66 229 74C268 80 305 92 338 98Q358 101 372 104Q356 108 338 111C315 117 295 121 270 126C230 135 192 140 154 139C116 138 84 132 58 123C44 119 24 118.5 13 117C9 116.5 9 113 11 112Z',
    skin: ['#9db0c1', '#adbdca', '#bfcbd5'],
    marks: [
      patch('M20 114L66 106C120 103 200 105 272 127V150H20Z', '#fcf8f6'),
      wash(
        'M39 99C58 89 86 91 114 89C146 87 172 81 198 76C182 85 164 92 146 97C184 101 214 97 240 91C274 88 310 100 350 105V20H39Z',
        '#33445a',
        1.5,
      ),
      patch('M66 104C126 101 206 103 276 124L266 129C204 108 126 105 66 107Z', '#1b2431'),
      patch(
        sliver([72, 107], [100, 109], [130, 115], 1.6) +
          'M66 106Q88 113 110 120L97 125Q84 114 66 108Z',
        '#1b2431',
      ),
      patch(
        'M5 106L37 103Q52 104 66 103.5V107.5Q54 107 47 109L50 113L30 116L24 121H5Z' +
          oval(66, 105.5, 5, 3.4),
        '#1b2431',
      ),
    ],
    mouth: 'M10 114.5C24 113.5 38 113.5 49 113.5Q56 113 60 110.5',
    eye: [66, 105.5, 0.95],
    flipper: { shape: FLIPPERS.pointed, at: [103, 123], size: 0.9, color: '#263344' },
    flukes: { notch: [372, 104], size: 0.92, color: '#35465b' },
  });
