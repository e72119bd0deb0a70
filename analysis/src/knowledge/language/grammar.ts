/** Small words that may stand between the words of any phrase. */
export const FILLERS = `
  le la les de du des un une mon ma mes ton ta tes son sa ses votre vos notre nos leur ce cet cette ces ne se me te y en a au aux
  est sont ete etre ai as ont avez avons moi vous lui nous bien tres aussi deja encore toujours vraiment juste donc meme :
  the an my your its his her our their this that of is are am was were been be has have very really just also still it them you`;

/** A gap in a phrase never passes over one of these. */
export const NEGATIVE_WORDS = 'pas plus jamais non aucun aucune sans ni rien not no never without nothing';

export const SUBJECTS = 'je il elle ils elles ca i he she we they';

/** Words that open a new clause wherever they stand. */
export const CLAUSE_OPENERS = `
  mais donc sinon sauf cependant toutefois neanmoins hormis excepte parce puisque puis malgre pourtant
  but however except although though because otherwise apart besides unless`;

/** Words that open a new clause only before a subject or an article. */
export const WEAK_OPENERS = 'et and car so alors juste contre coup then';
export const CLAUSE_STARTS = `${SUBJECTS} on vous tu nous ce y le la les un une mon ma tout pas maintenant now the it you there my no a one`;

export const CONDITION_OPENERS = 'si if unless';

/** Words that carry a negation on from one thing to the next: "pas de paiement par virement ou PayPal". */
export const NEGATION_LINKS = 'de du des ni ou par via sur en a / pas plus jamais aucun aucune or nor by of on to through any';

export const COMMON_WORDS = {
  fr: 'le la les de du des un une et est en avec pour sur dans pas tres bon etat vends vend je il elle au aux sans neuf taille cause',
  en: 'the and with for is are in of to it my no not from has have this only very good condition used works selling included comes size all but',
};

export const NOT = 'pas|plus|jamais|non|not|never|no_longer';

export const GRAMMAR = {
  negator: `
    ne, pas, jamais, aucun, aucune, sans, ni, non, rien, zero, =0, nullement, exempt de, absence de, depourvu de, hors de question,
    ai|a|avons|est|sont|suis plus, plus sous|aucun|aucune, perdu|egare|jete|paume le|la|les|ma|mon|mes|sa|son,
    refuse tout|le|la|les|de, impossible de, inutile de, evite le|la|les,
    no, not, never, without, nothing, none, neither, nor, free of|from, unable to, refuse to, lost|misplaced|binned the|my,
    plus de|aucun|aucune ct|controle|fuite|tache|odeur|moisissure|bruit|vibration|rouille|drift|voyant|panne|souci|probleme|carte_grise|facture|ticket|chargeur|boite, rien a voir, peur de, craignais, risque*, eviter,
    sin, ningun, ninguna, senza, nessun, nessuna, ohne, kein, keine`,
  /** Negates what stands before it. */
  lateNegator: `
    le|la|les ai malheureusement|helas|par_contre jamais|pas|plus,
    perdu, egare, jete, paume, introuvable, absent, manquant, disparu, refuse, interdit, exclu, impossible, inutile, neant, non merci,
    pas|non|plus fourni|inclus|incluse|compris|disponible|accepte|possible|retrouve|garde|conserve|necessaire|envisageable|autorise,
    le|la|les|en ai|avons|a|retrouve|trouve|prends|accepte|fais|veux|donne|utilise|communique|montre|envoie pas|plus|jamais,
    : non|aucun|aucune|no|none, ce est non, hors de question, pas question,
    lost, =missing, long gone, is|are gone, not included|supplied|available|accepted|possible|needed|required|allowed|necessary,
    not an option, out of the question, do not have it|one|them,
    non desole|par_contre,
    sans succes,
    went in the bin, parti a la poubelle, je ne? ai rien`,
  /** Verbs that speech negates with "pas" alone. */
  spokenVerb: `
    marche, fonctionne, roule, demarre, tourne, fuit, manque, drift, refuse, bloque, rouille, patine, fume, gresille, bug, rame,
    surchauffe, clignote, saute, grince, bouloche, boit, consomme, donne, envoie, montre, prends, accepte, paye, paie, presse, passe,
    vibre, bouge, plante, cale, broute, siffle, claque, craque, coince, tremble, accroche`,
  /** Words that a negation passes through on its way to what it denies. */
  transparent: `
    vends, vend, propose,
    remettre|remis|remets|mettre la main, arrive, reussi,
    avoir, eu, avait, avais, aura, etait, sera, suis, vais, va, fait, faire, fais, ferai, fera, faites, prends, prend, prendre, accepte,
    veux, veut, souhaite, peux, peut, pouvez, pourrai, pourrez, pourra, pouvoir, pu, possible, possibilite, moyen, besoin, question,
    necessaire, peine, demande, demanderai, exige, donne, donnerai, =envoie, envoye, enverrai, communique, fournis, transmets, utilise,
    passe, retrouve, trouve, garde, conserve, possede, presente, subi, connu, constate, remarque, agit, comporte, autorise, laisse,
    moindre, quelconque, seul, seule, autre, gros, grosse, petit, micro, vrai, tout, signe, trace, marque, point, type, sous, malheureusement,
    absolument, strictement, surtout, compte, tu, que, declare, signale,
    do, did, had, got, get, take, taking, accept*, need*, want, ask*, use, using, send*, give, giving, share, sharing, provid*, doing, going,
    able, to, will, find, keep, kept, allow*, offer*, let, letting, single, any, other, more, extra, further, major, visible, sign, in, under,
    ever, once, involved, reported, for, longer, show*,
    sell, selling, worry, about,
    photo de, verser, voir avec, dis, refuserai,
    tiene, presenta`,
  /** Holds a word that would otherwise raise a signal or a negation. */
  harmless: ` jupe|robe .. fendu,
    motif|imprime|decor .. tache, ceinture|bracelet .. trous, fermeture|a|bande =scratch, trous de # mm, jean troue|dechire, mon|ma ancien|ancienne|autre .. casse|panne|hs|lache|mort, tient|dure|roule|tourne|monte plus de #, replique .. airsoft, pare choc avant|arriere,
    pensais|croyais .. perdu, need|needs a new home|owner|family, bootloader verrouille|locked, mort de faim|soif|fatigue,
    un|petit|dernier =mot,
    qui|ca dechire, casse les prix|la_baraque, mort de rire, a tomber, tout casser,
    plus rapide|rapidement|vite|facilement|fort|longtemps|loin|souvent,
    larges|motif =rayures, rayure blanc|blanche|bleu|noir|noire|rouge|gris|grise|verticale|horizontale|tennis|marine, couleur|coloris|teinte .. rouille, cuir .. patine, je ne vends rien separement,
    hesite pas, ne hesite pas, pas cher|chere|mal|grave|genant, non fumeur, sans fil|sac|contact|plomb|manche|doute|engagement,
    no frost, pourquoi pas, non seulement, not only, no it|the|i|sorry|they|there|this|that|you|we|just|only|mate, do not hesitate,
    non je|il|elle|ce|ca|tout|juste|desole|non|plus|uniquement|que|seulement,
    blanc|prix|beige|col|ton|blanche casse, casse tete|noix|noisette|croute|cou, faux|fausse|fake|imitation|simili|effet|facon nacre|corne|ecaille|ivoire|carbone|carrelage|ardoise|inox|or|diamant|soie|vison|teck|osier|brique|bouton|zip|cuir|fourrure|daim|bois|marbre|leather|fur|suede|croco|python|mouton|plafond|cils|ongle|poche|col|plante|parquet|pierre|rotin|peau|chene|beton|perle|uni|jean|laine|lin|serpent|leopard|plant|wood,
    effet|aspect|style|look|finition|coupe|facon use|dechire|vieilli|troue|rouille|delave|craquele|tache|froisse et? dechire|use|troue|delave?,
    anti|pare|contre|resiste|resistant|protege|evite|resistance|protection rayure|choc|tache|rouille|fuite|casse|vol|bruit|trace|crevaison|chute,
    scratch|stain|shock|rust|leak|puncture resistant|proof|free|protection, reduction|reducteur|annulation|suppression active? bruit, noise cancel*,
    point|angle|temps|nature|mer|poids mort, trou de? serrage|fixation|aeration|reglage|drainage|evacuation|percage, # trous|holes de? fixation,
    ray ban, boite gants, multi tache, taches menageres|quotidiennes|bureautiques|courantes|lourdes, vide maison|grenier|dressing|poche,
    blocage|verrouillage|securite enfant|direction|centralise|differentiel|roue|fourche|clavier, child|steering|central|disc|bike lock*,
    margiela replica, dead stock, walking|red dead, copie scan|scanner|couleur|fax, faux monnayeurs|frais|espoir|plan|bond|billet|profil|acheteur,
    fausse manip*|note, coup coeur|fil|main|oeil|chiffon|eponge|propre|peinture|neuf, du coup, tombe bien|parfaitement, m1|m2|m3|m4|m5|bionic|nfc chip,
    break the bank, cracking condition|little|bike|car, broken in,
    wear and tear,
    thought .. lost,
    i am broke, rust colo*,
    par|avec|un|deux =scratch|=scratchs, rayure dore|argente|multicolore|fuchsia|vert|rose|beige, disque dur, drip tray, terre brule, pour piece de|jusqu,
    ya|y_a|et|avec|+ =la =grille, belle|jolie|superbe|legere|sa patine, a change de avis, no bother, pas de quoi se inquieter,
    mg|stihl|yamaha hs, hs #, =sx # hs, # / # hs, start|stop /|&|and|et? stop|start, air force, cut out dress|top, cracked leather, margiela .. replica, replica .. margiela,
    verre|bouteille|cave|carafe|couleur|lie de? vin, belle|bonne|excellente =facture, =ai|=avons =recu, facile|produit|kit de entretien, chutes de tissu|bois|cuir,
    prix|precio|prezzo|tres|motif|cadeau original, original price, cuir|laine|peau|fourrure veritable, imitacion cuero|piel,
    fake|faux|fausse back|front|side? pocket|poche|tiroir|tan|numero|adresse,
    pare brise haut|teinte|chauffant|reglable|fume|neuf, brise vue|soleil|vent,
    manches|cote|dos fendu sur|de_aisance, manches =fendues, depechez|depeche vous|toi pas, vrai marbre|bois|or|diamant|cuir|fourrure|plante,
    ecaille de tortue|poisson, brise bise|jet|beton|vitre, stained|blown glass, hole punch, gage de qualite, snap on, poche factice, carte sim prepaye, dummy proof, trou du milieu|memoire, prix a jour,
    =controle parental|qualite|vocal|tactile|de_securite|de_traction|de_pression|de_stabilite|de_vitesse|du_volume|a_distance, je|on|voyant|panneau de? =controle,
    bug|bugue|beugue|erreur|bloque|passe|marche_pas|fonctionne_pas|apparait|affiche chez moi, bloque disque|roue|volant|porte,
    banni de chambre|salon|maison|ecran|cuisine,
    je le|la|les solde, barre|moteur de recherche,
    site|plateforme|vinted|leboncoin ne? debloque|libere, manque # €|euro, dead spot|zone, veste|jupe|robe|manteau est? fendu,
    qualite =du miroir`,
  /** The seller warns against something, or turns it away. */
  warning: `
    reponds pas aux demandes|propositions|offres,
    ne =achetez jamais,
    mefiez, mefie toi, mefiance, attention aux, gare aux, avis aux, marre des, stop aux, abstenir, abstenez, passez chemin|route, passe ton chemin,
    je signale direct*|systematiquement|et_je_bloque, sera|seront signale|ignore|bloque, =pas moi qui .. envoye|ecrit|demande, ce =est =pas =moi, =ce =pas =moi, brouteur, arnaqueur, escroc, ce est une arnaque, sont des arnaques, = arnaque,
    pas la? peine .. proposer|demander|parler|essayer_de, inutile .. proposer|tenter, ne me? =proposez|=parlez pas, ne =cliquez|=scannez|=scanne jamais|aucun, ne =cliquez sur aucun, ne =cliquez pas sur lien,
    ne =donnez|=communiquez|=versez|=envoyez|=payez|=partagez jamais, ne donne|partage|communique jamais =ton|=ta|=tes, si on|quelqu .. demande|envoie|propose|contacte, =ignorez le|les|tout message|mail|sms|demande, on me a .. propose|demande, ceux qui .. propos*|veulent|demandent,
    beware, watch out for, be careful|wary of|with, scammers, is a scam, not from? me, will be reported|ignored|blocked, do not bother, do not even try|ask,
    if anyone|someone|anybody .. asks|sends|offers|messages|contacts, ignore any,
    never buy|send|pay|give|share .. anyone|stranger|that|who,
    pour votre|ta securite, conseil|rappel de securite, doit jamais .. demander|reclamer, fuyez, soi disant, pretendu, une escroquerie, faux profil|compte|vendeur|acheteur,
    toute proposition|demande de, quelqu_un|acheteur|dame|monsieur|personne me a propose, qui veulent|proposent .. envoyer|payer, anyone offering|asking, someone offered me, for your safety,
    never share|give|send your,
    connais le coup, me suis fait avoir|arnaquer avec|par, got burned|stung|scammed,
    voulait|voulaient me verser|payer|virer, wanted to pay|wire me`,
  yes: `
    oui, si si, ok, bien sur, evidemment, tout a fait, absolument, exact, exactement, effectivement, en effet, affirmatif, carrement, volontiers,
    avec plaisir, de accord, ca marche, ce est? ca|fait|bon|possible|le_cas, je le|les ai, je vous|te le|la|les|ca envoie|donne|mets|fais|montre,
    je vous|te envoie|fais ca, voici, voila, bien entendu, quand vous voulez, il|elle est dans|fourni,
    sure, of course, absolutely, certainly, definitely, correct, indeed, i do, it does, i have it, here you go, here it is, happy to, will do, afraid so,
    =100 %,  affirmative, tout juste, bien evidemment, si justement|malheureusement`,
  no: `
    pas exactement|tout_a_fait,
    non, no, pas du tout, du tout, jamais, aucun, aucune, rien, negatif, absolument pas, pas encore|vraiment|possible, meme pas, pas ma connaissance, impossible, ce etait|est un cadeau,
    je le|la|les|en ai|retrouve|trouve pas|plus|perdu|jete|egare|jamais, perdu, je crois|pense|prefere|peux pas, bien sur que non,
    never, none, not at all, not really|yet|possible, afraid not, of course not, absolutely not, i do|did not, it does|is not, i lost|threw|binned it|them,
    not exactly|quite,
    certainly not, definitely not, certainement|surement|surtout pas, plus maintenant|du_tout|vraiment, pas trop, bof`,
  trouble: `probleme, souci, frais, problem, issue, wrong`,
  /** A question that yes or no cannot answer. */
  openQuestion: `combien, comment, pourquoi, quel, quelle, quoi, how, why, what, which`,
  /** A question to which "no" means "go ahead". */
  objection: `derange, gene si, embete, ennuie, inconvenient, objection, you mind`,
  /** "Yes" to a request and "no" to a worry. */
  reassurance:
    'pas|aucun|sans|zero souci|probleme, ras, nickel, impeccable, impec, parfaitement, tout est bon|ok, no problem|worries|issues, all good|fine',
  courtesy: `
    donc, du coup,
    bonjour, hello, hi, hey, madame, monsieur, merci, ah, oh, euh, bah, ben, alors, bon, eh, hum, re, desole, malheureusement, helas, honnetement,
    franchement, mais, lol, mdr, haha, sorry, unfortunately, sadly, well, honestly, thanks, um, i am,
    so`,
  only: 'uniquement, seulement, exclusivement, obligatoire*, imperati*, forcement, que par|sur|via|le|les|du, ou rien, rien de autre, seul moyen, only, must, or nothing, required',
  hypothetical: `
    enleve|retire toutes, tous les # mois|an|km, quand il faut,
    en cas de, au cas ou, contre les|la, pour eviter|proteger, risque, responsable, ideal pour, elimine, enleve les, in case, against, to avoid|prevent, not responsible, removes,
    arriverait, serait, risquerait, pourrait se, pratique|parfait|efficace|utile pour, meme en panne|hs, would get|arrive|be,
    servi|sert|utilise|achete .. pour, a|ont servi a, achete apres|quand|suite, non|pas concerne, garantie|assurance casse, pour decaper|reboucher|nettoyer|traiter|detecter,
    fait disparaitre|partir, vient a bout`,
  optional: `possible, possibilite, eventuellement, si vous voulez|preferez|souhaitez, pouvez, peux, optional, if you like|prefer|want, you can`,
  demand: 'je demande|exige|veux|prends, il me? faut|faudra, merci de, veuillez, ce sera, i need|require|ask|want',
  past: `
    etait, etaient, avait, avaient, a|ai eu, autrefois, auparavant, a le epoque, ancien|ancienne, le an|ete|hiver dernier, le annee derniere,
    was, were, had, used to, old, previously, last year`,
  firstPerson: `je, nous, vous, tu, i, we`,
  person: `je ne, je suis, nous ne, on ne, mari, femme, epouse, fille, fils, enfant, bebe, mere, pere, sante, genou, i am|do|no|never, we do|are|no|never, husband, wife, daughter, my|our son, kids, knee, stomach, health,
    garage, vendeur, proprio, proprietaire, sav, personne ne`,
  unsure: `
    faut que je cherche|regarde|verifie|retrouve|voie, je vais chercher|regarder|verifier|voir, dois chercher|verifier|regarder|avoir, sais pas|plus, aucune idee, je ignore,
    pas sur|certain de|que, peut etre, je cherche|regarde, inconnu, a verifier, saurais pas,
    not sure, no idea, do not know, dunno, will check|look, have to check|look, maybe, might, unknown`,
  amount: `
    demande|faut|faudrait|veux # avant|pour|de_avance|par,
    dizaine|vingtaine|trentaine|cinquantaine|centaine|dix|vingt|trente|quarante|cinquante|cent|mille|quelques euro|balles, dixieme|quart|cinquieme|pourcentage du|de prix|montant|somme, petit billet|geste,
    # €|=e|eur|euro|balles|quid|£|$, €|£|$ #, # % du|de|of, la moitie, un tiers, une partie, petite? somme, half,
    ten|twenty|thirty|fifty|hundred|thousand euro|quid, tenner, tenth|quarter|third|part|fraction of the price, little something, small|token amount|sum,
    need|ask|want|require for? # up|upfront|before|first|to|by|now|in,
    # % par|au|a|maintenant|avant|to|now|up,
    moitie a|par|avant|maintenant|tout`,
  number: '#',
};
