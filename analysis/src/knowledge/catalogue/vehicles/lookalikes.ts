const list = (words: string): string[] => words.trim().split(/,\s*/);

/** Things that carry a vehicle's name or make and are never one. Singular, without accents. */
export const OTHER_GOODS = list(`
  miniature, maquette, modele reduit, jouet, lego, playmobil, majorette, bruder, siku, smoby, vtech, peg perego, traxxas, tamiya, norev, solido, burago, bburago, dinky, hot wheels, matchbox, diecast,
  telecommandee, radiocommandee, radiocommande, teleguidee, figurine, puzzle, peluche, barbie, a pedales, electrique 12v, electrique 6v, electrique 24v, draisienne, toy, scale model,
  velo, vtt, vtc electrique, vae, vttae, bicyclette, bicycle, e bike, electric bike, mountain bike, road bike, fatbike, gravel, bmx, tricycle,
  trottinette, trotinette, e scooter, kick scooter, xiaomi, ninebot, dualtron, hoverboard, gyroroue, poussette, pmr, mobility scooter,
  moulin, poivrier, saliere, pepper mill, piano, clavier, keyboard, guitare, guitar, saxophone, ampli, synthetiseur, enceinte,
  tondeuse, mower, lawnmower, autoportee, motoculteur, motobineuse, debroussailleuse, tronconneuse, groupe electrogene, generator, aspirateur, tracteur, cheval,
  club de golf, clubs de golf, golf club, de golf, putter, shirt, tshirt, sweat, pull, chemise, casquette, maillot, ralph lauren, veste, blouson,
  jacket, pantalon, combinaison, gant, glove, botte, boot, chaussure, basket, sneaker, montre, parfum, lunettes, porte cle, mug, tirelire, horloge, reveil, lampe, coussin, tableau deco, pin s, drapeau, enseigne, frigo smeg, cafetiere, vinyle,
  affiche, poster, livre, revue, brochure, catalogue, magazine, notice, plaque emaillee, jeu video, ps4, ps5, xbox, nintendo, iphone, motorola, moto g, moto e, imprimante
`);

/** Parts and accessories: the item when they lead the title, but often mere selling points after a vehicle's name. */
export const PARTS = list(`
  piece, lot, paire, kit, jeu, accessoire, jante, pneu, roue, enjoliveur, moteur, boite de vitesse, boite a gants, turbocompresseur, injecteur,
  pompe, alternateur, demarreur, embrayage, culasse, radiateur, cardan, amortisseur, ressort, etrier, disque, plaquette, filtre, courroie, vanne,
  calculateur, compteur, batterie, chargeur, cable, borne, phare, feu, feux, optique, clignotant, ampoule, retroviseur, retro, pare choc,
  pare brise, calandre, capot, aile, portiere, porte avant, porte arriere, porte laterale, hayon, becquet, aileron, diffuseur, vitre, siege,
  banquette, volant, pommeau, tableau de bord, plage arriere, cache, tapis, housse, bache, autoradio, attelage, attache remorque, remorque,
  barre de toit, barres de toit, coffre de toit, galerie, chaine, cle, carte, logo, sticker, pot, echappement, silencieux, catalyseur,
  carenage, selle, bulle, guidon, fourche, reservoir, carburateur, cylindre, sabot, bequille, top case, sacoche, valise, antivol, casque,
  porte conducteur, porte passager, porte coulissante, cuir complet, interieur complet, ligne complete, ligne inox, face avant, train arriere, essieu, berceau,
  triangle, rotule, biellette, cremaillere, colonne, commodo, neiman, serrure, poignee, leve vitre, airbag, ceinture, appui tete, accoudoir, pare soleil,
  bas de caisse, lame, spoiler, garde boue, antibrouillard, essuie glace, durite, sonde, capteur, bobine, bougie, faisceau, boitier, module, compresseur,
  intercooler, collecteur, carter, vilebrequin, piston, variateur, carbu, allumage, levier, repose pied, cale pied, sissy bar, crash bar, tete de fourche, tablier,
  filet, matelas, deflecteur, marchepied, rideau, occultant, isolant, bac de coffre, protection, baguette, moulure, garniture, joint, embleme,
  support, rampe, auvent, store, tente, hard top, helice, grille, part, wheel, rim, alloy, tyre, tire, engine, bumper, headlight, mirror,
  seat cover, car seat, exhaust, roof rack, roof bar, roof box, mat, towbar, gearbox, tailgate, bonnet, fairing, tail light, helmet, charger
`);

/** Parts whose names are also those of versions ("R5 Turbo", "boîte auto"), so that they count only at the head of a title. */
export const LEADING_PARTS = list('turbo, ligne, boite, porte, coffre, toit, interieur, ecran, gps, camera, fap, console, manuel');
