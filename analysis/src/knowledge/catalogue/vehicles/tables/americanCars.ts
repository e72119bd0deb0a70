/** Cars and vans of American makes. Model-labelled; parseTable.ts gives the format. */
export const AMERICAN_CARS = `
# Ford
Ka | city | I 1996 60hp 9000 | II 2008 69hp 11000 | III 2016-2020 78hp 12500
Fiesta | city | IV 1995 65hp 10500 | V 2002 75hp 13000 | VI 2008 82hp 15800 | VII 2017-2023 95hp 19500
+ ST | sports | VI 2013 182hp 23500 | VII 2018-2023 200hp 27000
Focus | compact | I 1998 100hp 17000 | II 2004 110hp 21000 | III 2011 120hp 24000 | IV 2018-2025 125hp 28500
+ RS | sports | II 2009-2011 305hp =36000 | III 2016-2018 350hp =34000
+ ST | sports | II 2005 225hp 27500 | III 2012 250hp 31000 | IV 2019-2025 280hp 39000
Escort | compact | 1986-2000 85hp 13500
Fusion | city | 2002-2012 80hp 15000
Mondeo* | family | II 1996 120hp 24000 | III 2007 140hp 29000 | IV 2014-2022 160hp 35000
B-Max | mpv | 2012-2017 98hp 19500
C-Max*, focus c max, grand c max | mpv | I 2003 112hp 22500 | II 2010-2019 120hp 26000
S-Max | mpv | I 2006 140hp 33000 | II 2015-2023 165hp 41000
Galaxy | mpv | 1995-2023 140hp 37000
EcoSport* | suv | 2014-2022 118hp 22500
Puma | suv | 1997-2002 110hp 16000 | II 2020 130hp 27500
Kuga* | suv | I 2008 145hp 30000 | II 2013 145hp 32000 | III 2020 180hp 40000
Explorer | suv | I 2019 457hp 80000 | II 2024 286hp 48000
Capri | suv | 1969-1986 100hp =14000 | II 2024 286hp 50000
Mustang | sports | I 1964-1973 220hp =38000 | V 2005 320hp 40000 | VI 2015 420hp 51000 | VII 2024 446hp 64000
Mustang Mach-E*, mach e | electric suv | 2021 320hp 60000
Ranger | offroad | II 1999 135hp 28000 | III 2012 185hp 42000 | IV 2023 220hp 57000
Nugget, transit nugget, transit custom nugget | camper | 2013 150hp 62000
Transit | van | V 1994 100hp 24000 | VI 2006 120hp 30000 | VII 2014 135hp 40000
Transit Custom* / Tourneo Custom* | van | I 2013 130hp 36000 | II 2023 145hp 46000
Transit Connect* / Tourneo Connect* | combi | I 2002 90hp 18000 | II 2014 110hp 26000
Tourneo Courier* / Transit Courier* | combi | I 2014 92hp 18500 | II 2024 125hp 26500

# Tesla
Model 3 | electric family | I 2019 380hp 51000 | II 2024 330hp 45000
Model Y | electric suv | I 2021 380hp 52000 | II 2025 350hp 49000
Model S | electric luxury | 2013 520hp 98000
Model X | electric luxury | 2016 540hp 110000

# Jeep
Avenger | suv | 2023 110hp 29000
Renegade | suv | 2014-2025 135hp 29000
Compass | suv | I 2007-2016 150hp 29000 | II 2017 155hp 38500
Cherokee | suv | XJ 1984 130hp =8000 | KJ 2001 165hp 34000 | KL 2014-2020 185hp 46000
Grand Cherokee* | luxury | WJ 1993 200hp 44000 | WK 2005 220hp 50000 | WK2 2011 260hp 66000
Wrangler | offroad | TJ/YJ 1987 150hp =16000 | JK 2007 200hp 39000 | JL 2018 280hp 67000

# Chevrolet, daewoo
Spark / Matiz* | city | 1998-2015 65hp 9500
Aveo / Kalos | city | 2002-2015 82hp 12500
Cruze | compact | 2009-2015 135hp 20000
Captiva / Orlando | suv | 2006-2015 160hp 29000
Camaro* | sports | 2010-2023 400hp 48000
Corvette | sports | C4 1984 280hp =18000 | C6 2005 430hp 72000 | C7 2014 480hp 95000

# Chrysler
Voyager, grand voyager | mpv | 1995-2011 145hp 35000
PT Cruiser* | compact | 2000-2010 135hp 22000
300C | luxury | 2004-2011 230hp 43000

# Dodge
Ram | offroad | 2002 395hp 68000
Challenger / Charger | sports | 2008-2023 450hp 62000
Caliber / Journey / Nitro | suv | 2006-2012 150hp 26000

# Cadillac
`;
