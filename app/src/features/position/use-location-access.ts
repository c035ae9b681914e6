import { useEffect } from 'react';
import { create } from 'zustand';
import { useAppActive } from '../../hooks/use-app-active';
import { useDevice } from '../../providers/services';
import type { LocationPermission, Locator } from '../../services/locator/locator';

interface LocationState {
  /** Undefined until the phone has answered. */
  permission?: LocationPermission;
  isSwitchedOn: boolean;
  /** The phone gave up, and has had no fix since. */
  hasFailed: boolean;
}

const useLocationState = create<LocationState>(() => ({ isSwitchedOn: true, hasFailed: false }));

export function isLocationAllowed({ permission } = useLocationState.getState()): boolean {
  return permission === 'precise' || permission === 'approximate';
}

export function noteLocatorFailed(hasFailed: boolean): void {
  useLocationState.setState((state) => (state.hasFailed === hasFailed ? state : { hasFailed }));
}

export async function refreshLocationAccess(locator: Locator, answer = locator.permission()) {
  try {
    const permission = await answer;
    useLocationState.setState({ permission, isSwitchedOn: await locator.isSwitchedOn() });
    return permission;
  } catch {
    noteLocatorFailed(true);
    return undefined;
  }
}

/** What the phone allows, read afresh on return from Settings. Only `request` ever prompts. */
export function useLocationAccess() {
  const { locator } = useDevice();
  const state = useLocationState();
  const isActive = useAppActive();
  useEffect(() => {
    if (isActive) void refreshLocationAccess(locator);
  }, [isActive, locator]);

  return {
    ...state,
    isAllowed: isLocationAllowed(state),
    request: () => refreshLocationAccess(locator, locator.requestPermission()),
  };
}
