import { describe, expect, it } from 'vitest';
import { HONG_KONG_PLACES, PLACES } from './places';
import { DEFAULT_REGION, regionOf } from './regions';

describe('regionOf', () => {
  it('puts every place on its own side of the boundary', () => {
    expect(PLACES.filter(regionOf)).toEqual(HONG_KONG_PLACES);
  });

  it.each([
    ['Pak Nai', 22.44, 113.945],
    ['Mai Po', 22.495, 114.03],
    ['Peaked Hill', 22.218, 113.833],
    ['Tai A Chau', 22.156, 113.91],
    ['south Po Toi', 22.157, 114.257],
    ['east Tung Ping Chau', 22.54, 114.443],
    ['north Kat O', 22.56, 114.3],
    ['Starling Inlet', 22.535, 114.215],
  ])('holds %s, one of the shores nearest the boundary', (_name, lat, lng) => {
    expect(regionOf({ lat, lng })).toBe(DEFAULT_REGION);
  });

  it.each([
    ['Macau waters', 22.15, 113.6],
    ['Dameisha beach', 22.594, 114.307],
    ['the Lema Channel', 22.11, 114.2],
    ['0, 0', 0, 0],
    ['the far side of the world', 22.3, -65.9],
  ])('knows no region for %s', (_name, lat, lng) => {
    expect(regionOf({ lat, lng })).toBeNull();
  });
});
