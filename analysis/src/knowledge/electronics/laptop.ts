import type { ProductType } from '../../types/productType.ts';
import { COMPUTER_SPECS, KEYS_AND_PORTS, SPECS_ON_RECEIPT, SPILLS } from '../common/computer.ts';
import { BATTERY_LIFE, BATTERY_ON_RECEIPT, CHARGING_PORT, SCREEN_FLAWS, WHITE_SCREEN_PHOTO } from '../common/device.ts';
import { INVOICE, SERIAL_PHOTO, WORKING_ORDER } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';

export const LAPTOP: ProductType = {
  id: 'laptop',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    { ...WORKING_ORDER, blocksFromEuros: 100 },
    BATTERY_LIFE,
    {
      topic: 'account_unlocked',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "Sera-t-il réinitialisé, sans mot de passe BIOS ni gestion d'entreprise ?",
        en: 'Will it be reset, with no BIOS password or company management?',
      },
    },
    { ...INVOICE, blocksFromEuros: 700 },
    {
      topic: 'accessories',
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: "Le chargeur d'origine est-il fourni ?",
        en: 'Is the original charger included?',
      },
    },
  ],
  questions: [COMPUTER_SPECS, SPILLS, SCREEN_FLAWS],
  onSite: [
    {
      id: 'specs',
      unless: /\b(?:chromebook|linux|ubuntu)\b/,
      fr: 'Ouvrez le Gestionnaire des tâches (Ctrl+Maj+Échap) > Performances : processeur, mémoire et disque doivent être ceux annoncés.',
      en: 'Open Task Manager (Ctrl+Shift+Esc) > Performance: the processor, memory and drive must be as advertised.',
    },
    {
      id: 'battery',
      topic: 'battery_health',
      unless: /\b(?:chromebook|linux|ubuntu)\b/,
      fr: "Tapez powercfg /batteryreport dans un terminal, puis comparez la capacité à pleine charge à la capacité d'origine.",
      en: 'Type powercfg /batteryreport in a terminal, then compare full charge capacity with design capacity.',
    },
    {
      id: 'firmware',
      topic: 'account_unlocked',
      unless: /\bchromebook\b/,
      fr: 'Redémarrez dans le BIOS (souvent F2 ou Suppr) : un mot de passe inconnu du vendeur ne se retire pas facilement.',
      en: 'Restart into the BIOS (often F2 or Del): a password that the seller does not know is hard to remove.',
    },
    {
      id: 'hinges',
      fr: "Ouvrez et fermez l'écran lentement : ni craquement, ni coque qui s'écarte, ni image qui saute.",
      en: 'Open and close the lid slowly: no cracking, parting case or flickering picture.',
    },
    KEYS_AND_PORTS,
    CHARGING_PORT,
  ],
  proofs: [
    {
      id: 'proof-video',
      topic: 'working_order',
      unless: SEALED,
      fr: 'Pouvez-vous le filmer en train de démarrer sur batterie, puis afficher les informations système ?',
      en: 'Could you film it starting up on battery, then show the system information?',
    },
    SERIAL_PHOTO,
    WHITE_SCREEN_PHOTO,
  ],
  onReceipt: [
    {
      id: 'receipt-company-lock',
      topic: 'account_unlocked',
      fr: "Configurez-le connecté à Internet : un écran de connexion au nom d'une entreprise signale un PC encore géré.",
      en: "Set it up while online: a sign-in screen bearing a company's name means that it is still managed.",
    },
    SPECS_ON_RECEIPT,
    BATTERY_ON_RECEIPT,
  ],
  weakPoints: [
    {
      id: 'swollen-battery',
      when: named(/\b(?:xps|razer blade|surface (?:book|pro ?[45]|laptop)|latitude)\b/),
      unless: UNUSED,
      text: {
        fr: 'Les batteries de cette gamme ont tendance à gonfler en vieillissant.',
        en: 'Batteries in this range tend to swell with age.',
      },
      why: {
        fr: 'Une batterie gonflée déforme le châssis et doit être changée sans attendre.',
        en: 'A swollen battery warps the case and must be replaced straight away.',
      },
      check: {
        fr: "Posez-le sur une table : il ne doit pas se balancer, et ni le pavé tactile ni l'écran ne doivent se soulever.",
        en: 'Set it on a table: it must not rock, and neither the trackpad nor the screen should be lifting.',
      },
      ask: {
        fr: 'La batterie a-t-elle gonflé ou été remplacée ?',
        en: 'Has the battery swollen or been replaced?',
      },
      answeredBy: /\b(?:gonfl|batterie (?:neuve|changee|remplacee)|swell|swollen|new battery)/,
    },
    {
      id: 'hinge-mounts',
      when: named(/\b(?:ideapad|pavilion|envy|inspiron|msi (?:gf|gl|modern|katana)\w*)\b/),
      unless: UNUSED,
      text: {
        fr: 'Les fixations de charnière cassent souvent sur cette gamme.',
        en: 'Hinge mounts often break in this range.',
      },
      why: {
        fr: 'Elles sont prises dans le plastique : il faut changer le capot ou le dessus du clavier.',
        en: 'They are set in the plastic, so the lid or palm rest has to be replaced.',
      },
      check: {
        fr: "Regardez les deux coins bas de l'écran pendant l'ouverture : le cadre ne doit pas se déclipser.",
        en: 'Watch both lower corners of the screen as it opens: the bezel must not pop apart.',
      },
      ask: {
        fr: 'Les charnières sont-elles fermes, sans fissure autour ?',
        en: 'Are the hinges firm, with no cracks around them?',
      },
      answeredBy: /\b(?:charniere|hinge)/,
    },
    {
      id: 'windows-11',
      when: /\b(?:i[357][ -][2-7]\d{3}[a-z]{0,2}|windows (?:7|8|10))\b/,
      unless: /\b(?:windows 11|win ?11|linux|ubuntu|i[3579][ -](?:[89]|1[0-4])\d{2,3}\w{0,2})\b/,
      text: {
        fr: 'Les processeurs anciens ne sont pas acceptés par Windows 11.',
        en: 'Older processors are not accepted by Windows 11.',
      },
      why: {
        fr: 'Le support standard de Windows 10 a pris fin en octobre 2025.',
        en: 'Standard support for Windows 10 ended in October 2025.',
      },
      check: {
        fr: 'Ouvrez Paramètres > Windows Update : la page indique si le PC peut passer à Windows 11.',
        en: 'Open Settings > Windows Update: the page says whether the PC can move to Windows 11.',
      },
      ask: {
        fr: 'Windows Update propose-t-il le passage à Windows 11 ?',
        en: 'Does Windows Update offer the move to Windows 11?',
      },
      answeredBy: /\bwin(?:dows)? ?11/,
    },
    {
      id: 'gaming-heat',
      when: named(/\b(?:gamer|gaming|rog|tuf|legion|omen|nitro|predator|victus|rtx ?\d{4})\b/),
      unless: UNUSED,
      text: {
        fr: "Les portables de jeu s'encrassent et chauffent avec les années.",
        en: 'Gaming laptops clog up and run hot over the years.',
      },
      why: {
        fr: 'La chaleur réduit les performances et fatigue la carte graphique, qui est soudée.',
        en: 'Heat cuts performance and strains the graphics chip, which is soldered in.',
      },
      check: {
        fr: 'Lancez un jeu dix minutes sur secteur : ni saccades croissantes, ni ventilateur qui racle, ni extinction.',
        en: 'Run a game for ten minutes on mains power: no growing stutter, scraping fan or shutdown.',
      },
      ask: {
        fr: 'Quelles températures atteint-il en jeu, et a-t-il été dépoussiéré ?',
        en: 'How hot does it get in games, and has it been cleaned inside?',
      },
      answeredBy: /\b(?:temperature|(?:sur)?chauff|pate thermique|depoussier|temps? (?:max|under)|overheat|thermal|repaste)/,
    },
  ],
  samples: [
    'PC portable Lenovo ThinkPad T14',
    'Dell XPS 13 i7 16 Go',
    'Ordinateur portable HP Pavilion 15',
    'PC portable gamer Asus TUF RTX 3060',
  ],
};
