import type { LocationPermission, Locator } from '@tidecall/app/src/services/locator/locator';
import type { Fix } from '@tidecall/app/src/models/position/pin';

/** A locator that reports only what a test sends it. */
export function createFakeLocator(
  start: { permission?: LocationPermission; isSwitchedOn?: boolean } = {},
) {
  const phone = {
    permission: 'precise' as LocationPermission,
    /** What the person answers at the system's prompt. */
    answer: 'precise' as LocationPermission,
    isSwitchedOn: true,
    prompts: 0,
    settingsOpened: [] as string[],
    ...start,
  };
  const watches = new Set<{ onFix: (fix: Fix) => void; onFailure: () => void }>();
  const locator: Locator = {
    permission: async () => phone.permission,
    async requestPermission() {
      phone.prompts += 1;
      phone.permission = phone.answer;
      return phone.permission;
    },
    isSwitchedOn: async () => phone.isSwitchedOn,
    openSettings: async (page) => void phone.settingsOpened.push(page),
    watch(onFix, onFailure) {
      const watch = { onFix, onFailure };
      watches.add(watch);
      return () => watches.delete(watch);
    },
  };
  return {
    ...locator,
    phone,
    isWatching: () => watches.size > 0,
    send: (fix: Partial<Fix> = {}) =>
      watches.forEach(({ onFix }) =>
        onFix({ lat: 22.2476, lng: 113.8548, accuracyM: 8, at: Date.now(), ...fix }),
      ),
    fail: () => watches.forEach(({ onFailure }) => onFailure()),
  };
}
