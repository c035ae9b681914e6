import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fromScreen, toScreen, within, zoomedAbout, type Camera } from '../../models/chart/camera';
import type { Point } from '../../models/chart/projection';
import { OVERHANG_DP } from './moving-sheet';
import { PIN_SIZE } from './pin-glyph';
import type { ChartCamera } from './use-chart-camera';

const TAP_SLOP_DP = 10;
// A wet or gloved finger lingers.
const LONGEST_TAP_MS = 2000;
const PIN_REACH_DP = 32;
const REDRAW_AFTER_DP = OVERHANG_DP * 0.75;
const REDRAW_AFTER_SHRINKING = 0.75;

/** Pan, pinch, and with `onPlace` a tap or a drag of the pin. Points are in chart units. */
export function useChartGestures(
  { live, drawn, limits, size, redraw }: ChartCamera,
  pin: Point | null,
  onPlace?: (point: Point) => void,
) {
  const draggedPin = useSharedValue<Point | null>(null);
  const isOnPin = useSharedValue(false);
  const hasPanned = useSharedValue(false);
  const lastRedraw = useSharedValue(drawn);

  const catchUp = () => {
    'worklet';
    lastRedraw.set(live.get());
    scheduleOnRN(redraw, live.get());
  };

  const moveTo = (camera: Camera) => {
    'worklet';
    live.set(camera);
    const last = lastRedraw.get();
    const driftDp =
      Math.max(Math.abs(camera.x - last.x), Math.abs(camera.y - last.y)) * camera.scale;
    if (driftDp > REDRAW_AFTER_DP || camera.scale < last.scale * REDRAW_AFTER_SHRINKING) catchUp();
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
      lastRedraw.set(live.get());
    })
    .onStart(({ numberOfPointers }) => {
      hasPanned.set(true);
      draggedPin.set(isOnPin.get() && numberOfPointers === 1 ? pin : null);
    })
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = live.get();
      const dragged = draggedPin.get();
      if (dragged)
        draggedPin.set({ x: dragged.x + changeX / scale, y: dragged.y + changeY / scale });
      else moveTo(within(limits, { x: x - changeX / scale, y: y - changeY / scale, scale }));
    })
    .onEnd((_event, wasFinished) => {
      const dragged = draggedPin.get();
      catchUp();
      if (dragged && onPlace && wasFinished) scheduleOnRN(onPlace, dragged);
      else draggedPin.set(null);
    });

  const pinch = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange }) => {
      const focus = fromScreen({ x: focalX, y: focalY }, live.get(), size);
      moveTo(zoomedAbout(focus, scaleChange, live.get(), limits));
    })
    .onEnd(catchUp);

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
