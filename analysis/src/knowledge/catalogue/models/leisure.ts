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

# Rockrider | electric-mountain-bike
E-ST 100 | 2019 | 999 | 520
E-ST 500 | 2019 | 1299 | 680
E-ST 900 | 2020 | 1899 | 950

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

# Elops | electric-bike
Elops {120/500} E | 2020 | 849 | 430
Elops {920/900/940} E | 2019 | 1399 | 640

# Brompton | folding-bike
Brompton [C Line] | 2005 | 1750 | 1100
Brompton + {Electric/électrique} | 2019 | 3500 | 2000
[Brompton] P Line | 2022 | 2900 | 1950

# Moustache | electric-bike
Samedi [28/27] | 2020 | 3100 | 1450
Lundi [27/26] | 2020 | 3000 | 1350
Friday | 2020 | 3600 | 1600

# Cowboy | electric-bike
Cowboy 3 | 2020 | 2290 | 780
Cowboy 4 | 2021 | 2790 | 1250

# VanMoof | electric-bike
S3 | 2020 | 2198 | 650

# Trek | mountain-bike
*Marlin | 2021 | 750 | 380
*Fuel EX | 2020 | 3500 | 1550

# Trek | road-bike | famous
Domane | 2021 | 2800 | 1350
Émonda | 2021 | 3300 | 1650
Madone | 2020 | 6000 | 2600

# Specialized | road-bike
Allez | 2020 | 1200 | 600
*Tarmac | 2020 | 5000 | 2400
Roubaix | 2019 | 3300 | 1400
*Diverge | 2021 | 2600 | 1350

# Specialized | mountain-bike | famous
Rockhopper | 2020 | 750 | 360
Stumpjumper | 2020 | 3800 | 1550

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

# Giant | mountain-bike
Talon | 2021 | 650 | 330

# Cannondale | road-bike | famous
Synapse | 2019 | 2400 | 1050
SuperSix | 2020 | 4200 | 1950
Topstone | 2021 | 2000 | 1100

# Orbea | road-bike
Orca | 2021 | 3300 | 1750

# Xiaomi | electric-scooter
*M365 | 2017 | 399 | 115
[Scooter] Essential | 2020 | 299 | 115
[Scooter] 1S | 2020 | 399 | 145
[Scooter] Pro 2 | 2020 | 549 | 195
{Scooter/xiaomi/mi} 3 | 2021 | 449 | 170
{Scooter/xiaomi} 4 [Lite] | 2023 | 449 | 200
{Scooter/xiaomi} 4 Pro | 2022 | 749 | 290
{Scooter/xiaomi} 4 Ultra | 2023 | 999 | 420
{Scooter/xiaomi} 5 [Pro/Max] | 2025 | 499 | 300

# Ninebot | electric-scooter
[Max] G30 | 2019 | 799 | 290
[Max] G2 | 2023 | 899 | 450
ES2 | 2018 | 449 | 110
F2 [Pro/Plus] | 2023 | 499 | 240

# Dualtron | electric-scooter
Mini | 2020 | 1100 | 520
Victor | 2021 | 2500 | 1250
Thunder | 2019 | 3900 | 1750

# Concept2 | rowing-machine
RowErg, model d, rameur | 2012 | 1150 | 780

# Wahoo | turbo-trainer
*Kickr | 2020 | 1199 | 520
*Kickr Core | 2018 | 599 | 310

# Quechua | tent
Arpenaz + {4.1/4.2/family} | 2018 | 160 | 80
Air Seconds | 2018 | 400 | 210
2 Seconds | 2015 | 90 | 42

# Fender | electric-guitar | faked
~Stratocaster, strat | 1954 | 850 | 580
~Telecaster | 1951 | 850 | 600
{Stratocaster/strat} + {American/us/usa} | 1987 | 2000 | 1250
Telecaster + {American/us/usa} | 1987 | 2000 | 1300
Jazzmaster | 1958 | 1100 | 780

# Fender | bass-guitar
Jazz Bass | 1960 | 950 | 700
Precision [Bass] | 1951 | 950 | 700

# Squier | electric-guitar
~Stratocaster, strat | 1982 | 220 | 135
~Telecaster | 1982 | 250 | 170
Classic Vibe + [Stratocaster/Telecaster] | 2008 | 450 | 300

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

# Yamaha | guitar
C40 | 1990 | 135 | 70
F310 | 1995 | 155 | 85
FG800 | 2016 | 300 | 180

# Taylor | guitar
GS Mini | 2010 | 650 | 450

# Martin | guitar | collectable
D-28 | 1931 | 3600 | 2400

# Yamaha | digital-piano
P-45 | 2015 | 429 | 270
P-115 | 2015 | 629 | 340
P-125 | 2018 | 629 | 410
P-145 | 2023 | 429 | 310
P-225 | 2023 | 679 | 490
*Clavinova, clp | 2015 | 1900 | 800
*Arius, ydp | 2018 | 1000 | 560

# Yamaha | piano | collectable
U1 | 1970 | 11000 | 3500
U3 | 1970 | 14000 | 4300
B1 | 2005 | 4200 | 2300

# Roland | digital-piano
FP-10 | 2019 | 479 | 310
FP-30[X] | 2016 | 679 | 440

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

# Thule | bike-trailer
~Chariot | 2018 | 1100 | 450

# Thule | bike-rack | famous
VeloCompact | 2016 | 549 | 290
EasyFold | 2017 | 849 | 500

# Elite | turbo-trainer | famous
Suito | 2019 | 599 | 260
Direto | 2018 | 799 | 320

# Bonzini | table-football | collectable
B60, baby foot bonzini | 1959 | 2900 | 1400
B90, baby foot bonzini + b90 | 1990 | 2100 | 1300

# Lapierre | mountain-bike | famous
Zesty | 2016 | 3000 | 850
Lapierre Spicy | 2016 | 3800 | 1050

# Lapierre | electric-mountain-bike
*Overvolt | 2020 | 4200 | 1650

# Cube | electric-mountain-bike
Reaction Hybrid | 2021 | 2900 | 1500
Stereo Hybrid | 2021 | 4700 | 2300

# Babolat | racket | famous
Pure Drive | 2018 | 240 | 80
Pure Aero | 2019 | 260 | 95

# Fender | guitar-amp
Blues Junior | 1995 | 750 | 430
Hot Rod [Deluxe] | 1996 | 1050 | 560

# Yamaha | synthesiser
~PSR-E | 2018 | 239 | 125

# Itiwit | kayak
X100 [Plus] | 2019 | 450 | 260
`;
