/**
 * Model-labelled, January 2027.
 * `# sectors | price against an unbranded item | traits`, then `name, aliases`.
 */
export const ELECTRONICS_BRANDS = `
# phone tablet | 1.5
Samsung, galaxy, samsumg, sansung
OnePlus
Honor

# phone tablet computer wearable audio peripheral | 2.6
Apple, iphone, ipad, macbook, imac, airpods

# phone tablet | 2.4
Google, pixel
~Nothing
Fairphone

# phone | 1.1
Xiaomi, xaomi, xiami, redmi, ~poco
Oppo
Realme
Vivo
Motorola, moto {g/e}
Huawei
Crosscall
Sony, xperia, playstation
Asus
Caterpillar, cat s
Nubia

# phone | 0.65
Wiko
Altice
Archos
BQ
Danew
Gigaset
Meizu
Alcatel
Nokia
ZTE
Doro
Blackview
Doogee
Oukitel
Ulefone
Cubot
HTC
BlackBerry
Logicom
LG
TCL
~Energizer
Umidigi
Infinix
Tecno
Orange Neva, neva

# tablet | 1.2
Kobo
Amazon, kindle
reMarkable
Xiaomi
Huawei

# computer | 1
HP
Dell
Lenovo
Asus
Acer
Huawei
Samsung

# computer | 0.55
Toshiba
Packard Bell
Compaq
Thomson
Medion
Fujitsu
Chuwi

# computer | 1.35
MSI
Microsoft, xbox
Gigabyte
Lenovo ThinkPad, thinkpad
Dell Latitude
HP EliteBook, elitebook
HP ProBook, probook
Asus VivoBook, vivobook

# computer | 2.5
Asus ZenBook, zenbook
Dell XPS
Dell Precision
HP Spectre
HP Envy
Lenovo Yoga
Acer Swift
LG Gram
Acer Nitro
HP Victus
Asus TUF
Samsung Galaxy Book, galaxy book
HP ZBook, zbook
MSI Prestige
Huawei MateBook, matebook
Framework Laptop
Microsoft Surface

# computer | 3.6
Alienware
Asus ROG
Lenovo Legion
HP Omen
Acer Predator
Razer Blade
Gigabyte Aorus, aorus

# component | 1.1
Nvidia, geforce, rtx, gtx
AMD, radeon, ryzen
Intel
Corsair
Kingston
~Crucial
Western Digital
Seagate
SanDisk
Noctua
be quiet!
NZXT
G.Skill
Zotac
Sapphire
ASRock
Cooler Master
Samsung
MSI
Gigabyte
Asus
EVGA
PNY
Seasonic
Lian Li
Fractal Design

# peripheral | 1.1
Epson
Brother
AOC
Iiyama
ViewSonic
TP-Link
Netgear
HP
Dell
Acer
Canon
Philips
Lenovo
Xiaomi
Roccat
D-Link

# peripheral | 1.6
Logitech
Razer
SteelSeries
BenQ
Eizo
Elgato
Asus
MSI
Corsair
HyperX
Ducky
~Glorious
Zowie
Samsung
LG
Gigabyte
Alienware
AVM, fritz box
Devolo

# maker | 1
Creality
Anycubic
Elegoo
Artillery
Sovol
Flashforge
Wanhao

# maker | 0.7
Alfawise
Geeetech
Anet
Dagoma
Tronxy

# maker | 2.4
Prusa
Bambu Lab, bambu
FLSun
Qidi
AnkerMake

# maker | 7
Ultimaker
Raise3D
Formlabs
Zortrax
Snapmaker

# tv | 1.25
Samsung
LG
Sony
Panasonic

# tv | 0.9
Philips
TCL
Hisense
Xiaomi
Toshiba
~Sharp
Thomson
Grundig
Continental Edison

# tv | 2.2
Optoma
XGIMI
Epson
BenQ
~Nebula
JMGO
Dangbei
ViewSonic
Bang & Olufsen

# gaming vr | 1.1
Nintendo
Sega
Valve
~Meta, oculus
Thrustmaster
Atari
Nacon
8BitDo
~Pico
SNK
Sony
Microsoft
Evercade
Hori
PowerA
Turtle Beach
Razer
Logitech

# gaming | 3
Scuf

# photo | 1.25
Canon, eos
Nikon, nikkor
Olympus, om system
Pentax
Sony
Minolta
Panasonic, lumix
Samyang
Ricoh
Godox
Celestron
Sky-Watcher
Parrot
Zhiyun
Viltrox
Yashica
Konica
~Polaroid
Neewer
SmallRig
Lowepro
Vanguard
Bushnell
Bresser
TTArtisan
7Artisans
Meade

# photo | 0.6
Kodak
Agfa
Praktica
Zenit

# photo | 2
Fujifilm, fuji, fujinon
Sigma
Tamron
Manfrotto

# photo | 3.5
DJI
GoPro
Insta360
Zeiss
Mamiya
Contax
Voigtländer
Peak Design
Laowa
Bronica
Aputure
Elinchrom
Autel

# photo | 12
Leica
Hasselblad
Rolleiflex
Profoto
Blackmagic

# audio | 1.5
JBL
Sony
Pioneer
Yamaha
Onkyo
Kenwood
Audio-Technica
Jabra
Ultimate Ears, ue
Anker, soundcore
HyperX
AKG
Numark
Focusrite
Samsung
Edifier
~Dual
Akai
Skullcandy
Turtle Beach
Creative Labs
Behringer
~Hercules
Razer
Logitech
SteelSeries
Corsair
LG
~Nothing
Google
Presonus
Tascam
~Zoom

# audio | 2.5
Bose
Marshall
Sennheiser
Beats
Denon
Marantz
Technics
Harman Kardon
Shure
Rode
Beyerdynamic
Klipsch
Shokz
Elipson
NAD
Cambridge Audio
~Dali
~Triangle
Jamo
Wharfedale
Monitor Audio
Q Acoustics
JMlab
Magnat
Sansui
Teac
FiiO
Audio Pro
Teufel
Tivoli
Mackie
KRK
~Mission
Hifiman
Schiit
Topping
iFi
SMSL
Cowon
Ruark
Roberts Radio
Libratone
Polk Audio
Canton
Elac
Davis Acoustics, ~davis

# audio | 4.5
Sonos
Bang & Olufsen
~Focal
Bowers & Wilkins
Cabasse
KEF
Rotel
Luxman
Revox
Arcam
~Atoll
Genelec
Adam Audio
Dynaudio
Tannoy
Audeze
Universal Audio
Allen & Heath
RCF
QSC
Bluesound
Nakamichi
SVS
~Rel
Astell & Kern
Musical Fidelity

# audio | 16
Devialet
McIntosh
Naim
Accuphase
Sonus Faber
Linn
Neumann
~Hegel

# wearable | 1.1
Fitbit
Amazfit
Xiaomi
Huawei

# wearable | 2.8
Garmin
Suunto
~Polar
Coros
Withings

# gadget | 1.5
Texas Instruments
NumWorks
Belkin
Netatmo
Somfy
Eufy
Apple
Garmin
Casio
Ezviz
Tado
Nuki
Anker
Motorola
Delta Dore
~Ring
~Nest
`;
