import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { within, type Camera, type Limits } from '../../models/chart/camera';
import type { Size } from '../../models/chart/projection';

export interface ChartCamera {
  size: Size;
  limits: Limits;
  /** What React last drew. */
  drawn: Camera;
  /** What is on the screen. Gestures move it on the UI thread, with no render. */
  live: SharedValue<Camera>;
  /** Catches the drawing up with a gesture. */
  redraw: (camera: Camera) => void;
  jumpTo: (camera: Camera) => void;
}

/** Follows `opening` until the person moves the view. */
export function useChartCamera(opening: Camera, limits: Limits, size: Size): ChartCamera {
  const [moved, redraw] = useState<Camera>();
  const live = useSharedValue(opening);
  const { x, y, scale } = opening;
  useEffect(() => {
    if (!moved) live.set({ x, y, scale });
  }, [live, moved, x, y, scale]);

  function jumpTo(wanted: Camera) {
    const camera = within(limits, wanted);
    live.set(camera);
    redraw(camera);
  }
  return { size, limits, drawn: moved ?? opening, live, redraw, jumpTo };
}
