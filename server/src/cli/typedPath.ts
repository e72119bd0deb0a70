import { resolve } from 'node:path';

/** npm runs this project's scripts from its root, and tells in INIT_CWD where the command was typed. */
export function typedPath(path: string): string {
  const { npm_package_name: project, INIT_CWD = '' } = process.env;
  return resolve(project === 'secondhand-ad-analyser' ? INIT_CWD : '', path);
}
