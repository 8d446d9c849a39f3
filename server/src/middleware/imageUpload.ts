import { IMAGE_FILE_TOO_LARGE_ERROR, MAX_IMAGE_FILE_BYTES } from '@goodspoke/core';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from '../errors';

const FILE_FIELD_NAME = 'file';
const MAX_PART_COUNT = 5;

const parseMultipartBody = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: MAX_IMAGE_FILE_BYTES, parts: MAX_PART_COUNT },
}).single(FILE_FIELD_NAME);

/** Returns the bytes of the multipart field `file`. Rejects with a 400 or 413 error. */
export async function readUploadedFile(request: Request, response: Response): Promise<Buffer> {
  const error = await new Promise<unknown>((resolve) => {
    void parseMultipartBody(request, response, resolve);
  });
  if (!error && request.file) return request.file.buffer;
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError(413, IMAGE_FILE_TOO_LARGE_ERROR);
  }
  throw new ApiError(400, {
    code: 'image_file_missing',
    message: `expected one file in multipart field "${FILE_FIELD_NAME}": ${error ? (error as Error).message : 'none received'}`,
    userMessage: 'The photo didn’t arrive. Choose a JPEG, PNG or WebP photo and try again.',
  });
}
