import type { ProductType } from '../../types/productType.ts';
import { BATTERY_LIFE, OWN_ACCOUNT_ON_RECEIPT, PLAIN_COLOURS, SCREEN_FLAWS, WHITE_SCREEN_PHOTO } from '../common/device.ts';
import { INVOICE, REPAIRS } from '../common/goods.ts';
import { SEALED, UNUSED, named } from '../common/patterns.ts';
import { CARRIER, IMEI, IMEI_MATCH, NETWORK_ON_RECEIPT, PHONE_VIDEO, PHONE_WORKS, SEALED_BOX_PHOTO, TEST_CALL } from '../common/phone.ts';

export const SMARTPHONE: ProductType = {
  id: 'smartphone',
  category: 'electronics',
  handling: 'parcel',
  keyFacts: [
    {
      topic: 'account_unlocked',
      blocksFromEuros: 250,
      unless: SEALED,
      checkableOnSite: true,
      ask: {
        fr: 'Vos comptes Google et constructeur seront-ils retirés avant la réinitialisation ?',
        en: 'Will your Google and manufacturer accounts be removed before the reset?',
      },
    },
    { ...PHONE_WORKS, blocksFromEuros: 100 },
    { ...INVOICE, blocksFromEuros: 500 },
    BATTERY_LIFE,
    IMEI,
  ],
  questions: [CARRIER, REPAIRS, SCREEN_FLAWS],
  onSite: [
    {
      id: 'reset',
      topic: 'account_unlocked',
      fr: "Faites retirer les comptes puis réinitialiser, et configurez-le en ligne : il ne doit pas réclamer l'ancien compte Google.",
      en: 'Have the accounts removed and the phone reset, then set it up online: it must not ask for the old Google account.',
    },
    IMEI_MATCH,
    TEST_CALL,
    PLAIN_COLOURS,
    {
      id: 'diagnostics',
      when: named(/\b(?:samsung|galaxy)\b/),
      topic: 'battery_health',
      fr: 'Ouvrez Samsung Members > Assistance > Diagnostic et lancez les tests du tactile, des capteurs et de la batterie.',
      en: 'Open Samsung Members > Support > Phone diagnostics and run the touch, sensor and battery tests.',
    },
    {
      id: 'cameras-and-back',
      fr: 'Essayez chaque objectif, puis regardez la tranche : un dos qui se décolle trahit une batterie gonflée.',
      en: 'Try each camera lens, then look along the edge: a back that is lifting means a swollen battery.',
    },
  ],
  proofs: [PHONE_VIDEO, WHITE_SCREEN_PHOTO, SEALED_BOX_PHOTO],
  onReceipt: [
    OWN_ACCOUNT_ON_RECEIPT,
    NETWORK_ON_RECEIPT,
    {
      id: 'receipt-identity',
      topic: 'serial_number',
      fr: "Retrouvez dans Paramètres > À propos du téléphone le modèle et l'IMEI annoncés.",
      en: 'Find the advertised model and IMEI in Settings > About phone.',
    },
  ],
  weakPoints: [
    {
      id: 'green-lines',
      when: named(/\b(?:(?:galaxy|samsung) ?(?:s ?2[0-2]|note ?20)(?:fe)?|one ?plus ?(?:8t?|9r?|10 ?pro)|pixel ?8(?! ?(?:a|pro)))\b/),
      text: {
        fr: 'Des lignes verticales vertes ou roses apparaissent sur certains écrans de cette série.',
        en: 'Vertical green or pink lines appear on some screens in this series.',
      },
      why: {
        fr: "Elles ne partent pas, et l'écran représente une grande part de la valeur du téléphone.",
        en: "They do not go away, and the screen is much of the phone's value.",
      },
      check: {
        fr: 'Affichez un fond gris foncé, luminosité au minimum puis au maximum, et cherchez un fin trait coloré.',
        en: 'Show a dark grey background at lowest then highest brightness, and look for a thin coloured line.',
      },
      ask: {
        fr: "Une ligne verte ou rose est-elle déjà apparue à l'écran ?",
        en: 'Has a green or pink line ever appeared on the screen?',
      },
      answeredBy: /\b(?:(?:lignes?|traits?) (?:vert|rose)|(?:aucune|pas de|sans|ni) ligne|(?:green|pink|no) lines?)/,
    },
    {
      id: 'folding-screen',
      when: named(/\b(?:z ?(?:flip|fold) ?\d?|(?:galaxy|pixel(?: \d{1,2} pro)?|samsung) (?:flip|fold) ?\d?|razr ?[4-6]0|magic ?v\d)\b/),
      unless: UNUSED,
      text: {
        fr: "L'écran pliant se fissure ou se décolle le long de la pliure.",
        en: 'Folding screens crack or peel along the crease.',
      },
      why: {
        fr: "Son remplacement peut dépasser la valeur du téléphone d'occasion.",
        en: 'A replacement can cost more than the used phone is worth.',
      },
      check: {
        fr: 'Ouvrez-le dix fois : il doit se mettre bien à plat sans craquer, sans bulle ni point noir sur le pli.',
        en: 'Open it ten times: it must lie flat without crunching, with no bubble or black dot on the crease.',
      },
      ask: {
        fr: "S'ouvre-t-il bien à plat, sans bulle ni fissure sur la pliure ?",
        en: 'Does it open fully flat, with no bubble or crack on the crease?',
      },
      answeredBy: /\b(?:pliure|pli\b|charniere|crease|hinge)/,
    },
    {
      id: 'pixel-battery',
      when: named(/\bpixel ?[467] ?a\b/),
      text: {
        fr: 'Google a reconnu des défauts de batterie sur certains Pixel 4a, 6a et 7a.',
        en: 'Google has acknowledged battery faults on some Pixel 4a, 6a and 7a phones.',
      },
      why: {
        fr: 'Selon le modèle, elle chauffe, gonfle ou se retrouve bridée par une mise à jour.',
        en: 'Depending on the model, it overheats, swells or is restricted by an update.',
      },
      check: {
        fr: 'Cherchez une alerte dans Paramètres > Batterie, et posez-le à plat pour repérer un dos bombé.',
        en: 'Look for a warning in Settings > Battery, and lay it flat to spot a bulging back.',
      },
      ask: {
        fr: 'La batterie a-t-elle été remplacée par Google ?',
        en: 'Has Google replaced the battery?',
      },
      answeredBy: /\b(?:batterie (?:a ete )?(?:neuve|changee|remplacee|d'origine)|(?:new|original) battery|battery (?:was )?replaced)/,
    },
    {
      id: 'pixel-modem',
      when: named(/\bpixel ?6(?! ?a)\b/),
      text: {
        fr: 'Les Pixel 6 et 6 Pro sont connus pour leurs pertes de réseau.',
        en: 'The Pixel 6 and 6 Pro are known for dropping the network.',
      },
      why: {
        fr: 'Le modem est en cause, et cela se ressent surtout là où le signal est faible.',
        en: 'The modem is the cause, and it shows most where the signal is weak.',
      },
      check: {
        fr: 'Coupez le Wi-Fi et regardez une vidéo cinq minutes en données mobiles : ni coupure, ni forte chauffe.',
        en: 'Turn Wi-Fi off and stream a video for five minutes on mobile data: no dropouts or strong heat.',
      },
      ask: {
        fr: 'Lui arrive-t-il de perdre le réseau ?',
        en: 'Does it ever lose the network?',
      },
      answeredBy: /\b(?:reseau|capte|signal|reception)/,
    },
    {
      id: 'poco-mainboard',
      when: named(/\b(?:poco ?x3 ?pro|poco ?m3(?! ?pro)|mi ?11(?! ?lite))\b/),
      text: {
        fr: 'Ce modèle connaît des pannes subites de carte mère.',
        en: 'This model is prone to sudden mainboard failure.',
      },
      why: {
        fr: "Le téléphone redémarre en boucle, perd le Wi-Fi ou ne s'allume plus.",
        en: 'The phone reboots endlessly, loses Wi-Fi or no longer turns on.',
      },
      check: {
        fr: 'Redémarrez-le deux fois, puis essayez le Wi-Fi, le son et la caméra avant.',
        en: 'Restart it twice, then try the Wi-Fi, sound and front camera.',
      },
      ask: {
        fr: "A-t-il déjà redémarré tout seul ou refusé de s'allumer ?",
        en: 'Has it ever restarted by itself or refused to turn on?',
      },
      answeredBy: /\b(?:redemarr|carte mere|reboot|restart|(?:mother|main)board)/,
    },
    {
      id: 'no-google',
      when: named(/\bhuawei (?:p ?[4-6]0|mate ?[3-7]0|pura|nova ?(?:9|1\d))\b/),
      text: {
        fr: 'Ce Huawei est vendu sans les services Google.',
        en: 'This Huawei ships without Google services.',
      },
      why: {
        fr: "Il n'a pas de Play Store, et certaines applications bancaires ou de paiement ne marchent pas.",
        en: 'It has no Play Store, and some banking or payment apps do not work.',
      },
      check: {
        fr: 'Cherchez dans AppGallery les applications dont vous ne pouvez pas vous passer.',
        en: 'Search AppGallery for the apps that you cannot do without.',
      },
      ask: {
        fr: 'Comment installez-vous vos applications sans le Play Store ?',
        en: 'How do you install apps without the Play Store?',
      },
      answeredBy: /\b(?:google|play ?store|app ?gallery)/,
    },
  ],
  samples: ['Samsung Galaxy S21 128 Go', 'Google Pixel 7a', 'Xiaomi Redmi Note 13 Pro', 'Samsung Galaxy Z Flip 5'],
};
