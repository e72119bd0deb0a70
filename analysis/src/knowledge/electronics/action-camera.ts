import type { ProductType } from '../../types/productType.ts';
import { BATTERY_LIFE } from '../common/device.ts';
import { ACCESSORIES, INVOICE, SAME_SERIAL, SERIAL_PHOTO, WEAR } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

export const ACTION_CAMERA: ProductType = {
  id: 'action-camera',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "La caméra filme-t-elle sans se figer ni s'éteindre ?",
        en: 'Does the camera record without freezing or shutting down?',
      },
    },
    ACCESSORIES,
    BATTERY_LIFE,
    INVOICE,
  ],
  questions: [
    {
      id: 'ask-water',
      unless: UNUSED,
      fr: "A-t-elle servi en mer, et a-t-elle déjà pris l'eau ?",
      en: 'Has it been used in the sea, and has water ever got in?',
      answeredBy: /\b(?:mer\b|eau\b|plongee|immerg|sea\b|water\b|underwater|diving)/,
    },
    WEAR,
  ],
  onSite: [
    {
      id: 'record',
      topic: 'working_order',
      fr: 'Filmez cinq minutes à la définition maximale sur votre carte, puis relisez : image stable, son clair, aucun arrêt.',
      en: 'Record five minutes at top resolution on your own card, then play it back: steady picture, clear sound, no stop.',
    },
    {
      id: 'lens',
      fr: 'Inspectez chaque lentille à la lampe : une rayure ou de la buée se verra sur toutes vos vidéos.',
      en: 'Inspect each lens with a torch: a scratch or mist will show in every video.',
    },
    {
      id: 'seals',
      fr: 'Ouvrez les trappes : le joint doit être intact, sans sel ni vert-de-gris sur les contacts.',
      en: 'Open the doors: the seal must be intact, with no salt or green crust on the contacts.',
    },
    {
      id: 'app',
      fr: "Associez-la à l'application du fabricant sur votre téléphone et essayez l'écran et les boutons.",
      en: "Pair it with the maker's app on your phone and try the screen and buttons.",
    },
  ],
  proofs: [
    {
      id: 'proof-lens',
      unless: SEALED,
      fr: "Pouvez-vous m'envoyer un gros plan de l'optique et des connecteurs, trappes ouvertes ?",
      en: 'Could you send a close-up of the lens and the connectors, with the doors open?',
    },
    SERIAL_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-record',
      topic: 'working_order',
      fr: "Enregistrez jusqu'à vider la batterie, sans mettre la caméra dans l'eau, puis relisez le fichier.",
      en: 'Record until the battery runs out, keeping the camera out of water, then play the file back.',
    },
    SAME_SERIAL,
  ],
  weakPoints: [
    {
      id: 'exposed-lenses',
      when: named(/\binsta ?360 (?:one )?x[2-4]?\b/),
      unless: UNUSED,
      text: {
        fr: 'Les lentilles bombées de cette Insta360 se rayent très facilement.',
        en: 'The domed lenses on this Insta360 scratch very easily.',
      },
      why: {
        fr: "Sur ce modèle, elles ne se changent qu'en atelier.",
        en: 'On this model, only a workshop can replace them.',
      },
      check: {
        fr: "Retirez les protections, filmez face à la lumière et faites le tour de l'image : aucune zone floue fixe.",
        en: 'Remove the guards, film towards the light and pan round the picture: no fixed blurry patch.',
      },
      ask: {
        fr: 'Les deux lentilles sont-elles sans la moindre rayure ?',
        en: 'Are both lenses free of even the slightest scratch?',
      },
      answeredBy: /\b(?:lentille|rayure|lens|scratch)/,
    },
  ],
  samples: ['GoPro Hero 11 Black', 'DJI Osmo Action 4', 'Insta360 X3', 'Caméra GoPro Hero 9 + accessoires'],
};
