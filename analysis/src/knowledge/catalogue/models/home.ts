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
Fjällbo | 2017 | 129 | 60
Vittsjö | 2012 | 79 | 35

# IKEA | chest-of-drawers | famous
Malm | 2002 | 129 | 55
Hemnes | 2005 | 249 | 110
Nordli | 2014 | 249 | 110
Kullen | 2010 | 70 | 32
Brimnes | 2010 | 129 | 55
IKEA + Alex | 2006 | 89 | 48
Koppang | 2016 | 129 | 58
Songesand | 2018 | 149 | 65
IKEA + {Rast/Tarva} | 2010 | 79 | 35

# IKEA | bed
Malm | 2002 | 279 | 115
Hemnes | 2005 | 399 | 180
Brimnes | 2010 | 329 | 145
Kura | 2000 | 199 | 85
Slattum | 2019 | 169 | 75
Songesand | 2018 | 229 | 100
{Neiden/Tarva} | 2015 | 119 | 50
Nordli | 2016 | 499 | 220
{Utåker/Släkt} | 2017 | 249 | 110
{Minnen/Busunge/Sundvik} | 2012 | 149 | 60
Mandal | 2010 | 449 | 170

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
Lisabo | 2015 | 179 | 85
Melltorp | 2010 | 69 | 28
Bjursta | 2008 | 199 | 70
Mörbylånga | 2016 | 699 | 350
Skogsta | 2015 | 499 | 250
Stornäs | 2010 | 399 | 150

# IKEA | display-cabinet
*Detolf | 2000 | 79 | 50
*Milsbo | 2018 | 229 | 130
*Fabrikör | 2013 | 199 | 110
Hemnes | 2008 | 349 | 150

# IKEA | sofa | famous
Ektorp | 1998 | 499 | 140
Kivik | 2010 | 699 | 250
Friheten | 2013 | 549 | 220
Klippan | 1980 | 299 | 80
Söderhamn | 2012 | 849 | 370
Vimle | 2017 | 799 | 330
Landskrona | 2014 | 799 | 300
Karlstad | 2007 | 549 | 140
Norsborg | 2016 | 699 | 230
Grönlid | 2018 | 799 | 300
Vallentuna | 2016 | 1100 | 380
Jättebo | 2022 | 1500 | 750
Lycksele | 2005 | 279 | 95
Nyhamn, beddinge | 2010 | 349 | 110
Holmsund | 2016 | 699 | 260
Äpplaryd | 2021 | 999 | 470

# IKEA | armchair | famous
Poäng | 1976 | 99 | 38
Strandmon | 2012 | 249 | 115

# Ligne Roset | sofa | famous faked collectable
Togo | 1973 | 4500 | 2300
Ploum | 2011 | 5800 | 2700

# Roche Bobois | sofa | faked collectable
*Mah Jong | 1971 | 12000 | 5500
Bubble | 2014 | 6000 | 3700

# Ligne Roset | armchair | faked collectable
Togo | 1973 | 2400 | 1250

# Herman Miller | office-chair | famous
Aeron | 1994 | 1700 | 560
Embody | 2008 | 1900 | 900
Mirra [2] | 2003 | 1100 | 350
Sayl | 2010 | 750 | 300
Herman Miller Cosm | 2018 | 1500 | 700

# Steelcase | office-chair
Leap | 1999 | 1100 | 290
Gesture | 2013 | 1300 | 480
Please | 1998 | 950 | 190

# Vitra | armchair | faked collectable
[Eames] Lounge Chair | 1956 | 9000 | 4800

# Knoll | armchair | faked collectable
Barcelona | 1929 | 7500 | 2800
Wassily | 1925 | 2800 | 1000

# Cassina | armchair | faked collectable
{LC2/LC3} | 1928 | 5500 | 2200
LC4 | 1928 | 5000 | 2100

# Vitra | chair | faked collectable
[Eames] {DSW/DSR/DAW} | 1950 | 480 | 220
Panton | 1967 | 340 | 170

# Kartell | chair | faked
*Louis Ghost | 2002 | 350 | 140
Masters | 2010 | 230 | 110

# Fermob | chair
Luxembourg | 2004 | 230 | 115
Bistro | 1990 | 75 | 35

# Tolix | chair | faked
Chaise A | 1934 | 280 | 85

# Kartell | lamp
*Bourgie | 2004 | 350 | 160

# Martinelli Luce | lamp | faked
*Pipistrello | 1965 | 1100 | 560

# Artemide | lamp | famous
Tolomeo | 1987 | 350 | 150
{Nessino/Nesso} | 1967 | 220 | 135
Tizio | 1972 | 450 | 180

# Flos | floor-lamp | faked
Arco | 1962 | 2400 | 1200

# Makita | drill | famous faked
DDF484 | 2016 | 300 | 150
DDF482 | 2015 | 220 | 100
DDF485 | 2018 | 230 | 110
DHP484 | 2016 | 320 | 155
DHP482 | 2015 | 230 | 105
DHP481 | 2014 | 420 | 190
DTD153 | 2016 | 200 | 100
{DDF453/DHP453} | 2012 | 180 | 85
{DDF487/DHP487/DHP485} | 2020 | 240 | 115
{DHP486/DDF486} | 2021 | 400 | 200
{DTW300/DTW285/DTW1002} | 2019 | 330 | 170
DF333 | 2019 | 140 | 70

# Makita | hammer-drill
DHR242, dhr 243 | 2014 | 400 | 200
HR2470 | 2008 | 160 | 75

# DeWalt | drill | famous faked
DCD796 | 2016 | 260 | 120
DCD791 | 2016 | 240 | 115
DCD996 | 2016 | 380 | 170
DCF887 | 2016 | 220 | 100

# Milwaukee | drill | faked
~M18 | 2020 | 380 | 190
~M12 | 2020 | 230 | 120

# Bosch | hammer-drill
GBH 2-26 | 2005 | 200 | 90
GBH 2-28 | 2016 | 260 | 125
PBH 2100 | 2010 | 95 | 45

# Festool | circular-saw
TS 55 | 2012 | 650 | 380

# Makita | circular-saw | famous
{DHS680/DSS610} | 2015 | 260 | 140
SP6000 | 2010 | 450 | 270

# Festool | sander
Rotex, ro 150 | 2010 | 750 | 400
ETS [EC] {150/125} | 2015 | 520 | 290
Planex | 2015 | 1400 | 750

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
MS {162/171/172/182} | 2020 | 299 | 175
MS {201/193/194} | 2015 | 799 | 420
MS {230/231/250} | 2008 | 529 | 240
MS {271/291} | 2012 | 799 | 400
MS {362/400/462} | 2016 | 1400 | 760
MS {500i/661} | 2019 | 1900 | 1150
GTA 26 | 2020 | 169 | 105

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
{Q 1200/Q 1000/Q 1400} | 2015 | 329 | 140
{Q 2200/Q 2000/Q 3200} | 2015 | 499 | 220
Performer | 2015 | 549 | 260
Traveler | 2021 | 499 | 280
Smokey Joe | 2005 | 99 | 45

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
Talos [S] | 2020 | 650 | 270
Cybex Coya | 2023 | 550 | 340
Beezy, orfeo | 2021 | 350 | 180

# Bugaboo | pram
Cameleon [3] | 2012 | 1000 | 170
Bee [5/6] | 2017 | 750 | 200
Donkey | 2017 | 1600 | 560
Butterfly | 2022 | 470 | 270
Dragonfly | 2023 | 900 | 540
Fox 5 | 2023 | 1300 | 720
Fox [3/2] | 2018 | 1200 | 430

# Stokke | pram
*Xplory | 2015 | 1100 | 250

# Joolz | pram
Aer [Plus] | 2020 | 449 | 250
{Day/Geo/Hub} | 2019 | 1100 | 340

# Thule | pram
*Urban Glide | 2018 | 700 | 340

# Doona | pram
Doona [Plus] | 2016 | 499 | 260

# Joie | pram
Litetrax | 2018 | 220 | 85
Pact | 2018 | 160 | 70

# Cybex | child-car-seat
*Sirona | 2019 | 450 | 160
Cloud [Z/T] | 2019 | 270 | 110
Pallas | 2020 | 250 | 105
Aton | 2016 | 160 | 50
Solution | 2018 | 170 | 68

# Stokke | high-chair
*Tripp Trapp | 1972 | 239 | 125
Steps | 2014 | 280 | 135
Clikk | 2019 | 170 | 85

# Cybex | high-chair
*Lemo | 2019 | 300 | 150

# Chicco | high-chair
Polly | 2015 | 150 | 42

# IKEA | high-chair
*Antilop | 2000 | 20 | 10

# BabyBjörn | baby-bouncer
Bliss, balance, transat | 2016 | 210 | 90

# Chicco | cot
*Next2Me | 2015 | 199 | 75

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

# IKEA | standing-desk | famous
Trotten, skarsta | 2018 | 249 | 125
Idåsen | 2018 | 599 | 290
Bekant + {assis-debout/sit stand} | 2014 | 599 | 220

# IKEA | storage-unit | famous
Råskog | 2012 | 45 | 22
Helmer | 2005 | 49 | 22
Havsta | 2018 | 299 | 140

# IKEA | shoe-cabinet
Hemnes | 2008 | 129 | 58
*Trones | 2005 | 35 | 17
{Bissa/Ställ} | 2010 | 69 | 32

# Knoll | table | faked collectable
{Tulip/tulipe/Saarinen} | 1957 | 7000 | 3200

# IKEA | cot | famous
Sundvik | 2012 | 149 | 60
Sniglar | 2005 | 69 | 30

# Stokke | cot
*Sleepi | 2005 | 750 | 260

# Bébé Confort | child-car-seat
Pebble | 2015 | 199 | 48
AxissFix | 2016 | 399 | 110

# Joie | child-car-seat
[i-]Spin 360 | 2018 | 249 | 110

# Britax Römer | child-car-seat
*Dualfix | 2018 | 450 | 150
*Kidfix | 2018 | 230 | 80

# Maxi-Cosi | child-car-seat
Pebble [360/Pro] | 2020 | 249 | 85
{Mica/Pearl} | 2020 | 399 | 160
CabrioFix | 2015 | 149 | 42

# Stihl | brush-cutter
FS 55 | 2005 | 329 | 165

# Stihl | hedge-trimmer
HS 45 | 2005 | 349 | 180
HSA {56/45/50} | 2018 | 249 | 130
{BG 86/BG 56/SH 86} | 2010 | 379 | 190

# Honda | lawn-mower
~Izy, hrg | 2015 | 699 | 300
~HRX | 2015 | 1300 | 560

# Dolphin | pool-robot
{E10/E20/E25} | 2018 | 699 | 300
{S200/S300/E35} | 2018 | 1099 | 480

# Hilti | hammer-drill
TE 30 | 2015 | 1000 | 360

# Makita | angle-grinder | famous faked
{DGA504/DGA506/DGA513/DGA452} | 2016 | 200 | 105

# Festool | mitre-saw
*Kapex | 2015 | 1400 | 830

# Bosch | mitre-saw
{GTS 10/GTS 635} | 2015 | 650 | 360
{GCM 8/GCM 12} | 2015 | 600 | 330
{PCM 8/PTS 10} | 2015 | 280 | 140

# Festool | workshop-vacuum
{CTL/CTM} | 2015 | 700 | 390

# Festool | planer
Domino | 2010 | 1100 | 720
OF {1010/1400} | 2010 | 700 | 420
`;
