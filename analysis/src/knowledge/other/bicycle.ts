import type { ProductType } from '../../types/productType.ts';
import { CYCLE_INVOICE, FRAME, FRAME_ON_RECEIPT, FRAME_PHOTOS, FRAME_SIZE, MARKING, THEFT_REGISTER } from '../common/cycle.ts';
import { UNUSED, anyOf, named } from '../common/patterns.ts';

export const BICYCLE: ProductType = {
  id: 'bicycle',
  category: 'other',
  handling: 'bulky',
  keyFacts: [
    { ...CYCLE_INVOICE, blocksFromEuros: 700, checkableOnSite: false },
    {
      topic: 'working_order',
      blocksFromEuros: 200,
      checkableOnSite: true,
      ask: {
        fr: 'Les freins et les vitesses fonctionnent-ils bien, sans frais à prévoir ?',
        en: 'Do the brakes and gears work properly, with no work needed?',
      },
    },
    {
      topic: 'accident_free',
      fromEuros: 400,
      checkableOnSite: false,
      ask: {
        fr: 'Le vélo a-t-il déjà subi une chute ou un choc sur le cadre ?',
        en: 'Has the bike ever been crashed or taken a knock to the frame?',
      },
    },
  ],
  questions: [
    FRAME_SIZE,
    { ...MARKING, fromEuros: 150 },
    {
      id: 'ask-wear-parts',
      unless: UNUSED,
      fromEuros: 100,
      fr: 'De quand datent la chaîne, les pneus et les freins ?',
      en: 'How old are the chain, tyres and brakes?',
      answeredBy: /\b(?:chaine|pneus?|plaquette|patins|revis|chain\b|tyres?|serviced)/,
    },
  ],
  onSite: [
    THEFT_REGISTER,
    FRAME,
    {
      id: 'ride',
      topic: 'working_order',
      fr: 'Roulez en passant toutes les vitesses, puis forcez sur les pédales : la chaîne ne doit pas sauter, ni le pédalier craquer.',
      en: 'Ride through every gear, then push hard on the pedals: the chain must not skip, nor the cranks creak.',
    },
    {
      id: 'headset',
      fr: "Serrez le frein avant et poussez le vélo d'avant en arrière : il doit bloquer la roue, sans jeu dans la direction.",
      en: 'Hold the front brake and rock the bike: it must lock the wheel, with no play in the headset.',
    },
    {
      id: 'wheels',
      fr: "Faites tourner chaque roue en l'air : ni voile, ni rayon détendu, ni roulement qui gratte.",
      en: 'Spin each wheel off the ground: no wobble, slack spoke or gritty bearing.',
    },
    {
      id: 'seatpost',
      fr: 'Réglez la selle à votre hauteur : une tige grippée dans le cadre peut ne jamais se débloquer.',
      en: 'Set the saddle to your height: a post seized in the frame may never come free.',
    },
  ],
  proofs: [
    FRAME_PHOTOS,
    {
      id: 'proof-gears',
      topic: 'working_order',
      fr: 'Pouvez-vous filmer les roues qui tournent et le passage des vitesses ?',
      en: 'Could you film the wheels spinning and the gears changing?',
    },
  ],
  onReceipt: [
    FRAME_ON_RECEIPT,
    {
      id: 'receipt-ride',
      topic: 'working_order',
      fr: 'Resserrez le guidon et les roues, essayez les freins, puis faites un court trajet sur tous les rapports.',
      en: 'Tighten the bars and wheels, try the brakes, then take a short ride using every gear.',
    },
  ],
  weakPoints: [
    {
      id: 'carbon-frame',
      when: anyOf(named(/\bcarbone?\b/), /\b(?:cadre (?:en |full )?carbone|carbon frame)\b/),
      unless: UNUSED,
      text: {
        fr: 'Un cadre en carbone peut être fissuré sous une peinture presque intacte.',
        en: 'A carbon frame can be cracked under almost perfect paint.',
      },
      why: {
        fr: "Il peut rompre d'un coup, et sa garantie ne suit pas toujours le second propriétaire.",
        en: 'It can fail suddenly, and its warranty does not always pass to a second owner.',
      },
      check: {
        fr: 'Tapotez les tubes avec une pièce, surtout près des éclats et des autocollants : un son mat trahit un dommage.',
        en: 'Tap the tubes with a coin, above all near chips and stickers: a dull note gives away damage.',
      },
      ask: {
        fr: 'Le carbone a-t-il déjà été choqué, réparé ou repeint ?',
        en: 'Has the carbon ever been hit, repaired or repainted?',
      },
      answeredBy: /\b(?:chute|chocs?\b|fissur|repar|crash|crack|repair)/,
    },
    {
      id: 'shimano-cranks',
      when: /\b(?:ultegra|dura.?ace)\b/,
      unless: /\b(?:r81\d\d|r92\d\d|(?:10|12) ?(?:v|vitesses|speed))\b/,
      years: [2012, 2020],
      text: {
        fr: 'Des pédaliers Ultegra et Dura-Ace 11 vitesses fabriqués avant juillet 2019 peuvent se décoller.',
        en: 'Some 11-speed Ultegra and Dura-Ace cranksets made before July 2019 can come unbonded.',
      },
      why: {
        fr: 'La manivelle peut casser en plein effort ; Shimano les fait inspecter gratuitement.',
        en: 'The crank can break under load; Shimano has them inspected free of charge.',
      },
      check: {
        fr: 'Lisez la référence au dos de la manivelle (6800, R8000, 9000 ou R9100) et cherchez une fente le long du collage.',
        en: 'Read the model on the back of the crank (6800, R8000, 9000 or R9100) and look for a split along the bond.',
      },
      ask: {
        fr: "Le pédalier est-il concerné par l'inspection Shimano, et a-t-elle été faite ?",
        en: "Is the crankset covered by Shimano's inspection, and has it been done?",
      },
      answeredBy: /\b(?:rappel|inspection shimano|pedalier (?:neuf|change|remplace|controle)|recall)/,
    },
    {
      id: 'suspension',
      when: /\b(?:tout.suspendu|enduro|rock ?shox|fox (?:3[2468]|float)|full.suspension)\b/,
      unless: UNUSED,
      fromEuros: 300,
      text: {
        fr: "Les suspensions d'un VTT demandent des révisions régulières, souvent négligées.",
        en: 'Mountain bike suspension needs regular servicing, which is often skipped.',
      },
      why: {
        fr: 'Un plongeur rayé fuit et se remplace à grands frais.',
        en: 'A scored stanchion leaks and is costly to replace.',
      },
      check: {
        fr: 'Enfoncez les suspensions et soulevez le vélo par la selle : ni rayure, ni huile, ni claquement aux pivots.',
        en: 'Compress the suspension and lift the bike by the saddle: no scoring, oil or knock at the pivots.',
      },
      ask: {
        fr: 'Quand les suspensions ont-elles été révisées ?',
        en: 'When was the suspension last serviced?',
      },
      answeredBy: /\b(?:revis|entretien (?:de la )?fourche|serviced)/,
    },
    {
      id: 'brompton-hinge',
      when: named(/\bbrompton\b/),
      unless: UNUSED,
      text: {
        fr: "L'articulation arrière d'un Brompton prend du jeu, et ces vélos sont très volés.",
        en: "A Brompton's rear hinge develops play, and these bikes are often stolen.",
      },
      why: {
        fr: 'Changer ses bagues demande un outillage spécial.',
        en: 'Replacing its bushes takes special tools.',
      },
      check: {
        fr: 'Poussez la roue arrière de côté en tenant le cadre : aucun jeu. Vérifiez que la plaque de série est en place.',
        en: 'Push the rear wheel sideways while holding the frame: no play. Make sure that the serial plate is in place.',
      },
      ask: {
        fr: 'Y a-t-il du jeu dans les charnières ou le triangle arrière ?',
        en: 'Is there any play in the hinges or the rear triangle?',
      },
      answeredBy: /\b(?:(?:aucun|pas de|sans) jeu|charniere|hinge|no play)/,
    },
  ],
  samples: [
    'Vélo de route Specialized Tarmac carbone taille 54',
    'VTT Rockrider ST 540',
    'Vélo pliant Brompton M6L',
    'Vélo gravel Canyon Grizl',
  ],
};
