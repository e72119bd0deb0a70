import type { ImageReading } from '@analyser/contract/schemas/entry';
import type { FactName } from '../../types/passage.ts';

export interface DocumentKind {
  kind: ImageReading['kind'];
  /** The line that says what the document is. */
  heading: RegExp;
  /** All must be found too: naming a document is not showing it. */
  marks: RegExp[];
  facts: FactName[];
}

const INVOICE_HEADING =
  /\b(?:facture|invoice|receipt|ticket(?: de caisse)?|recu|bon de commande|commande n|confirmation de commande|order (?:number|no|confirmation)|total ttc|tva)\b/;
/** An estimate has totals too, but shows neither a purchase nor work done. */
const NOT_AN_ESTIMATE = /(?:^|\n)(?:facture|invoice)\b|^(?!(?:.*\n)*(?:devis|quotation|estimate)\b)/;
const INVOICE_MARKS = [NOT_AN_ESTIMATE, /\b(?:total|ttc|tva|vat|montant|net a payer|amount)\b/, /\d[.,]\d{2}\b|\d ?(?:€|eur)/];

/** The first kind that fits wins, so those whose text may mention another come first. All patterns read folded text. */
export const DOCUMENT_KINDS: DocumentKind[] = [
  {
    kind: 'inspection',
    heading: /controle technique|proces[- ]verbal|\bmot test|inspection report/,
    marks: [/defaillances?|resultat|favorable|nature du controle|test result/],
    facts: ['inspection_result', 'inspection_date', 'mileage_km', 'vin'],
  },
  {
    kind: 'registration',
    heading: /certificat d.? ?immatriculation|registration certificate/,
    marks: [/\b[cdfjp]\. ?[123]\b|date de (?:1|premiere)|communaute europeenne|republique francaise|first registration/],
    facts: ['vin', 'year'],
  },
  // A workshop's invoice: its date and total are not those of the purchase.
  {
    kind: 'invoice',
    heading: INVOICE_HEADING,
    marks: [...INVOICE_MARKS, /main[- ]d.(?:oe|œ)uvre|\b(?:vidange|revision|labour|courroie|plaquettes)\b|^(?:remplacement|reparation)\b/m],
    facts: ['mileage_km', 'vin', 'imei', 'serial'],
  },
  {
    kind: 'invoice',
    heading: INVOICE_HEADING,
    marks: INVOICE_MARKS,
    facts: ['product', 'purchase_date', 'new_price_cents', 'imei', 'serial', 'vin', 'storage_gb'],
  },
  {
    kind: 'battery',
    heading:
      /(?:etat|sante) de (?:sante de )?la batterie|battery (?:health|report)|capacite maxim|maximum capacity|nombre de cycles|cycle count/,
    marks: [/batter|cycle/, /\d ?%|cycle|normal/],
    facts: ['battery_percent', 'battery_cycles', 'serial'],
  },
  {
    kind: 'label',
    heading:
      /\b[il1]me[il1]|(?:numero|n[°o]) de serie|\bserial\b|\bs\/?n\b|nom du (?:modele|produit)|model name|\bvin\b|a propos d[eu] (?:ce mac|telephone)/,
    marks: [/\d/],
    facts: ['product', 'imei', 'serial', 'vin', 'storage_gb', 'ram_gb'],
  },
  {
    kind: 'odometer',
    heading: /^(?:\S{1,12} ){0,2}(?:\d{1,3}[ .,]\d{3}|\d{4,6}) ?km(?!\/)\b(?: \S{1,8}){0,3}$|\bodo\b|^\d{5,6}$/,
    marks: [/(?<![a-z])km\b|\bodo\b/],
    facts: ['mileage_km'],
  },
  {
    kind: 'label',
    heading: /\bmade in\b|\bfabrique (?:en|au)\b|\d ?% ?(?:cott?on|polyester|laine|wool)|^(?:taille|size|pointure)\b|\beur? ?\d{2}\b/,
    marks: [],
    facts: ['size', 'serial'],
  },
];
