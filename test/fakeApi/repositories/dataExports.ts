export function createDataExportRepository(_tables) {
  return {};
}
