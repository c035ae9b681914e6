import { memo, useId } from 'react';
import { View } from 'react-native';
import {
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
  Svg,
} from 'react-native-svg';

import type { Drawing, Gradient, Group, Shape } from './drawing';

function GradientView({ gradient, id }: { gradient: Gradient; id: string }) {
  const stops = gradient.stops.map(([offset, color, opacity = 1]) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
  return (
    <Defs>
      {gradient.axis ? (
        <LinearGradient id={id} gradientUnits="userSpaceOnUse" {...gradient.axis}>
          {stops}
        </LinearGradient>
      ) : (
        <RadialGradient id={id} gradientUnits="userSpaceOnUse" cx="0" cy="0" fx="0" fy="0" r="100">
          {stops}
        </RadialGradient>
      )}
    </Defs>
  );
}

function ShapeView({ shape, id }: { shape: Shape; id: string }) {
  const { d, fill = 'none', stroke, width, opacity, holes } = shape;
  return (
    <>
      {typeof fill !== 'string' && <GradientView gradient={fill} id={id} />}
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
