import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fromScreen, PIN_SIZE, toScreen, within, zoomedAbout } from '../../models/chart/camera';
import type { Point } from '../../models/chart/projection';
import type { ChartCamera } from './use-chart-camera';

const TAP_SLOP_DP = 10;
// A wet or gloved finger lingers.
const LONGEST_TAP_MS = 2000;
const PIN_REACH_DP = 32;

/** Pan, pinch, and with `onPlace` a tap or a drag of the pin. Points are in chart units. */
export function useChartGestures(
  { live, limits, size, redraw }: ChartCamera,
  pin: Point | null,
  onPlace?: (point: Point) => void,
) {
  const draggedPin = useSharedValue<Point | null>(null);
  const isOnPin = useSharedValue(false);
  const hasPanned = useSharedValue(false);
  const activeGestureCount = useSharedValue(0);

  const startGesture = () => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  };

  // A pan can outlast a pinch, and the chart is redrawn only after both.
  const endGesture = () => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0) scheduleOnRN(redraw, live.get());
  };

  const pan = Gesture.Pan()
    .withTestId('chart-pan')
    .minDistance(TAP_SLOP_DP)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      const tip = pin && onPlace ? toScreen(pin, live.get(), size) : null;
      isOnPin.set(
        tip !== null && Math.hypot(x - tip.x, y - tip.y + PIN_SIZE.height / 2) < PIN_REACH_DP,
      );
      hasPanned.set(false);
    })
    .onStart(({ numberOfPointers }) => {
      startGesture();
      hasPanned.set(true);
      draggedPin.set(isOnPin.get() && numberOfPointers === 1 ? pin : null);
    })
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = live.get();
      const dragged = draggedPin.get();
      if (dragged)
        draggedPin.set({ x: dragged.x + changeX / scale, y: dragged.y + changeY / scale });
      else live.set(within(limits, { x: x - changeX / scale, y: y - changeY / scale, scale }));
    })
    .onEnd((_event, wasFinished) => {
      const dragged = draggedPin.get();
      endGesture();
      if (dragged && onPlace && wasFinished) scheduleOnRN(onPlace, dragged);
      else draggedPin.set(null);
    });

  const pinch = Gesture.Pinch()
    .onStart(startGesture)
    .onChange(({ focalX, focalY, scaleChange }) => {
      const focus = fromScreen({ x: focalX, y: focalY }, live.get(), size);
      live.set(zoomedAbout(focus, scaleChange, live.get(), limits));
    })
    .onEnd(endGesture);

  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .enabled(onPlace !== undefined)
    .maxDistance(TAP_SLOP_DP)
    .maxDuration(LONGEST_TAP_MS)
    .onEnd(({ x, y }, wasFinished) => {
      if (onPlace && wasFinished) scheduleOnRN(onPlace, fromScreen({ x, y }, live.get(), size));
    });

  return { gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap), draggedPin, hasPanned };
}
