import { createHash } from 'node:crypto';
import sharp from 'sharp';

export function createPlainImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Deterministic saturated noise, which compresses worse than any photo. */
export function createNoiseImage(width, height) {
  const pixels = createHash('shake128', { outputLength: width * height * 3 })
    .digest()
    .map((value) => (value < 128 ? 0 : 255));
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export async function createTruncatedImage(format) {
  const file = await createNoiseImage(200, 200).toFormat(format).toBuffer();
  return file.subarray(0, file.length / 2);
}

export function postImage(admin, file) {
  return admin.post('/admin/images').attach('file', file, 'photo.jpg');
}

export async function uploadTestImage(admin) {
  const file = await createPlainImage(60, 40).png().toBuffer();
  return (await postImage(admin, file).expect(201)).body.imageUrl;
}
