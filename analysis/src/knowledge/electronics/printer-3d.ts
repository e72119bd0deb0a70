import type { ProductType } from '../../types/productType.ts';
import { ACCESSORIES, DATED_PHOTO, INVOICE } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

const RESIN = named(/\b(?:resine|resin|sla|photon|elegoo (?:mars|saturn)|halot)\b/);

export const PRINTER_3D: ProductType = {
  id: 'printer-3d',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Termine-t-elle une impression longue sans erreur ni décalage ?',
        en: 'Does it finish a long print with no errors or layer shifts?',
      },
    },
    ACCESSORIES,
    INVOICE,
  ],
  questions: [
    {
      id: 'ask-hours',
      unless: UNUSED,
      fr: "Combien d'heures d'impression a-t-elle environ ?",
      en: 'Roughly how many hours has it printed?',
      answeredBy: /\b\d{1,5} ?(?:h|heures?|hours?|hrs|impressions|prints|bobines)\b/,
    },
    {
      id: 'ask-modified',
      unless: UNUSED,
      fr: 'A-t-elle été modifiée, côté pièces ou firmware ?',
      en: 'Has it been modified, in parts or firmware?',
      answeredBy: /\b(?:modif|origine|amelior|upgrade|klipper|firmware|stock\b)/,
    },
  ],
  onSite: [
    {
      id: 'print',
      topic: 'working_order',
      unless: RESIN,
      fr: 'Faites lancer une petite impression : la première couche doit adhérer partout, sans claquement de moteur.',
      en: 'Have a small print started: the first layer must stick everywhere, with no motor clicking.',
    },
    {
      id: 'heat',
      unless: RESIN,
      fr: 'Faites chauffer la buse et le plateau : les températures doivent se stabiliser, sans amas de plastique sur la tête.',
      en: 'Heat the nozzle and bed: the temperatures must settle, with no lump of plastic on the head.',
    },
    {
      id: 'exposure',
      when: RESIN,
      topic: 'working_order',
      fr: "Lancez le test d'exposition, bac retiré et capot fermé : ni zone noire, ni résine durcie sur l'écran.",
      en: 'Run the exposure test with the vat out and the cover on: no dark area or cured resin on the screen.',
    },
    {
      id: 'axes',
      fr: "Lancez la mise à l'origine et parcourez chaque axe : ni à-coup, ni jeu, ni grincement.",
      en: 'Home the printer and run each axis end to end: no jerks, play or squeal.',
    },
    {
      id: 'wiring',
      fr: "Suivez les câbles et les connecteurs : une gaine usée ou une prise brunie est un risque d'incendie.",
      en: 'Follow the cables and connectors: a worn sheath or browned plug is a fire risk.',
    },
  ],
  proofs: [
    {
      id: 'proof-printing',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous filmer une impression en cours et me montrer une pièce récente de près ?',
      en: 'Could you film a print in progress and show me a recent part close up?',
    },
    DATED_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-frame',
      fr: 'Retirez les cales et vérifiez que le châssis et les axes ne sont pas faussés.',
      en: 'Remove the packing and make sure that the frame and axes are not out of true.',
    },
    {
      id: 'receipt-print',
      topic: 'working_order',
      fr: 'Faites le calibrage, puis imprimez le modèle de test du fabricant.',
      en: "Calibrate it, then print the maker's test model.",
    },
  ],
  weakPoints: [
    {
      id: 'bed-cable',
      when: named(/\bbambu ?(?:lab)? a1(?! ?mini)\b/),
      text: {
        fr: 'Les premières Bambu Lab A1 ont été rappelées pour le câble du plateau chauffant.',
        en: 'Early Bambu Lab A1 printers were recalled over the heated bed cable.',
      },
      why: {
        fr: 'Un câble abîmé peut provoquer un court-circuit.',
        en: 'A damaged cable can short-circuit.',
      },
      check: {
        fr: "Comparez le câble du plateau aux photos de l'avis de rappel : il doit être renforcé, sans pli ni bosse.",
        en: 'Compare the bed cable with the photos in the recall notice: it must be reinforced, with no kink or bulge.',
      },
      ask: {
        fr: 'A-t-elle le nouveau câble de plateau, posé depuis le rappel ?',
        en: 'Does it have the new bed cable, fitted since the recall?',
      },
      answeredBy: /\b(?:rappel|recall|nouveau cable|new cable|202[5-9])/,
    },
  ],
  samples: ['Imprimante 3D Creality Ender 3 V2', 'Bambu Lab P1S', 'Imprimante 3D résine Elegoo Mars 3', 'Prusa MK4 3D printer'],
};
