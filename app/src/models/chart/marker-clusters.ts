import type { Coordinates } from '@tidecall/core/position/coordinates';
import { MAX_SCALE } from './camera';
import { project, type Point } from './projection';

export const MARKER_TARGET_DP = 48;
/** How far a tap on a cluster zooms in. */
export const CLUSTER_ZOOM_FACTOR = 4;

interface RankedMarker extends Coordinates {
  urgencyRank: number;
}

export interface MarkerCluster<Marker> {
  point: Point;
  /** Most urgent first. */
  members: [Marker, ...Marker[]];
}

function fanOutCluster<Marker>(
  { point, members }: MarkerCluster<Marker>,
  scale: number,
): MarkerCluster<Marker>[] {
  const angle = (2 * Math.PI) / members.length;
  const radius = MARKER_TARGET_DP / 2 / Math.sin(angle / 2) / scale;
  return members.map((member, index) => ({
    point: {
      x: point.x + radius * Math.cos(index * angle),
      y: point.y + radius * Math.sin(index * angle),
    },
    members: [member],
  }));
}

/**
 * Merges markers that would overlap at `scale`, at the position of the most urgent. From `MAX_SCALE`
 * they fan out instead, so that each can be tapped.
 */
export function clusterMarkers<Marker extends RankedMarker>(
  markers: Marker[],
  scale: number,
): MarkerCluster<Marker>[] {
  const clusters: MarkerCluster<Marker>[] = [];
  for (const marker of [...markers].sort((a, b) => a.urgencyRank - b.urgencyRank)) {
    const { x, y } = project(marker);
    const overlapping = clusters.find(
      ({ point }) => Math.hypot(point.x - x, point.y - y) * scale < MARKER_TARGET_DP,
    );
    if (overlapping) overlapping.members.push(marker);
    else clusters.push({ point: { x, y }, members: [marker] });
  }
  if (scale < MAX_SCALE) return clusters;
  return clusters.flatMap((cluster) =>
    cluster.members.length > 1 ? fanOutCluster(cluster, scale) : cluster,
  );
}
