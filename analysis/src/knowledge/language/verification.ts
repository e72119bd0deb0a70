/** What a buyer may ask to check, and how a seller accepts, puts off or refuses. */
export const VERIFICATION = {
  trial: `
    filme, ouvrir la? boite|colis|carton|emballage,
    jeter un oeil, inspecte, examine, ouvrir le capot,
    essai, =essayer|=essayez|=essaye|=essaie|=essayes, essayage, =test|=tests|=tester|=testez|=testes, demonstration, demo, =brancher|=rebrancher|=rebranche|=branche|=allumer|=rallumer|=rallume, faire tourner|demarrer|marcher|fonctionner|chauffer,
    voir tourner|fonctionner|marcher|en_marche, =deballer|=verifier, verification, authentification, expertise, =expertiser, un|votre|mon expert, garagiste, mecanicien, mecano, passage .. garage|valise|pont, horloger, diagnostic,
    try, trying, testing, test drive|ride, plug|plugging|switch*|turn*|power* it in|on|up, inspect, inspection, mechanic, authenticat*, legit check, check it,
    see it work*|run*|on,
    look it over, look under,
    film, open the box,
    demarrerez, essaierez, testerez, verifierez, unpack*, inspecting, on a ramp`,
  visit: `=visite|=visites|=visiter, venir|passer .. voir, le|la|les voir avant, viewing, come and|to? see|look|view, see it first|before|in_person,
    =visits`,
  picture: `photo, video, visio, facetime, capture, cliche, gros plan, picture, pic, pics, screenshot, close up,
    photographier`,
  inThePicture: `sur la|les|votre|vos|une #? e|eme? photo|video, photo #, derniere|premiere|deuxieme|troisieme photo, in|on the|your? photo|picture|pic`,
  morePictures: `
    autre|nouvelle|davantage photo|video, photo|video supplementaire|en_plus|de_plus|complementaire, fais|ferai|faire|envoie|enverrai|envoyer|prends|prendre|refais|refaire .. photo|video|capture,
    fais|ferai|envoie|enverrai|prends|refais pas|plus|aucune photo|video|capture, video, visio, facetime, more|extra|other|further|additional photo|picture|pics, send*|take|taking|do|doing any? photo|picture|pics,
    photographier, close ups`,
  record:
    'histovec, rapport, plaque, immatriculation, immat, non gage, pv, papiers, document, justificatif, certificat, paperwork, report, plate',
  registrationCopy: `photo|copie|scan|envoie|envoyer|envoye .. carte_grise|cg, envoie|envoyer|envoye pas|jamais .. carte_grise|cg, carte_grise|cg .. photo|copie|scan, copy|photo .. carte_grise|registration|logbook`,
  disclose: `
    donne, donnerai, communique, communiquerai, montre, montrerai, =envoie, enverrai, =envoyer, transmets, transmettrai, transmettre, =fournis, fournirai, divulgue, partage, diffuse, file,
    give, giving, send, sending, share, sharing, show, showing, provide, providing, disclos*, hand out`,
  refusal: `
    pourquoi faire,
    prefere .. tenir|rester|reste|eviter|abstenir|garder, pas le coeur|courage|force, aurais adore|aime|voulu, emballe|empaquete deja, tout emballe, defaire|rouvrir .. paquet|colis|carton|emballage, par principe, pas .. mes habitudes, contenter, garde .. pour moi, tiens pas, ca va pas le faire, ce est mort, complique, apres|une_fois .. paiement|paye|achat|vente|reglement|virement,
    je refuse, hors de question, pas question, ce est non, certainement|surement pas, pas envie, je ne? veux|souhaite|prefere|compte|vais pas, pas que ca a faire, pas le temps, pas de temps a perdre, autre chose a faire, flemme,
    je ne? le|la|les? donne|communique|fais|montre|envoie|fournis|transmets|partage|divulgue|deballe|ouvre|rouvre|ferai|donnerai|enverrai|rebranche pas|jamais|rien|plus, ca ne? vous|te regarde pas, confidentiel*, ce est prive|personnel|perso,
    pas besoin|necessaire|utile|la_peine, inutile, sert a rien, vois pas le interet|pourquoi|utilite, pour quoi faire, suis pas un|une? magasin|boutique|photographe|concession*|darty|fnac, deja emballe|scotche|dans_le_carton|filme, pas possible, impossible,
    appareil photo .. casse|panne|hs,
    i refuse, no way|chance, not going to, not happening, i will not, rather not, not comfortable, no time, not have time, not be bothered, none of your business, no need|point, not necessary, not a shop,
    already packed|wrapped|boxed|sealed|packaged, not give|giving|share|sharing|send|sending|doing, is private|confidential, not possible,
    rather|prefer .. stick|keep|leave, prefer not, make do, after|once .. paid|payment|purchase|you_buy, would love to but,
    why do you need|want, what for`,
  /** Refuses a check with no need of a question before it. */
  flatRefusal: `en fais|ferai|envoie|enverrai|prends|prendrai pas de? autre|plus|davantage, le|la|les allume|allumerai|branche|brancherai|rebranche|demarre|demarrerai|ouvre|ouvrirai|deballe|deballerai|teste|essaie|sors pas, personne .. essaie|teste|conduit|touche, payez|paye|payer .. avant .. tester|essayer|ouvrir|verifier|allumer, sans ouvrir|regarder, nobody|no_one .. tests|drives|rides|opens, box stays closed|sealed,
    testerez|essaierez|verifierez|demarrerez|ouvrirez|testeras .. chez_vous|chez_toi|apres_avoir_paye|une_fois_achete|apres_paiement, le|la|les allumera|branchera|demarrera|ouvrira|testera pas, fais entrer personne,
    =ouvrez chez vous`,
  cancelsSale: `annule .. vente|commande, je annule, vends pas|plus, pas de vente, i .. cancel, no sale|deal, deal is off`,
  notOwned: `
    ai .. jamais eu|eue,
    ai|avons pas|plus|jamais|aucun|aucune, perdu, jete, egare, retrouve|trouve|connais|connait pas|plus, pas garde|conserve|retrouve, not|no_longer have|keep|find|know, lost, threw, binned, not got, never had,
    le|la|les ai pas|plus,
    went in the bin`,
  evasion: `
    tout est .. annonce|description|photo, lisez|relisez|lis|voir|regardez|regarde annonce|description, photos .. suffi*, ca suffit, faites|fais|faire .. confiance, confiance ou, croyez|crois moi, ma parole, suis .. honnete|serieux|serieuse,
    serez|seras pas decu, inquietez pas, te inquiete, prendre ou a? laisser, prenez|prends|voulez|veux|achetez|interesse .. ou pas|non, trop de questions, posez|pose pas de question, pourquoi .. questions|ca|voulez|demandez, interrogatoire, allez voir ailleurs, peu importe, passez votre chemin,
    all|everything .. in the ad|listing|description|photos|pictures|pics, read the ad|listing|description, photos|pictures|pics .. enough|speak, trust me, take my word, take it or leave it, want it or not, buying or not, too many questions, what you see is, no questions,
    achetez du neuf, etes mefiant|de_la_police|parano, will have to do`,
  /** The check is only put off, or another is offered. */
  postponed: `
    ce soir|midi|week|weekend|matin|aprem, demain, plus tard, tout a le heure, en rentrant, des que, pour le moment|instant, tout de suite, aujourd, dans la journee|soiree, a|vers|apres|avant # h, lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche, en semaine,
    tonight, tomorrow, later, right now, at the moment, this evening|afternoon|weekend, today, when i .. home|back, monday, tuesday, wednesday, thursday, friday, saturday, sunday`,
  offersInstead: `
    au contraire, refuse|derange|gene pas, aucun inconvenient, pas contre,
    montre|montrerai|verrez|verifier|verifierez|voir|consultable|relever .. sur_place|rdv|rendez|jour|visite|main_propre|devant_vous, show|see|check .. in_person|when_you_come|when_we_meet|on_the_day,
    not mind,
    refuse jamais|aucun|aucune, dis jamais non, never say no, je .. occupe ce_soir|demain, en prends|fais .. tout_a_le_heure|ce_soir|demain, fais ca,
    entendrez|verrez|entendre|voir|demarrer .. a froid, from cold, pour que vous puissiez`,
  /** A fair condition on a test ride. */
  safeguard: `
    photo porte,
    sans .. permis|assurance|casque|moi|presence|rdv|rendez|identite|caution, seul, without .. licence|license|insurance|me, alone, unaccompanied,
    le dimanche|lundi|week_end, avant|apres # h, ce genre de, plus de|la photo|video .. vente`,
  comeOver: '=venez, a venir voir|chercher|recuperer, passez le|la voir|essayer, come round|over',
  invitation: `
    possible, possibilite, bienvenu, pouvez, pourrez, peux, pourras, peut, pourra, venez, viens, sur place, sur demande, volontiers, avec plaisir, sans|pas|aucun souci|probleme, bien sur, devant vous|toi, ensemble, avant achat|de_payer|de_acheter,
    je vous|te .. montre|montrerai|fais|ferai|envoie|enverrai|donne|donnerai|laisse, verrez, disposition, au contraire,
    welcome, you can, happy to, feel free, come and, of course, on request, before paying|buying|you_pay, i will|can send|show|give|take`,
  asking:
    'peux, pouvez, pourriez, pourrais, pourrai, peut, pourra, puis je, possible, aimerais, voudrais, souhaite*, envoyez, envoie, avoir, auriez, please, quel, quelle, can, could, may, would, mind, send, what',
};
