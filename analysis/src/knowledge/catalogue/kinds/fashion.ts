/**
 * Model-labelled, January 2027.
 * `# sector | product type | traits`, then `French | English | other languages | usual used price in euros | traits`.
 */
export const FASHION_KINDS = `
# clothing | coat
manteau, caban, trench, pardessus, duffle coat, manteau long, redingote | coat, overcoat, trench coat, peacoat | abrigo, cappotto, mantel, gabardina, casaco, wintermantel, wollmantel, giaccone, chaqueton, trenchcoat, soprabito | 18
doudoune, parka, anorak, veste matelassée | puffer jacket, puffer, down jacket, {padded/quilted/puffer} {jacket/coat} | plumifero, piumino, daunenjacke, winterjacke, winterjas, plumas, steppjacke, donsjas, pufferjas | 18
veste, blouson, bomber, coupe vent, imperméable, ciré, softshell, saharienne, teddy, k way, kway, vareuse, veste en jean, gabardine | jacket, windbreaker, raincoat, {rain/denim/bomber/shell/wax} jacket, shacket | chaqueta, cazadora, giacca, giubbotto, giubbino, jacke, jas, jasje, giacchetto, giacchetta, jeansjacke, spijkerjas, trainingsjacke, regenjacke, regenjas, ubergangsjacke, cortavientos, chubasquero, impermeabile, blusao, kurtka | 13.5
veste en cuir, {blouson/manteau} [en] cuir, perfecto, {veste/blouson} + cuir | leather jacket, {biker/suede} jacket | lederjacke, giacca [di/in] pelle, {chaqueta/cazadora} [de] {cuero/piel}, leren jas, chiodo, giubbotto [di/in] pelle | 26
veste de ski, {combinaison/pantalon/manteau/blouson} de ski, {salopette/ensemble/tenue} de ski | ski jacket, ski suit, ski {trousers/pants}, snowboard jacket | skijacke, skihose, skipak, tuta [da] sci | 22
manteau de fourrure, {manteau/veste} + {vison/astrakan/renard/lapin} | fur coat, mink coat | pelliccia, pelzmantel, bontjas | 80
combinaison pilote | baby snowsuit, pramsuit | | 9 | child

# clothing | formal-wear
costume, smoking, tailleur, costume {2/3} pièces | suit, tuxedo | traje, completo, abito uomo, anzug, kostuum, pak, herrenanzug, hosenanzug, fato, maatpak | 46
blazer, veste de costume | blazer | americana, sakko, colbert | 12
robe de mariée | wedding dress, bridal gown | vestido de novia, abito da sposa, brautkleid, trouwjurk | 220
robe de soirée, robe de {cocktail/cérémonie/bal} | evening dress, prom dress | vestido [de] {fiesta/noche}, abendkleid, galajurk | 20

# clothing | sports-jersey
maillot de sport, maillot [de foot/de football/de rugby/de basket], maillot {psg/om/france/real/barça/arsenal} | football shirt, {football/soccer/nba} jersey, {home/away} {shirt/kit}, {rugby/basketball} {shirt/jersey}, football kit | camiseta [de] futbol, maglia [da] calcio, trikot, voetbalshirt, {camiseta/maglia} + {futbol/calcio/barcelona/madrid/chelsea/juventus/milan/inter/napoli} | 26

# clothing | clothing
robe | dress, sundress | vestido, vestito, abito, kleid, sommerkleid, jurk, jurkje, abitino, vestitino, umstandskleid, strickkleid, maxikleid, minikleid, zomerjurk, dirndl, pichi, sukienka | 8
jupe | skirt | falda, gonna, minigonna, rok, saia, rokje, minirock, minifalda, jeansrock, faltenrock | 5.5
jean | jeans, denim pants | [pantalon/pantalones] vaquero, tejanos, spijkerbroek, umstandsjeans, jeanshose, calcas de ganga | 8.5
pantalon, chino, pantacourt, cargo | trousers, pants, slacks, cords | pantalones, pantaloni, pantalone, hose, broek, calcas, umstandshose, stoffhose, cargohose, schwangerschaftshose, spodnie | 7
short, bermuda | shorts, jorts | pantaloncini, pantalon corto, kurze hose, korte broek | 5
t-shirt, tee shirt, tee | T-shirt, long sleeve | camiseta, maglietta, langarmshirt, shirtje, koszulka | 4
haut, top, débardeur, caraco, crop top, bustier, corset, brassière de sport | top, tank top, camisole, cami, vest top | canotta, oberteil, topje, stilltop, canottiera, tanktop | 4.5 | vague
polo | polo shirt | poloshirt | 6 | vague
chemise, surchemise | shirt, overshirt, flannel | camisa, camicia, hemd, overhemd, camiciotto, herrenhemd, koszula | 7
chemisier, blouse, tunique | blouse | blusa, camicetta, bluse | 6
pull, col roulé, marinière, tricot, sous pull | jumper, sweater, pullover, knit, turtleneck, knitwear, {half/quarter} zip | jersey, sueter, maglione, maglia, maglioncino, trui, camisola, pulli, strickpullover, rollkragenpullover, dolcevita, coltrui, truitje, sweter | 8
gilet, cardigan, boléro | cardigan, waistcoat, vest, bodywarmer | chaleco, rebeca, strickjacke, weste, smanicato, vestje, colete, golfino | 8
sweat [shirt/à capuche] | sweatshirt, hoodie, crewneck, hoody, zip up | sudadera, felpa, kapuzenpullover, sweatjacke, kapuzenpulli, bluza | 9
polaire, veste polaire | fleece | forro polar | 9
survêtement, jogging, ensemble {jogging/survêtement}, survêt, bas de {jogging/survêtement} | tracksuit, joggers, sweatpants, track {pants/top/jacket} | chandal, tuta, trainingsanzug, jogginghose, trainingspak, joggingpak, joggingbroek, trainingsbroek, hausanzug, jogginganzug, fato de treino | 13
legging, collant | leggings, tights | mallas, medias, strumpfhose, leggins, sportlegging | 5
combinaison, salopette, combishort | jumpsuit, dungarees, playsuit, overalls, romper, onesie | mono, peto, latzhose, tuinbroek, macacao | 9
ensemble, tenue | outfit | conjunto | 9 | vague
pyjama, chemise de nuit, nuisette, peignoir, robe de chambre | pyjamas, dressing gown, pajamas | pijama, pigiama, schlafanzug, bademantel, badjas, accappatoio, vestaglia, bata | 6.5
maillot de bain, bikini, {short/slip} de bain | swimsuit, swim shorts, swimwear, swimming trunks | banador, costume da bagno, badeanzug, badehose, badpak, zwembroek, zwemshort, costume intero, tankini, badeshorts | 6
soutien-gorge, brassière, lingerie | bra | sujetador, reggiseno, bh | 6.5
sous-vêtement, culotte, caleçon, boxer, slip, string | underwear, briefs, boxer shorts, knickers | calzoncillos, bragas, mutande, unterhose, boxershorts, onderbroek, unterwasche, intimo | 5
chaussettes | socks | calcetines, calze, calzini, socken, sokken | 4
body, grenouillère, barboteuse, dors bien, bodies | bodysuit, babygrow, sleepsuit | strampler, tutina, pelele, rompertje, boxpakje | 4
kimono, poncho, cape, caftan, abaya, djellaba | kimono, kaftan | | 13
déguisement | fancy dress, halloween costume | disfraz, kostum, costume [di] carnevale, cosplay, faschingskostum, karnevalskostum, carnaval, verkleedkleren | 11
vêtements, habits, fringues | clothes, clothing | ropa, vestiti, kleidung, kleding | 9 | vague
lot de vêtements, lot de {habits/fringues}, lot + vêtements | clothes bundle, {baby/girls/boys/kids} clothes [bundle], bundle + clothes | lote [de] ropa, kleiderpaket, lotto [di] {vestiti/abbigliamento}, kledingpakket | 42 | x15
vêtement de travail, {pantalon/veste/bleu/combinaison} de travail | workwear, work trousers | arbeitshose, werkbroek | 14

# shoes | trainers
baskets, sneakers, tennis, chaussures de {sport/running/course/trail}, ~basket | trainers, running shoes, {trail/tennis/basketball/gym} shoes, runners | zapatillas, deportivas, bambas, scarpe [da] ginnastica, turnschuhe, sportschuhe, laufschuhe, sapatilhas, tenis, sportschoenen, hardloopschoenen, scarpe sportive, gympen | 14

# shoes | shoes
chaussures, souliers | shoes | zapatos, scarpe, scarpa, scarpette, schuhe, schoenen, schoentjes, sapatos | 14 | general
bottes, cuissardes, santiags, bottes de pluie | boots, wellies, wellington boots | botas, stivali, stivale, stiefel, laarzen, gummistiefel, winterstiefel, regenlaarzen, schnurboots, texani | 20
bottines, chelsea boots | ankle boots | botines, stivaletti, stivaletto, tronchetti, anfibi, polacchino, stiefeletten, enkellaarsjes, laarsjes | 17
escarpins, [chaussures à] talons | heels, pumps, slingback, stiletto, high heels, court shoes | tacones, decollete, tacchi, hakken, salones, absatzschuhe, scarpe [con] tacco, zapatos [de] tacon | 14
sandales, nu pieds, compensées | sandals, wedges | sandalias, sandali, sandalo, sandalen, zeppe | 12
mocassins, chaussures bateau | loafers, boat shoes | mocasines, mocassini, mocassino, mokassins, nauticos, instappers | 19
derbies, derby, richelieus, chaussures de ville | brogues, oxford shoes | stringate, francesine, schnurschuhe, veterschoenen | 20
ballerines, babies | ballet flats, flats, ballerina, mary jane | bailarinas, manoletinas, sabrinas | 12
mules, sabots | mules, clogs | zuecos, zoccoli, klompen | 14
tongs, claquettes | flip-flops, slides | chanclas, infradito, ciabatte, badeschuhe, chinelos | 8
espadrilles | espadrilles | alpargatas | 11
chaussons, pantoufles, charentaises | slippers | pantofole, hausschuhe, pantoffels, sloffen | 7
chaussures de randonnée, chaussures de {marche/montagne/sécurité}, après ski | hiking boots, walking boots | scarponi, wanderschuhe, wandelschoenen, arbeitsschuhe | 20
chaussures de football, crampons, chaussures de foot | football boots | botas de futbol, scarpe [da] calcio, fußballschuhe, voetbalschoenen | 14

# bag | handbag
sac à main, sac [bandoulière/cabas], cabas, besace, sac {seau/épaule/porté épaule}, tote bag | handbag, bag, tote, {shoulder/crossbody/cross body/tote/bucket} bag, shopper | bolso, borsa, borsetta, tasche, handtasche, tas, umhangetasche, schultertasche, schoudertas, handtas, tracolla, mala, bolsa, torebka | 13
pochette, sacoche, [sac] banane | clutch, bum bag, pouch | rinonera, marsupio, bandolera | 9

# bag | leather-goods
sac à dos, cartable | backpack, rucksack, satchel, daypack | mochila, zaino, rugzak, zainetto, rugtas | 14
portefeuille, porte {monnaie/cartes}, compagnon | wallet, purse, card holder | cartera, monedero, portafoglio, geldborse, portemonnee, portamonete, portatessere, portemonnaie, geldbeutel, carteira | 6
sac de voyage, sac de sport | holdall, duffle bag | borsone | 15
valise, bagage | suitcase, luggage | maleta, valigia, koffer | 28
porte-documents, attaché case, mallette | briefcase, laptop bag, messenger bag | aktentasche | 20
trousse de toilette, vanity | wash bag, makeup bag | neceser | 6

# accessory | leather-goods
ceinture | belt | cinturon, cintura, gurtel, riem | 8

# accessory | sunglasses
lunettes de soleil, lunettes, monture | sunglasses, ~glasses, {reading/prescription} glasses | gafas [de sol], occhiali, sonnenbrille, zonnebril, brille, bril, occhiali da sole, oculos | 12

# accessory
écharpe, foulard, châle, étole, snood | scarf, shawl | bufanda, panuelo, sciarpa, schal, sjaal | 6.5
casquette, bonnet, chapeau, béret, bob, chapka, cagoule | hat, cap, beanie, {baseball/bucket} {cap/hat} | gorra, gorro, sombrero, cappello, mutze, muts, berretto, cappellino, kappe, hoed | 6
gants, moufles | gloves | guantes, guanti, handschuhe | 6
cravate, noeud papillon, boutons de manchette | tie, cufflinks | corbata, cravatta, krawatte | 5
accessoire de cheveux, serre tête, barrette, chouchou, bandeau | hair accessory, headband, hair clip, scrunchie | | 4
perruque | wig | peluca, parrucca, perucke, pruik | 20

# watch | watch
montre [automatique], chronographe | watch, wristwatch | reloj, orologio, uhr, armbanduhr, horloge + {heren/dames}, relogio | 30
montre à gousset, montre de poche | pocket watch | | 60

# watch | | accessory
bracelet métallique de montre, ~bracelet | metal watch bracelet | | 5

# jewellery | jewellery
bague, alliance, chevalière, solitaire | ring, {engagement/wedding/signet} ring | anillo, anello, anel | 14
collier, pendentif, sautoir, chaîne [en] {or/argent}, ras de cou, médaillon | necklace, pendant, choker | collar, colgante, collana, halskette, ketting, kette, ciondolo, colar | 11
bracelet, jonc, gourmette | bracelet, bangle | pulsera, bracciale, armband | 10
boucles d'oreilles, créoles, puces d oreilles | earrings | pendientes, orecchini, ohrringe, oorbellen, brincos, ohrstecker | 8
bijou, broche, charm | jewellery, jewelry, brooch | joya, gioielli, schmuck | 9
collier de perles de culture, {collier/bracelet} + {perles de culture/perle de tahiti} | cultured pearl necklace | | 120
`;
