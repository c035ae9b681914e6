import { MAX_SCALE } from '../../models/chart/camera';
import { project, type Point } from '../../models/chart/projection';
import type { MapMarker } from '../../services/map/map-surface';

export const MARKER_TARGET_DP = 48;

export interface MarkerGroup {
  point: Point;
  members: [MapMarker, ...MapMarker[]];
}

function fannedOut({ point, members }: MarkerGroup, scale: number): MarkerGroup[] {
  const turn = (2 * Math.PI) / members.length;
  const radius = MARKER_TARGET_DP / 2 / Math.sin(turn / 2) / scale;
  return members.map((member, index) => ({
    point: {
      x: point.x + radius * Math.cos(index * turn),
      y: point.y + radius * Math.sin(index * turn),
    },
    members: [member],
  }));
}

/** Markers that would cover each other become one. At the closest zoom they fan out, so each can be tapped. */
export function groupMarkers(markers: MapMarker[], scale: number): MarkerGroup[] {
  const groups: MarkerGroup[] = [];
  for (const marker of markers) {
    const { x, y } = project(marker);
    const near = groups.find(
      ({ point }) => Math.hypot(point.x - x, point.y - y) * scale < MARKER_TARGET_DP,
    );
    if (near) near.members.push(marker);
    else groups.push({ point: { x, y }, members: [marker] });
  }
  if (scale < MAX_SCALE) return groups;
  return groups.flatMap((group) => (group.members.length > 1 ? fannedOut(group, scale) : group));
}
