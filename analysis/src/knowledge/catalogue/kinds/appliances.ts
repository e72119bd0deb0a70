/**
 * Model-labelled, January 2027.
 * `# sector | product type | traits`, then `French | English | other languages | usual used price in euros | traits`.
 */
export const APPLIANCE_KINDS = `
# white | washing-machine
lave-linge, machine à laver [le linge], laveuse | washing machine, washer | lavadora, lavatrice, waschmaschine | 140 | 7kg
lave-linge séchant, [machine à laver] [lavante] séchante | washer-dryer | | 220 | 8kg

# white | tumble-dryer
sèche-linge, sécheuse | tumble dryer, dryer | secadora | 125 | 7kg

# white | dishwasher
lave-vaisselle | dishwasher | lavavajillas | 125

# white | fridge
réfrigérateur, frigo, frigidaire | fridge, refrigerator | frigorifico, nevera | 110 | 220l
réfrigérateur combiné, {réfrigérateur/frigo} {congélateur/congélo/combiné}, combiné {frigo/réfrigérateur}, {frigo/réfrigérateur/frigidaire} + {congélateur/combiné} | fridge-freezer | | 165 | 290l
réfrigérateur américain, {frigo/réfrigérateur} {américain/multi portes} | American fridge [freezer] | | 380
petit réfrigérateur, {mini/petit} frigo, {frigo/réfrigérateur} [table] top, mini bar | mini fridge, under counter fridge | | 55
congélateur, congélo | freezer | congelador | 105 | 180l
cave à vin | wine cooler, wine fridge | | 130

# white | oven
four | oven | horno | 75
four encastrable, four + {encastrable/pyrolyse/catalyse} | built-in oven | | 120
cuisinière, gazinière | cooker, stove | | 115
piano de cuisson | range cooker | | 480

# white | hob
plaque à induction, {table/plaque} [de cuisson] [à] induction | induction hob | | 110
plaque de cuisson, table de cuisson, plaque {gaz/vitrocéramique/électrique} | hob, cooktop | vitroceramica | 50

# white | microwave
micro-ondes, four [à] micro ondes | microwave [oven] | microondas | 33

# white
hotte [aspirante] | cooker hood, extractor hood | | 50
mini-four, petit four, four posable | mini oven | | 35

# kitchen | kitchen-robot
robot cuiseur | cooking robot | robot de cocina | 140
robot pâtissier, pétrin, robot + kitchenaid | stand mixer | | 75
robot de cuisine, robot [ménager/multifonction/culinaire] | food processor | | 40 | general
multicuiseur, mijoteuse | multicooker, slow cooker | | 50

# kitchen | coffee-machine
machine à café, machine [à] {expresso/espresso}, expresso | coffee machine, espresso machine | cafetera | 40
machine à café à grains, {machine à café/cafetière/expresso} [à/avec] {grain/broyeur/automatique}, {machine à café/cafetière} + {grain/broyeur} | bean-to-cup machine, bean to cup | | 150
cafetière, percolateur | coffee maker | | 18
machine à capsules, nespresso, dolce gusto, senseo, tassimo | pod coffee machine | | 23

# kitchen | air-fryer
friteuse sans huile, friteuse à air | air fryer | freidora [de aire] | 50

# kitchen
friteuse | deep fryer | | 22
bouilloire | kettle | hervidor | 12
grille-pain | toaster | tostadora | 12
blender [chauffant], mixeur [plongeant] | blender, soup maker | batidora | 22
batteur [électrique], hachoir | hand mixer, mincer | | 14
extracteur de jus, centrifugeuse | juicer | licuadora | 40
presse-agrumes | citrus press | | 10
appareil à raclette, raclette, pierrade, [appareil à] fondue | raclette grill | | 16
gaufrier, crêpière, [appareil à] croque monsieur, appareil à {gaufre/croque/panini/crêpe} | waffle maker | | 18
machine à pain | bread maker | | 28
yaourtière | yoghurt maker | | 20
sorbetière, machine à {glace/glaçons} | ice cream maker | | 28
cuiseur vapeur, cuiseur [à riz], cuit vapeur | food steamer, rice cooker | | 18
gril électrique, grill, plancha électrique | electric grill | | 30
machine à soda, sodastream | soda maker | | 28
tireuse à bière, pompe à bière, beertender | beer dispenser | | 80
trancheuse, machine {sous vide/à pâtes} | food slicer, vacuum sealer | | 28
moulin à café | coffee grinder | | 20
appareil à pop-corn, {appareil/machine} à {pop corn/barbe à papa/hot dog}, fontaine à chocolat, couteau électrique, mousseur à lait, chauffe plat | popcorn maker, milk frother | | 14
déshydratateur | food dehydrator | | 35

# care | vacuum-cleaner
aspirateur [traîneau/sans sac] | vacuum cleaner, vacuum | aspirador, aspiradora, staubsauger | 40
aspirateur balai, aspirateur sans fil | cordless vacuum, stick vacuum | | 60
aspirateur laveur, shampouineuse, injecteur extracteur | floor washer, carpet cleaner | | 100

# care | robot-vacuum
aspirateur robot, robot {aspirateur/laveur}, ~robot, deebot, roomba | robot vacuum | robot aspirador, {aspirador/aspiradora} robot | 85

# care | hair-styler
sèche-cheveux | hair dryer | secador | 14
lisseur, fer à {lisser/boucler/friser}, boucleur, brosse {soufflante/lissante/chauffante}, steampod, multistyler | hair straightener, straighteners, hair styler, curling iron | plancha de pelo | 20

# care | air-conditioner
climatiseur [mobile], clim, climatisation | air conditioner, air con | aire acondicionado | 160

# care
nettoyeur vapeur, balai vapeur, nettoyeur [de] vitres | steam cleaner, steam mop | | 45
fer à repasser, défroisseur, fer vapeur | steam iron, clothes steamer | | 14
centrale vapeur | steam generator iron | | 42
machine à coudre, surjeteuse, brodeuse | sewing machine, overlocker | maquina de coser | 70
ventilateur, rafraîchisseur | electric fan, {tower/desk/ceiling} fan | ventilador | 20
radiateur [électrique], chauffage [d appoint], convecteur, sèche serviettes | heater, radiator | calefactor | 35
déshumidificateur, purificateur [d air], humidificateur | dehumidifier, air purifier | purificador | 55
chauffe-eau, ballon d eau chaude, cumulus | water heater | | 100
rasoir [électrique], tondeuse [à] {barbe/cheveux}, épilateur, ~tondeuse | shaver, epilator, hair clippers | afeitadora | 22
brosse à dents électrique | electric toothbrush | | 22
pèse-personne, balance [de cuisine] | bathroom scales | bascula | 12
appareil de massage, pistolet de massage, électrostimulateur, tensiomètre | massager, massage gun | | 35
poêle à pétrole | paraffin heater | | 65
`;
