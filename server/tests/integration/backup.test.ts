import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { savedData, seasonedBuyer } from '../support/savedData.ts';
import { CLI, launch } from '../support/serverProcess.ts';
import { newStorage, onPostgres } from '../support/storage.ts';
import { withServer } from '../support/testServer.ts';

const DELETED_NOTE = 'a note that its author deleted';

(onPostgres ? describe.skip : describe)('a backup of the embedded data', () => {
  let storage, buyer, saved, file;
  const inStorage = name => join(storage.env.DATA_DIR, name);
  const command = (args, env = {}) => launch(CLI, args, { ...storage.env, ...env }).ended;
  const refusal = reason => ({ code: 1, output: expect.stringContaining(reason) });

  beforeAll(async () => {
    storage = await newStorage();
    file = inStorage('backup.tgz');
    saved = await withServer({}, { storage }, async server => {
      buyer = await seasonedBuyer(server);
      await buyer.api.deleteAd({ adId: (await buyer.analyse({ note: DELETED_NOTE })).ad.id });
      return savedData(server);
    });
    expect(await command(['backup', file])).toMatchObject({ code: 0 });
  });
  afterAll(() => storage.remove());

  it('restores every row and image, to a server that goes on from there', async () => {
    const DATA_DIR = inStorage('restored');
    expect(await command(['restore', file], { DATA_DIR })).toMatchObject({ code: 0 });

    await withServer({ DATA_DIR }, { storage }, async server => {
      expect(await savedData(server)).toEqual(saved);
      expect((await (await buyer.signInAt(server)).analyse()).ad.latestStatus).toBe('ready');
    });
  });

  it('is readable by its owner alone, and holds no deleted text', () => {
    const archive = gunzipSync(readFileSync(file));

    expect(statSync(file).mode & 0o077).toBe(0);
    expect([archive.includes('Budget 300'), archive.includes(DELETED_NOTE)]).toEqual([true, false]);
  });

  it('overwrites neither an earlier backup nor a database', async () => {
    expect(await command(['backup', file])).toMatchObject(refusal('already exists'));
    expect(await command(['restore', file])).toMatchObject(refusal('already holds data'));
  });

  it.each([
    ['cut short', bytes => bytes.subarray(0, bytes.length / 2)],
    ['altered', bytes => bytes.fill(0, bytes.length >> 1, (bytes.length >> 1) + 4)],
    ['not an archive', () => 'some text'],
  ])('restores nothing from a file that is %s', async (name, damage) => {
    const DATA_DIR = inStorage(name);
    writeFileSync(`${DATA_DIR}.tgz`, damage(readFileSync(file)));

    expect(await command(['restore', `${DATA_DIR}.tgz`], { DATA_DIR })).toMatchObject(refusal('could not be restored'));
    expect(readdirSync(DATA_DIR)).toEqual(['database.lock']);
  });

  it('is not made of a mistyped folder, nor of PostgreSQL', async () => {
    const args = ['backup', inStorage('other.tgz')];

    expect(await command(args, { DATA_DIR: inStorage('typo') })).toMatchObject(refusal('no embedded database'));
    expect(await command(args, { DATABASE_URL: 'postgres://127.0.0.1:0/none' })).toMatchObject(refusal("PostgreSQL's own tools"));
    expect([args[1], inStorage('typo')].filter(existsSync)).toEqual([]);
  });
});
