import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './fields';

const MAX_IMAGE_FILE_MEGABYTES = 15;
export const MAX_IMAGE_FILE_BYTES = MAX_IMAGE_FILE_MEGABYTES * 1024 * 1024;
/** The error of a file above MAX_IMAGE_FILE_BYTES, raised by the app before uploading and by the server. */
export const IMAGE_FILE_TOO_LARGE_ERROR = {
  code: 'image_file_too_large',
  message: `file size exceeds MAX_IMAGE_FILE_BYTES (${MAX_IMAGE_FILE_BYTES})`,
  userMessage: `That photo is too large. Choose one of up to ${MAX_IMAGE_FILE_MEGABYTES} MB.`,
};
/** The media type of every stored image, whatever was uploaded. */
export const IMAGE_MEDIA_TYPE = 'image/jpeg';
export const IMAGE_URL_PREFIX = '/images/';

const MAX_ORDER = 1_000_000;

/** A path on the API server. Its content never changes. */
const imageUrlSchema = z
  .string()
  .regex(new RegExp(`^${IMAGE_URL_PREFIX}[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`));

export const GUIDE_SECTIONS = ['route', 'wildlife', 'history'] as const;
export const guideSectionSchema = z.enum(GUIDE_SECTIONS);
export type GuideSection = z.infer<typeof guideSectionSchema>;

export const guideEntrySchema = z.object({
  id: idSchema,
  section: guideSectionSchema,
  title: z.string(),
  /** Markdown. */
  body: z.string(),
  imageUrl: imageUrlSchema.nullable(),
  order: z.int(),
  updatedAt: timestampSchema,
});
export type GuideEntry = z.infer<typeof guideEntrySchema>;

export const guideSchema = z.object({
  /** A hash of `entries`, and the ETag. */
  version: z.string(),
  /** Sorted by `order`. */
  entries: z.array(guideEntrySchema),
});
export type Guide = z.infer<typeof guideSchema>;

export const guideEntryInputSchema = z.object({
  section: guideSectionSchema,
  title: createTextSchema({ label: 'The title', minLength: 1, maxLength: 80 }),
  body: createTextSchema({ label: 'The text', minLength: 1, maxLength: 20_000, isMultiline: true }),
  imageUrl: imageUrlSchema.nullable().default(null),
  /** If absent, an entry keeps its position, or goes last in a section that it is new to. */
  order: z.int().min(0).max(MAX_ORDER).optional(),
});
export type GuideEntryInput = z.infer<typeof guideEntryInputSchema>;

export const guideEntryCreationSchema = guideEntryInputSchema.extend({
  /** Makes a retry after a lost response update the entry instead of duplicating it. */
  id: idSchema.optional(),
});
export type GuideEntryCreation = z.infer<typeof guideEntryCreationSchema>;

export const guideOrderSchema = z.object({
  section: guideSectionSchema,
  /** Ids outside the section are ignored, and entries that are not listed go last. */
  entryIds: z.array(idSchema),
});
export type GuideOrder = z.infer<typeof guideOrderSchema>;

export const uploadedImageSchema = z.object({ imageUrl: imageUrlSchema });
export type UploadedImage = z.infer<typeof uploadedImageSchema>;
