import type { ProductType } from '../../types/productType.ts';
import { ACCOUNT_REMOVED, BATTERY_LIFE, CHARGING_PORT, OWN_ACCOUNT_ON_RECEIPT, SCREEN_FLAWS } from '../common/device.ts';
import { AGE, DATED_PHOTO, INVOICE } from '../common/goods.ts';
import { SEALED } from '../common/patterns.ts';

export const E_READER: ProductType = {
  id: 'e-reader',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "L'écran, le tactile et la charge fonctionnent-ils normalement ?",
        en: 'Do the screen, touch and charging work normally?',
      },
    },
    ACCOUNT_REMOVED,
    BATTERY_LIFE,
    INVOICE,
  ],
  questions: [SCREEN_FLAWS, AGE],
  onSite: [
    {
      id: 'pages',
      topic: 'working_order',
      fr: 'Tournez vingt pages : une bande ou un coin qui ne change pas signifie que la dalle est cassée.',
      en: 'Turn twenty pages: a band or corner that never changes means that the panel is broken.',
    },
    {
      id: 'light',
      fr: "Montez l'éclairage à fond dans un coin sombre : un point très brillant est un impact dans l'écran.",
      en: 'Turn the light right up in a dark corner: a very bright dot is damage to the screen.',
    },
    {
      id: 'register',
      topic: 'account_unlocked',
      fr: 'Connectez-la à votre compte par le partage de connexion : une liseuse déclarée volée peut être refusée.',
      en: 'Sign it in to your account over your hotspot: an e-reader reported stolen may be refused.',
    },
    CHARGING_PORT,
  ],
  proofs: [
    {
      id: 'proof-pages',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous filmer quelques pages qui tournent ? Ces écrans gardent une image même en panne.',
      en: 'Could you film a few pages turning? These screens keep an image even when broken.',
    },
    DATED_PHOTO,
  ],
  onReceipt: [
    OWN_ACCOUNT_ON_RECEIPT,
    {
      id: 'receipt-book',
      topic: 'working_order',
      fr: "Téléchargez un livre et feuilletez-le en touchant chaque zone de l'écran.",
      en: 'Download a book and leaf through it, touching every part of the screen.',
    },
  ],
  weakPoints: [],
  samples: ['Kindle Paperwhite 11e génération', 'Liseuse Kobo Clara 2E', 'Kobo Libra 2', 'Liseuse Vivlio Touch Lux 5'],
};
