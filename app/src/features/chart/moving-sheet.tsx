import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ChartSheet } from './chart-sheet';
import type { ChartCamera } from './use-chart-camera';

/** How far the drawing reaches past each edge of the view, for a pan to bring in. */
export const OVERHANG_DP = 200;

/**
 * The outer transform knows only the live camera and the inner only the drawn one. They cancel out
 * at rest, and neither waits for the other, so a redraw in the middle of a pan shows no jump.
 */
export function MovingSheet({ camera: { drawn, live, size } }: { camera: ChartCamera }) {
  const sheet = { width: size.width + 2 * OVERHANG_DP, height: size.height + 2 * OVERHANG_DP };
  const chartToScreen = useAnimatedStyle(() => {
    const { x, y, scale } = live.get();
    return { transform: [{ scale }, { translateX: -x }, { translateY: -y }] };
  });
  const sheetToChart = [
    { translateX: drawn.x },
    { translateY: drawn.y },
    { scale: 1 / drawn.scale },
  ];
  return (
    <Animated.View
      style={[
        { position: 'absolute', left: -OVERHANG_DP, top: -OVERHANG_DP, ...sheet },
        chartToScreen,
      ]}
    >
      {/* A hidden back face gives the sheet a layer of its own, which moves without being painted again. */}
      <View style={{ ...sheet, transform: sheetToChart, backfaceVisibility: 'hidden' }}>
        <ChartSheet {...drawn} {...sheet} />
      </View>
    </Animated.View>
  );
}
