import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Camera } from '../../models/chart/camera';
import { BaseSheet, ChartSheet, type SheetContent } from './chart-sheet';
import type { ChartCamera } from './use-chart-camera';

/** How far the detailed sheet reaches past each edge of the view. */
const OVERHANG_DP = 48;
/** The backdrop covers this many views each way. One drag can move the view by one at most. */
export const BACKDROP_SPAN = 3;

interface LayerProps {
  /** The camera that `children` were drawn for. */
  camera: Camera;
  overhangDp: number;
  children: ReactNode;
}

function Layer({ camera: { x, y, scale }, overhangDp, children }: LayerProps) {
  const transform = [{ translateX: x }, { translateY: y }, { scale: 1 / scale }];
  // A hidden back face gives the view a layer of its own, which moves without being painted again.
  return (
    <View
      style={{ position: 'absolute', inset: -overhangDp, transform, backfaceVisibility: 'hidden' }}
    >
      {children}
    </View>
  );
}

/**
 * Android paints an SVG into a bitmap on the UI thread, so nothing is redrawn during a gesture. A
 * low-resolution backdrop shows the coast beyond the detailed sheet until the gesture ends.
 *
 * The outer transform knows only the live camera and the inner ones only the drawn camera. They
 * cancel out at rest, and neither waits for the other, so a redraw shows no jump.
 */
export function MovingSheet({
  camera: { drawn, live, size },
  ...content
}: SheetContent & { camera: ChartCamera }) {
  const backdropCamera = { ...drawn, scale: drawn.scale / BACKDROP_SPAN };
  const chartToScreen = useAnimatedStyle(() => {
    const { x, y, scale } = live.get();
    return { transform: [{ scale }, { translateX: -x }, { translateY: -y }] };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, chartToScreen]}>
      <Layer camera={backdropCamera} overhangDp={0}>
        <BaseSheet {...backdropCamera} {...size} coastWidth={1 / BACKDROP_SPAN} />
      </Layer>
      <Layer camera={drawn} overhangDp={OVERHANG_DP}>
        <ChartSheet
          {...drawn}
          {...content}
          width={size.width + 2 * OVERHANG_DP}
          height={size.height + 2 * OVERHANG_DP}
        />
      </Layer>
    </Animated.View>
  );
}
