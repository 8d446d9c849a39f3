import type { CodeVerification } from '@goodspoke/core';
import type { Dependencies } from '../dependencies';
import { deleteAccount } from './accountDeletion';
import { redeemOneTimeCode } from './oneTimeCodes';

/** Returns false if `verification.email` has no account, which only a valid code reveals. */
export async function deleteAccountWithCode(
  dependencies: Dependencies,
  verification: CodeVerification,
): Promise<boolean> {
  await redeemOneTimeCode(dependencies, 'delete_account', verification);
  const user = await dependencies.database.users.findByAuthSubject(verification.email);
  if (user) await deleteAccount(dependencies, user.id);
  return user !== null;
}
