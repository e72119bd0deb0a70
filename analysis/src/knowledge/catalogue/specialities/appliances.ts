/**
 * Model-labelled, January 2027.
 * `# kind`, then `brand, aliases | usual used price in euros`.
 */
export const APPLIANCE_SPECIALITIES = `
# wine-cooler
Climadiff | 170
Caviss | 190
La Sommelière | 210
Avintage | 280
Liebherr | 480
Artevino | 550
EuroCave | 800

# cooker-hood
Elica | 150
Roblin | 160
Miele | 220
Falmec | 240
Novy | 330

# range-cooker
Leisure Cookmaster | 550
Smeg | 850
Stoves Richmond | 1000
Rangemaster | 1100
~Godin | 1300
~Falcon | 1700
Lacanche | 2700
La Cornue | 5500

# induction-hob
Miele | 330
~Bora | 1300

# fridge
Smeg | 520

# fridge-freezer
Smeg | 650

# american-fridge
Samsung | 540
LG | 540

# countertop-dishwasher
Daan Tech | 190

# coffee-machine
Magimix | 45
De'Longhi | 110
Saeco | 130
Melitta | 150
Smeg | 160
Gaggia | 240
Siemens | 280
~Sage | 350
Rancilio | 420
Miele | 420
La Pavoni | 430
~Jura | 430
Ascaso | 450
Lelit | 520
Bezzera | 750
Profitec | 900
Rocket Espresso, rocket appartamento | 1100
ECM | 1100
La Marzocco | 3300

# coffee-maker
Magimix | 40
Smeg | 90
Moccamaster | 150

# pod-coffee-machine
Bosch | 20
Philips | 23
Krups | 30
Lavazza | 30
Nespresso | 38
Magimix | 40
De'Longhi | 50

# coffee-grinder
Baratza | 100
~Sage | 140
Comandante | 180
Eureka Mignon | 250
Niche Zero | 480

# blender
Nutribullet | 40
~Ninja | 60
Magimix | 90
Smeg | 110
Blendtec | 240
Vitamix | 300

# juicer
Magimix | 140
Versapers | 160
Hurom | 170
Kuvings | 190

# multicooker
Crock-Pot | 30
Instant Pot | 55
~Ninja | 115

# stand-mixer
Bosch | 90
Kenwood | 160
KitchenAid | 260
Smeg | 260

# toaster
KitchenAid | 55
Magimix | 75
Smeg | 80
Dualit | 85

# kettle
KitchenAid | 55
Smeg | 75
Fellow Stagg | 105

# beer-dispenser
Krups | 70
Philips | 140

# electric-grill
~Ninja | 120
Weber | 150

# air-fryer
Cosori | 55
Philips | 65
~Ninja | 105

# waffle-maker
Lagrange | 35
Krampouz | 110

# water-filter
Brita | 12
Berkey | 200

# steam-generator-iron
Calor | 55
Philips | 65
Laurastar | 230

# sewing-machine
Brother | 100
Janome | 170
Pfaff | 190
Juki | 450
Bernina | 520

# massager
Bluetens | 70
Revitive | 110
Hyperice | 150
Theragun, therabody | 160
Compex | 220

# ipl-hair-remover
Braun | 170
Philips | 170

# cordless-vacuum
Rowenta | 90
~Shark | 120
Dyson | 180

# air-conditioner
De'Longhi | 260
Daikin | 480
~Mitsubishi | 480

# air-purifier
Philips | 100
Dyson | 260

# clothes-steamer
SteamOne | 60

# hair-dryer
Parlux | 60
Laifen | 70
ghd | 85

# electric-toothbrush
Oral-B | 28
Sonicare | 40

# centrifugal-juicer
Magimix | 85
`;
