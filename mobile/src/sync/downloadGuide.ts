import { guideSchema } from '@goodspoke/core';
import type { ApiClient } from '../api/ApiClient';
import { fetchImage } from '../api/fetchImage';
import type { HttpServices } from '../api/sendRequest';
import type { GuideRepository } from '../offline/GuideRepository';

interface GuideServices {
  platform: HttpServices;
  apiClient: ApiClient;
  guide: GuideRepository;
}

export function downloadGuideEntries(
  { apiClient, guide }: GuideServices,
  userId: string,
): Promise<void> {
  return guide.updateGuide((storedVersion) =>
    apiClient.requestJson(userId, {
      path: '/guide',
      headers: storedVersion ? { 'If-None-Match': `"${storedVersion}"` } : {},
      schema: guideSchema.nullable(),
    }),
  );
}

/** Downloads one image at a time. One that fails stays missing, so the next call retries it. */
export async function downloadMissingImages(
  { platform, guide }: GuideServices,
  onImageStored: (imageUrl: string) => void,
): Promise<void> {
  for (const imageUrl of await guide.listMissingImageUrls()) {
    const dataUri = await fetchImage(platform, imageUrl).catch(() => null);
    if (!dataUri) continue;
    await guide.insertImage(imageUrl, dataUri);
    onImageStored(imageUrl);
  }
}
