/** Campers, caravans and boats, whose ranges are too many to list: most are known by make alone. Model-labelled; parseTable.ts gives the format. */
export const LEISURE_VEHICLES = `
# Chausson | camper
Flash, welcome | camper | 2000-2020 130hp 46000

# Challenger | camper
Genesis, mageo | camper | 2003-2020 130hp 48000

# Pilote | camper

# Rapido | camper

# Hymer | camper

# Bürstner | camper

# Benimar | camper

# McLouis | camper

# Autostar | camper

# Bavaria | camper

# Dethleffs | camper

# Carthago | camper

# Adria | camper

# Pössl | camper

# Campérêve | camper

# Font Vendôme | camper

# Westfalia | camper
Marco Polo, nugget, jules verne | camper | I 2004 150hp 54000 | II 2015 170hp 70000

# Caravelair | caravan
Antares, alba | caravan | 2003 0hp 15500

# Sterckeman | caravan
Starlett, easy | caravan | 2003 0hp 15000

# Eriba | caravan
Touring, puck, triton, troll | caravan | 1985 0hp 26000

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
