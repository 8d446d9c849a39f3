import { createHash, randomUUID } from 'node:crypto';
import {
  type Guide,
  type GuideEntry,
  type GuideEntryCreation,
  type GuideEntryInput,
  type GuideOrder,
  type GuideSection,
  IMAGE_URL_PREFIX,
  toIsoString,
} from '@goodspoke/core';
import type { GuideEntryRecord } from '../db/GuideRepository';
import type { Repositories } from '../db/repositories';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { type AdminTransaction, runAdminTransaction } from './adminTransaction';
import { deleteUnusedImages } from './images';

function toGuideEntry({ imageId, sortOrder, ...fields }: GuideEntryRecord): GuideEntry {
  return { ...fields, imageUrl: imageId && IMAGE_URL_PREFIX + imageId, order: sortOrder };
}

export async function loadGuide({ database }: Dependencies): Promise<Guide> {
  const entries = (await database.guide.listEntries()).map(toGuideEntry);
  return {
    version: createHash('sha256').update(JSON.stringify(entries)).digest('base64url'),
    entries,
  };
}

function runGuideTransaction<Result>(
  dependencies: Dependencies,
  actorId: string,
  operation: (transaction: AdminTransaction, nowMs: number) => Promise<Result>,
): Promise<Result> {
  return runAdminTransaction(dependencies, actorId, async (transaction) => {
    await transaction.guide.lockGuide();
    return operation(transaction, dependencies.clock.getTimeMs());
  });
}

async function listSectionEntries(
  { guide }: Repositories,
  section: GuideSection,
): Promise<GuideEntryRecord[]> {
  return (await guide.listEntries()).filter((entry) => entry.section === section);
}

async function chooseSortOrder(
  transaction: Repositories,
  { section, order }: GuideEntryInput,
  previousRecord: GuideEntryRecord | null,
): Promise<number> {
  if (order !== undefined) return order;
  if (previousRecord?.section === section) return previousRecord.sortOrder;
  const lastRecord = (await listSectionEntries(transaction, section)).at(-1);
  return lastRecord ? lastRecord.sortOrder + 1 : 0;
}

async function writeEntry(
  transaction: Repositories,
  input: GuideEntryInput & { id: string },
  previousRecord: GuideEntryRecord | null,
  nowMs: number,
): Promise<GuideEntry> {
  const imageId = input.imageUrl?.slice(IMAGE_URL_PREFIX.length) ?? null;
  if (imageId && !(await transaction.images.hasImage(imageId))) {
    throw new ApiError(409, {
      code: 'image_not_found',
      message: `imageUrl ${input.imageUrl} names no stored image`,
      userMessage: 'That photo is no longer stored. Choose it again, or remove it.',
    });
  }
  const record: GuideEntryRecord = {
    id: input.id,
    section: input.section,
    title: input.title,
    body: input.body,
    imageId,
    sortOrder: await chooseSortOrder(transaction, input, previousRecord),
    updatedAt: toIsoString(nowMs),
  };
  await transaction.guide.upsertEntry(record);
  await deleteUnusedImages(transaction, nowMs, previousRecord?.imageId);
  return toGuideEntry(record);
}

export function createGuideEntry(
  dependencies: Dependencies,
  actorId: string,
  { id = randomUUID(), ...input }: GuideEntryCreation,
): Promise<GuideEntry> {
  return runGuideTransaction(dependencies, actorId, async (transaction, nowMs) => {
    const previousRecord = await transaction.guide.findById(id);
    const action = previousRecord ? 'guide_entry_updated' : 'guide_entry_created';
    await transaction.recordAction(action, { title: input.title });
    return writeEntry(transaction, { ...input, id }, previousRecord, nowMs);
  });
}

export function updateGuideEntry(
  dependencies: Dependencies,
  actorId: string,
  entryId: string,
  input: GuideEntryInput,
): Promise<GuideEntry> {
  return runGuideTransaction(dependencies, actorId, async (transaction, nowMs) => {
    const previousRecord = await transaction.guide.findById(entryId);
    if (!previousRecord) {
      throw new ApiError(404, {
        code: 'guide_entry_not_found',
        message: `no guide entry has id ${entryId}`,
        userMessage: 'This entry has been deleted. To keep your text, copy it into a new entry.',
      });
    }
    await transaction.recordAction('guide_entry_updated', { title: input.title });
    return writeEntry(transaction, { ...input, id: entryId }, previousRecord, nowMs);
  });
}

/** Idempotent. */
export function deleteGuideEntry(
  dependencies: Dependencies,
  actorId: string,
  entryId: string,
): Promise<void> {
  return runGuideTransaction(dependencies, actorId, async (transaction, nowMs) => {
    const record = await transaction.guide.findById(entryId);
    if (!record) return;
    await transaction.guide.deleteEntry(entryId);
    await deleteUnusedImages(transaction, nowMs, record.imageId);
    await transaction.recordAction('guide_entry_deleted', { title: record.title });
  });
}

export function reorderGuideSection(
  dependencies: Dependencies,
  actorId: string,
  { section, entryIds }: GuideOrder,
): Promise<void> {
  return runGuideTransaction(dependencies, actorId, async (transaction) => {
    const storedIds = new Set((await listSectionEntries(transaction, section)).map(({ id }) => id));
    const listedIds = entryIds.filter((id) => storedIds.has(id));
    await transaction.guide.updateSortOrders([...new Set([...listedIds, ...storedIds])]);
    await transaction.recordAction('guide_reordered', { section });
  });
}
