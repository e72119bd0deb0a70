/**
 * Model-labelled, January 2027.
 * `# kind`, then `brand, aliases | usual used price in euros`.
 */
export const HOME_SPECIALITIES = `
# fountain-pen
~Lamy | 18
~Parker | 35
Waterman | 40
Pelikan | 110
S.T. Dupont, st dupont | 170
Montblanc | 300

# pen
Waterman | 22
S.T. Dupont | 120
Cartier | 180
Montblanc | 190

# keyring
Zippo | 25
S.T. Dupont | 170

# perfume
Lancôme | 45
Saint Laurent | 50
Guerlain | 55
Hermès | 55
Dior | 60
Chanel | 70
Byredo | 100
Tom Ford | 110
Le Labo | 130
Parfums de Marly | 140
Maison Francis Kurkdjian | 150
~Creed | 160
Louis Vuitton | 190

# casserole-dish
Seb | 32
Staub | 105
Le Creuset | 110

# mattress
IKEA | 80
Bultex | 170
~Emma | 200
Simmons | 200
Tediber | 290
Tempur | 480

# standing-desk
FlexiSpot | 210

# office-chair
DXRacer | 110
Noblechairs | 200
Steelcase | 230
Secretlab | 270
Håg | 380
Vitra | 420
Herman Miller | 480

# armchair
IKEA | 55
BoConcept | 400
Stressless | 450
Roche Bobois | 450
Cinna | 600
Ligne Roset | 650
Knoll | 1200
Vitra | 1200
Cassina | 1700
Fritz Hansen | 2600

# recliner
Everstyl | 330
Himolla | 480
Stressless | 520

# sofa
Maisons du Monde | 270
Poltronesofà | 430
Roche Bobois | 1050

# coffee-table
Roche Bobois | 420

# sideboard
USM | 1300

# lamp
Kartell | 110
Artemide | 150
Jieldé | 260
Flos | 260
Louis Poulsen | 400

# wood-burner
~Deville | 230
~Supra | 280
Invicta | 330
~Godin | 380
Jøtul, jotul | 750
Stûv | 1400

# pellet-stove
Edilkamin | 850
Palazzetti | 850
MCZ | 950
Rika | 1500

# pool-robot
~Polaris | 200
Aiper | 240
~Dolphin | 340
Zodiac | 350

# robot-mower
Bosch | 330
Robomow | 400
Stihl | 650
Segway Navimow, navimow | 700
Mammotion, luba | 1200

# ride-on-mower
Husqvarna | 1600
John Deere | 1700
Honda | 1800
Iseki | 2800
Kubota | 3000

# barbecue
Campingaz | 115
Weber | 170
Char-Broil | 190
Broil King | 330
Traeger | 550
Ofyr | 900

# kamado-grill
Kamado Joe | 800
Big Green Egg | 950

# pizza-oven
Ooni | 250
Gozney | 370

# hot-tub
Bestway | 210
Intex | 230
MSpa | 250

# swimming-pool
Intex | 140
Bestway | 140

# aquarium
Exo Terra | 70
Fluval | 85
Aquatlantis | 95
Eheim | 100
Juwel | 110
~Red Sea | 480

# self-cleaning-litter-box
Petkit | 250
Litter-Robot | 430

# metal-detector
Garrett | 200
Nokta | 280
Minelab | 450
XP Deus | 700

# ev-charger
Wallbox | 350
~Tesla | 370
~Schneider | 380
Hager | 420

# workbench
Facom | 420

# cot
Stokke | 260
Snoo | 620

# baby-carrier
BabyBjörn | 55
Ergobaby | 60
Deuter | 110
Osprey | 170

# pottery-wheel
Shimpo | 850

# solar-panel
Beem | 320
Sunology | 380

# mini-digger
Yanmar | 14000
Bobcat | 14000
Kubota | 15000
Takeuchi | 16000

# wheelchair
Vermeiren | 180
Invacare | 190
Küschall | 900

# safe-box
Hartmann | 220
Fichet | 380
`;
