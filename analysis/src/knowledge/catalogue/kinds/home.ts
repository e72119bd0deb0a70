/**
 * Model-labelled, January 2027.
 * `# sector | product type | traits`, then `French | English | other languages | usual used price in euros | traits`.
 */
export const HOME_KINDS = `
# furniture | sofa
canapé, divan, salon {cuir/marocain/oriental/complet}, canapé {2/3/4} places, salon [en] cuir, canapé chesterfield | sofa, couch, settee, loveseat | divano, zetel, bankstel | 170 | 3seat
canapé d'angle, canapé panoramique, canapé [convertible] + angle, canapé [d] angle + convertible | corner sofa, {l shaped/l shape/sectional/modular} {sofa/couch}, corner couch, sectional | ecksofa, hoekbank, divano angolare | 320
canapé convertible, canapé lit, convertible, canapé + convertible, rapido | sofa bed, sleeper sofa | sofa cama, divano letto, schlafsofa, slaapbank | 220
clic-clac, bz, banquette, futon, canapé [lit] {bz/clic clac} | futon | | 80
méridienne | chaise longue sofa | | 110
fauteuil, chauffeuse, bergère, rocking chair, cabriolet ancien | armchair, rocking chair, {lounge/accent/wing/nursing} chair | sillon, butaca, poltrona, sessel | 60
fauteuil relax, fauteuil {releveur/électrique/massant}, relax | recliner | | 160

# furniture | mattress
matelas | mattress | colchon, materasso, matratze, matras | 95 | 140cm supplied
surmatelas | mattress topper | | 35

# furniture | furniture
meuble | furniture, cabinet, ~unit | mueble, schrank, kast, meubel | 50 | general
table | table | mesa, tavolo, tisch, tafel | 60
table à manger, table [de] {salle à manger/ferme/repas}, table extensible, salle à manger, table de cuisine, table + {rallonges/chaises} | dining table, {kitchen/extendable/extending/farmhouse} table, dining set, table + chairs | esstisch, eettafel, mesa de comedor | 95
table basse, table de salon | coffee table | mesa de centro, tavolino, couchtisch, salontafel | 48
table de chevet, chevet, table de nuit | bedside table, nightstand, bedside {cabinet/drawers} | mesita, comodino, nachttisch, nachtkastje | 22
table d'appoint, guéridon, bout de canapé, sellette, tables gigognes, desserte | side table, {end/nesting} table, nest of tables, bar cart, kitchen trolley | | 27
table haute, mange debout, bar | bar table | | 60 | vague
console d'entrée, meuble console, console {bois/en bois/extensible/ancienne}, ~console, console + {art déco/style/marbre/chêne/tiroir/verre/fer forgé/louis} | console table | | 60
chaise | chair, dining chair, four [oak/wooden/pine/matching/vintage] [dining/kitchen] chairs | silla, sedia, sedie, stuhl, stuhle, stoel, stoelen | 20
chaise de bureau, {fauteuil/siège} {de bureau/ergonomique}, {chaise/fauteuil/siège} {gamer/gaming} | office chair, {desk/gaming} chair | | 50
tabouret [de bar], chaise de bar | stool, bar stool | | 17
banc | bench, {storage/hallway} bench | | 42
pouf, repose pieds | footstool, bean bag, ottoman | | 22
bureau, secrétaire | desk, {computer/writing/office} desk | escritorio, scrivania, schreibtisch | 50
bureau assis-debout, bureau {électrique/réglable en hauteur} | standing desk, sit stand desk, {electric/height adjustable} desk | | 170
commode, chiffonnier, semainier | chest of drawers, dresser, drawers, drawer {unit/chest} | comoda, cassettiera, kommode, ladekast | 65
armoire, penderie, dressing, bonnetière | wardrobe, closet | armario, armadio, kleiderschrank, kledingkast | 95
buffet, bahut, vaisselier, enfilade, confiturier, maie | sideboard, credenza, buffet cabinet | aparador, dressoir | 110
bibliothèque | bookcase, bookshelf, book {shelf/case} | libreria, bucherregal, boekenkast | 50
étagère, rayonnage | shelf, shelves, shelving unit, wall shelf | estanteria, scaffale, mensola, regal | 22
vitrine | display cabinet | | 75
meuble TV, {meuble/banc} {télé/tv/hifi/de télévision}, meuble de {tv/télé} | TV unit, tv {stand/cabinet}, tv bench, {media/tv} {console/table}, media unit, entertainment {unit/center} | | 50
meuble à chaussures, range chaussures, {rangement/étagère/armoire} à chaussures | shoe cabinet, shoe rack | | 25
meuble de rangement, caisson, colonne [de rangement], casier, placard | storage unit, cupboard, filing cabinet, storage cabinet, locker | | 32
meuble de salle de bain, meuble [sous] {vasque/lavabo}, meuble salle bains | bathroom cabinet, vanity unit | | 60
meuble de cuisine, îlot [central] | kitchen unit | | 55
cuisine équipée, cuisine {complète/aménagée} | fitted kitchen | | 600
lit, cadre de lit, lit {double/simple/enfant/adulte} | bed, bed frame, {double/single/king size/toddler} bed, daybed | cama, letto, bett | 88 | 140cm
lit superposé, [lit] mezzanine, lit {cabane/gigogne/combiné} | bunk bed, loft bed | | 115
lit coffre, lit {électrique/escamotable}, chambre [à coucher] complète | storage bed | | 230
sommier | bed base, bed slats | | 42 | 140cm supplied
tête de lit | headboard | | 45
coiffeuse | dressing table | | 60
coffre [à jouets], malle | chest, trunk, toy box | | 40
porte-manteau, portant, patère, valet | coat rack, clothes rail | | 16
paravent | room divider | | 35
meuble de métier, comptoir, établi ancien, billot, meuble {d imprimeur/à clapets/d apothicaire} | trade counter, butcher block | | 320
meuble bar | drinks cabinet | | 90
lit d'appoint, lit pliant | folding bed, guest bed | | 40
fauteuil suspendu, fauteuil oeuf | hanging chair, egg chair | | 110
armoire ancienne, armoire {normande/bretonne/parisienne/lorraine} | antique wardrobe | | 170
bureau d'écolier, pupitre d écolier, bureau enfant | school desk, kids desk | | 38
miroir ancien, trumeau, miroir + {doré ancien/ancien doré/louis philippe/cheminée/mercure} | antique mirror, overmantel mirror | | 100

# home
lampe [de chevet/de bureau/à poser] | lamp, {table/desk/bedside} lamp | lampara, lampada | 16
lampadaire | floor lamp | | 30
lustre, suspension, plafonnier, luminaire | ceiling light, chandelier, pendant {light/lamp} | lampadario, hanglamp | 22
applique, spot, abat jour, projecteur, lanterne | wall light, lampshade | | 14
ampoule, guirlande, ruban led, néon, réglette | light bulb, fairy lights | bombilla | 7
miroir, psyché | mirror | espejo, specchio, spiegel | 24
tapis, kilim | rug, carpet | alfombra, tappeto, teppich, vloerkleed | 48
tapis de bain, tapis de douche, paillasson | bath mat, doormat | | 6
tableau, peinture, huile sur toile, aquarelle, lithographie, gravure, toile | painting, {oil/canvas/framed} {painting/print}, artwork, wall art | cuadro, oleo, lienzo, gemalde, schilderij | 28
affiche, poster, sticker | poster | | 10
cadre [photo] | picture frame | | 8
horloge, pendule, réveil, carillon, comtoise | clock | | 25
vase, soliflore, jarre | vase | | 15
statue, statuette, sculpture, buste | statue | | 30
bibelot, décoration, déco, bonbonnière, cendrier, tirelire, masque, bronze, étain, cuivre, porcelaine, faïence, céramique, cristal, laiton, amphore, coupelle, vide poche | ornament, home decor | | 14 | vague
bougeoir, photophore, bougie, candélabre, chandelier + {branches/bougies/laiton/argenté} | candle holder, candle, candlestick | | 10
sapin de Noël, sapin artificiel, crèche, santons | Christmas tree | | 30
rideau, voilage, store, voile + fenêtre | curtain, blind | cortina | 18 | x2
tringle | curtain pole | | 10
coussin, oreiller, traversin, housse de coussin, taie | cushion, pillow | | 8
couette, édredon | duvet, comforter | | 22
parure de lit, housse de couette, parure | bedding set, duvet cover | | 19
drap [housse], alèse, protège matelas | bed sheet | | 8
couverture, plaid, {couvre/dessus de/jeté de} lit, boutis | blanket, bedspread | | 14
nappe, {chemin/set} de table, napperon, torchon | tablecloth | | 10
serviette, drap de {bain/plage} | towel | | 8
tissu, coupon, pelote, mercerie, canevas, point de croix, broderie | fabric, yarn | | 10 | vague
service de table, service [de] vaisselle, vaisselle, service [de/en] {porcelaine/gien/limoges} | dinner set, crockery, dinnerware | vajilla | 40
service à café, service à thé, service à {liqueur/punch/dessert/gâteau/bière/orangeade}, service à {sucre/fondue/poisson/cocktail} | tea set | | 13
assiette | plate | | 17 | x6
verre, flûte à champagne, coupe, chope, verrine | drinking glass, wine glasses, glasses | | 12 | x6 vague
tasse, mug, bol, mazagran, ramequin, coquetier | mug, cup, bowl | taza | 7 | x3
plat, saladier, soupière, plateau, saucière, moule, terrine | serving dish, tray | | 10
carafe, pichet, théière, bouteille, seau à champagne, gourde, thermos, sucrier | jug, teapot, bottle | | 10
couverts, couteau, fourchette, cuillère, ustensiles | cutlery, knife | | 14 | x6
casserole, poêle, faitout, marmite, wok, sauteuse, crêpière en fonte | saucepan, frying pan, pots and pans | sarten, pentola | 16
cocotte [minute/en fonte], autocuiseur | casserole dish, pressure cooker, dutch oven | | 30
boîte, bocal, bocaux, pot, caisse, bac, panier, corbeille, coffret | box, jar, storage basket | caja | 9 | vague x2
poubelle | bin | | 15
coffre-fort | safe box | | 75
parfum, eau de {toilette/parfum} | perfume, cologne, fragrance | profumo | 34
maquillage, palette, vernis, cosmétique, rouge à lèvres, fond de teint, mascara | make-up, lipstick | | 10
cintres | clothes hangers, coat hangers | | 7 | x10
planche à repasser, table [planche] à repasser | ironing board | | 15
étendoir, séchoir, tancarville | clothes airer, drying rack | | 12
ustensile de cuisine, tire bouchon, minuteur, planche à découper, mandoline de cuisine, moulin à poivre, essoreuse, passoire, râpe | kitchen utensil, corkscrew, chopping board | | 8
couteau de cuisine, couteau {japonais/de chef/pliant/de poche}, bloc [de] couteaux | chef's knife, knife {set/block}, pocket knife | | 30
batterie de cuisine, {set/lot} de {casseroles/poêles} | cookware set, pan set | | 45
globe terrestre, mappemonde, baromètre | globe, barometer | | 25
papier peint | wallpaper | | 20 | x2
peau de vache, peau de mouton | cowhide, sheepskin | | 60
soin du visage, sérum, shampoing, crème {visage/hydratante} | skincare, face cream | | 13
ménagère | cutlery set, canteen of cutlery | | 60
plante artificielle, {olivier/arbre/palmier/fleurs} {artificiel/artificielle} | artificial plant, {artificial/faux} {tree/flowers} | | 25
tapis d'Orient, tapis {berbère/persan/kilim/beni ouarain/fait main} | oriental rug, {persian/berber/moroccan} rug | | 110

# tool | power-tool
perceuse [visseuse], visseuse, boulonneuse, clé à chocs | drill, impact driver, {combi/cordless} drill, drill driver, impact wrench | taladro, trapano, avvitatore, akkuschrauber, bohrmaschine, boormachine | 44
perforateur, burineur, marteau {piqueur/perforateur} | hammer drill | | 70
meuleuse, disqueuse | angle grinder | | 32
ponceuse, polisseuse | sander | | 28
scie sauteuse, scie sabre | jigsaw saw, reciprocating saw | | 28
scie circulaire, scie plongeante | circular saw | | 48
scie à onglet, scie {sur table/radiale/à ruban/à bûches} | mitre saw, table saw | | 95
rabot, défonceuse, lamelleuse, affleureuse, rainureuse | planer | | 35
raboteuse, dégauchisseuse, combiné à bois, tour à {bois/métaux}, perceuse à colonne, machine à bois, combiné [à] bois, combinée, toupie à bois | lathe, thicknesser, woodworking machine | | 330
compresseur | air compressor | compresor | 75
poste à souder | welder | | 85
cloueur, agrafeuse, décapeur, pistolet à peinture, outil multifonction | nail gun, multi tool | | 32
niveau laser, télémètre | laser level | | 45
nettoyeur haute pression, karcher | pressure washer, {jet/power} washer | | 60
groupe électrogène | generator | | 200
bétonnière | cement mixer | | 150
pack d'outils sans fil, {pack/kit/lot/ensemble} + {machines/outils} + 18 v | power tool kit, combo kit | | 170
plaque vibrante, pilonneuse | plate compactor | | 380
scie à carrelage, {carrelette/coupe carrelage} électrique, découpeuse | wet tile saw | | 90
girafe, ponceuse girafe | drywall sander | | 75
pompe à peinture, airless | paint sprayer | | 170
cloueur à gaz | gas nailer | | 260

# tool
outil, outillage, marteau, pince, tournevis, clé, scie, serre joint, truelle, lime, foret, douilles, niveau, hache, auge | hand tool, tool, spanner, hammer, screwdriver, pliers, wrench, clamps | herramientas | 13 | vague x2
caisse à outils, {boîte/mallette/coffret} [à/d] outils | toolbox, tool {box/kit/set} | | 30
servante [d atelier], établi | workbench, tool chest | | 130
étau | vice | | 42
multimètre, testeur, wattmètre, fer à souder, chalumeau | multimeter, soldering iron | | 22
aspirateur de chantier, aspirateur + {chantier/eau et poussière} | workshop vacuum | | 50
lève-plaque | drywall lift | | 70
détecteur de métaux | metal detector | | 160
échelle, escabeau | ladder, step ladder | escalera, leiter | 55
échafaudage | scaffold tower | | 320
carrelette, coupe carrelage | tile cutter | | 30
diable, tréteaux, chariot | sack truck | | 30
portail, portillon, barrière, garde corps | gate | | 140
carrelage, parquet, tuiles, pavés, parpaings, briques, lambris, placo, isolant, laine de {verre/roche}, planches, plan de travail, poutre | building materials, tiles, flooring | | 70 | x20
robinet, mitigeur, {colonne/pommeau} de douche | tap | | 25
lavabo, vasque, évier, wc, lave mains | sink, basin | | 38
baignoire | bathtub | | 75
quincaillerie, vis, serrure, poignée, raccord, charnière, collier de serrage, verrou, cadenas, boulons, tuyau, joint, poignée de porte, visserie | hardware, screws, padlock | | 12 | x4 vague
disjoncteur, interrupteur, prise, tableau électrique, rallonge, câble électrique, transformateur, contacteur, gaine, différentiel | circuit breaker, socket | | 14 | x2
poêle à bois, insert, cheminée | wood burner, wood stove | | 260
panneau solaire | solar panel | | 90
bois de chauffage, stère | firewood | | 70
pont élévateur | car lift | | 1300
chèvre d'atelier, grue d atelier, presse hydraulique, démonte pneu, équilibreuse | engine hoist, workshop press | | 150
transpalette | pallet truck | | 150
coffret de douilles, coffret [à] {cliquet/douilles}, clé dynamométrique, jeu de clés | socket set, torque wrench | | 35
motorisation de portail, motorisation [de] [porte de] garage, moteur [de] portail, motorisation | gate opener, garage door opener | | 160
volet roulant | roller shutter | | 90
porte d'entrée, porte {de garage/blindée/fenêtre}, baie vitrée, verrière | front door, garage door, patio door | | 180
porte, bloc porte, fenêtre, volet, velux | door, window | | 50
escalier | staircase | | 280
radiateur en fonte, radiateur {chauffage central/acier} | cast-iron radiator | | 60
cheminée décorative, cheminée {électrique/éthanol/bio éthanol} | electric fireplace | | 70
borne de recharge, wallbox | EV charger, ev charging station | | 320
câble de recharge Type 2, câble [de] recharge + {voiture/véhicule/kw} | EV charging cable | | 100
onduleur solaire, micro onduleur, convertisseur | solar inverter | | 170
mini-pelle | mini digger, mini excavator | | 11000
gyrobroyeur, charrue, herse, girobroyeur | flail mower, plough | | 750
chariot élévateur | forklift | | 4500
conteneur maritime, container, algeco | shipping container | | 1900
mobil-home, mobile home, mobilhome | mobile home, static caravan | | 13000
tracteur agricole, micro tracteur, ~tracteur | farm tractor, compact tractor | | 7000
chaudière | boiler | | 480
pompe à chaleur | heat pump | | 1300
paroi de douche, {cabine/receveur/porte} de douche, receveur | shower screen, shower {tray/enclosure} | | 80
étais | support props | | 60 | x5
malaxeur | paddle mixer | | 50
enclume | anvil | | 170
palan, treuil | hoist, winch | | 70
cric, chandelles | trolley jack, car jack | | 35
clôture, grillage | fence, fence panels | | 60 | x4

# garden | garden-machine
tondeuse [à gazon/thermique/tractée] | lawn mower, mower, {petrol/cordless} mower, lawnmower | cortacesped, tosaerba, rasenmaher, grasmaaier | 110
tondeuse électrique, tondeuse [à gazon] + {électrique/filaire} | electric mower | | 50
robot tondeuse, tondeuse robot, ~robot | robot mower | | 360
tracteur tondeuse, [tondeuse] autoportée | ride-on mower | | 950
tronçonneuse, élagueuse | chainsaw | motosierra | 90
débroussailleuse | brush cutter | | 85
taille-haie | hedge trimmer, hedge cutter | | 48
motoculteur, motobineuse | rotavator, tiller | | 210
broyeur [de végétaux] | garden shredder | | 110
robot de piscine | pool robot | | 230
fendeur de bûches, fendeuse, fendeur | log splitter | | 260
scarificateur | scarifier | | 80
coupe-bordure, rotofil | strimmer, grass trimmer | | 35
souffleur, aspirateur souffleur | leaf blower | | 45
tarière | earth auger | | 120

# garden
salon de jardin, {ensemble/mobilier} de jardin | garden furniture [set], patio set, {garden/outdoor/rattan} {sofa/set}, {outdoor/patio} furniture, bistro set | | 150
table de jardin, table {extérieure/de terrasse} | garden table, {patio/outdoor/picnic} table | | 65
transat, chaise longue, bain de soleil, hamac, {chaise/fauteuil} de jardin | sun lounger, hammock | | 27
parasol, voile d ombrage | parasol | | 35
tonnelle, barnum | gazebo | | 95
barbecue, brasero | barbecue, bbq, {gas/charcoal} {grill/bbq}, fire pit | barbacoa | 60
piscine | swimming pool | | 130
pompe, filtre à sable, pulvérisateur | pump | | 40
brouette | wheelbarrow | | 35
pot de fleurs, jardinière, cache pot | planter, plant pot | | 12 | x2
plante, arbuste, cactus, monstera | plant, houseplant | planta, pianta, pflanze | 14
pelle, râteau, bêche, fourche, pioche, sécateur, arrosoir | spade, rake | | 11
cuve à eau, cuve [ibc], récupérateur d eau | water tank, water butt, ibc tank | | 55
four à pizza | pizza oven | | 150
plancha [gaz] | plancha, griddle | | 85
kamado | kamado grill | | 420
pergola, carport, store banne | pergola, awning | | 220
abri de jardin, chalet de jardin | garden shed, shed, summer house | | 280
cabane pour enfant, cabane, maisonnette | playhouse | | 75
poulailler | chicken coop | | 80
ruche | beehive | | 60
pompe à chaleur de piscine, pompe à chaleur + piscine | pool heat pump | | 400
parasol chauffant, chauffage de terrasse | patio heater | | 70
parasol déporté | cantilever parasol | | 85
tuyau d'arrosage, dévidoir, enrouleur | garden hose, hose reel | | 22
graines, bouture, bulbes | seeds, cuttings | | 4
olivier, palmier, citronnier, bonsaï | olive tree, bonsai | | 55
tonneau, fût, barrique | barrel | | 50
nichoir, mangeoire | bird box, bird feeder | | 10
serre [de jardin] | greenhouse, polytunnel | | 150
composteur | compost bin | | 28
spa gonflable, spa, jacuzzi | hot tub | | 270
spa rigide, {spa/jacuzzi} + {rigide/encastrable/acrylique} | hard-shell hot tub | | 2600
sauna | sauna | | 950
pressoir, broyeur à fruits | fruit press | | 170
couveuse | egg incubator | | 70
bâche de piscine, bâche à {bulles/barres} | pool cover | | 70
balancelle de jardin | garden swing seat | | 80
banc de jardin | garden bench | | 60
coffre de jardin | garden storage box | | 50
carré potager | raised bed | | 30

# baby | pram
poussette, landau | pram, pushchair, stroller, buggy | carrito, passeggino, kinderwagen, cochecito, buggy, wandelwagen | 70
poussette trio, poussette {double/duo/3 en 1/jumeaux}, poussette + {trio/double/3 en 1}, pack trio | travel system, double buggy, {twin/double} {pram/stroller/pushchair} | | 140
poussette canne | umbrella stroller | | 30

# baby | child-seat
siège auto, cosy, coque bébé, base isofix | child car seat, car seat, {baby/isofix} car seat | seggiolino, kindersitz, autostoel | 50
rehausseur | booster seat | | 14

# baby
lit bébé, lit à barreaux, berceau, cododo, couffin, lit évolutif | cot, crib, bassinet, moses basket, cot bed, bedside crib | cuna, culla, lettino, babybett, ledikant | 55
lit parapluie | travel cot | | 25
chaise haute, ~chaise | high chair, highchair | trona | 32
table à langer, commode à langer | changing table, changing {unit/station} | | 38
transat bébé, balancelle, ~transat | baby bouncer, bouncer, baby {swing/rocker} | | 30
porte-bébé, écharpe de portage, sac [à dos] porte bébé, porte bébé randonnée | baby carrier, baby {sling/wrap} | marsupio neonato, draagzak | 27
parc bébé, parc, barrière de sécurité | playpen, stair gate, baby gate, safety gate | | 28
babyphone | baby monitor | | 30
gigoteuse, turbulette, tour de lit, nid d ange, chancelière | baby sleeping bag | | 10
chauffe-biberon, biberon, stérilisateur, baignoire bébé, {matelas à langer/coussin d allaitement} | bottle warmer | | 15
tapis d'éveil, trotteur, youpala, mobile musical, veilleuse, mobile bébé | play mat, baby walker, cot mobile | | 15
tire-lait | breast pump | | 45
tour d'observation, tour d apprentissage, [triangle de] pikler, parcours de motricité | learning tower, climbing {triangle/frame} | | 50
sac à langer | changing bag, {nappy/diaper} bag | | 18
nacelle, nacelle [de] poussette | carrycot | | 50 | accessory
planche pour poussette, marchepied poussette | buggy board | | 35
couches lavables | cloth nappies | | 35 | x6

# misc
aquarium, terrarium | aquarium, fish tank | pecera, acuario | 55 | 80l
cage, clapier, niche, volière, {caisse/cage/sac} de transport | pet cage, kennel, dog crate, {rabbit/hamster/bird/guinea pig} {cage/hutch}, {pet/cat/dog} {carrier/cage} | | 36
arbre à chat, litière, {panier/harnais/collier/manteau} [pour] {chien/chat}, gamelle, griffoir | cat tree, dog bed, {cat/scratching} {post/tower}, cat scratcher | | 25
fauteuil roulant | wheelchair, mobility chair | silla de ruedas | 130
déambulateur, béquilles | walking frame | | 30
briquet, porte clés, pin, magnet, fève, médaille | keyring, lighter | | 8 | x2
pièce de monnaie, monnaie, timbre, carte postale | stamp, postcard | | 10 | x3
machine à écrire | typewriter | | 40
parapluie | umbrella | | 8
stylo plume | fountain pen | | 22
stylo, trousse, agenda, classeur, cahier | pen, stationery | | 8
scooter électrique PMR, scooter {pmr/senior/médical}, fauteuil roulant électrique | mobility scooter, electric wheelchair | | 750
lit médicalisé | hospital bed | | 300
monte-escalier | stairlift | | 900
distributeur de croquettes, fontaine [à/pour] chat, chatière | pet feeder, pet food feeder, cat flap | comedero | 35
litière automatique, litière autonettoyante | self-cleaning litter box | | 200
pièce d'or, napoléon 20 francs, 20 francs or, louis d or | gold coin | | 620
bouteille de vin, vin, champagne, whisky, cognac, grand cru | bottle of wine | | 35 | vague
plaque émaillée, enseigne, plaque publicitaire | enamel sign | | 70
chicha, narguilé | hookah, shisha | | 35
mannequin de couture, mannequin {vitrine/couture} | dressmaker's dummy | | 45
table de massage | massage table | | 80
chevalet | easel | | 25
bouteille de gaz, consigne [de] gaz | gas bottle | | 15
cartons de déménagement | moving boxes | | 15 | x15
tour de potier | pottery wheel | | 400
four de potier, four {céramique/à céramique/poterie} | kiln | | 1100
métier à tisser, rouet | weaving loom, spinning wheel | | 110
matériel de dessin, {feutres/crayons/pastels/pinceaux} | art supplies | | 20
cigarette électronique | vape | | 22
appareil auditif, prothèses auditives | hearing aid | | 280
militaria, casque {militaire/adrian}, baïonnette, sabre | militaria | | 80
minéraux, améthyste, géode, fossile | mineral specimen, fossil | | 25
extincteur, détecteur de fumée | fire extinguisher, smoke alarm | | 18
décoration de mariage, déco [de] mariage, arche [de] mariage | wedding decorations | | 40 | x10

# misc | | part
housse, étui, protection, bâche, façade, sacoche [pour] {ordinateur/pc/appareil photo}, pochette [pour] {tablette/ordinateur/pc/ipad/macbook/switch} | case, cover, sleeve, skin | estuche | 11
support, socle, fixation, pied | stand, mount, holder, wall {bracket/mount} | soporte | 13
pièce détachée, pièces, moteur, filtre, lame, courroie, carte électronique, carte imprimante, résistance, châssis, brosse, buse, hélices, embout, tiroir, boîtier de charge, sac aspirateur, nappe de charge, connecteur de charge, hublot, sonde, lingettes, dosettes, bras, visière, maillon, lunette de rechange, porte filtre, bac à poussière, tube aspirateur, cuve de rechange, coussinets, capsules [de] café, range capsules, pièces détachées, varoma, écouteur {gauche/droit}, boîtier airpods, lecteur de disque ps5 | spare part, filter, motor, blade, brush, spares, replacement part, faceplate, wand, ear {pads/tips}, lens {cap/hood}, propellers, keycaps, nozzle, portafilter, tamper, bezel, lanyard, thumb grips, waterblock, disc drive, {left/right} earbud | repuesto, piezas, chasis, tapa, guardabarros, placa, cubierta, cepillo, filtro, maneta, freno, recambio, centralita, controladora, escovas, ricambio, ersatzteil, onderdeel, rueda, luz trasera | 20
accessoire, habillage pluie, ombrelle, organiseur, organisateur de sac, adaptateurs cosy | accessory, accessories, attachment, rain cover, bag organiser | accesorios | 16
bracelet de montre, bracelet [pour] apple watch, sangle, bandoulière seule, anse | strap, watch {strap/band} | correa | 11
boîte vide, boîte seule, carton vide, {boîte/caja} + {vide/vacia}, dustbag, sac en papier, notice [seule] | empty box, box only, dust bag, shoe {bag/box}, paper bag, instructions only | caja vacia | 10

# misc | ticket
carte cadeau, bon {cadeau/d achat}, coffret cadeau, wonderbox, smartbox | gift card, voucher | | 55
`;
