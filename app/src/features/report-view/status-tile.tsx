import type { AnimalGroup, Status } from '@tidecall/core/reports/vocabulary';
import { View } from 'react-native';
import { StatusDrawing } from '../../art/status-drawing';
import { STATUS_COLOURS } from '../../config/theme';

export function StatusTile({ status, group }: { status: Status; group?: AnimalGroup | null }) {
  return (
    <View
      className="h-14 w-14 items-center justify-center rounded-2xl"
      style={{ backgroundColor: STATUS_COLOURS[status] }}
    >
      <StatusDrawing status={status} group={group} size={44} color="white" />
    </View>
  );
}
