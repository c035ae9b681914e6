import { turtle } from '../anatomy/turtle';

/** A massive head, and a long red-brown shell with five pairs of costals, the first one small. */
export const loggerheadTurtle = () =>
  turtle({
    shell: {
      halfLength: 112,
      halfWidth: 56,
      arch: 12,
      taper: 0.28,
      costalSeams: [16, 48, 75, 100, 126, 160],
      colors: { light: '#a4502a', dark: '#682d18', seam: '#e6b877' },
      rays: ['#853c1e'],
      serration: 0.015,
    },
    skin: { scale: '#8f4823', seam: '#f2d896', throat: '#f3dc9c' },
    head: {
      outline:
        'M14 106C11 94 18 81 32 73C48 64 76 63 96 72C108 77 120 76 136 74L150 134C128 136 112 132 96 130C74 132 44 129 27 119Q19 114 17 107Z',
      scaled: 'M16 86L28 58H94L100 90L94 108L78 116L60 106L34 93Z',
      beak: 'M8 88L24 88Q34 99 54 100L63 111L50 122L18 122Z',
      beakColor: '#dcb970',
      mouth: 'M16 107C26 103 44 114 64 110',
      eye: [40, 87],
      fromAbove: { halfWidth: 22, snout: 20, prefrontalPairs: 2 },
    },
    claws: 2,
  });
