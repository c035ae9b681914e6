import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Measured } from '../../components/measured';
import { Text } from '../../components/text';
import { ZoomButtons } from '../../components/zoom-buttons';
import { useChartColours } from '../../hooks/use-chart-colours';
import { limitsFor, MAX_SCALE, openingCamera, toScreen } from '../../models/chart/camera';
import { CLUSTER_ZOOM_FACTOR } from '../../models/chart/marker-clusters';
import {
  type Size,
  clamp,
  getHandAccuracyM,
  METRES_PER_UNIT,
  project,
  unproject,
  type Point,
} from '../../models/chart/projection';
import type { MapCluster, MapSurfaceProps } from '../../services/map/map-surface';
import { ChartMargin } from './chart-margin';
import { ChartMarkers } from './chart-markers';
import { ChartPin } from './chart-pin';
import { ChartSheet } from './chart-sheet';
import { COASTLINE_ERROR_M } from './coastline';
import { MovingSheet } from './moving-sheet';
import { useChartCamera } from './use-chart-camera';
import { useChartGestures } from './use-chart-gestures';

const EDGE_DP = 48;
const SMALL_TEXT_LINE_HEIGHT_DP = 20;
// Larger names would hide the coast.
const MAX_TEXT_SCALE = 2;

function SizedChart({
  size,
  textScale,
  pin,
  tracks,
  onPlace,
  markers = [],
  onMarkerPress,
  isStill,
}: MapSurfaceProps & { size: Size; textScale: number }) {
  const { t } = useTranslation();
  const colours = useChartColours();
  const limits = limitsFor(pin ? [pin] : markers, size);
  const trackPoints = tracks?.flatMap(({ points }) => points);
  const camera = useChartCamera(openingCamera(pin, markers, size, trackPoints), limits, size);
  const { drawn, live, jumpTo } = camera;
  const { lat, lng } = pin ?? {};
  // A new object would redraw the sheet.
  const pinPoint = useMemo(
    () => (lat === undefined || lng === undefined ? null : project({ lat, lng })),
    [lat, lng],
  );
  const content = { textScale, tracks, pinPoint };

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

  function openCluster({ point, members }: MapCluster) {
    if (hasPanned.get()) return;
    if (members.length > 1) jumpTo({ ...point, scale: drawn.scale * CLUSTER_ZOOM_FACTOR });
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
                <ChartSheet {...drawn} {...size} {...content} isStill />
              ) : (
                <MovingSheet camera={camera} {...content} />
              )}
              {pin && <ChartPin pin={pin} camera={camera} dragged={draggedPin} />}
            </View>
          </View>
          <ChartMarkers markers={markers} camera={camera} onPress={openCluster} />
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
  const [lineHeight, setLineHeight] = useState(SMALL_TEXT_LINE_HEIGHT_DP);
  const textScale = clamp(lineHeight / SMALL_TEXT_LINE_HEIGHT_DP, 1, MAX_TEXT_SCALE);
  return (
    <>
      {/* SVG text ignores the phone's text size. Android's scaling is non-linear, so a line is measured. */}
      <Text
        aria-hidden
        variant="small"
        className="absolute"
        onLayout={({ nativeEvent }) => setLineHeight(nativeEvent.layout.height)}
      >
        {'\u00a0'}
      </Text>
      <Measured>{(size) => <SizedChart size={size} textScale={textScale} {...props} />}</Measured>
    </>
  );
}
