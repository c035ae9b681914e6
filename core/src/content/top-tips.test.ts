import { describe, expect, it } from 'vitest';
import { ANIMAL_GROUPS, GEARS, SETTINGS, STATUSES } from '../reports/vocabulary';
import { BUNDLED_CONTENT } from './bundled';
import { topTips } from './top-tips';

const situations = STATUSES.flatMap((status) =>
  [...SETTINGS, null].flatMap((setting) =>
    [...ANIMAL_GROUPS, null].flatMap((group) =>
      [...GEARS, null].map((gear) => ({ status, setting, group, gear })),
    ),
  ),
);

function advice(situation) {
  const { dos, donts } = topTips(BUNDLED_CONTENT.tips, situation);
  return [...dos, ...donts].map(({ text }) => text.en);
}

const isHooked = (s) => s.status === 'entangled' && s.group === 'turtle' && s.gear === 'hook';
const mayBeHooked = (s) =>
  s.status === 'entangled' && s.group !== 'cetacean' && !(s.group === 'turtle' && s.gear === 'net');
const isAliveAshore = (s) => !['sighting', 'dead'].includes(s.status) && s.setting === 'shore';

describe('topTips', () => {
  it('gives three do’s and three don’ts, short and all different, in every situation', () => {
    for (const situation of situations) {
      const { dos, donts } = topTips(BUNDLED_CONTENT.tips, situation);
      const lines = advice(situation);
      expect([dos.length, donts.length, new Set(lines).size], JSON.stringify(situation)).toEqual([
        3, 3, 6,
      ]);
      for (const line of lines) expect(line.length, line).toBeLessThanOrEqual(100);
    }
  });

  it.each([
    [/skin wet|blowhole/, (s) => isAliveAshore(s) && s.group === 'cetacean'],
    [/shell|turtle|nest/, (s) => s.group === 'turtle'],
    [/whale|dolphin/i, (s) => s.group === 'cetacean'],
    [/boat|knots|neutral|drifting/, (s) => s.setting === 'sea'],
    [/dogs|bury|back in the sea/, (s) => s.setting === 'shore'],
    [/distance|Don’t cut/, (s) => !mayBeHooked(s)],
    [/land it|60 cm/, isHooked],
  ])('says %s only where it is right', (words, isRight) => {
    const saidIn = situations.filter((s) => advice(s).some((line) => words.test(line)));
    expect(saidIn).not.toEqual([]);
    expect(saidIn.filter((s) => !isRight(s))).toEqual([]);
  });

  it.each([
    [/^Call the hotline/, (s) => s.status !== 'sighting'],
    [/blowhole/, (s) => isAliveAshore(s) && s.group === 'cetacean'],
    [/back in the sea|out to sea/, (s) => isAliveAshore(s) && !isHooked(s)],
    [
      /into (the water|surf)/,
      (s) => s.status !== 'sighting' && s.setting === 'sea' && !isHooked(s),
    ],
    [/take the hook out/, isHooked],
  ])('says %s wherever it is vital', (words, isVital) => {
    const silent = situations.filter((s) => !advice(s).some((line) => words.test(line)));
    expect(silent.filter(isVital)).toEqual([]);
  });

  it('ranks by `order`, not by the place in the list', () => {
    const reversed = [...BUNDLED_CONTENT.tips].reverse();
    expect(topTips(reversed, situations[0])).toEqual(topTips(BUNDLED_CONTENT.tips, situations[0]));
  });
});
