import type { AnimalGroup, Status } from '@tidecall/core/reports/vocabulary';
import { View } from 'react-native';
import { StatusDrawing } from '../art/status-drawing';
import { STATUS_COLOURS } from '../config/theme';

export function StatusMarker({ status, group }: { status: Status; group: AnimalGroup }) {
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-full border-2 border-white"
      style={{ backgroundColor: STATUS_COLOURS[status] }}
    >
      <StatusDrawing status={status} group={group} size={28} color="white" />
    </View>
  );
}
