import type { Status } from '@tidecall/core/reports/vocabulary';

export const FONT_FAMILY = 'Atkinson Hyperlegible Next';

// For glare, every text colour keeps 7:1 on the page, on cards and on each tint.
const light = {
  page: '#fbfdff',
  'page-end': '#eef5fb',
  card: '#ffffff',
  sunken: '#f2f7fc',
  line: '#dce8f4',
  edge: '#7c8fa3',
  ink: '#161c22',
  muted: '#3f4e5b',
  accent: '#124f88',
  'on-accent': '#ffffff',
  'accent-tint': '#e8f4ff',
  alarm: '#991b1b',
  'on-alarm': '#ffffff',
  danger: '#991b1b',
  'danger-tint': '#fef0f0',
  warning: '#713f12',
  'warning-tint': '#fef6dc',
  success: '#14532d',
  'success-tint': '#e6f8ed',
  plate: '#eef9ff',
};

export type ColourName = keyof typeof light;
export type Palette = Record<ColourName, string>;

const dark: Palette = {
  page: '#09131d',
  'page-end': '#09131d',
  card: '#0e1824',
  sunken: '#152334',
  line: '#2a3e52',
  edge: '#5d748b',
  ink: '#f2f7fc',
  muted: '#b8c7d6',
  accent: '#7dd3fc',
  'on-accent': '#09131d',
  'accent-tint': '#152d46',
  alarm: '#a61b1b',
  'on-alarm': '#ffffff',
  danger: '#fdb0b0',
  'danger-tint': '#35161b',
  warning: '#fcd776',
  'warning-tint': '#2e2410',
  success: '#86efac',
  'success-tint': '#0f2b1e',
  plate: '#c5d9e8',
};

export const PALETTES = { light, dark };

/** Fills that carry white text or drawings, in both themes. */
export const STATUS_COLOURS: Record<Status, string> = {
  sighting: '#0b5c66',
  live_stranded: '#854300',
  injured: '#a01a2c',
  entangled: '#5b2aa8',
  dead: '#3b4856',
};

export const CARD_SHADOW = { boxShadow: '0 8px 18px rgba(13, 95, 168, 0.07)' };
