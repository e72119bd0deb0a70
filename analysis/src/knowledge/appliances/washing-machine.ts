import type { ProductType } from '../../types/productType.ts';
import { LARGE_APPLIANCE_SIZE, RATING_PLATE, RATING_PLATE_PHOTO, STILL_CONNECTED, TRANSIT_DAMAGE } from '../common/appliance.ts';
import { AGE, INVOICE, REPAIRS, WARRANTY } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

export const WASHING_MACHINE: ProductType = {
  id: 'washing-machine',
  category: 'appliances',
  handling: 'installed',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 80,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "Fait-il un cycle complet, essorage compris, sans fuite ni code d'erreur ?",
        en: 'Does it finish a full cycle, spin included, with no leak or error code?',
      },
    },
    { ...INVOICE, fromEuros: 150 },
    LARGE_APPLIANCE_SIZE,
    WARRANTY,
  ],
  questions: [
    AGE,
    STILL_CONNECTED,
    REPAIRS,
    {
      id: 'ask-transit-bolts',
      fr: 'Avez-vous gardé les vis qui bloquent le tambour pour le transport ?',
      en: 'Have you kept the bolts that lock the drum for transport?',
      answeredBy: /\b(?:(?:vis|boulons?|brides?|cales?) de (?:transport|bridage|blocage)|(?:transit|transport|shipping) bolts)/,
    },
  ],
  onSite: [
    {
      id: 'spin',
      topic: 'working_order',
      fr: "Lancez un rinçage-essorage : l'eau doit arriver, se vider, et l'essorage monter en vitesse sans cogner.",
      en: 'Run a rinse and spin: it must fill, drain and reach full speed without banging.',
    },
    {
      id: 'seal',
      fr: 'Dépliez le joint de la porte sur tout son tour : ni déchirure, ni moisissure incrustée.',
      en: 'Fold back the door seal all the way round: no tears or ingrained mould.',
    },
    {
      id: 'leaks',
      fr: "Passez un essuie-tout sous la machine et autour du filtre après l'essai : il doit ressortir sec, sans rouille.",
      en: 'Wipe kitchen paper under the machine and round the filter after the test: it must come out dry, with no rust.',
    },
    {
      id: 'heating',
      fr: 'Faites démarrer un lavage à 60 °C avant votre arrivée : la porte doit être chaude, sinon la résistance est en cause.',
      en: 'Have a 60 °C wash started before you arrive: the door must feel warm, or the heater is at fault.',
    },
    RATING_PLATE,
    {
      id: 'transport',
      fr: "Videz l'eau par le filtre et bloquez le tambour avant de la transporter debout.",
      en: 'Drain it through the filter and lock the drum before carrying it upright.',
    },
  ],
  proofs: [
    {
      id: 'proof-spin',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous filmer trente secondes d'essorage à pleine vitesse, avec le son ?",
      en: 'Could you film thirty seconds of the spin at full speed, with sound?',
    },
    RATING_PLATE_PHOTO,
  ],
  onReceipt: [
    TRANSIT_DAMAGE,
    {
      id: 'receipt-first-wash',
      topic: 'working_order',
      fr: 'Retirez les vis de transport, puis surveillez un lavage à vide à 60 °C : chauffe, vidange, essorage, sol sec.',
      en: 'Remove the transit bolts, then watch an empty 60 °C wash: heating, draining, spinning and a dry floor.',
    },
  ],
  weakPoints: [
    {
      id: 'drum-bearings',
      unless: UNUSED,
      text: {
        fr: "Les roulements du tambour sont l'usure qui condamne le plus souvent un lave-linge.",
        en: 'Drum bearings are the wear that most often writes off a washing machine.',
      },
      why: {
        fr: 'Sur beaucoup de modèles, la cuve est soudée et se change en entier.',
        en: 'On many models the tub is sealed and has to be replaced whole.',
      },
      check: {
        fr: 'Tournez le tambour vide à la main, puis soulevez-le : un grondement ou un jeu par rapport à la cuve désigne les roulements.',
        en: 'Spin the empty drum by hand, then lift it: a rumble, or play against the tub, points to the bearings.',
      },
      ask: {
        fr: "Fait-il un grondement à l'essorage, ou le tambour a-t-il du jeu ?",
        en: 'Does it rumble on the spin, or is there any play in the drum?',
      },
      answeredBy: /\b(?:roulement|bruit|silencieu|bearing|nois[ey]|quiet)/,
    },
    {
      id: 'top-loader-flaps',
      when: named(/\b(?:top(?! etat)|(?:par le )?dessus)\b/),
      unless: UNUSED,
      text: {
        fr: "Sur un lave-linge à ouverture par le dessus, le verrou des portillons du tambour s'use.",
        en: 'On a top loader, the catch on the drum flaps wears.',
      },
      why: {
        fr: "S'ils s'ouvrent en marche, ils détruisent la cuve.",
        en: 'If they open mid-cycle, they destroy the tub.',
      },
      check: {
        fr: 'Fermez les portillons et appuyez dessus : ils doivent rester accrochés, sans tôle tordue.',
        en: 'Close the flaps and press on them: they must stay latched, with no bent metal.',
      },
      ask: {
        fr: 'Les portillons du tambour ferment-ils bien ?',
        en: 'Do the drum flaps latch properly?',
      },
      answeredBy: /\b(?:portillon|volets?\b|flaps?\b)/,
    },
  ],
  samples: [
    'Lave-linge Bosch Série 6 9 kg',
    'Machine à laver Samsung EcoBubble 8 kg',
    'Lave linge top Whirlpool 6 kg',
    'Miele W1 washing machine',
  ],
};
