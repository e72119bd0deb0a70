const FUNCTIONS = [
  'marche|fonctionne|charge|recharge|refroidit|essore|vidange|tourne|lit|repond|reagit|affiche|capte|connecte|ferme|ouvre|aspire|imprime|seche|lave',
  'freine|detecte|reconnait|monte|descend|remonte|coule|moud|souffle|sonne|vibre|enclenche|verrouille|plie|deplie|bouge_du_tout|eclaire|evacue|congele',
  'allume|allument|repondent|lisent|sortent|reagissent|ouvrent|ferment|demarre|roule|boote|synchronise|regle|ejecte|stabilise|fait_de_froid|fait_le_point|fait_la_mise_au_point|prend_la_charge|sort',
].join('|');
const FUNCTIONS_EN = [
  'work|working|=charge|charging|cool*|spin*|drain*|read|reading|respond*|connect*|close|closing|open|opening|focus*|print|printing|start|starting',
  'boot*|function*|turn|turning|power*|switch_on|come_on|light_up|run|running|engage|registering|fold|pair*|hold|holding|recogni*|detect*|stay|get_cold',
].join('|');
const NOISE = 'bruit|claquement|sifflement|grincement|cliquetis|vibration|gresillement|souffle|bourdonnement|craquement|noise|sound';

export const DEFECTS = {
  dead: ` non roulant|fonctionnel|fonctionnelle|demarrant, hors service|de_usage, allume|allument|demarre|boote pas|plus, aucun|plus signe de vie, pour bricoleur|reparation|reparateur, non runner, not turn*|power*|switch* on|up, not start|starting|boot*, no power, bricked, no enciende|funciona, non funziona|funzionante, fur bastler, defekt,
    moteur bloque|serre`,
  forParts: `pour =pieces|=piece, epave, moteur casse|serre|hs|mort, for parts|spares|repair, spares or|and|/ repair, para piezas|repuestos|reparar, per ricambi`,
  malfunction: `
    prend plus le|la|les eau|disque|charge|jeu|cd|capsule|papier, arrete .. avant la fin, hors fonction,
    rendu le ame, aux abonnes absents, veut plus|pas rien? savoir|marcher|demarrer|tourner|fonctionner|charger|se_allumer|se_ouvrir, fait des caprices|bulles, tire sa reverence, fait plus son travail|office|job, ses humeurs, quand ca lui chante, se fait prier, decoratif seulement, regonfler .. tous|toutes|souvent, flaque, serpilliere|bassine .. dessous|sous, y reprendre a, plusieurs essais|tentatives, cesse|arrete de ${FUNCTIONS}|chauffe, que|seulement|uniquement branche|sur_secteur, que de un cote, un seul cote|ecouteur .. marche|fonctionne, hors de etat, en rade, kaput, dead zone,
    chauffe plus|mal,
    aucun|aucune son|image|signal|reaction,
    ${FUNCTIONS} pas|plus|mal|difficilement|par_intermittence|a_moitie|quand_il_veut|quand_elle_veut|presque_plus|que_sur_secteur, marche|fonctionne|charge|demarre|allume que si, hs, panne, defectueux, defectueuse, defaillant, dysfonctionn*, inutilisable, inoperant, capricieux, capricieuse, deconne, fait des siennes, rendu le ame, a|ont lache, grille|crame|claque depuis, a|est|sont grille|crame|mort|foutu|nase|naze,
    eteint|coupe|arrete|stoppe|redemarre|deconnecte|bloque|fige|decharge|vide|ouvre|bouge .. seul|seule|parfois|souvent|regulierement|aleatoirement|au_bout|sans_raison|temps_en_temps|en_plein|en_cours|vite, une fois sur deux|trois|#, du mal a, peine a demarrer|charger|chauffer, refuse de demarrer|charger|se_allumer|lire, faut insister|forcer|bouger|taper, faux|mauvais contact, code|message de? erreur|defaut, en|affiche|indique erreur, erreur e|f|# #?, mode degrade, voyant|temoin .. allume|moteur|orange|rouge|airbag|abs|fap|injection|clignote, disjoncte*, sauter les plombs|le_disjoncteur|le_compteur, court circuit,
    fuit, fui, fuient, suint*, goutte dessous|un_peu, perd|perte .. huile|eau|liquide|puissance|pression|air, consomme|mange|boit|bouffe|consommation .. huile|liquide, eau dessous|par_terre, degonfle, creve, infiltration, prend|pris le eau|humidite, tombe dans le|la|les eau|piscine|toilettes, oxyd*, degat des eaux,
    embrayage|boite|courroie|elle|il .. =patine, broute, cale a|au|souvent|parfois, a coups, fume blanc|bleu|noir|un_peu|beaucoup|blanche|bleue|noire, =craque|=craquent, accroche en|un_peu, surchauffe, chauffe beaucoup|enormement|trop|anormalement, gresill*, =scintille|=scintillement, grince, couine, siffle, claque a|au,  coince, roue|jante|disque .. voile, du jeu dans|au, a|pris du jeu, joint de culasse,
    ${NOISE} .. anormal|bizarre|suspect|metallique|roulement|essorage|etrange|enorme|infernal|inquietant|avion|froid, gros|drole|fait|font|leger|petit|beaucoup ${NOISE}, claquement, drift*, bug, bugs, bugue, beug*, plante souvent|parfois|regulierement|en|des|au, =freeze|=freezes, rame, artefact, ecran noir|bleu au|des|apres,
    pixel mort|bloque|defectueux, ligne|bande|trait|barre .. verte|verticale|horizontale|rose .. ecran|dalle|image, ligne|bande|trait .. ecran|dalle, ecran|dalle .. ligne|bande|trait, image fantome, marquage .. dalle|ecran, plus|pas de son|image|etincelle|froid|reseau|affichage|compression, gonfle .. batterie, batterie .. gonfle, champignon, reste enfonce|bloque|noir|froid|tiede|muet,
    not|no_longer|stopped|never|barely|hardly|not_always ${FUNCTIONS_EN}, faulty, fault, defective, malfunction*, temperamental, intermittent*, unresponsive, playing|acting|plays|acts up, died, is|are dead, blown, seized, on its way out,
    cuts|cutting|shuts|shutting|turns|switches|drops out|off|down .. random*|itself|after|sometimes|own|when, cuts|cutting out, keeps restarting|crashing|freezing|cutting|disconnecting|stopping|tripping, crashes, error code|message, an error, warning|engine|airbag|abs|management light, limp mode,
    leak*, drips, burns|uses|burning|loses|losing .. oil|coolant|pressure|air|time, water|liquid damage*, overheat*, =slips, slipping, judder*, misfir*, stalls, =smokes, crunch*, grinding, rattl*, knocking, squeak*, buzzes, buzzing, crackl*, flicker*, =sticks when|sometimes|a_bit|occasionally, sticking, jammed, jams, wobbl*,
    loud|weird|strange|odd|funny|makes .. noise, noisy, dead|stuck pixel|zone|spot, burn in, screen burn, line .. screen|display, no sound|picture|signal, swollen, fungus, only works|charges,
    no_longer|stopped heat*, mind of its own, gone quiet|silent|dark, puddle, only .. plugged in, few tries|goes|attempts, hit and|or miss, kaput,
    out of order|action, trips .. fuse|breaker|electric*, not =lock,
    grincement|sifflement|cliquetis a|au|dans|en, remets|remettre|rajoute|rajouter|complete .. huile|refroidissement .. tous|chaque|souvent|regulierement, keeps rebooting, loses power, aiguille|temperature .. dans le rouge,
    joint culasse, probleme|souci moteur|boite|embrayage|turbo|injecteur|electrique|electronique|demarrage|mecanique, not get below|cold|hot|warm,
    avance|avancent plus,
    se passe rien quand`,
  /** A behaviour that is a fault when it comes and goes, or has to be lived with. */
  symptom: `
    clignote, =saute|=sautent, accroche,
    se coupe|bloque|eteint|arrete|fige|deconnecte|etouffe|emballe|deregle|decroche|detache|souleve|enfonce|vide|relance|met_en_securite, coupure, cale, tremble, vibre, tousse, hoquete, saccade, sautille, deraille, frotte, bloque, plante, redemarre, decroche,  goutte, deborde, fume, bave, retarde, baisse, chute a|de,
    tire|part|va|bouge|penche|tourne|avance .. gauche|droite|tout_seul|toute_seule, devient|reste|ressort|sort|sortent|restent .. sombre|noir|flou|vert|rose|blanc|tiede|froid|trempe|mouille|sale|brulant|humide, flou, odeur de chaud, dirait un avion|tracteur,
    cuts, shuts, drops, freezes, restarts, shakes, vibrates, stutters, skips, rubs, lifting, bulg*, dies, stops, hesitates, pulls|drifts|moves .. left|right|own, goes|turns|stays|comes_out .. off|dark|black|blurry|dim|cold|wet|warm, blurry,
    randomly, stuck,
    bande|courroie|lame =patine`,
  littleUse: `roule|tourne|sort|marche pas|plus|jamais beaucoup|assez|souvent|avec|hiver|sous|quand|suffisamment, jamais roule|tourne, pas beaucoup roule`,
  /** A fault when said of a part, and anything at all otherwise. */
  ailing: `
    bruyant, bouche, obstrue, encrasse, entartre, illisible, indisponible, inactif, faible, est|sont|reste|restent bloque, claque, dur, mou, molle, instable, lent, passe|prend|va|fait|veut pas|plus|mal,
    pris sa retraite, fait|en greve, garde le silence, a fait son temps, boude, jete le eponge, dit adieu, fait la tete, sert plus a rien, permet|arrive|tient|tiennent plus|pas, given|gave up, on strike, has retired, seen better days, refuses to, dodgy, knackered, struggles to, sticky, stuck, randomly, derive, muet, grippe, packed up|in, has failed|gone, failing, cogne, =shot, tired, dead, fatigue, en moins, has play,
    blocked, clogged, unavailable, weak, stiff, loose, slow, loud,
    =saute|=sautent, deraille, it|key|button|zip|door|drawer|trigger|lid|sometimes|that|which =sticks, are|is going, struggles, signes de faiblesse|fatigue, commence a fatiguer|lacher|faiblir, tient mal, fait plus rien, part tout seul, come off`,
  fitful: `
    parfois, de temps en temps, par moment, il arrive que, lui arrive, sans prevenir|raison, sans que on .. touche, de un coup, au bout de, des que on|je, a chaud|froid, en cote|montee|virage, dans les cotes|montees|virages, au freinage|ralenti, a le essorage|acceleration, un peu, souvent, depuis peu|hier|quelques|une_chute|que,
    sometimes, now and then|again, occasionally, every so often, after a while|few, the second you, as soon as you, when cold|hot|warm|braking, has started, a bit, under load`,
  workaround: `
    on se y fait|habitue, on se en passe, faut|suffit .. eteindre|rallumer|relancer|redemarrer|debrancher|tenir|maintenir|caler|secouer|appuyer_fort|insister|taper, ca repart, plus moyen de .. relancer|demarrer|allumer|charger|ouvrir|fermer, prix en consequence, empeche pas .. fonctionn*|marcher|rouler|utilis*, gene pas .. fonctionn*|utilis*,
    get used to it, live with it, have|need to .. wiggle|jiggle|restart|hold|unplug|press_hard|prop, priced accordingly, not affect .. use|function*`,
  asDesigned: `fin de cycle|cuisson|programme, comme indique|prevu, ce est normal, automatique*, mode eco|veille, pour economiser, is normal, as it should, when finished|done, automatically,
    est la|une securite, par securite, est prevu|voulu, safety feature|cut, by design,
    comme tous|toutes ces|les, puisque ce est, des que on leve|lache|retire|ouvre, sans bouger|utilisation|activite,
    est sa securite, tant que .. verrouille|ferme|enclenche, voyant .. qui rappelle|indique|signale, celui qui rappelle,
    indique|signifie|signale juste|simplement|seulement, quand .. a temperature, sur toutes|tous les .. modele,
    comme sur tous|toutes`,
  /** has|with|small|slight|an|one|only issue|problem, issue|problem with */
  hasTrouble: `a|ai|petit|gros|seul|leger|avec|presente|un probleme|souci, probleme|souci de|au|avec|sur`,
  /** A fault in an oven, a virtue in a laptop or an engine. */
  staysCool: `chauffe pas, not heat*, not get hot`,
  breakage: `
    en miettes|morceaux, toile de araignee, tient avec .. elastique|ficelle|fil, effrite,
    casse, cassure, fissur*, fele, felure, fendu, brise, =pete|=petee|=petes, est|sont =peter, explose, est|ecran|vitre|dos|arriere eclate, fracture, arrache, tordu, sectionne, denude, endommage, defonce, affaisse, bancal, branlant, dessoude, deboite, rafistole, tient avec .. scotch|colle|ruban,
    broken, broke, crack, cracks, cracked, smashed, shattered, snapped, is|has|small|a =split, bent, damage, damaged, =buckled wheel|rim, wheel|rim =buckled, sagging, sags, is|are|bit|come|came loose, held .. tape|glue, taped, came|fallen|fell|coming off,
    roto, rota, agrietad*, grieta, rajad*, rotto, rotta, crepa, kaputt, gebrochen, riss`,
  /** Work that is due. */
  needsRepair: `
    est|sont|batterie|pile|presque|quasi mort, a prevoir, prevoir .. changement|remplacement|reparation|changer|remplacer|frais|embrayage|pneu|batterie|plaquette|amortisseur|travaux,
    a =reparer|=restaurer, est|sont|sera|seront a change|remplace|repare,
    a =changer|=remplacer|refaire|revoir|recoudre|=recoller|=ressemeler|recharger_en_gaz, faudra|faut|faudrait|doit|devra|necessite|besoin .. changer|remplacer|refaire|reparer|remplacement|reparation|changement, fin de vie, faiblit, use a la corde, pneu .. lisse,
    needs|need|needing|require* .. replac*|repair*|fixing|attention|new|doing|changing|welding|work, worn out,
    reparations majeures`,
  repairCost: `devis, reparation, comptez, compter, piece .. coute|vaut|trouve, pour .. changer|reparer|remplacer, quote, quoted, repair .. cost*, to fix|repair|replace, part .. costs|is`,
  routineCare: `vidange, nettoyage, lavage, pile, camion, camionnette, utilitaire, remorque, vehicule, transport, bras, personne, appoint, espece, monnaie, demontage, outil, frais de? port|envoi|livraison, sac, permis, oil change, clean, van`,
  blemish: `
    pare brise impacte,
    choc|chocs sur|au|a|ou|ni, impact|eclat sur|au|dans|de|ou|ni,
    tache, trou, troue, dechir*, accroc, decousu, effiloch*, brulure, brule, aureole, decolor*, deteint, jauni*, moisi*, bosse, cabosse, enfonce, enfoncement, poc, pocs, un|petit|des|quelques|gros|deux eclat|impact|choc|coup|pet, ebrech*, ecaill*, rouille, corrosion, grele, decolle, pele, craquel*, cloque, gondole, deforme, retreci, feutre au|par, est|sont|coin|semelle|poche perce,
    odeur de? tabac|cigarette|humidite|urine|renferme|brule, sent le|la tabac|cigarette|renferme|brule, vrillette, vermoulu, punaises de lit,
    stain, stained, staining, hole, rip, rips, ripped, torn, =tear|=tears, snag*, frayed, fraying, burn mark, cigarette burn, discolo*, yellow* patch, yellowed, yellowing, mould*, mold, small|big|large|some|or|any|one|few|two|is|has|and dent|ding|chip, dented, chipped, rust, rusty, rusted, peeling, =flaking, warped, shrunk, unstitched, come|coming apart|undone|unglued|away, smells of,
    mancha, agujero, golpe, abolladura, macchia, macchie, buco, strappo, fleck, flecken, loch,
    =dents or|and|on,
    trace|marque de stylo|feutre|marqueur|peinture|javel|brulure, fil|maille tire, chat .. griffe|lacere, =accro|=accros sur|dans|au|a,
    rape|elime jusqu`,
  scratch:
    'rayure, est|sont|ecran|verre|vitre|dos|peu|tres|bien|jante|plateau|lentille|pas|non|legerement|choc raye, griffure, erafl*, scratch*, scuff*, scrape*, gouge*, aranazo, rayon de? uso, rasguno, graffi*, kratzer',
  wear: `usure, est|sont|tres|bien|peu|assez|semelle|talon|pneu|cuir use, abime, trace, des|quelques|petites|legeres|aucune|grosse marque, bouloch*, frottement, delave, patine du|de, plis, defaut, wear, marks, pilling, bobbl*, faded, fading, creas*, flaw, defect, very|heavily|badly|quite worn,
    patine`,
  missingPart: `
    a perdu un|une|deux|son|sa|quelques,
    manque, manquant, incomplet, incomplete, pas complet|complete, missing, not complete`,
  slight: `
    petit, ptit, leger, legere, legerement, quelques, fine, fin, mini, discret, discrete, un peu, mineur, mineure, normal, normaux, habituel*, classique, sans gravite|importance, rien de grave|mechant, son age, du temps, deux|=2 ou? trois|=3,
    small, light, lightly, slight*, minor, few, some, little, couple, usual, odd, surface, expected, pequen*, leve, ligero, piccol*, leicht*`,
  faint: `
    micro, microrayure, minuscule, infime, minime, superficiel*, imperceptible, invisible, peine visible|perceptible, de usage|utilisation, usure normale, se voit a peine, peu visible,
    tiny, faint, hairline scratch*, barely|hardly visible|noticeable, superficial, signs of use|wear, normal wear, wear and tear, age related, de uso`,
  severe:
    'gros, grosse, profond, profonde, important, grand, grande, enorme, nombreux, nombreuses, beaucoup, fortement, tres use|abime|raye|marque, bien visible|use|abime|raye|marque, prononce, partout, est|sont abime, deep, big, large, heavy, heavily, bad, badly, lots, significant, very worn, all over',
  repaired: `
    poser|monter|installer|mettre|pose|monte|installe|mis|rachete .. neuf|neuve|nouveau|nouvelle, neuf|neuve mis|mise|pose|monte|installe|depuis, ressoude, recolle, redresse, devoile, rebouche, reprise par, detache au|par, debossele, remarche, refonctionne, rentre dans le ordre, intervenu, plus de trace, y parait plus,
    =remplace|=remplacee|=remplaces|=remplacees|=change|=changee|=changes|=changees|=repare|=reparee|=repares|=reparees, ete|ai|fait changer|remplacer|reparer, refait, resolu, corrige, recousu, restaure, repeint, ressemele, ete|est|probleme regle, remis a|en neuf|etat, pris en charge, est|sont parti, disparu, ai enleve|retire, mis un|une neuf|neuve|nouveau|nouvelle, plus aucun|rien,
    replaced, repaired, fixed, sorted, mended, resolved, restored, rebuilt, resoled, restitched, swapped, fitted|put|installed .. new, new .. fitted|installed, came out, peeled it off, cambiad*, sostituit*,
    resoldered, reglued, straightened, taken care of, dealt with, seen to, put right, cured, had it done,
    le|la|les a|ont echange, ete echange, ressemelage, sont|est entierement|completement|totalement parti, fait partir,
    neuf|neuve suite a, il|elle est neuf|neuve depuis`,
  /** A repair did not end the fault. */
  persists:
    'toujours pareil|la|present, revenu, revient, recommence, persiste, rien change, de|a nouveau, quand meme, came|is back, again, still does|there|happens',
  noLonger: 'ne .. plus, no longer, any more, anymore',
  restWorks: 'le reste fonctionne|marche, everything else works, the rest works',
  exception: `sauf, a part, hormis, excepte, mis a part, a le exception, except, apart from, other than`,
  vitalPart: `
    le micro,
    afficheur, zoom, objectif, amortisseur, ventilateur, ventilo, bluetooth, chaleur tournante, grill, bruleur, buse, ecouteur, oreillette, assistance, trackpad, pave tactile,
    moteur, boite de? vitesse|auto, la boite, embrayage, turbo, injecteur, injection, culasse, distribution, fap, egr, adblue, cardan, cremaillere, direction, alternateur, demarreur, radiateur, chassis, berceau, cadre, fourche, frein, clim, climatisation, vitesse, volant moteur, huile,
    ecran, dalle, tactile, carte mere|graphique, processeur, face id, capteur, obturateur, autofocus, af, stabilisateur, nacelle, lecteur, hdmi, connecteur, port de charge, clavier, disque, camera, wifi, tambour, roulement, pompe, compresseur, resistance, thermostat, broyeur, mecanisme, mouvement, foyer, structure,
    engine, gearbox, clutch, transmission, gasket, frame, fork, brake, motor, screen, display, touchscreen, motherboard, logic board, sensor, shutter, gimbal, drive, keyboard, drum, bearing, pump, compressor, element, pantalla, schermo,
    mic, microphone, fan, lens, earbud, burner, ice maker, gear,
    troisieme|seconde|marche_arriere craque|accroche|saute`,
  smallPart: `
    speaker,
    bouton, touche, poignee, charniere, cache, capot, couvercle, clapet, trappe, bac, tiroir, clayette, etagere, balconnet, joint, ampoule, lampe, lumiere, eclairage, led, horloge, minuteur, molette, pied, roulette, latte, accoudoir, patte, clip, attache, sangle, laniere, lacet, zip, fermeture, tirette, doublure, couture, bracelet, fermoir, piece, pixel,
    retro, retroviseur, enjoliveur, antenne, autoradio, essuie glace, phare, feu, clignotant, vitre, carenage, garde boue, bequille, sonnette, pneu, plaquette, joystick, joycon, joy con, stick, gachette, coussinet, mousse, haut parleur, plastique, coin, angle, dos, corde,
    button, key, handle, hinge, cover, lid, flap, drawer, shelf, seal, bulb, knob, strap, zipper, lining, seam, clasp, mirror, trim, tyre, tire, mudguard, trigger, pad, corner, part,
    page, couverture, tranche, reliure,
    voyant, temoin`,
  /** Things whose damage is not the item's. */
  wrapping: `
    verre trempe, film, protection de? ecran, protege ecran, vitre|verre de protection, coque de protection, la|sa coque .. offerte|fournie, emballage, carton, blister, boite .. abime|dechire|enfonce, housse, screen protector, protector, tempered glass, packaging, box,
    coque a pris|tout|encaisse`,
  byDesign: `
    fait|vieilli|sali|use en usine, aspect|effet sali|vintage|vieilli,
    est|sont de origine|voulu|volontaire|expres, fait expres, ce est le modele|style|design, fait|font partie du modele|style|charme|design, effet voulu, destroy, deliberate*, intentional*, by design, on purpose, part of the look|design|style|charm, distressed, factory rip*,
    finition|coupe|effet de origine|usine, decoratif, ajoure, facon vintage|ancien, made|came|come|comes that_way|like_that,
    done at|in the factory`,
  ownCamera: `
    ma camera,
    mon appareil photo .. casse|panne|hs|marche, camera|appareil_photo de mon, my phone? camera`,
  sellersLife: `
    interphone, ascenseur, digicode, la sonnette, ma voiture|imprimante|connexion .. panne|marche|garage, marche|va|convient pas pour moi, sur moi, photos .. flou*, retirer|prevoir|apporter .. argent,
    pas|plus le temps|place|utilite|usage|besoin,
    je craque|rame|bug|deconne,
    je reponds|lis|connecte|sors|roule|descends|monte|ferme|ouvre|regle|lave pas|plus, me en sers,
    manque de? place|temps|espace|utilisation|usage|argent|pratique|motivation, je|me suis casse|fatigue|blesse, jambe|genou|poignet|cheville|epaule casse, mon|ma mari|pere|mere|femme|chien|chat .. mort, accident de? travail|ski|la_vie, raison de sante, me|nous manque, my leg|arm|knee|back|wrist, husband|wife|father|mother|dad|mum died,
    doorbell, buzzer, the lift, not work for me,
    mon|ma|notre wifi|connexion|box|reseau|imprimante, le|la ancien|ancienne|mien|mienne .. panne|lache|casse|hs|mort|rendu, chez le|la|mon|ma voisin, my phone died,
    car|quand|lorsque|que|because|as|when mon|ma|notre|my|our .. panne|mort|lache|rendu|died|broke|packed|failed, car .. casse mon|ma, ayant rendu le ame, old one .. died|broke|packed|failed,
    le portail, le appli|site a plante|bugue,
    my pc|car|phone can not,
    mon|ma|mes dos|genou|epaule|hanche,
    my bank|debit|credit card, ma carte bancaire|bleue`,
  onlyWrapping: `juste|seulement|que|uniquement|est le|la verre_trempe|film|protection|vitre_de_protection|reflet|poussiere, un reflet, only|just the|a screen? protector|reflection,
    une ombre, un cheveu, a shadow`,
  noDamage: `
    aucun|sans|zero|pas defaut, rien a signaler|prevoir, aucun|pas frais, ras, impeccable, irreprochable, intact, pas un pet,
    flawless, immaculate, pristine, mint, no issues|faults|problems|defects|damage, sin aranazos|golpes, impecable,
    no flaws|marks`,
  works: `
    remarche, refonctionne, fait le job|travail|taf,
    fonctionne, =marche|=marchent, fonctionnel, fonctionnelle, operationnel*, etat de fonctionnement, bon|parfait fonctionnement, fonctionnement parfait|impeccable|ok|normal|nickel, roule, roulant, demarre, tourne bien|parfaitement|nickel|comme|rond|impec*|sans,
    chauffe|refroidit|lave|aspire|imprime|essore|seche|vole|sonne|coupe|freine|cuit|mixe|coud|tond|tire|congele bien|parfaitement|nickel|normalement|impec*|sans_probleme|sans_souci|comme_au, teste et? ok|approuve|verifie, tout est ok|teste, aucun probleme|souci mecanique|technique|de_fonctionnement, mecanique|moteur saine|sain|parfait|impeccable|irreprochable|ok|nickel, tient le heure,
    =works, working, all|they|both|everything|it|buttons|keys|functions work, work perfectly|fine|great|well, functional, functions perfectly|fine, runs, drives|rides|plays|starts|flies well|fine|great|perfectly|first|beautifully|smoothly|like, keeps .. time, funciona, funzionante, funktioniert,
    does the job,
    all|both .. =work, plays|reads|prints|heats|spins|charges|sounds .. perfectly|fine|great|well|flawlessly,
    gwo, fait bien du froid, fait son boulot|travail|job,
    fait bien le froid, boutons|touches|commandes repondent,
    joue parfaitement|tres_bien|juste,
    fonctionnement irreprochable, fait parfaitement son travail|boulot, quart de tour, part|demarre du premier coup,
    prints .. without any? trouble|problem|issue,
    fait bien son froid, est a le heure`,
  agreement: `ca marche pour, ok|oui|accord ca marche, ca roule, works for me, that works, am working, working away|abroad|offshore|on|from|in, un|du|au|le|bon marche, marche arriere|pied|avant,
    marche en wifi, transfer|revolut|cash .. works,
    fait tourner`,
  untested: `pas|non|jamais pu? =teste|=testee|=testes|=verifie, pas pu|de_quoi|moyen_de .. tester|essayer, peux pas .. tester .. faute|car, fonctionnait, marchait, untested, not tested, not been able to test, worked when|last`,
};
