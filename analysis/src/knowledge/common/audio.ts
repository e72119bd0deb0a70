import type { Check } from '../../types/productType.ts';

export const LEFT_AND_RIGHT: Check = {
  id: 'left-right',
  topic: 'working_order',
  fr: 'Écoutez un test stéréo gauche-droite : même volume des deux côtés, sans grésillement dans les basses.',
  en: 'Play a left-right stereo test: equal volume on both sides, with no crackle in the bass.',
};
