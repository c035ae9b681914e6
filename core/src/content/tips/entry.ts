import { SETTINGS, SPECIES_GROUPS, type Status } from '../../reports/vocabulary';
import type { GuidanceTip } from '../schemas';
import { trilingual } from '../trilingual';
import { TIP_KINDS, type TipKind } from '../vocabulary';

export type Scope = Partial<Pick<GuidanceTip, 'settings' | 'groups' | 'gears'>>;
type TipEntry = Scope & Pick<GuidanceTip, 'text'> & { name: string };

export const ALWAYS: Scope = {};
export const SHORE: Scope = { settings: ['shore'] };
export const SEA: Scope = { settings: ['sea'] };
export const CETACEAN: Scope = { groups: ['cetacean'] };
export const TURTLE: Scope = { groups: ['turtle'] };
export const SHORE_CETACEAN: Scope = { ...SHORE, ...CETACEAN };
export const SEA_CETACEAN: Scope = { ...SEA, ...CETACEAN };
export const SHORE_TURTLE: Scope = { ...SHORE, ...TURTLE };
export const SEA_TURTLE: Scope = { ...SEA, ...TURTLE };

export function tip(name: string, scope: Scope, ...text: Parameters<typeof trilingual>): TipEntry {
  return { name, ...scope, text: trilingual(...text) };
}

/**
 * Each list is ranked by the harm that a tip prevents, and a situation shows the first three that
 * hold for it. "Call the hotline" ranks last, because those three are shown beside "Call now".
 * Steps of ten leave the operator room between.
 */
export function rankedTips(status: Status, lists: Record<TipKind, TipEntry[]>): GuidanceTip[] {
  return TIP_KINDS.flatMap((kind) =>
    lists[kind].map(({ name, ...entry }, index) => ({
      id: `${status}-${kind}-${name}`,
      status,
      kind,
      settings: [...SETTINGS],
      groups: [...SPECIES_GROUPS],
      ...entry,
      order: (index + 1) * 10,
    })),
  );
}
