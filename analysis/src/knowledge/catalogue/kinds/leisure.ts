/**
 * Model-labelled, January 2027.
 * `# sector | product type | traits`, then `French | English | other languages | usual used price in euros | traits`.
 */
export const LEISURE_KINDS = `
# cycle | bicycle
vélo, bicyclette | bicycle, bike | bicicleta, bici, fahrrad, fiets | 90 | general
VTT, vélo {vtt/tout terrain} | mountain bike, mtb | | 150
VTT tout suspendu, vtt {enduro/descente}, vtt + {tout suspendu/enduro} | full-suspension bike | | 480
vélo de route, vélo [de] course | road bike | | 260
vélo gravel, gravel, cyclocross | gravel bike | | 520
vélo de ville, vélo hollandais, [vélo] vtc, fixie | city bike, hybrid bike | | 110
vélo pliant, vélo pliable | folding bike | | 130
vélo enfant, {vélo/vtt} {enfant/fille/garçon/junior}, {vélo/vtt} {12/14/16/20/24} pouces, {vélo/vtt} + {enfant/fille/garçon/14 pouces/16 pouces/20 pouces/24 pouces} | child's bike, kids bike | | 48 | child
BMX | BMX | | 90
draisienne, tricycle, porteur | balance bike | | 22 | child

# cycle | electric-bike
vélo électrique, vae, {vélo/vtc} [de ville/pliant/à assistance] électrique, fat bike, {vélo/vtc} [de ville/pliant] + {électrique/vae} | electric bike, e bike | bicicleta electrica | 560
VTT électrique, vttae, [vélo] vtt [tout suspendu] + {électrique/ae} | electric mountain bike, e mtb | | 950
vélo cargo, longtail, biporteur, triporteur, vélo cargo électrique, vélo électrique + {cargo/longtail} | cargo bike | | 1500

# ride | electric-scooter
trottinette électrique, {trotinette/trottinete} électrique, ~trottinette, ~trotinette, trottinette + électrique | electric scooter, e scooter | patinete [electrico], patin electrico, monopattino | 170
gyroroue, monoroue | electric unicycle | | 500

# sport
trottinette, trotinette, patinette | kick scooter | | 28
hoverboard, overboard, gyropode | hoverboard | | 50
skateboard, skate, longboard | skateboard | | 35
rollers, patins [à roulettes/à glace] | roller skates, ice skates | | 20

# cycle | | accessory
tenue de cyclisme, cuissard, {maillot/chaussures} de {vélo/cyclisme/vtt} | cycling kit | | 25
remorque vélo | bike trailer | | 90
porte-vélos | bike rack, bike carrier | | 80
siège vélo, {siège/porte} {bébé/enfant} [pour] vélo, siège enfant | child bike seat | | 25
pièce de vélo, {selle/roue/pneu/sacoche/panier/cadre/fourche/pompe/compteur} [de/pour/à] {vélo/vtt}, pédales, pédalier, dérailleur, guidon, antivol, porte bagage, garde boue, selle, potence, cassette shimano, roues + {vélo/vtt}, pneu + {vélo/vtt} | bike part, bike {lock/saddle/wheel} | | 22 | x2

# sport | fitness-machine
tapis de course, tapis de marche | treadmill, walking pad | cinta de correr | 180
vélo d'appartement, vélo {spinning/de biking/appart} | exercise bike, spin bike | | 70
vélo elliptique, elliptique | cross trainer, elliptical | | 105
rameur | rowing machine, rower | | 110
banc de musculation, {appareil/station/rack/cage} [de/à] {musculation/squat}, banc muscu | weight bench, home gym | | 80
home trainer | turbo trainer | | 130

# sport | ski-gear
skis, paire de skis | skis | | 75
snowboard, planche de snow | snowboard | | 90
chaussures de ski, {boots/bottes/chaussures} [de] {snowboard/snow} | ski boots | | 40

# sport | helmet
casque de vélo, casque [de/d] {vtt/ski/équitation/trottinette}, bombe équitation, ~casque | bike helmet, ski helmet, ~helmet | | 20

# sport
haltères, kettlebell, disques de {musculation/fonte}, poids, barre de traction, stepper | dumbbells, weights | | 28 | x2
raquette [de tennis/de badminton] | racket, racquet, tennis racket | | 30
raquette de padel | padel racket | pala [de] padel | 60
table de ping-pong, table de tennis de table | table tennis table | | 130
baby-foot | table football | | 160
billard | pool table | | 380
flipper | pinball machine | | 2600
trampoline, balançoire, portique, toboggan | trampoline, swing set | | 60
clubs de golf, {série/sac/chariot} de golf, putter | golf clubs | | 90
tente | tent | tienda de campana | 60
tente de toit | roof tent | | 950
sac de couchage, ~duvet, matelas gonflable, réchaud, glacière, lit de camp | sleeping bag, camping stove | | 22
paddle, stand up paddle | paddle board | | 160
kayak, canoë | kayak | | 200
planche de surf, surf, planche à voile, kitesurf, aile de kite, wingfoil | surfboard | | 210
combinaison de plongée, combinaison {néoprène/de surf}, détendeur, gilet de sauvetage | wetsuit | | 40
palmes, masque de {ski/plongée}, bâtons, tapis de {yoga/sol}, gants de boxe, ballon | fins, goggles, yoga mat | | 12
sac de frappe, panier de basket | punch bag, basketball hoop | | 45
canne à pêche, moulinet, canne | fishing rod | | 32
selle d'équitation, selle + {cheval/poney/mixte/dressage/obstacle} | saddle | | 220
boules de pétanque | petanque balls | | 45 | x3
arc de tir, arc | archery bow | | 70

# motor | helmet
casque de moto, casque {intégral/modulable/jet/cross/scooter}, ~casque | motorcycle helmet, helmet, motorbike helmet | casco [de] moto | 65

# motor | tyres | accessory
pneus | tyres, tires | neumaticos | 80 | x2
jantes, roues [complètes/hiver] | alloy wheels, wheels, rims, alloys | llantas, ruedas | 290 | x4

# motor | car-part | accessory
pièce auto, pare chocs, rétroviseur, phare, feu {arrière/avant}, optique, capot, aile {avant/arrière}, portière, hayon, calandre, alternateur, démarreur, injecteur, amortisseur, embrayage, {plaquettes/disques/étrier} de frein, plage arrière, carénage, carburateur, volant, compteur, enjoliveur, vanne egr, réservoir, pièce moto, clignotant, cardan | car part, bumper, headlight, wing mirror, alternator | faro | 50
boîte de vitesses, moteur {hdi/tdi/dci/essence/diesel/complet}, turbo | gearbox, engine | | 280 | vague
pot d'échappement, [ligne d] échappement, silencieux | exhaust | | 130
attelage, attache remorque | tow bar | | 90
coffre de toit | roof box | | 140
barres de toit, galerie | roof bars, roof rack | | 50 | x2
top case | top box | | 60
autoradio | car stereo | | 45
chaînes à neige, chaussettes [à] neige | snow chains | | 25 | x2

# motor
remorque | trailer | | 420
blouson de moto, {veste/pantalon/bottes/combinaison/gants} [de] moto | motorcycle jacket | | 70

# music | guitar
guitare [acoustique/folk/électro acoustique] | guitar, acoustic guitar | guitarra, chitarra | 90
guitare classique | classical guitar | | 55
guitare électrique, guitare + électrique | electric guitar | | 170
guitare basse, basse électrique, ~basse | bass guitar | | 180
ukulélé, banjo, mandoline | ukulele | | 35

# music | piano
piano [droit] | piano, upright piano | | 600
piano à queue, piano {quart/demi} [de] queue | grand piano | | 4500
piano numérique, piano {électrique/électronique} | digital piano | | 240
synthétiseur, synthé, clavier {arrangeur/maître/midi/piano}, ~clavier | synthesiser, synth, midi keyboard, ~keyboard | | 100

# music | wind-instrument
saxophone, saxo | saxophone, sax | | 380
trompette, trombone, cornet | trumpet | | 170
clarinette, hautbois | clarinet | | 230
flûte traversière | flute | | 160

# music
violon | violin | | 140
violoncelle, contrebasse, harpe | cello | | 700
accordéon | accordion | | 420
batterie acoustique, batterie {électronique/complète}, ~batterie | drum kit, drums | | 260
ampli guitare, ampli basse, ~ampli | guitar amp, guitar amplifier, ~amp | | 90
pédale d'effet, pédale {guitare/boss}, multi effets | effects pedal, guitar pedal | | 55 | accessory
djembé, cajon, cymbale, caisse claire, harmonica, flûte à bec | djembe, cymbal | | 40

# toy | building-set | dominant
Lego, duplo | Lego | | 28

# toy | trading-card
carte à collectionner, carte {pokemon/magic/yu gi oh/panini/one piece/lorcana}, booster, dracaufeu | trading card, pokemon card, charizard | cartas pokemon | 14 | x5
coffret de cartes, etb, coffret {pokemon/dresseur} | elite trainer box | | 70
display de cartes, display {pokemon/one piece/scellé} | booster box | | 200

# toy | toy | dominant
Playmobil, sylvanian | Playmobil | | 22
jouet | toy | juguete, giocattolo, spielzeug | 10
miniature, maquette, hot wheels, majorette, dinky toys, norev, solido, burago | scale model, diecast, model car | | 17

# toy | toy
figurine, funko [pop] | figurine, action figure | figura | 13
peluche, doudou | soft toy, plush, teddy bear | | 8
poupée, poupon, barbie, {poussette/landau/lit/vêtements} [de/pour] {poupée/poupon} | doll | muneca | 13
maison de poupée, cuisine {enfant/en bois}, cuisinière enfant, dînette, établi enfant, cheval à bascule, {maison/camping car} [de] barbie | doll's house, play kitchen | | 28
jeu de société, jeu [de cartes/de plateau/éducatif/d échecs], monopoly, scrabble, échiquier | board game, game | juego de mesa | 14 | general
puzzle | jigsaw puzzle | | 6
jeu de construction, kapla, meccano | construction set | | 18
voiture télécommandée, {voiture/avion/bateau/hélicoptère} {rc/radiocommandée/télécommandé} | RC car | | 40
voiture électrique enfant, {voiture/moto/quad} électrique [pour] enfant, {tracteur/kart/voiture} à pédales | ride-on car | | 75
train électrique, circuit, locomotive, wagon | train set | | 32
conteuse, lunii, toniebox | story player | | 35

# media | book
livre, roman, poche, dictionnaire, encyclopédie, manuel, guide, recettes, biographie, atlas | book, novel, paperback | libro, libri, buch, boek | 3.8
bande dessinée, bd, comics, tintin, astérix | comic book | | 7
manga, tome | manga | | 5
revue, magazine, journal, partition, catalogue | magazine | | 4

# media
vinyle, {33/45} tours, lp, disque vinyle, ~disque | vinyl record, vinyl | vinilo | 13
CD, album, cassette, k7 | CD | | 4
DVD, blu ray, vhs, coffret dvd | DVD | | 4

# misc | ticket
billet, place [de/pour] {concert/match/spectacle/festival}, pass {festival/3 jours/4 jours}, places, entrées | ticket | entradas | 65 | vague
`;
