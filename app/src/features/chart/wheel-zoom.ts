import { fromScreen, zoomedAbout } from './camera';
import type { ChartCamera } from './use-chart-camera';

interface WheelTurn {
  deltaY: number;
  clientX: number;
  clientY: number;
  currentTarget: { getBoundingClientRect(): { left: number; top: number } };
}

const DELTA_THAT_DOUBLES = 240;

/** Props that zoom a view by mouse wheel, wherever there is one. */
export function wheelZoom({ live, limits, size, jumpTo }: ChartCamera) {
  return {
    onWheel({ deltaY, clientX, clientY, currentTarget }: WheelTurn) {
      const { left, top } = currentTarget.getBoundingClientRect();
      const focus = fromScreen({ x: clientX - left, y: clientY - top }, live.get(), size);
      jumpTo(zoomedAbout(focus, 2 ** (-deltaY / DELTA_THAT_DOUBLES), live.get(), limits));
    },
  };
}
