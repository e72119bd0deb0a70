const SITE =
  'leboncoin|bon_coin|vinted|facebook|marketplace|messenger|site|appli|application|plateforme|platform|app|website|systeme|system';
const CHECKOUT = `${SITE}|paiement_securise|transaction_securisee|porte_monnaie|bouton|checkout|wallet|buy_button|secure_payment`;
const SEEING =
  'visite|venir|venue|voir|rdv|rendez|rencontre|deplace*|essai|essayer|passage|passer|veniez|viennes|adresse|retrait|remise|recuperer|montrer|bouger|route';
const HOLDING = 'reserve|reservation|bloque|garde|retenir|mettre_de_cote|mette_de_cote|retire_le_annonce|enleve_le_annonce';

export const PAYMENT = {
  transfer: `
    banque a banque, transmets|donne|envoie|communique mes coordonnees .. somme|argent|colis, somme|argent|fonds|sous|montant .. mon releve|compte, beneficiaire, depuis|via|par votre|ta banque,
    fr =76 #,
    virement, rib, iban, mes coordonnees bancaires, sur mon compte bancaire|perso|personnel|courant, transfert bancaire|argent|fonds, sepa, compte nickel,
    =virez, me =virer|=vires|=vire, =virer .. somme|argent|montant|#, directement sur mon compte, compte a compte,
    bank|wire|instant|direct|by|via|a|the|you =transfer, =transfer the|me|#|€|£|it|only|first, you|please|to wire, wire the|me|#|€, my bank details|account, sort code, by bacs,
    straight|directly to|into my account|bank,
    bank to bank, money|funds .. my account|bank, as a payee, from your bank,
    by bank? wire, bank wire,
    votre|ta banque a la mienne`,
  friendsAndFamily: `
    en ami|amis, paypal sans .. protection|garantie|frais,
    comme .. un|une ami|proche|amie .. paypal|achat, paypal .. comme si, sans cocher|indiquer|mentionner|preciser .. achat|bien|vente|motif, option .. personnel|sans_frais|gratuite,
    entre proche|ami|amis, paypal .. ami|amis|proche|famille|friend|family|gift|cadeau|perso|ff|don, paypal sans frais|protection, ami|amis /|et|ou famille|proche, famille /|et|ou ami|amis,
    option|mode|cochez|choisissez|selectionnez .. ami|amis|proche, argent|envoi un proche|ami, pas .. biens et|ou|/ services,
    friend and|&|/|or? family, family and|&|/|or friend, f & f, fnf, send|sent|mark .. as a? gift|friend, not goods and|& services, personal payment,
    someone you know|trust, option .. friend|personal|family, rather than a purchase|goods, not .. as a purchase|goods,
    paypal f & f`,
  paypal: 'paypal, pay pal',
  instantApp: `
    appli|application de votre|ta banque, appli|application bancaire, euro|€|argent|somme|paye .. sur|avec mon numero,
    wero, lydia, paylib, revolut, sumeria, pumpkin, lyf pay, payconiq, twint, bizum, satispay, zelle, venmo, cash app, cashapp, skrill, via|par|by|on|through wise,
    banking app, money .. my number`,
  prepaid: `
    buraliste, bureau de tabac,
    coupon|recharge|ticket|code|carte|par|en|via|ou =pcs, =pcs mastercard|ou, transcash, trans cash, neosurf, paysafe*, toneo, cashlib, flexepin, carte|bon|cheque cadeau,
    carte|coupon|recharge|ticket prepaye, coupon|recharge|ticket .. tabac|buraliste, tabac|buraliste .. coupon|recharge|ticket, en|par coupon,
    carte|code itunes|amazon|google_play|steam, gift|prepaid|itunes|amazon card|voucher, giftcard, steam|apple voucher|gift, top up voucher,
    tobacconist, voucher .. code|tabac|shop`,
  crypto: 'crypto, cryptomonnaie, cryptocurrency, bitcoin, btc, usdt, usdc, ethereum, eth, binance, tether',
  moneyOrder: `
    argent ria, billets|especes|argent .. enveloppe|courrier,
    western union, moneygram, money gram, mandat cash|postal|express|international|urgent|compte, par|votre|un mandat, par|via ria, orange|mobile money,
    worldremit, remitly, money|postal order, cheque par courrier|poste, reception|encaissement cheque, envoyez cheque,
    cash .. envelope|post,
    transfert|mandat ria,
    guichet|agence|bureau ria`,
  cash: 'espece, en|du liquide, cash, cheque de banque',
  goodsAndServices: `biens et|ou|/ services, avec protection|frais, goods and|& services, with buyer? protection`,
  secureClaim: `paiement|transaction|compte|service|virement|rib|iban .. securise|sequestre, rib|iban|compte leboncoin|vinted, secure payment|account, escrow account`,
  bankDetails: `
    fr =76 #,
    rib, iban, coordonnees bancaires, compte sequestre|securise, bank details, account number`,
  /** Money that comes from someone other than the buyer. */
  payout: `virement de|du ${SITE}|salaire|retraite, ${SITE} me .. virement, le|la|les ai|avais paye|achete`,
  choice: 'ou, sinon, aussi, au choix, comme vous|tu voulez|veux|preferez|preferes, possible, or, either, otherwise, also',
  accepts: `accepte, je prends, uniquement, seulement, accept*, i take, only`,
  protectedPayment: `
    paiement|achat|transaction|reglement|vente|payer|passe|achete|envoi|livraison .. ${SITE}, paiement|transaction securise, via|par|through ${SITE},
    bouton acheter, biens et|ou|/ services, protection acheteur, goods and|& services, buyer protection, buy now? button, pay|buy .. ${SITE}`,
  /** The seller gives a reason to leave the site's payment. */
  bypass: `
    contourner|oublions ${SITE}, se|nous passer du|de ${SITE},
    ${SITE} .. retient|garde|bloque|prend|preleve|met|gourmand* .. fonds|argent|commission|frais|temps|semaine|sous, sans intermediaire,
    hors|dehors|outside|off ${SITE}, sans|pas passer par .. ${CHECKOUT}, passe|passez|achetez|payez|utilise|prends|accepte|veux|fais pas|plus .. ${CHECKOUT},
    ${CHECKOUT} .. bug*|beug*|bloque|desactive|panne|suspendu|indisponible|maintenance|plante|deconne|down|broken|frozen|glitch*|playing_up,
    ${CHECKOUT} .. marche|fonctionne|passe pas|plus, pas de paiement securise|leboncoin|vinted, pas par|via|sur ${SITE}, pas confiance .. ${SITE},
    eviter|economiser|sans|evite|economise commission, eviter|economiser frais, trop de frais|com|commission, entre nous, en direct, annule .. achat|commande,
    avoid|skip|save|dodge .. fees|commission, not use|using|trust|through .. ${SITE}, ${CHECKOUT} not work*, between us|ourselves, cancel .. order,
    ${SITE} .. holds|takes|keeps .. money|funds|cut|ages`,
  payDirectly: `paye|regle|paiement|reglement .. directement|en_direct|entre_nous|hors|en_dehors, arrange .. entre nous, pay me direct*, pay|payment .. outside|off`,
  pay: `
    participation|contribution de|aux #|frais, confie .. somme|fonds, prix|somme .. confie, provision, dedommagement, consigne .. somme,
    paye, =paie|=paies, paiement, payiez, paierez, payerez, regle, reglement, verse, versement, =avancer|=avancez|=avances, acquitter, argent, fonds, somme, les sous, montant,
    envoye|envoie|envoi|fais|faites|faire|laisse|depose|mets|demande .. # €|=e|euro|balles, envoye|=envoie|=envoies #,
    =pay|=pays, paying, paid, payment, money, funds, send|sends|sending .. #, settle,
    contribution,
    =avancer|=avances #`,
  deposit: `
    acompte, arrhes, accompte, une|petite avance, avance de # €|=e|euro|%, caution, depot de garantie, frais|cheque|montant|somme|paiement|virement de reservation, # €|=e|euro de reservation,
    premier versement, prepaiement, pre paiement, gage|preuve|signe de bonne_foi|serieux, reservation payante,
    deposit, down payment, downpayment, holding|reservation|booking|viewing fee|payment, advance payment, prepay*, good faith payment,
    something|money|# down,
    provision de #, retainer, part payment, insurance|refundable bond,
    premier virement|paiement|reglement de,
    moitie|tiers|quart .. a_la_commande|de_abord|de_avance|a_la_reservation, # % a la commande|reservation`,
  holding: `${HOLDING}, visite, rdv, rendez vous, deplace, adresse, hold, viewing, address`,
  withoutDeposit: `sans .. acompte|arrhes|versement|avance|paiement|virement|caution|argent, without .. deposit|payment|money`,
  balance: `le reste|solde|restant|complement, deduit|deduis|deduire|deductible, the rest|balance|remainder, deducted, off the price,
    other|and half,
    moitie a la livraison|reception|remise, autre moitie`,
  fee: `
    # €|=e|euro de|pour transport|transporteur|livreur|demenageur|douane|assurance|caution, transport|livraison|demenageur .. a payer|regler|avancer,
    relais|colis|paquet|douane|transporteur|livreur .. attend|demande|reclame|exige .. participation|supplement|complement|#, supplement|complement .. affranchissement|livraison|port, frais supplementaires,
    frais .. regler|payer|avancer|verser, # €|=e|euro de frais,
    frais de? dossier|douane|dedouanement|assurance|transport|transporteur|deblocage|deplacement|gardiennage|convoyage|acheminement|transit|activation|stockage|sortie|demenagement|rapatriement,
    assurance .. colis|transport|remboursable|livraison, frais|taxe .. remboursable|rembourse, taxe|droits douane*, payer|regler|avancer transporteur|demenageur|essence|carburant|trajet|peage|transport|livreur,
    customs|insurance|release|handling|admin|transport|=courier|clearance|refundable|moving|storage fee|charge|cost, cover|pay .. fuel|petrol|movers|transport|=courier,
    redelivery|extra|small fee|charge, surcharge,
    ouverture du? dossier, cotisation, assurance de # €,
    participe|participation .. diesel|gasoil|gazole|essence|carburant|peage|trajet,
    frais de rendez|rdv|visite`,
  beforeSeeing: `
    avant .. ${SEEING}, avant que .. ${SEEING}, sans le|la? avoir vu, puis|ensuite|apres|et .. donne|envoie|communique .. adresse, adresse .. apres|reception|une_fois,
    before .. view*|come|coming|visit*|see|seeing|meet*|collect*|pickup|pick|drive|address, sight unseen, then .. the address, address .. once|after,
    avant que je parte|vienne|prenne, before i set off|out`,
  beforehand: `
    payer|regler|paiement|reglement|virement avant,
    de|a_le|en|par avance, au prealable, prealable*, de abord, en amont, en premier, a la commande, avant .. envoi|envoye|expedi*|livraison|depart|poste|livre,
    des|apres|a reception de|du|des, des|apres|une_fois .. recu|paiement|virement|reglement|paye|credite|encaisse|effectue, des que .. recois|argent|fonds|fait,
    envoie|expedie|poste .. apres|ensuite|derriere|dans_la_foulee,
    upfront, up front, in advance, beforehand, first, before .. ship*|post*|send*|dispatch*|deliver*, once|after|when|soon_as .. paid|payment|money|funds|lands|clears|received`,
  toReserve: `
    pour|afin .. ${HOLDING}, pour|afin que .. ${HOLDING}, ici votre|ta venue|visite|passage, pour .. refuse|decline|ecarte|dire_non .. autres, si .. voulez|veux|souhaitez .. ${HOLDING}, ${HOLDING} .. contre|moyennant|des_reception|apres|si|que_si|que_avec|que_contre,
    pour|afin .. confirmer|valider|garantir|prouver|montrer .. rdv|rendez|visite|serieux|venue|interet|engagement, et je .. ${HOLDING}|mets_de_cote,
    to hold|reserve|secure, to keep it, gets it reserved|held, to take .. down|off, hold|reserve .. if|once, and i .. hold|reserve, to show|prove .. serious`,
  payAgain: `
    repaye, refaire|refaites|refais|renouveler|recommencer|relancer|renvoyer|renvoie .. paiement|virement|reglement|somme|wero|coupon|montant, payer|regler .. nouveau|seconde_fois|deuxieme_fois,
    second|deuxieme|nouveau paiement|virement, pay|send|=transfer .. again, resend|redo .. payment|money|=transfer, second payment,
    paiement|virement|wero|transaction .. refaites|refais|recommencez, refaites le|en`,
  inPerson: `
    sur place, main propre, face a face, en personne, de visu, devant moi|vous|toi, ensemble, le jour de|du|j|je|meme, au|lors|pendant|moment .. rdv|rendez|retrait|remise|rencontre|enlevement|visite|vente|essai|cession,
    a la remise|recuperation|signature|vente, a le enlevement, apres .. essai|test|verification|vu|essaye|verifie|visite|essayage, une fois .. vu|essaye|teste|verifie|coffre|charge|ici|la_bas|main,
    quand|lorsque .. venez|viendrez|viens|passez|passes|serez|voit|verra|recuperez|aurez_vu|aurez_teste, en venant, chez moi, a la maison, a votre|ton arrivee, contre remise, a la banque, au guichet,
    in person, face to face, on|at|upon collection|pickup|pick_up|handover|the_day|the_spot|arrival|the_door|viewing, when you|we .. come|collect|pick|meet|here|arrive|see|seen|happy,
    after|once .. seen|tried|tested|test|checked|happy|inspected, in front of, together, at my place|house|flat|home, in hand, when i hand,
    dans mon|notre salon|cuisine|garage, cote a cote, en face de, le|la|les as|avez|auras|aurez .. en|dans main, au moment ou, quand|lorsque .. essaye|teste|vu|verifie|recupere, after|once .. look|tried, =here once|when,
    while you are here`,
  confirmReceipt: `
    valide|confirme|accuse .. reception|livraison, clique|appuie|appuyez|mets|mettez|mettre|valide|faire|faites|coche .. tout_est_ok|tout_est_bon|colis_recu|article_recu|bien_recu,
    liberer|debloquer fonds|argent|paiement, confirm .. receipt|delivery|received, mark .. received|delivered, press|click|tap|hit .. everything_is_ok, release funds|money|payment,
    marque|confirme|valide|declare .. comme recu|livre, confirme|valide que tout est ok,
    valide|confirme la conformite, cloture|termine la commande|transaction, commande|article|colis .. en|comme recu|livre, dire|mets|mettez|indique|declare|confirme .. que vous|tu .. recu|eu,
    mets|mettez|mettre|coche|clique_sur recu|conforme, say|confirm|tell .. you .. received|got, complete|close the order,
    reception confirme|valide, marque recu|livre, =liberez|=debloquez fonds|argent|paiement, clique|appuie|appuyez|coche|indique .. conforme|je_ai_recu, accepte le colis sur, declare .. recu|livre,
    dis|dites a vinted|leboncoin que, tell vinted|leboncoin, shows|order as received|delivered, accept the item`,
  beforeArrival: `avant .. recevoir|recu|arrive*|ouvrir|reception|envoi|livraison, des maintenant, sans attendre, en|par avance, before .. arriv*|get|receiv*|open*|ship*, in advance, early,
    pouvez|peux deja, quand meme, meme si, pas encore, en route|transit|attendant, plus tot, pas .. attendre, attendez|attends pas, sans ouvrir, comme si, anyway, already, even if|though, on its|the way, in transit, without opening, no need to wait,
    avant de tester|deballer|essayer|venir,
    avant le expedition`,
  /** "Validez", with nothing said of what. */
  confirms: `=validez|=valider|=valides|=confirmez|=confirmer|=confirmes, confirm,
    =confirmiez|=validiez`,
  /** What a buyer may rightly confirm before the parcel leaves. */
  orderDetail: `adresse, point relais, taille, pointure, couleur, heure, horaire, creneau, rdv, rendez vous, venue, offre, panier, achat, commande, prix, choix, paiement, virement, lien, code, compte, confirmez|confirme moi, me le? confirmer,
    address, size, colour, time, offer, order, purchase, price, payment, link, account, pickup point`,
  willShip: `je .. =envoie|=expedie|=poste|=envoyer|=expedier, i .. ship|post|send,
    je puisse .. poster|envoyer|expedier, colis suivra`,
  atDispatch: `
    des le envoi|expedition, numero de suivi, preuve de depot, pour|afin .. envoi|expedition|bordereau|etiquette, apres le achat, quand part, envoyez|envoies quand,
    tracking number, when will you ship|send|post`,
  needsMoney:
    'besoin .. sous|argent|thune, touche|recois|debloque le|mon argent, paye plus vite, mon loyer, need the cash|money, so i get paid',
  toReceive: '=recevoir|=recevras|=recevrez, =receive|=receiving',
  hasArrived: 'le ai recu|recupere, bien recu|arrive, colis recupere, got it today|yesterday, it has? arrived',
  onArrival: `a la? reception, quand|une_fois|des_que .. recu|recois|recevez, when|once .. arrives|received|get,
    a le arrivee, apres .. recu|reception|livraison|teste|verifie|essai|essaye, suivi indique|dit|affiche livre, after .. arrives|checked|tested|delivery, says|shows delivered,
    avant de valider|confirmer|cliquer, before you? confirm*|tap*,
    quand|lorsque .. arrive|aurez|auras, une fois .. livre|arrive, apres votre|ta confirmation|validation, si tout va|est bien|conforme|bon|ok, when|once it turns|shows up, if all is well`,
};
