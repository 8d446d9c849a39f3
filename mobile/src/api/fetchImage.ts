import { IMAGE_MEDIA_TYPE, MINUTE_MS } from '@goodspoke/core';
import { z } from 'zod';
import type { HttpServices } from './sendRequest';

const IMAGE_TIMEOUT_MS = MINUTE_MS;
const JPEG_START_MARKER = 0xffd8;
const JPEG_END_MARKER = 0xffd9;

function isCompleteJpeg(content: ArrayBuffer): boolean {
  const view = new DataView(content);
  return (
    view.byteLength >= 4 &&
    view.getUint16(0) === JPEG_START_MARKER &&
    view.getUint16(view.byteLength - 2) === JPEG_END_MARKER
  );
}

/**
 * Resolves to a data URI, or to null if the response is not a whole image, such as an error body
 * or a Wi-Fi login page. Rejects on a network failure or timeout.
 */
export async function fetchImage(
  { fetch, clock, apiBaseUrl }: HttpServices,
  imageUrl: string,
): Promise<string | null> {
  const abortController = new AbortController();
  const cancelTimeout = clock.setTimeout(() => abortController.abort(), IMAGE_TIMEOUT_MS);
  const content = await fetch(apiBaseUrl + imageUrl, { signal: abortController.signal })
    .then((response) => response.arrayBuffer())
    .finally(cancelTimeout);
  if (!isCompleteJpeg(content)) return null;
  return `data:${IMAGE_MEDIA_TYPE};base64,${z.util.uint8ArrayToBase64(new Uint8Array(content))}`;
}
