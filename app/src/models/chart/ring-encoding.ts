import type { Coordinates } from '@tidecall/core/position/coordinates';

// A ring is a list of "longitude latitude" steps, each from the point before, in units of about 11 m.
const STEPS_PER_DEGREE = 10_000;

export function encodeRing(ring: Coordinates[]): string {
  const toSteps = (degrees = 0) => Math.round(degrees * STEPS_PER_DEGREE);
  return ring
    .map(({ lat, lng }, index) => {
      const previous = ring[index - 1];
      return `${toSteps(lng) - toSteps(previous?.lng)} ${toSteps(lat) - toSteps(previous?.lat)}`;
    })
    .filter((step) => step !== '0 0')
    .join(',');
}

export function decodeRing(encoded: string): Coordinates[] {
  const total = { lat: 0, lng: 0 };
  return encoded.split(',').map((step) => {
    const [lngStep, latStep] = step.split(' ');
    total.lng += Number(lngStep);
    total.lat += Number(latStep);
    return { lat: total.lat / STEPS_PER_DEGREE, lng: total.lng / STEPS_PER_DEGREE };
  });
}
