import { resolve } from 'node:path';

/** npm runs scripts from the project's root, and tells in INIT_CWD where the command was typed. */
export const typedPath = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);
