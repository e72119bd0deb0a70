/**
 * Model-labelled, January 2027.
 * `# brand | kind | traits`, then `name, aliases | release | new price | used price | size`.
 */
export const LEISURE_MODELS = `
# Rockrider | mountain-bike
ST 100 | 2019 | 259 | 120
ST 120 | 2020 | 329 | 165
[ST] 520 | 2018 | 379 | 165
[ST] 530 | 2019 | 449 | 220
[ST] 540 | 2019 | 549 | 250
340 | 2014 | 220 | 90
XC 500 | 2019 | 1200 | 580
[ST] 900 | 2019 | 799 | 360
ST 50 | 2020 | 199 | 95
{5.1/5.2/5.3} | 2010 | 300 | 100
{6.3/6.4/8.1} | 2010 | 650 | 210
Expl {500/520/540} | 2023 | 549 | 310
AM {100/Fifty} | 2020 | 1500 | 750
XC {100/120} | 2020 | 899 | 450
XC 900 | 2020 | 1999 | 1000

# Rockrider | electric-mountain-bike
E-ST 100 | 2019 | 999 | 520
E-ST 500 | 2019 | 1299 | 680
E-ST 900 | 2020 | 1899 | 950
E-ST 520 | 2020 | 1599 | 800
E-Expl {500/520/700} | 2023 | 2199 | 1350

# Triban | road-bike
[RC] 100 | 2018 | 299 | 160
RC 120 | 2019 | 499 | 270
[RC] 500 | 2019 | 749 | 380
[RC] 520 | 2019 | 949 | 500

# Van Rysel | road-bike
EDR | 2020 | 1800 | 950
NCR | 2023 | 2000 | 1350
RCR | 2024 | 4500 | 3100

# Riverside | city-bike
Riverside {120/100} | 2018 | 279 | 125
Riverside 500 | 2018 | 399 | 190

# Riverside | electric-bike
Riverside {500/520/540} E | 2020 | 1299 | 640

# Elops | city-bike
Elops {120/100} | 2018 | 259 | 120
Elops {520/500/540} | 2018 | 369 | 175

# B'Twin | city-bike
Original | 2014 | 250 | 95

# Trek | city-bike
FX | 2020 | 750 | 340

# Specialized | city-bike
*Sirrus | 2020 | 850 | 390

# Elops | electric-bike
Elops {120/500} E | 2020 | 849 | 430
Elops {920/900/940} E | 2019 | 1399 | 640

# Brompton | folding-bike
Brompton [C Line] | 2005 | 1750 | 1100
Brompton + {Electric/électrique} | 2019 | 3500 | 2000
[Brompton] P Line | 2022 | 2900 | 1950

# B'Twin | folding-bike
Tilt [120/500/100] | 2018 | 329 | 160
Tilt 500 {E/électrique} | 2019 | 899 | 420

# Moustache | electric-bike
Samedi [28/27] | 2020 | 3100 | 1450
Lundi [27/26] | 2020 | 3000 | 1350
Friday | 2020 | 3600 | 1600

# Cowboy | electric-bike
Cowboy 3 | 2020 | 2290 | 780
Cowboy 4 | 2021 | 2790 | 1250

# VanMoof | electric-bike
S3 | 2020 | 2198 | 650

# Nakamura | electric-bike
[E-]Crossover | 2022 | 1499 | 780
E-City | 2021 | 999 | 480

# Specialized | electric-bike
[Turbo] {Vado/Como} | 2021 | 4000 | 1900

# Trek | mountain-bike
*Marlin | 2021 | 750 | 380
*Fuel EX | 2020 | 3500 | 1550
*X-Caliber, roscoe | 2020 | 1400 | 680
{Slash/Remedy} | 2020 | 4500 | 1900
*Procaliber | 2021 | 2500 | 1300

# Trek | road-bike | famous
Domane | 2021 | 2800 | 1350
Émonda | 2021 | 3300 | 1650
Madone | 2020 | 6000 | 2600

# Specialized | road-bike
Allez | 2020 | 1200 | 600
*Tarmac | 2020 | 5000 | 2400
Roubaix | 2019 | 3300 | 1400
*Diverge | 2021 | 2600 | 1350
S-Works + [Tarmac/Aethos/Venge/Roubaix] | 2021 | 12500 | 5500

# Specialized | mountain-bike | famous
Rockhopper | 2020 | 750 | 360
Stumpjumper | 2020 | 3800 | 1550

# Specialized | mountain-bike
Epic | 2020 | 4800 | 2200
Enduro | 2020 | 5500 | 2200
Camber | 2014 | 2500 | 750
Chisel | 2021 | 1800 | 950

# Specialized | electric-mountain-bike
[Turbo] Levo | 2021 | 6500 | 2900

# Canyon | road-bike | famous
Endurace | 2021 | 2400 | 1400
Canyon Ultimate | 2020 | 3600 | 1900
Aeroad | 2021 | 5200 | 3000
Grizl | 2021 | 2300 | 1450
Canyon Grail | 2020 | 2500 | 1400

# Giant | road-bike
TCR | 2019 | 2700 | 1150
Defy | 2019 | 2300 | 1000
Contend | 2020 | 1100 | 520
Propel | 2021 | 4500 | 2300
Revolt | 2022 | 2200 | 1250

# Giant | mountain-bike
Talon | 2021 | 650 | 330
{Trance/Reign/Anthem} | 2019 | 3200 | 1250

# Cannondale | road-bike | famous
Synapse | 2019 | 2400 | 1050
SuperSix | 2020 | 4200 | 1950
Topstone | 2021 | 2000 | 1100
CAAD | 2018 | 1900 | 750

# Orbea | road-bike
Orca | 2021 | 3300 | 1750

# Scott | road-bike
Addict | 2021 | 3800 | 1950
Speedster | 2019 | 1200 | 520
Foil | 2020 | 5500 | 2500

# Lapierre | road-bike
*Xelius | 2020 | 3800 | 1800
*Sensium | 2019 | 1900 | 800
*Audacio | 2016 | 1000 | 390
*Aircode | 2020 | 4500 | 2000

# BMC | road-bike
*Teammachine | 2020 | 4800 | 2200
*Roadmachine | 2020 | 4000 | 1900

# Bianchi | road-bike
Oltre | 2020 | 5500 | 2500
*Via Nirone | 2018 | 1200 | 520

# Pinarello | road-bike | faked
*Dogma | 2019 | 11000 | 4300

# Xiaomi | electric-scooter
*M365 | 2017 | 399 | 115
[Scooter] Essential | 2020 | 299 | 115
[Scooter] 1S | 2020 | 399 | 145
{Scooter/xiaomi/mi} 3 | 2021 | 449 | 170
{Scooter/xiaomi} 4 [Lite] | 2023 | 449 | 200
{Scooter/xiaomi} 4 Pro | 2022 | 749 | 290
{Scooter/xiaomi} 4 Ultra | 2023 | 999 | 420
{Scooter/xiaomi} 5 [Pro/Max] | 2025 | 499 | 300
{Scooter/xiaomi} Elite | 2025 | 399 | 240
{Scooter/xiaomi} Pro, m365 pro | 2019 | 499 | 160
{Scooter/xiaomi} Pro 2, pro 2 | 2020 | 549 | 195

# Ninebot | electric-scooter
[Max] G30 | 2019 | 799 | 290
[Max] G2 | 2023 | 899 | 450
ES2 | 2018 | 449 | 110
F2 [Pro/Plus] | 2023 | 499 | 240
E2 [Plus/Pro] | 2023 | 299 | 145
{F40/F30/F25} | 2021 | 549 | 190
[Max] G3 | 2025 | 899 | 620
ZT3 [Pro] | 2024 | 799 | 500

# Dualtron | electric-scooter
Mini | 2020 | 1100 | 520
Victor | 2021 | 2500 | 1250
Thunder | 2019 | 3900 | 1750

# Concept2 | rowing-machine
RowErg, model d, rameur | 2012 | 1150 | 780

# WaterRower | rowing-machine
~S4 | 2012 | 1300 | 680

# Wahoo | turbo-trainer
*Kickr | 2020 | 1199 | 520
*Kickr Core | 2018 | 599 | 310

# Quechua | tent
Arpenaz + {4.1/4.2/family} | 2018 | 160 | 80
Air Seconds | 2018 | 400 | 210
2 Seconds | 2015 | 90 | 42
Arpenaz + {6.3/5.2} | 2018 | 330 | 170
Air Seconds + {6.3/5.2} | 2019 | 650 | 370

# Fender | electric-guitar | faked
~Stratocaster, strat | 1954 | 850 | 580
~Telecaster | 1951 | 850 | 600
{Stratocaster/strat} + {American/us/usa} | 1987 | 2000 | 1250
Telecaster + {American/us/usa} | 1987 | 2000 | 1300
Jazzmaster | 1958 | 1100 | 780
Player [II] + {Stratocaster/Telecaster/strat} | 2018 | 799 | 530
Vintera + [Stratocaster/Telecaster] | 2019 | 1099 | 760
Custom Shop + [Stratocaster/Telecaster] | 1990 | 4500 | 3000
Jaguar | 1962 | 1100 | 780

# Fender | bass-guitar
Jazz Bass | 1960 | 950 | 700
Precision [Bass] | 1951 | 950 | 700

# Squier | bass-guitar
~{Jazz/Precision} Bass | 1990 | 350 | 220

# Squier | electric-guitar
~Stratocaster, strat | 1982 | 220 | 135
~Telecaster | 1982 | 250 | 170
Classic Vibe + [Stratocaster/Telecaster] | 2008 | 450 | 300
Affinity + [Stratocaster/Telecaster] | 2000 | 279 | 165

# Gibson | electric-guitar | faked collectable
Les Paul [Standard] | 1952 | 2800 | 1900
Les Paul Studio | 1983 | 1600 | 1000
Les Paul Tribute | 2010 | 1200 | 820
Les Paul Custom | 1954 | 5500 | 3700
SG | 1961 | 1700 | 1050
ES-335 | 1958 | 3500 | 2400

# Epiphone | electric-guitar
Les Paul | 1989 | 600 | 350
Les Paul {Special/Junior/100} | 1995 | 200 | 125
SG | 1989 | 450 | 260
Casino | 1961 | 700 | 480

# Yamaha | electric-guitar
*Pacifica | 1990 | 320 | 175

# Ibanez | electric-guitar
~RG | 1987 | 550 | 320
{Gio/GRG} | 2005 | 249 | 140
Prestige | 2003 | 1700 | 1000
*Artcore | 2002 | 550 | 350

# PRS | electric-guitar
SE | 2005 | 850 | 520
Custom 24 | 1985 | 4200 | 2400
SE Custom 24 | 2010 | 899 | 560

# Gretsch | electric-guitar
*Electromatic | 2005 | 750 | 480
*Streamliner | 2016 | 499 | 310

# Yamaha | guitar
C40 | 1990 | 135 | 70
F310 | 1995 | 155 | 85
FG800 | 2016 | 300 | 180
APX | 2010 | 350 | 200
{Silent/SLG} | 2015 | 799 | 500

# Taylor | guitar
GS Mini | 2010 | 650 | 450
{114ce/110e/214ce} | 2010 | 1100 | 700
{314ce/414ce/814ce} | 2005 | 3000 | 1850

# Martin | guitar | collectable
D-28 | 1931 | 3600 | 2400

# Gibson | guitar | faked collectable
{J-45/Hummingbird} | 1942 | 3200 | 2100

# Yamaha | digital-piano
P-45 | 2015 | 429 | 270
P-115 | 2015 | 629 | 340
P-125 | 2018 | 629 | 410
P-145 | 2023 | 429 | 310
P-225 | 2023 | 679 | 490
*Clavinova, clp | 2015 | 1900 | 800
*Arius, ydp | 2018 | 1000 | 560
{P-35/P-105/P-95} | 2012 | 499 | 250
{P-515/P-525} | 2018 | 1499 | 980
*DGX | 2018 | 799 | 460
*Piaggero | 2016 | 279 | 160

# Yamaha | piano | collectable
U1 | 1970 | 11000 | 3500
U3 | 1970 | 14000 | 4300
B1 | 2005 | 4200 | 2300

# Roland | digital-piano
FP-10 | 2019 | 479 | 310
FP-30[X] | 2016 | 679 | 440
{FP-60/FP-90}[X] | 2018 | 1500 | 900
RD-2000 | 2017 | 2399 | 1500
Go:{Keys/Piano} | 2017 | 329 | 190

# Casio | digital-piano
*Privia | 2017 | 599 | 320
CDP | 2019 | 399 | 230
*Celviano | 2016 | 999 | 480

# Korg | digital-piano
{B2/B1} | 2019 | 429 | 260
SP-280 | 2013 | 649 | 340

# Kawai | digital-piano
{ES110/ES120} | 2018 | 649 | 400

# Korg | synthesiser | famous
Minilogue | 2016 | 579 | 360
microKORG | 2002 | 399 | 240
Volca | 2013 | 149 | 95

# Nord | synthesiser
Stage 3 | 2017 | 3800 | 2500
Electro 6 | 2018 | 2100 | 1450

# Yamaha | saxophone | famous
YAS-280, yas 275 | 2012 | 1150 | 680
YAS-62 | 1980 | 2900 | 1650

# Selmer | saxophone | collectable
Mark VI | 1954 | 6000 | 5500
Super Action [80], sa 80 | 1981 | 5500 | 2600

# Buffet Crampon | clarinet
E11 | 1990 | 1150 | 480
E13 | 1990 | 1900 | 850
RC | 1975 | 3500 | 1400

# Yamaha | clarinet
*YCL | 2012 | 650 | 300

# Boss | guitar-amp
Katana | 2016 | 279 | 175

# Lego | lego | collectable
75192, {faucon/falcon} + ucs | 2017 | 850 | 570
75313 | 2021 | 850 | 720
75252 | 2019 | 700 | 850
75331 | 2022 | 600 | 420
75367 | 2023 | 650 | 470
75341 | 2022 | 240 | 170
75308 | 2021 | 240 | 190
75257 | 2019 | 170 | 105
71043 | 2018 | 470 | 290
75978 | 2020 | 450 | 320
76419 | 2023 | 170 | 110
76417 | 2023 | 430 | 370
75954 | 2018 | 110 | 80
10294 | 2021 | 680 | 480
10307 | 2022 | 630 | 460
10276 | 2020 | 550 | 520
10316 | 2023 | 500 | 370
10333 | 2024 | 460 | 360
10305 | 2022 | 400 | 320
10297 | 2022 | 230 | 180
10255 | 2017 | 300 | 240
10270 | 2020 | 200 | 175
10278 | 2021 | 200 | 180
10300 | 2022 | 200 | 130
10295 | 2021 | 170 | 110
10265 | 2019 | 170 | 110
10497 | 2022 | 100 | 90
42115 | 2020 | 450 | 250
42143 | 2022 | 450 | 280
42083 | 2018 | 380 | 280
42056 | 2016 | 300 | 480
42141 | 2022 | 200 | 115
42110 | 2019 | 200 | 170
21318 | 2019 | 250 | 160
21330 | 2021 | 300 | 220
21323 | 2020 | 400 | 260
76178 | 2021 | 350 | 250
76269 | 2023 | 500 | 370
71040 | 2016 | 350 | 280
75375 | 2024 | 85 | 58
75355 | 2023 | 240 | 175
75309 | 2021 | 400 | 380
75290 | 2020 | 400 | 340
75275 | 2020 | 200 | 260
75288 | 2020 | 160 | 140
75105 | 2015 | 150 | 130
75159 | 2016 | 500 | 750
75060 | 2015 | 200 | 400
75397 | 2024 | 500 | 380
76405 | 2022 | 500 | 380
75969 | 2020 | 110 | 80
75955 | 2018 | 90 | 65
75979 | 2020 | 50 | 32
10280 | 2021 | 60 | 32
10281 | 2021 | 50 | 30
10311 | 2022 | 50 | 30
10313 | 2023 | 60 | 35
10274 | 2020 | 240 | 170
10283 | 2021 | 200 | 160
10302 | 2022 | 180 | 115
10303 | 2022 | 400 | 300
10306 | 2022 | 240 | 165
10312 | 2023 | 230 | 170
10317 | 2023 | 240 | 165
10318 | 2023 | 200 | 145
10326 | 2023 | 300 | 220
10327 | 2024 | 165 | 120
10330 | 2024 | 80 | 55
10220 | 2011 | 100 | 125
10252 | 2016 | 100 | 100
10262 | 2018 | 150 | 170
21319 | 2019 | 70 | 75
21325 | 2021 | 180 | 180
21327 | 2021 | 250 | 170
21333 | 2022 | 170 | 120
21335 | 2022 | 300 | 220
21348 | 2024 | 360 | 280
21042 | 2018 | 100 | 70
21058 | 2022 | 140 | 95
42096 | 2019 | 180 | 125
42100 | 2019 | 450 | 560
42125 | 2021 | 200 | 140
42130 | 2022 | 250 | 160
42146 | 2023 | 680 | 470
42156 | 2023 | 200 | 125
42171 | 2024 | 220 | 145
42172 | 2024 | 450 | 300
71374 | 2020 | 270 | 200
71411 | 2022 | 270 | 190
76240 | 2021 | 270 | 190
76210 | 2022 | 550 | 330
43222 | 2023 | 400 | 280
60197 | 2018 | 160 | 115
60337 | 2022 | 160 | 105

# Thule | bike-trailer
~Chariot | 2018 | 1100 | 450

# Thule | bike-rack | famous
VeloCompact | 2016 | 549 | 290
EasyFold | 2017 | 849 | 500
VeloSpace | 2018 | 799 | 480
Thule + {ProRide/FreeRide} | 2016 | 149 | 75
{EuroRide/EuroWay} | 2012 | 399 | 190

# Elite | turbo-trainer | famous
Suito | 2019 | 599 | 260
Direto | 2018 | 799 | 320

# Tacx | turbo-trainer
Neo [2T/2] | 2019 | 1299 | 600
Flux [S/2] | 2018 | 699 | 280

# Bonzini | table-football | collectable
B60, baby foot bonzini | 1959 | 2900 | 1400
B90, baby foot bonzini + b90 | 1990 | 2100 | 1300

# Lapierre | mountain-bike | famous
Zesty | 2016 | 3000 | 850
Lapierre Spicy | 2016 | 3800 | 1050

# Lapierre | mountain-bike
Edge | 2020 | 650 | 300
*ProRace | 2019 | 1700 | 720

# Canyon | mountain-bike
Spectral | 2021 | 3500 | 1700
Neuron | 2021 | 2600 | 1300
Grand Canyon | 2020 | 1100 | 550
{Torque/Strive} | 2020 | 4000 | 1800
{Lux/Exceed} | 2021 | 3500 | 1750

# Scott | mountain-bike
Spark | 2021 | 4000 | 1950
Scale | 2020 | 1700 | 780
Aspect | 2020 | 750 | 340
Genius | 2019 | 3800 | 1450

# Cannondale | mountain-bike
Scalpel | 2020 | 5000 | 2200
Trail | 2020 | 850 | 390

# Orbea | mountain-bike
{Oiz/Occam/Rallon} | 2021 | 4300 | 2150
Alma | 2021 | 1900 | 950
{MX/Onna} | 2021 | 750 | 370

# Commencal | mountain-bike
Meta | 2020 | 3800 | 1650
Clash | 2021 | 3900 | 1850

# Lapierre | electric-mountain-bike
*Overvolt | 2020 | 4200 | 1650

# Cube | electric-mountain-bike
Reaction Hybrid | 2021 | 2900 | 1500
Stereo Hybrid | 2021 | 4700 | 2300

# Nakamura | electric-mountain-bike
E-Summit | 2021 | 1599 | 800

# Moustache | electric-mountain-bike
Samedi + {Trail/Game} | 2021 | 5500 | 2400

# Trek | electric-mountain-bike
Rail | 2021 | 6500 | 2900
*Powerfly | 2020 | 4000 | 1750

# Orbea | electric-mountain-bike
{Rise/Wild} | 2022 | 6500 | 3200

# Elops | cargo-bike
*R500 [E] | 2021 | 2799 | 1750

# Tern | cargo-bike
GSD | 2021 | 5500 | 3200
HSD | 2021 | 3900 | 2200

# Trek | gravel-bike
Checkpoint | 2022 | 2700 | 1550

# Woom | child-s-bike
Woom 1 | 2018 | 229 | 140
Woom {3/2} | 2018 | 449 | 290
Woom {4/5/6} | 2018 | 549 | 370

# Thule | child-bike-seat
*Yepp | 2017 | 139 | 62

# Babolat | racket | famous
Pure Drive | 2018 | 240 | 80
Pure Aero | 2019 | 260 | 95

# Fender | guitar-amp
Blues Junior | 1995 | 750 | 430
Hot Rod [Deluxe] | 1996 | 1050 | 560
{Mustang/Champion} | 2018 | 199 | 110
Rumble | 2014 | 279 | 170
{Twin/Deluxe/Princeton} Reverb | 1993 | 1700 | 1050
Frontman | 2005 | 99 | 52

# Vox | guitar-amp
AC15 | 2010 | 799 | 480
AC30 | 2010 | 1199 | 700

# Marshall | guitar-amp
~MG | 2012 | 179 | 85
~DSL | 2018 | 649 | 380
~JCM | 1990 | 1800 | 950

# Yamaha | guitar-amp
*THR[10/5/30] | 2019 | 349 | 210

# Yamaha | synthesiser
~PSR-E | 2018 | 239 | 125
*Genos | 2017 | 4200 | 2300
*Tyros | 2012 | 3800 | 1200
*MODX | 2018 | 1299 | 800
PSR-SX | 2019 | 1500 | 950
DX7 | 1983 | 1500 | 550

# Arturia | synthesiser | famous
MiniLab | 2020 | 99 | 55
KeyLab | 2019 | 279 | 160
MicroFreak | 2019 | 329 | 220
KeyStep | 2016 | 129 | 80
MiniBrute | 2018 | 549 | 290

# Akai | synthesiser
*MPK Mini | 2020 | 99 | 52

# Teenage Engineering | synthesiser
*OP-1 | 2011 | 1199 | 680

# Akai | drum-machine
*MPC One | 2020 | 749 | 480
*MPC Live [II] | 2020 | 1199 | 720

# Native Instruments | drum-machine
Maschine [Mark 3] | 2017 | 599 | 270
Maschine Mikro | 2018 | 249 | 115

# Roland | drum-kit
{TD-1/TD-02} | 2018 | 549 | 320
{TD-07/TD-11/TD-9/TD-4} | 2018 | 999 | 560
{TD-17/TD-12} | 2018 | 1599 | 1000
{TD-27/TD-25} | 2020 | 2999 | 1900

# Alesis | drum-kit
{Nitro/Turbo} [Mesh] | 2018 | 399 | 240

# Yamaha | drum-kit
~*DTX | 2018 | 699 | 380
Stage Custom | 2014 | 899 | 520

# Yamaha | trumpet
*YTR | 2012 | 650 | 350

# Yamaha | flute
*YFL | 2012 | 700 | 330

# Itiwit | kayak
X100 [Plus] | 2019 | 450 | 260

# Domyos | treadmill
Run 100 | 2020 | 449 | 230
{T540/T520/Run 500} | 2019 | 699 | 330
T900 | 2019 | 999 | 480

# Shoei | motorcycle-helmet | famous
NXR [2] | 2020 | 529 | 250
GT-Air [2/3] | 2020 | 629 | 280
Neotec [2/3] | 2020 | 729 | 320

# Thule | roof-box
Motion [XT] | 2017 | 799 | 450
Force [XT] | 2018 | 599 | 340
{Ocean/Pacific/Touring} | 2012 | 379 | 190
`;
