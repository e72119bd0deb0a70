import fc from 'fast-check';
import { KINDS } from '../knowledge/catalogue/kinds.ts';
import { MODELS } from '../knowledge/catalogue/models.ts';
import { PRODUCT_TYPES, productTypeFor } from '../knowledge/productTypes.ts';
import { BLANK_AD } from '../types/ad.ts';
import { AliasIndex } from './goods/AliasIndex.ts';
import { keyOf } from './goods/words.ts';
import { identify } from './identify.ts';
import { modelNamedIn } from './modelNamedIn.ts';

const read = (title, fields = {}) => identify({ ...BLANK_AD, title, ...fields }, null);

describe('identify', () => {
  it("recognises every product type's samples as that type", () => {
    const missed = PRODUCT_TYPES.flatMap(type =>
      type.samples.filter(title => {
        const { category, typeId } = read(title);
        return productTypeFor(category, typeId) !== type;
      })
    );
    expect(missed).toEqual([]);
  });

  it('recognises every model from its kind and label', () => {
    const missed = MODELS.filter(model => read(`${model.kind.label.fr} ${model.label}`).goods?.model !== model);
    expect(missed.map(({ id }) => id)).toEqual([]);
  });

  it.each(['fr', 'en'])('recognises every kind from its %s label', locale => {
    expect(KINDS.filter(kind => read(kind.label[locale]).goods?.kind !== kind).map(({ label }) => label[locale])).toEqual([]);
  });

  it('has no name for two kinds, unless it is marked as ambiguous', () => {
    const { namings } = new AliasIndex(KINDS, ({ aliases }) => Object.values(aliases).flat());
    const plain = namings.filter(({ ambiguous, qualifiers }) => !ambiguous && qualifiers.length === 0);
    const owners = new Map(plain.map(({ words, entry }) => [keyOf(words), entry]));
    expect(plain.filter(({ words, entry }) => owners.get(keyOf(words)) !== entry).map(({ words }) => words.join(' '))).toEqual([]);
  });

  it.each([
    ['iphone13 pro max 256', 'Apple iPhone 13 Pro Max 256 Go'],
    ['IPHONE 13 PROMAX 1To 🔥', 'Apple iPhone 13 Pro Max 1 To'],
    ['Samsung S23+ 8/256', 'Samsung Galaxy S23 Plus 256 Go'],
    ['TM6', 'Vorwerk Thermomix TM6'],
    ['Pixel 7 à vendre', 'Google Pixel 7'],
    ['MacBook Pro M1 Pro 16 Go', 'Apple MacBook Pro M1 Pro'],
    ['Switch 2 manettes', 'Nintendo Switch'],
    ['Switch 2 + Mario Kart', 'Nintendo Switch 2'],
    ['iPhone 12 battery health 90%', 'Apple iPhone 12'],
    ['New Balance 530', 'New Balance 530'],
    ['Réfrigirateur 2 portes Beko', 'Réfrigérateur Beko'],
    ['Épilateur Braun', 'Épilateur Braun'],
    ['Baskets Shein style Samba', 'Baskets Shein'],
    ['Table Tulipe style Knoll', 'Table'],
    ['Togo style sofa', 'Canapé'],
    ['Aspirateur sans fil Dyson V8', 'Dyson V8'],
    ['Machine à café avec broyeur Delonghi Magnifica S', "De'Longhi Magnifica S"],
    ['Bambu Lab A1 mini 3D printer', 'Bambu Lab A1 mini'],
    ['Galaxy Z Flip 5G', 'Samsung Galaxy Z Flip'],
    ['Dior B30', 'Dior B30'],
    ['galaxy s8+', 'Samsung Galaxy S8 Plus'],
    ['Pull and Bear jean', 'Jean Pull&Bear'],
    ['Chest freezer 150L', 'Congélateur'],
    ['Laurastar Lift', 'Centrale vapeur Laurastar'],
    ['Selle CWD 17,5', "Selle d'équitation CWD"],
  ])('reads %j as %j', (title, label) => {
    expect(read(title).label.fr).toBe(label);
  });

  it.each([
    ['Coque iPhone 15 Pro', 'phone-case', 'electronics'],
    ['iPhone 15 Pro leather case', 'case', 'electronics'],
    ['Zelda Breath of the Wild Switch', 'nintendo-game', 'electronics'],
    ['Casque PS5', 'headphones', 'electronics'],
    ['Casque Shoei', 'motorcycle-helmet', 'other'],
    ['Bol Thermomix TM6', 'spare-part', 'appliances'],
    ['Batterie pour Dyson V10', 'battery', 'appliances'],
    ['Batterie Makita 18V', 'battery', 'other'],
    ['Aspirateur Dyson jouet', 'toy', 'other'],
  ])('tells %j from the thing that it goes with', (title, kindId, category) => {
    expect(read(title)).toMatchObject({ category, goods: { kind: { id: kindId }, model: null } });
  });

  it.each([
    'iPhone 19 Pro',
    'Samsung Galaxy S28 Ultra',
    'PS6',
    'Thermomix TM8',
    'Steam Deck 2',
    'AirPods Pro 4',
    'Canon R6 Mark IV',
    'MacBook Air M7',
    'RTX 6080',
    'Nintendo Switch 3',
  ])('does not take %j for an older model', title => {
    expect(read(title).goods).toMatchObject({ model: null, newerThanKnown: true });
  });

  it('completes a bare title from the attributes and the description', () => {
    expect(read('Téléphone', { attributes: { Marque: 'Samsung', Modèle: 'Galaxy A54' } }).label.fr).toBe('Samsung Galaxy A54');
    expect(read('MacBook Air', { description: 'Vends MacBook Air M2 très propre' }).label.fr).toBe('Apple MacBook Air M2');
    expect(read('Coque rouge', { description: 'iPhone 13 uniquement' }).goods.model).toBeNull();
  });

  it('reads only the opening of a description, however long', () => {
    const description = `${'Très bon état. '.repeat(3000)}Chêne massif Roche Bobois`;
    expect(read('Table', { description }).goods).toMatchObject({ brand: null, features: [] });
    expect(read('Table', { description: 'Chêne massif' }).goods.features).toEqual(['solid-material']);
  });

  it('trusts a garment size over a stray word', () => {
    expect(read('Peluche rose', { attributes: { Taille: 'M / 38 / 10' } }).category).toBe('fashion');
  });

  it("falls back on the site's category, and yields to the buyer's", () => {
    expect(read('Bidule', { siteCategory: 'appliances' })).toMatchObject({ category: 'appliances', label: null });
    expect(identify({ ...BLANK_AD, title: 'iPhone 13' }, 'other')).toMatchObject({ category: 'other', typeId: null, label: null });
  });

  it('reads a title the same whatever its case, accents and spacing', () => {
    const title = fc.constantFrom(...KINDS.map(({ label }) => label.fr), ...MODELS.map(({ label }) => label));
    const mangled = text => ` ${text.normalize('NFD').replace(/\p{M}/gu, '').toUpperCase().replaceAll(' ', '\u00a0 ')} `;
    fc.assert(
      fc.property(title, text => {
        expect(read(mangled(text)).label).toEqual(read(text).label);
      }),
      { seed: 1, numRuns: 300 }
    );
  });
});

describe('modelNamedIn', () => {
  it('gives one id to every spelling of a model, and another to its sibling', () => {
    expect(modelNamedIn("c'est bien un iphone13")).toEqual(modelNamedIn('APPLE IPHONE 13 128GO MINUIT'));
    expect(modelNamedIn('iPhone 13 Pro')).toEqual({ modelId: 'iphone/apple-iphone-13-pro', kindId: 'iphone' });
  });

  it.each(['Bonjour, toujours disponible', 'le Thermomix marche bien'])('finds no precise model in %j', text => {
    expect(modelNamedIn(text)).toBeNull();
  });
});
