import type { Status } from '@tidecall/core/reports/vocabulary';
import { View } from 'react-native';
import { Swells } from '../../art/swells';
import { STATUS_COLOURS } from '../../config/theme';

/** Fills its parent with a status's colour. The swells only darken it, so white text keeps its contrast. */
export function StatusFill({ status }: { status: Status }) {
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0"
      style={{ backgroundColor: STATUS_COLOURS[status] }}
    >
      <Swells color="black" />
    </View>
  );
}
