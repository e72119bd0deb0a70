import { z } from 'zod';
import { PRODUCT_TYPES } from '../productTypes.ts';
import { labelOf, parseAlias } from './aliases.ts';
import { BRANDS } from './brands.ts';
import { FEATURES } from './features.ts';
import { KINDS, KINDS_BY_ID } from './kinds.ts';
import { MODELS } from './models.ts';
import { REFERENCE_DATE, SECTORS } from './sectors.ts';
import { numberCell, readTable, referenceCell } from './table.ts';

const repeated = ids => ids.filter((id, index) => ids.indexOf(id) !== index);

describe('the goods catalogue', () => {
  it('covers what sells secondhand', () => {
    expect(MODELS.length).toBeGreaterThanOrEqual(2500);
    expect(BRANDS.size).toBeGreaterThanOrEqual(2000);
    expect(KINDS.length).toBeGreaterThanOrEqual(700);
  });

  it('lists each kind and model once', () => {
    expect(repeated([...KINDS, ...MODELS].map(({ id }) => id))).toEqual([]);
  });

  it('maps kinds to product types of their own category', () => {
    const types = PRODUCT_TYPES.map(({ category, id }) => `${category}/${id}`);
    expect(KINDS.filter(({ sector, typeId }) => typeId && !types.includes(`${sector.category}/${typeId}`))).toEqual([]);
  });

  it('refers only to kinds and sectors that exist', () => {
    expect([...SECTORS.values()].filter(({ usualKindId }) => usualKindId && !KINDS_BY_ID.has(usualKindId))).toEqual([]);
    expect(FEATURES.flatMap(({ appliesTo }) => appliesTo).filter(id => !SECTORS.has(id) && !KINDS_BY_ID.has(id))).toEqual([]);
  });

  it('holds no model released after its prices were set', () => {
    expect(MODELS.filter(({ released }) => released > parseInt(REFERENCE_DATE) + 1).map(({ id }) => id)).toEqual([]);
  });

  it('keeps used prices in proportion to new ones, collectables aside', () => {
    const odd = MODELS.filter(
      ({ collectable, usedPrice, newPrice }) => !collectable && (usedPrice > 1.1 * newPrice || usedPrice < 0.03 * newPrice)
    );
    expect(odd.map(({ id }) => id)).toEqual([]);
  });

  it('leaves no notation in a label', () => {
    const labels = [...MODELS.map(({ label }) => label), ...KINDS.flatMap(({ label }) => [label.fr, label.en]), ...BRANDS.keys()];
    expect(labels.filter(label => /[[\]{}*~]|^ | $| {2}|^$/.test(label))).toEqual([]);
  });
});

describe('the table notation', () => {
  it('expands optional words, choices and qualifiers', () => {
    expect(parseAlias('*{PlayStation/ps} 5 + [Slim]')).toEqual({
      spellings: ['PlayStation 5', 'ps 5'],
      qualifiers: [['', 'Slim']],
      famous: true,
      ambiguous: false,
    });
  });

  it('shows optional words before a name and not after it', () => {
    expect(labelOf(['[Galaxy] S8 [Plus]'])).toBe('Galaxy S8');
  });

  it.each([
    ['\n# phone\ncheap\n', 'line "cheap"'],
    ['\n# fone\n12\n', '"fone" is not in the catalogue'],
  ])('names the faulty line of %j', (table, message) => {
    expect(() => readTable(table, z.tuple([referenceCell(SECTORS)]), z.tuple([numberCell]))).toThrow(message);
  });
});
