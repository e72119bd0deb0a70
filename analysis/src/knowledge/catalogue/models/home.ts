/**
 * Model-labelled, January 2027.
 * `# brand | kind | traits`, then `name, aliases | release | new price | used price | size`.
 */
export const HOME_MODELS = `
# IKEA | shelf | famous
Kallax, expedit | 2014 | 75 | 35
Billy | 1979 | 60 | 28
Ivar | 1970 | 90 | 42
Eket | 2017 | 35 | 18
Trofast | 2000 | 75 | 38

# IKEA | chest-of-drawers | famous
Malm | 2002 | 129 | 55
Hemnes | 2005 | 249 | 110
Nordli | 2014 | 249 | 110
Kullen | 2010 | 70 | 32
Brimnes | 2010 | 129 | 55
IKEA + Alex | 2006 | 89 | 48

# IKEA | bed
Malm | 2002 | 279 | 115
Hemnes | 2005 | 399 | 180
Brimnes | 2010 | 329 | 145
Kura | 2000 | 199 | 85
Slattum | 2019 | 169 | 75

# IKEA | wardrobe
*Pax | 1995 | 450 | 170
Brimnes | 2010 | 199 | 85
*Platsa | 2017 | 300 | 125

# IKEA | desk
*Micke | 2010 | 89 | 38
*Bekant | 2014 | 279 | 100
Malm | 2005 | 179 | 75
*Linnmon, lagkapten | 2013 | 55 | 25

# IKEA | tv-unit
*Bestå | 2007 | 199 | 75
Hemnes | 2008 | 249 | 95

# IKEA | coffee-table
Lack | 1979 | 25 | 12

# IKEA | dining-table | famous
Norden | 2000 | 279 | 110
Ekedalen | 2017 | 299 | 135
Ingatorp | 2012 | 379 | 160

# IKEA | display-cabinet
*Detolf | 2000 | 79 | 50

# IKEA | sofa | famous
Ektorp | 1998 | 499 | 140
Kivik | 2010 | 699 | 250
Friheten | 2013 | 549 | 220
Klippan | 1980 | 299 | 80
Söderhamn | 2012 | 849 | 370
Vimle | 2017 | 799 | 330
Landskrona | 2014 | 799 | 300

# IKEA | armchair | famous
Poäng | 1976 | 99 | 38
Strandmon | 2012 | 249 | 115

# Ligne Roset | sofa | famous faked collectable
Togo | 1973 | 4500 | 2300
Ploum | 2011 | 5800 | 2700

# Ligne Roset | armchair | faked collectable
Togo | 1973 | 2400 | 1250

# Herman Miller | office-chair | famous
Aeron | 1994 | 1700 | 560
Embody | 2008 | 1900 | 900
Mirra [2] | 2003 | 1100 | 350

# Steelcase | office-chair
Leap | 1999 | 1100 | 290
Gesture | 2013 | 1300 | 480
Please | 1998 | 950 | 190

# Vitra | armchair | faked collectable
[Eames] Lounge Chair | 1956 | 9000 | 4800

# Vitra | chair | faked collectable
[Eames] {DSW/DSR/DAW} | 1950 | 480 | 220
Panton | 1967 | 340 | 170

# Kartell | chair | faked
*Louis Ghost | 2002 | 350 | 140
Masters | 2010 | 230 | 110

# Kartell | lamp
*Bourgie | 2004 | 350 | 160

# Martinelli Luce | lamp | faked
*Pipistrello | 1965 | 1100 | 560

# Makita | drill | famous faked
DDF484 | 2016 | 300 | 150
DDF482 | 2015 | 220 | 100
DDF485 | 2018 | 230 | 110
DHP484 | 2016 | 320 | 155
DHP482 | 2015 | 230 | 105
DHP481 | 2014 | 420 | 190
DTD153 | 2016 | 200 | 100

# Makita | hammer-drill
DHR242, dhr 243 | 2014 | 400 | 200
HR2470 | 2008 | 160 | 75

# DeWalt | drill | famous faked
DCD796 | 2016 | 260 | 120
DCD791 | 2016 | 240 | 115
DCD996 | 2016 | 380 | 170
DCF887 | 2016 | 220 | 100

# Bosch | hammer-drill
GBH 2-26 | 2005 | 200 | 90
GBH 2-28 | 2016 | 260 | 125
PBH 2100 | 2010 | 95 | 45

# Festool | circular-saw
TS 55 | 2012 | 650 | 380

# Festool | sander
Rotex, ro 150 | 2010 | 750 | 400

# Kärcher | pressure-washer
K2 | 2015 | 99 | 45
K3 | 2015 | 159 | 72
K4 | 2015 | 249 | 115
K5 | 2015 | 359 | 170
K7 | 2015 | 549 | 270

# Stihl | chainsaw | faked
MS 170 | 2005 | 229 | 135
MS 180 | 2005 | 329 | 175
MS 181 | 2008 | 379 | 200
MS 211 | 2009 | 479 | 250
MS 251 | 2012 | 679 | 350
MS 261 | 2010 | 1099 | 580

# Husqvarna | robot-mower
*Automower | 2018 | 1500 | 600
[Automower] 305 | 2020 | 1199 | 500
[Automower] 315[X] | 2018 | 1899 | 750
[Automower] 430X | 2018 | 2999 | 1200
[Automower] 450X | 2018 | 4499 | 1700

# Worx | robot-mower
*Landroid | 2019 | 799 | 320

# Gardena | robot-mower
*Sileno | 2019 | 799 | 350

# Weber | barbecue
Spirit | 2018 | 699 | 290
Genesis | 2017 | 1299 | 500
Master-Touch | 2015 | 349 | 165
Kettle, weber + charbon | 2010 | 199 | 90

# Babyzen | pram | famous
Yoyo [Plus] | 2012 | 420 | 170
Yoyo 2 | 2020 | 470 | 230
Yoyo 3 | 2024 | 499 | 320

# Cybex | pram | famous
Priam | 2019 | 1200 | 450
Cybex Mios | 2019 | 900 | 350
Balios [S] | 2020 | 500 | 210
Libelle | 2021 | 280 | 150
Melio | 2020 | 450 | 200
Eezy [S] | 2019 | 330 | 140
Gazelle S | 2020 | 800 | 400

# Bugaboo | pram
Cameleon [3] | 2012 | 1000 | 170
Fox [3/2/5] | 2018 | 1200 | 430
Bee [5/6] | 2017 | 750 | 200
Donkey | 2017 | 1600 | 560
Butterfly | 2022 | 470 | 270

# Stokke | pram
*Xplory | 2015 | 1100 | 250

# Cybex | child-car-seat
*Sirona | 2019 | 450 | 160
Cloud [Z/T] | 2019 | 270 | 110
Pallas | 2020 | 250 | 105
Aton | 2016 | 160 | 50
Solution | 2018 | 170 | 68

# Stokke | high-chair
*Tripp Trapp | 1972 | 239 | 125

# BabyBjörn | baby-bouncer
Bliss, balance, transat | 2016 | 210 | 90

# Chicco | cot
*Next2Me | 2015 | 199 | 75

# Béaba | bottle-warmer
*Babycook | 2015 | 139 | 42

# IKEA | office-chair
Markus | 2007 | 179 | 70

# IKEA | bedside-table
Hemnes | 2008 | 79 | 35
Malm | 2005 | 59 | 25

# IKEA | dressing-table
Malm | 2010 | 119 | 60

# IKEA | wardrobe
Hemnes | 2008 | 399 | 170

# IKEA | sideboard
Hemnes | 2008 | 399 | 170

# IKEA | bunk-bed | famous
Småstad, stuva | 2015 | 499 | 190

# IKEA | cot | famous
Sundvik | 2012 | 149 | 60
Sniglar | 2005 | 69 | 30

# Bébé Confort | child-car-seat
Pebble | 2015 | 199 | 48
AxissFix | 2016 | 399 | 110

# Joie | child-car-seat
[i-]Spin 360 | 2018 | 249 | 110

# Stihl | brush-cutter
FS 55 | 2005 | 329 | 165

# Hilti | hammer-drill
TE 30 | 2015 | 1000 | 360
`;
