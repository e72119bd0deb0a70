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
~Casa
Atmosphera
Jysk
Vidaxl
Songmics
Vasagle
Homcom
Luminarc
Arcopal
Duralex
Cristal d'Arques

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
Zara Home
H&M Home
Miliboo
Sklum
Kave Home
Westwing
Vertbaudet
Sauthon
Monsieur Meuble
Mobilier de France
Camif
Hypnia
~Simba
Eve Sleep
Pyrex
Tefal
Seb
Emile Henry
Guy Degrenne, degrenne
Laguiole
Opinel
Lagostina
WMF
Brabantia
Descamps
Linvosges
John Lewis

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
Bobochic
Château d'Ax
Interior's
~Grange
West Elm
NV Gallery
The Socialite Family
Red Edition
Himolla
Zwilling
Wüsthof
Yves Delorme
Iittala
Riedel
Sarreguemines
Longwy
Vallauris
Wedgwood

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
Ethnicraft
Ercol
G Plan
Ferm Living
Normann Copenhagen
&Tradition, and tradition
String Furniture
Magis
Pedrali
Haworth
Humanscale
Caravane Paris
Tiptoe
Fatboy
Anglepoise
Foscarini
Tom Dixon
Petite Friture
DCW, lampe gras
~Airborne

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
Minotti
Poltrona Frau
De Sede
Carl Hansen
Artifort
Gubi
Moroso
Flexform
Pierre Chapo
Guillerme et Chambron
Charlotte Perriand
Pierre Paulin
Oluce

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
Cristal Saint-Louis
~Gallé
Puiforcat
Hermès
Meissen

# tool garden | 0.75
Parkside
~Dexter
Mac Allister
Black & Decker
Einhell
Skil
Scheppach
Sterwins
Intex
Bestway
Ferrex
Powerplus
Feider
Silverline
Vevor
Florabest
Gardenline
Greatland
~Hyundai
Redstone
Magnusson

# tool garden | 1.1
Bosch

# tool garden | 1.2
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
Greenworks
Flymo
Al-Ko
~Alpina
Mountfield
MTD
Oleo-Mac
Fiskars
Wolfcraft
Hespéride
Keter
Grosfillex
Char-Broil
Wagner
Mecafer
Michelin
Peugeot
~Triton
Proxxon
KS Tools
Grohe
Hansgrohe
Jacob Delafon
Legrand
Hager
~Schneider
Somfy
Centaure
Hailo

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
~Flex
Würth
Knipex
Wera
Bahco
Rubi
GYS
Paslode
Senco
Virax
Rothenberger
Stabila
Leica
Mirka
SDMO
Honda
Stihl
Tubesca
Kity
Lurem
Victron

# tool | 6
Festool
Hilti
Mafell
Snap-on
Lamello
Felder

# garden | 2.5
Stihl
Husqvarna
Honda
Outils Wolf
Weber
Zodiac
John Deere
Kubota
Fermob
~Echo
~Ego
~Viking
~Toro
Iseki
Pellenc
Napoleon Grills
Broil King
Forge Adour
Le Marquier
Eno
Hayward
Maytronics

# garden | 1.5
Pubert
Staub
Lafuma
Kettler
Makita

# cycle | 0.9
Decathlon
B'Twin
Peugeot
Gitane
Motobécane
Wayscral
Topbike
~MBK
~Mercier
~Raleigh
Micmo
Scrapper
Go Sport
Moma Bikes
Hitway
Ancheer
Neomouv
Essentiel B
Velair
Eovolt

# cycle | 1.05
Rockrider
Nakamura
Triban
Elops
~Riverside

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
~Felt
~Marin
~Norco
~Radon
Bergamont
~Stevens
Fuji Bikes
~Genesis
Ribble
Boardman
Whyte
Megamo
BH Bikes
Massi
~Matra
Batavus
Koga
~Sparta
Flyer Bikes
Fiido
Tenways
~Angell
Voltaire Bikes
~Gaya
Dahon
~Liv
GT Bikes
Vitus
Origine Cycles, origine axxome
Cinelli
Mavic
DT Swiss
Fulcrum
Campagnolo
RockShox
Ortlieb
Rapha
Assos
Castelli
Hamax
Croozer
Burley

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
YT Industries
Propain
Nukeproof
Rocky Mountain
Transition Bikes
Surly
De Rosa
Argon 18
Stromer
Urban Arrow
Douze Cycles
Zipp
Roval
Enve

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
Pure Electric, pure air
Navee
E-Twow
~Speedway

# ride | 4.5
Dualtron
Kaabo
Vsett

# baby | 1.05
Graco
Hauck
Badabulle
Nania
Lionelo
Safety 1st
Tigex
Babybus
~Looping
~Aubert
Sauthon
Tommee Tippee
~Mam
Nuk
Tiny Love
Fisher-Price
Vertbaudet
~Jané
Cosatto

# baby | 1.3
Chicco
Bébé Confort
~Joie
Babymoov
Béaba
Kinderkraft
Renolux
Red Castle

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
Quinny
Maclaren
Mountain Buggy
Baby Jogger
Easywalker
Silver Cross
Mamas & Papas
BeSafe
Axkid
Manduca
~Boba
Love Radius
Néobulle
Tula
Elvie
Momcozy
Owlet
Nanit
AeroMoov
Childhome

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
4moms
Charlie Crane
Artipoppe
Leander
iCandy
Nobodinoz

# music | 0.75
Harley Benton
Stagg
Casio
Behringer
Alesis
Thomann
Gear4music
Eagletone
Startone
Shiver
~Valencia
~Millenium
M-Audio
Mooer
Joyo
Nux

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
~Jackson
ESP LTD, ltd
~Sire
Tanglewood
Sigma Guitars
~Cordoba
Line 6
Blackstar
Laney
Peavey
Mapex
Sonor
Zildjian
Sabian
Paiste
Meinl
Novation
TC Electronic
MXR
Electro-Harmonix
Digitech
~Rameau
Gaveau
Samick
Young Chang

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
~Seagull
~Guild
~Godin
Charvel
G&L
Ampeg
Markbass
~Ludwig
Schimmel
Petrof
Yanagisawa
~Bach
Teenage Engineering

# music | 3.6
Fender
PRS
Selmer
Moog
Elektron
Strymon
Mesa Boogie
Kemper
Duesenberg
Furch
Sequential
Cavagnolo
Maugein

# music | 8 | faked
Gibson
~Martin
~Taylor
Rickenbacker
~Nord
Music Man
Steinway
Bechstein
Bösendorfer
Lowden
Suhr

# sport | 0.95
Decathlon
Quechua
Wedze
Artengo
Kuikma
Inesis
Fouganza
Olaian
Tribord
Subea
Oxelo
Caperlan
Corength
Kipsta
Pongori
Crivit
Intex
Bestway
Care Fitness
Moovyoo
Sportstech
Citysports

# sport | 1.15
Domyos
Itiwit
Forclaz
Simond

# sport | 1.5
~Head
Babolat
~Wilson
Bullpadel
Tacx
~Elite
Coleman
~Fischer
~Elan
Nordica
~Blizzard
K2 Sports
~Lange
Tecnica
Nitro Snowboards
Nidecker
~Scott
Yonex
Tecnifibre
Nox
Siux
Adidas
Nike
~Giro
Bollé
Julbo
Abus
Uvex
~Met
Petzl
Beal
Black Diamond
~Millet
Lafuma
Vango
Outwell
Campingaz
Aqua Marina
Sevylor
Bic Sport
Rip Curl
O'Neill
Quiksilver
Cressi
~Mares
Beuchat
Aqualung
Shimano
Daiwa
Rollerblade
Powerslide
Globber
BH Fitness
Schwinn
Reebok
Gorilla Sports
WalkingPad
Obut
Mizuno
Srixon
~Cobra
Wintec
Sponeta
Garlando

# sport | 1.85
~Burton
Rossignol
Salomon
Atomic
Völkl
Dynastar
Kettler
ProForm

# sport | 2.8
NordicTrack
Wahoo
Callaway
TaylorMade
Titleist
Black Crows
MSR
~Ping
Scotty Cameron
~Faction
~Armada
Zag Skis
Lib Tech
Jones Snowboards
Kask
~Poc
Oakley
Samshield
Therm-a-Rest
Sea to Summit
Big Agnes
Vaude
The North Face
Red Paddle
Fanatic
Starboard
Gumotex
Scubapro
Suunto
Horizon Fitness
Bowflex
~Rogue
~Berg
René Pierre

# sport | 5.5
Concept2
WaterRower
Technogym
Bonzini
~Peloton
Life Fitness
Wattbike
Hilleberg
Nohrd
Assault Fitness
Valandré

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
Hankook
Dunlop
Nokian
Kleber
Uniroyal
Vredestein
Falken
Yokohama
LS2
Airoh
Caberg
~Roof
~Bell
Segura
Rev'it
Helstons
Bosch
Valeo
Brembo
Westfalia
Norauto
Mottez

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
Öhlins
BBS
Recaro
Touratech
Termignoni
Yoshimura
SC Project
Milltek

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
Vilac
~Brio
Hape
Clementoni
Lilliputiens
Little Dutch
Oxybul
Bruder
Siku
Bandai
Banpresto
KidKraft
Chicco

# toy | 2.8
Jellycat
Steiff
Maileg
Grimm's
Jouef
Märklin
Hornby
Roco
Scalextric
Tamiya
Kyosho
Ottomobile
AutoArt
Pop Mart, labubu
Magna-Tiles
Connetix
American Girl
Monster High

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
