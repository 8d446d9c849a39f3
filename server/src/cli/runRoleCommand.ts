import { emailSchema, type User } from '@goodspoke/core';
import { OperatorError } from '../errors';
import { setUserRole } from '../services/adminRoles';
import { getSingleArgument, runCommand } from './runCommand';
import { runWithDatabase } from './runWithDatabase';

/** Gives `role` to the account whose sign-in address is the command's argument. */
export function runRoleCommand(role: User['role'], usage: string): void {
  runCommand(async () => {
    const argument = getSingleArgument(process.argv.slice(2), usage);
    const { data: email } = emailSchema.safeParse(argument);
    if (!email) {
      throw new OperatorError(`EMAIL "${argument}" is not an e-mail address. Usage: ${usage}`);
    }
    const isChanged = await runWithDatabase((database) =>
      setUserRole(database, email, role, Date.now()),
    );
    console.log(`${email} ${isChanged ? 'now' : 'already'} has the role ${role}`);
  });
}
