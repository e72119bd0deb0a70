import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('main.ts', import.meta.url));
const folder = mkdtempSync(join(tmpdir(), 'analyse-'));
const analyse = (args, input?) =>
  spawnSync(process.execPath, ['--import', 'tsx', MAIN, 'analyse', ...args], {
    input,
    encoding: 'utf8',
    env: { ...process.env, LANGUAGE_MODEL_URL: '' },
  });

afterAll(() => rmSync(folder, { recursive: true }));

it('answers each case on its own line, in order, and goes on after a bad one', () => {
  const ad = { title: 'iPhone 13 128 Go', askedPrice: 249.9, description: 'Bon état.\u2028Peu servi.' };
  const cases = [
    { id: 'ad', ad, sellerEntries: [{ text: 'Envoyez un acompte par virement.' }], unknownKey: 1 },
    { id: 'link', url: 'Regarde https://www.vinted.fr/items/7100000001-pull' },
    { id: 'elsewhere', url: 'https://example.com/1' },
    { id: 'long', pastedText: 'a'.repeat(50_001) },
    { id: 'lost', page: join(folder, 'missing.html') },
  ].map(given => JSON.stringify({ buyingMethod: 'pickup', ...given }));
  const { status, stdout } = analyse(['--jsonl'], ['{broken', '', ...cases].join('\r\n'));
  expect(status).toBe(0);
  expect(
    stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line))
  ).toMatchObject([
    { id: null, error: 'invalid_json' },
    {
      id: 'ad',
      ad: { askedPrice: 249.9, category: 'electronics', fetchStatus: 'fetched' },
      report: {
        verdict: 'pass',
        signals: expect.arrayContaining([expect.objectContaining({ code: 'advance_payment', source: 'entry:1' })]),
      },
    },
    { id: 'link', ad: { marketplace: 'vinted', externalId: '7100000001', fetchStatus: 'failed' }, report: null },
    { id: 'elsewhere', error: 'unsupported_site' },
    { id: 'long', error: 'invalid_case', message: expect.stringContaining('pastedText') },
    { id: 'lost', error: 'unreadable_file' },
  ]);
});

it('prints a readable report for a text file', () => {
  const file = join(folder, 'ad.txt');
  writeFileSync(file, 'Lave-linge Bosch 8 kg\n150 €\nFonctionne très bien, hublot fissuré.');
  const { stdout } = analyse([file, 'pickup', '--locale', 'en']);
  for (const part of ['Lave-linge Bosch 8 kg', 'Asked: €150', 'hublot fissuré', '[ ] Inspect and test', 'decision aid'])
    expect(stdout).toContain(part);
});

it('explains its usage when the method is missing', () => {
  expect(analyse(['ad.txt'])).toMatchObject({ status: 1, stderr: expect.stringContaining('pickup|delivery') });
});
