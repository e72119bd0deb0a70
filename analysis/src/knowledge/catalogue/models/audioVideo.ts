/**
 * Model-labelled, January 2027.
 * `# brand | kind | traits`, then `name, aliases | release | new price | used price | size`.
 */
export const AUDIO_VIDEO_MODELS = `
# Apple | earbuds | faked
AirPods [2/1] | 2019 | 179 | 50
AirPods 3 | 2021 | 199 | 80
AirPods 4 | 2024 | 149 | 105
AirPods Pro [1] | 2019 | 279 | 90
AirPods Pro 2 | 2022 | 299 | 130
AirPods Pro 3 | 2025 | 249 | 185

# Apple | headphones | faked
AirPods Max | 2020 | 629 | 310

# Samsung | earbuds
[Galaxy] Buds [2/Live/Plus/FE] | 2021 | 149 | 40
[Galaxy] Buds [2] Pro | 2022 | 229 | 65
[Galaxy] Buds 3 | 2024 | 179 | 70
[Galaxy] Buds 3 Pro | 2024 | 249 | 110

# Sony | earbuds | famous
WF-1000XM4 | 2021 | 279 | 80
WF-1000XM5 | 2023 | 319 | 135
WF-1000XM3 | 2019 | 249 | 45
LinkBuds [S] | 2022 | 179 | 65
WF-{C500/C700/C510}[N] | 2022 | 99 | 38

# Bose | earbuds
{QuietComfort/qc} [Ultra] Earbuds [II] | 2022 | 299 | 130

# Beats | earbuds | faked
*Powerbeats [Pro] | 2019 | 249 | 80
Fit Pro | 2022 | 229 | 90
Studio Buds [Plus] | 2021 | 149 | 58

# Google | earbuds
Pixel Buds [A] | 2021 | 99 | 42
Pixel Buds Pro [2] | 2023 | 229 | 105

# Nothing | earbuds
Ear [1/2/a] | 2023 | 129 | 55

# Jabra | earbuds
~Elite | 2021 | 179 | 50

# Sony | headphones
[WH-1000/1000/wh] XM3 | 2018 | 379 | 90
[WH-1000/1000/wh] XM4 | 2020 | 379 | 135
[WH-1000/1000/wh] XM5 | 2022 | 419 | 185
[WH-1000/1000/wh] XM6 | 2025 | 449 | 300
WH-CH720[N] | 2023 | 129 | 50
ULT Wear | 2024 | 199 | 90
WH-CH520 | 2023 | 59 | 26
Inzone {H9/H7/H5} | 2022 | 249 | 110
MDR-7506 | 1991 | 119 | 65

# Bose | headphones
{QuietComfort/qc} 25 | 2014 | 299 | 55
{QuietComfort/qc} 35 [II] | 2017 | 379 | 100
{QuietComfort/qc} 45 | 2021 | 349 | 140
{QuietComfort/qc} Ultra | 2023 | 499 | 240
{Headphones/nc/bose} 700 | 2019 | 399 | 145
~{QuietComfort/qc} [SC] | 2023 | 349 | 160

# Beats | headphones | faked
Solo 3 | 2016 | 299 | 70
Solo 4 | 2024 | 229 | 115
Studio 3 | 2017 | 349 | 90
Studio Pro | 2023 | 399 | 160

# Marshall | headphones | faked
Major {IV/4} | 2020 | 149 | 55
Major {V/5} | 2024 | 149 | 75

# Sennheiser | headphones
Momentum 4 | 2022 | 349 | 160
HD 25 | 2016 | 149 | 90
HD 600 | 1997 | 399 | 220
HD 650 | 2003 | 449 | 240
Momentum 3 | 2019 | 399 | 115
HD {560S/599/598} | 2020 | 199 | 100
HD 660[S] | 2017 | 499 | 260
HD 800[S] | 2016 | 1599 | 900
Accentum | 2023 | 179 | 85

# JBL | speaker
Go [3/2/4] | 2020 | 39 | 20
Clip [4/3/5] | 2021 | 59 | 30
Flip 4 | 2017 | 129 | 40
Flip 5 | 2019 | 129 | 52
Flip 6 | 2021 | 139 | 68
Flip 7 | 2025 | 149 | 90
Charge 3 | 2016 | 179 | 55
Charge 4 | 2018 | 179 | 72
Charge 5 | 2021 | 179 | 95
Charge 6 | 2025 | 199 | 125
Xtreme [2] | 2018 | 299 | 115
Xtreme 3 | 2020 | 299 | 155
Xtreme 4 | 2024 | 349 | 210
Boombox [2] | 2020 | 499 | 230
Boombox 3 | 2022 | 549 | 300
PartyBox {110/100/120} | 2021 | 399 | 220
PartyBox {310/300/320} | 2020 | 549 | 350
PartyBox 710 | 2021 | 799 | 500
Flip {3/Essential} | 2016 | 99 | 35
Pulse [3/4/5] | 2020 | 229 | 105
PartyBox Encore | 2022 | 299 | 170
PartyBox 1000 | 2019 | 1199 | 680
PartyBox {Stage/Club} [320/120] | 2024 | 499 | 320
Authentics | 2023 | 429 | 250

# Bose | speaker
SoundLink Mini [II/2] | 2015 | 199 | 80
SoundLink Flex | 2021 | 169 | 85
SoundLink Color [II] | 2016 | 139 | 55
SoundLink Revolve [Plus] | 2017 | 229 | 115
SoundTouch 10 | 2015 | 199 | 85
SoundTouch 20 | 2013 | 399 | 140
S1 Pro [Plus] | 2018 | 699 | 430
SoundLink Micro | 2017 | 119 | 52
SoundLink Max | 2024 | 449 | 270
SoundTouch 30 | 2014 | 599 | 210
Home Speaker {500/300} | 2018 | 429 | 190
SoundDock [II/III] | 2010 | 299 | 55
Portable {Smart/Home} Speaker | 2019 | 399 | 200

# Marshall | speaker | famous
Emberton [II/III] | 2020 | 149 | 75
Acton [II/III] | 2018 | 269 | 145
Stanmore [II/III] | 2018 | 369 | 200
Woburn [II/III] | 2018 | 549 | 310
Kilburn [II] | 2018 | 299 | 150
Stockwell [II] | 2019 | 229 | 105
Marshall Middleton | 2023 | 299 | 160
Marshall Willen | 2022 | 119 | 55
Tufton | 2019 | 449 | 240

# Ultimate Ears | speaker
Boom [3/2] | 2018 | 149 | 52
Megaboom [3] | 2018 | 199 | 75
Wonderboom [3/2] | 2019 | 99 | 38
*Hyperboom | 2020 | 399 | 210

# Sonos | speaker
One [SL] | 2017 | 229 | 115
Play:1 | 2013 | 229 | 85
Play:3 | 2011 | 349 | 100
Play:5 | 2015 | 579 | 220
Five | 2020 | 579 | 370
Era 100 | 2023 | 279 | 165
Era 300 | 2023 | 499 | 330
Roam [2] | 2021 | 179 | 95
Move [2] | 2019 | 399 | 240
Sub | 2016 | 799 | 420
Sub Mini | 2022 | 499 | 320

# Sonos | soundbar
Beam [2] | 2018 | 449 | 240
Arc | 2020 | 899 | 470
Arc Ultra | 2024 | 999 | 730
Ray | 2022 | 299 | 145
Playbar | 2013 | 799 | 220

# Apple | speaker | famous
HomePod [2] | 2018 | 349 | 200
HomePod mini | 2020 | 109 | 68

# Devialet | speaker
Phantom | 2017 | 2190 | 1100
Phantom {II/Reactor} | 2019 | 1190 | 700

# Bang & Olufsen | speaker
{Beosound/Beoplay} A1 [2] | 2020 | 279 | 125
Beolit | 2020 | 549 | 260
Beoplay A9 | 2015 | 2750 | 1350

# Harman Kardon | speaker
Onyx [Studio] [2/3/4/5/6/7/8] | 2020 | 249 | 95
Aura [Studio] [2/3/4] | 2020 | 299 | 145
SoundSticks [II/III/4] | 2015 | 249 | 100

# Sony | speaker
~SRS | 2020 | 129 | 48

# Focal | speaker
~Chorus | 2010 | 800 | 330
~Aria | 2014 | 2400 | 1250
~Chora | 2019 | 1200 | 650
~Alpha | 2015 | 600 | 340

# KEF | speaker
LS50 [Meta] | 2016 | 1199 | 650
LSX [II] | 2020 | 1299 | 680
{Q150/Q350} | 2017 | 599 | 310

# Yamaha | speaker
HS5 | 2013 | 380 | 230
{HS7/HS8} | 2013 | 560 | 340

# Technics | turntable | collectable
{SL-1200/sl 1210} [MK2] | 1979 | 600 | 620

# Audio-Technica | turntable
[AT-]LP60[X] | 2019 | 149 | 85
[AT-]LP120[X] | 2019 | 299 | 190

# Rega | turntable
Planar 1, rp 1 | 2016 | 349 | 220
Planar 2 | 2016 | 549 | 360
Planar 3, rp 3 | 2016 | 849 | 540

# Sony | turntable
PS-LX310[BT] | 2019 | 229 | 135

# Pioneer | dj-controller | famous
DDJ-200 | 2019 | 149 | 90
DDJ-400 | 2018 | 279 | 200
[DDJ-]FLX4 | 2022 | 319 | 240
DDJ-SB3 | 2018 | 259 | 150
DDJ-800 | 2019 | 899 | 600
DDJ-1000 | 2018 | 1299 | 850
[DDJ-]FLX10 | 2023 | 1649 | 1250
XDJ-RX2 | 2017 | 1699 | 1150
XDJ-RX3 | 2021 | 2099 | 1650
DDJ-FLX6 | 2020 | 649 | 420
DDJ-REV1 | 2022 | 299 | 200
DDJ-{SX2/SX/SX3} | 2015 | 999 | 450
DDJ-SB[2] | 2015 | 249 | 110
XDJ-RR | 2018 | 1099 | 800
XDJ-XZ | 2019 | 2399 | 1800
XDJ-{700/1000} | 2016 | 999 | 620
CDJ-2000 | 2014 | 2199 | 1100
CDJ-3000 | 2020 | 2599 | 2000
DJM-900 | 2016 | 2299 | 1400
DJM-{450/250} | 2017 | 599 | 370

# Shure | microphone | famous
SM58 | 1966 | 119 | 70
SM7B | 2001 | 399 | 260
MV7 | 2020 | 269 | 145

# Rode | microphone
NT1[-A] | 2004 | 199 | 115
NT-USB [Mini/Plus] | 2014 | 149 | 70
Wireless GO [II] | 2021 | 299 | 135
VideoMic [Pro/GO] | 2017 | 179 | 70
PodMic | 2019 | 109 | 65

# Logitech | microphone
*Blue Yeti | 2009 | 139 | 52

# HyperX | microphone
*QuadCast [S] | 2020 | 159 | 70

# Zoom | microphone
H4n [Pro] | 2016 | 229 | 115
{H6/H5} | 2014 | 349 | 190
H1[n] | 2018 | 99 | 55

# DJI | microphone
Mic [2] | 2023 | 349 | 180
Mic Mini | 2024 | 169 | 85

# Focusrite | audio-interface
Scarlett Solo [2/3/4] | 2019 | 119 | 62
[Scarlett] 2i2 [2/3/4] | 2019 | 169 | 88

# Rode | audio-interface
*RodeCaster [Pro] | 2020 | 649 | 340

# Universal Audio | audio-interface
*Apollo Twin | 2019 | 999 | 520

# Apple | streaming-box
Apple TV [3/4/HD] | 2015 | 159 | 50
Apple TV 4K [2/3] | 2021 | 169 | 105

# Nvidia | streaming-box
Shield [TV] [Pro] | 2019 | 219 | 135

# LG | television
~OLED | 2020 | 1500 | 520 | 55
OLED + CX | 2020 | 1799 | 480 | 55
OLED + C1 | 2021 | 1699 | 540 | 55
OLED + C2 | 2022 | 1699 | 620 | 55
OLED + C3 | 2023 | 1799 | 720 | 55
OLED + C4 | 2024 | 1699 | 800 | 55
OLED + C5 | 2025 | 1699 | 920 | 55
OLED + G3 | 2023 | 2399 | 930 | 55
OLED + G4 | 2024 | 2399 | 1100 | 55
OLED + {C9/B9/C8/B8/BX} | 2019 | 1699 | 400 | 55
OLED + {B2/B1/A1/A2/CS} | 2022 | 1299 | 500 | 55
OLED + {B4/B3} | 2024 | 1299 | 660 | 55
OLED + {G2/G1} | 2022 | 2199 | 760 | 55
OLED + G5 | 2025 | 2399 | 1300 | 55

# Samsung | television
*The Frame | 2022 | 1299 | 520 | 55
~QLED | 2021 | 899 | 330 | 55
~Neo QLED | 2022 | 1499 | 530 | 55
~OLED | 2023 | 1799 | 750 | 55

# Sony | television
Bravia + OLED, tv + oled | 2021 | 1799 | 650 | 55

# Philips | television
~Ambilight | 2021 | 699 | 260 | 55
OLED + [Ambilight] | 2021 | 1499 | 560 | 55

# Epson | projector
~EH-TW | 2018 | 799 | 340

# XGIMI | projector
Horizon [Pro/Ultra] | 2022 | 1399 | 650
MoGo [2] [Pro] | 2022 | 499 | 250
Halo [Plus] | 2021 | 799 | 400

# Samsung | projector
[The] Freestyle | 2022 | 799 | 320

# Nebula | projector
Capsule [II/3] | 2019 | 399 | 150

# Sony | headphones | famous
Pulse 3D | 2020 | 99 | 45
Pulse Elite | 2024 | 149 | 90

# Logitech | headphones
G Pro X | 2019 | 129 | 55
*Astro A50 | 2019 | 319 | 120

# SteelSeries | headphones
~*Arctis | 2020 | 179 | 65

# JBL | headphones
~Tune | 2021 | 59 | 24

# Shokz | headphones
*OpenRun [Pro] | 2022 | 159 | 80

# Beyerdynamic | headphones
DT {770/990/880} [Pro] | 1985 | 159 | 88

# Audio-Technica | headphones
[ATH-]M50x | 2014 | 159 | 85

# Focal | headphones
Bathys | 2022 | 799 | 440
Clear | 2017 | 1499 | 650

# Sonos | headphones
Ace | 2024 | 499 | 250

# HyperX | headphones
~Cloud | 2020 | 99 | 38

# Bose | soundbar
Solo 5 | 2015 | 279 | 100
[Smart] Soundbar 700 | 2018 | 899 | 370
[Smart] Soundbar {300/500/600} | 2020 | 499 | 230
[Smart] Soundbar {900/Ultra} | 2021 | 999 | 520
SoundTouch 300 | 2016 | 799 | 260

# Sennheiser | soundbar
Ambeo | 2020 | 1999 | 850

# Sonos | amplifier
Sonos Amp | 2019 | 799 | 520
Connect [Amp] | 2012 | 499 | 150

# Apple | ipod
iPod Classic | 2007 | 249 | 125
iPod Nano [2/3/4/5/6/7] | 2010 | 159 | 45
iPod Shuffle [2/3/4] | 2010 | 55 | 25
iPod Touch [2/3/4/5/6/7] | 2015 | 229 | 60

# Denon | hi-fi-system
*Ceol | 2018 | 549 | 240
D-M{41/40/39} | 2017 | 379 | 170
`;
