import type { ProductType } from '../../types/productType.ts';
import { RATING_PLATE, RATING_PLATE_PHOTO } from '../common/appliance.ts';
import { ACCESSORIES, AGE, INVOICE, REPAIRS, WARRANTY, WORKING_ORDER } from '../common/goods.ts';
import { SEALED } from '../common/patterns.ts';

export const GENERAL_APPLIANCES: ProductType = {
  id: 'general',
  category: 'appliances',
  handling: 'parcel',
  keyFacts: [{ ...WORKING_ORDER, blocksFromEuros: 100 }, INVOICE, ACCESSORIES, WARRANTY],
  questions: [AGE, REPAIRS],
  onSite: [
    {
      id: 'run',
      topic: 'working_order',
      fr: "Faites tourner l'appareil quelques minutes sur chaque réglage : ni odeur de brûlé, ni bruit de frottement, ni arrêt inopiné.",
      en: 'Run the appliance for a few minutes on each setting: no burning smell, scraping noise or sudden stop.',
    },
    {
      id: 'lead',
      fr: 'Inspectez le cordon et la fiche sur toute leur longueur : ni gaine coupée, ni ruban adhésif, ni broche noircie.',
      en: 'Inspect the whole lead and the plug: no cut sheath, tape or blackened pin.',
    },
    {
      id: 'removable-parts',
      fr: 'Retirez les pièces amovibles et regardez derrière : tartre, rouille, moisissure ou plastique fendu.',
      en: 'Take out any removable parts and look behind them: limescale, rust, mould or split plastic.',
    },
    RATING_PLATE,
  ],
  proofs: [
    {
      id: 'proof-video',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous filmer l'appareil en marche, avec le son ?",
      en: 'Could you film the appliance running, with sound?',
    },
    RATING_PLATE_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-casing',
      topic: 'accessories',
      fr: "Vérifiez que la coque et le cordon sont intacts et qu'aucune pièce ne manque, avant de le brancher.",
      en: 'Make sure that the casing and lead are intact and no part is missing before plugging it in.',
    },
    {
      id: 'receipt-first-run',
      topic: 'working_order',
      fr: 'Lancez une première utilisation complète en restant à côté, pour repérer une fuite ou une surchauffe.',
      en: 'Stay beside it for one full first use, to catch a leak or overheating.',
    },
  ],
  weakPoints: [],
  samples: ['Centrale vapeur Calor Pro Express', 'Grille-pain Smeg', 'Appareil à raclette Tefal', 'Bouilloire Russell Hobbs'],
};
