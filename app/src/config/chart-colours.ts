// A paper chart's own: buff land, pale water and a magenta boundary.
const light = {
  uncharted: '#e3e9ef',
  sea: '#eef9ff',
  inshore: '#d2ecfc',
  land: '#f6ebc8',
  coast: '#6f6547',
  grid: '#9dbdd6',
  boundary: '#b0479c',
  halo: '#fbfaf2',
  landName: '#2b2a24',
  seaName: '#124f88',
  pin: '#c81e1e',
};

const dark: typeof light = {
  uncharted: '#161e27',
  sea: '#081b2d',
  inshore: '#0d2841',
  land: '#626b5c',
  coast: '#c3cab1',
  grid: '#3a5a78',
  boundary: '#d98ccb',
  halo: '#101d27',
  landName: '#f2f7fc',
  seaName: '#9edcfc',
  pin: '#f65c5c',
};

export const CHART_COLOURS = { light, dark };
