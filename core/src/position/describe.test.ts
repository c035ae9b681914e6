import { describe, expect, it } from 'vitest';
import { describePosition } from './describe';
import { HONG_KONG_PLACES } from './places';

describe('describePosition', () => {
  it.each([
    ['en', '900 m south-west of Tai O'],
    ['zh-Hant', '大澳西南約900米'],
    ['zh-Hans', '大澳西南约900米'],
  ])('speaks %s', (language, expected) => {
    expect(describePosition({ lat: 22.2476, lng: 113.8548 }, language)).toBe(expected);
  });

  it.each([
    [22.2545, 113.862, 'Near Tai O'],
    [22.2592, 113.861, '600 m north of Tai O'],
    [22.2538, 113.8513, '1 km west of Tai O'],
    [22.2325, 113.947, 'Near Upper Cheung Sha Beach'],
    [22.16, 113.6, '5.6 km north-east of Coloane'],
    [22.24, 114.495, '15 km east of Ninepin Group'],
    [25, 121.5, '806 km north-east of Hong Kong'],
  ])('describes %d, %d', (lat, lng, expected) => {
    expect(describePosition({ lat, lng }, 'en')).toBe(expected);
  });

  it('names every beach and pier at its own position', () => {
    const places = HONG_KONG_PLACES.filter(({ kind }) => kind === 'beach' || kind === 'pier');
    expect(places.map((place) => describePosition(place, 'en'))).toEqual(
      places.map(({ name }) => `Near ${name.en}`),
    );
  });

  it('prefers a pier to the centre of a wide harbour', () => {
    expect(describePosition({ lat: 22.2891, lng: 114.1746 }, 'en')).toBe(
      '800 m south-east of Tsim Sha Tsui Star Ferry Pier',
    );
  });

  it('measures from the middle of a large island that the position may be on', () => {
    expect(describePosition({ lat: 22.1685, lng: 114.27 }, 'en')).toBe(
      '800 m east of the middle of Po Toi',
    );
  });

  it('names a Hong Kong place for Hong Kong waters, though the mainland is nearer', () => {
    expect(describePosition({ lat: 22.452, lng: 113.92 }, 'en')).toMatch(/Nim Wan|Pak Nai/);
  });
});
