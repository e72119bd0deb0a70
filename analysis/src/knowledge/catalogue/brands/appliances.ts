/**
 * Model-labelled, January 2027.
 * `# sectors | price against an unbranded item | traits`, then `name, aliases`.
 */
export const APPLIANCE_BRANDS = `
# white | 0.8
Beko
~Candy
Indesit
Proline
Listo
~Far
Valberg
High One
Continental Edison
Oceanic
Essentiel B
Vedette
Faure
Laden
Selecline
Qilive
Aya
Saba
~Schneider
Bellavita
Telefunken
Curtiss
Frigelux
Comfee
Midea
Amica
Bomann
Ignis
CHiQ
Moulinex
Severin

# white | 1.05
Whirlpool
Brandt
Electrolux
Hotpoint, ariston
Haier
Hisense
~Sauter
Rosières
Hoover
Zanussi
Arthur Martin
Gorenje
Daewoo
Sharp
Fagor
Scholtès
Thomson
Bauknecht
Panasonic
Grundig
IKEA
TCL
Teka

# white | 1.35
Bosch
Siemens
Samsung
LG
AEG
De Dietrich
Neff

# white | 2.2
Miele
Liebherr
Smeg
Asko

# white | 4.5
Gaggenau
~Falcon
V-Zug
Bertazzoni
Ilve
~Aga
Sub-Zero

# kitchen care | 0.7
Silvercrest
Severin
Techwood
Proline
Listo
Tristar
Cecotec
Klarstein
H.Koenig
Livoo

# kitchen care | 1.05
Russell Hobbs

# kitchen | 1.15
Melitta
Nespresso
Nutribullet
SodaStream
Cosori
WMF
Xiaomi
Bialetti
Ariete
Morphy Richards
Bodum
Béaba

# kitchen | 1.6
De'Longhi
Kenwood
Saeco
Cuisinart
~Ninja

# kitchen | 3
Magimix
KitchenAid
~Jura
Vorwerk, thermomix
Siemens
Nivona
Miele
Ankarsrum
Robot-Coupe
Bamix
Berkel

# kitchen | 5.5
Smeg
~Sage, breville

# kitchen | 0.7
Lidl
~Princess
Domo
Bestron
Kitchencook
Ambiano
Quigg
Senya
Siméo
Aigostar
Essentiel B
Mandine

# kitchen | 1.3
Moulinex
Seb
Tefal
Krups
Philips
Bosch
Lagrange
Braun
Riviera & Bar
Panasonic

# care | 1.15
BaByliss
Remington
~Singer
Oral-B
Hoover
Brother
Bissell
iRobot, roomba
Ecovacs
Tefal
Black & Decker
Levoit
Beurer
Eufy
Neato
~Vax
AEG
Revlon
Wahl
Panasonic
~Toyota
~Sauter
Whirlpool
Nilfisk
Zibro
Qlima
Olimpia Splendid
Omron
Terraillon
Trotec
Midea

# care | 1.4
Rowenta
Philips
Bosch
Braun
De'Longhi
Calor
Polti
Electrolux
Xiaomi
Atlantic
Thermor
Noirot
Acova
Kärcher

# care | 2
Miele
~Shark
Roborock
Dreame
Tineco
Samsung
L'Oréal
Pfaff
Elna
Daikin
Campa
Husqvarna
Narwal
Withings
Foreo
~Mitsubishi
Numatic
Blueair
Duux
Meaco

# care | 3.2 | faked
Dyson
ghd

# care | 6
Vorwerk
`;
