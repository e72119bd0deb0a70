/** German cars and vans, with Mini. Model-labelled; parseTable.ts gives the format. */
export const GERMAN_CARS = `
# Volkswagen, vw, wolkswagen, volswagen, volksvagen, wv
Up | city | 2012-2023 65hp 13500
Lupo | city | 1998-2005 60hp 11000
Fox | city | 2005-2011 60hp 10500
Polo | city | III/6N 1994 60hp 11500 | IV/9N 2001 72hp 15000 | V/6R/6C 2009 82hp 17500 | VI 2017 95hp 22500
+ GTI | sports | IV 2006 150hp 21000 | V 2010 185hp 25000 | VI 2018 200hp 31500
Golf | compact | I 1974 70hp =7000 | II 1983 70hp =3500 | III 1991 80hp 15000 | IV 1997 100hp 19500 | V 2003 110hp 23000 | VI 2008 115hp 25000 | VII/7.5 2012 125hp 28500 | VIII 2020 140hp 34500
+ R, r32 | sports | IV 2002 241hp =22000 | V 2005 250hp =18000 | VI 2009 270hp 40000 | VII/7.5 2014 305hp 47000 | VIII 2020 320hp 58000
+ GTI | sports | I 1976 110hp =17000 | II 1984 120hp =12000 | III 1991 125hp =6000 | IV 1998 150hp 24000 | V 2004 200hp 29500 | VI 2009 210hp 32000 | VII/7.5 2013 230hp 37500 | VIII 2020 255hp 47000
Golf Plus | mpv | 2005-2014 110hp 24000
Golf Sportsvan*, sportsvan | mpv | 2014-2020 120hp 29000
Coccinelle, cox, beetle, new beetle, maggiolino | compact | 1950-1985 44hp =9500 | I 1998 105hp 21000 | II 2011-2019 125hp 26000
Scirocco* | sports | 2008-2017 160hp 29500
Eos | compact | 2006-2015 140hp 32000
Jetta / Bora | compact | 1998-2016 110hp 23000
Passat* | family | B5 1996 120hp 25000 | B6 2005 135hp 30000 | B7 2010 140hp 33000 | B8 2014 155hp 40000 | B9 2024 170hp 52000
Arteon* | family | 2017-2024 190hp 51000
Touran* | mpv | I 2003 115hp 27000 | II 2010 120hp 30000 | III 2015 140hp 37000
Sharan* | mpv | I 1995 115hp 30000 | II 2010-2022 150hp 42000
T-Cross* | suv | 2019 108hp 26500
Taigo* | suv | 2021 110hp 28500
T-Roc* | suv | I 2017 135hp 32500 | II 2026 140hp 37000
Tiguan* | suv | I 2007 140hp 32000 | II 2016 150hp 40500 | III 2024 170hp 50000
Tayron* | suv | 2025 190hp 56000
Touareg | luxury | I 2002 225hp 55000 | II 2010 245hp 63000 | III 2018 310hp 80000
ID.3 | electric compact | 2020 190hp 41000
ID.4 | electric suv | 2021 210hp 49000
ID.5 | electric suv | 2022 230hp 54000
ID.7 | electric family | 2023 286hp 61000
ID. Buzz* | electric mpv | 2022 230hp 63000
Caddy | combi | III 2004 100hp 20500 | IV 2015 110hp 26000 | V 2020 115hp 33000
Transporter*, t3, combi t3, combi t4, combi t5, combi t6, t4, t5, t6 | van | T3 1979 70hp =12000 | T4 1990 90hp 23000 | T5 2003 125hp 32000 | T6 2015 140hp 41000 | T7 2025 150hp 49000
Multivan*, t4 multivan, t5 multivan, t6 multivan / Caravelle, t4 caravelle, t5 caravelle, t6 caravelle | van | T4 1990 102hp 33000 | T5 2003 150hp 47000 | T6 2015 165hp 59000 | T7 2022 180hp 65000
Combi, t2 | van | 1950-1979 50hp =24000
California, t4 california, t5 california, t6 california, transporter california | camper | T4 1990 102hp 39000 | T5 2004 150hp 54000 | T6 2015 150hp 68000 | T7 2024 150hp 78000
Crafter | van | I 2006 135hp 37000 | II 2017 145hp 47000
Amarok* | offroad | I 2010-2020 190hp 44000 | II 2023 240hp 64000

# Audi
A1 | city | I 2010 105hp 23000 | II 2018 112hp 28500
A2 | city | 2000-2005 80hp 19000
A3 | compact | 8L/I 1996 110hp 23000 | 8P/II 2003 130hp 28500 | 8V/III 2012 140hp 33500 | 8Y/IV 2020 150hp 40000
S3 | sports | 8L 1999-2003 215hp 36000 | 8P 2006 265hp 41000 | 8V 2013 300hp 50000 | 8Y 2020 315hp 62000
RS3 | sports | 8P 2011 340hp 56000 | 8V 2015 385hp 65000 | 8Y 2021 400hp 80000
A4 | family | B5 1994 120hp 26000 | B6 2001 135hp 31000 | B7 2004 145hp 34000 | B8 2008 155hp 39000 | B9 2015-2024 170hp 47000
S4 | sports | 1997 320hp 58000 | B8 2009 333hp 63000 | B9 2016-2024 350hp 75000
RS4 | sports | B7 2006-2008 420hp 78000 | B8 2012-2015 450hp 88000 | B9 2018-2024 450hp 103000
A5 | family | I 2007 190hp 45000 | II 2016 190hp 53000 | III 2024 205hp 62000
S5 | sports | I 2007 345hp 65000 | II 2017 350hp 78000
RS5 | sports | I 2010 450hp 88000 | II 2017-2024 450hp 105000
A6 | luxury | C5 1997 165hp 39000 | C6 2004 200hp 49000 | C7 2011 220hp 58000 | C8 2018 230hp 68000 | C9 2025 250hp 76000
S6 / S7 | sports | 2006 400hp 92000
RS6 / RS7 | sports | C6 2008-2010 580hp 118000 | C7 2013 570hp 130000 | C8 2019 600hp 155000
A7 | luxury | I 2010 270hp 72000 | II 2018-2025 290hp 84000
A8 | luxury | D3 2002 280hp 85000 | D4 2010 310hp 100000 | D5 2017 340hp 115000
Q2 | suv | 2016 135hp 34000
Q3 | suv | I 2011 150hp 38000 | II 2018 165hp 46500 | III 2025 180hp 53000
RS Q3 | sports | I 2013 340hp 63000 | II 2019-2025 400hp 80000
Q4 e-tron*, q4 | electric suv | 2021 240hp 59000
Q5 | suv | I 2008 190hp 48000 | II 2017 215hp 61000 | III 2025 240hp 71000
SQ5 | suv | I 2013 320hp 72000 | II 2017 345hp 85000
Q6 e-tron*, q6 | electric suv | 2024 350hp 82000
Q7 | luxury | I 2006 245hp 66000 | II 2015 310hp 87000
Q8 | luxury | 2018 320hp 98000
e-tron, q8 e tron | electric luxury | 2019-2025 380hp 88000
e-tron GT* | electric luxury | 2021 530hp 120000
TT, tts | sports | 8N/I 1998 190hp 34000 | 8J/II 2006 200hp 39000 | 8S/III 2014-2023 225hp 48000
R8 | sports | I 2007 470hp 135000 | II 2015-2024 580hp 195000

# BMW, bm
Série 1, 1 series, 114, 116, 118, 120, 123, 125, 128, 130 | compact | E87/E81/E82/E88 2004 135hp 28000 | F20/F21 2011 135hp 31500 | F40 2019 145hp 37000 | F70 2024 160hp 41500
M135i, 135i, m135 / M140i, 140i, m140 | sports | 2008 320hp 51000
Série 2, 2 series, 216, 218, 220, 225, 230 | compact | F45/F22/F46 2014 150hp 36500 | U06/G42/F44 2021 170hp 44000
Série 3, 3 series, 316, 318, 320, 323, 325, 328, 330, 335, 340 | family | E30 1982 125hp =11000 | E36 1991 140hp =6000 | E46 1998 155hp 32000 | E90/E91/E92/E93 2005 175hp 38500 | F30/F31/F34 2012 180hp 44000 | G20/G21 2019 205hp 54000
Série 4, 4 series, 418, 420, 428, 430, 435, 440 | family | F32/F33/F36 2013 210hp 51000 | G22/G23/G26 2020 220hp 60000
Série 5, 5 series, 518, 520, 523, 525, 528, 530, 535, 540, 545, 550 | luxury | E34 1988 170hp =6500 | E39 1996 180hp 41000 | E60/E61 2003 210hp 50000 | F10/F11 2010 220hp 57000 | G30/G31 2017 235hp 66000 | G60 2023 250hp 76000
Série 6, 6 series, 630, 635, 640, 645, 650 | luxury | E63/E64 2003 300hp 78000 | F12/F13/F06 2011-2020 330hp 93000
Série 7, 7 series, 730, 740, 745, 750 | luxury | E38 1994 240hp 68000 | E65 2001 280hp 85000 | F01 2008 310hp 98000 | G11 2015 330hp 113000 | G70 2022 420hp 140000
Série 8, 840, 850 | luxury | 2018 380hp 120000
M2 | sports | F87 2016-2021 390hp 67000 | G87 2023 460hp 86000
M3 | sports | E36 1992 300hp =28000 | E46 2000 343hp =39000 | E92/E90 2007 420hp =44000 | F80 2014 431hp 86000 | G80 2021 510hp 118000
M4 | sports | F82 2014 440hp 90000 | G82 2021 510hp 120000
M5 | sports | E60 2005 507hp 100000 | F10 2011 560hp 120000 | F90 2018 610hp 140000
X1 | suv | E84 2009 155hp 36000 | F48 2015 155hp 42000 | U11 2022 175hp 51000
X2 | suv | F39 2018 160hp 44000 | U10 2024 170hp 53000
X3 | suv | E83 2004 180hp 44000 | F25 2010 200hp 51000 | G01 2017 220hp 62000 | G45 2024 230hp 72000
X4 | suv | F26 2014 220hp 58000 | G02 2018-2025 240hp 69000
X5 | luxury | E53 2000 230hp 57000 | E70 2007 270hp 69000 | F15 2013 290hp 78000 | G05 2018 360hp 95000
X6 | luxury | E71 2008 300hp 76000 | F16 2014 310hp 87000 | G06 2019 340hp 102000
X7 | luxury | 2019 370hp 120000
Z3 | sports | 1996-2002 150hp =12000
Z4 | sports | E85 2003 200hp 40000 | E89 2009-2016 230hp 48000 | G29 2019 260hp 60000
i3 | electric city | 2013-2022 170hp 39000
i4 | electric family | 2021 340hp 66000
i5 | electric luxury | 2023 380hp 84000
iX1 / iX2 | electric suv | 2022 250hp 55000
iX3 | electric suv | 2021 286hp 72000
iX | electric luxury | 2021 400hp 97000

# Mercedes-Benz, mercedes, merco, benz, mercedes amg
Classe A, a class, a140, a150, a160, a170, a180, a200, a220, a250 | compact | W168 1997 90hp 18500 | W169 2004 105hp 23500 | W176 2012 125hp 31500 | W177 2018 150hp 39500
A 35 AMG*, a35, classe a35 | sports | 2019 306hp 59000
A 45 AMG*, a45, classe a45 | sports | W176 2013 370hp 56000 | W177 2019 415hp 76000
Classe B, b class, b160, b170, b180, b200, b220, b250 | mpv | W245 2005 120hp 28000 | W246 2011 125hp 32500 | W247 2019 145hp 39500
Classe C, c class, c180, c200, c220, c250, c270, c300, c320, c350 | family | W202 1993 130hp 29000 | W203 2000 150hp 35000 | W204 2007 170hp 40500 | W205 2014 185hp 49000 | W206 2021 230hp 61000
C 43 AMG*, c43, classe c43 | sports | 2016 380hp 76000
C 63 AMG*, c63, classe c63 | sports | W204 2008 457hp 83000 | W205 2015 450hp 92000
Classe E, e class, e53, e63, e200, e220, e250, e270, e280, e300, e320, e350, e400 | luxury | W124 1985 140hp =6500 | W210 1995 160hp 41000 | W211 2002 190hp 49000 | W212 2009 210hp 56000 | W213 2016 230hp 66000 | W214 2023 260hp 79000
Classe S, s class, benz s, s320, s350, s400, s500, s560, s580 | luxury | W220 1998 270hp 82000 | W221 2005 310hp 98000 | W222 2013 360hp 120000 | W223 2020 400hp 140000
190, 190e, 190d | family | 1982-1993 115hp =6000
CLA, classe cla | compact | I 2013 150hp 38500 | II 2019 170hp 46000 | III 2025 230hp 55000
CLC, classe clc | compact | 2008-2011 145hp 32000
CLE | luxury | 2023 250hp 74000
CLK, classe clk | family | I 1997 190hp 42000 | II 2002-2010 210hp 49000
CLS, classe cls | luxury | I 2004 270hp 68000 | II 2011 280hp 77000 | III 2018-2023 320hp 88000
GLA, classe gla | suv | I 2014 145hp 38500 | II 2020 170hp 48000
GLB, classe glb | suv | 2020 160hp 50000
GLC, classe glc | suv | I 2015 215hp 60000 | II 2022 270hp 76000
GLK, classe glk | suv | 2008-2015 180hp 46000
GLE, classe gle | luxury | I 2015 280hp 78000 | II 2019 320hp 96000
GLS, gl | luxury | 2006 330hp 105000
Classe M, ml, classe ml | luxury | W163 1998 190hp 48000 | W164 2005 230hp 61000 | W166 2011-2015 250hp 68000
Classe G, g class, g350, g400, g500, g63 | offroad | I 1990 280hp 95000 | II 2018 480hp 185000
Classe R | mpv | 2006-2013 230hp 58000
Viano* | van | 2003-2014 160hp 46000
Classe V, v class, v220, v250, v300 | van | 2014 190hp 69000
Classe X | offroad | 2017-2020 210hp 52000
SLK, classe slk / SLC | sports | R170 1996 180hp 37000 | R171 2004 210hp 44000 | R172 2011-2020 210hp 49000
SL, classe sl | sports | R129 1989 270hp =22000 | R230 2001 330hp 110000 | R231 2012 400hp 125000
AMG GT | sports | 2014 530hp 160000
EQA | electric suv | 2021 200hp 54000
EQB | electric suv | 2022 210hp 58000
EQC | electric suv | 2019-2023 408hp 81000
EQE | electric luxury | 2022 310hp 86000
EQS | electric luxury | 2021 420hp 135000
Citan*, classe t | combi | I 2012 95hp 22000 | II 2021 110hp 30000
Vito | van | W638 1996 105hp 24000 | W639 2003 130hp 32000 | W447 2014 150hp 43000
Marco Polo, vito marco polo, viano marco polo, classe v marco polo | camper | 2004 150hp 54000 | 2015 170hp 72000
Sprinter | van | I 1995 115hp 29000 | II 2006 140hp 39000 | III 2018 155hp 50000

# Opel, vauxhall
Corsa | city | B 1993 55hp 9500 | C 2000 70hp 12500 | D 2006 80hp 15000 | E 2014 90hp 16500 | F 2019 95hp 21000
Adam | city | 2013-2019 87hp 16500
Karl | city | 2015-2019 74hp 12000
Agila* | city | 2000-2014 70hp 11500
Astra | compact | G 1998 95hp 16500 | H 2004 110hp 21000 | J 2010 120hp 23500 | K 2015 122hp 26000 | L 2022 135hp 32500
Vectra* | family | 1995-2008 120hp 24000
Insignia | family | A 2008 150hp 31500 | B 2017-2022 160hp 37000
Meriva* | mpv | A 2003 95hp 17000 | B 2010-2017 110hp 21000
Zafira* | mpv | A 1999 105hp 21500 | B 2005 120hp 25500 | C 2012-2019 135hp 29500
Mokka | suv | I 2012-2019 130hp 25000 | II 2021 125hp 28500
Crossland* | suv | 2017-2024 110hp 24000
Grandland* | suv | I 2017 140hp 34000 | II 2024 145hp 40000
Antara | suv | 2007-2015 160hp 32000
Frontera | suv | I 1992-2004 115hp 25000 | II 2025 120hp 27000
Tigra | city | 1994-2009 95hp 17500
Combo | combi | C 2001 80hp 15000 | D 2012 95hp 20000 | E 2018 110hp 26000
Vivaro* | van | A 2001 110hp 26500 | B 2014 122hp 32000 | C 2019 130hp 36500
Movano* | van | A 1999 110hp 27000 | B 2010 135hp 37000

# Porsche, porshe
911, 996, 997, 991, 992 | sports | G/930 1974 210hp =62000 | 964 1989 250hp =75000 | 993 1994 285hp =88000 | 996 1998 310hp =36000 | 997 2004 360hp =60000 | 991 2012 420hp 135000 | 992 2019 470hp 170000
+ GT3, gt2 | sports | 997 2006 430hp =125000 | 991 2013 490hp 185000 | 992 2021 515hp 245000
+ Turbo | sports | 996 2000 420hp =62000 | 997 2006 490hp =90000 | 991 2013 550hp 195000 | 992 2020 620hp 250000
944 / 924 | sports | 1976-1991 165hp =15000
Boxster*, 718, 718 boxster | sports | 986 1996 225hp =17500 | 987 2005 265hp =25000 | 981 2012 290hp 64000 | 982 2016 325hp 76000
Cayman, 718 cayman | sports | 987 2005 285hp =33000 | 981 2013 305hp 67000 | 982 2016 335hp 78000
Cayenne | luxury | I/955/957 2002 330hp 72000 | II/958 2010 330hp 87000 | III 2018 430hp 118000
Macan* | luxury | I 2014 310hp 80000 | II 2024 420hp 96000
Panamera* | luxury | I 2009 370hp 108000 | II 2016 460hp 132000
Taycan* | electric luxury | 2020 520hp 122000

# Mini, austin mini
Mini, cooper, one, cabrio | city | 1959-2000 50hp =9500 | R50/R52 2001 105hp 19000 | R56/R57 2006 112hp 22000 | F56/F55/F57 2014 125hp 27000 | F66/J01 2024 165hp 34000
+ John Cooper Works, jcw | sports | R56 2006 211hp 31000 | F56 2015 231hp 39000
+ Cooper S | city | R53 2002 168hp 24000 | R56 2006 180hp 26500 | F56 2014 190hp 32500 | F66 2024 204hp 38000
Clubman | compact | R55 2007 125hp 25000 | F54 2015-2024 145hp 33500
Countryman* / Paceman* | suv | R60 2010 130hp 28500 | F60 2017 155hp 38500 | U25 2024 185hp 45000

# Smart
Fortwo* | city | 450 1998 58hp 10500 | 451 2007 72hp 13000 | 453 2014-2024 80hp 17000
Smart #1, smart 3 | electric suv | 2023 290hp 43000
Forfour* | city | I 2004-2006 90hp 15000 | II 2014-2021 80hp 16500
`;
