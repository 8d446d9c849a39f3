export function createPrizeRepository(_tables) {
  return {};
}
