import { describe, expect, it } from 'vitest';
import { parsePosition } from '../index';
import { readPosition } from './parse-position';

function expectPosition(text: string, lat: number, lng: number) {
  expect(parsePosition(text)).toEqual({
    ok: true,
    lat: expect.closeTo(lat, 7),
    lng: expect.closeTo(lng, 7),
    accuracyM: expect.any(Number),
  });
}

const SPELLINGS = {
  'decimal degrees': [
    '22.175, 114.125',
    '22.175 114.125',
    '22.175,114.125',
    '22.175/114.125',
    '(22.1750000, 114.1250000)',
    '[22.175; 114.125]',
    '22,175 114,125',
    '22,175, 114,125',
    '22,175,114,125',
    '22,175;114,125',
    '+22.175 +114.125',
    '22.175 - 114.125',
    '22.175°N, 114.125°E',
    '22.175° N 114.125° E',
    '22.175N114.125E',
    'N22.175 114.125E',
    '22.175N 114.125',
    '114.125E 22.175N',
    '22.175 north 114.125 east',
    'Lat: 22.175 Lon: 114.125',
    'Longitude=114.125, Latitude=22.175',
    'Lat. 22.175 N\r\nLong. 114.125 E',
    'Lat/Long: 22.175, 114.125',
    '{"lat": 22.175, "lng": 114.125}',
    '\uFEFF \u202A22.175,\u00A0114.125\u202C\n',
    '22.175\t114.125',
    '"22.175, 114.125"',
    'Latitude 22.175 and longitude 114.125',
    '22.175N & 114.125E',
    '22.175 | 114.125',
    'WGS84: 22.175, 114.125',
    '22.175, 114.125 (WGS 84)',
  ],
  'degrees and minutes': [
    "22°10.500'N 114°07.500'E",
    "N22°10.500' E114°07.500'",
    'N 22° 10.500′  E 114° 07.500′',
    '22 10.5 n 114 07.5 e',
    'n 22 10.5 e 114 7.5',
    '22-10.5N 114-07.5E',
    '22 10.500 114 07.500',
    '22 10.5, 114 7.5',
    "22°10,5'N 114°07,5'E",
    '22º10.5´N 114˚07.5`E',
    "22⁰10.5'N 114⁰07.5'E",
    '22*10.5N 114*07.5E',
    "22°10'.5N 114°07'.5E",
    "22°10.5'N-114°07.5'E",
    "22°10.5'N – 114°07.5'E",
    "22°10.5'114°07.5'",
    '22 deg 10.5 min N, 114 degrees 7.5 minutes E',
    '2210.500,N,11407.500,E',
    '2210.5N 11407.5E',
    '22.10.500 114.07.500',
    'N22.10.500 E114.7.500',
    "22'10.500N 114'07.500E",
    '22’10.5 114’07.5',
    "22.175°N 114°07.5'E",
  ],
  seconds: [
    `22°10'30"N 114°07'30"E`,
    '22°10’30”N 114°7’30”E',
    '22°10′30.0″N 114°07′30.0″E',
    "22°10'30''N 114°07'30''E",
    '22 10 30 114 07 30',
    '22:10:30N 114:07:30E',
    '22:10:30 114:07:30',
    `22 10'30.0" 114 07'30.0"`,
    '22-10-30N 114-07-30E',
    '22d10m30sN 114d07m30sE',
    '221030N 1140730E',
  ],
  Chinese: [
    '22.175，114.125',
    '２２．１７５，１１４．１２５',
    '22。175、114。125',
    '北緯22度10.5分 東經114度7.5分',
    '北纬22度10分30秒，东经114度7分30秒',
    '東經114度7點5分北緯22度10點5分',
    '緯度：22.175　經度：114.125',
    '经纬度：22.175,114.125',
    '北22.175 東114.125',
    'Ｎ２２°１０．５＇ Ｅ１１４°０７．５＇',
  ],
  links: [
    'geo:22.175,114.125',
    'geo: 22.175, 114.125',
    'geo:22.175,114.125,12;u=35',
    'geo:0,0?q=22.175,114.125(Dolphin)',
    'https://maps.google.com/?q=22.175,114.125',
    'https://maps.google.com/maps?q=22.175%2C114.125&z=17',
    'https://www.google.com/maps/search/?api=1&query=22.175,+114.125',
    'https://www.google.com/maps/@22.175,114.125,15z',
    'https://www.google.com/maps/place/Lamma/@22.2,114.1,13z/data=!4m2!3d22.175!4d114.125',
    "https://www.google.com/maps/place/22%C2%B010'30.0%22N+114%C2%B007'30.0%22E/@22.2,114.1,13z",
    'https://maps.apple.com/?ll=22.175,114.125&q=Dropped%20Pin',
    'https://www.openstreetmap.org/?mlat=22.175&mlon=114.125#map=12/22.3/114.2',
    'https://www.openstreetmap.org/search?lat=22.17500&lon=114.12500#map=15/22.18000/114.13000',
    'https://www.openstreetmap.org/?lat=22.175&lon=114.125&zoom=16',
    'https://osmand.net/map?pin=22.175,114.125#16/22.175/114.125',
    'geo:22.175,114.125?q=Turtle',
    'maps.google.com/?q=22.175,114.125',
  ],
  'routes, by their destination': [
    'https://waze.com/ul?ll=22.175,114.125&navigate=yes',
    'https://www.google.com/maps/dir/Central+Pier+4/22.175,114.125/data=!4m9!4m8!1m5!1m4!1s0x1:0x2!8m2!3d22.2877!4d114.1585!1m1!4e1',
    'https://www.google.com/maps/dir/22.2877,114.1585/22.175,114.125/@22.2,114.1,12z',
    'https://www.google.com/maps/dir/?api=1&origin=22.28,114.15&destination=22.175,114.125',
    'https://www.openstreetmap.org/directions?route=22.2877%2C114.1585%3B22.175%2C114.125',
  ],
  messages: [
    "It's at 22.175, 114.125. Please hurry!",
    '[14:32, 7/1/2027] Ken: 3 dolphins at 22.175, 114.125',
    "[7/1, 14:32] Ken: 22°10.5'N 114°07.5'E, seen 5 mins ago",
    '22.175, 114.125 south west of Lamma',
    '22.175, 114.125 (±5m)',
    '有2條海豚在22.175,114.125附近',
    "22°10.5'N 114°07.5'E 2條海豚",
    '22.175, 114.125\n2 turtles',
    '22.175, 114.125 and 12 dolphins',
    "14:32 22°10.500'N 114°07.500'E",
    '14:32 22.175N 114.125E',
    '2027-01-07 14:32:05 22.175, 114.125',
    '22.175, 114.125 7/1/2027 2:32pm',
    'within 22.175, 114.125',
    '📍22.175, 114.125',
    '22.175, 114.125 分流對出',
    '22.175, 114.125 https://maps.google.com/?q=22.175,114.125',
    '22.175, 114.125 https://maps.app.goo.gl/a1B2',
  ],
};

const REFUSALS = {
  no_position: ['', '  ', 'near Lamma', '3 dolphins', 'NaN, Infinity'],
  swapped: ['114.125, 22.175', '114.125N 22.175E', '114 07.5 22 10.5'],
  longitude_missing: ['22.175', '22,175', '22 10.5', "22°10.5'N", '22 10 30'],
  latitude_missing: ['114.125', "E114°07.5'"],
  minutes_out_of_range: ["22°70.5'N 114°07.5'E", '22 10.5 114 60.0'],
  seconds_out_of_range: [`22°10'60"N 114°07'30"E`, '22 10 050 114 07 030'],
  two_latitudes: ['22.175N 114.125N', '22.175N 14.125S'],
  two_longitudes: ['22.175E 114.125E'],
  longitude_out_of_range: ['22.175, 194.125'],
  latitude_out_of_range: ['122.175, 114.125'],
  several_positions: ['from 22.175, 114.125 to 22.2, 114.2'],
  link_without_position: [
    'https://maps.app.goo.gl/a1B2',
    'geo:0,0?q=Tai+O',
    'https://maps.google.com/?q=22.175,114.1%3',
  ],
  route_link: [
    'https://www.google.com/maps/dir/22.2877,114.1585/Sham+Wan/@22.2,114.1,12z/data=!3d22.2877!4d114.1585',
    'https://maps.apple.com/?saddr=22.2877,114.1585&daddr=Sham+Wan',
  ],
  too_wide: ['https://www.google.com/maps/@22.25,114.15,3z', '22.175, 114.125 ±900 km'],
  shifted_link: [
    'api.map.baidu.com/marker?location=22.178100,114.136400&output=html',
    'baidumap://map/marker?location=22.178100,114.136400',
    'androidamap://viewMap?lat=22.175&lon=114.125',
    'GCJ-02: 22.175, 114.125',
    'https://uri.amap.com/marker?position=114.125,22.175',
    'https://api.map.baidu.com/marker?location=22.175,114.125',
  ],
  too_long: ['2'.repeat(2001)],
  unclear: [
    '22.175, 114.1O5',
    'Z2.175, 114.125',
    '22.175, 114.1_25',
    '22.175, 114.1 25',
    '22.175 114 12',
    '22. 17, 114. 12',
    '22.10.30 114.07.30',
    'count: 3 22.175N 114.125E',
    "22°10' 114°07' 12 dolphins",
    '22,17,114,12',
    '22.175-114.125',
    '-22.175N 114.125E',
    '22.175, 114.125 west',
    '22.175 E 14.125',
    '22.175, 114.125, 22.2',
    "22°10.5'N 114° and 7.5'E",
    '北緯22度10分 東經114度7分半',
    '負8.5, 115.25',
    '- 22.175, 114.125',
  ],
};

describe('parsePosition', () => {
  describe.each(Object.entries(SPELLINGS))('%s', (_kind, texts) => {
    it.each(texts)('reads %j', (text) => expectPosition(text, 22.175, 114.125));
  });

  it.each([
    ['22.2, 114.12500', 22.2, 114.125],
    ['-8.5, 115.25', -8.5, 115.25],
    ['−8.5 −34.875', -8.5, -34.875],
    ["8°30'S 34°52.5'W", -8.5, -34.875],
    ["-0°30' -0°15'", -0.5, -0.25],
    ['8d30m0S 34d52m30W', -8.5, -34.875],
    ['南緯8度30分 西經34度52.5分', -8.5, -34.875],
    ['22, 114', 22, 114],
  ])('reads %j', expectPosition);

  it('never takes decimal degrees for minutes', () => {
    for (const text of ['22.25 114.25', "22°15.000' 114°15.000'", `22°15'00" 114°15'00"`]) {
      expectPosition(text, 22.25, 114.25);
    }
  });

  describe.each(Object.entries(REFUSALS))('%s', (reason, texts) => {
    it.each(texts)('refuses %j', (text) =>
      expect(parsePosition(text)).toEqual({ ok: false, reason }),
    );
  });
});

describe('readPosition', () => {
  it.each(['22.15300 114.10500', 'N22.1530 E114.1050', '２２。１５３００，１１４。１０５００'])(
    "offers a plotter's reading of %j",
    (text) => {
      expect(readPosition(text)).toMatchObject({
        position: { lat: 22.153, lng: 114.105 },
        ifMinutes: { lat: expect.closeTo(22.255, 7), lng: expect.closeTo(114.175, 7) },
      });
    },
  );

  it.each([
    ['minutes of 60 or more', '22.24710 113.84020'],
    ['too few digits', '22.153 114.105'],
    ['too many digits', '22.1530012 114.1050034'],
    ['a reading outside local waters', '22.55000 114.43000'],
    ['a degree sign', '22.15300° 114.10500°'],
    ['explicit minutes', '22 15.3000 114 10.5000'],
    ['a link', 'geo:22.15300,114.10500'],
  ])("offers no plotter's reading given %s", (_, text) => {
    expect(readPosition(text)).toMatchObject({ ok: true, ifMinutes: undefined });
  });

  it('offers the other order of a swapped pair', () => {
    expect(readPosition('114.125, 22.175').ifSwapped).toMatchObject({ lat: 22.175, lng: 114.125 });
  });

  it.each([
    ["22°10.500'N 114°07.500'E", 10],
    ['22.175, 114.125', 79],
    ['22.2, 114.1', 7872],
  ])('claims no more accuracy than the digits of %j give', (text, accuracyM) => {
    expect(readPosition(text).position.accuracyM).toBe(accuracyM);
  });
});

describe('imprecise input', () => {
  it.each([
    ['https://www.google.com/maps/@22.2512345,113.9012345,11z', 15_288],
    ['https://www.google.com/maps/@22.2512345,113.9012345,900m/data=!3m1!1e3', 450],
    ['https://www.openstreetmap.org/#map=17/22.25123/113.90123', 239],
    ['https://www.openstreetmap.org/?mlat=22.25123&mlon=113.90123#map=9/22.3/114.2', 10],
    ['https://www.openstreetmap.org/search?query=Sham%20Wan#map=11/22.2500/114.1500', 15_288],
    ['https://www.google.com/maps/search/Sham+Wan/@22.250000,114.150000,11z', 15_288],
    ['https://maps.google.com/maps?ll=22.250000,114.150000&z=10', 30_575],
    ['https://maps.google.com/maps?q=Sham+Wan&ll=22.250000,114.150000', 7644],
    ['https://maps.apple.com/?ll=22.250000,114.150000&spn=0.5,0.5', 27_830],
    ['https://maps.apple.com/?ll=22.250000,114.150000&q=Dropped%20Pin&z=10', 10],
    ['https://www.bing.com/maps?cp=22.175~114.125&lvl=11', 15_288],
    ['22.175000, 114.125000 (500 m accuracy)', 500],
    ['22.175000, 114.125000, accurate to about 800 meters', 800],
    ['{"lat": 22.175000, "lng": 114.125000, "accuracy": 65}', 65],
    ['geo:22.175000,114.125000;u=3000', 3000],
    ['geo:22.175000,114.125000?z=11', 15_288],
    ['22.175000, 114.125000 ±2000m', 2000],
    ['22.175000, 114.125000 (+/- 1.5 km)', 1500],
    ['22.175000, 114.125000 ±3 m', 10],
    ['Lat 22.175000 Long 114.125000 Accuracy 1414 m', 1414],
    ['Accuracy: 1,200 ft\nhttps://maps.google.com/?q=22.175000,114.125000', 366],
    ['22.175000，114.125000 誤差：５００米', 500],
  ])('%j is accurate to %i m', (text, accuracyM) => {
    expect(parsePosition(text)).toMatchObject({ ok: true, accuracyM });
  });

  it.each(['22度10分5 114度7分5', "22°10'5 N 114°07'5 E"])('%s is ambiguous', (text) => {
    expect(parsePosition(text)).toEqual({ ok: false, reason: 'seconds_out_of_range' });
  });
});
