import { useThemeName } from './use-palette';

// A paper chart's own: buff land, pale water and a magenta boundary.
const light = {
  uncharted: '#e3e9ef',
  sea: '#eef9ff',
  inshore: '#d2ecfc',
  land: '#f6ebc8',
  coast: '#857a5c',
  grid: '#9dbdd6',
  boundary: '#b0479c',
  landName: '#2b2a24',
  seaName: '#124f88',
  pin: '#c81e1e',
};

const dark: typeof light = {
  uncharted: '#161e27',
  sea: '#081b2d',
  inshore: '#0f2e4a',
  land: '#323a36',
  coast: '#8b957f',
  grid: '#3a5a78',
  boundary: '#d98ccb',
  landName: '#f2f7fc',
  seaName: '#9edcfc',
  pin: '#f65c5c',
};

export function useChartColours() {
  return useThemeName() === 'dark' ? dark : light;
}
