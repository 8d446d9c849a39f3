import { convertMetersToKm, type Journey, toIsoString, type User } from '@goodspoke/core';
import type { Dependencies } from '../dependencies';
import type { MailContent } from '../mail/composeMail';
import { toJourney } from './journeys';
import { consumeRateLimit } from './rateLimits';
import { getUserStats } from './stats';

const JOURNEY_BATCH_SIZE = 500;

export async function requestDataExport(dependencies: Dependencies, userId: string): Promise<void> {
  await consumeRateLimit(dependencies, 'exportsPerUser', userId);
  await dependencies.database.mailJobs.enqueueJob({ kind: 'data_export', userId });
}

async function listAllJourneys({ database }: Dependencies, userId: string): Promise<Journey[]> {
  const journeys: Journey[] = [];
  for (;;) {
    const records = await database.journeys.listByUser(
      userId,
      journeys.at(-1) ?? null,
      JOURNEY_BATCH_SIZE,
    );
    if (records.length === 0) return journeys;
    journeys.push(...records.map(toJourney));
  }
}

async function collectUserData(dependencies: Dependencies, user: User): Promise<object> {
  const { drawEntries, ...linkedRecords } =
    await dependencies.database.dataExports.getLinkedRecords(user.id);
  const { allTimeTotals, totalsByMonth } = await getUserStats(dependencies, user);
  return {
    exportedAt: toIsoString(dependencies.clock.getTimeMs()),
    user,
    allTimeTotals,
    totalsByMonth,
    drawEntries: drawEntries.map(({ meters, ...entry }) => ({
      ...entry,
      km: convertMetersToKm(meters),
    })),
    ...linkedRecords,
    journeys: await listAllJourneys(dependencies, user.id),
  };
}

/** Addresses the verified `authSubject`, never the editable contact address. Returns null for a deleted user. */
export async function buildDataExportMail(
  dependencies: Dependencies,
  userId: string,
): Promise<MailContent | null> {
  const user = await dependencies.database.users.findById(userId);
  if (!user) return null;
  return {
    to: user.authSubject,
    subject: 'Your Goodspoke data',
    heading: 'Here’s your data',
    paragraphs: [
      'You asked for a copy of everything that Goodspoke holds about you. The attached file has your profile, totals, teams, draw entries, prizes and every ride you’ve uploaded.',
      'It’s a JSON file, which opens in any text editor. Distances are in kilometres and times are in UTC. Each ride’s route is an encoded polyline, which many mapping tools can draw.',
    ],
    attachments: [
      {
        filename: 'goodspoke-data.json',
        contentType: 'application/json',
        content: JSON.stringify(await collectUserData(dependencies, user), null, 2),
      },
    ],
  };
}
