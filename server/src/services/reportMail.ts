import type { Dependencies } from '../dependencies';
import type { MailContent } from '../mail/composeMail';
import { buildReportCsv } from './reportCsv';

/** Returns null if `userId` is no longer an admin. */
export async function buildReportMail(
  dependencies: Dependencies,
  userId: string,
): Promise<MailContent | null> {
  const user = await dependencies.database.users.findById(userId);
  if (user?.role !== 'admin') return null;
  return {
    // Unlike the contact address, the sign-in address is verified.
    to: user.authSubject,
    subject: 'Your Goodspoke funder report',
    heading: 'Your funder report',
    paragraphs: [
      'The report is attached, with one row for each month. It opens in Excel, Numbers or Google Sheets.',
      'Riders are the people with a ride that counted in the month, and new riders are those who had none before. People who have deleted their account are not counted as riders, but their rides and distance are included.',
      'Rides can still arrive for a month until the end of the 3rd of the next month.',
    ],
    attachments: [await buildReportCsv(dependencies)],
  };
}
