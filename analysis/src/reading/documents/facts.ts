import { parseAmount } from '@analyser/contract/rules/amounts';
import { fold } from '../../text/fold.ts';
import type { ImageLine } from '../../types/image.ts';
import type { Fact, FactName } from '../../types/passage.ts';
import { cellUnder, textOf } from '../layout/blocks.ts';
import { opensWith, toKey } from '../lines.ts';
import { findDate } from './dates.ts';
import { findImei, findSerial, findVin } from './identifiers.ts';

type Reading = Pick<Fact, 'value' | 'quote'>;
type ValueFinder = (text: string) => Fact['value'] | null;
type FactReader = (rows: ImageLine[][]) => Reading | null;

/** The value follows its label, on the same row, in the cell under it or on the next row. */
const labelled =
  (label: RegExp, find: ValueFinder): FactReader =>
  rows => {
    for (const [index, cells] of rows.entries()) {
      const row = textOf(cells);
      const match = label.exec(fold(row));
      if (!match) continue;
      const beside = find(row.slice(match.index + match[0].length));
      if (beside !== null) return { value: beside, quote: row };
      const cell = cells.find(({ text }) => label.test(fold(text)));
      const under = cell && cellUnder(cell, rows.slice(index + 1, index + 4).flat());
      const below = anywhere(find)([under ? [under] : [], rows[index + 1] ?? []]);
      if (below) return { ...below, quote: `${cell?.text ?? row} ${below.quote}` };
    }
    return null;
  };

const anywhere =
  (find: ValueFinder): FactReader =>
  rows =>
    rows
      .map(textOf)
      .map(quote => ({ value: find(quote), quote }))
      .find((reading): reading is Reading => reading.value !== null) ?? null;

const firstOf =
  (...readers: FactReader[]): FactReader =>
  rows =>
    readers.reduce<Reading | null>((found, read) => found ?? read(rows), null);

const integer =
  (pattern: RegExp, max: number): ValueFinder =>
  text => {
    const value = Number(pattern.exec(toKey(text))?.[1]?.replace(/\D/g, ''));
    return value <= max ? value : null;
  };

const MAX_MILEAGE_KM = 1_500_000;
const STORAGE_SIZES_GB = [16, 32, 64, 128, 250, 256, 500, 512, 825, 1000, 2000, 4000];

/** The largest size, since "8 Go 256 Go" gives the memory too. */
function findStorage(text: string): number | null {
  const matches = toKey(text).matchAll(/(?<![\d.,])(\d{1,4}) ?([gt])[ob0]\b(?! (?:de )?ram)/g);
  const sizes = Array.from(matches, ([, size, unit]) => Number(size) * (unit === 't' ? 1000 : 1));
  return STORAGE_SIZES_GB.findLast(size => sizes.includes(size)) ?? null;
}

const AMOUNT = /(?<![\d.,])(?:\d{1,3}(?:[ .,]\d{3}){1,2}|\d{1,6})(?:[.,]\d{2}(?!\d| ?%)|(?= ?(?:€|eur)))/gi;

const findTotal = (text: string): number | null => parseAmount(toKey(text).match(AMOUNT)?.at(-1) ?? '');

function findResult(text: string): string | null {
  const key = toKey(text);
  if (/\b(?:defavorable|fail(?:ed)?)\b/.test(key)) return 'failed';
  return /\b(?:favorable|pass(?:ed)?)\b/.test(key) ? 'passed' : null;
}

const NOT_AN_ARTICLE = opensWith(
  /(?:sous-|sub)?total|tva|vat|montant|amount|net a|prix|price|p\.?u|qte|qty|quantit[ey]|remise|livraison|shipping|frais|eco|dont|ref|reference/,
  /carte bancaire|cb|especes|rendu|paye|paid|date|tel|siret|facture|invoice|ticket|designation|description|unit|capital|sas|sarl/
);

function findArticle(text: string): string | null {
  const amountAt = text.search(AMOUNT);
  const name = (amountAt < 0 ? text : text.slice(0, amountAt)).replace(/^[\s:]+/, '').trim();
  return /\p{L}{3}|\p{Lu}{2}\d/u.test(name) && !NOT_AN_ARTICLE.test(toKey(name)) ? name : null;
}

const findPricedArticle = (text: string): string | null => (text.search(AMOUNT) > 0 ? findArticle(text) : null);

/** As on a box: "iPhone 13, Midnight, 128GB". */
const findBoxedModel = (text: string): string | null => (/^\p{L}[^,]{2,40}, /u.test(text) && findStorage(text) ? text : null);

const findYear = (text: string): number | null => Number(findDate(text)?.slice(0, 4)) || null;

/** The point of a half size is often too small to be read. */
const findSize = (text: string): string | null =>
  /^[\s:]*(\d{2}(?:[.,]?5)?|X{0,3}[SL]|M)\b/.exec(text)?.[1]?.replace(/(?<=\d\d)[.,]?5/, '.5') ?? null;

/** An online order gives the article's name, perhaps on two lines, then its price. */
const readNameAbovePrice: FactReader = rows => {
  const price = rows.findIndex(cells => /^€?[\d ,.]+[.,]\d\d ?€?$/.test(textOf(cells)));
  const column = rows[price]?.[0];
  const above = rows.slice(Math.max(price - 2, 0), price).flat();
  return column ? anywhere(findArticle)([above.filter(({ left }) => Math.abs(left - column.left) < column.height)]) : null;
};

const readProduct = firstOf(
  labelled(/nom du (?:modele|produit)|(?:model|product) name/, findArticle),
  labelled(/^(?:designation|description|articles?|produits?|libelle|items?)\b(?: ?:|.*)/, findArticle),
  anywhere(findPricedArticle),
  labelled(/\b(?:designation|description|libelle)\b.*/, findArticle),
  readNameAbovePrice,
  anywhere(findBoxedModel),
  labelled(/^modele?\b(?! n)/, findArticle)
);

const readStorageOfProduct: FactReader = rows => {
  const quote = readProduct(rows)?.quote ?? '';
  const value = findStorage(quote);
  return value ? { value, quote } : null;
};

export const FACT_READERS: Partial<Record<FactName, FactReader>> = {
  product: readProduct,
  imei: anywhere(findImei),
  vin: anywhere(findVin),
  serial: labelled(/(?:numero|n[°o]\.?) (?:de )?serie|\bserial(?: (?:number|no))?|\bs\/?n\b/, findSerial),
  battery_percent: labelled(
    /capacite maxim|maximum capacity|(?:etat|sante) de la batterie|battery health|\bsoh\b/,
    integer(/\b(\d{2,3}) ?%/, 100)
  ),
  battery_cycles: labelled(/nombre de cycles|cycle count|cycles de (?:re)?charge/, integer(/^\W{0,3}(\d{1,4})$/, 9999)),
  mileage_km: firstOf(
    labelled(/kilometrage|mileage|\bodo|compteur/, integer(/(?<![\d/-])(\d{1,3}[ .,]\d{3}|\d{4,7})(?![\d/-])/, MAX_MILEAGE_KM)),
    anywhere(integer(/(?<![\d.,])(\d{1,3}[ .,]\d{3}|\d{4,7}) ?km\b(?!\/)/, MAX_MILEAGE_KM)),
    anywhere(integer(/^(\d{5,6})$/, MAX_MILEAGE_KM))
  ),
  storage_gb: firstOf(labelled(/^(?:capacite|capacity|stockage|storage)\b/, findStorage), readStorageOfProduct),
  ram_gb: labelled(/^(?:memoire(?: vive)?|memory|ram)\b/, integer(/^\W{0,3}(\d{1,3}) ?g[ob]\b/, 192)),
  size: firstOf(labelled(/\beur?(?![a-z])/, findSize), labelled(/\b(?:taille|size|pointure|fr)\b/, findSize)),
  year: labelled(/(?:1\S{0,3}|premiere) (?:immatriculation|mise en circulation)|first registration|^\(?b\b| \(?b[.)] /, findYear),
  purchase_date: firstOf(
    labelled(/date (?:d'achat|de (?:la )?(?:factur|commande|vente))|(?:invoice|order|purchase) date/, findDate),
    anywhere(findDate)
  ),
  new_price_cents: firstOf(
    labelled(/total ttc|montant ttc|net a payer|total (?:a payer|paye|paid)|grand total/, findTotal),
    labelled(/(?<!sous[- ])\btotal\b(?! ht| tva)(?=.*\d)/, findTotal),
    labelled(/(?<!sous[- ])\btotal$/, findTotal)
  ),
  inspection_date: firstOf(
    labelled(/date du controle|date de (?:la )?visite|(?:controle|effectue) le|(?:date of test|test date)/, findDate),
    labelled(/^date\b(?! d| limite)/, findDate)
  ),
  inspection_result: firstOf(labelled(/resultat|result\b/, findResult), anywhere(findResult)),
};
