/**
 * Model-labelled, January 2027.
 * `# sector | product type | traits`, then `French | English | other languages | usual used price in euros | traits`.
 */
export const ELECTRONICS_KINDS = `
# phone | iphone
iPhone | iPhone | | 230 | 128gb

# phone | smartphone
smartphone, téléphone [portable/mobile], tel portable, gsm, redmi, xperia, ~portable, ~tel | smartphone, [mobile/cell] phone | [telefono] movil, telefono, cellulare, handy, telefoon | 75 | 64gb

# phone
téléphone à touches, téléphone {senior/à clapet} | feature phone, flip phone | | 20

# tablet | tablet
tablette [tactile/android], galaxy tab, matepad | tablet | tableta | 60 | 64gb
iPad, i pad | iPad | | 170 | 64gb

# tablet | e-reader
liseuse | e-reader, ebook [reader] | libro electronico | 55

# computer | macbook
MacBook | MacBook | | 330

# computer | laptop
ordinateur portable, {pc/ordi} portable, ultrabook, ultraportable, thinkpad, ideapad, vivobook, zenbook, elitebook, probook, matebook, galaxy book, inspiron, dell {latitude/xps}, acer {aspire/swift}, lenovo yoga, hp {pavilion/envy/spectre} | laptop | [ordenador] portatil, portatile, notebook | 150
PC portable gamer, {pc/ordinateur} portable {gamer/gaming}, pc {gamer/gaming} portable, lenovo {legion/loq}, legion 5, acer nitro, hp {omen/victus}, zephyrus, msi {katana/gf63/thin/cyborg}, tuf [gaming] {a15/f15/a17/f17} | gaming laptop | portatil {gaming/gamer} | 480
Chromebook | Chromebook, netbook | | 85

# computer | desktop-computer
ordinateur de bureau, {pc/ordinateur} {fixe/de bureau/tout en un}, unité centrale, tour {pc/ordinateur}, optiplex, thinkcentre, elitedesk, prodesk | desktop computer, desktop [pc], all in one | [ordenador/pc] sobremesa, torre [pc] | 110
ordinateur, ordi, pc, {i3/i5/i7/i9/ryzen} + {ssd/go/gb/rtx/gtx} | computer | ordenador | 130 | general
PC gamer, {pc/tour/ordinateur/config/setup/pc fixe/unité centrale} {gamer/gaming}, {pc/tour} + {rtx/gtx/rx} | gaming PC, gaming {computer/desktop/rig} | {ordenador/torre} gaming | 560
mini PC, nuc | mini PC | | 130
iMac | iMac | | 260

# component | graphics-card
carte graphique, gpu, geforce, radeon, rtx, gtx | graphics card, video card | [tarjeta] grafica, scheda video, grafikkarte, videokaart | 130

# component | computer-part
processeur, cpu | processor | procesador | 70
carte mère | motherboard | placa base, scheda madre, mainboard | 60
mémoire vive, barrette [de] {ram/mémoire}, {kit/mémoire} ram, ~ram, ddr {3/4/5} | memory kit | memoria [ram] | 40
SSD, nvme, disque [dur] ssd | SSD | | 45 | 500gb
disque dur [externe], hdd | hard drive, hard disk | disco duro, festplatte | 30 | 1000gb
alimentation PC, alimentation {atx/modulaire/corsair} | PC power supply, psu | fuente de alimentacion | 40
boîtier PC, ~boîtier | PC case | caja pc | 40
ventirad, watercooling | CPU cooler | refrigeracion liquida | 30

# peripheral | monitor
écran PC, moniteur, écran {ordinateur/d ordinateur/gamer/gaming/incurvé}, ~écran | monitor | ~pantalla | 70 | 24in

# peripheral | printer
imprimante [multifonction/jet d encre/photo], photocopieur | printer | impresora, stampante, drucker | 35
imprimante laser, imprimante + laser | laser printer | | 70
scanner | scanner | escaner | 35

# peripheral
clavier [gamer/mécanique/sans fil] | keyboard | teclado, tastiera, tastatur | 25
souris [gamer/sans fil] | mouse | raton, maus | 15
tapis de souris | mouse mat, mouse pad | | 7
webcam | webcam | | 20
routeur, modem, répéteur [wifi], box {internet/4g}, cpl, switch {ethernet/réseau} | router, wifi extender, network switch | repetidor, amplificador wifi | 25
NAS, serveur | NAS, server | | 170
tablette graphique | graphics tablet, drawing tablet | | 50
station d'accueil, dock, hub usb | docking station | | 35 | accessory
clé USB, carte {sd/mémoire/micro sd}, micro sd | memory card, usb stick, sd card | pendrive | 10 | accessory
stylet | stylus | lapiz | 25 | accessory
cartouche d'encre, toner, encre, cartouches | ink cartridge | cartucho, tinta | 15 | accessory

# maker | printer-3d
imprimante 3D, imprimante résine | 3D printer | impresora 3d, stampante 3d, 3d drucker | 130

# maker
filament, bobine pla, fil imprimante 3d | filament | | 15 | accessory
graveur laser, graveuse laser, cnc | laser engraver | | 190
stylo 3D, stylo imprimante 3d | 3D pen | | 20

# tv | television
téléviseur, tv, télé, télévision, smart tv, écran plat | television, tv, telly | televisor, televisore, fernseher, televisie | 120 | 43in

# tv | projector
vidéoprojecteur, rétroprojecteur, projecteur {vidéo/4k/home cinéma}, ~projecteur | projector | proyector, proiettore, beamer | 120

# tv
box TV, décodeur, chromecast, fire [tv] stick, boîtier {tv/android}, récepteur tnt | streaming box, tv {box/stick}, smart tv stick | decodificador | 25
lecteur DVD, lecteur blu ray, magnétoscope, lecteur de disque, graveur dvd | DVD player, blu ray player, vcr | reproductor [dvd] | 25
support TV, support mural | TV mount, tv bracket | soporte tv | 15 | accessory
antenne, parabole | aerial | antena | 20

# gaming | home-console
console de jeux, console, playstation, xbox, x box | games console, console | consola, konsole | 110 | general

# gaming | handheld-console
console portable | handheld console | consola portatil | 70

# gaming | retro-console
console rétro, console retrogaming | retro console | | 55
borne d'arcade, bartop | arcade cabinet | | 450

# gaming | game-controller | accessory
manette, joystick, stick arcade | controller, gamepad, xbox controller | mando | 28 | supplied
volant de jeu, volant {gaming/ps4/ps5/pc/xbox/logitech/thrustmaster/fanatec}, ~volant | racing wheel | | 120

# gaming | video-game | accessory
jeu vidéo, jeu [de/pour/sur] [nintendo/sony] {switch/ps5/ps4/xbox/playstation/3ds/ds/game boy/gamecube/n64/snes/nes/megadrive/gba}, ~jeu, jeu + {switch/ps5/ps4/xbox/playstation/gamecube} | video game, ~game | juego, videojuego, gioco, videogioco | 18 | general
jeu vidéo ancien, jeu [de/pour] {ps3/ps2/ps1/psp/wii/pc/xbox 360} | older video game | | 8
jeu Nintendo, zelda, [super] mario [kart/party/bros/odyssey], animal crossing, smash bros, splatoon, luigi, kirby, metroid, donkey kong, pikmin, ring fit, pokemon {épée/bouclier/écarlate/violet/arceus/légendes} | Nintendo game | | 32
jeu de console, fifa, [ea] fc {24/25/26/27}, call of duty, gta, assassin creed, god of war, elden ring, gran turismo, red dead, last of us, hogwarts legacy, final fantasy, resident evil, nba 2k, just dance, far cry, cyberpunk, battlefield, forza, astro bot, ghost of, spider man 2, uncharted | console game | | 20

# vr | vr-headset
casque VR, casque [de] réalité virtuelle, ~casque | VR headset | gafas vr | 170

# photo | camera
appareil photo [numérique/compact], bridge, lumix, coolpix, powershot, cybershot, finepix | camera, digital camera | camara [de fotos], fotocamera, kamera | 80
appareil photo reflex, [boîtier] reflex | DSLR camera, dslr | | 220
appareil photo hybride, {boîtier/appareil} hybride, boîtier nu, ~boîtier | mirrorless camera | | 480
appareil photo argentique, [appareil/reflex] argentique | film camera | | 60
appareil photo instantané, polaroid, instax | instant camera | | 45
caméscope | camcorder | videocamara | 70

# photo | camera-lens | accessory
objectif, téléobjectif, {optique/zoom} + {canon/nikon/sigma/tamron/sony} | camera lens, lens | objetivo, obiettivo, objektiv | 140

# photo | action-camera
caméra sport, caméra {d action/embarquée/360} | action camera, action cam | | 50

# photo | drone
drone | drone | dron, drohne | 70

# photo
trépied, monopode | tripod | tripode | 25 | accessory
flash photo, flash cobra, speedlite, softbox | flashgun, ring light | | 35 | accessory
stabilisateur | gimbal | estabilizador | 70
jumelles, longue vue | binoculars | prismaticos | 40
télescope, lunette astronomique | telescope | telescopio | 110
microscope | microscope | | 30

# audio | headphones
casque audio, casque [bluetooth/sans fil/gamer/gaming] | headphones, headset | cascos, cuffie, kopfhorer, koptelefoon | 30

# audio | earbuds
écouteurs, oreillette | earbuds, earphones, buds | auriculares, auricolari, oordopjes | 22

# audio | speaker
enceinte [bluetooth/portable/connectée], haut parleur | speaker | altavoz, altavoces, lautsprecher | 40
barre de son | soundbar | barra de sonido | 65

# audio | hifi
amplificateur, ampli [hifi/home cinéma], préampli, dac | amplifier, amp, av receiver | amplificador, verstarker | 90
chaîne hi-fi, {mini/micro} chaîne, hifi | hi-fi system, stereo system | minicadena | 50
enceintes hi-fi, paire {d/de} enceintes, enceintes {colonnes/bibliothèque/monitoring} | hi-fi speakers, studio monitors | | 100
caisson de basses | subwoofer | | 65
home cinéma | home cinema, home theater | | 85
lecteur CD, platine {cd/cassette/k7}, tuner, magnétophone | CD player, cassette deck | | 45

# audio | turntable
platine vinyle, platine [disque], tourne disque | turntable, record player | tocadiscos, giradischi, plattenspieler | 75

# audio
microphone, micro | microphone, mic | microfono | 40 | vague
contrôleur DJ, platine dj, table de mixage | DJ controller, mixing desk | | 130
carte son, interface audio | audio interface | | 65
radio, poste radio, radio réveil, transistor | radio | | 20
baladeur, lecteur mp3, ipod, walkman | MP3 player | | 40

# wearable | smartwatch
montre connectée, montre {gps/cardio}, {apple/galaxy/huawei/xiaomi} watch, ~montre | smartwatch, ~watch | reloj inteligente, ~reloj | 45
bracelet connecté | fitness tracker, {smart/mi} band | pulsera [de] actividad | 18

# gadget
GPS | sat nav | | 35
caméra de surveillance, caméra {ip/wifi/extérieure}, sonnette {vidéo/connectée}, visiophone, alarme | security camera, video doorbell | camara [de] {vigilancia/seguridad} | 35
dashcam | dash cam | | 35
calculatrice | calculator | calculadora | 25
téléphone fixe, téléphone sans fil | landline phone | | 15
talkie-walkie | walkie-talkie | | 25
assistant vocal, echo {dot/show}, google {home/nest}, alexa | smart speaker | | 25
ampoule connectée, philips hue, prise connectée, thermostat [connecté] | smart bulb | | 35
traceur, airtag, smart tag | tracker tag | | 18
nano-ordinateur, raspberry [pi], arduino | single-board computer | | 45
amiibo, skylanders | amiibo | | 14
dictaphone, cadre photo numérique, station météo, minitel, fax | voice recorder | | 20
onduleur | UPS battery backup | | 45
station électrique, ecoflow, bluetti | portable power station | | 380
batterie externe | power bank | | 15 | accessory
coque, verre trempé, {film/protection} [d] écran | phone case, screen protector, iphone case | funda, carcasa, protector [de] [pantalla], cristal templado, custodia, hulle, hoesje | 6 | accessory

# gadget | | part
chargeur, alimentation, adaptateur, station de {charge/recharge} | charger, adapter, charging {dock/station/case} | cargador, adaptador, caricatore, ladegerat, estacion [de] carga, adattatore, conector | 13
câble, cordon | cable | cavo | 6
batterie | battery | bateria, akku | 25
télécommande | remote [control] | mando a distancia, control remoto, mando + tv | 10
écran, dalle, vitre | screen, lcd | pantalla | 45
`;
