import type { Check } from '../../types/productType.ts';

export const PAIRING: Check = {
  id: 'pairing',
  fr: 'Connectez votre téléphone et éloignez-vous de quelques mètres : le son ne doit pas se couper.',
  en: 'Connect your phone and walk a few metres away: the sound must not cut out.',
};

export const LEFT_AND_RIGHT: Check = {
  id: 'left-right',
  topic: 'working_order',
  fr: 'Écoutez un test stéréo gauche-droite : même volume des deux côtés, sans grésillement dans les basses.',
  en: 'Play a left-right stereo test: equal volume on both sides, with no crackle in the bass.',
};
