import { describe, expect, it } from 'vitest';
import { describePosition } from './describe';

describe('describePosition', () => {
  it.each([
    ['en', '1.2 km south-west of Tai O'],
    ['zh-Hant', '大澳西南約1.2公里'],
    ['zh-Hans', '大澳西南约1.2公里'],
  ])('speaks %s', (language, words) => {
    expect(describePosition({ lat: 22.2476, lng: 113.8548 }, language)).toBe(words);
  });

  it.each([
    [22.2555, 113.8635, 'Near Tai O'],
    [22.2606, 113.863, '600 m north of Tai O'],
    [22.2552, 113.8536, '1 km west of Tai O'],
    [22.15, 113.6, '4.8 km north-east of Coloane'],
    [22.24, 114.495, '15 km east of Ninepin Group'],
    [25, 121.5, '806 km north-east of Hong Kong'],
  ])('describes %d, %d', (lat, lng, words) => {
    expect(describePosition({ lat, lng }, 'en')).toBe(words);
  });

  it('names a Hong Kong place for Hong Kong waters, though the mainland is nearer', () => {
    expect(describePosition({ lat: 22.452, lng: 113.92 }, 'en')).toMatch(/Lung Kwu Tan$/);
  });
});
