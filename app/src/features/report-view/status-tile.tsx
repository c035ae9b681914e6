import type { AnimalGroup, Status } from '@tidecall/core/reports/vocabulary';
import { View } from 'react-native';
import { GroupDrawing } from '../../art/group-drawing';
import { StatusDrawing } from '../../art/status-drawing';
import { STATUS_COLOURS } from '../../config/theme';

const LOOK = { size: 44, color: 'white' };

/** A status is drawn with one kind of animal, so a report of the other kind shows its own. */
export function StatusTile({ status, group }: { status: Status; group?: AnimalGroup | null }) {
  const otherKind = status === 'entangled' ? 'cetacean' : 'turtle';
  return (
    <View
      className="h-14 w-14 items-center justify-center rounded-2xl"
      style={{ backgroundColor: STATUS_COLOURS[status] }}
    >
      {group === otherKind ? (
        <GroupDrawing group={otherKind} {...LOOK} />
      ) : (
        <StatusDrawing status={status} {...LOOK} />
      )}
    </View>
  );
}
