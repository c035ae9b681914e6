import { expect, it } from 'vitest';
import { MAX_SCALE } from './camera';
import { clusterMarkers, MARKER_TARGET_DP } from './marker-clusters';
import { project } from './projection';

const AT_ONE_SPOT = ['a', 'b', 'c', 'd', 'e'].map((id) => ({
  id,
  lat: 22.25,
  lng: 113.85,
  urgencyRank: 4,
}));

it('merges reports at one spot, apart from those elsewhere', () => {
  const elsewhere = { id: 'f', lat: 22.2, lng: 114.3, urgencyRank: 4 };
  const clusters = clusterMarkers([...AT_ONE_SPOT, elsewhere], 0.5);
  expect(clusters.map(({ members }) => members.length)).toEqual([5, 1]);
});

it('leads a cluster with its most urgent report, at that position', () => {
  const urgent = { id: 'f', lat: 22.26, lng: 113.86, urgencyRank: 0 };
  expect(clusterMarkers([...AT_ONE_SPOT, urgent], 0.5)).toEqual([
    { point: project(urgent), members: [urgent, ...AT_ONE_SPOT] },
  ]);
});

it('fans out reports at one spot at the closest zoom', () => {
  const points = clusterMarkers(AT_ONE_SPOT, MAX_SCALE).map(({ point }) => point);
  const gapsDp = points.flatMap((a, index) =>
    points.slice(index + 1).map((b) => Math.hypot(a.x - b.x, a.y - b.y) * MAX_SCALE),
  );
  expect(points).toHaveLength(5);
  expect(Math.min(...gapsDp)).toBeCloseTo(MARKER_TARGET_DP);
});
