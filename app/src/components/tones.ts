/** How badges and notices show their meaning. Each pairs a colour with an icon, so colour is never the only cue. */
export const TONES = {
  neutral: { fill: 'bg-sunken', colour: 'muted', icon: 'information-circle' },
  info: { fill: 'bg-accent-tint', colour: 'accent', icon: 'information-circle' },
  success: { fill: 'bg-success-tint', colour: 'success', icon: 'checkmark-circle' },
  warning: { fill: 'bg-warning-tint', colour: 'warning', icon: 'warning' },
  danger: { fill: 'bg-danger-tint', colour: 'danger', icon: 'alert-circle' },
} as const;
export type Tone = keyof typeof TONES;
