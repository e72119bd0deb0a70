import type { Question } from '../../types/productType.ts';
import { UNUSED } from './patterns.ts';

export const DROPS_OR_DAMP: Question = {
  id: 'ask-drops',
  unless: UNUSED,
  fr: "Y a-t-il déjà eu une chute, du sable ou de l'humidité à l'intérieur ?",
  en: 'Has it ever been dropped, or had sand or damp inside?',
  answeredBy: /\b(?:chute|tombe|chocs?\b|sable|humidite|infiltr|drop|sand\b|damp|moisture|water damage)/,
};
