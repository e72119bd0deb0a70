import type { ProductType } from '../../types/productType.ts';
import { allOf, named } from '../common/patterns.ts';
import { CRASH_MARKS, FALLS, FORK, STOCK_PARTS } from '../common/twoWheeler.ts';
import {
  COLD_START_VIDEO,
  HANDOVER_PAPERS,
  HISTOVEC,
  KEYS,
  LIGHT_VEHICLE_INSPECTION,
  OWNERS,
  PAPERS_MATCH,
  PAPERS_ON_RECEIPT,
  REGISTRATION,
  SERVICING,
  WALK_ROUND_ON_RECEIPT,
} from '../common/vehiclePapers.ts';

const OFF_ROAD = /\b(?:non homologuee?|moto-?cross|pit ?bike|dirt ?bike)\b/;

export const MOTORBIKE: ProductType = {
  id: 'motorbike',
  category: 'vehicles',
  handling: 'vehicle',
  keyFacts: [
    { ...SERVICING, blocksFromEuros: 2000 },
    { ...REGISTRATION, unless: OFF_ROAD },
    { ...LIGHT_VEHICLE_INSPECTION, unless: OFF_ROAD, blocksFromEuros: 2000 },
    FALLS,
  ],
  questions: [
    {
      id: 'ask-wear-parts',
      fr: "De quand datent les pneus, les plaquettes et, s'il y en a un, le kit chaîne ?",
      en: 'How old are the tyres, the brake pads and, if it has one, the chain kit?',
      answeredBy: /\b(?:pneu|plaquette|kit.chaine|consommable|aucuns? frais|tyres?|tires?|sprocket)/,
    },
    STOCK_PARTS,
    KEYS,
    OWNERS,
  ],
  onSite: [
    {
      id: 'cold-start',
      topic: 'working_order',
      fr: 'Vérifiez que le moteur est froid, puis démarrez : il doit partir aussitôt et tenir le ralenti, sans claquer.',
      en: 'Make sure that the engine is cold, then start it: it must fire at once and hold its idle, with no knocking.',
    },
    CRASH_MARKS,
    PAPERS_MATCH,
    FORK,
    {
      id: 'ride',
      fr: "Passez tous les rapports pendant l'essai : aucun ne saute à l'accélération, et la moto freine droit, sans vibrer.",
      en: 'Use every gear on the test ride: none should jump out under power, and the bike must brake straight, with no judder.',
    },
    { ...HANDOVER_PAPERS, unless: OFF_ROAD },
  ],
  proofs: [
    { ...HISTOVEC, unless: OFF_ROAD },
    COLD_START_VIDEO,
    {
      id: 'proof-both-sides',
      topic: 'accident_free',
      fr: 'Pouvez-vous photographier de près les deux flancs, les tubes de fourche et la transmission ?',
      en: 'Could you take close-ups of both sides, the fork tubes and the final drive?',
    },
  ],
  onReceipt: [PAPERS_ON_RECEIPT, WALK_ROUND_ON_RECEIPT],
  weakPoints: [
    {
      id: 'a2-restriction',
      when: allOf(
        /\b(?:a2|bridee?|47[.,]5 ?(?:c[hv])?)\b/,
        named(/\b(?:mt-? ?0[79]|z ?(?:650|800|900)e?|cbr? ?650\w?|sv ?650|xsr|tracer|trident|er-?6\w?|monster|hornet)\b/)
      ),
      text: {
        fr: 'Sur ce modèle, le permis A2 exige un bridage homologué et inscrit sur la carte grise.',
        en: 'On this model, an A2 licence requires an approved restrictor that is recorded on the carte grise.',
      },
      why: {
        fr: "Si la moto et ses papiers diffèrent, l'assureur peut refuser de vous couvrir.",
        en: 'If the bike and its papers differ, the insurer can refuse to cover you.',
      },
      check: {
        fr: 'Lisez la carte grise : pour un permis A2, elle doit indiquer MTT1 en J.1 et 35 kW au plus en P.2.',
        en: 'Read the carte grise: for an A2 licence, it must show MTT1 in J.1 and at most 35 kW in P.2.',
      },
      ask: {
        fr: "La carte grise est-elle en MTT1, et avez-vous l'attestation de bridage ?",
        en: 'Does the carte grise say MTT1, and do you have the restriction certificate?',
      },
      answeredBy: /\b(?:mtt ?[12]|(?:attestation|certificat) de bridage|(?:carte grise|cg) (?:en )?a2|restriction certificate)/,
    },
    {
      id: 'ducati-belts',
      when: named(/\b(?:monster|scrambler ducati|ducati scrambler|multistrada|hypermotard|diavel|ducati (?:748|848|916|996|1098|1198))\b/),
      unless: named(/\b(?:v4\w?|698)\b/),
      fromAgeYears: 4,
      topic: 'timing_belt',
      text: {
        fr: "Les courroies de distribution de ce bicylindre Ducati se changent aussi selon l'âge.",
        en: 'The timing belts on this Ducati twin are due by age as well as mileage.',
      },
      why: {
        fr: 'Une courroie trop vieille peut casser, même sur une moto qui roule peu.',
        en: 'An old belt can snap, even on a bike that is seldom ridden.',
      },
      check: {
        fr: 'Cherchez sur les factures la date des courroies et du dernier réglage des soupapes (Desmo Service).',
        en: 'Find the date of the belts and of the last valve adjustment (Desmo Service) on the invoices.',
      },
      ask: {
        fr: 'De quand datent les courroies et le dernier Desmo Service ?',
        en: 'When were the belts and the last Desmo Service done?',
      },
      answeredBy: /\b(?:courroie|distri|desmo|belts?\b)/,
    },
    {
      id: 'final-drive',
      when: named(/\br ?12[05]0 ?(?:gsa?|rt|rs?)?\b/),
      text: {
        fr: 'Le cardan et le couple conique sont à surveiller sur ces BMW.',
        en: 'The drive shaft and final drive need watching on these BMWs.',
      },
      why: {
        fr: 'Leur casse immobilise la moto, et la réparation est lourde.',
        en: 'A failure strands the bike, and the repair is a big one.',
      },
      check: {
        fr: 'Secouez la roue arrière levée, puis tournez-la : ni jeu, ni point dur, ni huile au soufflet.',
        en: 'Rock the raised rear wheel, then spin it: no play, rough spot or oil at the gaiter.',
      },
      ask: {
        fr: 'Le cardan a-t-il été contrôlé ou remplacé par BMW ?',
        en: 'Has BMW checked or replaced the drive shaft?',
      },
      answeredBy: /\b(?:cardan|couple conique|shaft|final drive)/,
    },
    {
      id: 'ktm-camshafts',
      when: allOf(named(/\b(?:ktm|duke|husqvarna)\b/), named(/\b(?:[78]90|901)\b/)),
      years: [2018, 2024],
      text: {
        fr: 'Des bicylindres KTM 790 et 890 usent prématurément leurs arbres à cames.',
        en: 'Some KTM 790 and 890 twins wear their camshafts early.',
      },
      why: {
        fr: 'La limaille circule ensuite dans tout le moteur.',
        en: 'The metal particles then travel through the whole engine.',
      },
      check: {
        fr: 'Écoutez le haut moteur à chaud : un claquement net ou un démarrage difficile justifie un contrôle en atelier.',
        en: 'Listen to the top end when hot: a sharp tapping or hard starting calls for a workshop check.',
      },
      ask: {
        fr: 'Les arbres à cames ont-ils été contrôlés ou remplacés ?',
        en: 'Have the camshafts been checked or replaced?',
      },
      answeredBy: /\b(?:arbres? a cames?|aac\b|camshaft)/,
    },
    {
      id: 'track-use',
      when: named(/\b(?:(?:yzf-? ?)?r[16]|gsx-?r ?\d*|zx-? ?(?:6|10) ?r|cbr ?(?:600|1000) ?(?:rr)?|s ?1000 ?rr|panigale|rsv4)\b/),
      text: {
        fr: "Beaucoup de sportives ont roulé sur circuit avant de retrouver leur carénage d'origine.",
        en: 'Many sports bikes were used on track before their original fairings went back on.',
      },
      why: {
        fr: 'Des carénages impeccables peuvent cacher des chutes et un moteur très sollicité.',
        en: 'Spotless fairings can hide crashes and a hard-worked engine.',
      },
      check: {
        fr: 'Cherchez des vis percées pour du fil à freiner, des pneus boulochés sur les bords et un cadre marqué sous ses protections.',
        en: 'Look for bolts drilled for lockwire, tyres balled up at the edges and a frame marked under its covers.',
      },
      ask: {
        fr: 'La moto a-t-elle fait de la piste ?',
        en: 'Has the bike been used on track?',
      },
      answeredBy: /\b(?:piste|circuit|track)/,
    },
  ],
  samples: ['Yamaha MT-07 A2 2019', 'Honda CB500F 2021', 'BMW R 1250 GS 2020', 'Kawasaki Z900 2022'],
};
