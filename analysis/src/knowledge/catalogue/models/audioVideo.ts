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

# Sony | headphones
[WH-1000/1000/wh] XM3 | 2018 | 379 | 90
[WH-1000/1000/wh] XM4 | 2020 | 379 | 135
[WH-1000/1000/wh] XM5 | 2022 | 419 | 185
[WH-1000/1000/wh] XM6 | 2025 | 449 | 300
WH-CH720[N] | 2023 | 129 | 50
ULT Wear | 2024 | 199 | 90

# Bose | headphones
{QuietComfort/qc} 25 | 2014 | 299 | 55
{QuietComfort/qc} 35 [II] | 2017 | 379 | 100
{QuietComfort/qc} 45 | 2021 | 349 | 140
{QuietComfort/qc} Ultra | 2023 | 499 | 240
{Headphones/nc/bose} 700 | 2019 | 399 | 145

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

# Bose | speaker
SoundLink Mini [II/2] | 2015 | 199 | 80
SoundLink Flex | 2021 | 169 | 85
SoundLink Color [II] | 2016 | 139 | 55
SoundLink Revolve [Plus] | 2017 | 229 | 115
SoundTouch 10 | 2015 | 199 | 85
SoundTouch 20 | 2013 | 399 | 140
S1 Pro [Plus] | 2018 | 699 | 430

# Marshall | speaker | famous
Emberton [II/III] | 2020 | 149 | 75
Acton [II/III] | 2018 | 269 | 145
Stanmore [II/III] | 2018 | 369 | 200
Woburn [II/III] | 2018 | 549 | 310
Kilburn [II] | 2018 | 299 | 150

# Ultimate Ears | speaker
Boom [3/2] | 2018 | 149 | 52
Megaboom [3] | 2018 | 199 | 75
Wonderboom [3/2] | 2019 | 99 | 38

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

# Technics | turntable | collectable
{SL-1200/sl 1210} [MK2] | 1979 | 600 | 620

# Audio-Technica | turntable
[AT-]LP60[X] | 2019 | 149 | 85
[AT-]LP120[X] | 2019 | 299 | 190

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

# Shure | microphone | famous
SM58 | 1966 | 119 | 70
SM7B | 2001 | 399 | 260
MV7 | 2020 | 269 | 145

# Rode | microphone
NT1[-A] | 2004 | 199 | 115
NT-USB [Mini/Plus] | 2014 | 149 | 70

# Logitech | microphone
*Blue Yeti | 2009 | 139 | 52

# Focusrite | audio-interface
Scarlett Solo | 2019 | 119 | 62
[Scarlett] 2i2 | 2019 | 169 | 88

# Apple | streaming-box
Apple TV | 2015 | 159 | 50
Apple TV 4K | 2021 | 169 | 105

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

# Bose | soundbar
Solo 5 | 2015 | 279 | 100
[Smart] Soundbar 700 | 2018 | 899 | 370
`;
