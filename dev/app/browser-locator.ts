import type { Coordinates } from '@tidecall/core/position/coordinates';
import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import type { Locator } from '@tidecall/app/src/services/locator/locator';
import { showToast } from '@tidecall/app/src/stores/toast';

type Source = Pick<Locator, 'permission' | 'requestPermission' | 'watch'>;

const PERMISSIONS = { granted: 'precise', denied: 'denied', prompt: 'unasked' } as const;
const activeWatchIds = new Set<number>();
const TAB_OPENED_AT_KEY = 'tidecall.tab-opened-at';

/** Kept across reloads. A new File has the system's time, as positions do, even if Date is faked. */
function loadTabOpenedAt(): number {
  const now = Math.min(Date.now(), new File([], '').lastModified);
  const openedAt = sessionStorage.getItem(TAB_OPENED_AT_KEY) ?? String(now);
  sessionStorage.setItem(TAB_OPENED_AT_KEY, openedAt);
  return Number(openedAt);
}

// A browser reports only a change, so a position measured since the tab opened still holds.
const cachedBefore = loadTabOpenedAt() - MINUTE_MS;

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
    let repeatTimer: ReturnType<typeof setInterval> | undefined;
    const id = navigator.geolocation.watchPosition(
      ({ coords, timestamp }) => {
        const reportFix = () =>
          onFix({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy || null,
            speedMps: coords.speed ?? undefined,
            at: timestamp < cachedBefore ? timestamp : Date.now(),
          });
        // A phone reports every second, even at rest.
        clearInterval(repeatTimer);
        repeatTimer = setInterval(reportFix, SECOND_MS);
        reportFix();
      },
      () => {
        clearInterval(repeatTimer);
        onFailure();
      },
      // While another watch is active the cached position is current, and no new one is sent.
      { enableHighAccuracy: true, maximumAge: activeWatchIds.size > 0 ? Infinity : 0 },
    );
    activeWatchIds.add(id);
    return () => {
      clearInterval(repeatTimer);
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
      const timer = setInterval(
        () => onFix({ ...position, accuracyM: 8, speedMps: 0, at: Date.now() }),
        500,
      );
      return () => clearInterval(timer);
    },
  };
}

let source = browserSource;

/** Holds for every search begun from now on. Undefined goes back to the browser's own position. */
export function pretendPosition(position: Coordinates | undefined): void {
  source = position ? pretendSource(position) : browserSource;
}

export function createBrowserLocator(): Locator {
  return {
    permission: () => source.permission(),
    requestPermission: () => source.requestPermission(),
    isSwitchedOn: () => Promise.resolve(true),
    openSettings: () =>
      Promise.resolve(showToast('Preview: allow location in the browser’s site settings.')),
    watch: (onFix, onFailure) => source.watch(onFix, onFailure),
  };
}
