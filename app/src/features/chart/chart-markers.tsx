import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { StatusMarker } from '../../components/status-marker';
import { toScreen } from '../../models/chart/camera';
import type { MapMarker } from '../../services/map/map-surface';
import { MapText } from './map-text';
import { groupMarkers, MARKER_TARGET_DP, type MarkerGroup } from './marker-groups';
import { OVERHANG_DP } from './moving-sheet';
import type { ChartCamera } from './use-chart-camera';

interface Props {
  camera: ChartCamera;
  onPress: (group: MarkerGroup) => void;
}

function GroupMarker({ group, camera: { live, size }, onPress }: Props & { group: MarkerGroup }) {
  const { t } = useTranslation();
  const { point, members } = group;
  const isAlone = members.length === 1;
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
        aria-label={isAlone ? members[0].label : t('chart.group', { number: members.length })}
        className="flex-1 items-center justify-center active:opacity-70"
        onPress={() => onPress(group)}
      >
        {isAlone ? (
          <StatusMarker status={members[0].status} group={members[0].group} />
        ) : (
          <View className="h-10 w-10 items-center justify-center rounded-full border-2 border-white bg-accent">
            <MapText colour="on-accent">{String(members.length)}</MapText>
          </View>
        )}
      </Pressable>
    </Animated.View>
  );
}

export function ChartMarkers({ markers, ...props }: Props & { markers: MapMarker[] }) {
  const { drawn, size } = props.camera;
  const groups = useMemo(() => groupMarkers(markers, drawn.scale), [markers, drawn.scale]);
  const isInReach = ({ point }: MarkerGroup) =>
    Math.abs(point.x - drawn.x) * drawn.scale < size.width / 2 + OVERHANG_DP &&
    Math.abs(point.y - drawn.y) * drawn.scale < size.height / 2 + OVERHANG_DP;
  return groups
    .filter(isInReach)
    .map((group) => <GroupMarker key={group.members[0].id} group={group} {...props} />);
}
