/** French cars, vans and microcars, with Dacia. Model-labelled; parseTable.ts gives the format. */
export const FRENCH_CARS = `
# Renault, renaud, renaut
Twingo* | city | I 1993 60hp 9000 | II 2007 70hp 11500 | III 2014-2024 75hp 14000 | IV 2026 82hp 20500
+ RS | sports | II 2008-2013 133hp =7000
Clio* | city | I 1990 60hp 10000 | II 1998 70hp 13000 | III 2005 80hp 16000 | IV 2012 90hp 18500 | V 2019 100hp 22000 | VI 2026 130hp 25500
+ RS | sports | II 2000 172hp =9500 | III 2006 200hp =13000 | IV 2013-2018 200hp 27000
+ Williams | sports | 1993-1996 150hp =32000
Mégane* | compact | I 1995 90hp 15500 | II 2002 105hp 20500 | III 2008 110hp 24500 | IV 2016-2024 125hp 28000
+ RS | sports | II 2004 225hp =11000 | III 2009-2016 265hp =17500 | IV 2018-2023 290hp 42000
+ E-Tech, ev60, ev40 | electric compact | 2022 218hp 41000
Scénic*, megane scenic | mpv | I 1996 100hp 19000 | II 2003 110hp 23500 | III 2009 115hp 26500 | IV 2016-2023 130hp 31000 | V 2024 218hp 45000
Grand Scénic* | mpv | II 2004 120hp 26000 | III 2009 125hp 29000 | IV 2016-2023 135hp 34000
Captur* | suv | I 2013 100hp 21500 | II 2020 120hp 27500
Kadjar* | suv | 2015-2022 130hp 30000
Arkana* | suv | 2021 145hp 34500
Austral | suv | 2022 175hp 40000
Symbioz* | suv | 2024 145hp 35500
Rafale | suv | 2024 220hp 50000
Koleos* | suv | I 2008-2016 150hp 31000 | II 2017-2023 170hp 39500
Espace, grand espace | mpv | II 1991 110hp 24000 | III 1996 125hp 29000 | IV 2002 150hp 37000 | V 2015 175hp 45000 | VI 2023 200hp 47500
Laguna* | family | I 1994 105hp 20000 | II 2001 120hp 25000 | III 2007-2015 135hp 29500
Talisman | family | 2015-2022 155hp 37500
Latitude | family | 2011-2015 160hp 34000
Fluence | compact | 2010-2015 105hp 22000
Safrane* | family | 1992-2000 135hp 29000
Vel Satis* | family | 2002-2009 160hp 38000
Avantime* | mpv | 2001-2003 180hp =9500
Modus, grand modus | city | 2004-2012 80hp 16000
Wind | sports | 2010-2013 110hp 19000
Zoe | electric city | I 2013 88hp 24500 | II 2019-2024 115hp 33000
Twizy* | electric prized microcar | 2012-2023 13hp 8500
Super 5*, supercinq | city | 1984-1996 55hp =2300
+ GT Turbo | sports | 1985-1991 120hp =18000
R5, renault 5 | city | 1972-1996 45hp =4000
+ E-Tech | electric city | 2024 140hp 32000
+ Alpine / GT Turbo | sports | 1976-1991 110hp =18000
R4, 4l, renault 4 | city | 1961-1993 34hp =5000
+ E-Tech | electric suv | 2025 150hp 34500
R19, 19 | compact | 1988-1996 80hp =1900
R21, 21 nevada | family | 1986-1995 90hp =2400
R25 | family | 1984-1992 120hp =3800
Kangoo*, kango | combi | I 1997 70hp 14000 | II 2008 90hp 20000 | III 2021 110hp 28500
Express | van | I 1985-2000 60hp 10000 | II 2021-2024 95hp 21000
Trafic, traffic | van | I 1981 70hp 17000 | II 2001 110hp 27000 | III 2014 130hp 36000
Master | van | II 1997 110hp 27000 | III 2010 135hp 38000 | IV 2024 150hp 48000

# Peugeot, peugot, pegeot, peujot
106 | city | 1991-2003 55hp 9500
+ Rallye / S16 | sports | 1993-2003 110hp =12000
107 | city | 2005-2014 68hp 10500
108 | city | 2014-2021 72hp 13500
1007 | city | 2005-2009 75hp 15500
iOn | electric city | 2010-2020 64hp 26000
205 | city | 1983-1998 60hp =2300
+ GTI | sports | 1984-1994 120hp =17000
+ Rallye / CTI | sports | 1986-1994 105hp =11000
206 | city | 1998-2009 75hp 13500
+ RC / S16 | sports | 1999-2007 150hp 19500
206+, 206 plus | city | 2009-2013 68hp 12500
207, 207+ | city | 2006-2014 90hp 16500
208 | city | I 2012 88hp 18000 | II 2019 100hp 23000
+ GTI | sports | I 2013-2018 208hp 26500
2008 | suv | I 2013 105hp 22500 | II 2020 125hp 29000
306 | compact | 1993-2002 90hp 15500
+ S16 | sports | 1993-2001 163hp =9000
307 | compact | 2001-2008 110hp 20500
308 | compact | I 2007 112hp 23000 | II 2013 125hp 27000 | III 2021 140hp 34000
+ GTI | sports | II 2015-2020 270hp 38500
309 | compact | 1985-1993 75hp =2000
3008 | suv | I 2009 125hp 28000 | II 2016 135hp 35500 | III 2024 150hp 43000
4007 | suv | 2007-2012 156hp 35000
4008 | suv | 2012-2016 115hp 33000
405 | family | 1987-1997 90hp =2400
406 | family | 1995-2004 115hp 23000
407 | family | 2004-2011 130hp 27000
408 | family | 2022 160hp 42000
504 | family | 1968-1983 95hp =7500
505 | family | 1979-1992 100hp =5000
508 | family | I 2011 140hp 32000 | II 2018-2025 160hp 43000
5008 | suv | I 2009 125hp 28500 | II 2017 140hp 38500 | III 2024 150hp 45000
607 | family | 2000-2010 160hp 37000
806 | mpv | 1994-2002 110hp 25000
807 | mpv | 2002-2014 135hp 33000
RCZ* | sports | 2010-2015 175hp 31000
Partner, partner tepee | combi | I 1996 75hp 14500 | II 2008 92hp 20500 | III 2018 105hp 25500
Rifter* | combi | 2018 120hp 29500
Bipper | van | 2008-2017 75hp 15000
Expert | van | I 1995 95hp 21000 | II 2007 120hp 28000 | III 2016 135hp 36000
Traveller | mpv | 2016 160hp 46000
Boxer | van | I 1994 100hp 24000 | II 2006 135hp 36000

# Citroën, citroene
2CV*, deux chevaux, deuche | city | 1949-1990 29hp =9500
Méhari* | city | 1968-1987 29hp =17000
Dyane | city | 1967-1983 32hp =5500
AX | city | 1986-1998 50hp =1700
BX | family | 1982-1994 85hp =3300
CX | family | 1974-1991 120hp =8000
ZX | compact | 1991-1998 75hp 14000
XM | family | 1989-2000 140hp =4500
Saxo | city | 1996-2003 60hp 10000
+ VTS | sports | 1996-2003 110hp =6500
Xsara* | compact | 1997-2005 90hp 16500
Xsara Picasso*, picasso | mpv | 1999-2010 100hp 20000
Xantia* | family | 1993-2002 105hp 20500
C1 | city | I 2005 68hp 10500 | II 2014-2021 72hp 13000
C2 | city | 2003-2009 68hp 12500
C3 | city | I 2002 72hp 14500 | II 2009 78hp 16500 | III 2016 90hp 19000 | IV 2024 100hp 19500
C3 Picasso* | mpv | 2009-2017 98hp 19500
C3 Aircross* | suv | I 2017 112hp 24000 | II 2025 120hp 24500
C4 | compact | I 2004 105hp 21000 | II 2010-2018 112hp 23500 | III 2020 130hp 29000
C4 Cactus*, cactus | compact | 2014-2020 100hp 20500
C4 Picasso*, c4 spacetourer | mpv | I 2006 115hp 26000 | II 2013-2020 125hp 29000
Grand C4 Picasso*, grand c4, c4 grand picasso | mpv | I 2006 120hp 28000 | II 2013-2022 130hp 32500
C5 | family | I 2001 120hp 25000 | II 2008-2017 140hp 30500
C5 Aircross* | suv | I 2018 140hp 34500 | II 2025 150hp 39000
C5 X | family | 2022 180hp 44000
C6 | luxury | 2005-2012 208hp 52000
C8 | mpv | 2002-2014 135hp 32500
C-Crosser* | suv | 2007-2012 156hp 35000
C-Elysée | compact | 2013-2020 95hp 16500
C-Zéro | electric city | 2010-2020 64hp 26000
Ami | electric prized microcar | 2020 8hp 7600
C15 | van | 1984-2005 60hp =2500
Berlingo* | combi | I 1996 75hp 14500 | II 2008 92hp 20500 | III 2018 110hp 27000
Nemo | van | 2008-2017 75hp 15000
Jumpy* | van | I 1995 95hp 21000 | II 2007 120hp 27500 | III 2016 130hp 35000
SpaceTourer* | mpv | 2016 150hp 44000
Jumper | van | I 1994 100hp 24000 | II 2006 135hp 35500

# DS, ds automobiles, citroen ds
DS 3 | city | I 2010-2019 110hp 21500 | II 2022 130hp 37000
DS 3 Crossback* | suv | 2019-2022 130hp 33000
DS 4 | compact | I 2011-2018 135hp 28000 | II 2021 165hp 43000
DS 5 | family | 2011-2018 165hp 37500
DS 7, ds7 crossback | suv | 2018 180hp 49000
DS 9 | luxury | 2021-2025 250hp 62000

# Dacia
Sandero* | city | I 2008 75hp 10000 | II 2012 85hp 12500 | III 2021 92hp 16500
Logan | compact | I 2005 75hp 10000 | II 2013-2020 85hp 12000
Duster | suv | I 2010 108hp 16500 | II 2018 115hp 19500 | III 2024 130hp 24500
Lodgy* | mpv | 2012-2022 110hp 16500
Dokker* | combi | 2012-2021 92hp 14500
Jogger | mpv | 2022 110hp 21500
Bigster* | suv | 2025 145hp 29500
Spring | electric city | 2021 50hp 19000

# Alpine
A110 | sports | 2018 270hp 68000
A290 | electric city | 2024 200hp 42000
A310 | sports | 1971-1984 150hp =42000

# Aixam | microcar
City | microcar | I 2005 5hp 10000 | II 2016 8hp 13500
Coupé, gti | microcar | 2011 8hp 15000
Crossline / Crossover | microcar | 2005 8hp 14000
Minauto* | microcar | 2010 8hp 10000

# Ligier | microcar
JS50* | microcar | 2012 8hp 14500
JS60* | microcar | 2020 8hp 16500
Ixo / X-Too | microcar | 2005-2014 5hp 11500
Myli | electric microcar | 2023 8hp 14000

# Microcar | microcar
MC1 / MC2 / Virgo | microcar | 1998-2009 5hp 10000
M.Go | microcar | 2008 8hp 13000
Dué | microcar | 2011 8hp 11000

# Chatenet | microcar
CH26 / CH28 / CH30 / CH40 / CH46 | microcar | 2008 8hp 15000

# Bellier | microcar

# Casalini | microcar

# Simca

# Talbot
`;
