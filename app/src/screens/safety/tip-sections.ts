import type { GuidanceTip } from '@tidecall/core/content/schemas';

const SECTIONS = ['anywhere', 'hook', 'shore', 'sea'] as const;
export type TipSection = (typeof SECTIONS)[number];

/** The one value that a tip is narrowed to, if it is narrowed. */
function sole<Value>(values: readonly Value[] = []): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

/** Which animals a tip is for, or nothing if it is for them all. */
export function animalsOf({ groups, gears }: GuidanceTip) {
  const gear = sole(gears);
  if (!gear) return sole(groups);
  return sole(groups) ? (`${gear}Turtle` as const) : (`${gear}TurtleOrCetacean` as const);
}

// An angler's steps are kept together: they differ from all the other advice.
function sectionOf(tip: GuidanceTip): TipSection {
  return sole(tip.settings) ?? (animalsOf(tip) === 'hookTurtle' ? 'hook' : 'anywhere');
}

/** Sorts one status's tips by where they apply. Each is in exactly one section. */
export function inSections(tips: readonly GuidanceTip[]) {
  return SECTIONS.map((section) => ({
    section,
    tips: tips.filter((tip) => sectionOf(tip) === section),
  })).filter((each) => each.tips.length > 0);
}
