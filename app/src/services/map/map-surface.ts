import type { Coordinates } from '@tidecall/core/position/coordinates';
import type { AnimalGroup, Status } from '@tidecall/core/reports/vocabulary';
import type { ComponentType } from 'react';
import type { MarkerCluster } from '../../models/chart/marker-clusters';
import type { Spot } from '../../models/position/pin';

export interface MapMarker extends Coordinates {
  id: string;
  status: Status;
  group: AnimalGroup;
  /** What a screen reader says. */
  label: string;
  /** From `getUrgencyRank`. A cluster takes the colour of its lowest rank. */
  urgencyRank: number;
}

export type MapCluster = MarkerCluster<MapMarker>;

/** Where one animal has been. */
export interface MapTrack {
  id: string;
  status: Status;
  /** Oldest first. */
  points: Coordinates[];
}

export interface MapSurfaceProps {
  pin?: Spot | null;
  /** Lets the pin be placed by tap or drag. The spot's accuracy is what that zoom and map allow. */
  onPlace?: (spot: Spot) => void;
  /** With `pin`, the view opens on the pin and all of their points. */
  tracks?: MapTrack[];
  markers?: MapMarker[];
  onMarkerPress?: (id: string) => void;
  /** A picture that follows the pin and takes no gestures. */
  isStill?: boolean;
  /** Called once there is something to see. With no signal, that may be never. */
  onLoaded?: () => void;
}

/** Fills its parent. The online map and the bundled chart are each one. */
export type MapSurface = ComponentType<MapSurfaceProps>;
