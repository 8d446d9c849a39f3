import { parseRecording } from '../src/geoFiles/recording';

const TIME = '2027-06-15T08:00:00Z';

const buildSegment = (time, children = '') =>
  `<trkseg><trkpt lat="50.7" lon="-1.3"><time>${time}</time>${children}</trkpt></trkseg>`;
const parseSegments = (...segments) => parseRecording(`<gpx><trk>${segments.join('')}</trk></gpx>`);

test.each([
  TIME,
  '2027-06-15T09:00:00.000+01:00',
  '2027-06-15T09:00:00+0100',
  ' 2027-06-15 08:00:00 ',
])('reads the time %j', (time) => {
  expect(parseSegments(buildSegment(time))).toEqual([
    { t: Date.parse(TIME), lat: 50.7, lon: -1.3, accuracyM: 8, speedMs: null },
  ]);
});

test('orders segments by time and skips untimed points', () => {
  const laterTime = '2027-06-15T09:00:00Z';
  const points = parseSegments(buildSegment(laterTime), buildSegment(''), buildSegment(TIME));
  expect(points.map(({ t }) => t)).toEqual([TIME, laterTime].map(Date.parse));
});

test.each([
  ['invalid time "01/02/2027 08:00"', buildSegment('01/02/2027 08:00')],
  ['invalid time "2027-02-30T08:00:00Z"', buildSegment('2027-02-30T08:00:00Z')],
  ['invalid position', buildSegment(TIME).replace('50.7', '50,7')],
  ['invalid speed "25,5"', buildSegment(TIME, '<speed>25,5</speed>')],
  ['no <trkpt> with a <time>', buildSegment('')],
])('throws an error that names %s', (expectedMessage, segment) => {
  expect(() => parseSegments(segment)).toThrow(expectedMessage);
});
