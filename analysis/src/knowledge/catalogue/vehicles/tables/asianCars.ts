/** Japanese, Korean and Chinese cars and vans. Model-labelled; parseTable.ts gives the format. */
export const ASIAN_CARS = `
# Toyota
Aygo* | city | I 2005 68hp 10800 | II 2014-2022 70hp 13500
Aygo X* | city | 2022 75hp 19000
iQ | city | 2009-2014 72hp 14500
Yaris* | city | I 1999 75hp 13000 | II 2005 85hp 15500 | III 2011 95hp 19000 | IV 2020 116hp 24500
GR Yaris* | sports | 2020 270hp 42000
Yaris Cross* | suv | 2021 120hp 29500
Auris* | compact | I 2007 120hp 22500 | II 2013-2019 130hp 27000
Corolla* | compact | 1992-2007 105hp 18500 | XII 2019 140hp 33000
Corolla Cross* | suv | 2022 175hp 39500
Verso, corolla verso | mpv | 2002-2018 125hp 26500
Prius* | compact | II 2004 110hp 26500 | III 2009 136hp 30000 | IV 2016 122hp 34000 | V 2023 223hp 44000
Avensis* | family | 1998-2018 130hp 27500
Camry* | family | 1992-2004 160hp 29000 | VIII 2019 218hp 41000
C-HR* | suv | I 2016 135hp 32000 | II 2024 165hp 39000
RAV4* | suv | I 1994 129hp 22000 | II 2000 125hp 27000 | III 2006 150hp 32000 | IV 2013 165hp 36000 | V 2019 222hp 45000
bZ4X* | electric suv | 2022 210hp 47000
Land Cruiser*, kdj | offroad | 1985 130hp =16000 | 120 2003 170hp 46000 | 150 2009 185hp 58000 | 250 2024 205hp 85000
Hilux* | offroad | 1989 95hp =10000 | VII 2005 150hp 32000 | VIII 2016 170hp 44000
Proace* | van | 2013 135hp 37000
Proace City* | combi | 2020 115hp 27500
Celica* / MR2* | sports | 1990-2006 150hp =8000
GT86* / GR86* | sports | 2012-2024 210hp 34000
Supra | sports | 2019 320hp 67000

# Lexus
CT, ct200h | compact | 2011-2020 136hp 33000
IS | family | 1999-2020 200hp 42000
ES | luxury | 2019 218hp 58000
LBX | suv | 2024 136hp 38000
UX | suv | 2019 184hp 43000
NX | suv | I 2014 197hp 52000 | II 2021 275hp 68000
RX | luxury | 2003 300hp 75000

# Nissan
Micra* | city | K11 1992 60hp 10000 | K12 2003 75hp 13000 | K13 2010 82hp 14000 | K14 2017-2023 90hp 18500
Pixo | city | 2009-2013 68hp 9000
Note | city | 2006-2017 88hp 17000
Almera / Primera | compact | 1995-2007 110hp 19000
Pulsar | compact | 2014-2018 115hp 23000
Juke | suv | I 2010 115hp 21500 | II 2019 120hp 27000
Qashqai*, quashqai, qashquai, qashqai+2 | suv | I 2007 122hp 26000 | II 2014 125hp 29500 | III 2021 160hp 37000
X-Trail* | suv | I 2001 135hp 30000 | II 2007 160hp 34000 | III 2014 145hp 36000 | IV 2022 205hp 48000
Murano | suv | 2004-2015 230hp 48000
Leaf | electric compact | I 2011 109hp 31000 | II 2018-2025 160hp 37000
Ariya* | electric suv | 2022 240hp 53000
Navara* | offroad | D22 1998 133hp 25000 | D40 2005 180hp 34000 | NP300 2016-2022 180hp 40000
Pathfinder / Terrano* | offroad | 1993-2014 150hp 35000
Patrol | offroad | 1988-2010 140hp =13000
350Z* / 370Z* | sports | 2003-2020 310hp =22000
GT-R | sports | 2009-2022 540hp =82000
NV200* / Townstar* | van | 2009 100hp 22500
Primastar* / NV300* | van | 2002 120hp 31000
Cabstar* / Interstar* / NV400* | van | 2000 130hp 33000

# Infiniti
Q30 / QX30 | compact | 2016-2019 150hp 34000
Q50 | family | 2014-2019 220hp 46000

# Honda
Jazz | city | I 2002 83hp 15000 | II 2008 95hp 17500 | III 2015 102hp 19000 | IV 2020 112hp 26500
Civic* | compact | VII 1995 105hp 18000 | VIII 2006 130hp 23500 | IX 2012 130hp 25000 | X 2017 145hp 28000 | XI 2022 184hp 37000
+ Type R | sports | 2001-2011 200hp =13500 | 2015 320hp 41000 | XI 2023 329hp 58000
Accord | family | 1998-2015 155hp 30000
HR-V | suv | I 1999-2005 110hp 20000 | II 2015 128hp 27000 | III 2021 131hp 35000
CR-V* | suv | II 1997 145hp 28000 | III 2007 148hp 33000 | IV 2012 150hp 35000 | V 2018 184hp 44000
S2000 | sports | 1999-2009 240hp =31000

# Mazda
Mazda2* | city | I 2003 82hp 14500 | II 2015 92hp 19500
Mazda3* | compact | I 2003 115hp 21500 | III 2013 130hp 26000 | IV 2019 145hp 31000
Mazda5* | mpv | 2005-2015 125hp 25000
Mazda6* | family | I 2002 140hp 27000 | III 2013-2023 165hp 36000
CX-3 | suv | 2015-2021 120hp 25000
CX-30 | suv | 2019 150hp 32500
CX-5 | suv | I 2012 160hp 33000 | II 2017 170hp 39500
CX-60 | suv | 2022 290hp 58000
MX-30 | electric suv | 2020 145hp 36000
MX-5*, miata | sports | NA 1989 115hp =9000 | NB 1998 125hp =7500 | NC 2005 140hp 27000 | ND 2015 155hp 32500
RX-8 | sports | 2003-2011 215hp 34000

# Suzuki
Alto | city | 1998-2015 65hp 9000
Celerio* | city | 2015-2020 68hp 11000
Splash | city | 2008-2015 72hp 11500
Wagon R | city | 1998-2008 70hp 10500
Swift | city | II 2005 88hp 14000 | III 2010 92hp 15000 | IV 2017 90hp 17500 | V 2024 83hp 20500
+ Sport | city | 2006-2023 135hp 20500
Ignis | city | I 2001-2008 88hp 14000 | II 2017-2025 87hp 17500
Swace* | compact | 2020 130hp 32000
Baleno | city | 2016-2020 95hp 17000
SX4 | suv | 2006-2014 115hp 19500
S-Cross, sx4 s cross | suv | 2013 125hp 27500
Vitara* | suv | I 1988-2004 90hp =5500 | II 2015 122hp 25500
Grand Vitara* | offroad | 1998-2015 125hp 25000
Jimny* | offroad | III 1985 82hp =8500 | IV 2018-2024 102hp =25000
Samurai, santana | offroad | 1985-2004 64hp =6500

# Mitsubishi
Space Star* / Colt | city | 1998 78hp 14500
Lancer | compact | 2003-2016 130hp 22000
ASX | suv | 2010 125hp 26500
Eclipse Cross* | suv | 2018 175hp 38000
Outlander | suv | II 2003 150hp 33000 | III 2013 195hp 44000
Pajero* | offroad | II 1991 120hp 30000 | III 2000-2018 170hp 43000
L200 | offroad | III 1996 115hp 24000 | IV 2006 160hp 31000 | V 2015-2022 165hp 38000

# Subaru
Impreza* | compact | 1993-2020 140hp 26000
+ WRX, sti, gt | sports | 1994-2018 265hp =23000
Forester / Outback / XV | suv | 1997 155hp 35000

# Isuzu
D-Max* | offroad | 2004 163hp 36000

# Daihatsu
Terios* | suv | 1997-2012 95hp 18000
Sirion / Cuore | city | 1998-2012 70hp 11500

# Hyundai, hyundaï, hundai
i10 | city | I 2008 67hp 10500 | II 2014 70hp 13000 | III 2020 70hp 16500
Atos | city | 1998-2008 58hp 8500
i20 | city | I 2009 80hp 14000 | II 2015 88hp 17000 | III 2020 95hp 21500
Getz | city | 2002-2009 75hp 11500
i30 | compact | I 2007 110hp 20000 | II 2012 115hp 23000 | III 2017 125hp 27000
ix20 | mpv | 2010-2019 105hp 19000
ix35* | suv | 2010-2015 135hp 28000
i40 | family | 2011-2019 136hp 31000
Bayon | suv | 2021 100hp 23500
Kona | suv | I 2017 135hp 28000 | II 2023 145hp 34500
Tucson | suv | I 2004-2010 135hp 25000 | III 2015 135hp 32000 | IV 2021 200hp 40500
Santa Fe | suv | I 2001 145hp 33000 | III 2012 197hp 44000 | IV 2018 225hp 56000
Ioniq* | compact | 2016-2022 141hp 31000
Ioniq 5* / Ioniq 6* | electric suv | 2021 240hp 53000
Inster* | electric city | 2025 105hp 27000

# Kia
Picanto* | city | I 2004 65hp 10000 | II 2011 70hp 12000 | III 2017 70hp 15000
Rio | city | II 2000 90hp 13500 | III 2011 85hp 15500 | IV 2017-2023 95hp 18500
Ceed* / ProCeed | compact | I 2007 112hp 20000 | II 2012 122hp 23500 | III 2018 135hp 28000
XCeed* | suv | 2019 140hp 31000
Venga | mpv | 2010-2019 105hp 18500
Soul | suv | 2009-2023 135hp 25000
Stonic* | suv | 2017 108hp 23000
Niro | suv | I 2016 141hp 32000 | II 2022 150hp 37000
Sportage* | suv | II 2004 135hp 25000 | III 2010 130hp 28500 | IV 2016 135hp 32500 | V 2022 195hp 41000
Sorento* | suv | I 2002 155hp 34000 | II 2009 197hp 43000 | IV 2020 250hp 60000
Stinger | family | 2017-2022 320hp 55000
Carens | mpv | 2002-2019 130hp 25500
EV3 | electric suv | 2024 204hp 41000
EV6 | electric suv | 2021 270hp 56000

# SsangYong, kgm
Tivoli | suv | 2015 125hp 22500
Korando* / Kyron* / Actyon* | suv | 2005 155hp 28000
Rexton* | offroad | 2003 180hp 39000

# MG
MG3 | city | 2024 170hp 21500
MG4 | electric compact | 2022 200hp 32500
MG5 | electric compact | 2022 165hp 34000
ZS | suv | 2020 135hp 23500
EHS / HS | suv | 2021 250hp 36500
Marvel R | electric suv | 2021-2024 220hp 45000
MGF / TF | sports | 1995-2005 130hp =5500
MGB | sports | 1962-1980 95hp =14000

# BYD
Dolphin | electric compact | 2023 170hp 31000
Atto 3 / Atto 2 | electric suv | 2022 195hp 37000
Seal | electric family | 2023 380hp 47000
Seal U | suv | 2024 230hp 40000

# Lynk & Co, lynk
01 | suv | 2021 261hp 43000

# Omoda
Omoda 5 | suv | 2024 170hp 29000

# Jaecoo
Jaecoo 7, j7 | suv | 2024 220hp 36000

# Leapmotor
T03 | electric city | 2024 95hp 19000
`;
