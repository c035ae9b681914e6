import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useEffect } from 'react';
import { useChartColours } from '../../hooks/use-chart-colours';
import { PIN_SIZE, toScreen } from '../../models/chart/camera';
import { METRES_PER_UNIT, project, type Point } from '../../models/chart/projection';
import type { Spot } from '../../models/position/pin';
import { PinGlyph } from './pin-glyph';
import type { ChartCamera } from './use-chart-camera';

// A larger circle is drawn at this size and stretched.
const MAX_CIRCLE_RADIUS_DP = 600;

interface Props {
  pin: Spot;
  camera: ChartCamera;
  dragged: SharedValue<Point | null>;
}

export function ChartPin({ pin, camera: { live, drawn, size }, dragged }: Props) {
  const colour = useChartColours().pin;
  const point = project(pin);
  const radiusUnits = (pin.accuracyM ?? 0) / METRES_PER_UNIT;
  const radius = Math.min(Math.max(radiusUnits * drawn.scale, 1), MAX_CIRCLE_RADIUS_DP);

  // A dropped pin is held in place until its new position has been rendered.
  useEffect(() => dragged.set(null), [dragged, point.x, point.y]);

  const atTip = useAnimatedStyle(() => {
    const { x, y } = toScreen(dragged.get() ?? point, live.get(), size);
    return {
      transform: [{ translateX: x - PIN_SIZE.width / 2 }, { translateY: y - PIN_SIZE.height }],
    };
  });
  const aroundTip = useAnimatedStyle(() => {
    const { x, y } = toScreen(dragged.get() ?? point, live.get(), size);
    const scale = (radiusUnits * live.get().scale) / radius;
    return { transform: [{ translateX: x - radius }, { translateY: y - radius }, { scale }] };
  });
  const circle = {
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    borderWidth: 1.5,
    borderColor: colour,
    backgroundColor: `${colour}22`,
  };
  return (
    <>
      <Animated.View style={[{ position: 'absolute' }, circle, aroundTip]} />
      <Animated.View testID="chart-pin" style={[{ position: 'absolute' }, atTip]}>
        <PinGlyph />
      </Animated.View>
    </>
  );
}
