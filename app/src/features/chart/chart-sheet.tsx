import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { memo, useMemo, type ReactNode } from 'react';
import { FONT_FAMILY, STATUS_COLOURS } from '../../config/theme';
import { useChartColours } from '../../hooks/use-chart-colours';
import { useLanguage } from '../../hooks/use-language';
import { CHART_BOX, overlaps, type Box, type Camera } from '../../models/chart/camera';
import { project, type Point, type Size } from '../../models/chart/projection';
import type { MapTrack } from '../../services/map/map-surface';
import { layOutLabels, type ChartLabel } from './chart-labels';
import {
  buildBoundaryPath,
  buildGridPath,
  buildLandPath,
  formatLine,
  scalePoint,
} from './chart-paths';

const INSHORE_BAND_UNITS = 9;
const MAX_INSHORE_BAND_DP = 28;
const SWITCH_SIZE = { width: 140, height: 46 };
const SCALE_BAR_SIZE = { width: 230, height: 42 };
const CREDIT_HEIGHT = 18;

type Viewport = Camera & Size;

/** In dp from the chart's origin. */
function getViewBox({ x, y, scale, width, height }: Viewport): Box {
  const left = x * scale - width / 2;
  const top = y * scale - height / 2;
  return { left, top, right: left + width, bottom: top + height };
}

interface BaseProps extends Viewport {
  coastWidth: number;
  /** Drawn between the sea and the land. */
  underlay?: ReactNode;
  children?: ReactNode;
}

/** Sea and land, as seen by one camera. */
export const BaseSheet = memo(function BaseSheet({
  coastWidth,
  underlay,
  children,
  ...viewport
}: BaseProps) {
  const colours = useChartColours();
  const { scale, width, height } = viewport;
  const view = getViewBox(viewport);
  const land = buildLandPath(view, scale);
  return (
    <Svg width={width} height={height}>
      <G transform={`translate(${-view.left} ${-view.top})`} fill="none" strokeLinejoin="round">
        <Rect
          x={CHART_BOX.left * scale}
          y={CHART_BOX.top * scale}
          width={(CHART_BOX.right - CHART_BOX.left) * scale}
          height={(CHART_BOX.bottom - CHART_BOX.top) * scale}
          fill={colours.sea}
        />
        <Path
          d={land}
          stroke={colours.inshore}
          strokeWidth={Math.min(INSHORE_BAND_UNITS * scale, MAX_INSHORE_BAND_DP * coastWidth)}
        />
        {underlay}
        <Path d={land} fill={colours.land} stroke={colours.coast} strokeWidth={coastWidth} />
        {children}
      </G>
    </Svg>
  );
});

const Label = memo(function Label({ label }: { label: ChartLabel }) {
  const { text, kind, fontSize, point, box } = label;
  const colours = useChartColours();
  const textProps = {
    x: (box.left + box.right) / 2,
    y: box.top + fontSize,
    textAnchor: 'middle',
    fontFamily: FONT_FAMILY,
    fontSize,
    fontWeight: kind === 'land' ? '700' : '400',
    fontStyle: kind === 'water' ? 'italic' : 'normal',
  } as const;
  return (
    <>
      {kind === 'point' && (
        <Circle cx={point.x} cy={point.y} r={2.75} fill={colours.landName} stroke={colours.halo} />
      )}
      <Text {...textProps} fill={colours.halo} stroke={colours.halo} strokeWidth={fontSize / 4}>
        {text}
      </Text>
      <Text {...textProps} fill={kind === 'water' ? colours.seaName : colours.landName}>
        {text}
      </Text>
    </>
  );
});

/** The white casing keeps a dark status colour visible on the dark sea. */
function Track({ track, scale }: { track: MapTrack; scale: number }) {
  const colour = STATUS_COLOURS[track.status];
  const points = track.points.map((position) => scalePoint(project(position), scale));
  return (
    <G testID="chart-track">
      <Path d={formatLine(points)} stroke="white" strokeWidth={6} />
      <Path d={formatLine(points)} stroke={colour} strokeWidth={3} />
      {points.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={5} fill={colour} stroke="white" strokeWidth={2} />
      ))}
    </G>
  );
}

/** A still chart can't be moved to show the rest of a name, so it leaves out any that would be cut. */
function isLegible(box: Box, { left, top, right, bottom }: Box): boolean {
  const underSwitch = {
    left,
    top,
    right: left + SWITCH_SIZE.width,
    bottom: top + SWITCH_SIZE.height,
  };
  const underScale = {
    left,
    top: bottom - SCALE_BAR_SIZE.height,
    right: left + SCALE_BAR_SIZE.width,
    bottom,
  };
  const isInside =
    box.left > left && box.right < right && box.top > top && box.bottom < bottom - CREDIT_HEIGHT;
  return isInside && !overlaps(box, underSwitch) && !overlaps(box, underScale);
}

export interface SheetContent {
  textScale: number;
  tracks?: MapTrack[];
  /** Names keep clear of it. `ChartPin` draws it. */
  pinPoint: Point | null;
}

/** The chart as seen by one camera, drawn once. */
export const ChartSheet = memo(function ChartSheet({
  textScale,
  tracks,
  pinPoint,
  isStill,
  x,
  y,
  scale,
  width,
  height,
}: Viewport & SheetContent & { isStill?: boolean }) {
  const viewport = { x, y, scale, width, height };
  const colours = useChartColours();
  const language = useLanguage();
  const labels = useMemo(
    () => layOutLabels(scale, language, textScale, pinPoint),
    [scale, language, textScale, pinPoint],
  );
  const view = getViewBox(viewport);
  const grid = <Path d={buildGridPath(scale)} stroke={colours.grid} strokeWidth={0.5} />;
  return (
    <BaseSheet {...viewport} coastWidth={1} underlay={grid}>
      <Path d={buildBoundaryPath(scale)} stroke={colours.boundary} strokeDasharray={[7, 4]} />
      {labels
        .filter(({ box }) => (isStill ? isLegible : overlaps)(box, view))
        .map((label) => (
          <Label key={`${label.point.x} ${label.point.y}`} label={label} />
        ))}
      {tracks?.map((track) => (
        <Track key={track.id} track={track} scale={scale} />
      ))}
    </BaseSheet>
  );
});
