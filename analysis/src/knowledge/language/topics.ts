import { NOT } from './grammar.ts';

const OTHER_PERSON =
  'ancien|ancienne|precedent|ami|amie|pote|copain|copine|cousin|cousine|oncle|tante|frere|soeur|pere|mere|grand|ex|voisin|collegue|beau|belle|defunt|quelqu|tiers|autre|monsieur|dame|gars|mec|personne|vendeur|premier|organisme|banque|societe|garage|loueur|proprio|proprietaire|type';

/** The things that a buyer wants settled, and what a seller says of them. */
export const TOPIC_WORDS = {
  invoice: `
    =facture|=factures|=factur, ticket, preuve|justificatif|bon|attestation de? achat|commande, recu de? achat|caisse|paiement, le|un|avec recu, confirmation|mail de commande|achat,
    receipt, invoice, proof of purchase, order confirmation|mail, factura, scontrino, fattura, rechnung,
    ticket de achat|caisse, recu de|du boutique|magasin, document|papier de achat`,
  purchaseInvoice: `facture de? achat, purchase invoice|receipt,
    celle de achat`,
  invoices: `=factures|=facture|=invoices|=receipts|=bills`,
  warranty: `=garantie|=garanties, =garanti|=garantis, couvert jusqu|par_le_fabricant|par_le_constructeur, the guarantee, sous garanti, apple care, applecare, warranty, under|year|month|manufacturer guarantee, guaranteed until|for, garantia, garanzia`,
  /** "Garanti" as a promise, with no warranty behind it. */
  vouches: `garanti .. authentique|origine|original|sans|authenticite, effet|succes|confort|qualite garanti`,
  expired: `
    expire, perime, depasse, fini, termine, echu, hors garantie, plus de|sous? garanti, plus|pas valable|valide|bon|a_jour, pris fin, plus de # mois|an|ans, plus de six|un|deux mois|an|ans, trop vieux|ancien,
    expired, ran|run out, out of warranty|date, lapsed, ended, is over, overdue, no_longer|not valid`,
  remaining: 'reste, encore, left, remaining',
  until: `jusqu, jusque, valable, valide, expire, fin, prochain, until, till, valid, expires`,
  accessory: `
    accessoire, chargeur, cable, cordon, alimentation, alim, adaptateur, boite, emballage|carton de origine, notice, manuel, mode de emploi, telecommande, manette, joy con, dock, station, socle, housse, etui, sacoche, coque, pochette, dustbag, dust bag, coffret, mallette, valise, sac de transport,
    embout, brosse, tuyau, flexible, lance, buse, bol, fouet, panier, varoma, spatule, cuve, grille, lechefrite, bouchon, pare soleil, bandouliere, dragonne, maillon, stylet, pedale, pupitre, habillage, ombrelle, radiocommande, helice, #|deux|trois batteries, double des cles, #|deux cles|clefs, full set, bac de ramassage, support,
    accessor*, =charger, lead, power supply|brick|cord, power|ac|mains|the|and|with =adapter, box, manual, remote, =controller|=controllers, case, stand, attachment, tools, bowl, whisk, tamper, jug, basket, caps, hood, carry bag, pegs, rain cover, spare key, #|two|both keys, cargador, caja, scatola,
    =tetes, poelon, godet, fixation, two|spare|extra batteries,
    clayette, cadenas`,
  gearbox: `boite de? vitesse|auto|automatique|manuelle|meca*|#|dsg|edc|eat`,
  included: `
    sont dans,
    avec, fourni, inclus, incluse, compris, livre, vendu, dans sa|son|leur, de origine, present, offert, +, tous|toutes, sont la, y est|sont, je ai, donne, joins, mets, accompagne, ainsi que, complet, disponible,
    with, includ*, comes|come, supplied, all, original, plus, are there, have, thrown in, con, incluye,
    are in,
    =incluses`,
  complete: 'complet, =complete, tout y est, tout est la|fourni|inclus, full set, everything included, all there, boxed',
  comesWith: `
    compris, comprise,
    je donne|laisse|mets|rajoute .. avec, offert|offerte avec,
    fourni, inclus, incluse, livre|vendu avec, included, comes with, supplied with, thrown in,
    =incluses,
    throw in`,
  bare: `vendu|vendue|livre nu|seul|seule, console|telephone|appareil|machine|tablette seul|seule, console|phone|unit|tool|tablet only, bare unit|tool`,
  battery: `batterie, battery, =batteries, autonomie, accu, capacite max*, soh, bateria, batteria, akku, tient|tiennent|holds .. charge,
    cycles de charge, cycle count, km avec une charge`,
  chargeLevel: `charge|recharge|eteint|coupe a #, charged to #`,
  healthy: `
    bon, bonne, neuf, neuve, excellent, parfait, parfaitement, impeccable, impec, nickel, top, super, ok, tient, tiennent, dure, change, remplace, recent, saine, # h|heure|km|jour|min|minute|cycle|semaine|hours|hrs|days|miles, journee,
    good, great, new, fine, healthy, strong, holds, lasts, runs, replaced, perfect, all day, nueva, nuova,
    pleine forme, passed, bonne sante`,
  weak: `
    a baisse|diminue|chute,
    eteint|coupe .. debranche, faut .. laisser branche,
    rendu le ame, que|seulement|uniquement branche|sur_secteur, a fait son temps, plus toute jeune,
    fatigue, faible, faiblit, mort, hs, use, usee, gonfle, degrade, foutu, naze, a =changer|=remplacer|prevoir|revoir, fin de vie, tient|tiennent|dure|charge pas|plus|mal|peu|que|a_peine, plus que, decharge|vide|descend|fond .. vite|rapidement|en, maintenance, reparation recommande, mauvais, mauvaise, pas terrible|top|ouf, limite, reduit,
    tired, weak, dead, poor, worn, shot, bad, swollen, degraded, drains, dies, not hold|last, only lasts|holds|gets, barely, needs .. replac*|new, service recommended,
    only .. plugged in, seen better days,
    off|dies .. unplug*|pull,
    tient|dure #|dix|vingt|trente minutes max|maxi|a_peine|seulement,
    lache|coupe|eteint|meurt .. au_bout|apres, faut la changer|remplacer,
    marque|indique|affiche|dit|says service`,
  serial:
    'imei, numero de? serie|chassis|cadre|identification|grave, vin, serial, se / ne, sn, date code, code date, bicycode, frame|chassis number',
  erased: `efface, illisible, gratte, arrache, lime, meule, decolle, scratched|rubbed|filed|worn off, unreadable, removed`,
  servicing: `
    historique,
    carnet, historique .. entretien|complet|limpide|disponible, factures|dossier|justificatif|suivi .. entretien|garage|revision|reparation|concession|travaux, entretien|entretiens, entretenu .. chez|concession|garage|regulierement|reseau|par|facture, revision, =revise|=revisee|=revises|=revisees, suivi .. chez|concession|garage|complet|reseau, toutes les factures,
    service history|book|record|stamps|invoices|receipts, fsh, serviced, full history, maintenance record|history|log, dealer maintained,
    full|complete|dealer .. history, every|all stamp,
    suivi complet|limpide|regulier, pas|sans|aucun|full suivi, classeur de entretien|factures, garage bills|invoices, service paperwork,
    suivi .. a jour, suivi audi|bmw|mercedes|peugeot|renault|citroen|toyota|volkswagen|vw|ford|honda|yamaha`,
  inspection: `ct, controle technique|tech, dernier|le|au controle, contre visite, mot until|till|expired|ran|passed|failed|valid|due, no|new|the|fresh|long|valid|an|months|and|its|full|last|clean =mot, technical inspection, roadworth*, itv,
    sans|pas controle`,
  failed: `
    refuse, recale, defavorable, rate, pas passe|fait|bon|ok|refait, passe|passera|ferai|fais|refais|repasse|repasserai|passerai|referai pas, a faire|refaire|passer|repasser|prevoir, a votre|ta charge, charge de le? acheteur, a vos|tes frais, vous le? ferez|passerez, a vous de, avec|en|sous|une contre visite, defaillance majeure|critique,
    failed, fail, not pass|done, is due, needs .. doing|new|one|retest, up to you, buyer to|will, you will need|have,
    non a jour|valide|effectue|fait`,
  exempt: `pas soumis|concerne|obligatoire|requis|exige|necessaire, non soumis|concerne|requis, pas encore soumis|necessaire|besoin|obligatoire, pas besoin de ct|controle, moins de =4|quatre|=5|cinq ans, premier ct|controle, dispense, exempt*, not required|needed, not due until|yet`,
  willBeDone: `sera fait|passe|refait|ok|fourni|effectue|realise|vierge|repasse, je le? ferai|passerai|repasserai|referai, je le fais|passe|repasse|refais, vais .. passer|faire|refaire|repasser, rdv pris, fait|passe|refait avant|pour la vente, will be done, i will .. get|do|put, booked`,
  retestPassed: `
    levee, ct|controle_technique .. favorable,
    contre visite .. ok|valide|passe|faite|leve|favorable|effectue, repasse .. ok|vierge|favorable|succes, ct|controle_technique ok|vierge|valide, passed .. retest, retest .. passed,
    passed the retest,
    fixed and passed, ete refait|repasse`,
  retest: `contre visite, retest`,
  passed: 'ok, vierge, valide, valable, favorable, bon, ras, a jour, leve, moins de # mois, passed, valid, clean, fresh',
  registration: 'carte grise, cg, certificat de? immatriculation, papiers, v =5, logbook, log book, registration, papers, paperwork, title',
  ownName: `mon|notre nom, mon propre nom, en regle, a jour, ok, je suis .. titulaire|proprietaire, francaise, disponible, fourni, in my|our own? name, in order, registered to me,
    titulaire de, registered keeper`,
  inMyName: `a mon|notre nom, in my|our name, registered to me`,
  inYourName: `a votre|ton nom, in your name`,
  otherName: `
    son nom sur, barre de|en|depuis #,
    nom de|du .. ${OTHER_PERSON}, a son nom, deja barre, barre par, ${NOT} fait|faite|refait|change|mise|mis|mute|transferred, pas eu le temps, etranger|etrangere|belge|allemand|allemande|espagnole|italienne|anglaise|suisse|polonaise, a refaire, duplicata, enverrai|donnerai .. plus_tard|apres, suivra,
    previous|last|old|friend|brother|cousin|mate|uncle|ex|else|dad|father|late .. name, in his|her|their name,
    est a lui|elle, signe|signerai a sa place, a garde, jamais envoye|donne|remis|file|recu,
    nom .. a qui je`,
  recovered: `ai recu|obtenu|refait|eu duplicata|nouvelle, le ai retrouve, got a duplicate|replacement, found it`,
  notMyName: `${NOT} encore? mis|mise|fait|faite|passe|registered|put? a|in mon|my|notre nom|name`,
  unregistered: `
    ${NOT} immatricule|homologue|dedouane, plaques belges|allemandes|etrangeres|anglaises|espagnoles|suisses|italiennes|polonaises, sans|pas quitus|certificat_de_cession|cession, succession pas|non .. regle|termine|faite,
    ${NOT} registered, unregistered, on uk|foreign|english|german|british plates,
    aucun|sans document, juste|que|seulement .. certif*|acte de cession|vente, encore|toujours|still .. nom_de|previous|last ancien|owner, pas|jamais fait le changement de nom|titulaire|proprietaire`,
  lien: `gage, gagee, opposition, saisie .. huissier|tresor, otci, =lien on, finance owing|outstanding, outstanding finance|loan,
    non gage .. pas vierge|propre|clean`,
  lienLifted: `leve, solde, non gage .. ok|vierge|fourni, lifted, cleared, paid off`,
  accident: `
    eu|pris|fait|aucun carton, choc avec|contre, heurte, rentre dedans|dans_un, pris un sanglier|chevreuil|poteau|mur|trottoir,
    accident, accidente, sinistre, collision, accrochage, a|ai tape, percute, embouti, choc avant|arriere|frontal|lateral, vge, vei, passe au marbre, procedure .. expert*, airbags .. declenche, chute, glissade, tonneau, sortie de route,
    crash, crashed, written|write off, cat ne|se, rear ended, salvage, prang, been dropped,
    lorry|car|van|truck|someone|somebody .. went|ran|drove|backed into, rentre dedans, a pris un choc, cartonne, dans|au fosse,
    connu|subi|eu .. choc`,
  accidentFree: `
    jamais tombe|chute|couche|tape,
    accident|crash free,
    never dropped|been_dropped|been_down,
    connu|subi|eu aucun choc`,
  timingBelt: 'distribution, courroie, cambelt, cam|timing|wet belt|chain, the belt, moteur a chaine',
  timingChain: `moteur|distribution a|par chaine, est une chaine, chaine de distribution, timing chain, chain driven`,
  done: 'fait, refait, change, remplace, neuf, neuve, ok, recent, effectue, a jour, chaine, a|en #, done, changed, replaced, new, chain, at|in #',
  due: `a faire|refaire|=changer|prevoir|=remplacer, prevoir, de origine, faudra, pas|non|jamais .. fait|change|remplace|touche, depasse, due, overdue, original, needs, not|never .. done|changed|replaced`,
  dimension: `
    # me|metre de? long|large|haut,
    # cm|mm|centimetre|inches, # x|×|* #, # me # x|de|sur, dimension|mesure|mensuration|longueur|largeur|hauteur|profondeur|diametre|epaule|aisselle|entrejambe|semelle_interieure|tour_de|a_plat .. #,
    length|width|height|depth|waist|inseam|chest|pit|insole|measures|measurements|diameter|sleeve .. #,
    # me|metres|meters|ft long|wide|high|deep|tall,
    poitrine|hanches|buste|larg|long|haut|prof|assise #, # me # sur|x`,
};
