import { fold } from '../../text/fold.ts';
import { toKey, wholly } from '../lines.ts';

export type Attribute = [label: string, value: string];

/** Rows that describe the listing and not the item: recognised, so that they stay out of the description, but not kept. */
export const LISTING_DETAIL = '';

/** The French label, then its spellings. A longer label comes before any that it starts with. */
const LABELS: [string, RegExp][] = [
  ['Marque', /marque|brand|make/],
  ['Année modèle', /annee(?:[- ]modele)?|year/],
  ['Modèle', /modele|model/],
  ['État du véhicule', /etat du vehicule/],
  ['État de la batterie', /etat de la batterie|battery health/],
  ['État', /etat|condition/],
  ["Taille d'écran", /taille d(?:e l)?'ecran|screen size/],
  ['Taille', /taille|pointure|size/],
  ['Couleur', /couleur(?: exterieure)?|(?:exterior )?colou?r/],
  ['Matière', /matiere|material/],
  ['Capacité de stockage', /capacite de stockage|stockage|storage(?: capacity)?/],
  ['Kilométrage', /kilometrage|mileage/],
  ['Carburant', /(?:type de )?carburant|energie|fuel(?: type)?/],
  ['Boîte de vitesse', /boite de vitesses?|transmission|gearbox/],
  ['Date de première mise en circulation', /(?:date de )?(?:premiere )?mise en circulat(?:ion)?/],
  ['Date de fin de validité du contrôle technique', /date de fin de validite du controle technique/],
  ['Puissance fiscale', /puissance fiscale/],
  ['Puissance DIN', /puissance din/],
  ['Finition', /finition(?: constructeur)?/],
  ['Version', /version constructeur/],
  ['Cylindrée', /cylindree/],
  ["Crit'Air", /crit'air/],
  ['Nombre de portes', /nombre de portes/],
  ['Nombre de place(s)', /nombre de place(?:s|\(s\))/],
  ['Permis', /permis/],
  ['Caractéristiques', /caracteristiques(?! ?:)/],
  ['Équipements', /equipements(?! ?:)/],
  ['Sellerie', /sellerie/],
  ['Type de véhicule', /type de vehicule/],
  ['Type de vêtement', /type de vetement/],
  ['Type', /type/],
  ['Produit', /produits?/],
  ['Univers', /univers/],
  ['Plateforme', /plateforme|platform/],
  [LISTING_DETAIL, /ajoute|uploaded|nombre de vues|vues|views|interesses?|interested|emplacement|modes de paiement|payment options/],
  [LISTING_DETAIL, /duree de disponibilite des pieces(?: detachees)?|categor(?:ie|y)/],
];

const LABEL = new RegExp(`^(?:${LABELS.map(([, spelling]) => `(${spelling.source})`).join('|')})`);
const LONGEST_LABEL = 60;

/** A known label and what follows it on the line: nothing, a colon, a tab, or a value that touches it ("MarqueZara"). */
export function readLabelled(text: string): Attribute | null {
  const match = LABEL.exec(fold(text.slice(0, LONGEST_LABEL)));
  const label = match && LABELS[match.slice(1).findIndex(Boolean)]?.[0];
  if (!match || typeof label !== 'string') return null;
  const rest = text.slice(match[0].length);
  const touches = /\p{Ll}$/u.test(match[0]) && /^[\p{Lu}\d]/u.test(rest);
  const separated = label === LISTING_DETAIL ? /^\t/.test(rest) : /^(?:\s*:|\t)/.test(rest);
  return !rest || touches || separated ? [label, rest.replace(/^[\s:]+| · (?:Interior|Couleur int).*/g, '')] : null;
}

const CONDITION = wholly(
  /neuf (?:avec|sans) etiquette|(?:tres )?bon etat|satisfaisant|certaines pieces ne fonctionnent pas/,
  /new with(?:out)? tags|very good|good|satisfactory/
);
const SIZE = /^(?:x{0,4}[sl]|m|\dxl|[wt]?\d[\d.,-]{0,4}(?: (?:ans|mois|cm|years))?|taille unique|one size)(?: ?[/|]|$)/;

const SUMMARY_PARTS: [string, RegExp][] = [
  ['Année modèle', /^(?:19|20)\d\d$/],
  ['Kilométrage', /^\d[\d ,.]{0,9}km$/],
  ['Carburant', wholly(/essence|diesel|hybride(?: rechargeable)?|electrique|gpl/)],
  ['Boîte de vitesse', wholly(/manuelle|automatique/)],
  ['État', CONDITION],
  ['Taille', SIZE],
];

export const isCondition = (key: string): boolean => CONDITION.test(key);

export const isSize = (key: string): boolean => SIZE.test(key);

/** The line under a title: "M · Très bon état · Levi's" or "Le Mans · 2021 · 62 300 km". OCR changes or loses its dots. */
export function readSummary(text: string): Attribute[] {
  const parts = text
    .split(/[·•]| [-+*:«.] |(?<=[-+*:«.·•] (?:Très bon état|Bon état|Satisfaisant|Very good|Good)) (?=\p{L})/u)
    .map(part => part.trim());
  const labels = parts.map(part => SUMMARY_PARTS.find(([, pattern]) => pattern.test(toKey(part)))?.[0]);
  const conditionAt = labels.indexOf('État');
  const isVinteds = conditionAt === 0 || (conditionAt === 1 && labels[0] === 'Taille');
  const isLeboncoins =
    labels.includes('Kilométrage') && labels.includes('Année modèle') && !/\d/.test(labels[0] ? '' : (parts[0] ?? '').replace(/\d{5}/, ''));
  if (parts.length < 2 || !(isVinteds ? parts.length <= conditionAt + 2 : isLeboncoins)) return [];
  if (isVinteds) labels[conditionAt + 1] ??= 'Marque';
  return parts.flatMap((part, index): Attribute[] => (labels[index] && part ? [[labels[index], part]] : []));
}

const VEHICLE_SENTENCES: [string, RegExp][] = [
  ['Kilométrage', /^(?:driven|a parcouru|conduite? sur) (\d.{1,16})$|^(\d.{1,16}) parcourus$/i],
  ['Boîte de vitesse', /^(automatic|manual) transmission$|^(?:transmission|boîte de vitesses?) (automatique|manuelle)$/i],
];

/** Facebook words a vehicle's attributes as short sentences. */
export const readVehicleSentence = (text: string): Attribute[] =>
  VEHICLE_SENTENCES.flatMap(([label, sentence]): Attribute[] => {
    const value = sentence.exec(text)?.slice(1).find(Boolean);
    return value ? [[label, value]] : [];
  });
