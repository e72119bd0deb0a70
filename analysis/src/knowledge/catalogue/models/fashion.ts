/**
 * Model-labelled, January 2027.
 * `# brand | kind | traits`, then `name, aliases | release | new price | used price | size`.
 */
export const FASHION_MODELS = `
# Nike | trainers | famous faked
Air Force [1/one], af1 | 1982 | 120 | 42
Dunk [Low/High] | 1985 | 120 | 45
~Air Max | 1987 | 150 | 42
Air Max 1 | 1987 | 150 | 58
Air Max 90 | 1990 | 150 | 48
Air Max 95 | 1995 | 190 | 70
Air Max 97 | 1997 | 190 | 55
Air Max 270 | 2018 | 160 | 42
Air Max Plus, [air max] tn, nike requin | 1998 | 190 | 70
Nike Blazer | 1973 | 110 | 30
Cortez | 1972 | 100 | 38
Nike + Shox | 2000 | 170 | 68
VaporMax | 2017 | 220 | 60
Huarache | 1991 | 130 | 32
P-6000 | 2019 | 120 | 55
Vomero | 2011 | 160 | 70
V2K | 2023 | 120 | 52
Nike + Pegasus | 2020 | 140 | 45
Vaporfly | 2019 | 260 | 105
Alphafly | 2020 | 310 | 145
Court {Vision/Borough} | 2019 | 80 | 24
Air Max {720/2090/200} | 2019 | 190 | 45
Air Max Dn | 2024 | 170 | 65
Air Max 98 | 1998 | 180 | 58
[Air] [More] Uptempo | 1996 | 180 | 68
Nike + React | 2018 | 140 | 36
M2K [Tekno] | 2018 | 110 | 35
Metcon | 2020 | 140 | 50
Nike + Waffle | 2020 | 110 | 35
Nike + Sacai | 2019 | 180 | 150
Air Rift | 1996 | 120 | 45
Killshot | 2010 | 100 | 42
SB Dunk, dunk sb | 2002 | 130 | 78
Nike + Initiator | 2023 | 85 | 40

# Nike | trainers | faked collectable
Dunk [Low] + {Travis Scott/Off-White} | 2020 | 170 | 650

# Jordan | trainers | faked
[Air] Jordan 1 [Mid/Low], aj1 | 1985 | 140 | 55
[Air] Jordan 1 + High | 1985 | 190 | 90
[Air] Jordan 3 | 1988 | 210 | 95
[Air] Jordan 4, aj4 | 1989 | 220 | 115
[Air] Jordan 5 | 1990 | 210 | 95
[Air] Jordan 6 | 1991 | 210 | 90
[Air] Jordan 11 | 1995 | 230 | 105

# Jordan | trainers | faked collectable
[Air] Jordan 1 + Travis Scott + [Low] | 2019 | 160 | 380

# Adidas | trainers | famous faked
Samba | 1950 | 120 | 50
Adidas + Gazelle | 1966 | 110 | 42
[Handball] Spezial | 1979 | 110 | 52
Adidas + Campus, campus 00 | 1983 | 120 | 42
Stan Smith | 1971 | 110 | 28
Superstar | 1969 | 120 | 28
Adidas + Forum | 1984 | 110 | 33
SL 72 | 1972 | 100 | 48
Ultraboost | 2015 | 180 | 48
NMD | 2015 | 140 | 35
Ozweego | 2019 | 120 | 32
Adizero | 2020 | 180 | 78
Yeezy [Boost] 350 | 2015 | 230 | 100
Yeezy [Boost] 700 | 2017 | 300 | 130
Adidas + Continental [80] | 2018 | 100 | 24
Adidas + ZX | 2014 | 110 | 32
Adidas + Nizza | 2018 | 75 | 22
Adidas + Taekwondo | 2024 | 100 | 52
Adidas + Terrex | 2020 | 140 | 45
Yeezy {Slide/Foam} | 2020 | 80 | 48
Yeezy 500 | 2018 | 200 | 95

# New Balance | trainers | faked
530 | 1992 | 120 | 48
550 | 1989 | 140 | 45
574 | 1988 | 110 | 32
327 | 2020 | 120 | 40
2002R | 2020 | 150 | 65
1906[R] | 2022 | 160 | 72
9060 | 2022 | 190 | 80
990 | 1982 | 240 | 100
740 | 2024 | 120 | 62
{373/500/237} | 2015 | 90 | 26
{480/CT302} | 2022 | 110 | 38
{991/993/992/1500} | 2001 | 240 | 110
204L | 2025 | 130 | 80
Fresh Foam, 1080 | 2022 | 170 | 58

# Asics | trainers | famous faked
[Gel-]Kayano [14] | 2008 | 170 | 72
Gel-NYC | 2023 | 150 | 70
Gel-1130 | 2008 | 110 | 55
[Gel-]Nimbus | 2020 | 190 | 62
Gel-Quantum | 2015 | 180 | 52
Gel-Lyte | 1990 | 130 | 42
GT-2160 | 2023 | 140 | 65
Novablast | 2022 | 150 | 65
[Gel-]Cumulus + asics | 2020 | 160 | 50
[Gel-]Trabuco | 2020 | 160 | 58

# Converse | trainers
*Chuck Taylor, all star | 1917 | 75 | 24
*Chuck 70 | 2013 | 95 | 35
*Run Star | 2019 | 120 | 40

# Vans | trainers | famous
Old Skool | 1977 | 85 | 24
Sk8-Hi | 1978 | 95 | 26
Knu Skool | 2023 | 95 | 34

# Puma | trainers
Suede | 1968 | 90 | 25
*Speedcat | 1999 | 110 | 52
Palermo | 2023 | 90 | 35

# Salomon | trainers | famous
XT-6 | 2013 | 180 | 90
Speedcross | 2015 | 140 | 50

# Veja | trainers
Campo | 2019 | 140 | 50
V-10 | 2016 | 165 | 52
Esplar | 2015 | 120 | 38

# Onitsuka Tiger | trainers | faked
*Mexico 66 | 1966 | 130 | 62

# Hoka | trainers
Clifton | 2021 | 150 | 60
Bondi | 2021 | 170 | 68
Speedgoat | 2021 | 160 | 65

# Golden Goose | trainers | faked
Super-Star | 2007 | 480 | 180

# Balenciaga | trainers | faked
Triple S | 2017 | 895 | 250
Track | 2018 | 895 | 280
Speed | 2017 | 695 | 170

# On Running | trainers
*Cloudmonster | 2022 | 190 | 82
*Cloudtilt | 2023 | 170 | 88

# Reebok | trainers
Club C | 1985 | 100 | 28

# Saucony | trainers
Endorphin | 2021 | 220 | 80
ProGrid | 2023 | 160 | 70

# Alexander McQueen | trainers | faked
Oversized | 2015 | 520 | 150

# Louis Vuitton | trainers | faked
LV Trainer | 2019 | 1050 | 480

# Dior | trainers | faked
{B22/B23/B27/B30} | 2019 | 1000 | 430

# Gucci | trainers | faked
Ace | 2016 | 650 | 190
Rhyton | 2018 | 850 | 260

# Isabel Marant | trainers | faked
*Bekett | 2011 | 550 | 210

# Maison Margiela | shoes | faked
~Tabi | 1988 | 890 | 340
Replica, gat | 2002 | 590 | 230

# Christian Louboutin | heels | faked
*So Kate | 2013 | 745 | 340
Pigalle | 2004 | 745 | 280
Kate | 2019 | 745 | 360
Iriza | 2014 | 745 | 320
Very Privé | 2006 | 795 | 250
Hot Chick | 2015 | 795 | 430

# Salvatore Ferragamo | ballet-flats
Vara, varina | 1978 | 650 | 105

# Chanel | ballet-flats | faked
Ballerines | 1984 | 950 | 400

# Prada | shoes | faked
America's Cup | 1997 | 750 | 210
Monolith | 2019 | 1100 | 420
Cloudbust | 2018 | 850 | 230

# Paraboot | shoes
Michael | 1945 | 460 | 185
{Chambord/Reims/Avignon} | 1980 | 460 | 190

# Hermès | sandals | faked
Oran | 1997 | 610 | 380
Chypre | 2020 | 760 | 500

# Dr. Martens | ankle-boots
1460 | 1960 | 200 | 70
1461 | 1961 | 180 | 65
Jadon | 2013 | 230 | 95
2976 | 1976 | 200 | 72
Sinclair | 2018 | 230 | 100

# Timberland | ankle-boots
6-Inch, premium | 1973 | 220 | 60

# UGG | boots | faked
[Classic] [Ultra] Mini | 2010 | 170 | 70
Tasman | 2019 | 140 | 65
Tazz | 2022 | 150 | 72

# Birkenstock | sandals | faked
Arizona | 1973 | 100 | 42
Boston | 1976 | 150 | 68
Gizeh | 1983 | 90 | 35
Madrid | 1963 | 75 | 28

# J.M. Weston | loafers
180 | 1946 | 850 | 290

# Gucci | loafers | faked
{Horsebit/Jordaan/Princetown} | 1953 | 850 | 290

# Louis Vuitton | handbag | faked collectable
*Neverfull | 2007 | 1550 | 980
*Speedy | 1930 | 1450 | 680
Alma | 1934 | 1550 | 820
*Keepall | 1930 | 2000 | 950
*Pochette Métis | 2012 | 2050 | 1350
Pochette Accessoires | 1992 | 1150 | 580
Multi Pochette | 2019 | 2100 | 1250
*OnTheGo | 2019 | 2700 | 1700
Noé | 1932 | 1600 | 560
Félicie | 2016 | 1200 | 750
Artsy | 2010 | 2100 | 1000
Papillon | 1966 | 1500 | 560
Favorite | 2012 | 1300 | 850
Capucines | 2013 | 6000 | 3100
Graceful, delightful | 2017 | 1600 | 950
Bumbag | 2018 | 1700 | 1350
Ellipse | 1997 | 1500 | 620
Saint-Cloud | 1985 | 1200 | 550

# Chanel | handbag | faked collectable
Timeless, classique, classic flap | 1983 | 10300 | 4700
2.55 | 1955 | 10300 | 3900
Boy | 2011 | 6400 | 3200
Wallet on Chain, woc | 1997 | 3300 | 2000
Chanel 19 | 2019 | 6500 | 3800

# Hermès | handbag | faked collectable
Birkin, *sac birkin | 1984 | 9600 | 12500
Kelly | 1935 | 9400 | 10000
Evelyne | 1978 | 3100 | 1900
Constance | 1959 | 8300 | 8500
Picotin | 2002 | 2600 | 2700
Garden Party | 1964 | 3000 | 1700
Herbag | 1998 | 2500 | 1400

# Dior | handbag | faked collectable
Lady Dior | 1995 | 5900 | 2700
Saddle | 1999 | 3900 | 1900
Book Tote | 2018 | 3000 | 1750

# Gucci | handbag | faked
*[GG] Marmont | 2016 | 2100 | 880
Dionysus | 2015 | 2500 | 1000
Jackie | 1961 | 2900 | 950
Soho | 2012 | 1200 | 600
Ophidia | 2018 | 1500 | 700

# Saint Laurent | handbag | faked
Loulou | 2017 | 2500 | 1250
Kate | 2010 | 1900 | 900
Sac de Jour | 2013 | 2700 | 1050
Niki | 2018 | 2500 | 1350
{Envelope/College/Sunset} | 2016 | 2400 | 1200
Lou [Camera] | 2018 | 1450 | 800
Muse | 2006 | 1300 | 330
Le 5 à 7 | 2021 | 2100 | 1350

# Prada | handbag | faked
Re-Edition | 2019 | 1500 | 720
Galleria | 2007 | 3600 | 950

# Celine | handbag | faked
Triomphe | 2018 | 3600 | 2100
Luggage | 2010 | 2800 | 950
Belt [Bag] | 2014 | 2400 | 1150
Ava | 2020 | 1600 | 950
Trio | 2011 | 950 | 430
Trapèze | 2012 | 2000 | 580

# Chloé | handbag | faked
Marcie | 2010 | 1900 | 560
Woody | 2021 | 990 | 480
Paddington | 2005 | 1500 | 520
{Drew/Faye/Tess} | 2015 | 1600 | 480

# Balenciaga | handbag | faked
[Le] City | 2001 | 2300 | 750
Hourglass | 2019 | 2300 | 1000
[Le] Cagole | 2021 | 2100 | 1050

# Fendi | handbag | faked
Baguette | 1997 | 2900 | 1150
Peekaboo | 2009 | 4500 | 1700

# Loewe | handbag | faked
Puzzle | 2015 | 3100 | 1600

# Goyard | handbag | faked
Saint Louis | 2000 | 1600 | 1300

# Jacquemus | handbag | famous faked
[Le] Chiquito | 2018 | 590 | 270
Jacquemus + Bambino | 2020 | 690 | 370

# Longchamp | handbag | faked
*[Le] Pliage | 1993 | 125 | 55
[Le] Pliage + {Cuir/Xtra} | 2012 | 450 | 170
Roseau | 1993 | 550 | 140
Épure | 2021 | 290 | 165

# Polène | handbag | faked
Numéro {Un/1} | 2016 | 450 | 290
Numéro {Neuf/9} | 2021 | 450 | 330
Numéro {Dix/10} | 2021 | 420 | 310
*Cyme | 2022 | 420 | 310
Numéro {Sept/7/Huit/8} | 2019 | 420 | 280
{Béri/Tonca/Mokki/Nodde} | 2022 | 450 | 340

# Vanessa Bruno | handbag
Cabas | 1998 | 195 | 65

# Gérard Darel | handbag
24H, 24 heures | 2003 | 325 | 85

# Zadig & Voltaire | handbag | faked
Rock | 2012 | 375 | 150
Sunny | 2016 | 495 | 190

# Lancel | handbag
*Premier Flirt | 2006 | 750 | 210
Ninon | 2018 | 595 | 270
{BB/Brigitte Bardot} | 2010 | 850 | 270
Charlie | 2015 | 795 | 260

# Sézane | handbag
Milo | 2019 | 295 | 190
Claude | 2016 | 250 | 140

# Michael Kors | handbag | faked
Jet Set | 2011 | 275 | 70

# Marc Jacobs | handbag | faked
[The] Tote Bag | 2019 | 350 | 150
Snapshot | 2016 | 390 | 140

# Bottega Veneta | handbag | faked
Jodie | 2020 | 2600 | 1500
Cassette | 2019 | 2400 | 1100

# Stella McCartney | handbag | faked
*Falabella | 2010 | 995 | 340

# Mulberry | handbag | faked
*Bayswater | 2003 | 1400 | 430
Alexa | 2010 | 1300 | 450

# Coach | handbag | faked
Tabby | 2019 | 495 | 220
Brooklyn | 2024 | 350 | 220

# Fjällräven | backpack | faked
*Kånken | 1978 | 100 | 40

# Louis Vuitton | wallet | faked
Zippy | 2005 | 650 | 330
{Sarah/Victorine/Emilie} | 2005 | 520 | 260

# The North Face | holdall
*Base Camp | 1990 | 150 | 75

# The North Face | puffer-jacket | faked
*Nuptse, doudoune + 700 | 1992 | 350 | 135
Himalayan | 1994 | 400 | 160

# Moncler | puffer-jacket | faked
Maya | 2009 | 1450 | 580

# Canada Goose | puffer-jacket | faked
Expedition | 1990 | 1700 | 520
Chilliwack | 1990 | 1400 | 450
Langford | 2012 | 1600 | 490
Wyndham | 2015 | 1500 | 520

# Barbour | jacket | famous
Bedale | 1980 | 350 | 120
Barbour + Beaufort | 1983 | 380 | 125
Barbour + Ashby | 2012 | 330 | 135
Barbour + {Liddesdale/Annandale} | 1994 | 180 | 60
Beadnell | 2010 | 330 | 135
Barbour International | 1936 | 350 | 120

# Carhartt | jacket | faked
Detroit | 1954 | 220 | 125
Active | 1975 | 220 | 100
Michigan | 1990 | 200 | 85

# Arc'teryx | jacket | faked
Beta | 2000 | 500 | 240
Alpha SV | 1998 | 900 | 420
Atom | 2009 | 280 | 140

# Patagonia | fleece | famous
Retro-X | 1993 | 230 | 95
Better Sweater | 2010 | 150 | 55
Synchilla | 1985 | 140 | 55

# The North Face | fleece | faked
Denali | 1988 | 180 | 58

# Patagonia | jacket | famous
Torrentshell | 2010 | 200 | 85
Nano Puff | 2009 | 230 | 90

# Burberry | coat | faked
~Trench | 1914 | 2100 | 330

# Schott | leather-jacket
Perfecto | 1928 | 900 | 240

# Levi's | jeans
501 | 1947 | 110 | 23
511 | 2005 | 110 | 19

# Levi's | jacket
Trucker, sherpa | 1967 | 130 | 36

# The North Face | jacket | faked
Mountain [Light] | 1990 | 350 | 110
{Quest/Resolve/Antora} | 2015 | 130 | 42
Triclimate | 2015 | 260 | 85

# K-Way | jacket | faked
Le Vrai, claude | 1965 | 130 | 42
Jacques | 2010 | 300 | 95

# Nike | tracksuit | faked
*Tech Fleece | 2013 | 120 | 40

# Sézane | cardigan
Gaspard | 2017 | 100 | 58
Barry | 2016 | 100 | 52

# Sézane | jumper
Gaspard | 2017 | 100 | 58

# Ba&sh | jumper
Gaspard | 2020 | 225 | 85

# Rolex | watch | famous faked collectable
Submariner | 1953 | 10500 | 10500
~Datejust | 1945 | 9000 | 6500
Rolex + Daytona | 1963 | 16000 | 24000
GMT-Master [II] | 1955 | 11200 | 14000
Oyster Perpetual | 1931 | 6400 | 5300
Rolex Explorer [II] | 1953 | 7800 | 7200
Day-Date | 1956 | 40000 | 21000
Sea-Dweller | 1967 | 13700 | 10500
Yacht-Master | 1992 | 12500 | 10800
Air-King | 1958 | 7800 | 5200
Milgauss | 1956 | 9200 | 8500
Lady-Datejust | 1957 | 8500 | 4200
Sky-Dweller | 2012 | 16500 | 17500
Oysterdate | 1950 | 4000 | 2900
Rolex Cellini | 1970 | 12000 | 4200

# Omega | watch | famous faked collectable
~Speedmaster | 1957 | 7700 | 4200
~Seamaster | 1948 | 6000 | 2400
Seamaster + {Diver/300m/300} | 1993 | 6400 | 3400
Seamaster + {vintage/années/ancienne/quartz/cosmic} | 1965 | 1500 | 800
[Seamaster] Aqua Terra | 2002 | 6700 | 3400
[Seamaster] Planet Ocean | 2005 | 7500 | 3800
Omega Constellation | 1952 | 6500 | 1400
Omega De Ville | 1967 | 4500 | 950
Omega Genève | 1967 | 900 | 500

# Tudor | watch | famous faked collectable
Black Bay | 2012 | 4100 | 2700
Pelagos | 2012 | 5000 | 3200
Tudor Ranger | 2022 | 3300 | 2200
Tudor Royal | 2020 | 2800 | 1900
Tudor Prince | 1970 | 2500 | 1800

# Cartier | watch | faked collectable
~Tank | 1917 | 3700 | 2400
Santos | 1904 | 8000 | 5200
Panthère | 1983 | 4700 | 3200
Ballon Bleu | 2007 | 6800 | 3900
Must | 1977 | 3000 | 1500
Pasha | 1985 | 7000 | 2800

# TAG Heuer | watch | faked collectable
Carrera | 1963 | 5500 | 2300
Aquaracer | 2004 | 3000 | 1300
Formula 1 | 1986 | 1800 | 780
Monaco | 1969 | 7800 | 4200

# Breitling | watch | famous faked collectable
Navitimer | 1952 | 9000 | 4200
Superocean | 1957 | 5000 | 2400
Chronomat | 1984 | 8500 | 2900

# Longines | watch | collectable
*HydroConquest | 2007 | 1700 | 900
Spirit | 2020 | 2700 | 1650
Conquest | 1954 | 1500 | 850
Master [Collection] | 2005 | 2700 | 1500
Legend Diver | 2007 | 3000 | 1750
DolceVita | 1997 | 1600 | 780

# Tissot | watch
*PRX | 2021 | 395 | 250
*PRX + {Powermatic/automatique} | 2021 | 775 | 460
Seastar | 2018 | 795 | 390
Le Locle | 2003 | 675 | 310
Gentleman | 2019 | 875 | 450
PR 100 | 2015 | 350 | 150
T-Touch | 2010 | 950 | 300
T-Race | 2012 | 650 | 270
Visodate | 2010 | 650 | 320

# Hamilton | watch
*Khaki [Field] | 2018 | 645 | 390
*Jazzmaster | 2010 | 995 | 480
Murph | 2019 | 1050 | 720
Ventura | 1957 | 995 | 600
Intra-Matic | 2017 | 2300 | 1300

# Seiko | watch
Seiko 5 | 1963 | 180 | 110
[Seiko] 5 Sports, srpd | 2019 | 310 | 175
*Prospex | 2016 | 600 | 340
*Presage | 2016 | 480 | 280
*SKX | 1996 | 250 | 250
*Alpinist | 2020 | 780 | 500
{Turtle/Samurai} | 2016 | 520 | 300
Astron | 2015 | 2200 | 950
Seiko 5 + GMT | 2022 | 490 | 310

# Casio | watch
*G-Shock | 1983 | 110 | 60
F-91W | 1989 | 22 | 12
*Edifice | 2015 | 160 | 70
Pro Trek | 2015 | 280 | 135
{A168/A158} | 1990 | 45 | 22
*Mudmaster | 2016 | 400 | 220

# Swatch | watch | faked
*MoonSwatch + [Omega] + [Speedmaster], omega [x] swatch, swatch [x] omega | 2022 | 275 | 190
Scuba Fifty Fathoms + [Blancpain], blancpain [x] swatch, swatch [x] blancpain | 2023 | 400 | 280

# Jaeger-LeCoultre | watch | faked collectable
*Reverso | 1931 | 9500 | 5500

# IWC | watch | faked collectable
{Portugaise/Portugieser} | 1939 | 9500 | 5600
Portofino | 1984 | 5800 | 3100

# Panerai | watch | faked collectable
*Luminor | 1993 | 8000 | 4500

# Chanel | watch | faked collectable
J12 | 2000 | 7500 | 3000
Première | 1987 | 5500 | 2500

# Citizen | watch
*Tsuyosa | 2022 | 299 | 190
*Promaster | 2015 | 350 | 190

# Orient | watch
Bambino | 2012 | 280 | 140
{Kamasu/Mako} | 2018 | 300 | 165

# Audemars Piguet | watch | famous faked collectable
Royal Oak | 1972 | 30000 | 33000
Royal Oak Offshore | 1993 | 35000 | 20000

# Patek Philippe | watch | faked collectable
Nautilus | 1976 | 36000 | 85000
*Aquanaut | 1997 | 25000 | 48000
*Calatrava | 1932 | 32000 | 16000

# Cartier | bracelet | faked collectable
Love | 1969 | 7900 | 4900
Juste un Clou | 1971 | 8500 | 5200

# Cartier | ring | faked collectable
Love | 1978 | 2100 | 1200
Trinity | 1924 | 1800 | 900

# Van Cleef & Arpels | necklace | faked collectable
Alhambra | 1968 | 3000 | 2500

# Hermès | bracelet | faked
Clic [H/Clac] | 2000 | 690 | 400

# Van Cleef & Arpels | bracelet | faked collectable
Alhambra | 1968 | 4700 | 3600

# Dinh Van | bracelet | faked
Menottes | 1976 | 850 | 450

# Messika | bracelet | faked
[Baby] Move | 2007 | 2300 | 1300

# Hermès | scarf | faked
Carré | 1937 | 495 | 190

# Hermès | belt | faked
H, constance | 1967 | 850 | 380

# Ray-Ban | sunglasses | faked
*Wayfarer | 1952 | 160 | 62
Aviator | 1937 | 165 | 62
*Clubmaster | 1986 | 165 | 65
Ray-Ban Meta + [Wayfarer] | 2023 | 329 | 220
`;
