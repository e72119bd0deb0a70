import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { PHONE_AD, signIn } from '../support/buyer.ts';
import { qrImage } from '../support/qrImage.ts';
import { startProcess } from '../support/serverProcess.ts';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const WEB_BUILD_MS = 600_000;

const scratch = mkdtempSync(join(tmpdir(), 'analyser-package-'));
const checkout = join(scratch, 'checkout');
const adFile = join(scratch, 'ad.txt');

/** As in a user's own terminal: npm's settings stay, and what it told this script about this project goes. */
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(npm_package_|npm_config_loglevel$|INIT_CWD$|HUSKY$)/.test(name))
  ),
  PATH: process.env.PATH.split(delimiter)
    .filter(folder => !folder.startsWith(ROOT))
    .join(delimiter),
};
const SERVER_ENV = { PATH: env.PATH, HOME: env.HOME, PORT: '0', PAGE_FETCH_ORIGIN: 'off' };

function run(cwd, command, args, input = '') {
  const running = promisify(execFile)(command, args, { cwd, env, maxBuffer: Infinity });
  running.child.stdin.on('error', () => undefined).end(input);
  return running.then(({ stdout }) => stdout.trim());
}

const git = (...args) => run(checkout, 'git', ['-c', 'user.name=Test', '-c', 'user.email=test@example.com', ...args]);
const npm = (...args) => run(checkout, 'npm', args);

const screenshot = text =>
  sharp({ text: { text, font: 'sans', dpi: 200, spacing: 20, rgba: true } })
    .extend({ top: 40, bottom: 40, left: 40, right: 40, background: 'white' })
    .flatten({ background: 'white' })
    .png()
    .toBuffer();

async function expectWebAppAndApi(url) {
  const [, script] = /<script src="([^"]+)"/.exec(await (await fetch(url)).text());
  for (const path of [script, '/page-assets/deleteAccount.js']) {
    expect((await (await fetch(url + path)).blob()).type).toContain('javascript');
  }
  const buyer = await signIn(url);
  const image = await buyer.upload(await qrImage('facture'));
  expect((await buyer.analyse({ content: { pastedText: PHONE_AD, imageIds: [image.id] } })).ad.latestStatus).toBe('ready');
}

// A copy of the working tree, so that nothing is installed, built or committed in the real one.
beforeAll(async () => {
  const files = (await run(ROOT, 'git', ['ls-files', '-z', '--cached', '--others', '--exclude-standard'])).split('\0');
  for (const file of files) if (file && existsSync(join(ROOT, file))) cpSync(join(ROOT, file), join(checkout, file));
  writeFileSync(adFile, PHONE_AD);
  await git('init');
  await git('add', '.');
  await git('commit', '--message=copy');
  await npm('ci', '--ignore-scripts', '--prefer-offline');
});

afterAll(() => rmSync(scratch, { recursive: true, maxRetries: 3 }));

describe('a checkout, installed without scripts', () => {
  const analyseAtOnce = (...args) => Promise.all([1, 2, 3].map(() => npm('run', '-s', 'analyse', '--', ...args)));

  it('analyses in several commands at once, and follows an edit of its sources', async () => {
    expect(await analyseAtOnce(adFile, 'pickup')).toEqual(Array(3).fill(expect.stringContaining('iPhone 13 128 Go')));

    const source = join(checkout, 'server/src/cli/analyse.ts');
    writeFileSync(source, readFileSync(source, 'utf8').replace('Usage:', 'Edited:'));
    expect(await analyseAtOnce('--help')).toEqual(Array(3).fill(expect.stringMatching(/^Edited:/)));
    await git('restore', source);
    expect(await analyseAtOnce('--help')).toEqual(Array(3).fill(expect.stringMatching(/^Usage:/)));
  });

  it('builds the web app at its first start only', async () => {
    const [command, ...args] = JSON.parse(await npm('pkg', 'get', 'scripts.start')).split(' ');
    for (const builds of [true, false]) {
      const server = startProcess(command, args, { cwd: checkout, env: SERVER_ENV });
      await expectWebAppAndApi(await server.url(WEB_BUILD_MS));
      server.child.kill('SIGTERM');
      const { code, output } = await server.ended;
      expect({ code, builds: output.includes('Building the web app') }).toEqual({ code: 0, builds });
    }
    expect(await git('status', '--short')).toBe('');
  });

  it('checks and formats each commit once its hooks are installed', async () => {
    await npm('run', 'prepare');
    async function commit(message, source) {
      writeFileSync(join(checkout, 'server/src/added.ts'), source);
      await git('add', '.');
      return git('commit', '--message', message).then(
        () => git('show', 'HEAD:server/src/added.ts'),
        refusal => refusal.stderr
      );
    }

    expect(await commit('feat: add a log', 'console.log(1);')).toContain('no-console');
    expect(await commit('Added a name', 'export const name = "a"')).toContain('type may not be empty');
    expect(await commit('feat: add a name', 'export const name = "a"')).toBe("export const name = 'a';");
  });
});

describe.each([
  ['a tarball', async () => join(checkout, await npm('pack'))],
  ['a git URL', () => `git+${pathToFileURL(checkout)}`],
])('the package, installed in an empty folder from %s', (name, source) => {
  const folder = join(scratch, name);
  const command = join(folder, 'node_modules/.bin/secondhand-ad-analyser');

  beforeAll(async () => {
    mkdirSync(folder);
    await run(folder, 'npm', ['install', '--prefix=.', '--prefer-offline', '--no-audit', await source()]);
  });

  it('serves the web app and the API, and keeps its data where it was started', async () => {
    await expectWebAppAndApi(await startProcess(command, ['serve'], { cwd: folder, env: SERVER_ENV }).url());
    expect(existsSync(join(folder, 'data/database'))).toBe(true);
  });

  it('analyses a text file', async () => {
    expect(await run(folder, command, ['analyse', '../ad.txt', 'delivery', '--locale', 'en'])).toContain('Asked: €320');
  });

  it('reads the text of a screenshot and the link in a QR code', async () => {
    writeFileSync(join(folder, 'ad.png'), await screenshot(PHONE_AD));
    writeFileSync(join(folder, 'code.png'), await qrImage('https://leboncoin-paiement.example/payer'));
    const given = { buyingMethod: 'delivery', screenshots: ['ad.png'], sellerEntries: [{ images: ['code.png'] }] };

    expect(JSON.parse(await run(folder, command, ['analyse', '--jsonl'], JSON.stringify(given)))).toMatchObject({
      ad: { askedPrice: 320 },
      report: { signals: expect.arrayContaining([expect.objectContaining({ quote: expect.stringContaining('leboncoin-paiement') })]) },
    });
  });
});
