import type { Coordinates } from './coordinates';

const THOUSANDTHS_IN_A_DEGREE = 60_000;

function degreesAndMinutes(value: number, positive: string, negative: string): string {
  // Rounded before it is split, so that 59.9996' carries into the degrees.
  const thousandths = Math.round(Math.abs(value) * THOUSANDTHS_IN_A_DEGREE);
  const degrees = Math.floor(thousandths / THOUSANDTHS_IN_A_DEGREE);
  const minutes = ((thousandths % THOUSANDTHS_IN_A_DEGREE) / 1000).toFixed(3).padStart(6, '0');
  return `${degrees}°${minutes}'${value < 0 && thousandths > 0 ? negative : positive}`;
}

/** As a plotter shows it: `22°10.500'N 114°07.500'E`. */
export function formatDegreesMinutes({ lat, lng }: Coordinates): string {
  return `${degreesAndMinutes(lat, 'N', 'S')} ${degreesAndMinutes(lng, 'E', 'W')}`;
}

/** `22.17500, 114.12500` */
export function formatDecimalDegrees({ lat, lng }: Coordinates): string {
  // The second pass turns "-0.00000" into "0.00000".
  return [lat, lng].map((value) => Number(value.toFixed(5)).toFixed(5)).join(', ');
}

/** Returns an https link that marks `position` in Google Maps, in its app or in any browser. */
export function formatMapLink(position: Coordinates): string {
  const query = encodeURIComponent(formatDecimalDegrees(position).replace(' ', ''));
  return `https://www.google.com/maps/search/?api=1&query=${query}`;
}
