import { readFile, stat } from 'node:fs/promises';
import { type Document, DOMParser } from '@xmldom/xmldom';
import { OperatorError } from '../errors';

export const MAX_GEO_FILE_BYTES = 20 * 1024 * 1024;

export async function readGeoFile(filePath: string): Promise<string> {
  try {
    const { size } = await stat(filePath);
    if (size > MAX_GEO_FILE_BYTES)
      throw new Error(`size ${size} bytes exceeds the 20 MB limit (${MAX_GEO_FILE_BYTES})`);
    return new TextDecoder().decode(await readFile(filePath));
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath}: ${(error as Error).message}`);
  }
}

/** Throws on fatal errors, such as truncation. Recoverable ones, such as an unknown entity in a name, do not affect coordinates. */
export function parseXml(text: string): Document {
  try {
    return new DOMParser({ onError: () => undefined }).parseFromString(text.trim(), 'text/xml');
  } catch (error) {
    throw new OperatorError(
      `File is not well-formed UTF-8 XML: ${(error as Error).message.slice(0, 200)}`,
    );
  }
}
