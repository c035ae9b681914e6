import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Measured } from '../../components/measured';
import { ZoomButtons } from '../../components/zoom-buttons';
import { useChartColours } from '../../hooks/use-chart-colours';
import { limitsFor, MAX_SCALE, openingCamera, toScreen } from '../../models/chart/camera';
import {
  type Size,
  getHandAccuracyM,
  METRES_PER_UNIT,
  project,
  unproject,
  type Point,
} from '../../models/chart/projection';
import type { MapSurfaceProps } from '../../services/map/map-surface';
import { ChartMargin } from './chart-margin';
import { ChartMarkers } from './chart-markers';
import { ChartPin } from './chart-pin';
import { ChartSheet } from './chart-sheet';
import type { MarkerGroup } from './marker-groups';
import { MovingSheet } from './moving-sheet';
import { useChartCamera } from './use-chart-camera';
import { useChartGestures } from './use-chart-gestures';

const COASTLINE_ERROR_M = 400;
const EDGE_DP = 48;
const GROUP_ZOOM = 4;

function SizedChart({
  size,
  pin,
  onPlace,
  markers = [],
  onMarkerPress,
  isStill,
}: MapSurfaceProps & { size: Size }) {
  const { t } = useTranslation();
  const colours = useChartColours();
  const limits = limitsFor(pin ? [pin] : markers, size);
  const camera = useChartCamera(openingCamera(pin, markers, size), limits, size);
  const { drawn, live, jumpTo } = camera;
  const pinPoint = pin ? project(pin) : null;

  function isInView(point: Point, inset: number) {
    const { x, y } = toScreen(point, live.get(), size);
    return Math.min(x, y, size.width - x, size.height - y) >= inset;
  }

  // A tap near the edge brings the view along, and the buttons zoom in on the pin: taps reach everywhere.
  function place(point: Point) {
    const { scale } = live.get();
    jumpTo(isInView(point, EDGE_DP) ? live.get() : { ...point, scale });
    onPlace?.({
      ...unproject(point),
      accuracyM: getHandAccuracyM(METRES_PER_UNIT / scale, COASTLINE_ERROR_M),
    });
  }

  function zoom(factor: number) {
    const middle = pinPoint && isInView(pinPoint, 0) ? pinPoint : drawn;
    jumpTo({ ...middle, scale: drawn.scale * factor });
  }

  const { gesture, draggedPin, hasPanned } = useChartGestures(camera, pinPoint, onPlace && place);

  function open({ point, members }: MarkerGroup) {
    if (hasPanned.get()) return;
    if (members.length > 1) jumpTo({ ...point, scale: drawn.scale * GROUP_ZOOM });
    else onMarkerPress?.(members[0].id);
  }

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colours.uncharted }}>
      <GestureDetector gesture={gesture}>
        <View testID="chart" collapsable={false} style={{ flex: 1 }}>
          <View
            accessible
            role="img"
            aria-label={t('chart.label')}
            className="absolute inset-0 overflow-hidden"
          >
            <View aria-hidden className="pointer-events-none flex-1">
              {isStill ? (
                <ChartSheet {...drawn} {...size} isStill />
              ) : (
                <MovingSheet camera={camera} />
              )}
              {pin && <ChartPin pin={pin} camera={camera} dragged={draggedPin} />}
            </View>
          </View>
          <ChartMarkers markers={markers} camera={camera} onPress={open} />
        </View>
      </GestureDetector>
      <ChartMargin metresPerDp={METRES_PER_UNIT / drawn.scale} />
      {!isStill && (
        <ZoomButtons
          onZoom={zoom}
          canZoomIn={drawn.scale < MAX_SCALE}
          canZoomOut={drawn.scale > limits.minScale}
        />
      )}
    </GestureHandlerRootView>
  );
}

/** The bundled chart of Hong Kong waters. It needs no signal. */
export function Chart({ onLoaded, ...props }: MapSurfaceProps) {
  useEffect(() => onLoaded?.(), [onLoaded]);
  return <Measured>{(size) => <SizedChart size={size} {...props} />}</Measured>;
}
