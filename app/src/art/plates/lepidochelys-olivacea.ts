import { turtle } from '../anatomy/turtle';

/** A round, high, olive-grey shell with many narrow costals: seven pairs here, of five to nine. */
export const oliveRidleyTurtle = () =>
  turtle({
    shell: {
      halfLength: 98,
      halfWidth: 65,
      arch: 14,
      taper: 0.08,
      costalSeams: [16, 46, 65, 82, 98, 115, 134, 162],
      colors: { light: '#85906c', dark: '#525e49', seam: '#d3d8b8' },
    },
    skin: { scale: '#667062', seam: '#d5d9c2', throat: '#ebebd0' },
    head: {
      outline:
        'M36 105C34 97 40 89 49 83C61 75 80 75 94 81C108 85 122 80 146 74L156 132C132 132 112 124 96 121C80 121 58 119 46 112Q41 109 39 105Z',
      scaled: 'M38 90L48 70H92L96 92L90 105L80 110L68 104L50 96Z',
      beak: 'M30 93L44 92Q52 100 66 100L71 107L60 114L36 114Z',
      beakColor: '#d6d3b0',
      mouth: 'M38 105C46 102 58 109 72 106',
      eye: [57, 91],
      fromAbove: { halfWidth: 18, snout: 18, prefrontalPairs: 2 },
    },
    claws: 2,
  });
