import { brandFactor } from '../../knowledge/catalogue/brands.ts';
import { KINDS_BY_ID } from '../../knowledge/catalogue/kinds.ts';
import type { Brand, Kind, KindTrait, Model } from '../../types/goods.ts';
import { overlap, type Mention, type Span } from './AliasIndex.ts';
import { readSize } from './readSize.ts';
import type { Scan } from './scan.ts';
import { offerLength, subjectLength } from './splitTitle.ts';
import { isNumber } from './words.ts';

/** The thing that a text is about, and where it is named. */
export interface Item extends Span {
  kind: Kind;
  model: Model | null;
  /** For a part: what it belongs to. */
  host?: { kind: Kind; usedPrice: number };
}

/** After these, a part is being described and not sold: "iPhone 12 battery health". */
const DESCRIBING = new Set('health life replaced cracked broken new included inclus incluse offert offerte'.split(' '));

const HOUSEHOLD_SECTOR_IDS = ['home', 'tool', 'garden'];
const SPARE_PART = KINDS_BY_ID.get('spare-part');

const is = (kind: Kind, trait: KindTrait): boolean => kind.traits.includes(trait);

export const isAccessory = (kind: Kind): boolean => is(kind, 'accessory') || is(kind, 'part');

/** Of the kinds that one word can mean ("casque"), the one that the rest of the text points to. */
function chooseMeaning(meanings: Mention<Kind>[], { words, kinds, models }: Scan, brands: Brand[]): Mention<Kind> | undefined {
  const usual = meanings.find(({ ambiguous }) => !ambiguous);
  if (usual && meanings.length === 1) return usual;
  const ranked = usual ? [usual, ...meanings] : meanings;
  const others = kinds.filter(kind => !meanings.includes(kind) && !kind.ambiguous).map(({ entry }) => entry);
  const neighbours = [...models.map(({ entry }) => entry.kind), ...others];
  const byNeighbour = ranked.find(({ entry }) => neighbours.some(({ sector }) => sector === entry.sector));
  if (byNeighbour || (usual && is(usual.entry, 'part') && neighbours.length > 0)) return byNeighbour ?? usual;
  const bySpeciality = ranked.find(({ entry }) => brands.some(({ specialities }) => specialities.has(entry)));
  const byBrand = bySpeciality ?? ranked.find(({ entry }) => brands.some(brand => brandFactor(brand, entry)));
  return byBrand ?? ranked.find(({ entry }) => readSize(entry, words.join(' '))) ?? usual;
}

function settleMeanings(text: Scan, brands: Brand[]): Mention<Kind>[] {
  const starts = [...new Set(text.kinds.map(({ start }) => start))];
  const meaningsAt = (position: number): Mention<Kind>[] => text.kinds.filter(({ start }) => start === position);
  return starts.flatMap(start => chooseMeaning(meaningsAt(start), text, brands) ?? []);
}

/** The first kind named, unless a later one says more: "vélo" then "VTT", or anything then "Playmobil". */
function leadingKind(kinds: Mention<Kind>[]): Mention<Kind> | undefined {
  const first = kinds.find(({ entry }) => !is(entry, 'vague')) ?? kinds[0];
  if (!first) return undefined;
  const { sector } = first.entry;
  const canBeToy = sector.category !== 'fashion' && sector.id !== 'gaming' && first.entry.id !== 'empty-box';
  const toy = canBeToy ? kinds.find(({ entry }) => is(entry, 'dominant')) : undefined;
  const narrower = kinds.find(
    ({ entry }) => entry.sector === sector && !is(entry, 'general') && isAccessory(entry) === isAccessory(first.entry)
  );
  return toy ?? (is(first.entry, 'general') && narrower ? { ...narrower, start: first.start } : first);
}

/** Whether a seller could call this model by this kind's name. */
function canBe({ entry: { kind }, famous }: Mention<Model>, named: Kind): boolean {
  if (kind === named) return true;
  if (isAccessory(named) || isAccessory(kind)) return false;
  if (is(named, 'vague')) return named.sector.category !== 'fashion' || kind.sector.category !== 'fashion';
  return kind.sector === named.sector && (famous || Boolean(named.sector.looselyNamed) || is(named, 'general'));
}

/** Among the readings of the first model named, the fullest; "Malm" is a bed or a chest by the kind beside it. */
function leadingModel(models: Mention<Model>[], named: Kind | undefined): Mention<Model> | undefined {
  const [first] = models;
  const rank = ({ entry, weight }: Mention<Model>): number => (entry.broad ? weight / 2 : weight) + (entry.kind === named ? 0.5 : 0);
  const readings = models.filter(mention => first && (mention.entry.kind === first.entry.kind || overlap(mention, first)));
  return readings.toSorted((a, b) => rank(b) - rank(a))[0];
}

/** English puts the thing sold last: "iPhone 13 case", "bike helmet". */
function englishHead(item: Item, text: Scan, kinds: Mention<Kind>[]): Item | undefined {
  const { words, englishKinds, nativeKinds } = text;
  if (!item.model && item.kind.sector.id !== 'gaming' && !englishKinds.some(({ end }) => end === item.end)) return undefined;
  const isOnlyEnglish = (kind: Span): boolean => !nativeKinds.some(({ start, end }) => start === kind.start && end === kind.end);
  const head = kinds.find(kind => kind.start >= item.end && kind.start <= item.end + 1 && isOnlyEnglish(kind));
  if (!head || is(head.entry, 'vague') || is(head.entry, 'general')) return undefined;
  const isDescribed =
    words[item.end] === ',' ||
    (isAccessory(head.entry) && isNumber(words[head.end])) ||
    [head.start - 1, head.end].some(at => DESCRIBING.has(words[at] ?? ''));
  const isAnotherThing = isAccessory(head.entry) ? head.entry !== item.kind : !item.model && head.start === item.end;
  if (!isAnotherThing || isDescribed) return undefined;
  const compound = { kind: head.entry, model: null, start: item.start, end: head.end };
  return englishHead(compound, text, kinds) ?? compound;
}

/** A household word right before a machine names one of its parts: "bol Thermomix", "pompe lave-vaisselle". */
function withHost(item: Item, { models }: Scan, kinds: Mention<Kind>[]): Item {
  const model = models.find(({ end }) => end !== item.end);
  const kind = kinds.find(({ entry, end }) => end !== item.end && !is(entry, 'part') && !is(entry, 'vague'));
  const host = model?.entry ?? (kind && { kind: kind.entry, usedPrice: kind.entry.usedPrice });
  if (item.model || !host) return item;
  if (is(item.kind, 'part')) return { ...item, host };
  const isHousehold = HOUSEHOLD_SECTOR_IDS.includes(item.kind.sector.id) && !item.kind.typeId;
  const isMachine = ['electronics', 'appliances'].includes(host.kind.sector.category) && host.kind.typeId !== null;
  const follows = [model, kind].some(mention => mention && mention.start >= item.end && mention.start <= item.end + 1);
  return SPARE_PART && isHousehold && isMachine && follows ? { ...item, kind: SPARE_PART, host } : item;
}

/** Tells the item from its accessory, part, game or toy by the order of the words. */
export function findItem(text: Scan, brands: Brand[]): Item | null {
  const length = subjectLength(text.words);
  const allKinds = settleMeanings(text, brands);
  const kinds = allKinds.filter(({ start }) => start < length);
  const kind = leadingKind(kinds);
  const leads = ({ start, end }: Span): boolean =>
    !kind || (!is(kind.entry, 'dominant') && (start < kind.start || (start === kind.start && end >= kind.end)));
  const candidates = text.models.filter(mention =>
    mention.start < length
      ? leads(mention) || (kind && canBe(mention, kind.entry))
      : mention.start < offerLength(text.words) && mention.entry.kind === kind?.entry
  );
  const model = leadingModel(candidates, kind?.entry);
  const item = model
    ? { kind: model.entry.kind, model: model.entry, start: Math.min(model.start, kind?.start ?? length), end: model.end }
    : kind && { kind: kind.entry, model: null, start: kind.start, end: kind.end };
  return item ? withHost(englishHead(item, text, kinds) ?? item, text, allKinds) : null;
}
