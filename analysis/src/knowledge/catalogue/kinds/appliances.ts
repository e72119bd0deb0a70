/**
 * Model-labelled, January 2027.
 * `# sector | product type | traits`, then `French | English | other languages | usual used price in euros | traits`.
 */
export const APPLIANCE_KINDS = `
# white | washing-machine
lave-linge, machine à laver [le linge], laveuse | washing machine, washer | lavadora, lavatrice, waschmaschine, wasmachine, maquina de lavar | 140 | 7kg
lave-linge séchant, [machine à laver] [lavante] séchante | washer-dryer | | 220 | 8kg

# white | tumble-dryer
sèche-linge, sécheuse | tumble dryer, dryer, {condenser/heat pump} dryer | secadora, asciugatrice, trockner, wasdroger | 135 | 7kg

# white | dishwasher
lave-vaisselle | dishwasher | lavavajillas, lavastoviglie, geschirrspuler, spulmaschine, vaatwasser | 125
mini lave-vaisselle, lave vaisselle {compact/de table/6 couverts} | countertop dishwasher, {tabletop/mini} dishwasher | | 125

# white | fridge
réfrigérateur, frigo, frigidaire | fridge, refrigerator | frigorifico, nevera, frigorifero, kuhlschrank, koelkast | 110 | 220l
réfrigérateur combiné, {réfrigérateur/frigo} {congélateur/congélo/combiné}, combiné {frigo/réfrigérateur}, {frigo/réfrigérateur/frigidaire} + {congélateur/combiné}, {combi/combiné} + {réfrigérateur/frigo} | fridge-freezer, fridge + freezer | frigorifico + combi, nevera + combi | 165 | 290l
réfrigérateur américain, {frigo/réfrigérateur} {américain/multi portes}, {frigo/réfrigérateur} + {américain/side by side} | American fridge [freezer], american style fridge [freezer], side by side fridge | | 420
petit réfrigérateur, {mini/petit} frigo, {frigo/réfrigérateur} [table] top, mini bar | mini fridge, under counter fridge | | 55
congélateur, congélo, congélateur {coffre/armoire/bahut} | freezer, {chest/upright} freezer | congelador, congelatore, gefrierschrank, gefriertruhe, vriezer | 118 | 180l
cave à vin | wine cooler, wine fridge | | 130
petit congélateur, congélateur [table] top, mini congélateur | under-counter freezer, {mini/small/table top} freezer | | 65

# white | oven
four | oven | horno, forno, backofen | 75
four encastrable, four + {encastrable/pyrolyse/catalyse} | built-in oven | | 120
cuisinière, gazinière | cooker, stove, {gas/electric} {cooker/stove} | cocina de gas, herd, fornuis | 115
piano de cuisson, ~piano | range cooker | | 480

# white | hob
plaque à induction, {table/plaque} [de cuisson] [à] induction | induction hob | | 110
plaque de cuisson, table de cuisson, plaque {gaz/vitrocéramique/électrique}, plaque de gaz | hob, cooktop, {gas/ceramic} hob | vitroceramica, piano cottura, kochfeld, kookplaat | 60

# white | microwave
micro-ondes, four [à] micro ondes | microwave [oven] | microondas, microonde, mikrowelle, magnetron | 35
micro-ondes combiné, micro ondes + {combiné/chaleur tournante} | combination microwave, combi microwave | | 68

# white
hotte [aspirante] | cooker hood, extractor hood, range hood | campana extractora, dunstabzugshaube, afzuigkap | 60
mini-four, petit four, four posable | mini oven, toaster oven | | 38
vitrine réfrigérée, {armoire/table} réfrigérée, chambre froide | display fridge | | 450
micro-ondes encastrable, micro ondes + encastrable | built-in microwave | | 100

# kitchen | kitchen-robot
robot cuiseur | cooking robot | robot de cocina | 140
robot pâtissier, pétrin, robot + kitchenaid | stand mixer, kitchen mixer, ~mixer | planetaria, impastatrice, kuchenmaschine, keukenmachine | 75
robot de cuisine, robot [ménager/multifonction/culinaire] | food processor | | 40 | general
multicuiseur, mijoteuse | multicooker, slow cooker | | 50

# kitchen | coffee-machine
machine à café, machine [à] {expresso/espresso}, expresso, cafetière expresso | coffee machine, espresso machine | cafetera, macchina [da/del] caffe, kaffeemaschine, koffiemachine, koffiezetapparaat | 40
machine à café à grains, {machine à café/cafetière/expresso} [à/avec] {grain/broyeur/automatique}, {machine à café/cafetière} + {grain/broyeur}, robot café | bean-to-cup machine, bean to cup, {automatic/bean to cup} coffee machine | kaffeevollautomat, cafetera superautomatica | 150
cafetière, percolateur | coffee maker | | 18
machine à capsules, nespresso, dolce gusto, senseo, tassimo | pod coffee machine | | 23

# kitchen | air-fryer
friteuse sans huile, friteuse à air | air fryer | freidora [de aire], friggitrice [ad aria], heißluftfritteuse | 50

# kitchen
friteuse | deep fryer | | 22
bouilloire | kettle | hervidor, bollitore, wasserkocher, waterkoker | 14
grille-pain | toaster | tostadora | 14
batteur [électrique], hachoir | hand mixer, mincer | | 14
extracteur de jus | juicer, slow juicer | licuadora | 60
presse-agrumes | citrus press | | 10
appareil à raclette, raclette, pierrade, [appareil à] fondue | raclette grill | | 16
gaufrier, crêpière, [appareil à] croque monsieur, appareil à {gaufre/croque/panini/crêpe} | waffle maker, sandwich maker, toastie maker, crepe maker, panini press | | 20
machine à pain | bread maker | | 28
yaourtière | yoghurt maker | | 20
sorbetière, machine à glace, turbine à glace | ice cream maker | | 28
cuiseur vapeur, cuiseur [à riz], cuit vapeur | food steamer, rice cooker | | 18
gril électrique, grill, plancha électrique | electric grill | | 30
machine à soda, sodastream | soda maker | | 28
tireuse à bière, pompe à bière, beertender | beer dispenser | | 80
trancheuse | food slicer | | 28
moulin à café | coffee grinder | | 20
appareil à pop-corn, {appareil/machine} à {pop corn/barbe à papa/hot dog}, fontaine à chocolat, couteau électrique, mousseur à lait, chauffe plat | popcorn maker, milk frother | | 14
déshydratateur | food dehydrator | | 35
centrifugeuse | centrifugal juicer | | 28
machine sous vide | vacuum sealer | | 30
machine à glaçons | ice maker | | 60
four à pizza électrique | electric pizza oven | | 75
robot pour bébé, robot [cuiseur] bébé, babycook, robot [cuiseur] babycook | baby food maker | | 40
fontaine à eau, osmoseur, carafe filtrante | water filter, water dispenser | | 45
blender chauffant, soup maker | soup maker | | 38
mixeur plongeant, mixeur | hand blender, stick blender | | 16
blender | blender, smoothie maker | batidora, frullatore | 25
machine à pâtes | pasta maker | | 40
stérilisateur à bocaux, stérilisateur + {bocaux/électrique} | canning steriliser | | 50
fumoir | food smoker | | 70

# care | vacuum-cleaner
aspirateur [traîneau/sans sac] | vacuum cleaner, vacuum, ~hoover | aspirador, aspiradora, staubsauger, aspirapolvere, stofzuiger | 40
aspirateur balai, aspirateur sans fil, aspirateur + {balai/sansfil} | cordless vacuum, stick vacuum, cordless vacuum cleaner | | 60
aspirateur laveur, shampouineuse, injecteur extracteur | floor washer, carpet cleaner | | 100

# care | robot-vacuum
aspirateur robot, robot {aspirateur/laveur}, ~robot, deebot, roomba | robot vacuum, robot {hoover/mop/vacuum cleaner} | robot aspirador, {aspirador/aspiradora} robot, saugroboter, robotstofzuiger | 85

# care | hair-styler
sèche-cheveux | hair dryer | secador, asciugacapelli, haartrockner, fohn | 14
lisseur, fer à {lisser/boucler/friser}, boucleur, brosse {soufflante/lissante/chauffante}, steampod, multistyler | hair straightener, straighteners, hair styler, curling iron, hot brush, curling wand | plancha de pelo, piastra [per] capelli, glatteisen, stijltang | 20

# care | air-conditioner
climatiseur [mobile], clim, climatisation | air conditioner, air con, {portable/mobile} ac | aire acondicionado, condizionatore, klimagerat, airco | 175

# care
nettoyeur vapeur, balai vapeur | steam cleaner, steam mop | | 50
fer à repasser, fer vapeur | steam iron, ~iron | plancha de vapor, ferro da stiro, bugeleisen, strijkijzer | 16
centrale vapeur | steam generator iron | | 42
machine à coudre | sewing machine | maquina de coser, macchina da cucire, nahmaschine, naaimachine | 70
ventilateur, rafraîchisseur | electric fan, {tower/desk/ceiling} fan, {pedestal/standing} fan, ~fan | ventilador, ventilatore, ventilator | 24
radiateur [électrique], chauffage [d appoint], convecteur, radiateur {soufflant/bain d huile} | heater, radiator, {oil/electric/fan} {heater/radiator} | calefactor, estufa, stufa, heizlufter | 28
déshumidificateur | dehumidifier | purificador, deshumidificador, luftentfeuchter | 75
chauffe-eau, ballon d eau chaude, cumulus | water heater | | 100
rasoir [électrique], ~tondeuse | shaver | afeitadora | 22
brosse à dents électrique | electric toothbrush | | 22
pèse-personne, balance [de cuisine] | bathroom scales | bascula | 12
appareil de massage, pistolet de massage, électrostimulateur, tensiomètre | massager, massage gun | | 35
poêle à pétrole | paraffin heater | | 65
radiateur à inertie, radiateur + inertie | storage heater | | 75
sèche-serviettes, radiateur sèche serviettes | towel radiator, heated towel rail | | 60
épilateur à lumière pulsée, lumière pulsée | IPL hair remover, ipl | | 95
surjeteuse | overlocker, serger | | 140
brodeuse, machine à broder | embroidery machine | | 450
machine à tricoter | knitting machine | | 130
presse à repasser, presse à chaud | heat press | | 80
adoucisseur [d eau] | water softener | | 220
purificateur d'air, purificateur | air purifier | luftreiniger | 70
humidificateur, diffuseur d huiles essentielles | humidifier, oil diffuser | | 20
lampe de luminothérapie, luminothérapie, simulateur d aube, éveil lumière, masque led | light therapy lamp, wake up light, led face mask | | 50
robot lave-vitres | window robot | | 100
défroisseur | clothes steamer, garment steamer | | 28
nettoyeur de vitres, {laveur/lave} [de] vitres | window vacuum, window vac | | 22
chauffe-eau thermodynamique, ballon thermodynamique | heat-pump water heater | | 480
couverture chauffante, {surmatelas/plaid/coussin} chauffant | electric blanket, heated {blanket/throw} | | 22
épilateur | epilator | | 22
tondeuse à cheveux, tondeuse [à] barbe | hair clippers, beard trimmer | | 18
lampe à ongles, lampe uv + ongles, ponceuse [à] ongles | nail lamp | | 15
poêle à granulés, poêle à pellets | pellet stove | | 600
`;
