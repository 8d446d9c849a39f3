import type { Dependencies } from '../dependencies';
import type { MailContent } from '../mail/composeMail';

export function buildWinnerMail(
  _dependencies: Dependencies,
  _userId: string,
  _prizeId: string,
): Promise<MailContent | null> {
  return Promise.resolve(null);
}
