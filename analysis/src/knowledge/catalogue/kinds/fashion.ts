/**
 * Model-labelled, January 2027.
 * `# sector | product type | traits`, then `French | English | other languages | usual used price in euros | traits`.
 */
export const FASHION_KINDS = `
# clothing | coat
manteau, caban, trench, pardessus, duffle coat | coat, overcoat | abrigo, cappotto, mantel, gabardina, casaco | 18
doudoune, parka, anorak | puffer jacket, puffer, down jacket | plumifero, piumino, daunenjacke, winterjacke, winterjas | 18
veste, blouson, bomber, coupe vent, imperméable, ciré, softshell | jacket, windbreaker, raincoat | chaqueta, cazadora, giacca, giubbotto, giubbino, jacke, jas, jasje | 13.5
veste en cuir, {blouson/manteau} [en] cuir, perfecto, {veste/blouson} + cuir | leather jacket | lederjacke, giacca [di/in] pelle | 26
veste de ski, {combinaison/pantalon/manteau/blouson} de ski | ski jacket, ski suit | | 22

# clothing | formal-wear
costume, smoking, tailleur | suit, tuxedo | traje, completo, abito uomo, anzug, kostuum | 38
blazer, veste de costume | blazer | americana, sakko, colbert | 12
robe de mariée | wedding dress | vestido de novia, abito da sposa, brautkleid, trouwjurk | 170
robe de soirée, robe de {cocktail/cérémonie/bal} | evening dress, prom dress | vestido [de] {fiesta/noche}, abendkleid, galajurk | 20

# clothing | sports-jersey
maillot de sport, maillot [de foot/de football/de rugby/de basket] | football shirt, {football/soccer/nba} jersey, {home/away} {shirt/kit} | camiseta [de] futbol, maglia [da] calcio, trikot, voetbalshirt | 22

# clothing | clothing
robe | dress | vestido, vestito, abito, kleid, sommerkleid, jurk, jurkje | 8
jupe | skirt | falda, gonna, minigonna, rok, saia | 5.5
jean | jeans | [pantalon/pantalones] vaquero, tejanos, spijkerbroek | 8.5
pantalon, chino, pantacourt, cargo | trousers, pants | pantalones, pantaloni, pantalone, hose, broek, calcas | 7
short, bermuda | shorts, jorts | pantaloncini, pantalon corto, kurze hose, korte broek | 5
t-shirt, tee shirt, tee | T-shirt | camiseta, maglietta | 4
haut, top, débardeur, caraco, crop top, bustier, corset | top, tank top | canotta, oberteil, topje | 4.5 | vague
polo | polo shirt | | 6 | vague
chemise, surchemise | shirt | camisa, camicia, hemd, overhemd | 7
chemisier, blouse, tunique | blouse | blusa, camicetta, bluse | 6
pull, col roulé, marinière | jumper, sweater, pullover | jersey, sueter, maglione, maglia, maglioncino, trui, camisola | 8
gilet, cardigan | cardigan, waistcoat, vest | chaleco, rebeca, strickjacke, weste | 8
sweat [shirt/à capuche] | sweatshirt, hoodie, crewneck | sudadera, felpa, kapuzenpullover | 9
polaire, veste polaire | fleece | forro polar | 9
survêtement, jogging, ensemble {jogging/survêtement} | tracksuit, joggers, sweatpants | chandal, tuta, trainingsanzug, jogginghose, trainingspak | 13
legging, collant | leggings, tights | mallas, medias, strumpfhose | 5
combinaison, salopette, combishort | jumpsuit, dungarees | mono, peto, latzhose | 9
ensemble, tenue | outfit | conjunto | 9 | vague
pyjama, chemise de nuit, nuisette, peignoir, robe de chambre | pyjamas, dressing gown, pajamas | pijama, pigiama, schlafanzug, bademantel, badjas, accappatoio, vestaglia, bata | 6.5
maillot de bain, bikini, {short/slip} de bain | swimsuit, swim shorts | banador, costume da bagno, badeanzug, badehose, badpak, zwembroek | 6
soutien-gorge, brassière, lingerie | bra | sujetador, reggiseno, bh | 6.5
sous-vêtement, culotte, caleçon, boxer, slip, string | underwear, briefs | calzoncillos, bragas, mutande, unterhose | 5
chaussettes | socks | calcetines, calze, calzini, socken, sokken | 4
body, grenouillère, barboteuse, dors bien, bodies | bodysuit, babygrow | strampler | 4
kimono, poncho, cape, caftan, abaya, djellaba | kimono, kaftan | | 13
déguisement | fancy dress | disfraz, kostum, costume [di] carnevale, cosplay | 11
vêtements, habits, fringues | clothes, clothing | ropa, vestiti, kleidung, kleding | 9 | vague
lot de vêtements, lot de {habits/fringues} | clothes bundle | lote [de] ropa, kleiderpaket | 42 | x15

# shoes | trainers
baskets, sneakers, tennis, chaussures de {sport/running/course/trail} | trainers, running shoes | zapatillas, deportivas, bambas, scarpe [da] ginnastica, turnschuhe, sportschuhe, laufschuhe, sapatilhas, tenis | 14

# shoes | shoes
chaussures, souliers | shoes | zapatos, scarpe, scarpa, scarpette, schuhe, schoenen, schoentjes, sapatos | 14 | general
bottes, cuissardes, santiags | boots | botas, stivali, stivale, stiefel, laarzen | 20
bottines, chelsea boots | ankle boots | botines, stivaletti, stivaletto, tronchetti, anfibi, polacchino, stiefeletten, enkellaarsjes, laarsjes | 17
escarpins, [chaussures à] talons | heels, pumps, slingback, stiletto | tacones, decollete, tacchi, hakken | 14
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
sac à main, sac [bandoulière/cabas], cabas, besace | handbag, bag, tote | bolso, borsa, borsetta, tasche, handtasche, tas | 13
pochette, sacoche, [sac] banane | clutch, bum bag, pouch | rinonera, marsupio, bandolera | 9

# bag | leather-goods
sac à dos, cartable | backpack, rucksack, satchel | mochila, zaino, rugzak | 14
portefeuille, porte {monnaie/cartes} | wallet, purse, card holder | cartera, monedero, portafoglio, geldborse, portemonnee | 6
sac de voyage, sac de sport | holdall, duffle bag | borsone | 15
valise, bagage | suitcase, luggage | maleta, valigia, koffer | 28

# accessory | leather-goods
ceinture | belt | cinturon, cintura, gurtel, riem | 8

# accessory | sunglasses
lunettes de soleil, lunettes, monture | sunglasses | gafas [de sol], occhiali, sonnenbrille, zonnebril | 12

# accessory
écharpe, foulard, châle, étole, snood | scarf, shawl | bufanda, panuelo, sciarpa, schal, sjaal | 6.5
casquette, bonnet, chapeau, béret, bob | hat, cap, beanie | gorra, gorro, sombrero, cappello, mutze, muts | 6
gants, moufles | gloves | guantes, guanti, handschuhe | 6
cravate, noeud papillon, boutons de manchette | tie, cufflinks | corbata, cravatta, krawatte | 5

# watch | watch
montre [automatique], chronographe | watch, wristwatch | reloj, orologio, uhr, armbanduhr | 30

# jewellery | jewellery
bague, alliance, chevalière | ring | anillo, anello | 14
collier, pendentif, sautoir, chaîne [en] {or/argent} | necklace, pendant | collar, colgante, collana, halskette, ketting | 11
bracelet, jonc, gourmette | bracelet, bangle | pulsera, bracciale, armband | 10
boucles d'oreilles, créoles | earrings | pendientes, orecchini, ohrringe, oorbellen | 8
bijou, broche, charm | jewellery, jewelry, brooch | joya, gioielli, schmuck | 9
`;
