import type { ProductType } from '../../types/productType.ts';
import { AGE, INVOICE, RECALL_SEARCH } from '../common/goods.ts';
import { UNUSED } from '../common/patterns.ts';

export const CHILD_SEAT: ProductType = {
  id: 'child-seat',
  category: 'other',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'accident_free',
      blocksFromEuros: 0,
      unless: UNUSED,
      checkableOnSite: false,
      ask: {
        fr: 'Le siège a-t-il déjà subi un accident, même léger, ou une chute ?',
        en: 'Has the seat ever been in a crash, even a minor one, or been dropped?',
      },
    },
    {
      topic: 'accessories',
      checkableOnSite: true,
      ask: {
        fr: 'La notice, le réducteur et toutes les pièces de fixation sont-ils fournis ?',
        en: 'Are the manual, any insert and all the fittings included?',
      },
    },
    INVOICE,
  ],
  questions: [
    AGE,
    {
      id: 'ask-standard',
      fr: "L'étiquette orange indique-t-elle la norme R129 (i-Size) ou R44 ?",
      en: 'Does the orange label say R129 (i-Size) or R44?',
      answeredBy: /\b(?:r ?129|r ?44|i-? ?size)/,
    },
  ],
  onSite: [
    {
      id: 'label',
      fr: "Lisez l'étiquette d'homologation (R129, ou R44 plus ancienne) et sa plage de taille ou de poids ; sans étiquette, renoncez.",
      en: 'Read the approval label (R129, or the older R44) and its height or weight range; with no label, walk away.',
    },
    {
      id: 'shell',
      topic: 'accident_free',
      fr: 'Retirez la housse : ni fissure, ni plastique blanchi, ni polystyrène écrasé. Un choc peut aussi ne laisser aucune trace.',
      en: 'Take off the cover: no cracks, whitened plastic or crushed foam. A crash can also leave no mark at all.',
    },
    {
      id: 'straps',
      fr: "Tirez fort sur le harnais bouclé ou sur les guides de ceinture : rien ne doit se détendre ni s'effilocher.",
      en: 'Pull hard on the buckled harness or the belt guides: nothing should slacken or fray.',
    },
    {
      id: 'fit',
      fr: 'Installez-le dans votre voiture : il ne doit presque pas bouger, et les témoins Isofix éventuels passent au vert.',
      en: 'Fit it in your own car: it must barely move, and any Isofix indicators must turn green.',
    },
    {
      id: 'date',
      fr: "Cherchez la date de fabrication sous la coque et comparez-la à la durée d'usage donnée par la notice.",
      en: 'Find the date of manufacture under the shell and compare it with the service life in the manual.',
    },
    RECALL_SEARCH,
  ],
  proofs: [
    {
      id: 'proof-label',
      fr: "Pouvez-vous photographier l'étiquette d'homologation et la date de fabrication ?",
      en: 'Could you photograph the approval label and the date of manufacture?',
    },
    {
      id: 'proof-shell',
      topic: 'accident_free',
      fr: 'Pouvez-vous photographier la coque sans sa housse, de face et de dos ?',
      en: 'Could you photograph the shell without its cover, front and back?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-shell',
      topic: 'accident_free',
      fr: "Déhoussez le siège et inspectez la coque : ne l'utilisez pas si elle est marquée ou si le carton est écrasé.",
      en: 'Strip the cover and inspect the shell: do not use the seat if it is marked or the box was crushed.',
    },
    {
      id: 'receipt-fit',
      fr: 'Fixez-le dans votre voiture en suivant la notice et éprouvez chaque verrouillage.',
      en: 'Secure it in your car by the manual and test every latch.',
    },
  ],
  weakPoints: [],
  samples: ['Siège auto Cybex Sirona i-Size', 'Siège auto Bébé Confort Isofix', 'Cosy Maxi-Cosi Pebble', 'Britax Römer Dualfix car seat'],
};
