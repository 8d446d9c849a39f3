import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { waitUntil } from './waitUntil';

export const SERVER_SCRIPT_PATH = 'server/src/main.ts';
export const SERVER_ENVIRONMENT = {
  JWT_SECRET: 'x'.repeat(32),
  MAIL_FROM: 'Council <cycling@example.org>',
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'info',
};

/** Starts the production entry point on a free port. `stopProcess` resolves to `[exitCode, signal]`. */
export async function startServerProcess(environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', SERVER_SCRIPT_PATH], {
    env: { ...process.env, ...environment },
  });
  const exit = once(child, 'exit');
  const stopProcess = (signal) => {
    child.kill(signal);
    return exit;
  };
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }

  try {
    const port = await waitUntil(() => {
      if (child.exitCode !== null) {
        throw new Error(`server exited with ${child.exitCode}: ${output}`);
      }
      return /"port":(\d+)\D/.exec(output)?.[1];
    });
    return { baseUrl: `http://127.0.0.1:${port}`, stopProcess };
  } catch (error) {
    await stopProcess('SIGKILL');
    throw error;
  }
}
