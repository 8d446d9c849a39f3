export function createImageRepository(_tables) {
  return {};
}
