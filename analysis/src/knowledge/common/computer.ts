import type { Check, Question } from '../../types/productType.ts';
import { REPAIRS_STATED, UNUSED, anyOf } from './patterns.ts';

export const COMPUTER_SPECS: Question = {
  id: 'ask-specs',
  fr: 'Quels sont le processeur, la mémoire vive et la capacité du disque ?',
  en: 'What are the processor, memory and drive size?',
  answeredBy: /\b(?:\d{1,4} ?(?:go|gb|gigas?|to|tb)\b|ram\b|\d{1,2} ?\/ ?(?:128|256|512)\b)/,
};

export const SPILLS: Question = {
  id: 'ask-spills',
  unless: UNUSED,
  fr: 'A-t-il déjà reçu du liquide, fait une chute ou été réparé ?',
  en: 'Has it ever had a spill, a drop or a repair?',
  answeredBy: anyOf(REPAIRS_STATED, /\b(?:liquide|oxyd|chute|tombe|spill|liquid|dropped)/),
};

export const KEYS_AND_PORTS: Check = {
  id: 'keys-and-ports',
  topic: 'working_order',
  fr: 'Tapez chaque touche dans un document, cliquez aux quatre coins du pavé tactile, puis essayez chaque port et la webcam.',
  en: 'Type every key in a document, click each corner of the trackpad, then try every port and the webcam.',
};

export const SPECS_ON_RECEIPT: Check = {
  id: 'receipt-specs',
  fr: 'Retrouvez dans les informations système le processeur, la mémoire et le disque annoncés.',
  en: 'Find the advertised processor, memory and drive in the system information.',
};
