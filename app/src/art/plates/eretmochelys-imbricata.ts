import { turtle } from '../anatomy/turtle';

/** A narrow hooked beak, four pairs of costals that overlap like tiles, and a saw-edged rim. */
export const hawksbillTurtle = () =>
  turtle({
    shell: {
      halfLength: 110,
      halfWidth: 53,
      arch: 10,
      taper: 0.24,
      costalSeams: [22, 60, 89, 118, 158],
      colors: { light: '#a86a26', dark: '#4f2a12', seam: '#f7dc9c' },
      rays: ['#cf9638', '#2a150a', '#3d1c0b'],
      overlap: 0.075,
      serration: 0.1,
    },
    skin: { scale: '#3f2a1b', seam: '#f0dc9f', throat: '#f1e2b0' },
    head: {
      outline:
        'M19 108C16 100 22 94 32 90C42 82 54 79 68 81C78 82 86 85 94 86C106 87 118 82 136 78L150 130C128 128 110 118 94 115C76 113 56 114 42 110L25 105Q22 105 19 108Z',
      scaled: 'M30 88L44 74H84L88 92L82 102L72 106L60 101L40 96Z',
      beak: 'M12 98L31 89Q40 99 58 99L63 104L50 112L14 112Z',
      beakColor: '#cfae68',
      mouth: 'M22 105C30 100 46 106 63 103',
      eye: [50, 91],
      fromAbove: { halfWidth: 14, snout: 26, prefrontalPairs: 2 },
    },
    claws: 2,
  });
