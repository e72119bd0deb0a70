// npm runs `prepare` after installing in a checkout, and before packing one. `prepack` would not do: a git URL never runs it.
import { execSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { isAbsolute, join } from 'node:path';
import installHooks from 'husky';
import { bundle, BUNDLES } from './bundle.js';

/** Only when it packs, for a tarball or a git URL alike, does npm give the package's folder here. */
const isPacking = isAbsolute(process.env.npm_package_resolved ?? '');

if (isPacking) {
  const folder = join(BUNDLES, 'package');
  rmSync(folder, { recursive: true, force: true });
  await bundle(folder);
  execSync('tsx server/scripts/buildWebApp.ts', { stdio: 'inherit' });
} else {
  // Does nothing outside a git checkout, or with HUSKY=0.
  installHooks();
}
