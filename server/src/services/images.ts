import { randomUUID } from 'node:crypto';
import { DAY_MS, IMAGE_URL_PREFIX, toIsoString, type UploadedImage } from '@goodspoke/core';
import type { Repositories } from '../db/repositories';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { runAdminTransaction } from './adminTransaction';
import { convertUploadedImage } from './imageConversion';

/** How long an upload is kept for an entry that has not been saved yet. */
const UPLOAD_RETENTION_MS = 7 * DAY_MS;

/** Deletes expired uploads and `detachedImageId`, unless an entry uses them. Needs `lockGuide`. */
export function deleteUnusedImages(
  { images }: Repositories,
  nowMs: number,
  detachedImageId: string | null = null,
): Promise<void> {
  return images.deleteUnreferenced(toIsoString(nowMs - UPLOAD_RETENTION_MS), detachedImageId);
}

export async function uploadImage(
  dependencies: Dependencies,
  actorId: string,
  file: Buffer,
): Promise<UploadedImage> {
  const content = await convertUploadedImage(file);
  const imageId = randomUUID();
  const nowMs = dependencies.clock.getTimeMs();
  await runAdminTransaction(dependencies, actorId, async (transaction) => {
    await transaction.guide.lockGuide();
    await deleteUnusedImages(transaction, nowMs);
    await transaction.images.insertImage({ id: imageId, content, createdAt: toIsoString(nowMs) });
    await transaction.recordAction('image_uploaded', { imageId });
  });
  return { imageUrl: IMAGE_URL_PREFIX + imageId };
}

export async function loadImage({ database }: Dependencies, imageId: string): Promise<Buffer> {
  const content = await database.images.findContent(imageId);
  if (content) return content;
  throw new ApiError(404, {
    code: 'image_not_found',
    message: `no image has id ${imageId}`,
    userMessage: 'We couldn’t find that picture.',
  });
}
