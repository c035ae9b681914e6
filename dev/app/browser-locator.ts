import type { Coordinates } from '@tidecall/core/position/coordinates';
import type { Locator } from '@tidecall/app/src/services/locator/locator';
import { showToast } from '@tidecall/app/src/stores/toast';

type Source = Pick<Locator, 'permission' | 'requestPermission' | 'watch'>;

const PERMISSIONS = { granted: 'precise', denied: 'denied', prompt: 'unasked' } as const;
const activeWatchIds = new Set<number>();

// A browser that was refused once, or can show no prompt, still says that it has not asked.
let wasRefused = false;

const browserSource: Source = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' && wasRefused ? 'denied' : PERMISSIONS[state];
  },
  async requestPermission() {
    wasRefused = await new Promise((answer) =>
      navigator.geolocation.getCurrentPosition(
        () => answer(false),
        (error) => answer(error.code === error.PERMISSION_DENIED),
        { timeout: 1000 },
      ),
    );
    return browserSource.permission();
  },
  watch(onFix, onFailure) {
    const id = navigator.geolocation.watchPosition(
      // A position set in the developer tools keeps the time at which it was set.
      ({ coords }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy || null,
          at: Date.now(),
        }),
      onFailure,
      // While another watch is active the cached position is current, and no new one is sent.
      { enableHighAccuracy: true, maximumAge: activeWatchIds.size > 0 ? Infinity : 0 },
    );
    activeWatchIds.add(id);
    return () => {
      activeWatchIds.delete(id);
      navigator.geolocation.clearWatch(id);
    };
  },
};

function pretendSource(position: Coordinates): Source {
  const allowed = () => Promise.resolve('precise' as const);
  return {
    permission: allowed,
    requestPermission: allowed,
    watch(onFix) {
      const timer = setInterval(() => onFix({ ...position, accuracyM: 8, at: Date.now() }), 500);
      return () => clearInterval(timer);
    },
  };
}

let source = browserSource;

/** Holds for every search begun from now on. Undefined goes back to the browser's own position. */
export function pretendPosition(position: Coordinates | undefined): void {
  source = position ? pretendSource(position) : browserSource;
}

/** A phone reports every second, even at rest. A browser reports only a change. */
const watchSteadily: Locator['watch'] = (onFix, onFailure) => {
  let repeat: ReturnType<typeof setInterval> | undefined;
  const stop = source.watch(
    (fix) => {
      clearInterval(repeat);
      repeat = setInterval(() => onFix({ ...fix, at: Date.now() }), 1000);
      onFix(fix);
    },
    () => {
      clearInterval(repeat);
      onFailure();
    },
  );
  return () => {
    clearInterval(repeat);
    stop();
  };
};

export function createBrowserLocator(): Locator {
  return {
    permission: () => source.permission(),
    requestPermission: () => source.requestPermission(),
    isSwitchedOn: () => Promise.resolve(true),
    openSettings: () =>
      Promise.resolve(showToast('Preview: allow location in the browser’s site settings.')),
    watch: watchSteadily,
  };
}
