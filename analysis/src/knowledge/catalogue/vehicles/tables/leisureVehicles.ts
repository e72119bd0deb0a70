/** Campers, caravans and boats, whose ranges are too many to list: most are known by make alone. Model-labelled; parseTable.ts gives the format. */
export const LEISURE_VEHICLES = `
# Chausson | camper
Flash / Welcome | camper | 2000-2020 130hp 46000

# Challenger | camper
Genesis / Mageo | camper | 2003-2020 130hp 48000

# Pilote | camper | 1.1

# Rapido | camper | 1.15

# Hymer | camper | 1.3

# Bürstner | camper | 1.1

# Benimar | camper | 0.9

# McLouis | camper | 0.9

# Autostar | camper | 1.15

# Bavaria | camper

# Dethleffs | camper

# Carthago | camper | 1.6

# Itineo | camper

# Fleurette | camper | 1.2

# Roller Team | camper | 0.9

# Rimor | camper | 0.85

# Elnagh | camper | 0.9

# Carado | camper | 0.9

# Knaus | camper

# Adria | camper

# Pössl | camper

# Campérêve | camper

# Font Vendôme | camper

# Westfalia | camper
Jules Verne / Kepler | camper | I 2004 150hp 54000 | II 2015 170hp 70000

# Caravelair | caravan
Antares / Alba | caravan | 2003 0hp 15500

# Sterckeman | caravan
Starlett / Easy | caravan | 2003 0hp 15000

# Eriba | caravan
Touring / Triton / Troll / Familia | prized caravan | 1975 0hp 22000
Puck | caravan | 1960-2013 0hp =6500

# Digue | caravan

# Hobby | caravan

# Fendt | caravan

# Tabbert | caravan

# La Mancelle | caravan

# Jeanneau | boat
Cap Camarat* | boat | 1990 150hp 36000
Merry Fisher* | boat | 1990 150hp 50000

# Bénéteau | boat
Flyer | boat | 1990 150hp 36000
Antares | boat | 1985 150hp 48000

# Quicksilver | boat

# Zodiac | boat

# Sea-Doo | jetski
Spark | jetski | 2014 90hp 9500
`;
