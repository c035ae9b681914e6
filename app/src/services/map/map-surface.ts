import type { Coordinates } from '@tidecall/core/position/coordinates';
import type { AnimalGroup, Status } from '@tidecall/core/reports/vocabulary';
import type { ComponentType } from 'react';
import type { Spot } from '../../models/position/pin';

export interface MapMarker extends Coordinates {
  id: string;
  status: Status;
  group: AnimalGroup;
  /** What a screen reader says. */
  label: string;
  /** Ranks below every open report when a cluster takes the colour of its most urgent member. */
  isClosed?: boolean;
}

export interface MapSurfaceProps {
  pin?: Spot | null;
  /** Lets the pin be placed by tap or drag. The spot's accuracy is what that zoom and map allow. */
  onPlace?: (spot: Spot) => void;
  /** One animal's positions, oldest first. The view opens on all of them. */
  track?: Coordinates[];
  markers?: MapMarker[];
  onMarkerPress?: (id: string) => void;
  /** A picture that follows the pin and takes no gestures. */
  isStill?: boolean;
  /** Called once there is something to see. With no signal, that may be never. */
  onLoaded?: () => void;
}

/** Fills its parent. The online map and the bundled chart are each one. */
export type MapSurface = ComponentType<MapSurfaceProps>;
