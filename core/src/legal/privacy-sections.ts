/** The sections of the privacy notice, in order. */
export const PRIVACY_SECTIONS = [
  'collected',
  'why',
  'seenBy',
  'deletingReport',
  'deletingAccount',
] as const;
export type PrivacySection = (typeof PRIVACY_SECTIONS)[number];
