export function createGuideRepository(_tables) {
  return {};
}
