import MapView, {
  Circle,
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';
import type { Coordinates } from '@tidecall/core/position/coordinates';
import { METRES_IN_A_DEGREE } from '@tidecall/core/position/distance';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Measured } from '../../components/measured';
import { StatusMarker } from '../../components/status-marker';
import { ZoomButtons } from '../../components/zoom-buttons';
import { useChartColours } from '../../hooks/use-chart-colours';
import { useThemeName } from '../../hooks/use-palette';
import { fromScreen, openingCamera } from '../../models/chart/camera';
import { type Size, getHandAccuracyM, unproject } from '../../models/chart/projection';
import type { MapSurfaceProps } from './map-surface';

// The map is true, but a person picks a spot on it by eye.
const BY_EYE_ERROR_M = 50;
const ZOOM_MS = 200;

const latLngOf = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });

/** The same view that the chart opens on. */
function openingRegion({ pin, markers = [] }: MapSurfaceProps, size: Size): Region {
  const camera = openingCamera(pin, markers, size);
  const middle = unproject(camera);
  const corner = unproject(fromScreen({ x: 0, y: 0 }, camera, size));
  return {
    ...latLngOf(middle),
    latitudeDelta: 2 * (corner.lat - middle.lat),
    longitudeDelta: 2 * (middle.lng - corner.lng),
  };
}

function holds(region: Region, { lat, lng }: Coordinates): boolean {
  return (
    Math.abs(lat - region.latitude) <= region.latitudeDelta / 2 &&
    Math.abs(lng - region.longitude) <= region.longitudeDelta / 2
  );
}

function SizedMap({ size, ...props }: MapSurfaceProps & { size: Size }) {
  const { pin, onPlace, markers, onMarkerPress, isStill, onLoaded } = props;
  const colour = useChartColours().pin;
  const theme = useThemeName();
  const isMotionReduced = useReducedMotion();
  const opening = openingRegion(props, size);
  const map = useRef<MapView>(null);
  const shown = useRef(opening);

  function place({ latitude, longitude }: LatLng) {
    const metresPerDp = (shown.current.latitudeDelta * METRES_IN_A_DEGREE) / size.height;
    onPlace?.({
      lat: latitude,
      lng: longitude,
      accuracyM: getHandAccuracyM(metresPerDp, BY_EYE_ERROR_M),
    });
  }

  function zoom(factor: number) {
    const region = shown.current;
    map.current?.animateToRegion(
      {
        ...(pin && holds(region, pin) ? latLngOf(pin) : region),
        latitudeDelta: Math.min(region.latitudeDelta / factor, 90),
        longitudeDelta: Math.min(region.longitudeDelta / factor, 90),
      },
      isMotionReduced ? 0 : ZOOM_MS,
    );
  }

  return (
    <>
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={theme}
        initialRegion={opening}
        region={isStill ? opening : undefined}
        scrollEnabled={!isStill}
        zoomEnabled={!isStill}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapLoaded={onLoaded}
        onRegionChangeComplete={(region) => {
          shown.current = region;
        }}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') place(nativeEvent.coordinate);
        }}
        // A tap on the name of a beach or pier arrives here and not as a press.
        onPoiClick={({ nativeEvent }) => place(nativeEvent.coordinate)}
      >
        {pin && pin.accuracyM !== null && (
          <Circle
            center={latLngOf(pin)}
            radius={pin.accuracyM}
            strokeColor={colour}
            fillColor={`${colour}22`}
          />
        )}
        {pin && (
          <Marker
            coordinate={latLngOf(pin)}
            pinColor={colour}
            draggable={onPlace !== undefined}
            onDragEnd={({ nativeEvent }) => place(nativeEvent.coordinate)}
          />
        )}
        {markers?.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={latLngOf(marker)}
            anchor={{ x: 0.5, y: 0.5 }}
            accessibilityLabel={marker.label}
            onPress={() => onMarkerPress?.(marker.id)}
          >
            <StatusMarker status={marker.status} group={marker.group} />
          </Marker>
        ))}
      </MapView>
      {!isStill && <ZoomButtons onZoom={zoom} />}
    </>
  );
}

/** Mount it only in a build that has a key: without one, Android crashes. */
export function GoogleMap(props: MapSurfaceProps) {
  return <Measured>{(size) => <SizedMap size={size} {...props} />}</Measured>;
}
