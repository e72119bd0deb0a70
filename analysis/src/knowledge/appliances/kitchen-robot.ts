import type { ProductType } from '../../types/productType.ts';
import { RATING_PLATE_PHOTO } from '../common/appliance.ts';
import { AGE, INVOICE, REPAIRS, SERIAL_MATCH, WARRANTY } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

const COOKS = named(/\b(?:thermomix|tm ?(?:31|[5-7])|companion|cook\w*|cuiseur|monsieur cuisine)\b/);

export const KITCHEN_ROBOT: ProductType = {
  id: 'kitchen-robot',
  category: 'appliances',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 100,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "Toutes les vitesses et fonctions marchent-elles, sans fuite ni message d'erreur ?",
        en: 'Do all the speeds and functions work, with no leak or error message?',
      },
    },
    { ...INVOICE, blocksFromEuros: 450 },
    {
      topic: 'accessories',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "Le bol, le couvercle et tous les accessoires d'origine sont-ils fournis ?",
        en: 'Are the bowl, the lid and all the original attachments included?',
      },
    },
    WARRANTY,
  ],
  questions: [AGE, REPAIRS],
  onSite: [
    {
      id: 'speeds',
      topic: 'working_order',
      fr: 'Montez progressivement à la vitesse maximale : ni bruit de roulement, ni odeur de chaud, ni à-coup.',
      en: 'Work up gradually to top speed: no bearing noise, hot smell or surging.',
    },
    {
      id: 'heat',
      when: COOKS,
      fr: "Faites chauffer un demi-litre d'eau : elle doit bouillir sans code d'erreur, et le dessous du bol rester sec.",
      en: 'Heat half a litre of water: it must boil with no error code, and the underside of the bowl must stay dry.',
    },
    {
      id: 'scales',
      when: named(/\b(?:thermomix|tm ?(?:31|[5-7])|monsieur cuisine)\b/),
      fr: "Posez un paquet d'un kilo sur la balance intégrée : le poids doit être juste et stable.",
      en: 'Put a one-kilo bag on the built-in scales: the reading must be right and steady.',
    },
    {
      id: 'lock',
      fr: 'Verrouillez et déverrouillez plusieurs fois le bol et son couvercle ou la tête : rien ne doit forcer ni flotter.',
      en: 'Lock and release the bowl and its lid or the head several times: nothing should stick or wobble.',
    },
    {
      id: 'bowl',
      fr: 'Démontez le bol et ses outils : ni fêlure, ni axe rouillé, ni entraîneur rongé, ni contact noirci.',
      en: 'Take the bowl and its tools apart: no cracks, rusty shaft, chewed coupling or blackened contact.',
    },
    { ...SERIAL_MATCH, fromEuros: 200 },
  ],
  proofs: [
    {
      id: 'proof-running',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous filmer le robot en marche, avec un papier daté posé à côté ?',
      en: 'Could you film the machine running, with a dated note beside it?',
    },
    RATING_PLATE_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-water-test',
      topic: 'working_order',
      fr: "Faites un essai à l'eau dans chaque mode, puis regardez sous le bol s'il a fui.",
      en: 'Do a trial with water in each mode, then look under the bowl for leaks.',
    },
    {
      id: 'receipt-parts',
      topic: 'accessories',
      fr: "Pointez les accessoires d'après la notice et comparez le numéro de série à celui des photos.",
      en: 'Tick off the attachments against the manual and compare the serial number with the photos.',
    },
  ],
  weakPoints: [
    {
      id: 'tm6-measuring-cup',
      when: named(/\btm ?6\b/),
      text: {
        fr: "Vorwerk a averti en 2022 d'un risque de débordement brûlant avec le gobelet doseur du TM6.",
        en: "In 2022 Vorwerk warned that the TM6's measuring cup could cause a scalding overflow.",
      },
      why: {
        fr: 'Dès 95 °C, il faut poser le panier de cuisson à sa place, ce que rappelle le logiciel à jour.',
        en: 'From 95 °C the simmering basket must be used instead, as up-to-date software reminds you.',
      },
      check: {
        fr: 'Connectez le TM6 au Wi-Fi et cherchez une mise à jour dans les Paramètres, avec votre propre compte Cookidoo.',
        en: 'Connect the TM6 to Wi-Fi and look for an update in Settings, with your own Cookidoo account.',
      },
      ask: {
        fr: 'Le logiciel est-il à jour, et le robot se connecte-t-il bien à Cookidoo ?',
        en: 'Is the software up to date, and does it connect to Cookidoo properly?',
      },
      answeredBy: /\b(?:a jour|up to date|updated)/,
    },
    {
      id: 'tm5-locking-arms',
      when: named(/\btm ?5\b/),
      text: {
        fr: 'Sur le TM5, les bras de verrouillage et le sélecteur vieillissent mal.',
        en: 'On the TM5, the locking arms and the selector dial age badly.',
      },
      why: {
        fr: "Un couvercle mal détecté bloque tout le robot jusqu'à sa réparation.",
        en: 'A lid that is not detected stops the whole machine until it is repaired.',
      },
      check: {
        fr: 'Lancez et arrêtez cinq fois : les bras doivent se fermer sans craquer, et la vitesse suivre le sélecteur.',
        en: 'Start and stop it five times: the arms must close without cracking, and the speed must follow the dial.',
      },
      ask: {
        fr: "Le couvercle se verrouille-t-il à chaque fois, sans code d'erreur ?",
        en: 'Does the lid lock every time, with no error code?',
      },
      answeredBy: /\b(?:verrouill|erreur|revis|locks?\b|error|serviced)/,
    },
    {
      id: 'tm31-seal',
      when: named(/\btm ?31\b/),
      text: {
        fr: 'Le joint de couvercle de certains TM31 a été rappelé en 2014 pour un risque de brûlure.',
        en: 'The lid seal on some TM31s was recalled in 2014 over a risk of scalding.',
      },
      why: {
        fr: 'Un joint défectueux ou usé laisse gicler le liquide chaud.',
        en: 'A faulty or worn seal lets hot liquid spray out.',
      },
      check: {
        fr: "Mixez un litre d'eau froide à grande vitesse : rien ne doit passer autour du couvercle.",
        en: 'Blend a litre of cold water at high speed: nothing should escape round the lid.',
      },
      ask: {
        fr: 'Quand le joint du couvercle a-t-il été changé ?',
        en: 'When was the lid seal last changed?',
      },
      answeredBy: /\b(?:joint|seal\b|gasket)/,
    },
    {
      id: 'mixer-gears',
      when: named(/\bkitchen ?aid\b/),
      unless: UNUSED,
      text: {
        fr: "L'engrenage d'un robot pâtissier KitchenAid s'use sur les pâtes lourdes, et les modèles américains sont en 120 V.",
        en: "A KitchenAid mixer's gear wears on heavy dough, and US models run on 120 V.",
      },
      why: {
        fr: 'Un engrenage usé tourne à vide mais cale dans la pâte.',
        en: 'A worn gear turns when empty but stalls in dough.',
      },
      check: {
        fr: 'Lisez la tension sous le socle, puis écoutez chaque vitesse : ni claquement, ni graisse qui coule de la tête.',
        en: 'Read the voltage under the base, then listen at each speed: no clacking and no grease dripping from the head.',
      },
      ask: {
        fr: 'Est-ce un modèle européen, et pétrit-il sans caler ?',
        en: 'Is it a European model, and does it knead without stalling?',
      },
      answeredBy: /\b(?:2[234]0 ?v|5ksm|europe|achete en france)/,
    },
  ],
  samples: ['Thermomix TM6', 'Robot pâtissier KitchenAid Artisan', 'Moulinex Companion XL', 'Magimix Cook Expert'],
};
