/**
 * Model-labelled, January 2027.
 * `# brand | kind | traits`, then `name, aliases | release | new price | used price | size`.
 */
export const APPLIANCE_MODELS = `
# Vorwerk | cooking-robot | famous
~Thermomix | 2017 | 1200 | 450
[Thermomix] TM21 | 1996 | 800 | 130
[Thermomix] TM31 | 2004 | 990 | 230
[Thermomix] TM5 | 2014 | 1139 | 400
[Thermomix] TM6 | 2019 | 1399 | 690
[Thermomix] TM7 | 2025-04 | 1599 | 1280
Thermomix Friend | 2021 | 599 | 230

# Moulinex | cooking-robot
*[i-]Companion [XL] | 2018 | 699 | 220
Companion Touch | 2021 | 999 | 400

# Moulinex | multicooker | famous
Cookeo [Plus] | 2018 | 229 | 80
Cookeo Touch [Pro/Mini] | 2020 | 379 | 165

# Ninja | multicooker
Foodi + {SmartLid/multicuiseur/multicooker} | 2021 | 299 | 145
Speedi | 2023 | 249 | 110

# Silvercrest | cooking-robot | famous
{Monsieur/mr} Cuisine [Plus] | 2016 | 229 | 85
{Monsieur/mr} Cuisine Connect | 2019 | 359 | 160
{Monsieur/mr} Cuisine Smart | 2022 | 499 | 280

# Magimix | cooking-robot
*Cook Expert | 2016 | 1299 | 560

# Magimix | food-processor
3200 [XL] | 2012 | 299 | 115
4200 [XL] | 2012 | 379 | 150
5200 [XL] | 2012 | 449 | 190
{5100/4100/3100} | 2000 | 350 | 85
Mini Plus | 2012 | 219 | 85

# Kenwood | stand-mixer
*Cooking Chef | 2017 | 1199 | 420
kMix | 2017 | 349 | 130
Chef + XL, major | 2017 | 699 | 270
Prospero | 2017 | 199 | 70
Chef [Titanium] | 2017 | 499 | 190

# KitchenAid | stand-mixer
Artisan | 2010 | 649 | 280
Classic | 2010 | 449 | 200
Heavy Duty | 2010 | 749 | 350

# De'Longhi | bean-to-cup-machine | famous
Magnifica [S] | 2015 | 349 | 160
Magnifica {Evo/Start} | 2021 | 449 | 225
Dinamica [Plus] | 2017 | 599 | 280
Eletta | 2019 | 849 | 400
De'Longhi + PrimaDonna | 2018 | 1199 | 480
Rivelia | 2023 | 799 | 480
La Specialista | 2020 | 549 | 290

# De'Longhi | coffee-machine
*Dedica | 2014 | 199 | 85

# Philips | bean-to-cup-machine
[Série] 2200 | 2019 | 349 | 165
[Série] 3200 | 2019 | 499 | 220
[Série] 4300 | 2020 | 599 | 270
[Série] 5400 | 2020 | 699 | 320
[Série] 5500 | 2024 | 699 | 390
[Série] {3300/2300} | 2023 | 499 | 260
[Série] {1200/800} | 2020 | 299 | 150
[Série] 4400 | 2024 | 599 | 330

# Krups | bean-to-cup-machine
Essential | 2016 | 349 | 140
Evidence | 2018 | 599 | 230

# Jura | bean-to-cup-machine
E6 | 2018 | 899 | 420
E8 | 2018 | 1199 | 580
ENA 8 | 2019 | 999 | 450
*Impressa | 2010 | 999 | 230
ENA {4/Micro} | 2019 | 749 | 330
S8 | 2019 | 1599 | 780
{Z10/Z8/Z6} | 2021 | 2499 | 1300

# Sage | coffee-machine | famous
Barista Express | 2013 | 699 | 370
Barista Pro | 2019 | 849 | 470
Barista Touch | 2018 | 1099 | 620
Sage Bambino [Plus] | 2019 | 449 | 240
Sage Oracle [Touch] | 2018 | 2199 | 1050
Sage Dual Boiler | 2015 | 1299 | 720

# Ninja | coffee-machine
Luxe Café | 2024 | 549 | 380

# Gaggia | coffee-machine
Classic [Pro/Evo] | 2019 | 449 | 280

# Rancilio | coffee-machine
Silvia | 2015 | 649 | 370

# Lelit | coffee-machine
Anna | 2017 | 549 | 340
Mara [X] | 2020 | 1199 | 780
Bianca | 2019 | 2199 | 1500

# Philips | pod-coffee-machine | famous
~Senseo | 2018 | 75 | 20

# Nespresso | pod-coffee-machine | famous
Essenza [Mini] | 2017 | 99 | 38
Inissia | 2014 | 99 | 30
Nespresso + Pixie | 2011 | 149 | 40
CitiZ | 2009 | 179 | 52
Vertuo [Next/Pop/Plus] | 2020 | 129 | 42
Lattissima | 2017 | 299 | 95
Creatista [Plus/Pro] | 2017 | 499 | 230

# Ninja | air-fryer
[Foodi] FlexDrawer, foodi flex, af 500 | 2023 | 269 | 150
[Ninja] Double Stack | 2024 | 269 | 155
Foodi [Max], dual zone, af 300, af 400, ninja + {9.5 l/7.6 l/double tiroir/2 tiroirs} | 2021 | 229 | 112

# Ninja | ice-cream-maker
Creami | 2022 | 229 | 140
Slushi | 2024 | 349 | 220

# Philips | air-fryer
Airfryer + XXL | 2019 | 299 | 95
Airfryer + XL | 2020 | 179 | 62
Airfryer + {Dual/double} | 2023 | 229 | 105

# Moulinex | air-fryer
*Easy Fry | 2021 | 129 | 50

# Seb | air-fryer
*Actifry | 2015 | 199 | 52

# Tefal | electric-grill
*OptiGrill [Plus] | 2016 | 169 | 58
*Cake Factory | 2018 | 169 | 55

# Ninja | electric-grill
Woodfire | 2023 | 399 | 230
Foodi [Max] Grill | 2020 | 249 | 105

# Philips | beer-dispenser
*PerfectDraft [Pro] | 2012 | 269 | 140

# Dyson | cordless-vacuum
V6 | 2015 | 349 | 80
V7 | 2017 | 349 | 105
V8 | 2016 | 399 | 145
V10 | 2018 | 549 | 190
V11 | 2019 | 599 | 240
V12 | 2021 | 649 | 310
V15 | 2021 | 749 | 370
Gen5 [Detect] | 2023 | 949 | 490
Outsize | 2020 | 799 | 330
V16 | 2025 | 849 | 620
Omni-glide | 2021 | 399 | 160

# Numatic | vacuum-cleaner
{Henry/Hetty} | 2016 | 199 | 75

# Dyson | vacuum-cleaner
[Cinetic] Big Ball | 2016 | 449 | 130
~DC | 2012 | 399 | 70

# Dyson | hair-straightener | famous faked
Airwrap | 2019 | 549 | 290
Airwrap + {i.d./id} | 2024 | 549 | 380
Corrale | 2020 | 499 | 180
Airstrait | 2023 | 499 | 290

# Dyson | hair-dryer | faked
*Supersonic, sèche cheveux dyson, dyson hair dryer | 2016 | 429 | 190

# Dyson | electric-fan
[Pure/Purifier] Hot + Cool | 2018 | 649 | 280
{Pure/Purifier} Cool | 2018 | 549 | 220
AM07 | 2014 | 349 | 150

# Shark | hair-straightener
*FlexStyle | 2022 | 299 | 155
*SpeedStyle | 2023 | 199 | 95

# ghd | hair-straightener | faked
Gold | 2018 | 219 | 80
Platinum [Plus] | 2018 | 279 | 110
Chronos | 2023 | 329 | 180
Duet | 2023 | 399 | 200

# Rowenta | cordless-vacuum
X-Force [Flex] | 2021 | 349 | 130
Air Force | 2017 | 249 | 65

# iRobot | robot-vacuum
~Roomba | 2018 | 349 | 90
Roomba i3 [Plus] | 2021 | 449 | 130
Roomba i7 [Plus] | 2019 | 699 | 180
Roomba [Combo] j7 [Plus] | 2021 | 799 | 250

# Roborock | robot-vacuum
S5 [Max] | 2019 | 449 | 120
S6 [MaxV/Pure] | 2020 | 549 | 140
S7 | 2021 | 549 | 200
S7 + Ultra | 2022 | 1399 | 400
S8 | 2023 | 699 | 280
S8 + Ultra, s8 pro ultra | 2023 | 1499 | 540
Qrevo [Pro] | 2023 | 849 | 380
Q7 [Max] | 2022 | 449 | 150
{Q5/Q8} [Pro/Max] | 2023 | 399 | 160
S8 MaxV [Ultra] | 2024 | 1499 | 650
Saros [10/Z70] | 2025 | 1499 | 850
Qrevo {Curv/Edge/Master} | 2024 | 1299 | 620

# Dreame | robot-vacuum
L10s [Pro] Ultra | 2022 | 999 | 300
L20 Ultra | 2023 | 1199 | 420
X40 [Ultra] | 2024 | 1499 | 580
{D9/D10} [Plus/Max] | 2022 | 299 | 110
L40 [Ultra] | 2024 | 1099 | 450
X50 [Ultra] | 2025 | 1499 | 750

# Tineco | floor-washer
*Floor One | 2022 | 449 | 170

# Bissell | floor-washer | famous
CrossWave | 2019 | 299 | 95
SpotClean [Pro] | 2019 | 179 | 90

# Miele | vacuum-cleaner
[Complete] C3 | 2015 | 329 | 115

# Vorwerk | vacuum-cleaner
[Kobold] VK200 | 2015 | 1300 | 380
[Kobold] VK7 | 2022 | 1499 | 750
~*Kobold | 2012 | 1000 | 260

# Miele | washing-machine
W1 | 2018 | 1199 | 450 | 8

# Miele | tumble-dryer
T1 | 2018 | 1099 | 420 | 8

# Bosch | washing-machine
Série 4 | 2019 | 529 | 200 | 8
Série 6 | 2019 | 679 | 260 | 9
Série 8 | 2019 | 899 | 340 | 9

# Bosch | dishwasher
Série 2 | 2019 | 429 | 155
Série 4 | 2019 | 579 | 200
Série 6 | 2019 | 779 | 270

# Samsung | washing-machine | famous
EcoBubble | 2019 | 529 | 200 | 8
AddWash | 2018 | 599 | 210 | 8

# Philips | shaver
*Lumea | 2019 | 449 | 180
*OneBlade | 2020 | 49 | 20

# Braun | shaver
Series 9 [Pro] | 2021 | 349 | 135

# Singer | sewing-machine
Heavy Duty | 2015 | 299 | 155

# Brother | sewing-machine
~*Innov-is | 2018 | 499 | 270

# L'Oréal | hair-straightener | famous faked
SteamPod [3] | 2019 | 249 | 100
SteamPod 4 | 2022 | 329 | 160

# BaByliss | hair-straightener
Curl Secret | 2016 | 99 | 25
Air Wand | 2024 | 149 | 70

# Ecovacs | robot-vacuum
[Deebot] X1 [Omni] | 2022 | 1499 | 330
[Deebot] T20 [Omni] | 2023 | 1099 | 330

# Kärcher | steam-cleaner
SC2 | 2017 | 129 | 58
SC3 | 2017 | 179 | 85
SC4 | 2017 | 269 | 130
SC5 | 2017 | 449 | 220

# Smeg | fridge
FAB28 | 2015 | 1499 | 620
{FAB30/FAB32} | 2015 | 2000 | 820

# Samsung | cordless-vacuum
~Jet | 2021 | 499 | 150

# Bosch | cordless-vacuum
~Unlimited | 2021 | 399 | 135
Athlet | 2017 | 249 | 60

# Miele | cordless-vacuum
*Triflex | 2020 | 599 | 230

# Dreame | floor-washer
{H12/H11/H13/H14} | 2022 | 449 | 155

# Dyson | floor-washer
Wash G1 | 2024 | 699 | 280

# Kärcher | floor-washer
{FC5/FC3} | 2018 | 249 | 80
FC7 | 2021 | 449 | 190
{SE 4001/SE 3} | 2018 | 229 | 120
Puzzi | 2015 | 699 | 400

# Philips | bean-to-cup-machine
~*LatteGo | 2020 | 549 | 230

# Melitta | bean-to-cup-machine
[Caffeo] Solo, purista | 2016 | 349 | 140
Barista [TS/T] | 2018 | 899 | 380

# Siemens | bean-to-cup-machine
EQ.6 [Plus] | 2018 | 899 | 320
EQ.{500/300/3} | 2020 | 599 | 230
EQ.9 | 2018 | 1599 | 560

# Seb | yoghurt-maker
*Multi Délices | 2017 | 119 | 42

# SodaStream | soda-maker
{Duo/Crystal} | 2021 | 139 | 48

# Béaba | baby-food-maker
*Babycook | 2015 | 139 | 45

# Oral-B | electric-toothbrush
~iO | 2021 | 149 | 50

# Philips | steam-generator-iron
~*PerfectCare | 2019 | 299 | 85

# Braun | epilator
~*Silk-épil | 2020 | 79 | 28
*Silk-épil 9 | 2020 | 159 | 60
`;
