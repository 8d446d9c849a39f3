import sharp from 'sharp';
import {
  createNoiseImage,
  createPlainImage,
  createTruncatedImage,
} from '../../test/support/testImages';
import { convertUploadedImage } from '../src/services/imageConversion';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

test('rotates a photo upright, resizes it and strips its metadata', async () => {
  const file = await createPlainImage(2400, 1600)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 42/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(file).metadata()).exif).toBeDefined();
  const metadata = await sharp(await convertUploadedImage(file)).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 800, height: 1200 });
  expect(metadata.exif).toBeUndefined();
});

test.each(['png', 'webp'])(
  'flattens a transparent %s onto white without enlarging it',
  async (format) => {
    const file = await createPlainImage(30, 20).ensureAlpha(0).toFormat(format).toBuffer();
    const pixels = await sharp(await convertUploadedImage(file))
      .raw()
      .toBuffer();
    expect(pixels).toEqual(Buffer.alloc(30 * 20 * 3, 255));
  },
);

test('an incompressible image fits in an Android SQLite row as base64', async () => {
  const file = await createNoiseImage(1200, 1200).png({ compressionLevel: 0 }).toBuffer();
  const base64 = (await convertUploadedImage(file)).toString('base64');
  expect(base64.length).toBeLessThan(0.95 * ANDROID_ROW_LIMIT_BYTES);
});

test.each(['jpeg', 'png', 'webp'])('refuses a truncated %s', async (format) => {
  await expect(convertUploadedImage(await createTruncatedImage(format))).rejects.toMatchObject({
    status: 400,
    code: 'image_unreadable',
  });
});

test.each([
  ['a GIF', 'image_format_unsupported', () => createPlainImage(8, 8).gif().toBuffer()],
  ['an SVG', 'image_format_unsupported', () => Buffer.from('<svg width="8" height="8"/>')],
  ['a PDF', 'image_format_unsupported', () => Buffer.from('%PDF-1.7')],
  ['an empty file', 'image_unreadable', () => Buffer.alloc(0)],
])('refuses %s with %s, naming the accepted formats', async (_name, code, createFile) => {
  await expect(convertUploadedImage(await createFile())).rejects.toMatchObject({
    code,
    userMessage: expect.stringContaining('JPEG, PNG or WebP'),
  });
});

test('refuses more than 64 megapixels from the header alone', async () => {
  const file = await createPlainImage(8, 8).jpeg().toBuffer();
  // The start-of-frame segment holds the height at offset 5 and the width at offset 7.
  const frameOffset = file.indexOf('ffc0', 0, 'hex');
  file.writeUInt16BE(8000, frameOffset + 5);
  file.writeUInt16BE(8001, frameOffset + 7);
  await expect(convertUploadedImage(file)).rejects.toMatchObject({
    status: 413,
    userMessage: expect.stringContaining('64 megapixels'),
  });
});
