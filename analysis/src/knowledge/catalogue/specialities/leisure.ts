/**
 * Model-labelled, January 2027.
 * `# kind`, then `brand, aliases | usual used price in euros`.
 */
export const LEISURE_SPECIALITIES = `
# trailer
~Erde | 300
Norauto | 300
Franc Remorque | 380
Trigano | 420
Lider | 550
Saris | 900

# horse-trailer
Humbaur | 2600
Ifor Williams | 3800
Cheval Liberté | 4200
Böckmann | 4500
Fautras | 5500

# child-s-bike
B'Twin | 55
Puky | 90
Frog Bikes | 220
Islabikes | 220
Early Rider | 280
Woom | 290

# hiking-backpack
~Millet | 55
Deuter | 65
Osprey | 95
~Gregory | 100
Fjällräven | 120

# cool-box
Mobicool | 70
~Yeti | 210
Dometic | 280
~Engel | 450

# saddle
Fouganza | 150
Forestier | 800
Prestige Italia | 1100
Devoucoux | 1600
Antarès | 1700
Butet | 1700
CWD | 1900
Voltaire Design | 2200

# kitesurfing-kite
~Gong | 280
Cabrinha | 400
Naish | 400
Slingshot | 400
F-One | 480
North Kiteboarding | 520
Ozone Kites | 550
Duotone | 580

# golf-driver
Callaway | 150
~Ping | 160
TaylorMade | 170
Titleist | 180
Scotty Cameron | 290

# adjustable-dumbbells
Bowflex | 260
PowerBlock | 270
Nuobell | 420

# kick-scooter
Globber | 25
~Micro | 50

# freestyle-kick-scooter
~Blunt | 85
Ethic DTC | 110

# roof-tent
Decathlon | 750
Quechua | 750
Thule | 1400
James Baroud | 1900
iKamper | 2500

# roof-box
Norauto | 130
Thule | 270

# table-tennis-table
Pongori | 150
Cornilleau | 240

# rc-car
Traxxas | 230
Arrma | 240

# story-player
Faba | 30
Lunii | 38
Tonies | 50
Yoto | 55

# pinball-machine
Gottlieb | 1900
Bally | 3300
~Williams | 3600
~Stern | 5500

# drum-kit
~Roland | 650

# compound-bow
Hoyt | 550
Mathews | 700

# accordion
Hohner | 550
Saltarelle | 1700
Castagnari | 2200

# kayak
Rotomod, rtm | 430
Prijon | 650
Hobie | 1500

# bike-saddle
Selle Italia | 45
Fizik | 50
Brooks | 70

# pool-table
René Pierre | 1100
Billards Montfort | 1800
Toulet | 2400
Chevillotte | 2600

# table-football
~Stella | 900
Petiot | 1000
Sulpie | 1700

# padel-racket
Kuikma | 45
~Head | 90
Babolat | 110
Bullpadel | 110
Adidas | 110
Nox | 120

# classical-guitar
Admira | 130
~Cordoba | 260
Alhambra | 290
Esteve | 450

# scale-model
Airfix | 15
Heller | 20
Revell | 20

# trampoline
Domyos | 110
~Berg | 380

# electric-unicycle
Kingsong | 650
Begode | 900

# guitar-amp
Fender | 190
`;
