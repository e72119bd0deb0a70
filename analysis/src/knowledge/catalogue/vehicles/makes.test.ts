import { isCarKind } from './kinds.ts';
import { VEHICLE_MAKES, VEHICLE_REFERENCE_YEAR } from './makes.ts';
import { parseTable } from './parseTable.ts';

const models = [...VEHICLE_MAKES.values()].flatMap(make => make.models).flatMap(model => [model, ...model.versions]);
const generations = models.flatMap(model => model.generations.map(generation => ({ ...generation, name: model.name, kind: model.kind })));
const cars = generations.filter(({ kind }) => isCarKind(kind));

describe('the vehicle tables', () => {
  test('cover the cars and two-wheelers sold in France', () => {
    expect(cars.length).toBeGreaterThanOrEqual(700);
    expect(models.filter(({ kind }) => ['motorbike', 'cruiser', 'scooter', 'quad'].includes(kind)).length).toBeGreaterThanOrEqual(250);
  });

  test('give each name to one model of a make', () => {
    const names = [...VEHICLE_MAKES.values()].flatMap(make =>
      make.models.flatMap(model => [...new Set(model.aliases.map(alias => `${make.name} ${alias.toLowerCase().replace(/[ -]/g, '')}`))])
    );
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });

  test('list generations in order, none in the future', () => {
    const disordered = models.filter(model => {
      const years = model.generations.flatMap(({ fromYear, toYear }) => [fromYear, toYear ?? VEHICLE_REFERENCE_YEAR]);
      return years.some((year, index) => year < (years[index - 1] ?? 1945) || year > VEHICLE_REFERENCE_YEAR);
    });
    expect(disordered).toEqual([]);
  });

  test('price each car in proportion to its power', () => {
    expect(cars.filter(({ price, powerHp, collectable }) => !collectable && (price / powerHp < 90 || price / powerHp > 480))).toEqual([]);
  });

  test('price other vehicles within reason', () => {
    expect(generations.filter(({ kind, price }) => !isCarKind(kind) && (price < 500 || price > 90_000))).toEqual([]);
  });
});

describe('parseTable', () => {
  test('ends a generation where the next begins, and files a version under its model', () => {
    const [make] = parseTable(
      '# Acme, akme\nBolt*, b1 | city | I/X1 2000 60hp 9000 | 2010 70hp 12000\n+ GT | sports | 2002-2004 120hp =15000'
    );
    expect(make.models).toMatchObject([
      {
        aliases: ['Bolt', 'b1'],
        unmistakable: true,
        generations: [{ codes: ['I', 'X1'], toYear: 2010 }, { toYear: null }],
        versions: [{ name: 'Bolt GT', generations: [{ price: 15_000, collectable: true }] }],
      },
    ]);
  });

  test('makes a model of each name that shares a line', () => {
    const [make] = parseTable('# Acme | scooter | 0.7\nBolt*, b1 / Nut | scooter | 2000 9hp 125cc 3000');
    expect(make).toMatchObject({
      priceLevel: 0.7,
      models: [
        { aliases: ['Bolt', 'b1'], unmistakable: true },
        { name: 'Nut', unmistakable: false, generations: [{ displacementCc: 125, price: 3000 }] },
      ],
    });
  });

  test.each([
    ['Bolt | rocket | 2000 60hp 9000', 'Unknown vehicle kind'],
    ['Bolt | city | 2000 9000', 'Malformed vehicle generation'],
    ['Bolt | city', 'No generation'],
  ])('refuses %s', (line, message) => {
    expect(() => parseTable(`# Acme\n${line}`)).toThrow(message);
  });
});
