import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { GUIDE_SECTIONS, type GuideSection, toIsoString } from '@goodspoke/core';
import sharp from 'sharp';
import type { Dependencies } from '../dependencies';
import { SERVER_DIRECTORY } from '../paths';
import { encodeImage } from './imageConversion';

/** Holds `SECTION/NAME.md` and `SECTION/NAME.svg` for each entry. Names sort in display order. */
const STARTER_GUIDE_DIRECTORY = path.join(SERVER_DIRECTORY, 'starterGuide');
const ENTRY_FILE_PATTERN = /^# (.+)\s+([^]+)$/;

interface StarterEntry {
  section: GuideSection;
  title: string;
  body: string;
  sortOrder: number;
  image: Buffer;
}

async function readSection(section: GuideSection): Promise<StarterEntry[]> {
  const directory = path.join(STARTER_GUIDE_DIRECTORY, section);
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith('.md')).sort();
  return Promise.all(
    fileNames.map(async (fileName, sortOrder) => {
      const filePath = path.join(directory, fileName);
      const [, title, body] = ENTRY_FILE_PATTERN.exec(await readFile(filePath, 'utf8')) ?? [];
      if (!title || !body) throw new Error(`${filePath} lacks a "# Title" line or a body`);
      const image = await encodeImage(sharp(filePath.replace(/\.md$/, '.svg')));
      return { section, title, body: body.trim(), sortOrder, image };
    }),
  );
}

/** Adds the starter entries once per database, also when several processes start together. */
export async function installStarterGuide({ database, clock }: Dependencies): Promise<void> {
  if (await database.guide.isStarterInstalled()) return;
  const entries = (await Promise.all(GUIDE_SECTIONS.map(readSection))).flat();
  const now = toIsoString(clock.getTimeMs());
  await database.runTransaction(async ({ guide, images }) => {
    await guide.lockGuide();
    if (await guide.isStarterInstalled()) return;
    for (const { image, ...fields } of entries) {
      const imageId = randomUUID();
      await images.insertImage({ id: imageId, content: image, createdAt: now });
      await guide.upsertEntry({ ...fields, id: randomUUID(), imageId, updatedAt: now });
    }
    await guide.markStarterInstalled();
  });
}
