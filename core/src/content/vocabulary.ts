/** IUCN Red List categories. */
export const CONSERVATION_STATUSES = ['LC', 'NT', 'VU', 'EN', 'CR', 'DD', 'NE'] as const;

/** How a species occurs in Hong Kong. */
export const PRESENCES = ['resident', 'nesting', 'visitor', 'rare'] as const;

export const TIP_KINDS = ['do', 'dont'] as const;
export type TipKind = (typeof TIP_KINDS)[number];

/** The `hours` of a line that never closes. The app puts it into words. */
export const ALL_DAY = '00:00-24:00';
