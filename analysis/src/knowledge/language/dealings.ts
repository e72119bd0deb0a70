const HERE = 'ici|messagerie|site|appli|application|leboncoin|vinted|facebook|messenger|plateforme|chat|here|app|platform|marketplace';
const MEET = 'rencontre|recevoir|voir|montre|deplace|presenter|visite|rdv|rendez|main_propre|venir|present|remettre|retrait|accueillir';
const MEET_EN = 'meet*|view*|collect*|pickup|pick_up|show|in_person|visit*|be_there';
const FAR_PLACES = [
  'etranger|espagne|portugal|italie|allemagne|angleterre|belgique|suisse|irlande|ecosse|pologne|roumanie|grece|norvege|suede|danemark|finlande|autriche',
  'pays_bas|royaume_uni|luxembourg|malte|chypre|croatie|bulgarie|hongrie|canada|quebec|etats_unis|usa|bresil|mexique|australie|japon|chine|thailande|inde',
  'maroc|algerie|tunisie|senegal|benin|mali|togo|cameroun|gabon|tchad|niger|nigeria|ivoire|afrique|djibouti|liban|turquie|qatar|emirats|dubai',
  'mayotte|guadeloupe|martinique|guyane|la_reunion|corse|caledonie|polynesie|tahiti|outre_mer|londres|madrid|lisbonne|berlin|bruxelles|montreal|abidjan|dakar',
  'dublin|oslo|stockholm|reykjavik|rome|milan|geneve|amsterdam|vienne|athenes|singapour|tokyo|york|boston|sydney|doha|antilles|islande|israel|vietnam|coree|chili|madagascar',
  'spain|italy|germany|england|scotland|ireland|uk|poland|norway|sweden|denmark|belgium|netherlands|switzerland|greece|cyprus|australia|africa|states|london',
].join('|');
const DOCUMENT_COPY = 'photo|copie|scan|photocopie|recto|picture|pic|copy';

/** How the deal is conducted: where to talk, whether to meet, how fast, and what the buyer must hand over. */
export const DEALINGS = {
  messagingApp: `
    appli|application|messagerie|logo|icone vert|verte, autre messagerie|appli|application, messagerie perso|personnelle, petit fantome,
    whatsapp, what app|se_app, telegram, viber, wechat, snap, snapchat, insta, instagram, discord, skype, tiktok, sur|via|on signal|wa,
    green app, another app,
    find|message|add me on signal`,
  mailOrText: 'mail, e mail, adresse electronique|perso|personnelle, sms, text me, by|via text, text <phone>, imessage',
  emailAddress: '<email>, arobase, at .. dot com|fr|example|net',
  phoneNumber: `
    as|avez un =06,
    <phone>, zero six|sept, mon|ton|votre numero|portable|=06, my|your phone|mobile|cell? number`,
  contact: `
    se fera|fait|passera par,
    appelle moi, appelez moi,
    conclure, converser, correspond* par, a le aise,
    contact*, recontact*, ecri*, joindre, joignable, repond*, reponse, continu*, poursuiv*, discut*, echange*, parle*, communiqu*, ajoute, rajoute, passe|passons|viens|venez|va|allons sur|par,
    laisse|donne|envoye|envoie|file|indique|transmet* moi|votre|ton|vos|un|le, mon|ton|votre whatsapp|snap|insta|telegram|mail|adresse, plus simple|pratique|rapide|facile, commande, la suite, infos, dm, mp,
    message, write, reach, reply, text, talk, chat, add me, mail me|her|him|us, whatsapp me, move|switch .. to, easier, carry on, hit me, drop me, send|give|leave me|your, my|your whatsapp|telegram|mail,
    find me, textez, envoient, fait la vente|affaire, sort it`,
  willReceive: `recevoir, recevrez, recevras, recu, receive, will get`,
  yourAddress: `votre|ton adresse? mail, your mail`,
  /** An app or a message named as something that the item does. */
  feature: `notification, application, appli, installe, compatible, fonctionne, ideal, parfait pour, vu sur, apps, installed, works, seen on,
    shows, displays, affiche, recoit`,
  leavesSite: `
    sais pas .. ${HERE}, tout se fera|fait|passe|passera par,
    ${HERE} .. pas pratique|terrible|fiable, ailleurs que ici, loin des regards|oreilles, plus discret|tranquille|librement,
    consulte|regarde|lis|viens|vais|connecte|suis|reponds|utilise|recois|ecrivez|repondez pas|plus|jamais|rarement|peu .. ${HERE}, rarement|peu|pas_souvent sur? ${HERE}, pas ici, reponds pas .. ici, pas sur|par|via ${HERE},
    messagerie .. bug*|beug*|bloque|lente|plante|deconne|mal|surveille|censure, plutot que ${HERE}, hors|dehors ${HERE}, quitte ${HERE}, desormais, directement, en prive,
    not|never|rarely|hardly .. check|use|on|message .. ${HERE}, not here, off|outside ${HERE}, directly, instead, from now on, privately,
    somewhere else|more_private, away from ${HERE},
    notif* .. coupe|desactive, pas les notif*, par la bas`,
  rendezvous: `
    se|nous|me|vous retrouve|trouve, quand|lorsque|des_que|une_fois|si .. arrive*|devant|en_bas|etes_la|es_la|route|partez|pars|gare|perdu|sur_place|parking, en arrivant|partant, votre|ton arrivee,
    retard, empechement, imprevu, au cas ou, pour le rdv|rendez|retrait|jour, jour je, interphone, digicode, portail, sonnez, je descends, vous|te ouvrir|ouvre,
    when|once|if .. arrive|outside|here|close|near|nearby|lost|way|downstairs|leave|set_off|parked|there, find|spot me|us|each|the_house|the_place, running late, on the day, in case, buzzer, come down,
    not find|spot|see me|us|it|the,
    ne? trouve pas, on arrival, si .. perdu`,
  link: `
    mail|sms de paiement|validation, cliquez dessus,
    lien, url, formulaire, page de? paiement|securise, link, payment page|portal, this|the form`,
  finalise: `finalis*, finaliz*, valide|confirme .. commande|achat|vente|transaction|livraison|reservation, confirm|complete .. order|purchase|delivery`,
  /** A link given for information. */
  reference: `fiche, descriptif, caracteristique, notice, manuel, fabricant, constructeur, modele neuf, prix neuf, avis, test, video, photos, manual, specs, review, manufacturer, product page`,
  webAddress: '<link>',
  qrCode: 'qr, qrcode, flashcode, flashe, scanne|scan ce|le|this|the code',
  linkAction: `
    clique, valide, validation, confirm*, finalis*, finaliz*, suivi, suivre, renseigne, rempli*, saisi*, active, connecte, scanne, entrez, commande, reserv*, recevoir, debloque, choisir, verifi*, accepte,
    click, tap, track*, complete, fill, enter, verify, log, scan, order, checkout, claim, book, release, schedule`,
  away: `
    travaille sur une plateforme, a le hopital, suis pas sur place,
    retien*|retenu .. loin|province|chevet, au chevet, alite, immobilise, cloue au lit, a bord, embarque, humanitaire, en poste a|au|en, changer|change de region|pays, vis|habite|reside plus,
    suis|sommes|vis|habite|reside|travaille|trouve|etant|actuellement|parti|demenage|installe|mute|bloque|retourne|rentre|base|expatrie|retien*|retenu|affecte|detache|envoye_en|appele|sejour*|exerce|enseigne|deplacement|poste|mission|vivre .. ${FAR_PLACES},
    en mission|opex|mer|deplacement|voyage|reeducation|convalescence|quarantaine, suis|etant|ete|suite .. militaire|mute|mutation|marin|hopital|clinique, hospitalis*, expatri*, plateforme petroliere, sur un bateau|navire|chantier|cargo,
    pas|plus en france|metropole, plus sur place, plus|pas dans la region, hors de|du france|pays|territoire|region, autre bout de la france, loin de chez, quitte la france|region, ai|avons demenage, suis|habite .. loin, suis|habite a # km,
    am|live|living|work*|moved|relocated|based|currently|posted|back|stuck|now .. ${FAR_PLACES}, abroad, overseas, offshore, deployed, deployment, stationed, out of the? country|town, oil rig, at sea, in hospital,
    am|working away, have moved|relocated, business trip, in the army|military|navy,
    on a|an .. vessel|ship|rig|platform|boat|tour|posting|assignment|mission, housebound, bedridden, no_longer live|in, left france|the_country, other side|end of,
    rembarque, consulat, ambassade, emigrated, volunteering, ayant rejoint, pas sur le territoire, i have already? moved to,
    naviguant, navigue, installes|installe en|au|a .. depuis, pris un poste, having treatment`,
  cannotMeet: `
    pas .. plaisir|occasion|possibilite|loisir|chance .. ${MEET}, nous|se verrons|verra|croiserons|rencontrerons pas,
    peux|pourrai|pourrez|pouvez|peut|pourra|pouvons|pourrons|pouvant|serai|pourrais pas|plus .. ${MEET}, ne peux|pourrai|pourrez|puis|pouvant .. ${MEET}, impossib*|pas_possible|pas_en_mesure|empeche|permet_pas|permet_plus|incapacite|difficile .. ${MEET},
    pas|aucun|aucune|ni de? remise|visite|rdv|rencontre|retrait|main_propre, ${MEET} .. impossible|pas_possible|pas_envisageable|complique|exclu, tout .. a distance, personne .. pour .. ${MEET},
    can|could|will not .. ${MEET_EN}, unable|not_able|impossible|no_way .. ${MEET_EN}, no ${MEET_EN}, ${MEET_EN} .. not_possible|impossible|not_an_option,
    not .. shake hands, not be around|there|able_to_meet,
    can not come and? see, sans .. nous rencontrer, collection .. not an option,
    saurais|puis .. presenter|montrer|recevoir|rencontrer`,
  intermediary: `
    livre|livrer|livraison|apporte|amene .. camion|agence|societe|plateau, fais|ferai|faire livrer, sera livre|achemine .. domicile|chez,
    transporteur, livreur, coursier, convoyeur, demenageur, chauffeur, transitaire, intermediaire, mandataire, tiers de confiance, sequestre, notaire, huissier, mon|un|notre agent,
    societe|entreprise|agence|compagnie|service|prestataire .. transport|livraison|logistique|convoyage|transit|gardiennage|fret|specialise,
    =courier, escrow, carrier, haulier, movers, =transporter, shipper, middleman, third party, my|an|the agent|driver, shipping|delivery|transport|logistics|freight|moving company|agent|service|firm|department,
    handle|arrange .. delivery|shipping|transport, have it delivered|shipped,
    commissionnaire, expediteur, depositaire, une|la agence|societe .. livre|amene|apporte|depose|occupe|charge|remet*, par une agence|societe, holding|relocation|removal|storage service|firm|company, forwarder, freight broker,
    les =transports`,
  shipping: `
    envoi, envoye, enverrai, expedi*, livraison, livre, livrera, livrerai, colis, je poste|posterai, achemin*, colissimo, chronopost, mondial relay, point relais, dhl, ups, fedex, gls, dpd, tnt, frais de port, fdp,
    ship, ships, shipp*, post it|them|today|tomorrow, posted, postage, dispatch*, deliver*, parcel, send it|them`,
  comesBack: `
    mon retour, je rentre|reviens|rentrerai, de retour, on peut se voir, vous pouvez|pourrez passer|venir, venez, visible, vous recevra|montrera|accueillera|remettra|ouvrira, fera visiter|voir|essayer|la_remise, peut vous .. montrer|recevoir|remettre,
    when i .. back|return, back on|next|home, you can come|collect|view, can|will show you,
    jusqu a|au|en #|lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche|demain, until|till monday|tuesday|wednesday|thursday|friday|saturday|sunday|tomorrow`,
  atOnce: `
    tout de suite, de suite, immediat*, maintenant, sur le champ, sans tarder|attendre|delai, au plus vite, vite, rapidement, urgemment, de urgence, ce soir, aujourd,
    now, right|straight away, immediately, asap, at once, quick*, fast, today, tonight,
    des a present, a le instant`,
  deadline: `
    ici .. minute|heure,
    dans le heure, dans la minute|journee|demi_heure|soiree, dans|sous|avez|as|ici|laisse|donne|reste|que|valable les? #|dix|cinq|quinze|vingt|trente|deux|une min|minute|mn|h|heure, avant|ici|jusqu ce? soir|minuit|midi|demain, avant|jusqu # h|heure, quart de heure, within|next|have|in|got .. minutes|mins|hour, by|before|until midnight|noon|tonight|#,
    you have # min`,
  decide: `decide, decision, reponse, repondez, dis|dites .. oui, confirme, valide, achetez, =achete le|la|maintenant|vite, =reservez, commandez, engage, prenez|prends le|la|ou, make up your mind, answer, confirm, commit, buy it|now, order, yes or no, oui ou non`,
  orderToPay: `=payez|=reglez|=versez|=decidez|=validez|=confirmez|=reservez, faut|devez|dois .. payer|regler|verser|decider|valider|virement|paiement, faites|fais|envoyez|effectuez .. virement|paiement|argent|acompte|wero, =paye|=paie maintenant|vite|tout_de_suite, pay|decide now|immediately|right|today, need|must|have_to .. pay|payment|money|decide, send .. money|payment|deposit`,
  ultimatum: `
    au regret, le|la|les lui laisse|cede|vendre|donne|laisserai|cederai, reponds|garantis|promets plus de? rien, apres quoi, faute de quoi, sans votre|ton reglement|paiement|virement|reponse|retour, sans nouvelle|reponse .. ici|avant|dans,
    sinon|ou|apres|faute_de_quoi|sans_quoi .. suivant|quelqu_un_de_autre|un_autre|une_autre|le_autre, sinon|ou|apres|demain .. part|partira|vends|annule|remets|trop_tard|fini|termine|tant_pis|mort|perdez|perds|cede|remonte|repasse|file,
    passe au suivant, passe ce delai, demain .. plus la, ce est? mort|maintenant_ou, offre|lien|prix|reservation|promo .. expire|arrete|termine|valable_que|valable_jusqu|valable_seulement|valable_#, sera|serait annule|suspendu|perdu|vendu|attribue,
    serai|verrai oblige|contraint, pourrai|peux pas|plus .. garder|garantir|attendre|retenir, je lui vends|donne|laisse|cede,
    or|otherwise .. goes|gone|sell*|lose|cancel*|next|someone_else|relist*|miss, offer|link|price|deal .. expires|ends|goes_up, will be cancelled|suspended|gone|sold, can not hold|wait,
    have to let .. go|have, after that .. gone|goes|promise,
    sell*|goes .. to someone_else|the_next|the_other,
    or .. deal_is_off|move_on|block,
    ou|sinon je le|la|les donne`,
  hurry: `
    aujourd hui ou jamais, tout_de_suite|maintenant ou .. non|rien, ca urge|presse, decide vous|toi, faut te|vous|se decider, avez|as # minutes|min pour, je attends|attendrai pas,
    depeche*, grouille*, magne toi, faites|fais|faire vite, decide vous|toi vite|maintenant, maintenant ou jamais, derniere chance, dernier delai|avertissement|rappel|appel, le temps presse, tardez|tarde|trainez|traine pas,
    pas le temps de attendre|reflechir|hesiter, je attends .. paiement|virement|argent .. la|maintenant, vous attendez quoi, premier|=1_er qui paye|paie|vire|verse|envoie|regle|fait, premier a payer|verser|regler|envoyer,
    hurry, act fast|now|quickly, now or never, last chance, be quick, clock is ticking, time is running, first to pay|send, first one|person to|who pay*|send*, whoever pays|sends,
    i will not wait,
    tout de suite ou jamais, oui ou .. non .. tout_de_suite|maintenant, payez|paye|prends|achete oui ou non, stop stalling, this instant,
    est tout de suite ou`,
  rivals: `
    monsieur|dame|couple|client|acheteur|personne|gars|mec|jeune .. attend|insiste|relance|patiente|veut|propose|pret,
    autre|autres|#|plusieurs|deux|trois|quatre|cinq|dix|plein|beaucoup|dizaine acheteur|acquereur|interesse|demande, autre|autres|plusieurs personne, #|deux|trois|quatre personne .. interesse|attend*|derriere|dessus|coup|veulent,
    quelqu un .. interesse|attend|veut|propose|pret|vient, enormement de demande|message, du monde, sur le coup, liste de attente,
    other|another|#|several|two|three buyer|people|guy|person|offer, someone else, lots|loads|lot of interest|messages|people, people waiting,
    gentleman|lady|chap|guy|buyer|someone .. waiting|wants|offering|ready|coming,
    # others`,
  noRush:
    'prenez|prends .. temps, rien de? urgent|presse, pas presse|urgent, pas de urgence|pression, tranquillement, no rush|hurry|pressure, take your time',
  request: `
    please,
    adresse le|la|les|moi, souhaite*, reclame, exige, voudrais, aimerais, pourriez, auriez,
    envoye, =envoie|=envoies|=envoi, envoyiez, renvoye, renvoie, donne, donniez, communique, transmet*, transfere, fourni*, indique, renseigne, saisi*, entre, rentre, tape, file, passe moi, dites|dis|dire|dicte|lire|lisez|lis|repete|recopie,
    besoin, il me? faut|faudra|faudrait, je demande|veux|attends|exige, merci de, veuillez, joindre, joignez, confirme, partage, faire parvenir|suivre, necessaire, puis je avoir, balance, scanne,
    send, give, need, share, provide, forward, tell, type, read, enter, text, confirm, require*, what is, reply with, pass, upload, can i have|get,
    would you, could you`,
  relayPoint: `relais, locker, consigne, casier, retirer .. colis, pickup point`,
  bring: `apporte, amene, ramene, munissez, muni, prevoyez, pensez a, venez avec, presente, presentation, bring`,
  sendMe: `envoye|envoie|transmet* moi, me envoye|envoie|transmet*, send me`,
  handOver: `
    please,
    valide|accepte|approuve .. notification|operation, gentillesse|amabilite de me,
    donne|envoye|envoie|renvoye|renvoie|communique|transmet*|transfere|dites|dis|dicte|lisez|lis|file|passe|indique|recopie|repete|ecris|ecrivez|balance le|la|les? moi, me le|la|les? redonne|retransmet*|passe|partage|retourne|ecrire|copie|faire_suivre|donne|donniez|envoye|envoie|envoyiez|renvoye|renvoie|communiqu*|transmet*|transfere|dire|dis|dites|dicte|lire|lis|lisez|file|indique|recopie|repete|fourni*|confirme, besoin, il me faut|faudra|faudrait, je attends le code, ce est quoi le, quel est, recopie|tape|colle|note|ecris|ecrivez .. ici, send|give|tell|text|forward|read|type|pass .. me|back|here|over, i need, what is the|your, reply with, share, let me know,
    read|copy|paste|pop|drop|put|write|post .. out|here|chat,
    renvoye|renvoie|recopie|transmet*|repete|dicte|lisez|colle|communique le|les, send it over|back, tell me what, ce est quoi`,
  cardData: `
    coordonnees|informations|donnees de carte,
    chiffres|numeros .. votre|ta carte, face|dos|verso|devant|cote .. votre|ta carte bancaire|bleue, date de validite .. carte|chiffres, chiffres .. dos,
    numero|chiffres|code|infos|informations|coordonnees|photo|details|donnees|recto|empreinte .. carte_bancaire|carte_bleue|cb|carte_de_credit|carte_de_paiement, numero|chiffres|infos|coordonnees de? votre|ta carte, votre|ton|vos|tes numero de carte,
    cryptogramme, cvv, cvc, ccv, =16|seize chiffres|digit, =3|trois chiffres .. dos|derriere|verso, date de expi*, vos|tes coordonnees|informations|infos|identifiants bancaires,
    card number|details|info*, long number, expiry date, security code .. back, digits on the back, ${DOCUMENT_COPY} of your bank|debit|credit? card,
    number|digits|front|back|sides .. your card,
    votre|ta cb`,
  secretCode: `
    #|six|quatre|huit|cinq|quelques|serie_de|suite_de chiffres .. arrive*|telephone|portable|affich*|apparai*|message|banque|parven*, recevoir|recevrez|recu|recevras|sms|message .. chiffres, code|numero .. va_arriver|vient_de_arriver|se_affiche|parvenir, notification .. banque|bancaire,
    me donne|redonne|communique|envoye|renvoye|transmettre|dire|dicte .. code, donne|communique|envoye|envoie|renvoye|renvoie|dis|dites|file moi .. code,
    code .. sms|recu|recevoir|recevrez|recois|recevez|verification|confirmation|validation|securite|banque|secret|confidentiel|authentification|unique|secure, code a? #|six|quatre|huit chiffres,
    recevoir|recevrez|recu|recevras|recois|recevez|envoye|sms .. un|le code, chiffres .. recu|recevoir|sms|recevez|recevrez,
    verification|confirmation|security|sms|digit|time|google_voice|authentication code, otp, =2 fa, code .. sent|receive*|get|got|texted|phone|bank, get|receive|sent|texted .. a code, your pin,
    digits|numbers .. phone|arriv*|text*|sent|pop*, get|receive|text .. digits|numbers`,
  password: `votre|ton|vos|tes mot_de_passe|mdp|identifiant|code_de_acces|codes_de_connexion|acces, votre|ton .. et mot_de_passe|mdp, your .. password|login|credentials,
    mot_de_passe|mdp|identifiant de votre|ton compte|banque|messagerie, password for|to your`,
  identityPaper: `
    piece|carte|papier|justificatif|document de? identite, cni, passeport, titre de sejour, votre|ton|du permis, carte vitale, bulletin|fiche de salaire|paie|paye, avis de impo*, justificatif de domicile,
    numero de secu*, releve de compte|bancaire, selfie, your|photo id, id card, passport, driving|driver licence|license, payslip, pay slip, proof of address|identity, bank statement, utility bill`,
  documentCopy: `${DOCUMENT_COPY}|verso|selfie, envoye|=envoie|=envoies|transmet*|parvenir|joignez|scanne|send|upload|forward, both sides, front and back`,
  sellersOwn: `
    je en ajoute|rajoute|mets|fais|ferai, je ajoute|rajoute|rajouterai|ajouterai,
    je vous|te .. envoie|envoye|enverrai|donne|donnerai|montre|montrerai|joins|fournis|fournirai|transmets, je peux vous|te, ma carte|piece|cni, mon passeport|permis, la mienne, code de cession|retrait|portail|porte|immeuble|entree|suivi,
    i will|can send|give|show you, my id|passport|licence, gate|door|pickup|collection|tracking|download code,
    i will|can add|upload|take|get|put|film,
    code de cession,
    je les ajoute|rajoute|mets,
    i have just? added|uploaded|sent, je viens de .. ajouter|rajouter|envoyer, je ai ajoute|rajoute,
    ajoute a le annonce`,
};
