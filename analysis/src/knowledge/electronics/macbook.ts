import type { ProductType } from '../../types/productType.ts';
import { COMPUTER_SPECS, KEYS_AND_PORTS, SPECS_ON_RECEIPT, SPILLS } from '../common/computer.ts';
import { PLAIN_COLOURS, SCREEN_ON_RECEIPT } from '../common/device.ts';
import { ACCESSORIES, INVOICE, WORKING_ORDER } from '../common/goods.ts';
import { SEALED, anyOf, named } from '../common/patterns.ts';
import { APPLE_ACCOUNT, SEALED_BOX_PHOTO } from '../common/phone.ts';

const APPLE_SILICON = /\b(?:m[1-5]|neo)\b/;

export const MACBOOK: ProductType = {
  id: 'macbook',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    { ...APPLE_ACCOUNT, blocksFromEuros: 250 },
    { ...WORKING_ORDER, blocksFromEuros: 100 },
    {
      topic: 'battery_health',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Combien de cycles la batterie a-t-elle, et quelle est sa capacité maximale ?',
        en: "What are the battery's cycle count and maximum capacity?",
      },
    },
    { ...INVOICE, blocksFromEuros: 800 },
    ACCESSORIES,
  ],
  questions: [
    SPILLS,
    COMPUTER_SPECS,
    {
      id: 'ask-layout',
      fr: 'Le clavier est-il un AZERTY français ?',
      en: 'Which layout does the keyboard have, AZERTY or QWERTY?',
      answeredBy: /\b(?:azerty|qwert[yz]|clavier (?:fr|us|uk)|(?:french|uk|us) (?:keyboard|layout))/,
    },
  ],
  onSite: [
    {
      id: 'activation',
      topic: 'account_unlocked',
      fr: 'Faites-le effacer, puis lancez la configuration en Wi-Fi : ni verrouillage d\'activation, ni écran "Gestion à distance".',
      en: 'Have it erased, then start setup on Wi-Fi: no Activation Lock and no "Remote Management" screen.',
    },
    {
      id: 'battery',
      topic: 'battery_health',
      fr: 'Ouvrez Informations système > Alimentation : lisez le nombre de cycles et vérifiez que l\'état est "Normal".',
      en: 'Open System Information > Power: read the cycle count and make sure that the condition is "Normal".',
    },
    {
      id: 'about',
      topic: 'serial_number',
      fr: "Ouvrez À propos de ce Mac : la puce et la mémoire sont celles de l'annonce, le numéro de série celui gravé dessous.",
      en: 'Open About This Mac: the chip and memory must match the ad, and the serial number the one engraved underneath.',
    },
    KEYS_AND_PORTS,
    PLAIN_COLOURS,
  ],
  proofs: [
    {
      id: 'proof-about',
      topic: 'battery_health',
      unless: SEALED,
      fr: 'Pouvez-vous photographier la fenêtre À propos de ce Mac et le nombre de cycles de la batterie ?',
      en: "Could you photograph the About This Mac window and the battery's cycle count?",
    },
    {
      id: 'proof-activation-lock',
      topic: 'account_unlocked',
      unless: SEALED,
      fr: "Pouvez-vous me montrer la ligne du verrouillage d'activation, dans Informations système > Matériel ?",
      en: 'Could you show me the Activation Lock Status line, in System Information > Hardware?',
    },
    SEALED_BOX_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-activation',
      topic: 'account_unlocked',
      fr: "Configurez le Mac connecté au Wi-Fi : un verrouillage ou une gestion d'entreprise n'apparaît qu'en ligne.",
      en: 'Set the Mac up while on Wi-Fi: a lock or company management shows only online.',
    },
    SPECS_ON_RECEIPT,
    SCREEN_ON_RECEIPT,
  ],
  weakPoints: [
    {
      id: 'butterfly-keyboard',
      when: named(/\b(?:pro\b[^\n]{0,40}(?:201[6-9]|touch ?bar)|air\b[^\n]{0,40}201[89]|macbook (?:retina )?12)\b/),
      unless: named(anyOf(APPLE_SILICON, /\b16\b(?! ?g)/)),
      years: [2015, 2019],
      text: {
        fr: 'Le clavier papillon de cette génération se bloque ou double les lettres.',
        en: "This generation's butterfly keyboard sticks or doubles letters.",
      },
      why: {
        fr: 'Apple ne le remplace plus gratuitement, et tout le dessus du boîtier est à changer.',
        en: 'Apple no longer replaces it free, and the whole top case has to be changed.',
      },
      check: {
        fr: "Tapez vite un paragraphe entier en surveillant le E et la barre d'espace : ni lettre doublée, ni lettre manquante.",
        en: 'Type a whole paragraph quickly, watching the E and the space bar: no doubled or missing letters.',
      },
      ask: {
        fr: 'Des touches accrochent-elles, ou le clavier a-t-il été remplacé ?',
        en: 'Do any keys stick, or has the keyboard been replaced?',
      },
      answeredBy:
        /\b(?:clavier (?:a ete )?(?:ok|neuf|change|remplace|fonctionne|parfait)|touches|top ?case|keys\b|keyboard (?:works|replaced))/,
    },
    {
      id: 'display-cable',
      when: named(/\bpro\b[^\n]{0,40}201[67]\b/),
      years: [2016, 2017],
      text: {
        fr: "La nappe d'écran de ce MacBook Pro s'use à force d'ouvrir le capot.",
        en: "This MacBook Pro's display cable wears as the lid is opened and closed.",
      },
      why: {
        fr: "Elle fait corps avec l'écran, qui est alors souvent remplacé en entier.",
        en: 'It is part of the display, which is then often replaced whole.',
      },
      check: {
        fr: "Ouvrez lentement le capot à fond : l'écran ne doit ni s'éteindre, ni montrer des halos en bas.",
        en: 'Open the lid slowly all the way: the screen must not go dark or show spotlights along the bottom.',
      },
      ask: {
        fr: "L'écran reste-t-il bien éclairé, capot ouvert au maximum ?",
        en: 'Does the screen stay evenly lit with the lid fully open?',
      },
      answeredBy: /\b(?:flexgate|nappe|ecran (?:change|remplace)|stage light|display cable)/,
    },
    {
      id: 'coating',
      when: named(/\bpro\b[^\n]{0,40}201[3-5]\b/),
      years: [2012, 2015],
      text: {
        fr: 'Le traitement antireflet de ces écrans Retina se décolle par plaques.',
        en: 'The anti-reflective coating on these Retina screens peels in patches.',
      },
      why: {
        fr: "Les taches s'étendent et gênent en pleine lumière.",
        en: 'The patches spread and are distracting in bright light.',
      },
      check: {
        fr: "Regardez l'écran éteint de biais, surtout autour de la caméra et sur les bords.",
        en: 'Look at the switched-off screen from an angle, especially round the camera and edges.',
      },
      ask: {
        fr: "Le revêtement de l'écran est-il abîmé ?",
        en: "Is the screen's coating damaged?",
      },
      answeredBy: /\b(?:anti-?reflet|revetement|staingate|coating)/,
    },
    {
      id: 'intel-support',
      when: named(/\b(?:intel|i[3579]|201\d)\b/),
      unless: named(APPLE_SILICON),
      text: {
        fr: 'Les Mac à processeur Intel ne reçoivent plus les nouvelles versions de macOS.',
        en: 'Macs with an Intel processor no longer get new versions of macOS.',
      },
      why: {
        fr: 'Les mises à jour de sécurité puis les applications récentes cessent de suivre.',
        en: 'Security updates, then recent apps, stop following.',
      },
      check: {
        fr: "Lisez la version proposée dans Mise à jour de logiciels et comparez-la à celle qu'exigent vos applications.",
        en: 'See which version Software Update offers and compare it with what your apps require.',
      },
      ask: {
        fr: 'Quelle version de macOS est installée ?',
        en: 'Which version of macOS is installed?',
      },
      answeredBy: /\b(?:mac ?os|os ?x|sierra|mojave|catalina|big sur|monterey|ventura|sonoma|sequoia|tahoe)/,
    },
  ],
  samples: ['MacBook Air M2 13" 8/256', 'MacBook Pro 13 2017 Touch Bar', 'Apple MacBook Pro 14 M3', 'Macbook air 2019 i5'],
};
