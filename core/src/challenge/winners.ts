/** Returns a uniformly distributed integer in [0, `upperBound`), as `crypto.randomInt` does. */
export type RandomIntGenerator = (upperBound: number) => number;

/**
 * Returns one winner per prize, or none if `entrantIds` is empty. Samples without replacement, and
 * refills the candidates only when every entrant has won.
 */
export function selectWinners(
  entrantIds: readonly string[],
  prizeCount: number,
  getRandomInt: RandomIntGenerator,
): string[] {
  const winnerIds: string[] = [];
  let candidateIds: string[] = [];
  while (entrantIds.length > 0 && winnerIds.length < prizeCount) {
    if (candidateIds.length === 0) candidateIds = [...entrantIds];
    winnerIds.push(...candidateIds.splice(getRandomInt(candidateIds.length), 1));
  }
  return winnerIds;
}

/**
 * Selects uniformly among the entrants with the fewest wins, or returns null if there are none.
 * `pastWinnerIds` has one element per win in the same draw.
 */
export function selectReplacementWinner(
  entrantIds: readonly string[],
  pastWinnerIds: readonly (string | null)[],
  getRandomInt: RandomIntGenerator,
): string | null {
  const winCounts = new Map<string | null, number>();
  const getWinCount = (id: string | null): number => winCounts.get(id) ?? 0;
  for (const id of pastWinnerIds) winCounts.set(id, getWinCount(id) + 1);
  const minWinCount = entrantIds.reduce((min, id) => Math.min(min, getWinCount(id)), Infinity);
  const candidateIds = entrantIds.filter((id) => getWinCount(id) === minWinCount);
  return selectWinners(candidateIds, 1, getRandomInt)[0] ?? null;
}
