import { memo, useId } from 'react';
import { View } from 'react-native';
import { ClipPath, Defs, G, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import type { Drawing, Group, Shape } from './drawing';

function ShapeView({ shape, id }: { shape: Shape; id: string }) {
  const { d, fill = 'none', stroke, width, opacity, holes } = shape;
  return (
    <>
      {typeof fill !== 'string' && (
        <Defs>
          <LinearGradient
            id={id}
            gradientUnits="userSpaceOnUse"
            x1={fill.from[0]}
            y1={fill.from[1]}
            x2={fill.to[0]}
            y2={fill.to[1]}
          >
            {fill.stops.map(([offset, color, stopOpacity = 1]) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={stopOpacity} />
            ))}
          </LinearGradient>
        </Defs>
      )}
      <Path
        d={d}
        fill={typeof fill === 'string' ? fill : `url(#${id})`}
        fillRule={holes ? 'evenodd' : 'nonzero'}
        fillOpacity={opacity}
        stroke={stroke}
        strokeWidth={width}
        strokeOpacity={opacity}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

function GroupView({ group, id }: { group: Group; id: string }) {
  return (
    <G transform={group.transform}>
      {group.clip !== undefined && (
        <Defs>
          <ClipPath id={id}>
            <Path d={group.clip} />
          </ClipPath>
        </Defs>
      )}
      <G clipPath={group.clip === undefined ? undefined : `url(#${id})`}>
        {group.layers.map((layer, index) =>
          'layers' in layer ? (
            <GroupView key={index} group={layer} id={`${id}-${index}`} />
          ) : (
            <ShapeView key={index} shape={layer} id={`${id}-${index}`} />
          ),
        )}
      </G>
    </G>
  );
}

interface DrawingViewProps {
  drawing: Drawing;
  width: number;
  /** What `INK` stands for. */
  color?: string;
  /** Without one, screen readers skip the drawing. */
  label?: string;
}

export const DrawingView = memo(function DrawingView({
  drawing,
  width,
  color,
  label,
}: DrawingViewProps) {
  // A browser keeps hidden screens in its document, and a gradient defined in one paints nothing.
  const id = `art${useId().replace(/\W/g, '')}`;
  const height = Math.round((width * drawing.height) / drawing.width);
  const access = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };

  return (
    <View style={{ width, height }} {...access}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${drawing.width} ${drawing.height}`}
        color={color}
      >
        <GroupView group={drawing} id={id} />
      </Svg>
    </View>
  );
});
