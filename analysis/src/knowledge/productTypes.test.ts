import { readdirSync } from 'node:fs';
import { categorySchema } from '@analyser/contract/schemas/enums';
import { PRODUCT_TYPES, productTypeFor } from './productTypes.ts';

const LONGEST_LINE = 150;

const checksOf = type => [...type.questions, ...type.onSite, ...type.proofs, ...type.onReceipt];
const asksOf = type => [...[...type.keyFacts, ...type.weakPoints].map(({ ask }) => ask), ...type.questions, ...type.proofs];
const statementsOf = type => [...type.onSite, ...type.onReceipt, ...type.weakPoints.flatMap(({ text, why, check }) => [text, why, check])];
const inBothLanguages = lines => lines.flatMap(({ fr, en }) => [fr, en]);
const sentencesOf = type => inBothLanguages([...asksOf(type), ...statementsOf(type)]);
const repeats = values => values.filter((value, index) => values.indexOf(value) !== index);

/** What `find` objects to in any type, each with the type's name. */
const offenders = find => PRODUCT_TYPES.flatMap(type => find(type).map(found => `${type.category}/${type.id}: ${found}`));

describe('productTypeFor', () => {
  it('finds a type by its id', () => {
    expect(productTypeFor('electronics', 'iphone').id).toBe('iphone');
  });

  it.each(categorySchema.options)('gives an unknown product in %s its general checks', category => {
    expect(productTypeFor(category, null)).toMatchObject({ id: 'general', category });
    expect(productTypeFor(category, 'spaceship')).toMatchObject({ id: 'general', category });
  });

  it('follows the category when the type belongs to another', () => {
    expect(productTypeFor('fashion', 'iphone')).toMatchObject({ id: 'general', category: 'fashion' });
  });
});

describe('the registry', () => {
  it.each(categorySchema.options)('holds one type for each file in %s, under its name (npm run registry)', category => {
    const files = readdirSync(new URL(category, import.meta.url)).filter(name => !name.endsWith('.test.ts'));
    const registered = PRODUCT_TYPES.filter(type => type.category === category).map(({ id }) => `${id}.ts`);
    expect(registered.sort()).toEqual(files.sort());
  });

  it('covers at least 60 types and 150 weak points', () => {
    const weakPoints = new Set(PRODUCT_TYPES.flatMap(type => type.weakPoints.map(({ text }) => text.en)));
    expect(PRODUCT_TYPES.length).toBeGreaterThanOrEqual(60);
    expect(weakPoints.size).toBeGreaterThanOrEqual(150);
  });
});

describe('every product type', () => {
  it.each([
    ['keyFacts', 2, 6],
    ['questions', 2, 4],
    ['onSite', 4, 6],
    ['proofs', 2, 3],
    ['onReceipt', 2, 4],
    ['samples', 4, Infinity],
  ])('has %s numbering from %d to %d', (list, fewest, most) => {
    expect(offenders(type => [type[list].length].filter(count => count < fewest || count > most))).toEqual([]);
  });

  it('uses each id, key fact and sentence once', () => {
    expect(offenders(type => repeats(checksOf(type).map(({ id }) => id)))).toEqual([]);
    expect(offenders(type => repeats(type.weakPoints.map(({ id }) => id)))).toEqual([]);
    expect(offenders(type => repeats(type.keyFacts.map(({ topic }) => topic)))).toEqual([]);
    expect(offenders(type => repeats(sentencesOf(type)))).toEqual([]);
  });

  it('lets at most three facts hold the verdict, and only ones that sellers state unprompted', () => {
    const blocking = type => type.keyFacts.filter(fact => fact.blocksFromEuros !== undefined).map(({ topic }) => topic);
    const seldomStated = ['serial_number', 'warranty', 'accessories'];
    expect(offenders(type => blocking(type).slice(3))).toEqual([]);
    expect(offenders(type => blocking(type).filter(topic => seldomStated.includes(topic)))).toEqual([]);
  });

  it('puts questions to the seller and whole sentences to the buyer, in both languages', () => {
    expect(offenders(type => inBothLanguages(asksOf(type)).filter(line => !/^\p{Lu}.+\?/u.test(line)))).toEqual([]);
    expect(offenders(type => inBothLanguages(statementsOf(type)).filter(line => !/^\p{Lu}.+\.$/u.test(line)))).toEqual([]);
  });

  it('keeps its lines short, in plain typography and free of amounts', () => {
    const isFaulty = line => line.length > LONGEST_LINE || /[€$£’«»“”\u00a0\u202f]|\beuros?\b/i.test(line);
    expect(offenders(type => sentencesOf(type).filter(isFaulty))).toEqual([]);
  });

  it('has stateless patterns that can match folded text', () => {
    const patternsOf = type =>
      [...type.keyFacts, ...checksOf(type), ...type.weakPoints].flatMap(line => [line.when, line.unless, line.answeredBy]).filter(Boolean);
    const isFaulty = pattern => pattern.flags !== '' || pattern.test('') || /(?<!\\)[A-ZÀ-ÿ]/.test(pattern.source);
    expect(offenders(type => patternsOf(type).filter(isFaulty))).toEqual([]);
  });

  it('takes no question as answered by an ad that says nothing', () => {
    const ad = 'a vendre\netat: bon etat\nje le vends car je ne m en sers plus. remise en main propre ou envoi.';
    const answered = type => [...type.questions, ...type.weakPoints].filter(({ answeredBy }) => answeredBy.test(ad));
    expect(offenders(type => answered(type).map(({ id }) => id))).toEqual([]);
  });
});
