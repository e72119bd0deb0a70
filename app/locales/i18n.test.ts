import { ERROR_STATUS } from '@analyser/contract/schemas/errors';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import en from './en/common.json';
import fr from './fr/common.json';
import { preferredLocale } from './i18n';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`)
  );

const read = (...folders) =>
  folders
    .map(folder => join(__dirname, '..', folder))
    .flatMap(folder => readdirSync(folder, { recursive: true }).map(file => join(folder, file)))
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .map(file => readFileSync(file, 'utf8'))
    .join('\n');

test('both languages have the same keys and placeholders', () => {
  const shape = texts => Object.fromEntries(flatten(texts).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort()]));
  expect(shape(fr)).toStrictEqual(shape(en));
});

test('every refusal of the server has its words', () => {
  expect(Object.keys(en.errors)).toEqual(expect.arrayContaining(Object.keys(ERROR_STATUS)));
});

test('every key is used, as written or built from a value that the code knows', () => {
  const source = read('components', 'hooks', 'navigation', 'screens', 'utils', '../contract/src/schemas');
  const templates = [...source.matchAll(/\bt\(`([\w.]+)\$\{.*?}([\w.]*)`/g)].map(([, start, end]) => new RegExp(`^${start}(\\w+)${end}$`));
  const isKnown = value => value && new RegExp(`'${value}'|\\b${value}: \\d`).test(source);
  const isUsed = key => source.includes(`'${key}'`) || templates.some(template => isKnown(template.exec(key)?.[1]));
  const keys = flatten(en).map(([key]) => key.replace(/_(one|other)$/, ''));
  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});

test('the first device language that the app speaks wins, else English', () => {
  expect(preferredLocale(['de', 'fr', 'en'])).toBe('fr');
  expect(preferredLocale(['de', null])).toBe('en');
});
