import type { ProductType } from '../../types/productType.ts';
import { DATED_PHOTO } from '../common/goods.ts';
import { named } from '../common/patterns.ts';

export const RETRO_CONSOLE: ProductType = {
  id: 'retro-console',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'working_order',
      blocksFromEuros: 80,
      checkableOnSite: true,
      ask: {
        fr: 'La console a-t-elle été testée récemment avec un jeu, image et son compris ?',
        en: 'Has the console been tested recently with a game, picture and sound included?',
      },
    },
    {
      topic: 'accessories',
      checkableOnSite: true,
      ask: {
        fr: "Les câbles et accessoires fournis sont-ils ceux d'origine ?",
        en: 'Are the cables and accessories included the original ones?',
      },
    },
  ],
  questions: [
    {
      id: 'ask-original',
      fr: "Est-elle entièrement d'origine, ou a-t-elle été modifiée (coque, écran, puce) ?",
      en: 'Is it all original, or has it been modified (shell, screen, chip)?',
      answeredBy: /\b(?:origin|modifi|modd|pucee?|ips\b|recap|coque neuve|reshell)/,
    },
    {
      id: 'ask-region',
      unless: named(/\b(?:game ?boy|gba|psp|ds)\b/),
      fr: 'Est-ce une version européenne (PAL) ou un import ?',
      en: 'Is it a European (PAL) version or an import?',
      answeredBy: /\b(?:pal\b|ntsc|secam|fra?\b|fah\b|europe|francais|jap|import)/,
    },
  ],
  onSite: [
    {
      id: 'boot',
      topic: 'working_order',
      fr: 'Lancez un jeu trois fois de suite : il doit démarrer à chaque fois, sans avoir à insister.',
      en: 'Start a game three times running: it must load every time, with no coaxing.',
    },
    {
      id: 'buttons',
      fr: 'Essayez la croix dans toutes les directions et chaque bouton, puis écoutez le son : ni touche molle, ni souffle.',
      en: 'Try the D-pad in every direction and each button, then listen: no mushy buttons or hiss.',
    },
    {
      id: 'corrosion',
      fr: "Éclairez les connecteurs et l'éventuel logement des piles : un dépôt vert ou blanc signale de la corrosion.",
      en: 'Shine a light on the connectors and any battery bay: green or white crust means corrosion.',
    },
    {
      id: 'shell',
      fr: "Examinez l'étiquette et les vis : une coque trop neuve ou sans numéro de série est souvent une reproduction.",
      en: 'Examine the label and screws: a shell that looks too new or has no serial number is often a reproduction.',
    },
  ],
  proofs: [
    {
      id: 'proof-video',
      topic: 'working_order',
      fr: "Pouvez-vous filmer l'allumage de la console jusqu'au début d'une partie, avec le son ?",
      en: 'Could you film the console from power-on to the start of a game, with sound?',
    },
    DATED_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-voltage',
      fr: 'Lisez la tension indiquée avant de brancher quoi que ce soit : un import peut ne pas accepter le 230 V.',
      en: 'Read the rated voltage before plugging anything in: an import may not take 230 V.',
    },
    {
      id: 'receipt-play',
      topic: 'working_order',
      fr: 'Jouez une demi-heure : les condensateurs fatigués se trahissent une fois la console chaude.',
      en: 'Play for half an hour: tired capacitors show once the console is warm.',
    },
  ],
  weakPoints: [
    {
      id: 'capacitors',
      when: named(/\b(?:game ?gear|pc ?engine|turbo ?express)\b/),
      text: {
        fr: "Les condensateurs d'origine de cette console fuient avec l'âge.",
        en: "This console's original capacitors leak with age.",
      },
      why: {
        fr: "Le son et l'image faiblissent, puis le liquide ronge le circuit.",
        en: 'Sound and picture fade, then the fluid eats into the board.',
      },
      check: {
        fr: 'Montez le volume à fond : un son très faible ou une image délavée désigne les condensateurs.',
        en: 'Turn the volume right up: faint sound or a washed-out picture points to the capacitors.',
      },
      ask: {
        fr: 'Les condensateurs ont-ils été remplacés ?',
        en: 'Have the capacitors been replaced?',
      },
      answeredBy: /\b(?:condensateur|condos|recap|capacitor)/,
    },
    {
      id: 'laser',
      when: named(/\b(?:ps ?[12]|playstation ?[12]|dreamcast|game ?cube|saturn)\b/),
      text: {
        fr: "La lentille de lecture de cette console s'épuise avec les années.",
        en: "This console's disc laser weakens over the years.",
      },
      why: {
        fr: "Elle lit encore certains disques et en refuse d'autres, ce qu'un essai rapide ne montre pas.",
        en: 'It still reads some discs and refuses others, which a quick test hides.',
      },
      check: {
        fr: "Essayez deux jeux différents jusqu'à une cinématique : ni saccade, ni grattement prolongé.",
        en: 'Try two different games as far as a cutscene: no stutter or prolonged grinding.',
      },
      ask: {
        fr: 'Lit-elle tous vos disques du premier coup ?',
        en: 'Does it read all your discs first time?',
      },
      answeredBy: /\b(?:lentille|laser|lit (?:tous|bien|les|parfaitement)|reads)/,
    },
    {
      id: 'solder-failure',
      when: named(/\b(?:xbox ?360|ps ?3|playstation ?3)\b/),
      unless: named(/\b(?:slim|360 [se])\b/),
      text: {
        fr: 'Les premières Xbox 360 et PS3 sont sujettes à une panne de la puce graphique.',
        en: 'Early Xbox 360s and PS3s are prone to graphics chip failure.',
      },
      why: {
        fr: 'Les réparations par chauffage ne tiennent souvent que quelques semaines.',
        en: 'Repairs by reheating often last only a few weeks.',
      },
      check: {
        fr: 'Vérifiez le scellé de garantie, puis jouez vingt minutes : ni artefact, ni voyant rouge ou jaune.',
        en: 'Check the warranty seal, then play for twenty minutes: no artefacts and no red or yellow light.',
      },
      ask: {
        fr: 'A-t-elle déjà affiché un voyant de panne ou été ouverte ?',
        en: 'Has it ever shown a fault light or been opened?',
      },
      answeredBy: /\b(?:rrod|ylod|rebill|reball|reflow|jamais ouvert|scelle|never opened)/,
    },
  ],
  samples: ['Super Nintendo SNES + 2 manettes', 'Game Boy Color violette', 'Sega Mega Drive 2', 'Console Nintendo 64'],
};
