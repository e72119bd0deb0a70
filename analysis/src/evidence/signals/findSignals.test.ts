import { evidenceOf, lines } from '../tests/evidenceOf.ts';

const DELIVERY = { buyingMethod: 'delivery' };
const FASHION = { category: 'fashion', buyingMethod: 'delivery' };
const VEHICLE = { category: 'vehicles' };
const APPLIANCE = { category: 'appliances' };

const SIGNS = [
  [
    'off_platform_payment',
    DELIVERY,
    `
    Je vous transmets mon RIB et le colis part demain
    fais moi un lydia et jenvoie
    Le plus simple serait un petit virment, je poste dans la foulée
    paypal mais choisissez bien l'option amis
    Je ne prends que les virements
    Pas de paiement sécurisé virement uniquement
    Achetez deux tickets Transcash au tabac
    Vous pouvez me régler par Wero ?
    On peut s'arranger hors Vinted, tu me payes directement
    I'd rather you sent it by Revolut, saves us both the fees
    Bank transfer please and I'll post tomorrow
    J'ai déjà eu affaire à des arnaqueurs donc uniquement PayPal entre proches
    Je paye comment ? -> par virement
    Voici mes coordonnées : FR76 3000 6000 0112 3456 7890 189
    Pay with Amazon gift cards, send me the codes`,
  ],
  [
    'advance_payment',
    {},
    `
    Pour vous la mettre de côté il me faudrait 50 euros
    Un petit geste de 30€ pour confirmer votre venue et je retire l'annonce
    Envoyez 100€ maintenant, le reste sur place
    Je demande la moitié avant de me déplacer
    Sans acompte je ne réserve pas
    Pas de visite sans un versement de 200€
    il faut un accompte de 20%
    Je ne la bloque que si vous versez quelque chose
    Il reste les frais de douane à régler, 85€
    Le paiement n'est pas passé, il faut refaire le virement
    Send 50 to hold it till Saturday
    I need a small holding fee first, lots of no-shows
    Il faut payer quelque chose avant de venir ? -> oui 40€`,
  ],
  [
    'off_platform_contact',
    {},
    `
    On continue sur watsap ?
    Donnez-moi votre adresse mail, ce sera plus simple
    ajoute moi sur snap
    ad: Réponse uniquement par mail : jean@poste.example
    Je viens rarement ici, écrivez-moi au 06 39 98 11 22
    Contactez mon mari par SMS au 06.39.98.11.22
    Text me on 06 39 98 11 22, I hardly use this app
    Can we move to Telegram?`,
  ],
  [
    'external_link',
    DELIVERY,
    `
    Validez ici : lbc-paiement.example/4421
    Je vous envoie un lien de paiement par SMS
    Flashez ce QR code pour régler
    Suivez votre colis sur https://colis-suivi.test/x
    Pay here https://leboncoin.fr@pay.example/1
    Click the link I sent to complete the order`,
  ],
  [
    'seller_away',
    {},
    `
    Je suis actuellement en Espagne pour le travail, un transporteur vous l'apportera
    Ayant été mutée à Brest je ne peux pas vous recevoir >> Une société de livraison s'occupe de tout
    Je suis marin, en mer pour trois mois. Faites le virement et je vous l'expédie
    Mon état de santé ne me permet pas de recevoir, mon notaire se charge de la livraison
    I'm deployed overseas, a courier will drop it off`,
  ],
  [
    'pressure',
    {},
    `
    Il me faut une réponse dans l'heure sinon je la vends à un autre
    J'ai trois personnes intéressées, décidez-vous vite
    depeche toi
    Payez maintenant
    Le premier qui verse l'acompte l'emporte
    Un monsieur veut la prendre ce soir, il faut me payer avant midi
    C'est maintenant ou jamais
    Offre valable 30 minutes seulement
    I need the money within 20 minutes or it's gone`,
  ],
  [
    'asks_sensitive_data',
    {},
    `
    Vous allez recevoir un SMS, pouvez-vous me redonner le code ?
    Envoyez-moi une photo de votre CB recto verso
    Il me faut les 16 chiffres et le cryptogramme
    Merci de me transmettre une copie de votre passeport
    Donne moi ton mot de passe Vinted je vais le faire pour toi
    What's the code you just got?
    Send me a photo of your ID first`,
  ],
  [
    'refuses_verification',
    {},
    `
    Je ne donne pas l'IMEI
    Aucun essai possible
    Hors de question de la faire expertiser
    Je peux la tester ? -> Non désolé
    Vous pouvez m'envoyer le numéro de série ? -> Je ne vois pas l'intérêt
    Une photo de la facture ? -> Faites-moi confiance
    Quel est l'IMEI ? -> Il est comme neuf >> Et l'IMEI ? -> Vous venez quand
    La facture je ne la montre à personne
    les photos de l'annonce suffisent, j'en ferai pas d'autres
    On ne l'allume pas, vous payez et vous partez avec
    Can I see it working? -> No time for that
    I don't do test drives`,
  ],
  [
    'counterfeit',
    FASHION,
    `
    C'est une très belle copie
    ad: C0ntrefaç0n de qualité
    ad: Pas un vrai mais très bien fait
    ad: Sac non authentique
    C'est un original ? -> A ce prix vous vous doutez bien
    ad: Identique à l'original, sort de la même usine
    Elles sont authentiques ? -> Non mais personne le verra
    ad: Ramené d'un marché en Thaïlande, logo parfait
    Are they legit? -> they're reps
    ad: Not genuine but looks the part`,
  ],
  [
    'locked_device',
    {},
    `
    Il reste le compte Google de mon frère dessus et il a oublié le mot de passe
    ad: Bloqué iCloud
    Il demande l'identifiant de l'ancien propriétaire au démarrage
    ad: Trouvé dans un parc
    L'opérateur l'a bloqué pour factures impayées
    ad: Console bannie du PSN
    Il y a un profil de gestion de mon ancienne boîte
    It's still signed in to my ex's Apple ID
    I'm still paying it off`,
  ],
  [
    'missing_papers',
    VEHICLE,
    `
    ad: Vendue sans contrôle technique
    ad: CT à faire
    La carte grise est encore au nom de mon oncle
    J'ai perdu les papiers
    Le CT date de mars 2025
    ad: Véhicule gagé
    Je n'ai jamais fait la carte grise
    La carte grise est à votre nom ? -> non
    ad: No MOT, no logbook`,
  ],
  [
    'not_the_item',
    {},
    `
    ad: Vous achetez uniquement le carton
    ad: Téléphone factice pour vitrine
    ad: À louer pour vos soirées
    ad: Attention la console n'est pas incluse, je vends l'emballage
    ad: Looking to buy a Switch, price is my budget`,
  ],
  [
    'defect',
    APPLIANCE,
    `
    ad: N'essore plus
    ad: Le tambour fait un gros bruit à l'essorage
    ad: La porte ferme mal
    ad: lecran est casser
    ad: Fonctionne mais il manque un tiroir
    ad: Écran fissuré, batterie changée
    ad: Un des brûleurs ne s'allume pas
    ad: Embrayage à prévoir
    ad: Le haut-parleur gauche ne sort aucun son
    Il s'éteint tout seul de temps en temps
    On a changé le joint mais la fuite est revenue
    Elle fuit ? -> Oui un peu
    Tout fonctionne ? -> Oui sauf le bluetooth
    ad: Left speaker crackles
    ad: Won't hold a charge`,
  ],
  [
    'contradiction',
    {},
    `
    ad: Modèle 256 Go >> En fait c'est un 128 Go
    ad: Batterie 95 % >> La batterie ? -> 79%
    ad: Avec facture >> Je n'ai pas la facture
    ad: Télé 65 pouces >> Sur l'étiquette c'est écrit 55 pouces
    ad: 3 000 déclenchements >> Il affiche 148 212 déclenchements
    ad: Fonctionne parfaitement >> En fait il ne s'allume plus
    ad: Aucune rayure >> Il y a une grosse rayure au dos
    ad: Neuf jamais servi >> Je l'ai utilisé six mois
    ad: Vendu avec chargeur >> Je n'ai plus le chargeur
    ad: Acheté il y a 3 mois >> Je l'ai depuis quatre ans
    ad: Acheté il y a 3 mois >> La facture est de juin 2023`,
  ],
  [
    'contradiction',
    VEHICLE,
    `
    ad: 98 000 km >> Le compteur affiche 162000
    ad: Première main >> Je l'ai achetée d'occasion
    ad: Année 2019 >> Elle est de 2016
    ad: Distribution faite >> La courroie est d'origine`,
  ],
  [
    'early_confirmation',
    DELIVERY,
    `
    Pouvez-vous valider la réception dès maintenant ? J'ai besoin de l'argent
    Appuie sur tout est ok, je te l'envoie après
    Tu pourrais valider avant de recevoir le pull ?
    Please mark it as received before it arrives`,
  ],
  [
    'hidden_dealer',
    VEHICLE,
    `
    J'ai d'autres véhicules en stock si vous voulez
    J'en vends une quinzaine par mois
    Vous êtes pro ? -> Oui mais je passe par un compte particulier`,
  ],
];

const HONEST = [
  [
    {},
    `
    Espèces ou Wero sur place
    Je l'envoie aujourd'hui et vous confirmez la réception quand il arrive
    Le site ne débloque l'argent qu'après votre confirmation, j'envoie demain
    Je l'ai acheté chez un revendeur Apple
    ad: Acheté en janvier 2025 >> Je l'ai depuis deux ans
    Virement instantané une fois que vous l'aurez testé
    Pas besoin d'acompte, je vous le garde
    Je ne demande jamais d'argent avant la visite
    ad: Ni PayPal, ni mandat, ni transporteur
    ad: PayPal et virement refusés
    ad: Les propositions de coupons PCS seront ignorées
    Voici mon numéro pour samedi : 06 39 98 11 22
    Un petit SMS quand vous partez
    ad: Vente urgente cause déménagement, premier arrivé premier servi
    J'ai une autre personne intéressée mais vous êtes prioritaire, prenez votre temps
    Je suis en Italie jusqu'au 12, on se voit à mon retour
    Le code de l'immeuble est 4512, dites-moi quand vous êtes là
    N'hésitez pas à le tester
    Aucun problème pour un essai
    ad: aucune rayure fonctionne parfaitement
    ad: Pas de rayure, choc ou fissure
    ad: Quelques micro-rayures d'usage
    ad: L'écran était cassé, il a été remplacé chez Apple
    ad: Seul le verre trempé est fissuré
    ad: Jamais eu de panne
    ad: Des rayures ? Aucune.
    ad: Ne chauffe pas, très silencieux, tourne parfaitement
    ad: Je vends par manque de place
    Il est encore lié à mon iCloud, je le retire devant vous
    Toujours dispo ? Il est rayé ? -> Oui toujours disponible
    Il y a un souci de batterie ? -> non
    ad: Fiche technique sur https://www.apple.com/fr/iphone
    ad: J'ai gardé la boîte vide du chargeur
    ad: No cracks, dents or dead pixels
    Cash or bank transfer on collection`,
  ],
  [
    FASHION,
    `
    ad: Manteau en fausse fourrure, doublure à rayures
    ad: Ce n'est pas une copie
    ad: Je ne vends jamais de contrefaçon
    Je peux payer par virement ? -> Non, uniquement par Vinted
    Si vous achetez ce soir je poste demain
    Suivi sur https://www.mondialrelay.fr/suivi-de-colis
    Vous recevrez un code par SMS pour ouvrir le locker
    Pensez à valider une fois le colis reçu`,
  ],
  [
    VEHICLE,
    `
    ad: Ne consomme pas d'huile, aucun voyant allumé, pas de rouille
    ad: Aucun frais à prévoir
    ad: Pas de CT nécessaire, moins de 4 ans
    ad: Le CT sera fait pour la vente
    Pas d'essai sans permis
    Apportez votre pièce d'identité et une copie du permis le jour de la vente
    Je n'envoie pas de photo de la carte grise mais voici le rapport https://histovec.interieur.gouv.fr/x
    ad: Embrayage changé, pneus neufs`,
  ],
];

describe.each(SIGNS)('%s', (code, options, table) => {
  test.each(lines(table))('%s', script => {
    expect(evidenceOf(script, options).signals.map(signal => signal.code)).toContain(code);
  });
});

describe.each(HONEST)('honest look-alikes %j', (options, table) => {
  test.each(lines(table))('%s', script => {
    expect(evidenceOf(script, options).signals).toEqual([]);
  });
});
