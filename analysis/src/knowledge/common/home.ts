import type { Check, Question } from '../../types/productType.ts';
import { UNUSED } from './patterns.ts';

export const HOUSEHOLD: Question = {
  id: 'ask-household',
  unless: UNUSED,
  fr: 'Y a-t-il des fumeurs ou des animaux dans le logement ?',
  en: 'Are there any smokers or pets in the home?',
  answeredBy: /\b(?:fumeu|tabac|anima(?:l|ux)|chats?\b|chiens?\b|smok|pets?\b)/,
};

export const ACCESS: Question = {
  id: 'ask-access',
  fr: 'Le meuble se démonte-t-il, et à quel étage se trouve-t-il ?',
  en: 'Does it come apart, and which floor is it on?',
  answeredBy: /\b(?:demont|etage|rdc|rez.de|ascenseur|plain.pied|dismantl|disassembl|floor|comes? apart)/,
};

export const BEDBUGS: Check = {
  id: 'bedbugs',
  fr: 'Éclairez les coutures, les fentes et le dessous : points noirs, petites peaux ou œufs blancs signalent des punaises de lit.',
  en: 'Shine a light on the seams, gaps and underside: black dots, tiny skins or white eggs mean bedbugs.',
};

export const FITS_AT_HOME: Check = {
  id: 'measure',
  topic: 'measurements',
  fr: 'Prenez vous-même les mesures et comparez-les à vos portes, à votre escalier et à votre véhicule.',
  en: 'Take the measurements yourself and compare them with your doors, stairs and vehicle.',
};

export const PESTS_ON_RECEIPT: Check = {
  id: 'receipt-pests',
  fr: "Cherchez à la lampe des traces de punaises ou d'autres insectes avant de le faire entrer chez vous.",
  en: 'Search with a torch for traces of bedbugs or other insects before bringing it indoors.',
};
