import { View } from 'react-native';
import type { Spot } from '../../models/position/pin';
import { Chart } from '../chart/chart';
import { PositionReadout } from './position-readout';

/** Shows a position back, in words and on the chart, before it is taken. */
export function PinEcho({ spot }: { spot: Spot }) {
  return (
    <View className="gap-3">
      <PositionReadout isLive position={spot} />
      <View className="pointer-events-none h-44 overflow-hidden rounded-2xl border border-line">
        <Chart pin={spot} isStill />
      </View>
    </View>
  );
}
