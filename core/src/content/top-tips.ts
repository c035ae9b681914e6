import {
  GEARS,
  SETTINGS,
  SPECIES_GROUPS,
  type AnimalGroup,
  type Gear,
  type Setting,
  type Status,
} from '../reports/vocabulary';
import type { GuidanceTip } from './schemas';
import type { TipKind } from './vocabulary';

const TOP = 3;

/** What the reporter has chosen so far; null is undecided. */
export interface Situation {
  status: Status;
  setting: Setting | null;
  group: AnimalGroup | null;
  gear: Gear | null;
}

function holdsThroughout(tip: GuidanceTip, { status, setting, group, gear }: Situation): boolean {
  const settings = setting ? [setting] : SETTINGS;
  const groups = group && group !== 'unknown' ? [group] : SPECIES_GROUPS;
  // Only a turtle is asked about gear, so an answer left over from one counts for nothing else.
  const gears = gear && group === 'turtle' ? [gear] : GEARS;
  const gearMatters = status === 'entangled' && group !== 'cetacean';
  return (
    tip.status === status &&
    settings.every((each) => tip.settings.includes(each)) &&
    groups.every((each) => tip.groups.includes(each)) &&
    (!gearMatters || gears.every((each) => tip.gears?.includes(each) ?? true))
  );
}

/**
 * The three highest-ranked do's and don'ts that are true for any undecided group or gear. While the
 * setting is undecided, they start with the first tip for each setting: see `getSoleSetting`.
 */
export function topTips(
  tips: readonly GuidanceTip[],
  situation: Situation,
): { dos: GuidanceTip[]; donts: GuidanceTip[] } {
  const ranked = [...tips].sort((a, b) => a.order - b.order);

  function selectTop(kind: TipKind) {
    const listFor = (setting: Setting | null) =>
      ranked.filter((tip) => tip.kind === kind && holdsThroughout(tip, { ...situation, setting }));
    if (situation.setting) return listFor(situation.setting).slice(0, TOP);
    const leading = SETTINGS.flatMap((setting) => listFor(setting).slice(0, 1));
    return [...new Set([...leading, ...listFor(null)])].slice(0, TOP);
  }

  return { dos: selectTop('do'), donts: selectTop('dont') };
}

/** The setting to label `tip` with, if it is true in only one. */
export function getSoleSetting({ settings }: GuidanceTip): Setting | undefined {
  return new Set(settings).size === 1 ? settings[0] : undefined;
}
