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
EuroCave

# white | 4.5
Gaggenau
Lacanche
~Falcon
La Cornue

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
Russell Hobbs

# kitchen | 1.15
Moulinex
Seb
Tefal
Krups
Philips
Bosch
Lagrange
Melitta
Braun
Riviera & Bar
Nespresso
Nutribullet
SodaStream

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
Kuvings
Hurom
Gaggia

# kitchen | 5.5
Smeg
~Sage, breville
Vitamix
Lelit
Rancilio
Dualit

# care | 1.15
Rowenta
Calor
BaByliss
Remington
~Singer
Oral-B
Philips
Bosch
Braun
Hoover
Electrolux
Brother
De'Longhi
Xiaomi
Bissell
Polti
iRobot, roomba
Ecovacs

# care | 2
Miele
~Shark
Roborock
Dreame
Tineco
Samsung
Atlantic
Thermor
L'Oréal
Kärcher
Janome
Pfaff
Elna
Daikin

# care | 3.2 | faked
Dyson
ghd

# care | 6
Vorwerk
Bernina
Laurastar
`;
