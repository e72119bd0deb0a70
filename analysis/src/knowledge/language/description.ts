/** How sellers grade an item, and what else they say of it and of the sale. */
export const DESCRIPTION = {
  sealed: `
    carton|boite|emballage|neuf|neuve jamais ouvert,
    sous blister|cello|cellophane|scelle, scelle, jamais deballe|servi|utilise|porte|mis|monte, non deballe|ouvert|porte|utilise, neuf|neuve avec|dans|sous|emballe|jamais, etiquette encore,
    sealed, unopened, unused, unworn, brand new, never used|worn, new with|in tags|box, bnib, bnwt, nwt, deadstock, precintado, sin abrir|estrenar|usar, a estrenar, nuevo con, nuovo|nuove con, sigillato, mai usat*|indossat*, neu mit, ungetragen,
    jamais sorti de|du carton|boite|emballage, tags still attached|on,
    double|cadeau .. jamais ouvert`,
  likeNew: `
    comme|quasi|quasiment|presque|pratiquement|etat|proche neuf|neuve, neuf|neuve sans etiquette, parfait|excellent etat, etat impeccable|irreprochable|parfait|exceptionnel|excellent|concours,
    like|as|nearly|almost new, mint, pristine, immaculate, new without tags, perfect|excellent condition, como nuevo|nueva, perfecto estado, impecable, come nuov*, pari al nuovo, wie neu, neuwertig`,
  veryGood:
    'tres bon|bel etat, tbe, ttbe, super|superbe etat, tres propre, peu servi|porte|utilise, very good, great condition, barely|hardly|lightly used|worn, vgc, muy buen*, ottim* condizion*|stato, sehr gut*',
  good: 'bon|bel etat, good condition, used good, buen estado, buon* condizion*|stato, guter zustand',
  fair: 'satisfaisant, etat correct|moyen|passable|de_usage|use, mauvais etat, dans son jus, fair|poor|acceptable condition, used fair, satisfactory, well used|worn, aceptable, lo ha dado todo, discret* condizion*',
  refurbished: 'reconditionne, remis a neuf, back market, backmarket, refurb*, reacondicionado, ricondizionato, generaluberholt',
  used: `
    servi|utilise|porte|mis|mise|roule|joue .. fois|mois|an|ans|annee|semaine|saison|jours|hiver|automne|printemps|tout_le_ete|souvent|beaucoup|quotidien*|regulierement, me en sers|servais, je le|la|les utilise|porte|utilisais|portais,
    used|worn|wore .. times|twice|months|year|weeks|daily|every|season,
    wore|used|worn it .. last|most|all,
    ran|used|rode it .. every day|week|weekend, en servait|servais|servions .. tous|chaque|souvent,
    ai danse|couru|skie|randonne avec`,
  untouched: `jamais repare|demonte|ouvert, aucune reparation, tout|pieces|ecran de origine, never repaired|opened, all original`,
  firstOwner:
    'premiere main, =1 ere|re|er|e main|proprietaire|proprio, premier|seul|unique|seule|premiere proprietaire|proprio, first|one|single|only|sole|original|=1 owner, owned from|since new',
  owner: `main, proprietaire, proprio, owner`,
  boughtUsed: `achete|rachete|eu|pris .. occasion|seconde_main, bought .. used|second_hand|secondhand,
    bought it off, chap|guy|lady|bloke i bought, le ancien|precedent proprietaire|proprio, previous owner,
    proprietaire|proprio de avant,
    man|woman|owner|person|guy|lady before me,
    a qui je le ai achete|rachete, le ai rachete a,
    le ai chine`,
  firmPrice:
    'prix ferme|fixe, non|pas negociable, pas de nego*, negocie pas, aucune nego*, firm, fixed price, no offers|haggling|lowball*, non|not negotiable',
  negotiable:
    'negociable, a debattre|negocier, a deb, faire|faites offre, ouvert aux offres|propositions, nego* possible, negotiable, ono, obo, open to offers, offers welcome',
  pickupOnly: `
    main propre uniquement|seulement|exclusivement, uniquement|seulement|que .. main_propre|sur_place, pas|aucun de? =envoi|livraison|expedition, sur place uniquement, a venir chercher, a recuperer|retirer sur place,
    collection|pickup|pick_up only, no shipping|postage|delivery`,
  deliveryOnly:
    '=envoi|livraison|expedition uniquement|seulement, uniquement|seulement par|en? =envoi|livraison, pas de remise? main propre, shipping|delivery|postage|post only, no collection|pickup|meetups',
  trade: `
    je suis .. marchand|negociant|revendeur|garagiste|professionnel_de, achat /|et? revente, mon|notre parc|showroom, autres vehicules|voitures .. disponible|stock|vente, en vends|vend|passe|rentre|ecoule|recois|importe .. par|chaque mois|semaine, frais de mise a la route, reprise possible, tva recuperable,
    toutes tailles disponible, plusieurs .. en stock, prix de gros, i am a dealer|trader|reseller, i buy and sell, i flip, part exchange welcome, more in stock, other cars available,
    je suis pro|professionnel|mandataire, mon|mes grossiste, mon fournisseur .. livre, chez mon fournisseur, me fournis chez, je les achete|rachete|revends, je achete et je? revends, pour les revendre, du|de|le negoce, en fais commerce, nouvel arrivage, reprise .. client,
    # exemplaires en stock, je en ai .. en stock, compte particulier pour, i am in the trade, my supplier|wholesaler|forecourt, new stock, i .. sell them on,
    vis de la revente, achete pour la|le revendre,  sell|shift .. of these a month|week, sell|trade .. for a living`,
  privateSeller: 'particulier, titre prive, private seller|sale|account',
  business: `siret, siren, professionnel, societe, notre garage|magasin|boutique|concession|entreprise, sarl, sas, horaires, ltd, our shop|store|dealership`,
  bought: `
    recu|offert|commande en|a_noel|il_y_a,
    achete, =achat, acquis, =facture, ticket, bought, purchased, got it, receipt, invoice, dated, comprado, acquistat*, gekauft`,
  ownedFor: `
    le ai|avons|possede|utilise|utilisons depuis, on le a|utilise depuis, me en sers depuis, me|nous a fait|servi|accompagne|suivi .. ans|annees,
    had|owned it|them for|since, been using it|them for|since`,
  dated: `date de|du, remonte, dernier, ce est, ce etait, dated, dates from, is|was from`,
  newPrice: `prix|valeur .. neuf|neuve|achat|origine|boutique|magasin|initial|public|catalogue, neuf|neuve :? # €|=e|euro, # €|=e|euro neuf|neuve|new|en_magasin|en_boutique, achete|=paye|=payee|=payes|=payees|valeur|coutait|valait|=facture .. # €|=e|euro, bought|paid|rrp|retail*|originally|new_price .. #, cost me|new`,
  priceAgreement: `
    ok|accord|va|vendu|bon|marche|partons|allez|tope|banco|deal pour|a #, peux .. faire|descendre|laisser|baisser|ceder .. #, laisse|fais|cede|descends|baisse|accepte .. #, dernier prix .. #, # €|=e|euro? dernier prix, # €|=e|euro? .. ca me va, # €|=e|euro? et .. a vous|toi, disons #,
    can|could|will do|take|accept|go .. #, ok|fine|deal|agreed for|at #, # €|euro? and .. yours, # €|euro? is fine|ok, lowest|best .. #, let is say #, meet .. at # €`,
  priceOffer:
    'propose|offre|prends|prendre|accepte*|feriez|faites|faire|laisse*|possible|ok|accord|descendre|baisser .. #, # €|=e|euro|balles, # .. irait|va|convient, take|accept|do|offer|about .. #, €|£ #',
  /** The sentence is about another item than the one for sale. */
  otherItem: `
    a le origine, au depart, de base, originally,
    passe|passer|passage a|au|sur|chez, ai pris|rachete|recu|commande un|une|le|la, ai achete un|une, cause|pour|suite .. achat|acheter, remplace par, je ai aussi, vends aussi|egalement, un|une autre, le autre, mon nouveau|nouvel|ancien|autre, ma nouvelle, echange contre, compatible, equivalent, compare, mieux que, comme le|la|un|une, contrairement, par rapport,
    upgrad*, switch* to, moved|moving to, also selling|have, another, my new|other|old, swap for, compared, similar to, unlike`,
  titledWork: 'roman, bd, dvd, blu ray, vinyle, album, manga, tome, novel',
  keywords: `mots cles|clefs, tags, keywords`,
  /** A figure that tells when work was done, or what is left, and not what the item is. */
  upkeep: `
    distribution, courroie, vidange, revision, revise, embrayage, pneu, plaquette, disque, frein, amortisseur, kit, chaine, turbo, bougie, change, remplace, refait, effectue, faite a, fait a, tous les, par an|jour|mois, prochain, prochaine, garanti, autonomie, depuis, il y a, achete, ct, controle, rayon, habite, suis a, situe, livraison, autour, parcouru, trajet,
    cambelt, belt, service*, clutch, tyres, tires, brakes, changed, replaced, done, every, per year, a year, next, due, range, ago, since, bought, away, within`,
  spareRoom:
    'reste, libre, utilisable, utilise, disponible, occupe, carte sd|memoire|micro, micro sd, microsd, sd, externe, extensible, jusqu, icloud, forfait, ajoute*, rajoute*, free, left, usable, available, used, external, expandable, up to, card',
  storage: `stockage, capacite, go, gb, giga, storage, capacity`,
  graphics: 'rtx, gtx, rx, vram, gddr, radeon, geforce, graphique, gpu',
  fitAdvice: `
    taille|chausse petit|grand|comme|normal*|plutot|un_peu|large, correspond*, equivaut, equivalent, convient, conviendra*, ira, irait, je fais|mets|porte|chausse|mesure, vous faites, tu fais, habitu*, italien*, us, uk, americain*,
    fits, fit, runs small|big|large, usually, normally, i wear|am`,
  size: `taille, pointure, size`,
  correction: `en fait, finalement, en realite, en vrai, trompe, erreur, plutot, apres verification, viens de regarder|verifier|voir, etiquette, ecrit, indique, marque, actually, in fact, mistake, turns out, just checked, label|tag says,
    je lis, dit, affiche, mesure, says, shows, reads`,
  modelYear: `annee, modele, est de|un|une #, est .. de #, date de, fabrique, fabrication, sorti, year, model, is a|from #, made|built|manufactured|registered in`,
  odometer: `compteur, kilometrage, combien de km|kms|kilometre|bornes, km|kms reel|exact, totalise, elle|il a|affiche|en_a|est_a #, odometer, mileage, on the clock, how many km|miles,
    releve a|de,
    releve #, bon|vrai chiffre|kilometrage,
    voiture|moto|vehicule|scooter a|en_a #, en tout .. # km, au total, has done #`,
  itIsA: `ce est le|la|un|une, il se agit, modele, version, it is the|a|an, model`,
  whichModel: `quel|quelle .. modele|version|generation|reference|carte, modele|reference exact, est bien le|la|un|une, which|what|exact model|version|generation|card, is it the,
    est ecrit|grave|marque|indique .. dos|dessous|etiquette|plaque, what does .. label|sticker|back say`,
  whichYear: `annee, millesime, circulation, quel age, est .. de #, year, how old`,
  firstRegistered: `en circulation, mec, premiere immat*, immatricule en|le, annee modele, millesime, first registered|registration,
    case b`,
};
