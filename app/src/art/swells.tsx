import Svg, { Path } from 'react-native-svg';

const SWELLS = [
  'M0 66C50 52 96 78 160 64S280 26 360 40V80H0Z',
  'M0 78C70 68 130 86 200 72S310 52 360 62V80H0Z',
];

/** Two translucent waves, stretched over the parent. */
export function Swells({ color }: { color: string }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 80" preserveAspectRatio="none">
      {SWELLS.map((swell) => (
        <Path key={swell} d={swell} fill={color} fillOpacity={0.11} />
      ))}
    </Svg>
  );
}
