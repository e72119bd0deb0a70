import type { ProductType } from '../../types/productType.ts';
import { AGE, INVOICE, RECALL_SEARCH } from '../common/goods.ts';
import { UNUSED, named } from '../common/patterns.ts';

export const PRAM: ProductType = {
  id: 'pram',
  category: 'other',
  handling: 'bulky',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 250,
      unless: UNUSED,
      checkableOnSite: true,
      ask: {
        fr: 'Le pliage, le frein et le harnais fonctionnent-ils parfaitement ?',
        en: 'Do the fold, the brake and the harness all work perfectly?',
      },
    },
    {
      topic: 'accessories',
      checkableOnSite: true,
      ask: {
        fr: 'Quels éléments sont fournis : nacelle, adaptateurs, habillage de pluie ?',
        en: 'Which parts are included: carrycot, adapters, rain cover?',
      },
    },
    { ...INVOICE, fromEuros: 200 },
  ],
  questions: [
    AGE,
    {
      id: 'ask-fabric',
      unless: UNUSED,
      fr: 'Les tissus ont-ils des taches, des moisissures ou une décoloration ?',
      en: 'Does the fabric have any stains, mould or fading?',
      answeredBy: /\b(?:tache|moisi|decolor|lave|nettoye|(?<!mains? )propre|stain|mould|fad(?:ed|ing)|washed|clean)/,
    },
  ],
  onSite: [
    {
      id: 'fold',
      topic: 'working_order',
      fr: 'Pliez-la et dépliez-la vous-même, puis appuyez sur le guidon : elle doit rester verrouillée.',
      en: 'Fold and unfold it yourself, then lean on the handle: it must stay locked.',
    },
    {
      id: 'brake',
      fr: 'Serrez le frein et poussez, puis faites-la rouler chargée : elle doit se bloquer net, puis aller droit.',
      en: 'Set the brake and push, then roll it loaded: it must hold firmly, then run straight.',
    },
    {
      id: 'harness',
      fr: "Bouclez le harnais et tirez fort sur chaque sangle : rien ne doit glisser, s'ouvrir ou s'effilocher.",
      en: 'Buckle the harness and pull hard on each strap: nothing should slip, open or fray.',
    },
    {
      id: 'chassis',
      fr: 'Soulevez les tissus : ni moisissure, ni rivet manquant, ni articulation fendue.',
      en: 'Lift the fabric: no mould, missing rivet or cracked joint.',
    },
    RECALL_SEARCH,
  ],
  proofs: [
    {
      id: 'proof-fold',
      topic: 'working_order',
      fr: 'Pouvez-vous filmer le pliage, le dépliage et le frein ?',
      en: 'Could you film the folding, unfolding and the brake?',
    },
    {
      id: 'proof-wheels',
      fr: "Pouvez-vous photographier les roues, le harnais et l'étiquette du châssis ?",
      en: 'Could you photograph the wheels, the harness and the label on the chassis?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-locks',
      topic: 'working_order',
      fr: "Montez chaque élément et éprouvez les verrous, le frein et le harnais avant d'y installer un enfant.",
      en: 'Fit each part and test the locks, brake and harness before putting a child in.',
    },
    {
      id: 'receipt-parts',
      topic: 'accessories',
      fr: "Comptez les adaptateurs et les accessoires d'après les photos de l'annonce.",
      en: "Count the adapters and accessories against the ad's photos.",
    },
  ],
  weakPoints: [
    {
      id: 'yoyo-copies',
      when: named(/\byoyo ?[23+]?\b/),
      text: {
        fr: 'La Yoyo a de nombreuses imitations, parfois habillées de tissus de la marque.',
        en: "The Yoyo has many imitations, sometimes dressed in the brand's fabrics.",
      },
      why: {
        fr: "Leur châssis n'a pas passé les mêmes essais de sécurité.",
        en: 'Their frames have not been through the same safety tests.',
      },
      check: {
        fr: "Cherchez le nom Babyzen ou Stokke et l'étiquette du numéro de série sur le châssis lui-même.",
        en: 'Look for the Babyzen or Stokke name and the serial number label on the frame itself.',
      },
      ask: {
        fr: 'Pouvez-vous photographier le numéro de série du châssis ?',
        en: 'Could you photograph the serial number on the frame?',
      },
      answeredBy: /\b(?:numero de serie|facture|serial|receipt)/,
    },
  ],
  samples: ['Poussette Babyzen Yoyo 2', 'Poussette trio Cybex Balios S', 'Bugaboo Fox 3 pram', 'Poussette canne Chicco'],
};
