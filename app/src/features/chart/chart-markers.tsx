import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { getClusterLabel, StatusMarker } from '../../components/status-marker';
import { toScreen } from '../../models/chart/camera';
import { clusterMarkers, MARKER_TARGET_DP } from '../../models/chart/marker-clusters';
import type { MapCluster, MapMarker } from '../../services/map/map-surface';
import { BACKDROP_SPAN } from './moving-sheet';
import type { ChartCamera } from './use-chart-camera';

interface Props {
  camera: ChartCamera;
  onPress: (cluster: MapCluster) => void;
}

function ClusterMarker({
  cluster,
  camera: { live, size },
  onPress,
}: Props & { cluster: MapCluster }) {
  const { t } = useTranslation();
  const { point } = cluster;
  const atPoint = useAnimatedStyle(() => {
    const { x, y } = toScreen(point, live.get(), size);
    return {
      transform: [
        { translateX: x - MARKER_TARGET_DP / 2 },
        { translateY: y - MARKER_TARGET_DP / 2 },
      ],
    };
  });
  return (
    <Animated.View
      style={[{ position: 'absolute', width: MARKER_TARGET_DP, height: MARKER_TARGET_DP }, atPoint]}
    >
      <Pressable
        role="button"
        aria-label={getClusterLabel(t, cluster)}
        className="flex-1 items-center justify-center active:opacity-70"
        onPress={() => onPress(cluster)}
      >
        <StatusMarker cluster={cluster} />
      </Pressable>
    </Animated.View>
  );
}

export function ChartMarkers({ markers, ...props }: Props & { markers: MapMarker[] }) {
  const { drawn, size } = props.camera;
  const clusters = useMemo(() => clusterMarkers(markers, drawn.scale), [markers, drawn.scale]);
  const isInReach = ({ point }: MapCluster) =>
    Math.abs(point.x - drawn.x) * drawn.scale < (size.width * BACKDROP_SPAN) / 2 &&
    Math.abs(point.y - drawn.y) * drawn.scale < (size.height * BACKDROP_SPAN) / 2;
  return clusters
    .filter(isInReach)
    .map((cluster) => <ClusterMarker key={cluster.members[0].id} cluster={cluster} {...props} />);
}
