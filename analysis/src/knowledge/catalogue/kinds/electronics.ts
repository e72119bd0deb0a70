/**
 * Model-labelled, January 2027.
 * `# sector | product type | traits`, then `French | English | other languages | usual used price in euros | traits`.
 */
export const ELECTRONICS_KINDS = `
# phone | iphone
iPhone | iPhone | | 230 | 128gb

# phone | smartphone
smartphone, téléphone [portable/mobile], tel portable, gsm, redmi, xperia, ~portable, ~tel, zenfone, rog phone, zte blade | smartphone, [mobile/cell] phone, android phone | [telefono] movil, telefono, cellulare, handy, telefoon, telemovel, smartphones | 75 | 64gb

# phone
téléphone à touches, téléphone {senior/à clapet} | feature phone, flip phone | | 20

# tablet | tablet
tablette [tactile/android], galaxy tab, matepad, redmi pad, xiaomi pad, lenovo tab, fire hd | tablet | tableta | 60 | 64gb
iPad, i pad | iPad | | 170 | 64gb

# tablet | e-reader
liseuse | e-reader, ebook [reader], ereader | libro electronico, e book reader | 55

# computer | macbook
MacBook | MacBook | | 330

# computer | laptop
ordinateur portable, {pc/ordi} portable, ultrabook, ultraportable, thinkpad, ideapad, vivobook, zenbook, elitebook, probook, matebook, galaxy book, inspiron, dell {latitude/xps}, acer {aspire/swift}, lenovo yoga, hp {pavilion/envy/spectre}, pc ultra portable, vaio, dell {vostro/precision}, hp zbook, msi {prestige/modern} | laptop, notebook computer | [ordenador] portatil, portatile, notebook | 150
PC portable gamer, {pc/ordinateur} portable {gamer/gaming}, pc {gamer/gaming} portable, lenovo {legion/loq}, legion 5, acer nitro, hp {omen/victus}, zephyrus, msi {katana/gf63/thin/cyborg}, tuf [gaming] {a15/f15/a17/f17}, {ordinateur/pc} portable + {gamer/gaming}, rog strix {g15/g16/g17/g18/scar}, predator helios, razer blade | gaming laptop, laptop + gaming | portatil {gaming/gamer}, portatil + {gaming/gamer} | 480
Chromebook | Chromebook, netbook | | 85

# computer | desktop-computer
ordinateur de bureau, {pc/ordinateur} {fixe/de bureau/tout en un}, unité centrale, tour {pc/ordinateur}, optiplex, thinkcentre, elitedesk, prodesk, station de travail, station travail | desktop computer, desktop [pc], all in one, workstation | [ordenador/pc] sobremesa, torre [pc], ordenador torre, todo en uno, computer fisso | 110
ordinateur, ordi, pc, {i3/i5/i7/i9/ryzen} + {ssd/go/gb/rtx/gtx} | computer | ordenador | 130 | general
PC gamer, {pc/tour/ordinateur/config/setup/pc fixe/unité centrale} {gamer/gaming}, {pc/tour} + {rtx/gtx/rx} | gaming PC, gaming {computer/desktop/rig} | {ordenador/torre} gaming | 560
mini PC, nuc | mini PC | | 130
iMac | iMac | | 260

# component | graphics-card
carte graphique, gpu, geforce, radeon, rtx, gtx | graphics card, video card | [tarjeta] grafica, scheda video, grafikkarte, videokaart | 130

# component | computer-part
processeur, cpu | processor | procesador | 70
carte mère | motherboard, main board | placa base, scheda madre, mainboard | 60
mémoire vive, barrette [de] {ram/mémoire}, {kit/mémoire} ram, ~ram, ddr 4 | memory kit, ram kit | memoria [ram], modulos ram | 30
SSD, nvme, disque [dur] ssd | SSD | | 50 | 500gb
disque dur [externe], hdd | hard drive, hard disk | disco duro, festplatte | 30 | 1000gb
alimentation PC, alimentation {atx/modulaire/corsair} | PC power supply, psu | fuente de alimentacion | 40
boîtier PC, ~boîtier | PC case | caja pc | 40
ventirad, watercooling | CPU cooler | refrigeracion liquida | 30
ancienne mémoire vive, {ram/mémoire/barrette} + ddr {2/3}, ddr {2/3} | older memory kit | memoria + ddr {2/3} | 12
mémoire DDR5, ddr 5, {ram/mémoire/barrette} + ddr 5 | DDR5 memory kit | | 130
carte d'acquisition, carte {réseau/wifi} | capture card | | 55

# peripheral | monitor
écran PC, moniteur, écran {ordinateur/d ordinateur/gamer/gaming/incurvé}, ~écran | monitor, computer screen, gaming monitor | ~pantalla, bildschirm, beeldscherm | 70 | 24in

# peripheral | printer
imprimante [multifonction/jet d encre/photo], photocopieur | printer | impresora, stampante, drucker | 35
imprimante laser, imprimante + laser | laser printer | | 70
scanner | scanner | escaner | 35
scanner de diapositives, scanner [de] {négatifs/film/diapo} | film scanner | | 90

# peripheral
clavier [gamer/mécanique/sans fil] | keyboard | teclado, tastiera, tastatur | 25
souris [gamer/sans fil] | mouse | raton, maus | 15
tapis de souris | mouse mat, mouse pad | | 7
webcam | webcam | | 20
routeur, modem, répéteur [wifi], box {internet/4g}, cpl, switch {ethernet/réseau} | router, wifi extender, network switch | repetidor, amplificador wifi | 28
NAS, serveur | NAS, server | | 170
tablette graphique | graphics tablet, drawing tablet | | 50
station d'accueil, dock, hub usb | docking station | | 35 | accessory
clé USB, carte {sd/mémoire/micro sd}, micro sd | memory card, usb stick, sd card | pendrive | 10 | accessory
stylet | stylus | lapiz | 25 | accessory
cartouche d'encre, toner, encre, cartouches | ink cartridge | cartucho, tinta | 15 | accessory
système wifi maillé, wifi mesh, {répéteur/routeur} + {deco/orbi/mesh} | mesh wifi, access point | | 85
étiqueteuse, imprimante {thermique/étiquettes}, plastifieuse, destructeur de documents | label printer, laminator, paper shredder | | 30
terminal de paiement, tpe, caisse enregistreuse, terminal sumup, lecteur de carte bancaire | card reader, cash register | | 50

# maker | printer-3d
imprimante 3D, imprimante résine | 3D printer | impresora 3d, stampante 3d, 3d drucker | 130

# maker
filament, bobine pla, fil imprimante 3d | filament | | 15 | accessory
graveur laser, graveuse laser, cnc | laser engraver | | 190
stylo 3D, stylo imprimante 3d | 3D pen | | 20
machine de découpe, plotter [de découpe] | cutting machine, vinyl cutter | | 160

# tv | television
téléviseur, tv, télé, télévision, smart tv, écran plat | television, tv, telly, flat screen | televisor, televisore, fernseher, televisie, tele | 92 | 43in

# tv | projector
vidéoprojecteur, rétroprojecteur, projecteur {vidéo/4k/home cinéma}, ~projecteur, projecteur + {1080p/wifi/portable/hd} | projector | proyector, proiettore, beamer | 120

# tv
box TV, décodeur, chromecast, fire [tv] stick, boîtier {tv/android}, récepteur tnt, apple tv, nvidia shield, freebox | streaming box, tv {box/stick}, smart tv stick, roku | decodificador | 25
lecteur DVD, lecteur blu ray, lecteur de disque, graveur dvd | DVD player, blu ray player, dvd writer | reproductor [dvd] | 25
support TV, support mural | TV mount, tv bracket | soporte tv | 15 | accessory
antenne, parabole | aerial | antena | 20
écran de projection | projector screen | | 55
magnétoscope | video recorder, vcr | | 45
lecteur Blu-ray 4K, lecteur + {4k/uhd} | 4K Blu-ray player | | 130

# gaming | home-console
console de jeux, console, playstation, xbox, x box | games console, console | consola, konsole | 110 | general

# gaming | handheld-console
console portable | handheld console | consola portatil | 70

# gaming | retro-console
console rétro, console retrogaming | retro console | | 55
borne d'arcade, bartop | arcade cabinet | | 450
ordinateur ancien, amstrad, commodore, amiga, atari st, zx spectrum, macintosh, thomson {mo5/to7} | vintage computer | | 160

# gaming | game-controller | accessory
manette, joystick, stick arcade | controller, gamepad, xbox controller | mando | 28 | supplied
volant de jeu, volant {gaming/ps4/ps5/pc/xbox/logitech/thrustmaster/fanatec}, ~volant | racing wheel | | 120

# gaming | video-game | accessory
jeu vidéo, jeu [de/pour/sur] [nintendo/sony] {switch/ps5/ps4/xbox/playstation/3ds/ds/game boy/gamecube/n64/snes/nes/megadrive/gba}, ~jeu, jeu + {switch/ps5/ps4/xbox/playstation/gamecube} | video game, ~game | juego, videojuego, gioco, videogioco, videospiel | 18 | general
jeu vidéo ancien, jeu [de/pour] {ps3/ps2/ps1/psp/wii/pc/xbox 360} | older video game | | 8
jeu Nintendo, zelda, [super] mario [kart/party/bros/odyssey], animal crossing, smash bros, splatoon, luigi, kirby, metroid, donkey kong, pikmin, ring fit, pokemon {épée/bouclier/écarlate/violet/arceus/légendes}, pokemon {lune/soleil/x/y/lets go/diamant/perle/za}, fire emblem, xenoblade, switch sports, yoshi, wario | Nintendo game | | 32
jeu de console, fifa, [ea] fc {24/25/26/27}, call of duty, gta, assassin creed, god of war, elden ring, gran turismo, red dead, last of us, hogwarts legacy, final fantasy, resident evil, nba 2k, just dance, far cry, cyberpunk, battlefield, forza, astro bot, ghost of, spider man 2, uncharted, baldur gate, horizon forbidden, diablo, mortal kombat, tekken, street fighter, dragon ball {sparking/fighterz/kakarot}, monster hunter, dark souls, death stranding, black myth, minecraft, need for speed, f1 {23/24/25}, clair obscur, the witcher, ratchet, it takes two, les sims | console game | | 20
jeu Switch 2, mario kart world, donkey kong bananza, jeu [nintendo] switch 2 | Switch 2 game | | 48
jeu Pokémon ancien, pokemon [version] {émeraude/rubis/saphir/cristal/or/argent/rouge/bleu/jaune/vert feuille/platine/heartgold/soulsilver/noire/blanche}, jeu pokemon + {gba/game boy/ds} | vintage Pokémon game, pokemon {emerald/ruby/sapphire/crystal/red/blue/yellow/platinum} | | 70
jeu rétro, jeu + {n64/snes/nes/megadrive/master system/dreamcast/super nintendo/nintendo 64} | retro game | | 22
lot de jeux vidéo, lot [de] jeux + {ps5/ps4/ps3/xbox/switch/wii/ds} | video game bundle, games {bundle/lot} | | 40 | x8

# gaming | | accessory
cockpit de simulation, playseat, {siège/cockpit} {simracing/de simulation} | sim racing rig, racing seat | | 180
manche de simulation, hotas, palonnier | flight stick, flight yoke | | 110

# vr | vr-headset
casque VR, casque [de] réalité virtuelle, ~casque | VR headset | gafas vr | 170

# photo | camera
appareil photo [numérique/compact], bridge, lumix, coolpix, powershot, cybershot, finepix | camera, digital camera, compact camera, point and shoot | camara [de fotos], fotocamera, kamera, macchina fotografica, fototoestel, digitalkamera | 80
appareil photo reflex, [boîtier] reflex | DSLR camera, dslr | | 220
appareil photo hybride, {boîtier/appareil} hybride, boîtier nu, ~boîtier | mirrorless camera | | 480
appareil photo argentique, [appareil/reflex] argentique, appareil photo + argentique | film camera, 35 mm camera, analog camera | camara analogica | 60
appareil photo instantané, polaroid, instax | instant camera | | 45
caméscope, handycam | camcorder, video camera | videocamara | 90

# photo | camera-lens | accessory
objectif, téléobjectif, {optique/zoom} + {canon/nikon/sigma/tamron/sony} | camera lens, lens | objetivo, obiettivo, objektiv | 140

# photo | action-camera
caméra sport, caméra {d action/embarquée/360}, ~caméra | action camera, action cam | | 50

# photo | drone
drone | drone | dron, drohne | 70

# photo
trépied, monopode | tripod | tripode | 25 | accessory
flash photo, flash cobra, speedlite, softbox | flashgun, ring light | | 35 | accessory
stabilisateur | gimbal | estabilizador | 70
jumelles, longue vue | binoculars | prismaticos | 40
télescope, lunette astronomique | telescope | telescopio | 110
microscope | microscope | | 30
sac photo, sac à dos photo, sacoche photo | camera bag, camera backpack | | 35 | accessory
filtre photo, filtre {nd/uv/polarisant}, bague d adaptation, grip, pare soleil | lens filter, mount adapter, battery grip | | 30 | accessory
éclairage de studio, flash de studio, panneau led | studio light, video light | | 90
caméra de chasse, piège photo | trail camera | | 45
caméra thermique, {monoculaire/lunette/jumelles} {thermique/vision nocturne} | thermal camera, night vision | | 420
lunette de visée, point rouge | rifle scope | | 130

# audio | headphones
casque audio, casque [bluetooth/sans fil/gamer/gaming], casque {à réduction de bruit/anti bruit/filaire/hifi} | headphones, headset | cascos, cuffie, kopfhorer, koptelefoon | 30

# audio | earbuds
écouteurs, oreillette | earbuds, earphones, buds | auriculares, auricolari, oordopjes | 22

# audio | speaker
enceinte [bluetooth/portable/connectée], haut parleur | speaker, speakers, bluetooth speaker | altavoz, altavoces, lautsprecher, altoparlante, cassa bluetooth, luidspreker | 40
barre de son | soundbar | barra de sonido | 65

# audio | hifi
amplificateur, ampli [hifi/home cinéma], préampli, dac | amplifier, amp, av receiver | amplificador, verstarker | 90
chaîne hi-fi, {mini/micro} chaîne, hifi | hi-fi system, stereo system | minicadena | 50
enceintes hi-fi, paire {d/de} enceintes, enceintes {colonnes/bibliothèque/monitoring}, enceintes + {paire/colonnes/bibliothèque/hifi} | hi-fi speakers, studio monitors, {bookshelf/floorstanding/floor standing} speakers, speakers + pair | | 100
caisson de basses | subwoofer | | 65
home cinéma | home cinema, home theater | | 85
lecteur CD, platine {cd/cassette/k7}, tuner, magnétophone | CD player, cassette deck | | 45
lecteur réseau, streamer | network streamer | | 170
magnétophone à bandes | reel-to-reel recorder | | 250

# audio | turntable
platine vinyle, platine [disque], tourne disque | turntable, record player | tocadiscos, giradischi, plattenspieler | 75

# audio
microphone, micro | microphone, mic | microfono | 40 | vague
contrôleur DJ, platine dj, table de mixage | DJ controller, mixing desk | | 130
carte son, interface audio | audio interface | | 65
radio, poste radio, radio réveil, transistor | radio | | 20
baladeur, lecteur mp3 | MP3 player | | 40
enceinte de sonorisation, sono, enceinte {amplifiée/active/sono} | PA speaker, pa system | | 170
jeu de lumière, lyre, machine à fumée | stage light, smoke machine | | 50
machine à karaoké, karaoké | karaoke machine | | 35
juke-box | jukebox | | 1200
iPod | iPod | | 55
walkman | Walkman | | 60
radio CB, cibi, poste cb, émetteur récepteur | CB radio, ham radio | | 80
poste de radio ancien, {poste/radio} tsf | vintage radio | | 50

# wearable | smartwatch
montre connectée, montre {gps/cardio}, {apple/galaxy/huawei/xiaomi} watch, ~montre, montre {de sport/running/multisport}, gear s3 | smartwatch, ~watch, {gps/running/sports} watch | reloj inteligente, ~reloj, reloj + {samsung/xiaomi/huawei/apple/amazfit} | 52
bracelet connecté | fitness tracker, {smart/mi} band | pulsera [de] actividad | 18

# wearable
bague connectée | smart ring | | 130

# gadget
GPS | sat nav | | 35
caméra de surveillance, caméra {ip/wifi/extérieure}, sonnette {vidéo/connectée}, visiophone, alarme, ~caméra | security camera, video doorbell | camara [de] {vigilancia/seguridad} | 35
dashcam | dash cam | | 35
calculatrice, casio {graph/fx} | calculator | calculadora | 25
téléphone fixe, téléphone sans fil | landline phone | | 15
talkie-walkie | walkie-talkie | | 25
assistant vocal, echo {dot/show}, google {home/nest}, alexa, nest {hub/mini/audio} | smart speaker | | 28
ampoule connectée, philips hue, prise connectée | smart bulb | | 35
traceur, airtag, smart tag | tracker tag | | 18
nano-ordinateur, raspberry [pi], arduino | single-board computer | | 45
amiibo, skylanders | amiibo | | 14
dictaphone, cadre photo numérique, station météo, minitel, fax | voice recorder | | 20
onduleur | UPS battery backup | | 45
station électrique, ecoflow, bluetti | portable power station | | 380
batterie externe | power bank | | 15 | accessory
coque, verre trempé, {film/protection} [d] écran, protège écran | phone case, screen protector, iphone case, {iphone/phone} cover | funda, carcasa, protector [de] [pantalla], cristal templado, custodia, hulle, hoesje, cover + {iphone/samsung/xiaomi}, protectores [de] pantalla, capa, pellicola | 8 | accessory
sondeur, échosondeur, vhf | fish finder | | 170
valise de diagnostic, valise diag, obd 2 | diagnostic scanner | | 70
intercom [moto] | helmet intercom | | 90
avertisseur de radars, coyote | speed camera alert | | 50
compteur GPS, compteur gps vélo, gps vélo | bike computer | | 110
serrure connectée, box domotique | smart lock | | 100
thermostat connecté, thermostat | smart thermostat, thermostat | | 70

# gadget | | part
chargeur, alimentation, adaptateur, station de {charge/recharge} | charger, adapter, charging {dock/station/case}, power adapter | cargador, adaptador, caricatore, ladegerat, estacion [de] carga, adattatore, conector, carga inalambrica, caricabatterie, oplader, netzteil | 14
câble, cordon | cable | cavo | 6
batterie | battery | bateria, akku, batteria, accu | 25
télécommande | remote [control] | mando a distancia, control remoto, mando + tv | 10
écran, dalle, vitre | screen, lcd | pantalla | 45
`;
