import { execFile } from 'node:child_process';

/** Runs a TypeScript entry point to completion. */
export function runScript(scriptPath, scriptArguments = [], environment = {}) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', scriptPath, ...scriptArguments],
      { env: { ...process.env, ...environment } },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
