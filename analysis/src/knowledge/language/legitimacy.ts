import { NOT } from './grammar.ts';

const REAL = 'vrai|original|originaux|authentique|officiel|officielle|real|genuine|authentic|retail|legit';
const BRANDS =
  'vuitton|louis_vuitton|lv|chanel|dior|gucci|hermes|prada|rolex|cartier|omega|nike|jordan|adidas|yeezy|moncler|lacoste|burberry|levi|airpods|iphone|dyson|ugg|ray';
const OWNER = 'proprietaire|proprio|utilisateur|vendeur|titulaire|owner|user|keeper';

/** Whether the item is what it seems, and the seller's to sell. */
export const LEGITIMACY = {
  fake: `
    repro de|du, bonne|belle repro, copie de? sac|montre|marque|luxe|maillot, version|qualite|maillot thai,
    chibson, mouvement|movement clone, clone movement, clean|noob|vs|zf|ar factory, vsf,
    contrefacon, contrefait,  une|des|belle|bonne|parfaite|excellente|an imitation, imitation parfaite|aaa|haut|de_marque|de_luxe|de_qualite|${BRANDS}, is|are|a|un|des|du|est|sont|not|pas|no|or fake, fake|faux|fausse ${BRANDS}, end|grade clone, not made by, counterfeit, knock off, knockoff, bootleg, superclone, super clone, dupe, =reps, ua pair|batch|quality|version, paire|qualite|version ua,
    un|une|des|du|est|sont faux|fausse, copie aaa|conforme|parfaite|chinoise|haut|de_qualite|identique|exacte, est|sont|belle|bonne|excellente|super|ce|simple copie, =1 : =1, qualite|grade|quality|copy aaa, qualite|quality miroir|mirror|master,
    mirror|master quality|copy, is|are|good|great|quality|perfect|exact copy|copies|clone|rep, un|une clone|repro|reproduction|rep, cartouche repro, unauthori* authentic, ${NOT} officiel|officielle|official|licensed, unofficial,
    tier|grade|quality|good|is|are =rep,
    pas =le|=la|=les|=de vrai|original|originaux|authentique, est une inspiration, un|une proxy, contref, pas celui|celle|ceux de|du maison|marque|magasin|boutique,
    pas ${BRANDS}|sony|apple|nintendo officiel|officielle|original`,
  /** These point to a fake only when the item is of a kind that is faked. */
  replica: 'replique, replica, repliqua, replik',
  fromFakesMarket: `fournisseur|arrivage|import|vient|viennent|ramene|rapporte .. turquie|chine|thailande|dubai|istanbul|bangkok, marche|souk|bazar .. turquie|marrakech|vintimille|istanbul|bangkok|bali|thailande, vendeur .. plage|sauvette,
    market in bangkok|turkey|thailand|bali|istanbul|marrakech|china`,
  fakeHint: `
    vous savez|doutez ce que, tu sais ce que, pas de la marque,
    se y trompe*, y croit|croient, shenzhen, guangzhou, canton, aliexpress|temu|wish .. logo,
    sort|sortent|vient|viennent|provient pas .. atelier|boutique|maison|usine|chez, jamais vu|connu .. boutique|atelier|vendome|suisse|italie, hommage, dans le esprit de .. logo, gravure|logo|marquage|poincon|etiquette|details .. identique|fidele|bien_imite|bien_reproduit, fait|font|fera illusion, bluffant, circuit|marche|fabrication|production parallele, version alternative|economique|abordable, cousin|cousine|jumeau|jumelle|sosie .. ${REAL}, bien imite,
    comme|identique|pareil|meme|conforme|proche|ressemble|fidele .. le|les|la|un|une|aux|au ${REAL}, voit|voient|verra|fait|fera|voir|faire pas|aucune|jamais la? diff*, personne .. diff|difference, aucune|zero|impossible .. difference avec ${REAL}, que du feu, se y meprendre,
    le|la|les|un|une vrai|original|originaux coute|vaut|valent, ce prix .. doutez|doute|imaginez|attendez|rever|sais|savez, vu le prix .. doutez|doute|imaginez, inspire|inspiration de? ${BRANDS}|marque|luxe|modele, meme usine|fournisseur, sorti|direct de? usine .. sans,
    top|best|pk|ljr|og|god batch, dhgate, pandabuy, yupoo, weidian, hacoo, cnfans, 
    garantis|garantir|certifie|certifier pas .. authenticite, pas garantir|certifier .. authenticite|authentique|vrai, passera|passe pas .. authentification|verification, pas .. de la marque .. logo, pas de chez .. logo,
    same|identical|like|close .. the ${REAL}, not|nobody|no_one|never .. tell|spot|notice .. difference|apart, same factory, inspired by ${BRANDS}|the_original, designer inspired, call you out, not guarantee .. authentic*, not pass .. authenticat*|legit,
    never seen it|them|the_inside, engraving|logo|stamp|marking|details .. identical|spot_on, homage, lookalike, look alike, not come from .. boutique|store|factory, fool*, passes for|as, for|at this|that price .. expect|know|think,
    called out,
    factory overrun|seconds, catch my drift, voyez ce que je veux dire,  faut pas rever,
    tell them apart, best|top factory, lequel est lequel, reproduit a|au identique|millimetre`,
  genuine: `
    authentique, authenticite, authentifie, est|sont|ce|un|une|des|du|% vrai|original|originaux, produit|article|maillot|paire|modele|sac|version officiel|officielle|original, poinconne, legit,
    achete|commande .. boutique_officielle|site_officiel|revendeur_agree|revendeur_officiel, genuine, authentic, authenticity, authenticated, real thing|deal|ones|one, is|are|%|they|it|not real|original,
    =originales|=originaux, console|produit|piece de origine nintendo|sony|apple|samsung`,
  licensed: 'officiel, officielle, sous licence, official, licensed',
  fakesElsewhere: `
    faux contact|pli|rond,
    fait avoir|arnaquer, tombe sur un|une, reconnaitre|distinguer|reperer, peur, eviter, comprends,
    beaucoup|plein|trop|tellement|nombreux|contrairement .. faux|fausse|contrefacon|copie|imitation|fake|replique, circule, deteste, horreur, lots|many|unlike|hate|plenty .. fake|replica|copies,
    been scammed|burned|stung, how to spot, worried about,
    full|flooded|loads .. fake|replica|copies,
    nombre de faux|copie|contrefacon, craignais, maquette, miniature, echelle, tableau, artificiel*, airsoft, scale, =1 / #,
    fourrure, fur`,
  sparePart: `chargeur, cable, batterie, coque, manette, ecran, de rechange, ligne, pot, echappement, filtre, cartouche de? encre, toner, le bracelet, battery, strap, =controller|=controllers, screen, case`,
  certificate: `certificat|carte|preuve de? authenticite, certificate|proof of authenticity, authenticity card`,
  account: `
    profil,
    de votre|ton compte,
    icloud, i cloud, compte apple|google|samsung|xiaomi|mi|nintendo|psn|microsoft|dji|steam|meta|xbox|playstation|garmin|amazon|huawei, mon|mes|son|ses|le|les|aucun|tout|de compte, identifiant, apple id, localiser, localisation, frp, activation, session,
    code de? deverrouillage|verrouillage|acces|ecran, mot de passe, mdp, bios, efi, account, find my, passcode, password,
    profile,
    =comptes,
    ancien compte, compte mail`,
  siteAccount: `compte leboncoin|vinted|facebook|paypal|bancaire|vendeur, votre|ton compte sera|est|va, vinted|facebook|paypal|bank account, your account will|is`,
  credentials: `mot de passe, mdp, identifiant, le|son code, password, passcode, login`,
  locked: `
    relie,
    bloque, blocage, verrouille, verrouillage, verrou, simlock*, lie, associe, rattache, encore|toujours un compte, encore|toujours|reste connecte|dessus|actif|active|present|dedans, reste le|un|son, demande|reclame .. compte|identifiant|code|mot|mdp|icloud, oublie, ancien|ancienne|precedent ${OWNER},
    connais|souviens|rappelle pas|plus, impossible|arrive_pas|peux_pas|pas_pu|pas_reussi .. enlever|retirer|supprimer|deconnecter|desactiver|debloquer, a debloquer|deverrouiller, faire sauter|debloquer, contourn*, bypass*,
    lock, locked, linked, tied, still signed|logged|on, asks|asking|wants for, forgot*, previous|old|last ${OWNER}, not remember|remove, stuck on,
    bound, registered|paired to .. else|previous|old, someone else,
    compte .. dessus,
    their passcode|apple_id|account`,
  lockedOut: `
    personne .. connait|a|sait|souvient .. mot_de_passe|mdp|code, connait|connais|connaissons|retrouve pas|plus le? mot_de_passe|mdp,
    bloque|verrouille .. activation|ecran_bonjour|ecran_hello|code|proprietaire, code .. oublie|inconnu, oublie le code, connais|ai pas|plus le code, iphone|ipad indisponible|desactive,
    activation lock*, locked to owner, forgot* the pin|code|passcode, not know the pin|code|passcode,
    nobody|no_one knows .. password|passcode,
    mode perdu, iphone|ipad a ete perdu, lost mode, schema|code .. connais|connai pas,
    code|mot_de_passe de administrateur|admin .. societe|entreprise, affiche un cadenas,
    mac|telephone a ete perdu, un cadenas .. message|code|compte`,
  /** What a locked device shows in place of its setup. */
  lockScreen: `iphone|ipad|mac|watch|appareil associe|verrouille .. proprietaire, locked to owner,
    verrouillage de activation empeche, activation lock prevents`,
  released: `
    sorti, desinscrit, desenrole,
    retire, supprime, deconnecte, deconnecterai, dissocie, desactive, efface, enleve, libre, vierge, clean, propre, ok, delie, desassocie, dejumele, debloque, deverrouille,
    removed, remove, signed|logged|sign|log out, off, disabled, unlinked, unpaired, unbound, wiped, erased, cleared, free, unlocked,
    released, unenrolled,
    coupe, detache, desenregistre, vire,
    ferme,
    suppression`,
  cannotRelease: `
    injoignable,
    impossible|arrive_pas|peux_pas|peut_pas|pas_pu|pas_reussi|sais_pas .. enlever|retirer|supprimer|deconnecter|desactiver|debloquer|deverrouiller, a|faire|faut|faudra|se|pour debloquer|deverrouiller, oublie, not .. remove|unlock|remember, forgot*,
    no way of|to reach*|contact*`,
  willRelease: `deconnecterai, retirerai, enleverai, supprimerai, desactiverai, dissocierai, reinitialiserai, effacerai, sera|seront|vais deconnecte|retire|supprime|reinitialise|dissocie|enleve|desactive|efface, deconnecte|retire|enleve|supprime|reinitialise|desactive|dissocie|efface .. devant|ensemble|avant|sur_place|ce_soir|demain, i will .. remove|sign|log|wipe|reset|unlink`,
  unlocked: `
    desimlock*, debloque tout|tous|operateur, tout|tous les? operateur, reinitialis*, remis|remise a zero, formate, reset, parametres|reglages de usine, imei clean|propre|ok, libre de tout compte,
    unlocked, factory reset, sim free, any|all network|carrier, signed|logged out, wiped, clean imei`,
  blacklisted: `
    operateur .. liste|bloque|coupe,
    blacklist*, black liste|list|listed, liste noire, imei .. bloque|bannie|banni|blocked|barred|opposition|grille|signale, declare|signale .. vole|perdu|perte, bloque par .. operateur|sfr|orange|free|bouygues|assurance, operateur le a bloque,
    reported .. stolen|lost, barred, blocked by .. network|carrier|operator, network blocked,
    reported it missing`,
  banned: `
    nintendo|sony|microsoft le a bloque|exclu,
    banni, bannissement, =ban, ban online|nintendo|psn|sony|en_ligne, =2124, banned, console|hardware ban`,
  found: `
    client|cliente|passager .. oublie|laisse, il|elle|telephone|iphone|ordi =est =vole|=volee, sais pas a qui,
    trouve|ramasse .. rue|tram|metro|bus|train|rer|parc|terre|soiree|plage|gare|taxi|bar|festival|banc|boite_de_nuit|parking|vestiaire|concert|uber, oublie|laisse par un|une client|cliente|passager|voyageur|inconnu,
    personne .. reclame, jamais reclame, objets trouves, tombe du camion, found .. street|bus|train|park|taxi|tube|metro|bar|gym|ground|club|festival|beach|uber, lost and found, lost property, nobody|never claimed, fell off .. truck|lorry,
    it is stolen, not know whose,
    recupere|trouve|ramasse .. banquette|siege|trottoir|caddie|terrasse|boite_de_nuit`,
  unpaid: `
    mensualite|echeance|forfait|abonnement .. pas|non|plus honore|paye|regle,
    pas|plus|arrete|cesse .. paye|payer|rembourse|regle .. mensualite|echeance|forfait|abonnement|credit|operateur, paye|paie|rembourse|paierai plus|pas les|le|mon mensualite|echeance|forfait|abonnement|credit, pas fini de .. payer|rembourser, reste .. mensualite|echeance,
    impaye, encore|toujours en|sous location|leasing|credit|loa|lld, credit|leasing|financement .. en cours, location|leasing|loue chez free|sfr|orange|bouygues|operateur, free flex,
    stopped paying, still paying|owe, not paid off, unpaid, outstanding finance|balance|payments, still on|under contract|finance|lease,
    arrete|stoppe|bloque prelevement,
    etalement .. mois, ferme le compte .. prelev*`,
  managed: `
    mdm, gestion a distance, profil de? entreprise|gestion, gere|supervise|enrole|verrouille|administre par .. entreprise|societe|employeur|organisation|ecole|lycee|boite|region|college, jamf, intune,
    jamais|pas rendu|restitue .. employeur|entreprise|boite, remote management, managed|supervised|enrolled by|in, company|corporate profile|lock*,
    appareil|ipad|tablette|mac est gere|supervise par`,
  emptyBox: `
    boite|carton|emballage|coffret|boitier|ecrin|flacon|packaging vide, boite|carton|emballage|ecrin uniquement|seulement, uniquement|seulement|juste la|le|les boite|carton|emballage|ecrin,
    vends|cede|ai|a|est|rien|plus|reste|concerne|comprend|achetez|recevrez|recevras|aurez|envoie que la|le|les boite|carton|emballage|ecrin,
    vends|vente|annonce|agit|prix|achetez .. boite|carton|emballage seul|seule, vente|annonce|prix|offre porte|concerne|correspond sur|que|uniquement? conditionnement|emballage|carton|boite|ecrin, empty box|case|packaging, box|packaging only, only|just the box|packaging,
    =carton|emballage|ecrin|coffret seul, outer packaging|box,
    est le carton|emballage|coffret que, listing|price is for .. box|packaging,
    shoebox|box|boite .. only`,
  packaging: `
    conditionnement,
    boite, carton, emballage, ecrin, packaging, box,
    etui, coffret, dustbag, pochon,
    shoebox, dust bag`,
  withoutItem: `
    appareil|console|telephone|montre|sac|contenu .. reste|restant .. chez|salon|moi|poignet, je garde .. appareil|console|telephone|montre, fait|font|faisant pas partie, sans .. contenu,
    sans|pas console|telephone|iphone|montre|sac|appareil|chaussures|carte_graphique|tablette|ordinateur|ecouteurs|baskets|drone|paire, console|telephone|iphone|montre|appareil|tablette|ordinateur|drone|ecouteurs non|pas inclus|incluse|fourni|compris|vendu|dedans, rien dedans|a_le_interieur,
    no console|phone|watch|shoes|device|card|laptop, console|phone|watch|shoes|device|card|laptop|drone not included, nothing inside,
    i am keeping, stays with me, not part of,
    a le exclusion de, console|telephone|iphone|montre|appareil|tablette ne est pas inclus|incluse|fourni|compris|dans, pas de appareil,
    plus aucun|aucune|rien .. dedans, itself is not,
    shoes|trainers|bag|handbag|item|camera|game not included,
    fait|font pas partie de envoi|vente|lot`,

  notItself: `pas|non .. lui_meme|elle_meme, pas|non le objet|article|produit, not .. itself, not the actual|real`,
  whatIsSold: `il se agit, vous achetez, tu achetes, annonce|vente|prix .. concerne|porte|pour|correspond, je vends|vend, vous recevrez, bien lire, lisez bien, you are buying|paying|getting, listing|sale|price is for, this is, selling, you will receive|get, read carefully,
    ceci est`,
  dummy: `
    maquette non fonctionnel, coque de demonstration,
    factice, maquette de? exposition|presentation|vitrine|demonstration, sans|aucune|pas electronique, modele|telephone de? vitrine|presentation|exposition|demonstration non fonctionnel, dummy, non working|functional display, mock up, mockup, no electronics, display prop`,
  pictureOnly: `
    =recevrez|=recevez|=achetez .. tirage|poster|affiche|cliche|dessin|illustration|miniature|porte_cle|sticker|fond_de_ecran,
    achetez|achetes|vends|vend|agit|recevrez|concerne que|uniquement|seulement? la|une|un|le photo|image|poster|affiche|impression|dessin|pdf|fichier|guide|tuto|lien|liste|methode|miniature, photo imprime,
    buying|is_for|receive|selling only? printed? photo|photograph|picture|poster|print|pdf|guide of|only|on, printed photo*, photo|picture only,
    receive|buying|getting .. print|printed|photograph|printout|poster|drawing|miniature|keyring|sticker,
    ticket|billet|case de? tombola, participation .. tirage|tombola, raffle entry|ticket, =recevez|=recevrez|aurez .. guide|pdf|liste, version jouet,
    =recevrez|=recevez .. scan, aucun|aucune .. physique,
    pdf list|guide, receive .. scan of`,
  rental: `
    me rapporte|rendre|ramene|restitue, a =rendre|=restituer|=rapporter, tarif|prix .. entend .. journee|jour|semaine|vendredi|samedi|week|mois|heure, tarif|prix journalier|hebdomadaire|mensuel, mise a disposition .. journee|week|semaine, je prete, reste ma propriete, prix|tarif .. loyer|mensualite,
    a louer, je loue, je le|la|les loue, en location uniquement|seulement, propose|disponible|uniquement|seulement a|en la? location, est|agit une location, location a|par la? journee|jour|semaine|mois|week|heure|soiree|uniquement|seulement, location uniquement|seulement, tarif|prix de|pour location,
    prix|tarif .. pour|par|a la|le|une? journee|jour|semaine|week_end|weekend|soiree|nuit, # €|=e|euro la|par|/ journee|jour|semaine|nuit|soiree,  reprise|transfert|cession de? leasing|loa|lld,
    for rent|hire, rental|hire only|price, is a rental, price is per day|week|night|month|weekend,  daily|weekly rate, rent* it out, lease takeover|=transfer,
    bring it back, to be returned, price .. covers|for .. weekend|day|week|night, price .. monthly,
    cede|cession|transfert .. contrat de location|leasing, # €|=e|euro par|/ mois .. loyer, loyers restants, available to rent|hire,
     # €|=e|euro ce? est? pour #|deux|trois|une|un jours|journee|soiree|week_end|nuit,
    propose .. a la location`,
  wanted: `
    je achete|rachete votre|vos|tous|tout,
    je ne? vends rien, mon budget, cherche|souhaite|voudrais|aimerais a? acheter|acquerir un|une, annonce de recherche, est une recherche|demande, je suis acheteur|acheteuse, ce est moi qui cherche|achete|recherche,
    wtb, want|looking|wanting to buy a|an|one, wanted ad, my budget, not selling anything,
    i buy your|any|all,
    qui|quelqu_un .. aurait|vend|vendrait .. me vendre|ceder, a me vendre, je suis preneur|preneuse, does anyone have,
    wanted :,
    si vous en avez un|une .. vendre|ceder|dort, je vous le|la achete|rachete`,
  seeking: `recherche, cherche, rachete, =achat de, wanted, looking for`,
  selling: `vends, vend, a vendre, separe, cede, selling, for sale`,
};
