import type { ProductType } from '../../types/productType.ts';
import { ACCESSORIES, AGE, INVOICE, SAME_SERIAL, SERIAL_MATCH, SERIAL_PHOTO } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

const OFTEN_COPIED = named(/\b(?:dyson|airwrap|supersonic|airstrait|ghd|steampod)\b/);

export const HAIR_STYLER: ProductType = {
  id: 'hair-styler',
  category: 'appliances',
  handling: 'parcel',
  keyFacts: [
    { ...INVOICE, fromEuros: 60, blocksFromEuros: 180 },
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "L'appareil chauffe-t-il sur tous les réglages, sans se couper ?",
        en: 'Does it heat on every setting, without cutting out?',
      },
    },
    {
      topic: 'authenticity',
      when: OFTEN_COPIED,
      checkableOnSite: true,
      ask: {
        fr: 'Est-ce un original, enregistré auprès de la marque ?',
        en: 'Is it an original, registered with the brand?',
      },
    },
    ACCESSORIES,
  ],
  questions: [
    AGE,
    {
      id: 'ask-salon',
      unless: UNUSED,
      fr: 'A-t-il servi à la maison ou en salon, et à quelle fréquence ?',
      en: 'Was it used at home or in a salon, and how often?',
      answeredBy: /\b(?:salon|servi|utilise|used\b)/,
    },
  ],
  onSite: [
    {
      id: 'heat',
      topic: 'working_order',
      fr: 'Laissez-le cinq minutes à la chaleur maximale : ni coupure, ni voyant rouge clignotant, ni odeur de brûlé.',
      en: 'Leave it on top heat for five minutes: no cut-out, flashing red light or burning smell.',
    },
    {
      id: 'lead',
      fr: 'Inspectez le cordon à la sortie du manche, puis faites-le pivoter en marche : ni gaine fendue, ni faux contact.',
      en: 'Inspect the lead where it leaves the handle, then swivel it while on: no split sheath or loose connection.',
    },
    {
      id: 'surfaces',
      fr: "Examinez les plaques ou les embouts, et le filtre s'il y en a un : ni éclat, ni plastique fondu, ni bourre.",
      en: 'Examine the plates or attachments, and any filter: no chips, melted plastic or packed lint.',
    },
    {
      id: 'voltage',
      fr: "Lisez la tension sur l'étiquette : un modèle en 110 ou 120 V seulement ne se branche pas en France.",
      en: 'Read the voltage on the label: a model for 110 or 120 V only cannot be plugged in in France.',
    },
    SERIAL_MATCH,
  ],
  proofs: [
    {
      id: 'proof-running',
      topic: 'working_order',
      unless: SEALED,
      fr: "Pouvez-vous le filmer de l'allumage à l'arrêt, en changeant de réglage, avec le son ?",
      en: 'Could you film it from switching on to off, changing the settings, with sound?',
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-settings',
      topic: 'working_order',
      fr: "Essayez chaque réglage et chaque accessoire quelques minutes avant de l'approcher de vos cheveux.",
      en: 'Try every setting and attachment for a few minutes before putting it near your hair.',
    },
    SAME_SERIAL,
  ],
  weakPoints: [
    {
      id: 'styler-copies',
      when: OFTEN_COPIED,
      text: {
        fr: 'Les copies de cet appareil sont très répandues, souvent vendues neuves sous blister.',
        en: 'Copies of this appliance are widespread, often sold as new and sealed.',
      },
      why: {
        fr: 'Elles reprennent de vrais numéros de série, mais règlent mal leur chaleur.',
        en: 'They reuse real serial numbers, but control their heat badly.',
      },
      check: {
        fr: 'Faites confirmer par le service client de la marque que le numéro de série correspond au coloris et à la date de la facture.',
        en: "Have the brand's customer service confirm that the serial number matches the colour and the receipt's date.",
      },
      ask: {
        fr: 'Chez quel revendeur a-t-il été acheté ?',
        en: 'Which retailer was it bought from?',
      },
      answeredBy: /\b(?:darty|boulanger|fnac|sephora|(?:chez|site|boutique) (?:dyson|ghd)|dyson\.fr|bought (?:at|from))/,
    },
  ],
  samples: ['Dyson Airwrap Complete Long', 'Lisseur GHD Platinum+', 'Sèche-cheveux Dyson Supersonic', "Steampod 4 L'Oréal"],
};
