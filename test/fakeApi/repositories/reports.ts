export function createReportRepository(_tables) {
  return {};
}
