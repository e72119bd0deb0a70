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
Thule | 320

# table-tennis-table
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
`;
