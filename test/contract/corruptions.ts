// Arbitraries of functions that corrupt one part of a valid request.
import { gzipSync } from 'node:zlib';
import { encodePolyline } from '@goodspoke/core';
import fc from 'fast-check';
import { encodeCursor } from './validRequests';

const INSERTED_TEXTS = [
  '\0',
  '\uD800',
  '\uDFFF',
  '\r\n',
  '\u202E',
  "'",
  '"',
  '\\',
  '%',
  '_',
  ' ',
  '🚲',
  'ﷺ',
  '9'.repeat(3000),
];
const WRONG_TYPES = [undefined, null, true, '', [], ['a'], [[null]], {}, { length: 1e9 }];
const EXTREME_NUMBERS = [
  -1,
  0,
  5e-324,
  0.0005,
  1.5,
  2 ** 31,
  2 ** 53 - 1,
  2 ** 63,
  1.7e308,
  '1e999',
  'NaN',
];
const EXTREME_DATES = [
  '0000-01-01T00:00:00.000Z',
  '1970-01-01T00:00:00+23:59',
  '2000-01-01T00:00:00.000Z',
  '2027-02-30T10:00:00.000Z',
  '2027-13-01T24:00:60.000Z',
  '2999-12-31T23:59:59.999Z',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00.000Z',
];

function toText(value) {
  return typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
}

function spliceText(value, offset, deleteCount, insertedText) {
  const text = toText(value);
  const index = offset % (text.length + 1);
  return text.slice(0, index) + insertedText + text.slice(index + deleteCount);
}

/** A month, a date and a timestamp are each replaced with one of the same length. */
function selectExtremeValue(value, index) {
  if (!/^\d{4}-\d\d/.test(value)) return EXTREME_NUMBERS[index % EXTREME_NUMBERS.length];
  const timestamp = EXTREME_DATES[index % EXTREME_DATES.length];
  return value.includes('T') ? timestamp : timestamp.slice(0, value.length);
}

const offsetArbitrary = fc.noBias(fc.nat());
const polylineArbitrary = fc
  .array(
    fc.record({ lat: fc.integer({ min: -91, max: 91 }), lon: fc.integer({ min: -181, max: 181 }) }),
  )
  .map(encodePolyline);

const valueCorruption = fc.oneof(
  fc.constantFrom(...WRONG_TYPES).map((replacement) => () => replacement),
  fc
    .oneof(fc.jsonValue({ stringUnit: 'binary' }), fc.uuid(), polylineArbitrary)
    .map((replacement) => () => replacement),
  offsetArbitrary.map((index) => (value) => selectExtremeValue(value, index)),
  fc.tuple(offsetArbitrary, fc.constantFrom(...INSERTED_TEXTS)).map(
    ([offset, text]) =>
      (value) =>
        spliceText(value, offset, 0, text),
  ),
  fc
    .tuple(offsetArbitrary, fc.constantFrom(1, Infinity), fc.constantFrom('', '0', '9', 'f'))
    .map((splice) => (value) => spliceText(value, ...splice)),
);

const sortKeyCorruption = fc
  .tuple(offsetArbitrary, valueCorruption)
  .map(([index, corruptValue]) => (cursor) => {
    const sortKey = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    const names = Object.keys(sortKey);
    const name = names[index % names.length];
    return encodeCursor(
      name ? { ...sortKey, [name]: corruptValue(sortKey[name]) } : corruptValue(sortKey),
    );
  });

export const byteCorruption = fc.oneof(
  offsetArbitrary.map((offset) => (bytes) => bytes.subarray(0, offset % bytes.length)),
  fc.tuple(offsetArbitrary, fc.nat(255)).map(
    ([offset, byte]) =>
      (bytes) =>
        bytes.map((value, index) => (index === offset % bytes.length ? byte : value)),
  ),
);

/** Invalid percent-encoding, or a corrupt value. URL parsers remove the segments "", "." and "..". */
const pathSegmentCorruption = fc.oneof(
  fc.constantFrom('%', '%00', '%C0%AF', '%ED%A0%80').map((suffix) => (value) => value + suffix),
  {
    weight: 4,
    arbitrary: valueCorruption.map(
      (corruptValue) => (value) =>
        encodeURIComponent(toText(corruptValue(value)).toWellFormed()).replace(/^\.{0,2}$/, '%20'),
    ),
  },
);

/** `location` is `params`, `query` or `body`. */
export function createFieldCorruption(location, fieldName) {
  if (location === 'params') return pathSegmentCorruption;
  if (location === 'body') return valueCorruption;
  const corruption =
    fieldName === 'cursor'
      ? fc.oneof(valueCorruption, { weight: 4, arbitrary: sortKeyCorruption })
      : valueCorruption;
  return corruption.map((corruptValue) => (value) => toText(corruptValue(value)));
}

const replaceHeader = (name, value) => (request) => ({
  ...request,
  headers: { ...request.headers, [name]: value },
});

/** Applies to the output of `encodeRequest`. */
export const headCorruption = fc.oneof(
  fc
    .constantFrom(
      '&%',
      '&cursor=%FF&cursor=',
      '&month[]=1&scope[a]=1',
      '&query=%ED%A0%80',
      '&__proto__=1',
    )
    .map((suffix) => (request) => ({ ...request, url: request.url + suffix })),
  fc
    .tuple(
      fc.constantFrom(
        'Authorization',
        'Accept',
        'Content-Type',
        'If-None-Match',
        'X-Forwarded-For',
      ),
      fc.string(),
    )
    .map(([name, value]) => replaceHeader(name, value)),
  offsetArbitrary.map(
    (offset) => (request) =>
      replaceHeader(
        'Authorization',
        spliceText(request.headers.Authorization, offset, 1, 'é'),
      )(request),
  ),
);

/** Applies to the output of `encodeRequest`. */
export const encodingCorruption = fc.oneof(
  byteCorruption.map((corruptBytes) => (request) => ({
    ...request,
    body: corruptBytes(request.body),
  })),
  fc
    .constantFrom(
      '',
      'null',
      '[]',
      '1e999',
      '{"__proto__":{"a":1}}',
      '['.repeat(1e5) + ']'.repeat(1e5),
    )
    .map((body) => (request) => ({ ...request, body })),
  fc
    .constantFrom(
      'text/plain',
      'application/json; charset=utf-16',
      'application/json; charset=utf-9',
      'application/json; charset=latin1',
      'multipart/form-data',
      'multipart/form-data; boundary=other',
    )
    .map((mediaType) => replaceHeader('Content-Type', mediaType)),
  fc.tuple(fc.constantFrom('gzip', 'deflate', 'br', 'unknown'), byteCorruption).map(
    ([encoding, corruptBytes]) =>
      (request) =>
        replaceHeader(
          'Content-Encoding',
          encoding,
        )({ ...request, body: corruptBytes(gzipSync(request.body)) }),
  ),
);
