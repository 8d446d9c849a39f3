import { decodePolyline, measureDistanceMeters } from '@goodspoke/core';
import { describeTrail, parseTrail } from '../src/geoFiles/trailFile';

const COORDINATES = [
  [-1.3, 50.7],
  [-1.3, 50.71],
];
const buildGpxPoints = (tagName) =>
  COORDINATES.map(([lon, lat]) => `<${tagName} lat="${lat}" lon="${lon}"/>`).join('');
const TRACK_SEGMENT = `<trkseg>${buildGpxPoints('trkpt')}</trkseg>`;
const buildLineString = (coordinates, crsName) =>
  JSON.stringify({
    type: 'LineString',
    coordinates,
    crs: crsName && { properties: { name: crsName } },
  });

test.each([
  ['.gpx', `<gpx><wpt lat="1" lon="1"/><trk>${TRACK_SEGMENT}<trkseg/></trk></gpx>`],
  ['.GPX', `<gpx><rte>${buildGpxPoints('rtept')}</rte></gpx>`],
  [
    '.kml',
    `<kml><Placemark><LineString><coordinates>${COORDINATES.join(' ')}</coordinates></LineString></Placemark></kml>`,
  ],
  ['.geojson', buildLineString(COORDINATES)],
])('reads a line from %s', (extension, text) => {
  expect(describeTrail(parseTrail(text, extension))).toMatch(/^1 segment, 1\.11 km/);
});

test('does not join separate segments', () => {
  expect(
    describeTrail(parseTrail(`<gpx><trk>${TRACK_SEGMENT}${TRACK_SEGMENT}</trk></gpx>`, '.gpx')),
  ).toMatch(/^2 segments, 2\.22 km/);
});

test('converts a declared British National Grid', () => {
  const trail = parseTrail(
    buildLineString(
      [
        [651409.903, 313177.27],
        [651500, 313177],
      ],
      'urn:ogc:def:crs:EPSG::27700',
    ),
    '.geojson',
  );
  expect(
    measureDistanceMeters(decodePolyline(trail.segments[0].polyline)[0], {
      lat: 52.65798,
      lon: 1.71605,
    }),
  ).toBeLessThan(5);
});

test.each([
  ['no line', '.gpx', () => '<gpx><wpt lat="1" lon="1"/></gpx>'],
  ['not well-formed', '.gpx', () => `<gpx><trk>${TRACK_SEGMENT}`],
  ['not valid', '.geojson', () => '{"type":'],
  ['Unsupported file extension', '.kmz', () => ''],
  [
    'EPSG:27700',
    '.geojson',
    () =>
      buildLineString([
        [450000, 95000],
        [450100, 95000],
      ]),
  ],
  ['Unsupported crs', '.geojson', () => buildLineString(COORDINATES, 'EPSG:3857')],
  [
    'MAX_TRAIL_KM',
    '.geojson',
    () =>
      buildLineString([
        [0, 50],
        [0, 60],
      ]),
  ],
  [
    'MAX_TRAIL_POINT_COUNT',
    '.geojson',
    () => buildLineString(Array.from({ length: 100_001 }, (_value, index) => [0, index / 1e5])),
  ],
])('throws an error that names "%s"', (expectedMessage, extension, buildText) => {
  expect(() => parseTrail(buildText(), extension)).toThrow(expectedMessage);
});
