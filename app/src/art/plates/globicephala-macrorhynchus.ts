import { glow } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { line } from '../drawing';

/** A bulging forehead, a wide low fin set well forward, a grey saddle and a deep tail stock. */
export const pilotWhale = () =>
  cetacean({
    body: 'M18 114C9 108 7 92 15 80C24 67 46 64 68 64C82 63 94 63 104 62C124 54 144 36 172 36C186 36 195 42 196 48C196 51 192 50 188 51C180 54 182 65 198 68C246 72 300 80 338 96Q358 101 372 104Q356 109 338 114C314 127 290 130 264 132C224 138 184 144 140 143C100 142 62 137 38 129C28 126 19 123 17 119Q16 116 18 114Z',
    skin: ['#1d1f24', '#2a2d33', '#363940', '#44474e'],
    marks: [
      glow([212, 76, 38, 11], '#aab0b8', 0.7, 6),
      glow([82, 85, 34, 4], '#aab0b8', 0.4, -26),
      glow([70, 135, 42, 10], '#aab0b8', 0.7, 12),
      glow([30, 80, 19, 9], '#ffffff', 0.24, -35),
      line('M19 119C30 119.5 42 116 49 110.5', '#8a949e', 0.8, 0.6),
    ],
    mouth: 'M17 117.5C30 118.5 41 115 49 109',
    eye: [56, 103, 0.9],
    flipper: { shape: FLIPPERS.sickle, at: [80, 126], size: 0.98, color: '#1f2227' },
    flukes: { notch: [372, 104], size: 1, color: '#2a2d33' },
  });
