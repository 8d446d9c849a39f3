import type { DistanceUnit, LeaderboardPage, LeaderboardRow } from '@goodspoke/core';
import { formatDistance } from './formatNumber';

export const LEADERBOARD_DECIMAL_COUNT = 2;
/** Enough to distinguish totals that differ by one metre. */
const EXACT_DECIMAL_COUNTS = { km: 3, mi: 4 };

export interface DisplayedRow extends LeaderboardRow {
  distanceText: string;
}

/** Joins pages. A total that decreased between two requests is on both; its later row is kept. */
export function mergeLeaderboardPages(pages: LeaderboardPage[]): LeaderboardRow[] {
  const rows = pages.flatMap((page) => page.rows);
  const latestRows = new Map(rows.map((row) => [row.refId, row]));
  return rows.filter((row) => latestRows.get(row.refId) === row);
}

/** Rows of different rank that would round to the same text get more decimals. */
export function addDistanceTexts(rows: LeaderboardRow[], unit: DistanceUnit): DisplayedRow[] {
  const roundedRows = rows.map((row) => ({
    ...row,
    distanceText: formatDistance(row.km, unit, LEADERBOARD_DECIMAL_COUNT),
  }));
  const ambiguousTexts = new Set<string>();
  roundedRows.forEach(({ distanceText, rank }, index) => {
    const nextRow = roundedRows[index + 1];
    if (nextRow?.distanceText === distanceText && nextRow.rank !== rank) {
      ambiguousTexts.add(distanceText);
    }
  });
  return roundedRows.map((row) =>
    ambiguousTexts.has(row.distanceText)
      ? { ...row, distanceText: formatDistance(row.km, unit, EXACT_DECIMAL_COUNTS[unit]) }
      : row,
  );
}
