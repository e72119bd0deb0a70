/**
 * Model-labelled, January 2027.
 * `# sector | product type | traits`, then `French | English | other languages | usual used price in euros | traits`.
 */
export const HOME_KINDS = `
# furniture | sofa
canapé, divan, salon {cuir/marocain/oriental/complet} | sofa, couch, settee | | 170 | 3seat
canapé d'angle, canapé panoramique, canapé [convertible] + angle | corner sofa | | 320
canapé convertible, canapé lit, convertible, canapé + convertible | sofa bed | | 200
clic-clac, bz, banquette, futon, canapé [lit] {bz/clic clac} | futon | | 80
méridienne | chaise longue sofa | | 110
fauteuil, chauffeuse, bergère | armchair, rocking chair | sillon, butaca | 60
fauteuil relax, fauteuil {releveur/électrique/massant} | recliner | | 160

# furniture | mattress
matelas | mattress | colchon | 85 | 140cm
surmatelas | mattress topper | | 35

# furniture | furniture
meuble | furniture, cabinet | mueble | 55 | general
table | table | mesa | 60
table à manger, table [de] {salle à manger/ferme/repas}, table extensible, salle à manger | dining table | | 120
table basse, table de salon | coffee table | | 42
table de chevet, chevet, table de nuit | bedside table, nightstand | | 22
table d'appoint, guéridon, bout de canapé, sellette, tables gigognes, desserte | side table | | 27
table haute, mange debout, bar | bar table | | 60 | vague
console d'entrée, meuble console, console {bois/en bois/extensible/ancienne}, ~console, console + {art déco/style/marbre/chêne/tiroir/verre/fer forgé/louis} | console table | | 60
chaise | chair | silla | 20
chaise de bureau, {fauteuil/siège} {de bureau/ergonomique}, {chaise/fauteuil/siège} {gamer/gaming} | office chair, {desk/gaming} chair | | 50
tabouret [de bar], chaise de bar | stool | | 17
banc | bench | | 42
pouf, repose pieds | footstool, bean bag | | 22
bureau, secrétaire | desk | escritorio | 50
bureau assis-debout | standing desk | | 170
commode, chiffonnier, semainier | chest of drawers, dresser | | 65
armoire, penderie, dressing, bonnetière | wardrobe | armario | 95
buffet, bahut, vaisselier, enfilade | sideboard | | 110
bibliothèque | bookcase, bookshelf | | 50
étagère, rayonnage | shelf, shelves, shelving unit | estanteria | 22
vitrine | display cabinet | | 75
meuble TV, {meuble/banc} {télé/tv/hifi/de télévision} | TV unit, tv {stand/cabinet}, tv bench | | 50
meuble à chaussures, range chaussures, {rangement/étagère/armoire} à chaussures | shoe cabinet, shoe rack | | 25
meuble de rangement, caisson, colonne [de rangement], casier, placard | storage unit, cupboard | | 32
meuble de salle de bain, meuble [sous] {vasque/lavabo} | bathroom cabinet | | 60
meuble de cuisine, îlot [central] | kitchen unit | | 55
cuisine équipée, cuisine {complète/aménagée} | fitted kitchen | | 600
lit, cadre de lit | bed, bed frame | cama | 95 | 140cm
lit superposé, [lit] mezzanine, lit {cabane/gigogne/combiné} | bunk bed, loft bed | | 115
lit coffre, lit {électrique/escamotable}, chambre [à coucher] complète | storage bed | | 230
sommier | bed base | | 42 | 140cm
tête de lit | headboard | | 45
coiffeuse | dressing table | | 60
coffre [à jouets], malle | chest, trunk, toy box | | 40
porte-manteau, portant, patère, valet | coat rack, clothes rail | | 16
paravent | room divider | | 35

# home
lampe [de chevet/de bureau/à poser] | lamp | lampara | 18
lampadaire | floor lamp | | 30
lustre, suspension, plafonnier, luminaire | ceiling light, chandelier | | 25
applique, spot, abat jour, projecteur, lanterne | wall light, lampshade | | 14
ampoule, guirlande, ruban led, néon, réglette | light bulb, fairy lights | bombilla | 7
miroir | mirror | espejo | 27
tapis | rug, carpet | alfombra | 48
tapis de bain, tapis de douche, paillasson | bath mat, doormat | | 6
tableau, peinture, huile sur toile, aquarelle, lithographie, gravure, toile | painting | cuadro, oleo, lienzo | 35
affiche, poster, sticker | poster | | 10
cadre [photo] | picture frame | | 8
horloge, pendule, réveil, carillon, comtoise | clock | | 25
vase, soliflore, jarre | vase | | 15
statue, statuette, sculpture, buste | statue | | 30
bibelot, décoration, déco, bonbonnière, cendrier, tirelire, masque, bronze, étain, cuivre, porcelaine, faïence, céramique, cristal, laiton | ornament | | 14 | vague
bougeoir, chandelier, photophore, bougie | candle holder, candle | | 10
sapin de Noël, sapin artificiel, crèche, santons | Christmas tree | | 22
rideau, voilage, store | curtain, blind | cortina | 14 | x2
tringle | curtain pole | | 10
coussin, oreiller, traversin, housse de coussin, taie | cushion, pillow | | 8
couette, édredon | duvet | | 20
parure de lit, housse de couette, parure | bedding set, duvet cover | | 15
drap [housse], alèse, protège matelas | bed sheet | | 8
couverture, plaid, {couvre/dessus de/jeté de} lit, boutis | blanket, bedspread | | 14
nappe, {chemin/set} de table, napperon, torchon | tablecloth | | 10
serviette, drap de {bain/plage} | towel | | 8
tissu, coupon, pelote, mercerie, canevas, point de croix, broderie | fabric, yarn | | 10 | vague
service de table, service [de] vaisselle, vaisselle, ménagère | dinner set, crockery | | 40
service à café, service à thé, service à {liqueur/punch/dessert/gâteau/bière/orangeade} | tea set | | 15
assiette | plate | | 15 | x6
verre, flûte à champagne, coupe, chope | drinking glass, wine glasses | | 12 | x6 vague
tasse, mug, bol, mazagran, ramequin, coquetier | mug, cup, bowl | taza | 7 | x3
plat, saladier, soupière, plateau, saucière, moule, terrine | serving dish, tray | | 10
carafe, pichet, théière, bouteille, seau à champagne, gourde, thermos, sucrier | jug, teapot, bottle | | 10
couverts, couteau, fourchette, cuillère, ustensiles | cutlery, knife | | 14 | x6
casserole, poêle, faitout, marmite, wok, sauteuse, batterie de cuisine | saucepan, frying pan | | 16
cocotte [minute/en fonte], autocuiseur | casserole dish, pressure cooker, dutch oven | | 30
boîte, bocal, bocaux, pot, caisse, bac, panier, corbeille, coffret | box, jar, storage basket | caja | 9 | vague x2
poubelle | bin | | 15
étendoir, séchoir, tancarville, {table/planche} à repasser, cintres | ironing board, clothes airer | | 14
coffre-fort | safe box | | 60
parfum, eau de {toilette/parfum} | perfume | | 34
maquillage, palette, vernis, cosmétique | make-up | | 10

# tool | power-tool
perceuse [visseuse], visseuse, boulonneuse, clé à chocs | drill, impact driver | taladro | 40
perforateur, burineur, marteau {piqueur/perforateur} | hammer drill | | 70
meuleuse, disqueuse | angle grinder | | 32
ponceuse, polisseuse | sander | | 28
scie sauteuse, scie sabre | jigsaw saw, reciprocating saw | | 28
scie circulaire, scie plongeante | circular saw | | 48
scie à onglet, scie {sur table/radiale/à ruban/à bûches} | mitre saw, table saw | | 95
rabot, défonceuse, lamelleuse, affleureuse, rainureuse | planer | | 35
raboteuse, dégauchisseuse, combiné à bois, tour à {bois/métaux}, perceuse à colonne | lathe, thicknesser | | 220
compresseur | air compressor | compresor | 75
poste à souder | welder | | 85
cloueur, agrafeuse, décapeur, pistolet à peinture, outil multifonction | nail gun, multi tool | | 32
niveau laser, télémètre | laser level | | 45
nettoyeur haute pression, karcher | pressure washer | | 60
groupe électrogène | generator | | 200
bétonnière | cement mixer | | 150

# tool
outil, outillage, marteau, pince, tournevis, clé, scie, serre joint, truelle, lime, foret, douilles, niveau, hache, auge | hand tool, tool, spanner | herramientas | 13 | vague x2
caisse à outils, {boîte/mallette/coffret} [à/d] outils | toolbox | | 30
servante [d atelier], établi | workbench, tool chest | | 110
étau, enclume, palan, treuil, cric | vice, winch | | 42
multimètre, testeur, wattmètre, fer à souder, chalumeau | multimeter, soldering iron | | 22
aspirateur de chantier, aspirateur + {chantier/eau et poussière} | workshop vacuum | | 50
lève-plaque, étais, malaxeur, tarière | drywall lift | | 70
détecteur de métaux | metal detector | | 160
échelle, escabeau | ladder | | 55
échafaudage | scaffold tower | | 230
carrelette, coupe carrelage | tile cutter | | 30
diable, transpalette, tréteaux, chariot | sack truck | | 30
porte [d entrée/de garage], fenêtre, volet, velux, baie vitrée | door, window | | 55
portail, portillon, clôture, grillage, barrière, garde corps | gate, fence | | 140
carrelage, parquet, tuiles, pavés, parpaings, briques, lambris, placo, isolant, laine de {verre/roche}, planches, plan de travail, poutre | building materials, tiles, flooring | | 70 | x20
robinet, mitigeur, {colonne/pommeau} de douche | tap | | 25
lavabo, vasque, évier, wc, lave mains | sink, basin | | 38
baignoire, {paroi/cabine/receveur/porte} de douche, receveur | bathtub, shower screen | | 75
quincaillerie, vis, serrure, poignée, raccord, charnière, collier de serrage, verrou, cadenas, boulons, tuyau, joint, poignée de porte, visserie | hardware, screws, padlock | | 12 | x4 vague
disjoncteur, interrupteur, prise, tableau électrique, rallonge, câble électrique, transformateur, contacteur, gaine, différentiel | circuit breaker, socket | | 14 | x2
poêle à bois, insert, cheminée | wood burner, wood stove | | 260
poêle à granulés, poêle à pellets, chaudière, pompe à chaleur | pellet stove, boiler | | 600
panneau solaire | solar panel | | 90
bois de chauffage, stère | firewood | | 70

# garden | garden-machine
tondeuse [à gazon/thermique/tractée] | lawn mower, mower | cortacesped | 110
tondeuse électrique, tondeuse [à gazon] + {électrique/filaire} | electric mower | | 50
robot tondeuse, tondeuse robot, ~robot | robot mower | | 360
tracteur tondeuse, [tondeuse] autoportée | ride-on mower | | 950
tronçonneuse, élagueuse | chainsaw | motosierra | 90
débroussailleuse | brush cutter | | 85
taille-haie, coupe bordure, rotofil, souffleur | hedge trimmer, strimmer, leaf blower | | 42
motoculteur, motobineuse | rotavator, tiller | | 210
broyeur [de végétaux], fendeuse, fendeur, scarificateur | garden shredder, log splitter | | 110
robot de piscine | pool robot | | 230

# garden
salon de jardin | garden furniture [set], patio set | | 140
table de jardin | garden table | | 55
transat, chaise longue, bain de soleil, hamac, {chaise/fauteuil} de jardin | sun lounger, hammock | | 27
parasol, voile d ombrage | parasol | | 35
tonnelle, barnum, pergola, serre, store banne | gazebo, greenhouse | | 95
abri de jardin, cabane, poulailler | garden shed, shed, playhouse | | 120
barbecue, plancha, brasero, four à pizza | barbecue, bbq, pizza oven | | 60
spa [gonflable], jacuzzi | hot tub | | 250
piscine | swimming pool | | 100
pompe, filtre à sable, pulvérisateur | pump | | 40
brouette, composteur, récupérateur d eau, cuve | wheelbarrow, water butt | | 35
pot de fleurs, jardinière, cache pot | planter, plant pot | | 12 | x2
plante, arbuste, cactus, bouture, palmier, plants, bonsaï, monstera, graines | plant | | 12
pelle, râteau, bêche, fourche, pioche, sécateur, arrosoir | spade, rake | | 11

# baby | pram
poussette, landau | pram, pushchair, stroller, buggy | carrito, passeggino, kinderwagen | 65
poussette trio, poussette {double/duo/3 en 1/jumeaux} | travel system, double buggy | | 140
poussette canne | umbrella stroller | | 30

# baby | child-seat
siège auto, cosy, coque bébé | child car seat, car seat | | 50
rehausseur | booster seat | | 14

# baby
lit bébé, lit à barreaux, berceau, cododo, couffin, lit évolutif | cot, crib | cuna | 55
lit parapluie | travel cot | | 25
chaise haute, ~chaise | high chair | trona | 32
table à langer, commode à langer | changing table | | 38
transat bébé, balancelle, ~transat | baby bouncer, bouncer | | 27
porte-bébé, écharpe de portage | baby carrier | | 27
parc bébé, parc, barrière de sécurité | playpen, stair gate | | 28
babyphone | baby monitor | | 30
gigoteuse, turbulette, tour de lit, nid d ange, chancelière | baby sleeping bag | | 10
chauffe-biberon, biberon, stérilisateur, baignoire bébé, tire lait, {matelas à langer/coussin d allaitement} | bottle warmer, breast pump | | 15
tapis d'éveil, trotteur, youpala, mobile musical, veilleuse | play mat, baby walker | | 15

# misc
aquarium, terrarium | aquarium, fish tank | pecera, acuario | 55 | 80l
cage, clapier, niche, volière, {caisse/cage/sac} de transport | pet cage, kennel, dog crate | | 30
arbre à chat, litière, {panier/harnais/collier/manteau} [pour] {chien/chat}, gamelle | cat tree, dog bed | | 20
fauteuil roulant | wheelchair | | 130
déambulateur, béquilles | walking frame | | 30
stylo [plume], trousse, agenda, classeur, cahier | pen, stationery | | 9
briquet, porte clés, pin, magnet, fève, médaille | keyring, lighter | | 8 | x2
pièce de monnaie, monnaie, timbre, carte postale | stamp, postcard | | 10 | x3
machine à écrire | typewriter | | 40
parapluie | umbrella | | 8

# misc | | part
housse, étui, protection, bâche, façade, sacoche [pour] {ordinateur/pc/appareil photo}, pochette [pour] {tablette/ordinateur/pc/ipad/macbook/switch} | case, cover, sleeve, skin | estuche | 11
support, socle, fixation, pied | stand, mount, holder | soporte | 13
pièce détachée, pièces, moteur, filtre, lame, courroie, carte électronique, carte imprimante, résistance, châssis, brosse, buse, hélices, embout, tiroir, boîtier de charge, sac aspirateur, capsules, nappe de charge, connecteur de charge, hublot, sonde | spare part, filter, motor, blade, brush | repuesto, piezas, chasis, tapa, guardabarros, placa, cubierta, cepillo, filtro, maneta, freno, recambio | 20
accessoire | accessory, accessories, attachment | accesorios | 16
bracelet de montre, bracelet [pour] apple watch, sangle | strap, watch {strap/band} | correa | 11
boîte vide, boîte seule, carton vide, {boîte/caja} + {vide/vacia} | empty box, box only | caja vacia | 10
`;
