import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { PATHS } from '../../src/paths.ts';

/** Set by `npm run with-postgres`. Without it, tests run on the embedded database. */
const CLUSTER_URL = process.env.TEST_POSTGRES_URL;

export const onPostgres = Boolean(CLUSTER_URL);

/** Creating an embedded database takes seconds, so one is made for each set of migrations, then copied. */
async function embeddedTemplate() {
  const names = (await readdir(PATHS.migrations)).filter(name => name.endsWith('.sql'));
  const sources = await Promise.all([...names, '../../package.json'].map(name => readFile(join(PATHS.migrations, name), 'utf8')));
  const template = join(PATHS.migrations, '../../node_modules/.cache/test-databases', hash('sha1', sources.join()));
  if (!existsSync(template)) {
    const draft = `${template}-${randomUUID()}`;
    const { EmbeddedDatabase } = await import('../../src/db/EmbeddedDatabase.ts');
    await (await EmbeddedDatabase.open(draft)).close();
    // Another test file may have got there first.
    await rename(draft, template).catch(() => rm(draft, { recursive: true }));
  }
  return template;
}

async function newPostgresDatabase(clusterUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, clusterUrl).href;
}

/** An empty database and data folder, as the settings that point a server at them. With no cluster, the database is embedded. */
export async function newStorage(clusterUrl = CLUSTER_URL) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'analyser-test-'));
  if (!clusterUrl) await cp(await embeddedTemplate(), DATA_DIR, { recursive: true });
  return {
    env: {
      DATA_DIR,
      DATABASE_URL: clusterUrl ? await newPostgresDatabase(clusterUrl) : '',
      PORT: '0',
      PAGE_FETCH_ORIGIN: 'off',
      WEB_DIR: 'off',
    },
    remove: () => rm(DATA_DIR, { recursive: true, force: true }),
  };
}
