/**
 * Model-labelled, January 2027.
 * `# sectors | price against an unbranded item | traits`, then `name, aliases`.
 */
export const OTHER_BRANDS = `
# furniture home | 0.85
IKEA
Conforama
Gifi
Fly

# furniture home | 1.5
Maisons du Monde
Alinéa
La Redoute
Poltronesofà
Gautier
Bultex
Dunlopillo
~Emma
Epeda
Mérinos
Simmons
Tediber

# furniture home | 2.5
~Habitat
AM.PM
Made.com
Tempur
Treca
Cuir Center
Natuzzi
Tikamoon
Baumann
Calligaris

# furniture home | 4.5
Roche Bobois
BoConcept
Kartell
Tolix
Stressless
Thonet
~Hay
Muuto
Steelcase
Steiner
Duvivier

# furniture home | 8 | faked
Ligne Roset, roset
Cinna
Vitra
Knoll
Herman Miller
Cassina
Fritz Hansen
USM
Artemide
Flos
Jieldé
Louis Poulsen
Martinelli Luce
B&B Italia

# home | 3.2
Le Creuset
Staub
Villeroy & Boch
Gien
Cristel
Mauviel
De Buyer
Alessi

# home | 10
Baccarat
Haviland
Lalique
Daum
Christofle
Bernardaud

# tool garden | 0.75
Parkside
~Dexter
Mac Allister
Black & Decker, black et decker, black and decker
Einhell
Skil
Scheppach
Sterwins
Intex
Bestway

# tool garden | 1.2
Bosch
Ryobi
Kärcher
Stanley
Worx
Gardena
McCulloch
AEG
Dremel
Altrad
Nilfisk
Campingaz
Stiga

# tool | 2.5
Makita
DeWalt
Bosch Professional, bosch {pro/professionnel}
Metabo
Hikoki, hitachi
Facom
Milwaukee
Fein
Spit

# tool | 6
Festool
Hilti
Mafell

# garden | 2.5
Stihl
Husqvarna
Honda
Outils Wolf
Weber
Zodiac
Dolphin
Ooni
John Deere
Kubota
Fermob

# cycle | 0.9
Decathlon
B'Twin
Rockrider
Nakamura
Triban
Elops
~Riverside
Peugeot
Gitane
Motobécane
Wayscral
Topbike

# cycle | 2.1
Lapierre
~Focus
~Ghost
~Look
~Ridley
Winora
Tern
Yuba
Engwe
~Giant
~Scott
~Trek
~Cube
Orbea
Merida
Van Rysel
Sunn
~Gazelle
Kalkhoff
Haibike
~Cowboy
VanMoof
O2feel
Kona
Babboe
KTM
~Moustache

# cycle | 3.2
Specialized
Cannondale
~Canyon
Bianchi
Commencal
BMC
Mondraker
Wilier
Riese & Müller

# cycle | 6
Pinarello
Colnago
Cervélo
Santa Cruz
Brompton

# ride | 0.9
Xiaomi
Wispeed
UrbanGlide

# ride | 1.5
Ninebot, segway
Niu
Kukirin, kugoo
Smartgyro
Inmotion

# ride | 4.5
Dualtron
Kaabo
Vsett

# baby | 1.05
Chicco
Bébé Confort
Graco
Kinderkraft
Hauck
Béaba
Badabulle
Babymoov
Nania
~Joie
Lionelo

# baby | 1.6
Maxi-Cosi
Philips Avent, avent
Thule
Britax Römer, britax, romer
Peg Perego
Inglesina
Ergobaby
Recaro
Medela

# baby | 2.8
Cybex
Babyzen
Bugaboo
Stokke
BabyBjörn
Joolz
Nuna
Doona
UPPAbaby

# music | 0.75
Harley Benton
Stagg
Casio
Behringer
Alesis

# music | 1.25
Yamaha
Squier
Epiphone
Ibanez
Cort
Lâg
~Boss
Akai
Arturia
Marshall
Vox
~Jupiter
~Pearl
Tama
Hohner
Pleyel

# music | 2
~Roland
Korg
Kawai
Takamine
Gretsch
Schecter
Alhambra
Buffet Crampon
Native Instruments

# music | 3.6
Fender
PRS
Selmer
Moog
Elektron

# music | 8 | faked
Gibson
~Martin
~Taylor
Rickenbacker
~Nord
Music Man
Steinway

# sport | 0.95
Decathlon
Domyos
Quechua
Wedze
Itiwit
Artengo
Kuikma
Inesis
Fouganza

# sport | 1.5
Rossignol
Salomon
Atomic
Dynastar
~Head
~Burton
Völkl
Babolat
~Wilson
Bullpadel
Kettler
ProForm
Cornilleau
Tacx
~Elite
Coleman

# sport | 2.8
NordicTrack
Wahoo
Callaway
TaylorMade
Titleist
Black Crows
MSR

# sport | 5.5
Concept2
WaterRower
Technogym
Bonzini
~Peloton

# motor | 1.4
Michelin
Continental
Pirelli
Bridgestone
Goodyear
~Shark
HJC
~Scorpion
Ixon
Furygan
Bering
Givi
Shad
Nolan

# motor | 1.9
Thule
Dainese
Alpinestars
AGV

# motor | 3.5
Shoei
Arai
Schuberth
Akrapovic

# cycle | 2.5
Thule

# toy | 1
Lego
Playmobil
VTech
Fisher-Price
Smoby
Janod
Djeco
Ravensburger
Hasbro
Mattel
Nerf
Corolle
Schleich
Asmodee
Haba
Moulin Roty
Pokémon

# media | 1
Gallimard
Hachette
Larousse
Flammarion
Albin Michel
Glénat
Dargaud
Dupuis
Casterman
Marabout
Plon
Robert Laffont

# media | 5
La Pléiade, pléiade
Taschen

# home | 1.8
Dior
Chanel
Guerlain
Diptyque
Tupperware
`;
