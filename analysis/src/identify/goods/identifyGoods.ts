import type { Category, Locale } from '@analyser/contract/schemas/enums';
import { SECTORS } from '../../knowledge/catalogue/sectors.ts';
import type { AdFields } from '../../types/ad.ts';
import type { Goods } from '../../types/goods.ts';
import type { Identity } from '../../types/identity.ts';
import { readAdWords } from './adWords.ts';
import { describeGoods } from './describeGoods.ts';
import { recognise, type Recognition } from './recognise.ts';

const BYTE = { fr: 'o', en: 'B' };

function sizeLabel({ kind, size }: Goods, locale: Locale): string {
  if (!size) return '';
  if (kind.usualSize?.unit === 'in') return ` ${size}"`;
  if (kind.usualSize?.unit !== 'gb') return '';
  return size >= 1000 ? ` ${Math.round(size / 1000)} T${BYTE[locale]}` : ` ${size} G${BYTE[locale]}`;
}

function nameOf({ kind, brand, model }: Goods, locale: Locale): string {
  const name = kind.label[locale];
  if (model) return model.label;
  if (!brand || name.includes(brand.name)) return name;
  return locale === 'fr' ? `${name} ${brand.name}` : `${brand.name} ${name.replace(/^[A-Z](?=[a-z]+\b)/, letter => letter.toLowerCase())}`;
}

/** A part or an unknown thing is filed with what it is for: "Batterie Makita", "Varoma pour Thermomix". */
function categoryOf({ item, title, clearBrand }: Recognition): Category | undefined {
  if (item && !item.kind.traits.includes('part')) return item.kind.sector.category;
  const host =
    item?.host?.kind ?? title.models[0]?.entry.kind ?? (item ? undefined : title.kinds.find(({ ambiguous }) => !ambiguous)?.entry);
  const [brandSectorId = ''] = clearBrand?.factors.keys() ?? [];
  return (host?.sector ?? SECTORS.get(brandSectorId) ?? item?.kind.sector)?.category;
}

export function identifyGoods(ad: AdFields): Identity {
  const words = readAdWords(ad);
  const recognition = recognise(words);
  const category = categoryOf(recognition) ?? ad.siteCategory ?? 'other';
  if (!recognition.item)
    return { category, typeId: null, label: null, year: null, oftenFaked: recognition.clearBrand?.oftenFaked ?? false };
  const goods = describeGoods(recognition.item, recognition, words);
  const label = (locale: Locale): string => nameOf(goods, locale) + sizeLabel(goods, locale);
  return {
    category,
    typeId: goods.kind.typeId,
    label: { fr: label('fr'), en: label('en') },
    year: goods.model ? Math.floor(goods.model.released) : null,
    oftenFaked: Boolean(goods.model?.oftenFaked || goods.brand?.oftenFaked),
    goods,
  };
}
