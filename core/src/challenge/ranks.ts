/** Locates a page in the whole ranking. The counts differ when the page starts inside a tie. */
export interface RankOffset {
  /** Entries with more metres than the page's first entry. */
  higherCount: number;
  /** Entries on earlier pages. */
  precedingCount: number;
}

/** Ranks `entries`, which are in descending order of metres, as 1, 2, 2, 4. */
export function assignRanks<Entry extends { meters: number }>(
  entries: Entry[],
  { higherCount, precedingCount }: RankOffset,
): (Entry & { rank: number })[] {
  let rank = higherCount + 1;
  return entries.map((entry, index) => {
    if (index > 0 && entry.meters !== entries[index - 1]?.meters) rank = precedingCount + index + 1;
    return { ...entry, rank };
  });
}
