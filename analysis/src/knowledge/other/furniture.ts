import type { ProductType } from '../../types/productType.ts';
import { DIMENSIONS, WEAR } from '../common/goods.ts';
import { ACCESS, FITS_AT_HOME, PESTS_ON_RECEIPT } from '../common/home.ts';
import { UNUSED, named } from '../common/patterns.ts';

const DESIGNER = named(/\b(?:eames|vitra|knoll|cassina|usm|kartell|fritz hansen|herman miller|tolix|le corbusier|saarinen)\b/);

export const FURNITURE: ProductType = {
  id: 'furniture',
  category: 'other',
  handling: 'bulky',
  keyFacts: [
    { ...DIMENSIONS, blocksFromEuros: 250 },
    {
      topic: 'authenticity',
      when: DESIGNER,
      unless: named(/\b(?:style|type|inspire)\b/),
      blocksFromEuros: 500,
      checkableOnSite: true,
      ask: {
        fr: "Porte-t-il la marque de l'éditeur, et d'où vient-il ?",
        en: "Does it carry the maker's mark, and where did it come from?",
      },
    },
    {
      topic: 'accessories',
      when: /\b(?:demont|en kit|ikea|lit\b|armoire|dressing|dismantl|flat.?pack|bed\b|wardrobe)/,
      checkableOnSite: true,
      ask: {
        fr: 'Toutes les pièces et la visserie sont-elles là ?',
        en: 'Are all the parts and fittings there?',
      },
    },
  ],
  questions: [
    WEAR,
    ACCESS,
    {
      id: 'ask-material',
      fr: 'En quoi est-il fait : bois massif, placage, panneaux, métal ?',
      en: 'What is it made of: solid wood, veneer, chipboard, metal?',
      answeredBy:
        /\b(?:massif|plaque|placage|melamin|agglo|mdf|stratifi|metal|acier|verre|marbre|rotin|plastique|chene|pin\b|teck|noyer|merisier|matiere|ikea|solid|veneer|chipboard|oak|glass)/,
    },
  ],
  onSite: [
    {
      id: 'stability',
      fr: 'Appuyez sur un angle et poussez de côté : le meuble ne doit ni boiter ni se déhancher.',
      en: 'Press on a corner and push sideways: it must not rock or sway.',
    },
    {
      id: 'moving-parts',
      fr: 'Manœuvrez tout ce qui bouge (portes, tiroirs, rallonges, réglages) : rien ne doit frotter ni coincer.',
      en: 'Work everything that moves (doors, drawers, leaves, adjusters): nothing should rub or jam.',
    },
    {
      id: 'pests',
      fr: 'Éclairez le dos, le dessous et les assemblages : sciure fraîche ou points noirs signalent vrillettes ou punaises.',
      en: 'Light the back, underside and joints: fresh dust or black dots mean woodworm or bedbugs.',
    },
    {
      id: 'surfaces',
      fr: "Regardez les surfaces dégagées à contre-jour : auréoles, placage soulevé, chants gonflés par l'eau.",
      en: 'Look across the cleared surfaces against the light: rings, lifting veneer, water-swollen edges.',
    },
    FITS_AT_HOME,
  ],
  proofs: [
    {
      id: 'proof-surfaces',
      fr: 'Pouvez-vous photographier le dessus à contre-jour, ainsi que les angles et les pieds ?',
      en: 'Could you photograph the top against the light, and the corners and feet?',
    },
    {
      id: 'proof-underside',
      fr: 'Pouvez-vous me montrer le dos et le dessous, avec les étiquettes éventuelles ?',
      en: 'Could you show me the back and the underside, with any labels?',
    },
  ],
  onReceipt: [
    {
      id: 'receipt-parts',
      topic: 'accessories',
      fr: 'Comptez les éléments et la visserie, et notez tout angle abîmé sur le bon de livraison.',
      en: 'Count the parts and fittings, and write any damaged corner on the delivery note.',
    },
    PESTS_ON_RECEIPT,
  ],
  weakPoints: [
    {
      id: 'flat-pack',
      when: named(/\b(?:pax|malm|brimnes|besta|billy|hemnes|platsa)\b/),
      unless: UNUSED,
      text: {
        fr: "Les meubles en kit supportent mal d'être démontés plusieurs fois.",
        en: 'Flat-pack furniture does not take well to being dismantled several times.',
      },
      why: {
        fr: 'Une fixation arrachée dans un panneau ne serre plus.',
        en: 'A fitting torn out of a panel no longer tightens.',
      },
      check: {
        fr: "Regardez les trous des fixations et le panneau du fond, puis comptez la visserie : rien d'éclaté ni de manquant.",
        en: 'Look at the fitting holes and the back panel, then count the fittings: nothing burst or missing.',
      },
      ask: {
        fr: 'Combien de fois a-t-il déjà été démonté ?',
        en: 'How many times has it been taken apart?',
      },
      answeredBy: /\b(?:(?:jamais|deja) (?:ete )?demonte|monte une (?:seule )?fois|assembled once|never (?:been )?dismantled)/,
    },
    {
      id: 'design-copies',
      when: DESIGNER,
      unless: named(/\b(?:style|type|inspire|aeron|embody)\b/),
      fromEuros: 150,
      text: {
        fr: "Ce classique du design existe en d'innombrables copies.",
        en: 'This design classic exists in countless copies.',
      },
      why: {
        fr: "Seule une pièce de l'éditeur garde sa valeur.",
        en: 'Only a piece from the licensed maker holds its value.',
      },
      check: {
        fr: "Retournez le meuble : comparez la marque moulée ou l'étiquette, les vis et les cotes à celles de l'éditeur.",
        en: "Turn it over: compare the moulded mark or label, the screws and the dimensions with the maker's.",
      },
      ask: {
        fr: "Pouvez-vous photographier la signature ou l'étiquette de l'éditeur ?",
        en: "Could you photograph the maker's signature or label?",
      },
      answeredBy: /\b(?:estampill|signee?s?\b|etiquette|stamped|label)/,
    },
    {
      id: 'gas-lift',
      when: named(/\b(?:(?:chaise|fauteuil|siege) (?:de bureau|gamer|gaming|ergonomique)|office chair|aeron|steelcase)\b/),
      unless: UNUSED,
      text: {
        fr: "Le vérin et le mécanisme d'inclinaison d'un siège de bureau s'usent.",
        en: "An office chair's gas lift and tilt mechanism wear out.",
      },
      why: {
        fr: "Le siège redescend alors tout seul, ce qu'un essai rapide ne montre pas.",
        en: 'The seat then sinks by itself, which a quick try does not show.',
      },
      check: {
        fr: 'Restez assis cinq minutes en position haute, dossier bloqué : rien ne doit descendre ni lâcher.',
        en: 'Sit for five minutes at full height with the back locked: nothing should sink or give.',
      },
      ask: {
        fr: 'Le siège tient-il sa hauteur, et tous les réglages marchent-ils ?',
        en: 'Does the seat hold its height, and do all the adjustments work?',
      },
      answeredBy: /\b(?:verin|reglages? (?:ok|fonctionn)|tout fonctionne|gas lift|adjustments work)/,
    },
  ],
  samples: ['Table à manger en chêne massif', 'Armoire IKEA Pax', 'Commode vintage 3 tiroirs', 'Buffet enfilade scandinave en teck'],
};
