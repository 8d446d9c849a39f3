import path from 'node:path';
import { OperatorError } from '../errors';

/** Runs an entry point, and exits with status 1 if it fails. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    const isUsageError =
      error instanceof OperatorError ||
      String((error as NodeJS.ErrnoException).code).startsWith('ERR_PARSE_ARGS');
    console.error(isUsageError ? (error as Error).message : error);
    process.exit(1);
  });
}

export function getSingleArgument(positionals: string[], usage: string): string {
  if (!positionals[0] || positionals.length > 1) {
    throw new OperatorError(`Expected 1 argument, received ${positionals.length}. Usage: ${usage}`);
  }
  return positionals[0];
}

/** npm runs scripts in the repository root and passes the caller's directory as INIT_CWD. */
export function resolveArgumentPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}
