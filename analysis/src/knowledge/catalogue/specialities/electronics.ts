/**
 * Model-labelled, January 2027.
 * `# kind`, then `brand, aliases | usual used price in euros`.
 */
export const ELECTRONICS_SPECIALITIES = `
# nas
TerraMaster | 150
Asustor | 190
QNAP | 200
Synology | 230

# router
MikroTik | 55
Ubiquiti, unifi | 100
Starlink | 190

# graphics-tablet
Wacom | 65
Huion | 110
XP-Pen | 110

# cutting-machine
Silhouette Cameo | 160
Cricut | 180
Brother | 200

# laser-engraver
Ortur | 140
Sculpfun | 170
Atomstack | 170
xTool | 600

# keyboard
Keychron | 65
NuPhy | 85
Wooting | 150

# smart-ring
RingConn | 140
Oura | 160
Ultrahuman | 190
Samsung | 220

# helmet-intercom
Sena | 120
Cardo | 140

# fish-finder
Lowrance | 260
Garmin | 260
Humminbird | 300
Raymarine | 380

# portable-power-station
Jackery | 350
Bluetti | 420
EcoFlow | 430

# phone-case
Rhinoshield | 13
OtterBox | 15
Casetify | 18
Quad Lock | 20

# network-streamer
WiiM | 120
Eversolo | 580

# binoculars
Nikon | 90
Steiner | 170
Kite Optics | 300
Zeiss | 600
Leica | 900
Swarovski | 1300

# telescope
Sky-Watcher | 260
Celestron | 330
ZWO, seestar | 450
Vaonis | 1200
Unistellar | 1500

# thermal-camera
Flir | 240
Hikmicro | 650
Pulsar | 1100

# handheld-console
Miyoo | 45
Anbernic | 55
Retroid | 130
Analogue Pocket | 240
Ayaneo | 450

# racing-wheel
Moza | 380
Fanatec | 400
Simagic | 600

# sim-racing-rig
Next Level Racing | 280

# mini-pc
Beelink | 170
Minisforum | 270
Geekom | 270

# hi-fi-speakers
Sony | 60
Bose | 170
Yamaha | 200
JBL | 220
Sonos | 280
~Triangle | 320
Klipsch | 340
Cabasse | 380
~Focal | 450
KEF | 480
Bowers & Wilkins | 520

# headphones
Logitech | 50
Marshall | 55
Jabra | 60
Bose | 110
Bowers & Wilkins | 180
Bang & Olufsen | 190
~Focal | 380

# soundbar
LG | 95
Samsung | 115
Sony | 120
JBL | 140
Bose | 260

# turntable
Technics | 190
Pro-Ject | 230
Thorens | 290
Rega | 340

# dj-controller
Pioneer | 380
Denon | 520

# e-reader
Bookeen | 40
Vivlio | 65
PocketBook | 75
Boox | 240

# calculator
Casio | 30

# smartphone
Asus ROG | 260

# film-scanner
Reflecta | 120
Plustek | 180
Nikon | 500

# cb-radio
~President | 100
Yaesu | 330
Icom | 450

# card-reader
Zettle | 25
SumUp | 35
Ingenico | 70

# ssd
Samsung | 70

# projector
Vankyo | 45
Wanbo | 85
Yaber | 85
~Nebula | 170

# drone
Holy Stone | 65
Hubsan | 120
Potensic | 170
HoverAir | 250

# action-camera
Akaso | 40

# security-camera
Tapo | 22
~Blink | 35
Reolink | 55
Arlo | 85

# sat-nav
TomTom | 55

# label-printer
Dymo | 40
~Zebra | 130

# printer
Epson | 50

# dash-cam
Nextbase | 70
Viofo | 90
BlackVue | 150

# microphone
Elgato | 85

# single-board-computer
Raspberry Pi, raspberry | 45

# 3d-printer
Phrozen | 230

# speaker
Wharfedale | 170
Elipson | 220
JMlab | 220
Klipsch | 260
~Triangle | 300
~Dali | 300
Monitor Audio | 320
Davis Acoustics | 330
Cabasse | 330
~Focal | 380
Bowers & Wilkins | 400
KEF | 420
`;
