/** Italian, Spanish, Czech, Swedish and British cars and vans. Model-labelled; parseTable.ts gives the format. */
export const EUROPEAN_CARS = `
# Fiat
500, 500c | city | 1957-1975 18hp =9000 | II 2007-2024 70hp 15800 | III 2025 65hp 20000
+ e | electric city | 2020 110hp 31000
500X | suv | 2015-2024 122hp 24500
500L | mpv | 2012-2022 100hp 20500
600, 600e | suv | 2023 115hp 28000
Panda | city | I 1980 45hp =2500 | II 2003 62hp 10000 | III 2012 70hp 13500
+ 4x4 | offroad | I 1983 50hp =6500 | II 2004 65hp 14500 | III 2012-2023 85hp 18500
Grande Panda* | city | 2025 105hp 20500
Punto, grande punto | city | I 1993 60hp 9500 | II 1999 68hp 11500 | III 2005-2018 78hp 14500
Seicento* / Cinquecento* / Uno | city | 1985-2009 50hp 7500
Topolino | electric prized microcar | 2024 8hp 9900
Tipo | compact | 2016 108hp 20500
Bravo | compact | 2007-2014 115hp 20500
Stilo | compact | 2001-2008 105hp 17500
Multipla* | mpv | 1999-2010 110hp 20500
Freemont* | suv | 2011-2016 155hp 30000
Sedici* | suv | 2006-2014 120hp 21000
124 Spider* | sports | 2016-2019 140hp 29000
Barchetta | sports | 1995-2005 130hp =7000
Doblo* | combi | I 2001 90hp 15500 | II 2010 100hp 21000 | III 2022 110hp 27000
Fiorino* / Qubo | combi | 2008-2024 80hp 16000
Scudo* / Talento | van | I 1996 95hp 21000 | II 2007 120hp 27000 | III 2016 130hp 33500
Ducato* | van | II 1994 105hp 24000 | III 2006 135hp 36000

# Abarth
595, 500, 695, 595c | city | 2008-2024 160hp 24500

# Alfa Romeo, alfa
MiTo | city | 2008-2018 100hp 18500
Giulietta* | compact | 2010-2020 135hp 26500
147 | compact | 2000-2010 120hp 21000
156 | family | 1997-2006 135hp 25000
159 | family | 2005-2011 155hp 31000
GT / Brera | sports | 2003-2010 170hp 31000
Giulia | family | 2016 200hp 48000
Stelvio | suv | 2017 210hp 56000
Tonale | suv | 2022 170hp 44000
Junior | suv | 2024 145hp 33500

# Lancia
Ypsilon / Musa | city | I 2003 72hp 15000 | II 2024 105hp 26000
Delta | compact | 2008-2014 135hp 26000

# Maserati
Ghibli | luxury | 2013-2023 340hp 87000
Levante | luxury | 2016-2024 350hp 97000
Grecale* | luxury | 2022 350hp 97000
Quattroporte* | luxury | 2004-2023 420hp 122000
GranTurismo / GranCabrio | sports | 2007 440hp 135000

# Ferrari
360 / F430, 430 | sports | 1999-2009 450hp =98000
458 / 488 / F8 | sports | 2009-2023 640hp =215000
California / Portofino / Roma | sports | 2008 560hp 215000

# Lamborghini
Gallardo | sports | 2003-2013 530hp =105000
Huracan | sports | 2014-2024 620hp 260000
Urus | sports | 2018 650hp 275000

# Iveco | van
Daily | van | III 1999 120hp 31000 | IV 2006 135hp 38000 | VI 2014 150hp 47000

# Seat
Mii | city | 2012-2021 65hp 12000
Ibiza | city | II 1993 70hp 11500 | III 2002 85hp 14500 | IV 2008 88hp 16500 | V 2017 98hp 21000
Leon | compact | I 1999 115hp 19000 | II 2005 120hp 22000 | III 2012 130hp 25500 | IV 2020 140hp 30500
+ Cupra | sports | II 2007 240hp 29000 | III 2014-2020 290hp 37000
Altea | mpv | 2004-2015 115hp 22500
Toledo | compact | 1999-2018 110hp 20500
Cordoba | compact | 1994-2009 85hp 14000
Exeo | family | 2009-2013 135hp 26500
Arona | suv | 2017 108hp 24500
Ateca* | suv | 2016 140hp 32500
Tarraco* | suv | 2019-2024 165hp 41000
Alhambra | mpv | I 1996 115hp 28000 | II 2010-2020 150hp 38000

# Cupra
Formentor* | suv | 2020 200hp 43000
Born | electric compact | 2021 215hp 42000
Leon | compact | 2020 220hp 42000
Ateca | suv | 2018 280hp 47000
Terramar* | suv | 2024 210hp 51000

# Skoda
Citigo* | city | 2012-2020 65hp 11500
Fabia* | city | I 2000 72hp 12500 | II 2007 80hp 15000 | III 2014 88hp 17000 | IV 2021 95hp 22000
Scala, rapid | compact | I 2012 100hp 19500 | II 2019 112hp 25500
Octavia | compact | I 1997 105hp 19000 | II 2004 120hp 24000 | III 2013 135hp 28500 | IV 2020 150hp 36000
Superb | family | I 2002 140hp 28000 | II 2008 150hp 32500 | III 2015 170hp 41000 | IV 2024 175hp 50000
Roomster* | mpv | 2006-2015 88hp 17500
Yeti | suv | 2009-2017 120hp 25000
Kamiq* | suv | 2019 115hp 27000
Karoq* | suv | 2017 140hp 34000
Kodiaq* | suv | I 2017 160hp 41000 | II 2024 170hp 49000
Enyaq* | electric suv | 2021 220hp 51000
Elroq* | electric suv | 2025 240hp 41000

# Volvo
240 / 740 / 940 | family | 1975-1998 120hp =5500
C30 | compact | 2006-2013 120hp 25500
V40 / S40 | compact | I 1996-2011 120hp 25000 | II 2012-2019 130hp 30500
V50 | compact | 2004-2012 125hp 29000
V60 / S60 | family | I 2000 160hp 33000 | II 2010 165hp 39500 | III 2018 230hp 54000
V70 / XC70 / S80 | family | 1997-2016 175hp 42000
V90 / S90 | luxury | 2016 260hp 67000
XC40* | suv | 2018 180hp 45000
XC60* | suv | I 2008 180hp 46000 | II 2017 270hp 66000
XC90* | luxury | I 2002 185hp 53000 | II 2015 330hp 85000
EX30* | electric suv | 2023 272hp 43000
C40, ec40 / EX40 | electric suv | 2021 260hp 55000

# Saab
9-3 | family | 1998-2011 160hp 32000
9-5 | family | 1997-2011 180hp 38000
900 | family | 1979-1998 145hp =8000

# Polestar
Polestar 2 | electric family | 2020 320hp 54000

# Land Rover
Defender | offroad | I 1983-2016 122hp =29000 | II 2020 300hp 85000
Freelander* | suv | I 1998 112hp 28000 | II 2006-2014 155hp 38000
Discovery | offroad | II 1989 135hp 37000 | III 2004 220hp 57000 | V 2017 270hp 75000
Discovery Sport* | suv | 2015 180hp 51000
Range Rover Evoque*, evoque | suv | I 2011 170hp 47000 | II 2019 200hp 58000
Range Rover Velar*, velar | luxury | 2017 260hp 76000
Range Rover Sport*, range sport | luxury | I 2005 250hp 70000 | II 2013 330hp 93000 | III 2022 420hp 125000
Range Rover* | luxury | P38 1994 190hp 55000 | L322 2002 290hp 92000 | L405 2013 370hp 128000 | L460 2022 440hp 168000

# Jaguar
X-Type | family | 2001-2009 155hp 35000
S-Type | luxury | 1999-2008 220hp 49000
XE | family | 2015-2024 190hp 46000
XF | luxury | I 2008 230hp 56000 | II 2015-2024 210hp 60000
XJ | luxury | 1994-2019 290hp 88000
XK, xk8, xkr | sports | 1996-2014 350hp 92000
E-Pace | suv | 2018-2024 185hp 51000
F-Pace* | suv | 2016-2025 230hp 68000
I-Pace | electric suv | 2018-2024 400hp 85000
F-Type | sports | 2013-2024 390hp 92000

# Rover
25 / 45 / 200, 214 | compact | 1995-2005 100hp 15000
75 | family | 1999-2005 140hp 27000

# Lotus
Elise / Exige | sports | 1996-2021 180hp =40000

# Bentley
Continental / Flying Spur / Bentayga | luxury | 2003 580hp 225000

# Aston Martin
Vantage / DB9 / DB11 | sports | 2004 470hp 160000

# Lada
Niva | offroad | 1978-2020 80hp =5500
`;
