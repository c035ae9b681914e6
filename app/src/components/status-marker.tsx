import type { TFunction } from 'i18next';
import { View } from 'react-native';
import { StatusDrawing } from '../art/status-drawing';
import { STATUS_COLOURS } from '../config/theme';
import type { MapCluster } from '../services/map/map-surface';
import { Text } from './text';

/** What a screen reader says for a marker. */
export function getClusterLabel(t: TFunction, { members }: MapCluster): string {
  const { label } = members[0];
  return members.length === 1 ? label : t('chart.cluster', { number: members.length, label });
}

/** Shows the colour and drawing of the cluster's most urgent report, and a count if it has several. */
export function StatusMarker({ cluster: { members } }: { cluster: MapCluster }) {
  const { status, group } = members[0];
  return (
    // Google's map draws a marker from a snapshot of this view, so the count stays inside it.
    <View collapsable={false} className="h-12 w-12 items-center justify-center">
      <View
        className="h-10 w-10 items-center justify-center rounded-full border-2 border-white"
        style={{ backgroundColor: STATUS_COLOURS[status] }}
      >
        <StatusDrawing status={status} group={group} size={28} color="white" />
      </View>
      {members.length > 1 && (
        <View className="absolute right-0 top-0 h-5 min-w-5 items-center justify-center rounded-full border border-edge bg-card px-1">
          <Text allowFontScaling={false} className="text-[13px] font-bold leading-[16px]">
            {members.length}
          </Text>
        </View>
      )}
    </View>
  );
}
