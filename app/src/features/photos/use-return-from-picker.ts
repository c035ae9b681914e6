import { finiteNumber } from '@tidecall/core/base-schemas';
import { MINUTE_MS } from '@tidecall/core/time';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';
import { useEngine } from '../../providers/services';
import { editReport } from '../draft/open-report';

/** On disk while the picker is open, since Android may end the app behind it. */
export const OPEN_PICKER = {
  key: 'open-picker',
  schema: v.object({ reportId: v.string(), openedAt: finiteNumber }),
};

// A later launch may be for a new emergency, which an old draft must not stand in front of.
const SAME_ERRAND_MS = 10 * MINUTE_MS;

/** Goes back to Capture when a launch is only Android bringing the app back from the picker. */
export function useReturnFromPicker(): void {
  const { preferences } = useEngine();
  const isAtStart = usePathname() === '/';
  const resume = useEffectEvent(() => {
    const picker = preferences.get(OPEN_PICKER);
    if (picker && isAtStart && Date.now() - picker.openedAt < SAME_ERRAND_MS)
      editReport(picker.reportId, 'capture');
  });
  useEffect(() => resume(), []);
}
