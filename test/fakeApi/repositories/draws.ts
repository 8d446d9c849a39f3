export function createDrawRepository(_tables) {
  return {};
}
