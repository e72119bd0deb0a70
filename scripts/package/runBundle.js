// Runs a command of the checkout from a bundle. Each state of the sources gets its own bundle, which is never rewritten,
// so neither an edit nor a second command can change the code under a running one.
import { hash } from 'node:crypto';
import { existsSync, readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { bundle, BUNDLES, ROOT } from './bundle.js';

const SOURCES = ['contract/src', 'analysis/src', 'server/src', 'scripts/package'];
const PREFIX = 'checkout-';

/** A running command may still load a chunk from an earlier bundle. */
const KEPT_BUNDLES = 20;

const changedAt = path => statSync(path, { throwIfNoEntry: false })?.ctimeMs ?? 0;

function fingerprint() {
  const sources = SOURCES.flatMap(folder => readdirSync(join(ROOT, folder), { recursive: true }).map(name => join(folder, name)));
  return hash('sha1', ['package.json', ...sources].map(path => `${path} ${changedAt(join(ROOT, path))}`).join());
}

function removeOldBundles() {
  const folders = readdirSync(BUNDLES).flatMap(name => (name.startsWith(PREFIX) ? join(BUNDLES, name) : []));
  for (const folder of folders.sort((a, b) => changedAt(b) - changedAt(a)).slice(KEPT_BUNDLES)) {
    rmSync(folder, { recursive: true, force: true });
  }
}

async function buildWhole(folder) {
  const draft = `${folder}-${process.pid}`;
  try {
    await bundle(draft);
    renameSync(draft, folder);
  } catch (error) {
    // A command started at the same time may have got there first.
    if (!existsSync(folder)) throw error;
    rmSync(draft, { recursive: true, force: true });
  }
  removeOldBundles();
}

const current = join(BUNDLES, PREFIX + fingerprint());
if (!existsSync(current)) await buildWhole(current);
await import(pathToFileURL(join(current, 'main.js')));
