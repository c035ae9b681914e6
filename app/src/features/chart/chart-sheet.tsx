import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { memo, useMemo } from 'react';
import { FONT_FAMILY } from '../../config/theme';
import { useChartColours } from '../../hooks/use-chart-colours';
import { useLanguage } from '../../hooks/use-language';
import { CHART_BOX, type Box, type Camera } from '../../models/chart/camera';
import type { Size } from '../../models/chart/projection';
import { LABEL_SIZE, layOutLabels, overlaps, type ChartLabel } from './chart-labels';
import { chartPaths } from './chart-paths';

const INSHORE_BAND_UNITS = 9;
const CONTROL = { width: 140, height: 46 };
const CREDIT_HEIGHT = 18;

const Geography = memo(function Geography({ scale }: { scale: number }) {
  const colours = useChartColours();
  const { land, grid, boundary } = chartPaths();
  const { left, top, right, bottom } = CHART_BOX;
  const dp = 1 / scale;
  return (
    <G transform={`scale(${scale})`} fill="none" strokeLinejoin="round">
      <Rect x={left} y={top} width={right - left} height={bottom - top} fill={colours.sea} />
      <Path d={land} stroke={colours.inshore} strokeWidth={Math.min(INSHORE_BAND_UNITS, 28 * dp)} />
      <Path d={grid} stroke={colours.grid} strokeWidth={Math.min(1, 0.5 * dp)} />
      <Path d={land} fill={colours.land} stroke={colours.coast} strokeWidth={Math.min(1.4, dp)} />
      <Path
        d={boundary}
        stroke={colours.boundary}
        strokeWidth={dp}
        strokeDasharray={[7 * dp, 4 * dp]}
      />
    </G>
  );
});

const Label = memo(function Label({ label: { text, kind, point, box } }: { label: ChartLabel }) {
  const colours = useChartColours();
  const lettering = {
    x: (box.left + box.right) / 2,
    y: box.top + LABEL_SIZE,
    textAnchor: 'middle',
    fontFamily: FONT_FAMILY,
    fontSize: LABEL_SIZE,
    fontWeight: kind === 'land' ? '700' : '400',
    fontStyle: kind === 'water' ? 'italic' : 'normal',
  } as const;
  const halo = kind === 'land' ? colours.land : colours.sea;
  return (
    <>
      {kind === 'place' && <Circle cx={point.x} cy={point.y} r={1.75} fill={colours.landName} />}
      <Text
        {...lettering}
        fill={halo}
        stroke={halo}
        strokeWidth={3}
        strokeOpacity={0.85}
        strokeLinejoin="round"
      >
        {text}
      </Text>
      <Text {...lettering} fill={kind === 'water' ? colours.seaName : colours.landName}>
        {text}
      </Text>
    </>
  );
});

/** A still chart can't be moved to show the rest of a name, so it leaves out any that would be cut. */
function isLegible(box: Box, view: Box): boolean {
  const { left, top, right, bottom } = view;
  const underSwitch = { left, top, right: left + CONTROL.width, bottom: top + CONTROL.height };
  const underScale = { ...underSwitch, top: bottom - CONTROL.height, bottom };
  const isInside =
    box.left > left && box.right < right && box.top > top && box.bottom < bottom - CREDIT_HEIGHT;
  return isInside && !overlaps(box, underSwitch) && !overlaps(box, underScale);
}

interface Props extends Camera, Size {
  isStill?: boolean;
}

/** The chart as seen by one camera, drawn once. */
export const ChartSheet = memo(function ChartSheet({ x, y, scale, width, height, isStill }: Props) {
  const language = useLanguage();
  const labels = useMemo(() => layOutLabels(scale, language), [scale, language]);
  const left = x * scale - width / 2;
  const top = y * scale - height / 2;
  const inView = { left, top, right: left + width, bottom: top + height };
  return (
    <Svg width={width} height={height}>
      <G transform={`translate(${-left} ${-top})`}>
        <Geography scale={scale} />
        {labels
          .filter(({ box }) => (isStill ? isLegible : overlaps)(box, inView))
          .map((label) => (
            <Label key={label.text} label={label} />
          ))}
      </G>
    </Svg>
  );
});
