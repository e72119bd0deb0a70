import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs the command that this script was given, with more settings, and takes its exit code. */
export async function runGivenCommand(env: Record<string, string>): Promise<void> {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error('Give a command to run');
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...env } });
  // Passed on rather than obeyed, so that the caller still cleans up.
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  await once(child, 'close');
  process.exitCode = child.exitCode ?? 1;
}
