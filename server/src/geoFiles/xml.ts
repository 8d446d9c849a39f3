import { getHeapStatistics } from 'node:v8';
import { type Coordinate, isValidCoordinate } from '@goodspoke/core';
import { type Document, DOMParser, type Element, type ParseError } from '@xmldom/xmldom';
import { OperatorError } from '../errors';
import { assertMatchCountWithinLimit, assertWithinLimit } from './limits';

const MAX_QUOTED_TEXT_LENGTH = 120;
const MEGABYTE = 1024 * 1024;
// Upper bounds for xmldom's nodes. An element's includes two text nodes.
const ELEMENT_HEAP_BYTES = 1600;
const ATTRIBUTE_HEAP_BYTES = 400;
/** Garbage collection slows parsing severalfold in a nearly full heap. */
const HEAP_MARGIN_FACTOR = 2;

// CDATA and comments, which are skipped; end tags; start tags; attributes and entity references.
const MARKUP_PATTERN = /<!\[CDATA\[.*?(?:\]\]>|$)|<!--.*?(?:-->|$)|(<\/|\/>|\?>)|(<(?!!))|([=&])/gs;
// Names and descriptions often hold a bare "&" or non-UTF-8 bytes, which affect no coordinate.
const HARMLESS_ERROR_PATTERN = /^(entity|Unicode replacement character)/i;

/** Heap exhaustion cannot be caught, so this estimates the DOM's size before it is built. */
function assertDomFitsHeap(text: string): void {
  assertMatchCountWithinLimit('xmlTabAndNewlineCount', text, /[\t\n\r\u0085\u2028\u2029]/g);
  let depth = 0;
  let elementCount = 0;
  let attributeCount = 0;
  for (const [, endTag, startTag, attribute] of text.matchAll(MARKUP_PATTERN)) {
    if (startTag) assertWithinLimit('nestingDepth', ++depth);
    if (endTag) depth--;
    else if (attribute) assertWithinLimit('xmlAttributeCount', ++attributeCount);
    else assertWithinLimit('xmlElementCount', ++elementCount);
  }
  const requiredBytes =
    HEAP_MARGIN_FACTOR *
    (elementCount * ELEMENT_HEAP_BYTES + attributeCount * ATTRIBUTE_HEAP_BYTES);
  const availableBytes = getHeapStatistics().total_available_size;
  if (requiredBytes > availableBytes) {
    throw new OperatorError(
      `xmlElementCount ${elementCount} with xmlAttributeCount ${attributeCount} needs up to ${Math.ceil(requiredBytes / MEGABYTE)} MB of heap and ${Math.floor(availableBytes / MEGABYTE)} MB is available; export without elevation and sensor data, or raise --max-old-space-size`,
    );
  }
}

/** Throws on malformed markup, from which xmldom would recover by dropping elements. */
export function parseXml(text: string): Document {
  assertDomFitsHeap(text);
  let problem: string | undefined;
  const parser = new DOMParser({
    onError: (_level, message) => {
      if (HARMLESS_ERROR_PATTERN.test(message)) return;
      problem ??= message;
      throw new Error(message);
    },
  });
  try {
    return parser.parseFromString(text.trim(), 'text/xml');
  } catch (error) {
    const { message, locator } = error as Omit<ParseError, 'locator'> & {
      locator?: { lineNumber: number };
    };
    throw new OperatorError(
      `File is not well-formed UTF-8 XML near line ${locator?.lineNumber || 1}: ${(problem ?? message).slice(0, MAX_QUOTED_TEXT_LENGTH)}`,
    );
  }
}

/** Lists descendants in document order, whatever their namespace prefix. */
export function listElements(parent: Document | Element, localName: string): Element[] {
  return [...parent.getElementsByTagNameNS('*', localName)];
}

export function createValueError(
  element: Element,
  name: string,
  value: string,
  expectedForm: string,
): OperatorError {
  return new OperatorError(
    `<${element.tagName}> on line ${element.lineNumber} has invalid ${name} ${JSON.stringify(value.slice(0, MAX_QUOTED_TEXT_LENGTH))}; expected ${expectedForm}`,
  );
}

/** Returns null unless both are decimal degrees. `parseFloat` would read "50,7" as 50. */
export function parseCoordinate(latText = '', lonText = ''): Coordinate | null {
  const coordinate = { lat: Number(latText.trim() || NaN), lon: Number(lonText.trim() || NaN) };
  return isValidCoordinate(coordinate) ? coordinate : null;
}
