import { BUNDLED_CONTENT } from '@tidecall/core/content/bundled';
import { expect, it } from 'vitest';
import { animalsOf, inSections } from './tip-sections';

const general = {
  ...BUNDLED_CONTENT.tips[0],
  settings: ['shore', 'sea'],
  groups: ['cetacean', 'turtle'],
};

it.each([
  [{}, 'anywhere', undefined],
  [{ settings: ['shore', 'shore'], groups: ['cetacean'] }, 'shore', 'cetacean'],
  [{ groups: ['turtle'], gears: ['hook'] }, 'hook', 'hookTurtle'],
  [{ groups: ['turtle'], gears: ['hook'], settings: ['sea'] }, 'sea', 'hookTurtle'],
  [{ groups: ['turtle'], gears: ['hook', 'net'] }, 'anywhere', 'turtle'],
  [{ gears: ['net'] }, 'anywhere', 'netTurtleOrCetacean'],
])('files a tip for %o under %s, marked %s', (scope, section, animals) => {
  const tip = { ...general, ...scope };
  expect(inSections([tip])).toEqual([{ section, tips: [tip] }]);
  expect(animalsOf(tip)).toBe(animals);
});
