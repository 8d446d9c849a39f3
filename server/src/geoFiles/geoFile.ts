import { readFile, stat } from 'node:fs/promises';
import { OperatorError } from '../errors';

export const MAX_GEO_FILE_BYTES = 20 * 1024 * 1024;

export async function readGeoFile(filePath: string): Promise<string> {
  try {
    const { size } = await stat(filePath);
    if (size > MAX_GEO_FILE_BYTES) {
      throw new Error(`size ${size} bytes exceeds the 20 MB limit (${MAX_GEO_FILE_BYTES})`);
    }
    return new TextDecoder().decode(await readFile(filePath));
  } catch (error) {
    throw new OperatorError(`Cannot read ${filePath}: ${(error as Error).message}`);
  }
}
