import { fold } from '../../text/fold.ts';
import type { AdFields } from '../../types/ad.ts';
import { tokenise } from './PhraseIndex.ts';
import { withoutMileage } from './readMileage.ts';

/** A vehicle's facts come early; the rest of a long description is lists of options and search keywords. */
const DESCRIPTION_READ = 2000;
const TITLE_READ = 200;
/** An accented "e" that went through the wrong decoder once or twice, as in "CitroÃ«n". */
const GARBLED_E = /Ã\S{0,3}[©¨«ª]/g;

const LABELS = {
  make: /^(marque|make|brand|constructeur)$/,
  model: /^(modele|model)$/,
  version: /^(finition|version|trim)/,
  body: /^(type de vehicule|type|carrosserie|body( type| style)?|vehicle type)$/,
  registration: /mise en circulation|^(date of )?first regist|^registration date/,
  year: /^(annee([ -]modele)?|millesime|(model )?year)$/,
  mileage: /^(kilometrage|kilometres?|km|mileage|odometer|compteur)\b/,
  fuel: /^(carburant|energie|type de carburant|fuel( type)?)$/,
  gearbox: /^(boite( de vitesses?)?|transmission|gearbox)$/,
  fiscalPower: /fiscal|^tax horsepower/,
  power: /^(puissance( din| moteur| reelle)?|(engine |horse)?power)$/,
  displacement: /^(cylindree|engine size|engine capacity|displacement)$/,
  /** French law asks this notice of professional sellers only. */
  sparePartsNotice: /disponibilite des pieces/,
};

type Field = keyof typeof LABELS;

const FIELDS = Object.keys(LABELS) as Field[];

/** An ad's words, folded once for all the readers. */
export interface AdText {
  title: string;
  titleTokens: string[];
  description: string;
  fields: Partial<Record<Field, string>>;
}

export function adTextOf(ad: AdFields): AdText {
  const fields: AdText['fields'] = {};
  for (const [label, value] of Object.entries(ad.attributes)) {
    const plainLabel = fold(label).replace(':', '').trim();
    const field = FIELDS.find(each => LABELS[each].test(plainLabel));
    if (field) fields[field] = fold(value.slice(0, TITLE_READ)).trim();
  }
  const title = fold((ad.title ?? ad.description ?? '').slice(0, TITLE_READ).replace(GARBLED_E, 'e'));
  return {
    title,
    titleTokens: tokenise(withoutMileage(title)),
    description: fold((ad.description ?? '').slice(0, DESCRIPTION_READ)),
    fields,
  };
}
