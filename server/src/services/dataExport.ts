import type { Dependencies } from '../dependencies';
import type { MailContent } from '../mail/composeMail';

export function buildDataExportMail(
  _dependencies: Dependencies,
  _userId: string,
): Promise<MailContent | null> {
  return Promise.resolve(null);
}
