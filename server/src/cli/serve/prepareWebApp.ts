import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { Config } from '../../config.ts';
import { PATHS } from '../../paths.ts';
import { StartupError } from '../../StartupError.ts';

const NOT_A_SOURCE = /^(\..*|node_modules|dist|ios|android|tests)$|\.test\./;

/** A folder's own date counts too, as it is the only trace of a deleted file. */
function lastChange(path: string): number {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats?.mtimeMs ?? 0;
  const sources = readdirSync(path).filter(name => !NOT_A_SOURCE.test(name));
  return Math.max(stats.mtimeMs, ...sources.map(name => lastChange(join(path, name))));
}

/** An installed package holds the built app without its sources. */
function needsBuilding(): boolean {
  if (!existsSync(join(PATHS.app, 'package.json'))) return false;
  return Math.max(lastChange(PATHS.app), lastChange(PATHS.contract)) > lastChange(join(PATHS.builtApp, 'index.html'));
}

export async function buildWebApp(): Promise<void> {
  process.stdout.write('Building the web app. The first time takes about a minute.\n');
  // With no server address, the web app talks to the server that served it.
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_URL: '' };
  const [code] = await once(
    spawn('npm run -s export:web', { cwd: PATHS.app, env, shell: true, stdio: ['ignore', 'ignore', 'inherit'] }),
    'close'
  );
  if (code !== 0) throw new StartupError('The web app did not build. Set WEB_DIR=off to serve the API alone.');
}

/** The folder to serve the web app from, built first if its sources are newer. Null to serve none. */
export async function prepareWebApp({ ROLE, WEB_DIR }: Config): Promise<string | null> {
  if (ROLE === 'worker' || WEB_DIR === 'off') return null;
  if (WEB_DIR) {
    if (!existsSync(join(WEB_DIR, 'index.html'))) throw new StartupError(`WEB_DIR: there is no index.html in ${WEB_DIR}`);
    return resolve(WEB_DIR);
  }
  if (needsBuilding()) await buildWebApp();
  return PATHS.builtApp;
}
