import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../errors';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXEL_COUNT = 64;
/** With JPEG_QUALITY, keeps any image's base64 form below Android's 2 MB SQLite row limit. */
const MAX_EDGE_PIXELS = 1200;
const JPEG_QUALITY = 82;

function createUnreadableImageError(message: string): ApiError {
  return new ApiError(400, {
    code: 'image_unreadable',
    message,
    userMessage: 'That photo is damaged or incomplete. Choose another JPEG, PNG or WebP photo.',
  });
}

function createUnsupportedFormatError(format: string): ApiError {
  return new ApiError(400, {
    code: 'image_format_unsupported',
    message: `file format is ${format}, expected one of ${ACCEPTED_FORMATS.join(', ')}`,
    userMessage: 'That kind of file can’t be used. Choose a JPEG, PNG or WebP photo.',
  });
}

/** Produces the stored form: an upright, bounded JPEG. sharp drops all metadata by default. */
export function encodeImage(image: Sharp): Promise<Buffer> {
  return image
    .autoOrient()
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Checks the header of an uploaded `file` before decoding it. Rejects with a 400 or 413 error. */
export async function convertUploadedImage(file: Buffer): Promise<Buffer> {
  try {
    // The default failOn, 'warning', refuses intact photos from cameras that write irregular JPEGs.
    const image = sharp(file, { failOn: 'error', limitInputPixels: false });
    const { format, width, height } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw createUnsupportedFormatError(format);
    if (width * height > MAX_MEGAPIXEL_COUNT * 1e6) {
      throw new ApiError(413, {
        code: 'image_dimensions_too_large',
        message: `${width} x ${height} pixels exceeds MAX_MEGAPIXEL_COUNT (${MAX_MEGAPIXEL_COUNT})`,
        userMessage: `That photo is too large. Choose one of up to ${MAX_MEGAPIXEL_COUNT} megapixels.`,
      });
    }
    return await encodeImage(image);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const { message } = error as Error;
    throw message.includes('unsupported image format')
      ? createUnsupportedFormatError('unknown')
      : createUnreadableImageError(`file of ${file.length} bytes failed to decode: ${message}`);
  }
}
