import type { Brand, Model } from '../../types/goods.ts';
import type { AdWords } from './adWords.ts';
import { findItem, isAccessory, type Item } from './findItem.ts';
import { guessKind } from './guessKind.ts';
import { scan, type Scan } from './scan.ts';
import { subjectLength } from './splitTitle.ts';

export interface Recognition {
  title: Scan;
  item: Item | null;
  /** Most trusted first. */
  brands: Brand[];
  /** The first of them whose name is not also an ordinary word. */
  clearBrand: Brand | undefined;
  newerThanKnown: boolean;
}

/** Outside fashion, only these sectors have a size such as "M". */
const FITTED_SECTOR_IDS = ['cycle', 'sport', 'motor', 'baby', 'wearable', 'music', 'tv', 'furniture'];

const NOT_IN_TITLE = { start: 0, end: 0 };

const brandsIn = ({ brands, words }: Scan): Scan['brands'] => brands.filter(({ start }) => start < subjectLength(words));

/** A garment's size outweighs a title such as "Peluche rose". */
function agreesWithFit({ kind, model }: Item, { fit }: AdWords): boolean {
  return (
    fit.length === 0 ||
    Boolean(model) ||
    kind.sector.category === 'fashion' ||
    FITTED_SECTOR_IDS.includes(kind.sector.id) ||
    fit.includes('cm')
  );
}

/** A model from the attributes or the description counts only when it narrows down what the title names. */
function narrows(model: Model, item: Item, brands: Brand[]): boolean {
  const isSameThing = model.kind === item.kind || (model.kind.sector === item.kind.sector && item.kind.traits.includes('general'));
  return isSameThing && isAccessory(model.kind) === isAccessory(item.kind) && (brands.length === 0 || brands.includes(model.brand));
}

/** Completes the title's item from the attributes, then from the description. */
function complete(titled: Item | null, ad: AdWords, brands: Brand[]): Item | null {
  if (titled?.model && !titled.model.broad) return titled;
  const others = [ad.model, ad.kind, ad.opening]
    .flatMap(words => findItem(scan(words, brands), brands) ?? [])
    .map(item => ({ ...item, ...NOT_IN_TITLE }));
  const item = [titled ?? [], others].flat().find(candidate => agreesWithFit(candidate, ad));
  if (!item) return null;
  const model = others.find(other => other.model && narrows(other.model, item, brands))?.model;
  return model ? { ...item, kind: model.kind, model } : item;
}

/** Finds the item and its brand, trusting the title first. */
export function recognise(ad: AdWords): Recognition {
  const stated = scan(ad.brand).brands.map(({ entry }) => entry);
  const title = scan(ad.title, stated);
  const brands = [...stated, ...brandsIn(title).map(({ entry }) => entry)];
  const clearBrand = stated[0] ?? title.brands.find(({ ambiguous }) => !ambiguous)?.entry;
  const titled = findItem(title, brands);
  const { outdated } = title;
  if (outdated && (!titled || (titled.kind.sector === outdated.kind.sector && !isAccessory(titled.kind)))) {
    const item = { kind: outdated.kind, model: null, ...NOT_IN_TITLE };
    return { title, item, brands: [outdated.brand], clearBrand, newerThanKnown: true };
  }
  const guessed = guessKind(
    ad,
    brands.find(brand => brand === clearBrand)
  );
  const item = complete(titled, ad, brands) ?? (guessed ? { kind: guessed, model: null, ...NOT_IN_TITLE } : null);
  const isUnbranded = brands.length === 0 && ad.brand.length === 0;
  const described = isUnbranded ? brandsIn(scan(ad.opening)).filter(({ ambiguous }) => !ambiguous) : [];
  return { title, item, brands: [...brands, ...described.map(({ entry }) => entry)], clearBrand, newerThanKnown: false };
}
