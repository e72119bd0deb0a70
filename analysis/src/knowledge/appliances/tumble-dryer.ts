import type { ProductType } from '../../types/productType.ts';
import { RATING_PLATE, RATING_PLATE_PHOTO, TRANSIT_DAMAGE } from '../common/appliance.ts';
import { AGE, DIMENSIONS, INVOICE, REPAIRS, WARRANTY } from '../common/goods.ts';
import { SEALED, UNUSED } from '../common/patterns.ts';

export const TUMBLE_DRYER: ProductType = {
  id: 'tumble-dryer',
  category: 'appliances',
  handling: 'installed',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 80,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "Le linge ressort-il sec en un seul cycle, sans code d'erreur ?",
        en: 'Does laundry come out dry in one cycle, with no error code?',
      },
    },
    { ...INVOICE, fromEuros: 150 },
    DIMENSIONS,
    WARRANTY,
  ],
  questions: [
    {
      id: 'ask-kind',
      fr: 'Est-ce un modèle à évacuation, à condensation ou à pompe à chaleur ?',
      en: 'Is it a vented, condenser or heat pump model?',
      answeredBy: /\b(?:evacuation|condens|pompe a chaleur|vented|heat.?pump)/,
    },
    AGE,
    REPAIRS,
  ],
  onSite: [
    {
      id: 'heat',
      topic: 'working_order',
      fr: "Faites tourner une serviette humide un quart d'heure : elle doit ressortir tiède, sans odeur de brûlé.",
      en: 'Tumble a damp towel for fifteen minutes: it must come out warm, with no burning smell.',
    },
    {
      id: 'drum',
      fr: 'Écoutez le tambour démarrer chargé : il doit partir seul, sans couinement ni battement.',
      en: 'Listen as the loaded drum starts: it must get going unaided, with no squeal or thump.',
    },
    {
      id: 'fluff',
      fr: "Sortez les filtres et éclairez leur logement : des peluches tassées ou roussies sont un risque d'incendie.",
      en: 'Take out the filters and light their housing: packed or scorched fluff is a fire risk.',
    },
    RATING_PLATE,
  ],
  proofs: [
    {
      id: 'proof-running',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous le filmer en marche avec du linge, puis montrer les filtres ?',
      en: 'Could you film it running with laundry in, then show the filters?',
    },
    RATING_PLATE_PHOTO,
  ],
  onReceipt: [
    TRANSIT_DAMAGE,
    {
      id: 'receipt-first-load',
      topic: 'working_order',
      fr: 'Laissez-le reposer debout le temps prévu par la notice, puis séchez une charge : elle doit être sèche en un cycle.',
      en: 'Let it stand upright for as long as the manual says, then dry a load: it must be dry in one cycle.',
    },
  ],
  weakPoints: [
    {
      id: 'heat-exchanger',
      when: /\b(?:pompe a chaleur|heat.?pump)\b/,
      unless: UNUSED,
      text: {
        fr: "L'échangeur d'un sèche-linge à pompe à chaleur se colmate de peluches.",
        en: 'The heat exchanger in a heat pump dryer clogs with fluff.',
      },
      why: {
        fr: "Les cycles s'allongent, et le nettoyer à fond demande un démontage.",
        en: 'Cycles get longer, and a thorough clean means dismantling it.',
      },
      check: {
        fr: "Ouvrez la trappe du bas, s'il y en a une : les ailettes doivent être droites et dégagées.",
        en: 'Open the bottom flap, if there is one: the fins must be straight and clear.',
      },
      ask: {
        fr: "Combien de temps dure aujourd'hui un cycle coton ?",
        en: 'How long does a cotton cycle now take?',
      },
      answeredBy: /\b(?:echangeur|condenseur (?:nettoye|propre)|seche (?:tres bien|parfaitement|en)|exchanger|dries (?:well|in))/,
    },
  ],
  samples: [
    'Sèche-linge Bosch pompe à chaleur 8 kg',
    'Sèche linge Beko à condensation',
    'Seche-linge Whirlpool 7 kg',
    'Miele T1 tumble dryer',
  ],
};
