import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { decodePolyline, encodePolyline, measureDistanceMeters, TrailIndex } from '@goodspoke/core';
import fc from 'fast-check';
import { OperatorError } from '../src/errors';
import { MAX_GEO_FILE_BYTES } from '../src/geoFiles/geoFile';
import { describeTrail, parseTrail, readTrailFile } from '../src/geoFiles/trailFile';

const LOOP = [
  [-1.3, 50.7],
  [-1.3, 50.71],
  [-1.29, 50.71],
  [-1.3, 50.7],
];
const LOOP_SEGMENTS = [
  { id: 1, polyline: encodePolyline(LOOP.map(([lon, lat]) => ({ lat, lon }))) },
];
const NAME = '<name>Café & île&nbsp;</name>';

const buildGpxPoints = (tagName, positions = LOOP) =>
  positions.map(([lon, lat]) => `<${tagName} lat="${lat}" lon="${lon}"/>`).join('\n');
const buildGpx = (content) => `<gpx>${content}</gpx>`;
const buildKml = (geometry) =>
  `<kml xmlns:gx="urn:gx">\n<Placemark>${NAME}${geometry}</Placemark></kml>`;
const buildKmlLine = (tuples) => `<LineString><coordinates>${tuples}</coordinates></LineString>`;
const buildKmlRing = (boundary) =>
  `<${boundary}><LinearRing><coordinates>${LOOP.join(' ')}</coordinates></LinearRing></${boundary}>`;
const buildLineString = (coordinates, crsName) =>
  JSON.stringify({
    type: 'LineString',
    coordinates,
    crs: crsName && { properties: { name: crsName } },
  });
const addNamespacePrefix = (xml) =>
  xml.replace(/<\/?(?=\w)/g, '$&n:').replace('>', ' xmlns:n="urn:n">');

const TRACK = `<trk>${NAME}<trkseg>${buildGpxPoints('trkpt')}</trkseg><trkseg/></trk>`;
const KML_LINE = buildKmlLine(LOOP.join('\n'));
const KML_POLYGON = `<Polygon>${buildKmlRing('outerBoundaryIs')}</Polygon>`;
const SAMPLES = {
  '.gpx': buildGpx(`<wpt lat="1" lon="1"/>${TRACK}`),
  '.kml': buildKml(KML_LINE),
  '.geojson': JSON.stringify(
    {
      type: 'FeatureCollection',
      features: [
        null,
        { type: 'Point', coordinates: [1, 1] },
        { type: 'LineString', coordinates: LOOP },
      ].map((geometry) => ({ type: 'Feature', properties: { name: 'Café' }, geometry })),
    },
    null,
    1,
  ),
};

describe('files on disk', () => {
  const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'goodspoke-'));
  afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

  async function readSegments(fileName, content) {
    const filePath = path.join(temporaryDirectory, fileName);
    writeFileSync(filePath, content);
    return (await readTrailFile(filePath)).segments;
  }

  test.each(Object.keys(SAMPLES))(
    '%s is the same with a byte order mark, CRLF, CR, Latin-1 or blank lines',
    async (extension) => {
      const text = SAMPLES[extension];
      for (const content of [
        text,
        `\uFEFF${text}`,
        text.replaceAll('\n', '\r\n'),
        text.replaceAll('\n', '\r'),
        Buffer.from(text, 'latin1'),
        `\n\n${text}\n\n`,
      ]) {
        expect(await readSegments(`Tracé final${extension.toUpperCase()}`, content)).toEqual(
          LOOP_SEGMENTS,
        );
      }
    },
  );

  test('reads MAX_GEO_FILE_BYTES and refuses one byte more', async () => {
    const text = SAMPLES['.geojson'].padEnd(MAX_GEO_FILE_BYTES);
    expect(await readSegments('max.json', Buffer.from(text, 'latin1'))).toEqual(LOOP_SEGMENTS);
    await expect(readSegments('max.json', Buffer.from(`${text} `, 'latin1'))).rejects.toThrow(
      'exceeds the 20 MB limit',
    );
  });
});

test.each([
  ['a route', '.gpx', buildGpx(`<rte>${buildGpxPoints('rtept')}</rte>`)],
  [
    'a Garmin route',
    '.gpx',
    buildGpx(
      `<rte xmlns:gpxx="urn:gpxx"><rtept lat="50.7" lon="-1.3"><extensions>${buildGpxPoints('gpxx:rpt', LOOP.slice(1))}</extensions></rtept></rte>`,
    ),
  ],
  [
    'a track with a route of its via points',
    '.gpx',
    buildGpx(`<rte>${buildGpxPoints('rtept', LOOP.slice(1, 3))}</rte>${TRACK}`),
  ],
  ['GPX with a namespace prefix', '.gpx', addNamespacePrefix(SAMPLES['.gpx'])],
  ['KML with a namespace prefix', '.kml', addNamespacePrefix(SAMPLES['.kml'])],
  [
    'KML with spaces around commas',
    '.kml',
    buildKml(buildKmlLine(LOOP.map(([lon, lat]) => `${lon},  ${lat} ,0`).join('\t'))),
  ],
  [
    'KML with HTML in a description',
    '.kml',
    buildKml(`<description><![CDATA[${'<br>'.repeat(99)}]]></description>${KML_LINE}`),
  ],
  [
    'a gx:Track',
    '.kml',
    buildKml(
      `<gx:Track><gx:coord/>${LOOP.map(([lon, lat]) => `<gx:coord> ${lon}  ${lat} 0</gx:coord>`).join('')}</gx:Track>`,
    ),
  ],
  ['a loop saved as a KML polygon', '.kml', buildKml(KML_POLYGON)],
  [
    'a loop saved as a GeoJSON polygon',
    '.geojson',
    JSON.stringify({ type: 'MultiPolygon', coordinates: [[LOOP]] }),
  ],
])('reads %s', (_title, extension, text) => {
  expect(parseTrail(text, extension).segments).toEqual(LOOP_SEGMENTS);
});

test('keeps a route that leaves the track, and does not join them', () => {
  const route = `<rte>${buildGpxPoints('rtept', [LOOP[0], [-1.3, 50.69]])}</rte>`;
  expect(describeTrail(parseTrail(buildGpx(route + TRACK), '.gpx'))).toMatch(
    /^2 segments, 4\.25 km/,
  );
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
  ['no line', '.gpx', buildGpx('<wpt lat="1" lon="1"/>')],
  ['not well-formed', '.gpx', `<gpx>${TRACK}`],
  ['XML near line 2', '.gpx', SAMPLES['.gpx'].replace('lat="50.71"', 'lat=="50.71"')],
  ['line 2 has invalid position "lat=50,71', '.gpx', SAMPLES['.gpx'].replace('50.71', '50,71')],
  ['line 2 has invalid position "lat= ', '.gpx', SAMPLES['.gpx'].replace('lat="50.71"', '')],
  ['invalid position "-1.3,5O.71"', '.kml', SAMPLES['.kml'].replace('50.71', '5O.71')],
  ['invalid position "-1,3,50,7"', '.kml', SAMPLES['.kml'].replaceAll('.', ',')],
  ['polygonCount 1, holeCount 0, lineCount 1', '.kml', buildKml(KML_LINE + KML_POLYGON)],
  [
    'holeCount 1',
    '.kml',
    buildKml(KML_POLYGON.replace('</P', `${buildKmlRing('innerBoundaryIs')}$&`)),
  ],
  ['not valid', '.geojson', '{"type":'],
  [
    '$.features[2].geometry.type',
    '.geojson',
    SAMPLES['.geojson'].replace('LineString', 'Linestring'),
  ],
  ['$.coordinates[1]', '.geojson', buildLineString([LOOP[0], [-1.3, null]])],
  ['swapped', '.geojson', buildLineString(LOOP.map(([lon, lat]) => [lat, lon]))],
  ['EPSG:27700', '.geojson', buildLineString([[450000, 95000]])],
  ['Unsupported crs', '.geojson', buildLineString(LOOP, 'EPSG:3857')],
  ['Unsupported file extension', '.kmz', ''],
])('throws an error that names %s', (expectedMessage, extension, text) => {
  expect(() => parseTrail(text, extension)).toThrow(expectedMessage);
});

test.each([
  [
    'pointCount',
    '.geojson',
    100_000,
    (length) => buildLineString(Array.from({ length }, (_value, index) => [0, index / 1e5])),
  ],
  [
    'pointCount',
    '.kml',
    100_000,
    (pointCount) => buildKml(buildKmlLine(`0,1${' 0,2'.repeat(pointCount - 1)}`)),
  ],
  [
    'lengthKm',
    '.geojson',
    1000,
    (lengthKm) =>
      buildLineString([
        [0, 0],
        [lengthKm / 111.3195, 0],
      ]),
  ],
  [
    'nestingDepth',
    '.kml',
    50,
    (depth) => '<a>'.repeat(depth - 2) + KML_LINE + '</a>'.repeat(depth - 2),
  ],
])('accepts %s in %s up to %i', (limitName, extension, limit, buildText) => {
  expect(parseTrail(buildText(limit), extension).segments).toHaveLength(1);
  expect(() => parseTrail(buildText(limit + 1), extension)).toThrow(limitName);
});

describe('generated input', () => {
  const OPTIONS = { seed: 20270615, numRuns: 300 };

  function expectTrailOrOperatorError(text, extension) {
    let trail;
    try {
      trail = parseTrail(text, extension);
    } catch (error) {
      if (error instanceof OperatorError) return;
      throw error;
    }
    const [firstVertex] = decodePolyline(trail.segments[0].polyline);
    expect(new TrailIndex(trail).isOnTrail(firstVertex)).toBe(true);
  }

  test.each(Object.keys(SAMPLES))('every truncation of %s is refused', (extension) => {
    const text = SAMPLES[extension];
    for (let length = 0; length < text.length; length++) {
      expect(() => parseTrail(text.slice(0, length), extension)).toThrow(OperatorError);
    }
  });

  test.each(Object.keys(SAMPLES))('corrupted %s gives a trail or an OperatorError', (extension) => {
    const text = SAMPLES[extension];
    const insertions = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\0', '\uD800', '1e999', 'null', '&#x110000;', '<!--', ...'<>"[{,-'),
    );
    fc.assert(
      fc.property(fc.nat(text.length), fc.nat(5), insertions, (index, removedCount, insertion) =>
        expectTrailOrOperatorError(
          text.slice(0, index) + insertion + text.slice(index + removedCount),
          extension,
        ),
      ),
      OPTIONS,
    );
  });

  test('arbitrary GeoJSON coordinates give a trail or an OperatorError', () => {
    const coordinates = fc.oneof(fc.jsonValue(), fc.array(fc.tuple(fc.double(), fc.double())));
    fc.assert(
      fc.property(coordinates, fc.constantFrom('CRS84', 'EPSG:27700'), (value, crsName) =>
        expectTrailOrOperatorError(buildLineString(value, crsName), '.geojson'),
      ),
      OPTIONS,
    );
  });
});
