import type { Status } from '@tidecall/core/reports/vocabulary';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { STATUS_COLOURS } from '../../config/theme';

const SWELLS = [
  'M0 66C50 52 96 78 160 64S280 26 360 40V80H0Z',
  'M0 78C70 68 130 86 200 72S310 52 360 62V80H0Z',
];

/** Fills its parent with a status's colour. The swells only darken it, so white text keeps its contrast. */
export function StatusFill({ status }: { status: Status }) {
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0"
      style={{ backgroundColor: STATUS_COLOURS[status] }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 360 80" preserveAspectRatio="none">
        {SWELLS.map((swell) => (
          <Path key={swell} d={swell} fill="black" fillOpacity={0.11} />
        ))}
      </Svg>
    </View>
  );
}
