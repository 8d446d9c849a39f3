export function createLeaderboardRepository(_tables) {
  return {};
}
