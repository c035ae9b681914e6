import { turtle } from '../anatomy/turtle';

/** A small blunt head, one pair of scales between the eyes, four pairs of costals edge to edge. */
export const greenTurtle = () =>
  turtle({
    shell: {
      halfLength: 112,
      halfWidth: 58,
      arch: 12,
      taper: 0.14,
      costalSeams: [22, 62, 92, 122, 160],
      colors: { light: '#74633a', dark: '#443e28', seam: '#ddd6a8' },
      rays: ['#3a2e1b', '#9c9150'],
    },
    skin: { scale: '#57503a', seam: '#e8e3c6', throat: '#ece6c8' },
    head: {
      outline:
        'M37 100C36 92 42 84 52 81C64 77 80 79 92 84C104 86 116 82 134 78L150 130C128 130 110 122 94 118C78 116 58 117 46 111Q38 107 37 100Z',
      scaled: 'M36 92L44 74H88L92 92L86 104L76 109L64 104L48 96Z',
      beak: 'M32 92L44 93Q50 100 62 100L66 105L56 110L40 112Z',
      beakColor: '#c4bb98',
      mouth: 'M38 103C46 103 56 107 67 104',
      eye: [54, 92],
      fromAbove: { halfWidth: 16, snout: 16, prefrontalPairs: 1 },
    },
    claws: 1,
  });
