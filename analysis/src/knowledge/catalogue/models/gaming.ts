/**
 * Model-labelled, January 2027.
 * `# brand | kind | traits`, then `name, aliases | release | new price | used price | size`.
 */
export const GAMING_MODELS = `
# Sony | games-console | famous
{PlayStation/ps/play} 5 | 2020-11 | 549 | 340
{PlayStation/ps} 5 + {Digital/digitale/sans lecteur} | 2020-11 | 449 | 290
{PlayStation/ps} 5 Slim | 2023-11 | 549 | 375
{PlayStation/ps} 5 + Slim + {Digital/digitale/sans lecteur} | 2023-11 | 449 | 320
{PlayStation/ps} 5 Pro | 2024-11 | 799 | 600
{PlayStation/ps/play} 4 | 2013-11 | 399 | 100
{PlayStation/ps} 4 Slim | 2016-09 | 299 | 115
{PlayStation/ps} 4 Pro | 2016-11 | 399 | 150
{PlayStation/ps} 3 | 2007 | 599 | 60

# Microsoft | games-console
Xbox Series X | 2020-11 | 499 | 350
Xbox Series S | 2020-11 | 299 | 185
Xbox One | 2013-11 | 499 | 75
Xbox One S | 2016 | 299 | 95
Xbox One X | 2017 | 499 | 135
Xbox 360 | 2005 | 399 | 48

# Nintendo | handheld-console | famous
Switch | 2017-03 | 329 | 140
Switch + Lite | 2019-09 | 219 | 100
Switch + OLED | 2021-10 | 349 | 195
Switch 2 | 2025-06 | 469 | 370

# Nintendo | retro-console | famous collectable
Wii | 2006 | 249 | 45
Wii U | 2012 | 349 | 95
GameCube | 2002 | 199 | 90
Nintendo 64, n64 | 1997 | 150 | 85
Super Nintendo, snes, super nes | 1992 | 197 | 90
NES | 1987 | 180 | 80
{Super Nintendo/snes/super nes/nes} [Classic] Mini | 2017 | 89 | 75
Game Boy | 1990 | 90 | 70
Game Boy {Color/Pocket} | 1998 | 80 | 75
Game Boy Advance, gba | 2001 | 120 | 75
{Game Boy Advance/gba/game boy} SP | 2003 | 129 | 95
Nintendo DS [Lite], ds lite, dsi [xl] | 2006 | 149 | 45
2DS | 2013 | 129 | 80
3DS | 2011 | 249 | 100
3DS XL | 2012 | 199 | 135
New {3DS/2DS} [XL] | 2015 | 199 | 185
Game & Watch | 1982 | 40 | 60
Game Boy Micro | 2005 | 99 | 190

# Sony | retro-console | famous collectable
{PlayStation/ps} {1/one} | 1995 | 320 | 50
{PlayStation/ps} 2 | 2000 | 455 | 60
PSP | 2005 | 249 | 70
{PS/playstation} Vita | 2012 | 249 | 130

# Sega | retro-console | famous collectable
Mega Drive [2] | 1990 | 197 | 70
Master System [2] | 1987 | 150 | 65
Dreamcast | 1999 | 258 | 130
Sega Saturn | 1995 | 500 | 160
Game Gear | 1991 | 150 | 85

# SNK | retro-console | famous collectable
Neo Geo [AES] | 1991 | 500 | 550
Neo Geo {Mini/Pocket} | 2018 | 129 | 90

# Atari | retro-console | collectable
2600 | 1981 | 200 | 75

# Sony | handheld-console
*{PlayStation/ps/ps5} Portal | 2023-11 | 219 | 155

# Valve | handheld-console | famous
Steam Deck | 2022-02 | 419 | 280
Steam Deck + OLED | 2023-11 | 569 | 450

# Asus | handheld-console | famous
ROG [Xbox] Ally | 2023-06 | 699 | 370
ROG [Xbox] Ally X | 2024-07 | 899 | 620

# Lenovo | handheld-console
*Legion Go | 2023-11 | 799 | 440

# MSI | handheld-console
Claw | 2024 | 799 | 400

# Sony | controller | famous
DualSense, {manette/mando} [sony/de/pour/sans fil] {ps/playstation} 5, ps5 controller | 2020-11 | 75 | 42
DualSense Edge, manette ps5 edge | 2023-01 | 239 | 140
DualShock [4], manette [de] ps4, ps4 controller | 2013 | 60 | 24

# Microsoft | controller
Manette Xbox [Series/One] [X/S], xbox [wireless] controller | 2020 | 60 | 32
[Manette] Xbox Elite [Series] [2], manette elite | 2019 | 179 | 80

# Nintendo | controller | famous
Joy-Con | 2017 | 79 | 38
Switch Pro Controller, pro controller, manette + pro + switch | 2017 | 69 | 36

# Logitech | racing-wheel | famous
G29 | 2015 | 299 | 150
G920 | 2015 | 299 | 145
G923 | 2020 | 399 | 195
G27 | 2010 | 299 | 105

# Thrustmaster | racing-wheel
T150 | 2015 | 199 | 90
T248 | 2021 | 349 | 170
T300 [RS] | 2014 | 399 | 215
T128 | 2022 | 199 | 100
TMX | 2016 | 199 | 95
{T-GT/TS-XW/TS-PC} | 2018 | 699 | 370
T500 [RS] | 2011 | 499 | 190
T598 | 2024 | 499 | 370

# Fanatec | racing-wheel
{CSL/GT} DD [Pro] | 2021 | 699 | 480

# Meta | vr-headset | famous
Quest 2 | 2020-10 | 349 | 135
Quest 3 | 2023-10 | 549 | 360
Quest 3S | 2024-10 | 329 | 220
Quest Pro | 2022-10 | 1799 | 450
Oculus Rift [S] | 2019 | 449 | 90
~Oculus Quest | 2019 | 449 | 100

# Sony | vr-headset | famous
{PlayStation/ps} VR, casque vr ps4 | 2016 | 399 | 85
{PlayStation/ps} VR2, casque vr [2] ps5 | 2023-02 | 599 | 270

# Valve | vr-headset
Index | 2019 | 1079 | 420

# Pico | vr-headset
Pico 4 | 2022 | 429 | 200

# HTC | vr-headset
Vive [Pro] | 2018 | 799 | 210

# Apple | vr-headset
Vision Pro | 2024 | 3999 | 2300
`;
