import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { eventually } from './buyer.ts';

export const CLI = new URL('../../../scripts/package/runBundle.js', import.meta.url);

const children = [];
afterEach(() => children.splice(0).forEach(child => child.kill('SIGKILL')));

const loaderFor = program => (program.pathname.endsWith('.ts') ? ['--import', 'tsx'] : []);

/** Runs a program as a process of its own, with only the given settings and away from any `.env`. */
export const launch = (program, args, env) =>
  startProcess(process.execPath, [...loaderFor(program), fileURLToPath(program), ...args], {
    env,
    cwd: fileURLToPath(new URL('.', import.meta.url)),
  });

/** A process that ends with the test at the latest. */
export function startProcess(command, args, options) {
  const child = spawn(command, args, options);
  children.push(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (output += chunk));
  return {
    child,
    ended: once(child, 'close').then(([code, signal]) => ({ code, signal, output })),
    url: patienceMs =>
      eventually(() => {
        if (child.exitCode !== null) throw new Error(output);
        const port = /(?:localhost:|on port )(\d+)\n/.exec(output)?.[1];
        return port && `http://localhost:${port}`;
      }, patienceMs),
  };
}
