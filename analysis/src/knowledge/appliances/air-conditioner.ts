import type { ProductType } from '../../types/productType.ts';
import { RATING_PLATE, RATING_PLATE_PHOTO, TRANSIT_DAMAGE } from '../common/appliance.ts';
import { AGE, INVOICE, WARRANTY } from '../common/goods.ts';
import { SEALED, named } from '../common/patterns.ts';

const SPLIT_SYSTEM = named(/\b(?:(?:mono|bi|tri|multi)?-?split|murale?|unite (?:exterieure|interieure)|gainable)\b/);

export const AIR_CONDITIONER: ProductType = {
  id: 'air-conditioner',
  category: 'appliances',
  handling: 'bulky',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "Produit-il toujours de l'air bien froid, sans fuite ni code d'erreur ?",
        en: 'Does it still blow properly cold, with no leak or error code?',
      },
    },
    {
      topic: 'accessories',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'La télécommande, la gaine et les pièces de raccordement sont-elles fournies ?',
        en: 'Are the remote, the hose and the fittings included?',
      },
    },
    INVOICE,
    WARRANTY,
  ],
  questions: [
    {
      id: 'ask-capacity',
      fr: 'Quelle est sa puissance de froid, en BTU ou en watts ?',
      en: 'What is its cooling capacity, in BTU or watts?',
      answeredBy: /\b(?:\d+ ?(?:btu|k?w|watts?)\b|btu)/,
    },
    AGE,
  ],
  onSite: [
    {
      id: 'cold',
      topic: 'working_order',
      fr: "Réglez-le au plus froid dix minutes : le compresseur doit s'enclencher et l'air sortir nettement plus froid que la pièce.",
      en: 'Set it to coldest for ten minutes: the compressor must cut in and the air come out far colder than the room.',
    },
    {
      id: 'filters',
      fr: "Retirez les filtres : ni ailettes écrasées, ni moisissure, ni trace d'huile, signe d'une fuite de gaz.",
      en: 'Take out the filters: no crushed fins, mould or oily marks, which mean a refrigerant leak.',
    },
    {
      id: 'noise',
      fr: "Écoutez-le compresseur en marche, à la distance où vous dormirez, et regardez s'il goutte.",
      en: 'Listen with the compressor running, from as far away as you will sleep, and see whether it drips.',
    },
    RATING_PLATE,
  ],
  proofs: [
    {
      id: 'proof-thermometer',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous filmer un thermomètre devant la sortie d'air, après dix minutes de marche ?",
      en: "Could you film a thermometer at the air outlet, after ten minutes' running?",
    },
    RATING_PLATE_PHOTO,
  ],
  onReceipt: [
    TRANSIT_DAMAGE,
    {
      id: 'receipt-cooling',
      topic: 'working_order',
      fr: "Laissez-le reposer debout le temps prévu par la notice, puis mesurez la température de l'air soufflé.",
      en: 'Let it stand upright for as long as the manual says, then measure the temperature of the air it blows.',
    },
  ],
  weakPoints: [
    {
      id: 'refrigerant',
      when: SPLIT_SYSTEM,
      text: {
        fr: 'Un climatiseur split doit être déposé et remis en service par un professionnel habilité.',
        en: 'A split air conditioner must be removed and recommissioned by a certified professional.',
      },
      why: {
        fr: "Mal déposé, il a perdu son gaz, et des installateurs refusent le matériel d'occasion.",
        en: 'Badly removed, it has lost its refrigerant, and some installers refuse used equipment.',
      },
      check: {
        fr: "Vérifiez que les vannes sont fermées et les raccords bouchés, et lisez la fiche d'intervention de la dépose.",
        en: "Make sure that the valves are shut and the unions capped, and read the engineer's removal record.",
      },
      ask: {
        fr: 'A-t-il été déposé par un frigoriste, avec le gaz conservé dans le groupe ?',
        en: 'Was it removed by a refrigeration engineer, with the gas kept in the outdoor unit?',
      },
      answeredBy: /\b(?:frigoriste|depose|jamais (?:installe|pose)|engineer|never installed)/,
    },
  ],
  samples: [
    "Climatiseur mobile De'Longhi Pinguino",
    'Climatiseur 9000 BTU',
    'Clim réversible split Daikin',
    'Portable air conditioner 12000 BTU',
  ],
};
