/**
 * Model-labelled, January 2027.
 * `# brand | kind | traits`, then `name, aliases | release | new price | used price | size`.
 */
export const COMPUTER_MODELS = `
# Apple | macbook
~MacBook Air | 2018 | 1099 | 300 | 256
MacBook Air + {2013/2010/2011/2012/2014} | 2013 | 1099 | 110 | 128
MacBook Air + {2015/2016} | 2015 | 1099 | 145 | 128
MacBook Air + 2017 | 2017 | 1099 | 175 | 128
MacBook Air + {2019/2018} | 2019 | 1249 | 260 | 128
MacBook Air + 2020 | 2020 | 1199 | 360 | 256
{MacBook Air/macbook} + M1 + [2020] | 2020-11 | 1129 | 420 | 256
{MacBook Air/macbook} + M2 | 2022-07 | 1499 | 590 | 256
MacBook Air + 15 + M2 | 2023-06 | 1599 | 720 | 256
{MacBook Air/macbook} + M3 | 2024-03 | 1299 | 720 | 256
MacBook Air + 15 + M3 | 2024-03 | 1599 | 860 | 256
{MacBook Air/macbook} + M4 | 2025-03 | 1199 | 820 | 256
MacBook Air + 15 + M4 | 2025-03 | 1499 | 1020 | 256
~MacBook Pro | 2018 | 1499 | 400 | 256
MacBook Pro + {2012/2009/2010/2011/a1278} | 2012 | 1249 | 130 | 256
MacBook Pro + {2014/2013} | 2014 | 1299 | 180 | 256
MacBook Pro + 2015 | 2015 | 1449 | 220 | 256
MacBook Pro + {2017/2016} | 2017 | 1499 | 280 | 256
MacBook Pro + 2018 | 2018 | 1999 | 370 | 256
MacBook Pro + 2019 | 2019 | 1499 | 390 | 256
MacBook Pro + 16 + {2019/i9/i7} | 2019-11 | 2699 | 560 | 512
MacBook Pro + 2020 | 2020 | 1499 | 450 | 256
MacBook Pro + M1 + [2020] | 2020-11 | 1449 | 520 | 256
MacBook Pro + M2 | 2022-06 | 1599 | 680 | 256
MacBook Pro + M1 Pro + [14], macbook pro + 14 + {m1/2021} | 2021-10 | 2249 | 860 | 512
MacBook Pro + 16 + M1 [Pro] | 2021-10 | 2749 | 1020 | 512
MacBook Pro + M1 Max + [16/14] | 2021-10 | 3849 | 1350 | 1000
MacBook Pro + M2 Pro + [14], macbook pro + 14 + m2 | 2023-01 | 2399 | 1120 | 512
MacBook Pro + 16 + M2 [Pro] | 2023-01 | 2999 | 1330 | 512
MacBook Pro + M2 Max + [16/14] | 2023-01 | 4149 | 1780 | 1000
MacBook Pro + M3 | 2023-11 | 1999 | 1080 | 512
MacBook Pro + M3 Pro | 2023-11 | 2499 | 1420 | 512
MacBook Pro + M3 Max | 2023-11 | 3999 | 2250 | 1000
MacBook Pro + M4 | 2024-11 | 1899 | 1270 | 512
MacBook Pro + M4 Pro | 2024-11 | 2399 | 1720 | 512
MacBook Pro + M4 Max | 2024-11 | 3799 | 2800 | 1000
MacBook Pro + M5 | 2025-10 | 1799 | 1450 | 512
{MacBook Air/macbook} + M5 | 2026-03 | 1199 | 980 | 512
MacBook Neo | 2026-03 | 699 | 570 | 256
MacBook Pro + M5 Pro | 2026-03 | 2499 | 2080 | 1000
MacBook Pro + M5 Max | 2026-03 | 4199 | 3500 | 2000
MacBook Pro + 16 + M3 Pro | 2023-11 | 2999 | 1680 | 512
MacBook Pro + 16 + M4 Pro | 2024-11 | 2899 | 2100 | 512
MacBook [Retina] 12 | 2016 | 1449 | 240 | 256

# Apple | imac
~iMac + 21.5 | 2015 | 1249 | 230
~iMac + 27 | 2017 | 2099 | 380
iMac + M1 + [24], imac 24 | 2021-05 | 1449 | 680
iMac + M3 + [24] | 2023-11 | 1599 | 950
iMac + M4 + [24] | 2024-11 | 1499 | 1130
~iMac | 2016 | 1299 | 240
iMac + {2011/2009/2010/2012/2013/2008} + [21.5/27] | 2011 | 1299 | 130
iMac + 21.5 + {2017/2019/4k} | 2018 | 1499 | 330
iMac + 27 + {2017/5k} | 2017 | 2099 | 480
iMac + 27 + {2020/2019} + [5k] | 2020 | 2099 | 700

# Apple | mini-pc | famous
~Mac mini | 2014 | 549 | 150
Mac mini + M1 | 2020-11 | 799 | 300
Mac mini + M2 | 2023-01 | 699 | 390
Mac mini + M2 Pro | 2023-01 | 1549 | 750
Mac mini + M4 | 2024-11 | 699 | 530
Mac mini + M4 Pro | 2024-11 | 1649 | 1220
Mac Studio | 2022-03 | 2299 | 1300

# Microsoft | laptop | famous
Surface Pro 4 | 2015 | 999 | 120
Surface Pro 5 | 2017 | 949 | 160
Surface Pro 6 | 2018 | 1069 | 210
Surface Pro 7 [Plus] | 2019 | 1069 | 280
Surface Pro 8 | 2021 | 1179 | 430
Surface Pro 9 | 2022 | 1299 | 580
Surface Pro 11 | 2024 | 1199 | 750
Surface Go [2/3] | 2020 | 459 | 160
Surface Laptop Go [2/3] | 2021 | 699 | 250
Surface Laptop 3 | 2019 | 1149 | 270
Surface Laptop 4 | 2021 | 1129 | 360
Surface Laptop 5 | 2022 | 1179 | 500
Surface Laptop 7 | 2024 | 1199 | 750
Surface Laptop [2] | 2018 | 1149 | 200
Surface Book [2/3] | 2018 | 1749 | 380
Surface Pro 3 | 2014 | 799 | 90
Surface Pro X | 2019 | 1149 | 280
Surface Laptop Studio | 2022 | 1699 | 780

# Lenovo | laptop | famous
ThinkPad T460[s] | 2016 | 1200 | 115
ThinkPad T470[s] | 2017 | 1200 | 140
ThinkPad T480[s] | 2018 | 1300 | 190
ThinkPad T490[s] | 2019 | 1300 | 215
ThinkPad T14[s] | 2021 | 1400 | 330
~ThinkPad X1 [Carbon/Yoga] | 2020 | 1900 | 400
ThinkPad X270 | 2017 | 1200 | 120
ThinkPad X280 | 2018 | 1300 | 155
ThinkPad X13 | 2021 | 1300 | 290
ThinkPad {T450/T440/T430/T420}[s] | 2014 | 1100 | 90
ThinkPad {X260/X250/X240/X230/X220} | 2015 | 1200 | 95
ThinkPad {E14/E15/L14/L15/L13} | 2021 | 850 | 270
ThinkPad {T580/T590} | 2019 | 1300 | 240
ThinkPad X390 | 2019 | 1300 | 195
ThinkPad T14[s] + Gen {3/4} | 2023 | 1500 | 500
~ThinkPad {P1/P15/P52/P53/P14s} | 2020 | 2300 | 560

# Dell | laptop
~XPS 13 | 2020 | 1399 | 420
~XPS 15 | 2020 | 1899 | 620
Latitude 5490 | 2018 | 1100 | 150
Latitude 7490 | 2018 | 1400 | 175
Latitude 5400 | 2019 | 1100 | 180
Latitude 5420 | 2021 | 1200 | 260

# HP | laptop
[EliteBook] 840 G3 | 2016 | 1200 | 120
[EliteBook] 840 G5 | 2018 | 1300 | 180
[EliteBook] 840 G6 | 2019 | 1300 | 205
[EliteBook] 840 G8 | 2021 | 1400 | 300

# Asus | gaming-laptop
~*[ROG] Zephyrus | 2022 | 1999 | 950

# Nvidia | graphics-card
GTX 750 [Ti] | 2014 | 149 | 28
GTX 960 | 2015 | 219 | 35
GTX 970 | 2014 | 349 | 48
GTX 980 [Ti] | 2014 | 549 | 65
GTX 1050 [Ti] | 2016 | 159 | 48
GTX 1060 | 2016 | 279 | 60
GTX 1070 [Ti] | 2016 | 499 | 85
GTX 1080 | 2016 | 789 | 105
[GTX] 1080 Ti | 2017 | 829 | 140
GTX 1650 [Super/Ti] | 2019 | 159 | 75
GTX 1660 [Super/Ti] | 2019 | 249 | 100
RTX 2050 | 2022 | 200 | 90
RTX 2060 [Super] | 2019 | 369 | 130
RTX 2070 [Super] | 2019 | 529 | 160
RTX 2080 [Super] | 2019 | 749 | 195
[RTX] 2080 Ti | 2018 | 1259 | 250
RTX 3050 [Ti] | 2022 | 279 | 135
RTX 3060 | 2021 | 335 | 195
*[RTX] 3060 Ti | 2020 | 419 | 215
RTX 3070 | 2020 | 519 | 250
*[RTX] 3070 Ti | 2021 | 619 | 285
RTX 3080 | 2020 | 719 | 345
*[RTX] 3080 Ti | 2021 | 1199 | 430
RTX 3090 [Ti] | 2020 | 1549 | 680
RTX 4060 | 2023 | 329 | 235
*[RTX] 4060 Ti | 2023 | 439 | 295
RTX 4070 | 2023 | 659 | 420
*[RTX] 4070 Super | 2024 | 659 | 470
*[RTX] 4070 Ti | 2023 | 899 | 520
[RTX] 4070 Ti Super | 2024 | 889 | 630
RTX 4080 | 2022 | 1469 | 750
*[RTX] 4080 Super | 2024 | 1109 | 810
RTX 4090 | 2022 | 1949 | 1750
RTX 5050 | 2025 | 259 | 200
RTX 5060 | 2025 | 319 | 260
[RTX] 5060 Ti | 2025 | 459 | 380
RTX 5070 | 2025 | 649 | 510
*[RTX] 5070 Ti | 2025 | 884 | 740
RTX 5080 | 2025 | 1179 | 1020
RTX 5090 | 2025 | 2349 | 2450
GT 1030 | 2017 | 85 | 38
GTX {780/770/760} [Ti] | 2013 | 399 | 35

# AMD | graphics-card | famous
RX 570 | 2017 | 189 | 42
RX 580 | 2017 | 249 | 55
RX 5600 [XT] | 2020 | 299 | 100
RX 5700 [XT] | 2019 | 429 | 130
RX 6600 [XT] | 2021 | 339 | 150
RX 6650 [XT] | 2022 | 399 | 170
RX 6700 [XT] | 2021 | 479 | 230
RX 6750 [XT] | 2022 | 549 | 255
RX 6800 [XT] | 2020 | 649 | 320
RX 6900 [XT] | 2020 | 999 | 390
RX 7600 [XT] | 2023 | 299 | 195
RX 7700 [XT] | 2023 | 489 | 300
RX 7800 [XT] | 2023 | 549 | 380
RX 7900 [XT/GRE] | 2022 | 1049 | 530
RX 7900 XTX | 2022 | 1159 | 700
RX 9060 [XT] | 2025 | 369 | 310
RX 9070 | 2025 | 629 | 510
RX 9070 XT | 2025 | 689 | 590
RX {480/470} | 2016 | 249 | 42
RX 590 | 2018 | 279 | 70
RX {6500/6400/5500} [XT] | 2022 | 209 | 90
RX 6950 [XT] | 2022 | 1239 | 440
[RX] Vega {56/64} | 2017 | 499 | 90

# Intel | graphics-card
Arc {A750/A770} | 2022 | 349 | 170
Arc B580 | 2024 | 299 | 225

# AMD | processor
Ryzen [5] 2600[X] | 2018 | 199 | 30
Ryzen [5] 3600[X] | 2019 | 219 | 50
Ryzen [7] 3700X | 2019 | 359 | 80
Ryzen [5] 5600[X/G] | 2020 | 299 | 85
Ryzen [7] 5700[X/G] | 2022 | 319 | 115
Ryzen [7] 5800X | 2020 | 479 | 135
[Ryzen 7] 5800X3D | 2022 | 489 | 290
Ryzen [9] 5900X | 2020 | 589 | 200
Ryzen [5] 7600[X] | 2022 | 299 | 140
[Ryzen 7] 7800X3D | 2023 | 509 | 280
[Ryzen 7] 9800X3D | 2024 | 539 | 390
Ryzen [5] 1600 | 2017 | 229 | 22
Ryzen [7] 2700[X] | 2018 | 329 | 50
Ryzen [9] 3900X | 2019 | 529 | 140
Ryzen [5] 5500 | 2022 | 169 | 60
[Ryzen 7] 5700X3D | 2024 | 279 | 220
Ryzen [9] 5950X | 2020 | 849 | 270
Ryzen [5] 7500F | 2023 | 199 | 110
Ryzen [7] 7700[X] | 2022 | 419 | 185
Ryzen [9] 7900[X] | 2022 | 599 | 260
Ryzen [9] 7950X[3D] | 2022 | 799 | 400
Ryzen [5] 9600X | 2024 | 309 | 165
Ryzen [7] 9700X | 2024 | 399 | 235
Ryzen [9] 9950X[3D] | 2024 | 719 | 500

# Intel | processor
i7 8700[K] | 2017 | 389 | 75
i7 9700[K/F] | 2018 | 419 | 105
i9 9900K | 2018 | 549 | 180
i5 10400[F] | 2020 | 169 | 65
i5 12400[F] | 2022 | 199 | 90
i7 12700[K/KF] | 2021 | 459 | 175
i5 13600[K/KF] | 2022 | 379 | 170
i9 13900[K/KF] | 2022 | 719 | 330
i7 14700[K/KF] | 2023 | 479 | 270
i7 {7700/6700/4790}[K] | 2016 | 369 | 55
i5 {9400/8400/9600}[F/K] | 2019 | 199 | 45
i7 {10700/11700}[K/F] | 2020 | 399 | 135
i5 11400[F] | 2021 | 179 | 70
i5 12600[K/KF] | 2021 | 319 | 130
i9 12900[K/KF] | 2021 | 649 | 250
i5 {13400/14400}[F] | 2023 | 239 | 120
i7 13700[K/KF] | 2022 | 499 | 230
i5 14600[K/KF] | 2023 | 359 | 180
i9 14900[K/KF] | 2023 | 699 | 370

# Apple | stylus
Pencil [1] | 2015 | 99 | 48
Pencil 2 | 2018 | 135 | 62
Pencil Pro | 2024 | 149 | 90

# Apple | keyboard
*Magic Keyboard [2] | 2021 | 109 | 58
Magic Keyboard + iPad | 2020 | 339 | 150

# Apple | mouse
*Magic Mouse [2] | 2015 | 85 | 42
*Magic Trackpad [2] | 2015 | 135 | 70

# Logitech | mouse
MX Master [3S/3/2S] | 2022 | 129 | 52
G502 | 2018 | 89 | 32
[G Pro X] Superlight [2] | 2020 | 149 | 65

# Razer | mouse
DeathAdder | 2020 | 79 | 25
Viper | 2022 | 149 | 60
Basilisk | 2021 | 89 | 38

# Logitech | keyboard
MX Keys [Mini] | 2019 | 119 | 58
G915 | 2019 | 249 | 95
{K380/K400/K120} | 2016 | 45 | 18

# Elgato | keyboard
*Stream Deck [Mark 2] | 2021 | 149 | 85

# Razer | keyboard
BlackWidow | 2020 | 149 | 55
Huntsman | 2020 | 169 | 68

# SteelSeries | keyboard
Apex Pro | 2020 | 229 | 105

# Dell | monitor
[UltraSharp] U2720Q | 2020 | 649 | 230
[UltraSharp] U2723QE | 2022 | 699 | 330
~UltraSharp | 2019 | 350 | 100 | 24

# Samsung | monitor
Odyssey G3 | 2021 | 199 | 90 | 24
Odyssey G5 | 2020 | 299 | 150 | 27
Odyssey G7 | 2020 | 649 | 280 | 27
Odyssey [OLED/Neo] G9 | 2020 | 1499 | 680 | 49

# LG | monitor
*UltraGear | 2021 | 349 | 160 | 27

# Apple | monitor
*Studio Display | 2022 | 1749 | 1120

# Alienware | monitor
AW3423[DW/DWF] | 2022 | 1099 | 520 | 34

# Creality | 3d-printer | famous
Ender 3 [Pro/Max/Neo] | 2018 | 219 | 85
Ender 3 V2 | 2020 | 269 | 100
Ender 3 S1 [Pro/Plus] | 2022 | 399 | 145
Ender 3 V3 [SE/KE/Plus] | 2023 | 229 | 135
Ender 7 | 2021 | 699 | 190
CR-10[S] [Pro/Max] | 2018 | 499 | 150
Creality K1[C] | 2023 | 549 | 270
Creality K1 Max | 2023 | 899 | 450
Creality K2 [Plus/Pro] | 2024 | 1199 | 750
CR-6 [SE] | 2020 | 399 | 120
Halot | 2022 | 249 | 100
Ender [Creality] 5 [Pro/Plus] | 2019 | 399 | 160

# Bambu Lab | 3d-printer
A1 mini | 2023 | 199 | 160
A1 | 2023 | 339 | 250
A1 + {Combo/AMS} | 2023 | 489 | 370
P1P | 2022 | 599 | 330
P1S | 2023 | 649 | 420
P1S + {Combo/AMS} | 2023 | 849 | 580
X1 [Carbon/C] | 2022 | 1299 | 780
A1 mini + {Combo/AMS} | 2023 | 349 | 270
P2S | 2025 | 519 | 460
H2D | 2025 | 1899 | 1550
AMS [Lite] | 2022 | 299 | 190

# Prusa | 3d-printer
MK3[S] [Plus] | 2019 | 999 | 330
MK4[S] | 2023 | 1099 | 600
Mini [Plus] | 2020 | 459 | 220
Core One | 2025 | 1349 | 1000

# Elegoo | 3d-printer
~Mars | 2021 | 249 | 100
~Saturn | 2022 | 449 | 220
~Neptune | 2023 | 279 | 150
Centauri [Carbon] | 2025 | 329 | 240

# Anycubic | 3d-printer
~Kobra | 2023 | 299 | 145
~Photon | 2021 | 249 | 110
Mega | 2019 | 249 | 80
Vyper | 2021 | 359 | 120

# Artillery | 3d-printer
Sidewinder | 2021 | 399 | 150
Genius | 2020 | 299 | 110

# Cricut | cutting-machine
Maker | 2018 | 399 | 190
Maker {3/4} | 2021 | 459 | 260
Explore [Air] [2/3] | 2019 | 299 | 145
Joy [Xtra] | 2020 | 189 | 95

# Texas Instruments | calculator | famous
TI-83 | 2019 | 85 | 38
TI-82 | 2015 | 60 | 22
TI-Nspire | 2019 | 150 | 65

# NumWorks | calculator
NumWorks | 2019 | 83 | 50

# Garmin | bike-computer
Edge 130 [Plus] | 2018 | 199 | 80
Edge 520 [Plus] | 2016 | 299 | 85
Edge 530 | 2019 | 299 | 140
Edge 540 | 2023 | 399 | 230
Edge 830 | 2019 | 399 | 180
Edge 840 | 2023 | 499 | 300
Edge 1030 [Plus] | 2019 | 599 | 240
Edge 1040 | 2022 | 599 | 380
Edge Explore [2] | 2022 | 299 | 160

# Google | smart-speaker | famous
Nest Hub [2] | 2021 | 99 | 45
Nest Audio | 2020 | 99 | 48
{Nest/Google Home} Mini [2] | 2019 | 59 | 18

# Amazon | smart-speaker | famous
Echo Dot [2/3/4/5] | 2022 | 65 | 24
Echo Show [5/8] | 2021 | 109 | 50
Echo Studio | 2019 | 219 | 120

# Raspberry Pi | single-board-computer
{Raspberry Pi/raspberry} 3 | 2016 | 40 | 25
{Raspberry Pi/raspberry} 4 | 2019 | 69 | 50
{Raspberry Pi/raspberry} 5 | 2023 | 95 | 78

# Epson | printer
~*EcoTank | 2021 | 249 | 120

# HP | printer | famous
~DeskJet | 2020 | 65 | 25
~OfficeJet [Pro] | 2019 | 169 | 55

# HP | laser-printer
~*LaserJet | 2018 | 219 | 75

# Canon | printer | famous
~Pixma | 2019 | 89 | 32
~Selphy | 2019 | 139 | 70
~Maxify | 2021 | 299 | 130

# Synology | nas
{DS218/DS216/DS215/DS214}[j/play] [Plus] | 2017 | 279 | 140
{DS220j/DS223j/DS223} | 2021 | 219 | 150
DS220 Plus | 2020 | 359 | 260
DS224 Plus | 2023 | 379 | 300
{DS720/DS723} Plus | 2021 | 499 | 350
{DS918/DS418/DS420} [Plus] | 2018 | 549 | 340
{DS920/DS923/DS423} Plus | 2021 | 619 | 430

# Wacom | graphics-tablet
*Intuos [3/4/5] | 2018 | 89 | 40
*Intuos Pro | 2017 | 379 | 150
*Cintiq [16/13] | 2019 | 599 | 300
*Cintiq 22 | 2019 | 999 | 520
*Cintiq Pro | 2018 | 2199 | 950
Wacom One | 2020 | 399 | 160

# Ubiquiti | router
*Dream Machine [Pro], udm | 2020 | 379 | 220

# Logitech | webcam
{C920/C922} | 2016 | 99 | 35
Brio | 2017 | 219 | 80
StreamCam | 2020 | 159 | 55
{C270/C310} | 2012 | 35 | 14
`;
