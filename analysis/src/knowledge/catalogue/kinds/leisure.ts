/**
 * Model-labelled, January 2027.
 * `# sector | product type | traits`, then `French | English | other languages | usual used price in euros | traits`.
 */
export const LEISURE_KINDS = `
# cycle | bicycle
vélo, bicyclette | bicycle, bike, pushbike | bicicleta, bici, fahrrad, fiets, bicicletta | 100 | general
VTT, vélo {vtt/tout terrain} | mountain bike, mtb | | 150
VTT tout suspendu, vtt {enduro/descente}, vtt + {tout suspendu/enduro} | full-suspension bike | | 480
vélo de route, vélo [de] course, vélo {de triathlon/contre la montre} | road bike, racing bike | rennrad, racefiets, bici da corsa | 280
vélo gravel, gravel, cyclocross | gravel bike | | 520
vélo de ville, vélo hollandais, [vélo] vtc, fixie | city bike, hybrid bike, {ladies/dutch/town/commuter} bike | damenfahrrad, stadsfiets | 115
vélo pliant, vélo pliable | folding bike | | 130
vélo enfant, {vélo/vtt} {enfant/fille/garçon/junior}, {vélo/vtt} {12/14/16/20/24} pouces, {vélo/vtt} + {enfant/fille/garçon/14 pouces/16 pouces/20 pouces/24 pouces}, vélo bébé | child's bike, kids bike, {children/girls/boys/child} bike, bike + {14/16/20/24} pouces | kinderfahrrad, kinderfiets | 48 | child
BMX | BMX | | 90
draisienne, tricycle, porteur | balance bike | | 22 | child
tandem, {vélo/vtt} tandem, vélo couché | tandem, recumbent bike | | 450

# cycle | electric-bike
vélo électrique, vae, {vélo/vtc} [de ville/pliant/à assistance] électrique, fat bike, {vélo/vtc} [de ville/pliant] + {électrique/vae}, speed bike | electric bike, e bike, ebike | bicicleta electrica, bici elettrica, elektrische fiets | 560
VTT électrique, vttae, [vélo] vtt [tout suspendu] + {électrique/ae} | electric mountain bike, e mtb | | 950
vélo cargo, longtail, biporteur, triporteur, vélo cargo électrique, vélo électrique + {cargo/longtail} | cargo bike | | 1500

# ride | electric-scooter
trottinette électrique, {trotinette/trottinete} électrique, ~trottinette, ~trotinette, trottinette + électrique | electric scooter, e scooter | patinete [electrico], patin electrico, monopattino, scooter electrica | 170
gyroroue, monoroue | electric unicycle | | 500

# sport
trottinette, trotinette, patinette | kick scooter | | 28
hoverboard, overboard, gyropode | hoverboard | | 50
skateboard, skate, longboard | skateboard | | 35
rollers, patins [à roulettes] | roller skates, inline skates, rollerblades | | 24
haltères réglables, haltères + réglables | adjustable dumbbells | | 120 | x2
barre olympique, barre de musculation | barbell | | 90
sac de randonnée, sac à dos + {randonnée/trek/trekking/rando} | hiking backpack, trekking backpack | | 40
glacière [électrique] | cool box, cooler | | 35
sac de couchage | sleeping bag | schlafsack, slaapzak | 30
matériel de camping, matelas gonflable, réchaud, lit de camp, {table/chaise/fauteuil/matelas} de camping | camping gear, camping {stove/chair/table}, air bed, sleeping mat | | 22
club de golf, putter, bois de parcours, ~wedge, ~driver, driver + golf | golf driver, golf putter | | 65
chariot de golf | golf trolley | | 110
sac de golf | golf bag | | 50
série de golf, {série/demi série/kit} + golf, série de fers | golf club set, golf clubs, {iron/golf} set | | 130
jeu de fléchettes, cible [de] fléchettes | dartboard | | 35
aile de kitesurf, aile de {kite/wing}, kitesurf, kite, ~aile, wingfoil | kitesurfing kite, ~wing | | 320
foil, planche de {wing/foil/kite}, twintip, wakeboard | foil board, kiteboard | | 320
parapente, voile de parapente | paraglider | | 950
bodyboard, skimboard | bodyboard | | 30
ordinateur de plongée, bloc de plongée, gilet stabilisateur, détendeur | dive computer, scuba regulator | | 130
float tube | float tube | | 120
moteur hors-bord, moteur [de] bateau | outboard motor | | 650
baudrier, {chaussons/corde} d escalade, crash pad, piolet, dégaines | climbing harness, climbing {shoes/rope} | | 35
raquettes à neige, luge | snowshoes, sledge | | 35
matériel d'équitation, bridon, licol, étriers, tapis de selle, couverture [pour] cheval, guêtres | riding tack, bridle, horse rug | | 30
but de football, cage de foot, filet de {volley/badminton} | football goal | | 40
réplique d'airsoft, airsoft, paintball | airsoft gun | | 110
skate électrique, {skateboard/longboard} électrique, onewheel | electric skateboard | | 260
air hockey, table multi jeux | air hockey table | | 80
trampoline | trampoline | | 80
balançoire, portique, toboggan | swing set, garden slide | | 50
auvent | camping awning, caravan awning | | 220
trottinette freestyle, trottinette + freestyle | freestyle kick scooter, stunt scooter | | 65
panier de basket | basketball hoop | | 70
barre de traction, chaise romaine | pull-up bar | | 30
arc à poulies | compound bow | | 380
bouée tractée, ski nautique | towable tube, water skis | | 85
kayak gonflable, {kayak/canoë} + gonflable | inflatable kayak | | 160
annexe gonflable, bateau gonflable | inflatable dinghy | | 230
château gonflable, structure gonflable | bouncy castle | | 160
tapis de gymnastique, airtrack, poutre de gym, tatami | gymnastics mat | | 65
kimono de judo, kimono {judo/karaté}, judogi | martial arts suit | | 15
patins à glace | ice skates | | 28
masque de ski | ski goggles | | 22

# cycle | | accessory
tenue de cyclisme, cuissard, {maillot/chaussures} de {vélo/cyclisme/vtt} | cycling kit | | 25
remorque vélo | bike trailer | | 90
porte-vélos | bike rack, bike carrier | | 80
siège vélo, {siège/porte} {bébé/enfant} [pour] vélo, siège enfant | child bike seat | | 25
pièce de vélo, pédales, pédalier, dérailleur, guidon, antivol, porte bagage, garde boue, selle, potence, cassette shimano, roues + {vélo/vtt}, pneu + {vélo/vtt}, fourche [de] vélo, {roue/pneu/panier/pompe/compteur} [de/pour/à] {vélo/vtt} | bike part, bike {lock/wheel/pump/lights} | | 22 | x2
roues de vélo, paire de roues + {vélo/route/vtt/carbone/700}, roues carbone | bike wheelset, wheelset, carbon wheels | | 150 | x2
groupe de transmission, groupe {shimano/sram/campagnolo}, capteur de puissance | groupset, power meter | | 220
batterie de vélo électrique, batterie [de/pour] {vélo/vae}, powerpack, batterie + {powerpack/powertube/vélo} | e-bike battery | | 220
sacoches de vélo, sacoche [pour] vélo | panniers, bike bag | | 30 | x2
gonfleur, compresseur portable | tyre inflator | inflador | 25
selle de vélo, selle [de/pour] {vélo/vtt} | bike saddle | | 25
fourche de VTT, fourche + {rockshox/fox/vtt} | suspension fork | | 170
pied d'atelier | bike repair stand | | 45
cadre de vélo, kit cadre, ~cadre | bike frame, frameset | | 130

# sport | fitness-machine
tapis de course, tapis de marche | treadmill, walking pad, running machine | cinta de correr, tapis roulant, laufband, loopband | 180
vélo d'appartement, vélo {spinning/de biking/appart} | exercise bike, spin bike, {stationary/spinning/indoor} bike | bicicleta estatica | 70
vélo elliptique, elliptique | cross trainer, elliptical | | 105
rameur | rowing machine, rower | | 110
banc de musculation, banc muscu, {appareil/station} [de] musculation, banc de muscu | weight bench, home gym | | 80
home trainer | turbo trainer, {bike/smart} trainer | | 130
rack à squat, {cage/rack} [à/de] {squat/musculation}, smith machine, presse à cuisses | squat rack, power rack | | 230
plateforme vibrante, stepper | vibration plate | | 50
reformer [pilates] | Pilates reformer | | 600

# sport | ski-gear
skis, paire de skis, ski de {randonnée/fond/piste} | skis | sci, esquis | 90
snowboard, planche de snow | snowboard | | 90
chaussures de ski, {boots/bottes/chaussures} [de] {snowboard/snow}, chaussure de ski | ski boots, snowboard boots | | 40

# sport | helmet
casque de vélo, casque [de/d] {vtt/ski/équitation/trottinette}, bombe équitation, ~casque | bike helmet, ski helmet, ~helmet | | 20

# sport
haltères, kettlebell, disques de {musculation/fonte}, poids, kg de fonte | dumbbells, weights, dumbbell, kettlebells, weight plates | mancuernas, manubri, hanteln | 35 | x2
raquette [de tennis/de badminton] | racket, racquet, tennis racket, {badminton/squash} racket | | 30
raquette de padel | padel racket | pala [de] padel | 60
table de ping-pong, table de tennis de table | table tennis table | | 130
baby-foot | table football | | 160
billard | pool table | | 380
flipper | pinball machine | | 2600
tente | tent, camping tent | tienda de campana, tenda, zelt | 70
tente de toit | roof tent | | 950
paddle, stand up paddle | paddle board | | 160
kayak, canoë | kayak | | 320
planche de surf, surf, planche à voile | surfboard | | 180
combinaison de plongée, combinaison {néoprène/de surf}, gilet de sauvetage | wetsuit | | 40
palmes, bâtons, tapis de {yoga/sol}, gants de boxe, ballon, masque de plongée | fins, goggles, yoga mat | | 12
sac de frappe | punch bag | | 45
canne à pêche, moulinet, canne | fishing rod, fishing {reel/gear/tackle} | | 32
selle d'équitation, selle + {cheval/poney/mixte/dressage/obstacle}, ~selle | saddle, horse saddle | | 250
boules de pétanque | petanque balls | | 45 | x3
arc de tir, arc | archery bow | | 70

# motor | helmet
casque de moto, casque {intégral/modulable/jet/cross/scooter}, ~casque | motorcycle helmet, helmet, motorbike helmet | casco [de] moto | 65

# motor | tyres | accessory
pneus | tyres, tires | neumaticos | 80 | x2
jantes, roues [complètes/hiver], {jantes/roues} + pneus | alloy wheels, wheels, rims, alloys | llantas | 300 | x4

# motor | car-part | accessory
pièce auto, pare chocs, rétroviseur, phare, feu {arrière/avant}, optique, capot, aile {avant/arrière}, portière, hayon, calandre, alternateur, démarreur, injecteur, amortisseur, embrayage, {plaquettes/disques/étrier} de frein, plage arrière, carénage, carburateur, volant, compteur, enjoliveur, vanne egr, réservoir, pièce moto, clignotant, cardan | car part, bumper, headlight, wing mirror, alternator | faro | 50
boîte de vitesses, moteur {hdi/tdi/dci/essence/diesel/complet}, turbo | gearbox, engine | | 280 | vague
pot d'échappement, [ligne d] échappement, silencieux | exhaust | | 130
attelage, attache remorque | tow bar | | 90
coffre de toit | roof box, roofbox | | 140
barres de toit, galerie | roof bars, roof rack | | 50 | x2
top case | top box | | 60
autoradio | car stereo | | 45
chaînes à neige, chaussettes [à] neige | snow chains | | 25 | x2
siège baquet, banquette arrière | bucket seat | | 160
batterie de voiture, batterie {auto/moto}, booster [de] batterie | car battery, jump starter | | 45
tapis de voiture, tapis de {coffre/sol voiture}, housses de siège | car mats, boot liner | | 25
béquille d'atelier, lève moto | paddock stand | | 50
valises de moto, {valises/sacoches} {latérales/cavalières/moto} | motorbike panniers | | 180 | x2
porte-skis | ski rack | | 40
hard-top, couvre benne | hardtop | | 650

# motor
remorque | trailer | | 420
blouson de moto, {veste/pantalon/combinaison/jean/airbag} [de] moto, blouson + moto | motorcycle jacket, motorbike jacket | | 70
gants de moto | motorcycle gloves | | 28
bottes de moto, {chaussures/baskets} [de] moto | motorcycle boots | | 55
remorque à chevaux, van à chevaux, remorque {porte voiture/benne/double essieu}, plateau porte voiture | horse trailer, car trailer | | 2300

# music | guitar
guitare [acoustique/folk/électro acoustique] | guitar, acoustic guitar | guitarra, chitarra, gitarre, gitaar | 90
guitare classique | classical guitar | | 55
guitare électrique, guitare + électrique | electric guitar | | 170
guitare basse, basse électrique, ~basse | bass guitar | | 180
ukulélé | ukulele | | 40

# music | piano
piano [droit] | piano, upright piano | | 600
piano à queue, piano {quart/demi} [de] queue | grand piano | | 4500
piano numérique, piano {électrique/électronique} | digital piano, {electric/stage} piano | | 240
synthétiseur, synthé, clavier {arrangeur/maître/midi/piano}, ~clavier, clavier {électronique/numérique} | synthesiser, synth, midi keyboard, ~keyboard, {electronic/electric/piano} keyboard | | 100

# music | wind-instrument
saxophone, saxo | saxophone, sax | | 380
trompette, cornet | trumpet | | 170
clarinette | clarinet | | 230
flûte traversière | flute | | 160
trombone | trombone | | 320
hautbois | oboe | | 1100

# music
violon | violin | | 140
violoncelle | cello | | 700
accordéon | accordion | | 420
batterie acoustique, batterie {électronique/complète}, ~batterie | drum kit, drums | | 260
ampli guitare, ampli basse, ~ampli | guitar amp, guitar amplifier, ~amp | | 90
pédale d'effet, pédale {guitare/boss}, multi effets | effects pedal, guitar pedal | | 55 | accessory
djembé, cajon, harmonica, flûte à bec | djembe | | 40
boîte à rythmes, groovebox, sampler, séquenceur | drum machine | | 200
cymbale, caisse claire | cymbal, snare drum | | 80
handpan, hang drum | handpan | | 550
orgue, harmonium | organ | | 180
harpe | harp | | 1100
tuba, cor d harmonie, euphonium, basson | French horn | | 650
pupitre, métronome, accordeur, {stand/pied/support} [de] {guitare/clavier/micro}, banquette [de] piano | music stand, piano stool | | 20
contrebasse | double bass | | 1300
banjo, mandoline | banjo, mandolin | | 150
guitare enfant | child's guitar | | 30

# toy | building-set | dominant
Lego, duplo | Lego | | 28

# toy | trading-card
carte à collectionner, carte {pokemon/magic/yu gi oh/panini/one piece/lorcana}, booster, dracaufeu | trading card, pokemon card, charizard | cartas pokemon | 14 | x5
coffret de cartes, etb, coffret {pokemon/dresseur} | elite trainer box | | 70
display de cartes, display {pokemon/one piece/scellé} | booster box | | 200
carte gradée, {carte/dracaufeu/pikachu} + {psa/pca/cgc} | graded card, {card/charizard} + {psa/cgc} | | 85

# toy | toy | dominant
Playmobil | Playmobil | | 25
jouet, tiptoi, beyblade, toupie, pat patrouille | toy, paw patrol | juguete, giocattolo, spielzeug, speelgoed, brinquedo | 10
miniature, maquette, hot wheels, majorette, dinky toys, norev, solido, burago | scale model, diecast, model car | | 17

# toy | toy
figurine, funko [pop] | figurine, action figure | figura | 13
peluche, doudou | soft toy, plush, teddy bear, cuddly toy, stuffed animal | kuscheltier, knuffel | 8
poupée, poupon, barbie, {poussette/landau/lit/vêtements} [de/pour] {poupée/poupon} | doll | muneca, bambola, puppe | 13
maison de poupée, cuisine {enfant/en bois}, cuisinière enfant, dînette, établi enfant, cheval à bascule, {maison/camping car} [de] barbie | doll's house, play kitchen, toy kitchen, dolls house, dollhouse, rocking horse | | 32
jeu de société, jeu [de cartes/de plateau/éducatif/d échecs], monopoly, scrabble, échiquier, cluedo, trivial pursuit, dobble, unlock, la bonne paye | board game, game, card game, chess set | juego de mesa, gioco da tavolo, brettspiel, bordspel | 14 | general
puzzle | jigsaw puzzle | | 7
jeu de construction, kapla, meccano | construction set | | 18
voiture télécommandée, {voiture/avion/bateau/hélicoptère} {rc/radiocommandée/télécommandé}, traxxas | RC car, remote control car | | 40
voiture électrique enfant, {voiture/moto/quad} électrique [pour] enfant, {tracteur/kart/voiture} à pédales | ride-on car | | 75
train électrique, circuit, locomotive, wagon | train set | | 32
conteuse, lunii, toniebox | story player | | 35
jeu de société expert, catan, 7 wonders, carcassonne, aventuriers du rail, terraforming mars, wingspan, dixit, splendor, pandemic, everdell, scythe, zombicide | strategy board game, ticket to ride | | 27
figurines de jeu, warhammer [40k], age of sigmar | wargaming miniatures | | 65
statuette de collection, {figurine/statue} [en] résine, hot toys, tsume, myth cloth | collector's statue | | 150
poupée reborn, [bébé] reborn | reborn doll | | 70
circuit de billes, gravitrax, {circuit/train} [en] bois | marble run, wooden train set | | 28
tablette enfant, storio, kidizoom, lexibook | kids' electronic toy | | 22
Sylvanian Families, sylvanian | Sylvanian Families | | 28
tamagotchi, furby | Tamagotchi | | 28
maquette de bateau, maquette + {bateau/voilier/navire/bois} | model ship | | 55
tipi, tente enfant, piscine à balles | play tent, ball pit | | 22

# media | book
livre, roman, poche, dictionnaire, encyclopédie, manuel, guide, recettes, biographie, atlas, beau livre, bouquin | book, novel, paperback, textbook, cookbook, hardback, paperbacks, novels | libro, libri, buch, boek, livro | 4.4
bande dessinée, bd, comics, tintin, astérix, lucky luke, spirou, gaston lagaffe, blake et mortimer | comic book, graphic novel | fumetto, stripboek | 7
manga, tome, {naruto/one piece/dragon ball/demon slayer/jujutsu kaisen/my hero academia/berserk/bleach/death note/attaque des titans} + {tome/intégrale/volume/collection} | manga | | 5
revue, magazine, journal, partition, catalogue | magazine | | 4
coffret de livres, {intégrale/coffret/collection} harry potter | book box set, harry potter books, harry potter + {set/collection/books/hardback}, {book/box} set | | 32
manuel universitaire, livre + {médecine/droit/prépa/ecn/pass}, code civil | university textbook | | 14

# media
vinyle, {33/45} tours, lp, disque vinyle, ~disque | vinyl record, vinyl, records | vinilo, vinile, schallplatte | 13
CD, album, cassette, k7 | CD | | 5
DVD, blu ray, vhs | DVD | | 4
coffret DVD, {coffret/intégrale} + {dvd/blu ray} | DVD box set, dvd boxset | | 14

# misc | ticket
billet, place [de/pour] {concert/match/spectacle/festival}, pass {festival/3 jours/4 jours}, places, entrées | ticket, concert ticket | entradas | 65 | vague
`;
