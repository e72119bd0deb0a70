import type { Brand, Goods, Kind, Model } from '../../types/goods.ts';
import type { AdWords } from './adWords.ts';
import type { Mention } from './AliasIndex.ts';
import { findItem, isAccessory, type Item } from './findItem.ts';
import { guessKind } from './guessKind.ts';
import { mendTypos } from './mendTypos.ts';
import { scan, type Scan } from './scan.ts';
import { isAside, offerLength } from './splitTitle.ts';
import { isNumber } from './words.ts';

interface TitleReading {
  title: Scan;
  item: Item | null;
  /** Most trusted first. */
  brands: Brand[];
  /** The first of them whose name is not also an ordinary word. */
  clearBrand: Brand | undefined;
}

export type Recognition = TitleReading & Pick<Goods, 'newerThanKnown' | 'predecessor'>;

/** Outside fashion, only these sectors have a size such as "M". */
const FITTED_SECTOR_IDS = ['cycle', 'sport', 'motor', 'baby', 'wearable', 'music', 'tv', 'furniture'];
/** A description names what it sells within its first words. */
const LAST_NAMING_POSITION = 9;

const NOT_IN_TITLE = { start: 0, end: 0 };

const brandsIn = ({ brands, words }: Scan): Scan['brands'] => brands.filter(({ start }) => start < offerLength(words));

/** A garment's size or a book's genre outweighs a title such as "Peluche rose" or "La Table du roi". */
function agreesWithAttributes({ entry: { sector }, start }: Mention<Kind>, { fit, hasGenre }: AdWords): boolean {
  if (hasGenre) return ['media', 'gaming', 'toy'].includes(sector.id);
  if (fit.length === 0 || fit.includes('cm') || fit.includes('pouces') || (start === 0 && fit.includes('unique'))) return true;
  return sector.category === 'fashion' || (start === 0 && FITTED_SECTOR_IDS.includes(sector.id));
}

function itemIn(text: Scan, ad: AdWords, brands: Brand[]): Item | null {
  return findItem({ ...text, kinds: text.kinds.filter(kind => agreesWithAttributes(kind, ad)) }, brands);
}

/** A model from the attributes or the description counts only when it narrows down what the title names. */
function narrows(model: Model, item: Item, brands: Brand[]): boolean {
  const isSameThing = model.kind === item.kind || (model.kind.sector === item.kind.sector && item.kind.traits.includes('general'));
  return isSameThing && isAccessory(model.kind) === isAccessory(item.kind) && (brands.length === 0 || brands.includes(model.brand));
}

/** Completes the title's item from the attributes, then from the description, then from what the brand usually sells. */
function complete(titled: Item | null, guessed: Kind | undefined, ad: AdWords, brands: Brand[]): Item | null {
  if (titled?.model && !titled.model.broad) return titled;
  const others = [ad.model, ad.kind, ad.opening]
    .flatMap(words => itemIn(scan(words, brands), ad, brands) ?? [])
    .filter(({ start }) => start <= LAST_NAMING_POSITION)
    .map(item => ({ ...item, ...NOT_IN_TITLE }));
  const named = titled ?? others.find(({ kind }) => !guessed || (kind.sector.category === guessed.sector.category && kind.typeId !== null));
  if (!named) return guessed ? { kind: guessed, model: null, ...NOT_IN_TITLE } : null;
  const model = others.find(other => other.model && narrows(other.model, named, brands))?.model;
  return model ? { ...named, kind: model.kind, model } : named;
}

function readTitle(words: string[], ad: AdWords): TitleReading {
  const stated = scan(ad.brand).brands.map(({ entry }) => entry);
  const title = scan(words, stated);
  const brands = [...stated, ...brandsIn(title).map(({ entry }) => entry)];
  const clearBrand = stated[0] ?? title.brands.find(({ ambiguous }) => !ambiguous)?.entry;
  return { title, brands, clearBrand, item: itemIn(title, ad, brands) };
}

/** English names what a thing imitates before the thing: a "Togo style sofa" is only a sofa. */
function withoutImitated(words: string[]): string[] {
  const at = words.findIndex(word => word === 'style' || word === 'inspired');
  if (at < 1) return words;
  const [before, after] = [scan(words.slice(0, at)), scan(words.slice(at + 1))];
  return before.kinds.length === 0 && after.englishKinds.length > 0 ? after.words : words;
}

/** Typos are mended only where that finds something new, since a rare word can look like a slip. */
function readTitleLeniently(ad: AdWords): TitleReading {
  const typed = readTitle(withoutImitated(ad.title), ad);
  const words = mendTypos(typed.title.words);
  if (words.every((word, at) => word === typed.title.words[at])) return typed;
  const mended = readTitle(words, ad);
  const opensTitle = mended.item?.start === 0 && typed.item?.start !== 0;
  return !typed.item || opensTitle || mended.item?.kind.sector === typed.item.kind.sector ? mended : typed;
}

/** The model that the title would name with one of its numbers a step lower. */
function predecessorIn(words: string[], ad: AdWords): Model | null {
  const readings = words.flatMap((word, at) => (isNumber(word) ? readTitle(words.with(at, String(Number(word) - 1)), ad) : []));
  return readings.find(({ title, item }) => !title.outdated && item?.model?.broad === false)?.item?.model ?? null;
}

/** Finds the item and its brand, trusting the title first. */
export function recognise(ad: AdWords): Recognition {
  const { title, brands, clearBrand, item: titled } = readTitleLeniently(ad);
  const { outdated } = title;
  if (outdated && (!titled || (titled.kind.sector === outdated.kind.sector && !isAccessory(titled.kind)))) {
    const item = { kind: outdated.kind, model: null, ...NOT_IN_TITLE };
    return { title, item, brands: [outdated.brand], clearBrand, newerThanKnown: true, predecessor: predecessorIn(title.words, ad) };
  }
  const subjectBrand = brands.find(brand => brand === clearBrand);
  const item = complete(titled, guessKind(ad, subjectBrand), ad, brands);
  const isUnbranded = brands.length === 0 && ad.brand.length === 0;
  const described = isUnbranded ? scan(ad.opening).brands.filter(({ ambiguous, start }) => !ambiguous && !isAside(ad.opening, start)) : [];
  return { title, item, brands: [...brands, ...described.map(({ entry }) => entry)], clearBrand, newerThanKnown: false, predecessor: null };
}
