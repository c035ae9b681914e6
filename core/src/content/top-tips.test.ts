import { describe, expect, it } from 'vitest';
import { ANIMAL_GROUPS, GEARS, SETTINGS, STATUSES } from '../reports/vocabulary';
import { BUNDLED_CONTENT } from './bundled';
import { getSoleSetting, topTips } from './top-tips';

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

/** Each line with the situation that it is shown for: a label narrows an undecided setting. */
function listLabelledAdvice(situation) {
  const { dos, donts } = topTips(BUNDLED_CONTENT.tips, situation);
  return [...dos, ...donts].map((tip) => ({
    ...situation,
    setting: situation.setting ?? getSoleSetting(tip) ?? null,
    line: tip.text.en,
  }));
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
    [/dogs|bury|back into the sea/, (s) => s.setting === 'shore'],
    [/distance|Don’t cut/, (s) => !mayBeHooked(s)],
    [/land it|60 cm/, isHooked],
  ])('says %s only where it is right', (words, isRight) => {
    const saidIn = situations.flatMap(listLabelledAdvice).filter(({ line }) => words.test(line));
    expect(saidIn).not.toEqual([]);
    expect(saidIn.filter((s) => !isRight(s))).toEqual([]);
  });

  it.each([
    [/blowhole/, (s) => isAliveAshore(s) && s.group === 'cetacean'],
    [/^Don’t push it back/, isAliveAshore],
    [/can’t land it, cut the line/, isHooked],
    [/^Don’t follow/, (s) => s.status === 'sighting' && s.setting === 'sea'],
    [
      /into (the water|surf)/,
      (s) => s.status !== 'sighting' && s.setting === 'sea' && !isHooked(s),
    ],
    [/take the hook out/, isHooked],
  ])('says %s wherever it is vital', (words, isVital) => {
    const silent = situations.filter((s) => !advice(s).some((line) => words.test(line)));
    expect(silent.filter(isVital)).toEqual([]);
  });

  it.each(['live_stranded', 'injured', 'entangled'])(
    'starts the don’ts for %s with "Don’t push it back" before any choice is made',
    (status) => {
      const { donts } = topTips(BUNDLED_CONTENT.tips, {
        status,
        setting: null,
        group: null,
        gear: null,
      });
      expect(donts[0].text.en).toMatch(/^Don’t push it back/);
    },
  );

  it('spends no place on "Call the hotline" for an incident', () => {
    const incidents = situations.filter(({ status }) => status !== 'sighting');
    expect(incidents.flatMap(advice).filter((line) => line.startsWith('Call'))).toEqual([]);
  });

  it('ranks by `order`, not by the place in the list', () => {
    const reversed = [...BUNDLED_CONTENT.tips].reverse();
    expect(topTips(reversed, situations[0])).toEqual(topTips(BUNDLED_CONTENT.tips, situations[0]));
  });
});
