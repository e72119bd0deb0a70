import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { eventually } from './buyer.ts';

export const CLI = new URL('../../src/cli/main.ts', import.meta.url);

const children = [];
afterEach(() => children.splice(0).forEach(child => child.kill('SIGKILL')));

/** Runs a TypeScript program as a process of its own, with only the given settings and away from any `.env`. */
export function launch(program, args, env) {
  const child = spawn(process.execPath, ['--import', 'tsx', fileURLToPath(program), ...args], {
    env,
    cwd: fileURLToPath(new URL('.', import.meta.url)),
  });
  children.push(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk));
  return {
    child,
    ended: once(child, 'close').then(([code, signal]) => ({ code, signal, output })),
    url: () =>
      eventually(() => {
        if (child.exitCode !== null) throw new Error(output);
        return /http:\/\/localhost:\d+/.exec(output)?.[0];
      }),
  };
}
