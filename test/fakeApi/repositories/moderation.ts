export function createModerationRepository(_tables) {
  return {};
}
