import type { Category } from '@analyser/contract/schemas/enums';
import { mainSectorOf } from '../../knowledge/catalogue/brands.ts';
import type { AdFields } from '../../types/ad.ts';
import type { Identity } from '../../types/identity.ts';
import { readAdWords } from './adWords.ts';
import { describeGoods } from './describeGoods.ts';
import { labelGoods } from './labelGoods.ts';
import { recognise, type Recognition } from './recognise.ts';

/** A part or an unknown thing is filed with what it is for: "Batterie Makita", "Varoma pour Thermomix". */
function categoryOf({ item, title, clearBrand }: Recognition): Category | undefined {
  if (item && !item.kind.traits.includes('part')) return item.kind.sector.category;
  const host =
    item?.host?.kind ?? title.models[0]?.entry.kind ?? (item ? undefined : title.kinds.find(({ ambiguous }) => !ambiguous)?.entry);
  return (host?.sector ?? (clearBrand && mainSectorOf(clearBrand)) ?? item?.kind.sector)?.category;
}

export function identifyGoods(ad: AdFields): Identity {
  const words = readAdWords(ad);
  const recognition = recognise(words);
  const category = categoryOf(recognition) ?? ad.siteCategory ?? 'other';
  if (!recognition.item)
    return { category, typeId: null, label: null, year: null, oftenFaked: recognition.clearBrand?.oftenFaked ?? false };
  const goods = describeGoods(recognition.item, recognition, words);
  return {
    category,
    typeId: goods.kind.typeId,
    label: labelGoods(goods, words.title),
    year: goods.model ? Math.floor(goods.model.released) : null,
    oftenFaked: Boolean(goods.model?.oftenFaked || goods.brand?.oftenFaked),
    goods,
  };
}
