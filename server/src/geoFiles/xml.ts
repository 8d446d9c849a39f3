import { type Coordinate, isValidCoordinate } from '@goodspoke/core';
import sax, { type Tag } from 'sax';
import { OperatorError } from '../errors';
import { assertWithinLimit } from './limits';

const MAX_QUOTED_TEXT_LENGTH = 120;
/** sax bounds its buffers only between writes. */
const CHUNK_LENGTH = 1024 * 1024;

export interface XmlElement {
  /** Without its namespace prefix. */
  localName: string;
  parentName: string;
  lineNumber: number;
  attributes: Tag['attributes'];
  text: string;
  children: XmlElement[];
}

/** Builds a tree of only the elements named in `localNames`, so sensor data costs no memory. */
export function parseXml(xmlText: string, localNames: readonly string[]): XmlElement {
  const root: XmlElement = {
    localName: '',
    parentName: '',
    lineNumber: 1,
    attributes: {},
    text: '',
    children: [],
  };
  const ancestors: XmlElement[] = [];
  let current = root;
  let elementCount = 0;
  let entityErrorCount = 0;

  const parser = sax.parser(true);
  parser.onopentag = ({ name, attributes }): void => {
    assertWithinLimit('nestingDepth', ancestors.push(current));
    const localName = name.slice(name.indexOf(':') + 1);
    if (!localNames.includes(localName)) return;
    assertWithinLimit('xmlElementCount', ++elementCount);
    const element: XmlElement = {
      localName,
      parentName: current.localName,
      lineNumber: parser.line + 1,
      // sax appends one character at a time; V8 keeps 32 bytes per append until a string is copied.
      attributes: structuredClone(attributes) as Tag['attributes'],
      text: '',
      children: [],
    };
    current.children.push(element);
    current = element;
  };
  parser.onclosetag = (): void => {
    current = ancestors.pop() ?? root;
  };
  parser.ontext = parser.oncdata = (text): void => {
    current.text += structuredClone(text);
  };
  parser.onerror = ({ message }): void => {
    if (!/entity/i.test(message)) {
      throw new OperatorError(
        `File is not well-formed UTF-8 XML near line ${parser.line + 1}: ${message.split('\n', 1)[0]?.slice(0, MAX_QUOTED_TEXT_LENGTH)}`,
      );
    }
    // Names and descriptions often hold a bare "&", which affects no coordinate.
    assertWithinLimit('xmlEntityErrorCount', ++entityErrorCount);
    parser.resume();
  };
  for (let offset = 0; offset < xmlText.length; offset += CHUNK_LENGTH) {
    parser.write(xmlText.slice(offset, offset + CHUNK_LENGTH));
  }
  parser.close();
  return root;
}

/** Lists the descendants named in `localNames`, in document order. */
export function listElements(parent: XmlElement, ...localNames: string[]): XmlElement[] {
  return parent.children.flatMap((child) => [
    ...(localNames.includes(child.localName) ? [child] : []),
    ...listElements(child, ...localNames),
  ]);
}

export function createValueError(
  element: XmlElement,
  name: string,
  value: string,
  expectedForm: string,
): OperatorError {
  return new OperatorError(
    `<${element.localName}> on line ${element.lineNumber} has invalid ${name} ${JSON.stringify(value.slice(0, MAX_QUOTED_TEXT_LENGTH))}; expected ${expectedForm}`,
  );
}

/** Returns null unless both are decimal degrees. `parseFloat` would read "50,7" as 50. */
export function parseCoordinate(latText = '', lonText = ''): Coordinate | null {
  const coordinate = { lat: Number(latText.trim() || NaN), lon: Number(lonText.trim() || NaN) };
  return isValidCoordinate(coordinate) ? coordinate : null;
}
