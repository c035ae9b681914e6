import Svg, { Circle, Path } from 'react-native-svg';
import { useChartColours } from '../../hooks/use-chart-colours';
import { PIN_SIZE } from '../../models/chart/camera';

/** Its tip is at the middle of its lower edge. */
export function PinGlyph() {
  return (
    <Svg {...PIN_SIZE}>
      <Path
        d="M15 39C11 30 2 24 2 14.5a13 13 0 0 1 26 0C28 24 19 30 15 39Z"
        fill={useChartColours().pin}
        stroke="white"
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={15} cy={14.5} r={4.5} fill="white" />
    </Svg>
  );
}
