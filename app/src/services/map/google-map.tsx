import MapView, {
  Circle,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';
import type { Coordinates } from '@tidecall/core/position/coordinates';
import { METRES_IN_A_DEGREE } from '@tidecall/core/position/distance';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Measured } from '../../components/measured';
import { getClusterLabel, StatusMarker } from '../../components/status-marker';
import { ZoomButtons } from '../../components/zoom-buttons';
import { STATUS_COLOURS } from '../../config/theme';
import { useChartColours } from '../../hooks/use-chart-colours';
import { useThemeName } from '../../hooks/use-palette';
import { fromScreen, openingCamera } from '../../models/chart/camera';
import { CLUSTER_ZOOM_FACTOR, clusterMarkers } from '../../models/chart/marker-clusters';
import {
  type Size,
  getHandAccuracyM,
  METRES_PER_UNIT,
  unproject,
} from '../../models/chart/projection';
import type { MapCluster, MapSurfaceProps, MapTrack } from './map-surface';

// The map is true, but a person picks a spot on it by eye.
const BY_EYE_ERROR_M = 50;
const ZOOM_MS = 200;
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lng }: Coordinates): LatLng => ({ latitude: lat, longitude: lng });

/** The same view that the chart opens on. */
function getOpeningRegion({ pin, markers = [], tracks }: MapSurfaceProps, size: Size): Region {
  const camera = openingCamera(
    pin,
    markers,
    size,
    tracks?.flatMap(({ points }) => points),
  );
  const middle = unproject(camera);
  const corner = unproject(fromScreen({ x: 0, y: 0 }, camera, size));
  return {
    ...toLatLng(middle),
    latitudeDelta: 2 * (corner.lat - middle.lat),
    longitudeDelta: 2 * (middle.lng - corner.lng),
  };
}

function isInRegion(region: Region, { lat, lng }: Coordinates): boolean {
  return (
    Math.abs(lat - region.latitude) <= region.latitudeDelta / 2 &&
    Math.abs(lng - region.longitude) <= region.longitudeDelta / 2
  );
}

/** Android shows a snapshot of a marker's view, so a marker is remounted when its look changes. */
function getSnapshotKey({ members }: MapCluster): string {
  const { id, status, group } = members[0];
  return [id, status, group, members.length].join();
}

/** The white casing keeps a dark status colour visible on the dark map. */
function Track({ track }: { track: MapTrack }) {
  const colour = STATUS_COLOURS[track.status];
  const coordinates = track.points.map(toLatLng);
  return (
    <>
      <Polyline coordinates={coordinates} strokeColor="white" strokeWidth={6} />
      <Polyline coordinates={coordinates} strokeColor={colour} strokeWidth={3} zIndex={1} />
      {coordinates.map((coordinate, index) => (
        <Marker key={`${track.status} ${index}`} coordinate={coordinate} anchor={CENTRE_ANCHOR}>
          <View
            className="h-3 w-3 rounded-full border-2 border-white"
            style={{ backgroundColor: colour }}
          />
        </Marker>
      ))}
    </>
  );
}

function SizedMap({ size, ...props }: MapSurfaceProps & { size: Size }) {
  const { t } = useTranslation();
  const { pin, onPlace, tracks, markers = [], onMarkerPress, isStill, onLoaded } = props;
  const colour = useChartColours().pin;
  const theme = useThemeName();
  const isMotionReduced = useReducedMotion();
  const opening = getOpeningRegion(props, size);
  const map = useRef<MapView>(null);
  const [region, setRegion] = useState(opening);
  const metresPerDp = (region.latitudeDelta * METRES_IN_A_DEGREE) / size.height;

  function place({ latitude, longitude }: LatLng) {
    onPlace?.({
      lat: latitude,
      lng: longitude,
      accuracyM: getHandAccuracyM(metresPerDp, BY_EYE_ERROR_M),
    });
  }

  function zoomTo(centre: LatLng, factor: number) {
    map.current?.animateToRegion(
      {
        ...centre,
        latitudeDelta: Math.min(region.latitudeDelta / factor, 90),
        longitudeDelta: Math.min(region.longitudeDelta / factor, 90),
      },
      isMotionReduced ? 0 : ZOOM_MS,
    );
  }

  function openCluster({ members }: MapCluster) {
    if (members.length > 1) zoomTo(toLatLng(members[0]), CLUSTER_ZOOM_FACTOR);
    else onMarkerPress?.(members[0].id);
  }

  const zoomCentre = pin && isInRegion(region, pin) ? toLatLng(pin) : region;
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
        onRegionChangeComplete={setRegion}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') place(nativeEvent.coordinate);
        }}
        // A tap on the name of a beach or pier arrives here and not as a press.
        onPoiClick={({ nativeEvent }) => place(nativeEvent.coordinate)}
      >
        {pin && pin.accuracyM !== null && (
          <Circle
            center={toLatLng(pin)}
            radius={pin.accuracyM}
            strokeColor={colour}
            fillColor={`${colour}22`}
          />
        )}
        {pin && (
          <Marker
            coordinate={toLatLng(pin)}
            pinColor={colour}
            zIndex={1}
            draggable={onPlace !== undefined}
            onDragEnd={({ nativeEvent }) => place(nativeEvent.coordinate)}
          />
        )}
        {tracks?.map((track) => (
          <Track key={track.id} track={track} />
        ))}
        {clusterMarkers(markers, METRES_PER_UNIT / metresPerDp).map((cluster) => (
          <Marker
            key={getSnapshotKey(cluster)}
            coordinate={toLatLng(unproject(cluster.point))}
            anchor={CENTRE_ANCHOR}
            zIndex={1}
            accessibilityLabel={getClusterLabel(t, cluster)}
            onPress={() => openCluster(cluster)}
          >
            <StatusMarker cluster={cluster} />
          </Marker>
        ))}
      </MapView>
      {!isStill && <ZoomButtons onZoom={(factor) => zoomTo(zoomCentre, factor)} />}
    </>
  );
}

/** Mount it only in a build that has a key: without one, Android crashes. */
export function GoogleMap(props: MapSurfaceProps) {
  return <Measured>{(size) => <SizedMap size={size} {...props} />}</Measured>;
}
