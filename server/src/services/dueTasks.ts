import {
  addMonths,
  type AdminMonth,
  computeOutstandingGbp,
  type DueTask,
  type Month,
} from '@goodspoke/core';

/** Returns what an organiser has yet to do for one month. */
export function listDueTasks(adminMonth: AdminMonth, currentMonth: Month): DueTask[] {
  const { month, charityName } = adminMonth;
  const isSetupDue = month === currentMonth || month === addMonths(currentMonth, 1);
  const tasks: DueTask[] = [];
  if (isSetupDue && adminMonth.targetKm === null) tasks.push({ kind: 'set_target', month });
  for (const { draw, prizeCount, drawnAt } of adminMonth.draws) {
    if (isSetupDue && prizeCount === 0) tasks.push({ kind: 'add_prizes', month, draw });
    if (adminMonth.isClosed && prizeCount > 0 && drawnAt === null) {
      tasks.push({ kind: 'run_draw', month, draw });
    }
  }
  const donationGbp = computeOutstandingGbp(adminMonth);
  if (donationGbp > 0 && charityName) {
    tasks.push({ kind: 'record_donation', month, donationGbp, charityName });
  }
  return tasks;
}
