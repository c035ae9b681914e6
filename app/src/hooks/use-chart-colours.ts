import { CHART_COLOURS } from '../config/chart-colours';
import { useThemeName } from './use-palette';

export function useChartColours() {
  return CHART_COLOURS[useThemeName()];
}
