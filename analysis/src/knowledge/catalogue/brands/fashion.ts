/**
 * Model-labelled, January 2027.
 * `# sectors | price against an unbranded item | traits`, then `name, aliases`.
 */
export const FASHION_BRANDS = `
# clothing | 0.62
Shein
Primark
Kiabi
H&M
Gémo
Tissaia
~Tex
In Extenso
Esmara
Livergy
Lefties
~Atmosphere
Jennyfer
Pimkie
Camaïeu
Tally Weijl
Amisu
Terranova
La Halle
Zeeman
Temu
Boohoo
PrettyLittleThing
Forever 21
New Yorker
Graceland
C&A
Tchibo
Lupilu
Crivit
OVS
Piazza Italia
Alcott
Undiz
Sinsay
~New Look
Mim
Domyos
Nabaiji
Kalenji
Kipsta
Angelo Litrico
Sfera
Hema
Takko
Lidl
Zaful
Romwe
~Cider
Aldi
Up2Fashion
Bodyflirt
Bonprix, bpc
Calliope
Creeks
Kik
Pepco
Mosquitos
~Influx
FB Sister
Clockhouse
Yessica
Missguided
Nasty Gal
~George
Matalan
Defonseca
VTY
Anna Field
Even&Odd
Janina
Gina Benotti
Ernsting's Family

# clothing | 0.82
Bershka
Pull&Bear
Stradivarius
Cache Cache
Bonobo
Celio
~Jules
Brice
~Only
Vero Moda
~Vila
Etam
Promod
Naf Naf
Asos
Monoprix
Decathlon
Okaïdi
Obaïbi
Orchestra
Vertbaudet
Sergent Major
DPAM, du pareil au même
Tape à l'œil
s.Oliver
~Esprit
Tom Tailor
Topshop
Monki
Springfield
Grain de Malice
Bréal
Armand Thiery
Blancheporte
Damart
La Redoute
Bizzbee
Calzedonia
Dim
Parfois
Reserved
Mayoral
Chicco
Lee Cooper
Street One
Freegun
Disney
Orsay
Motivi
Kiomi
JDY, jacqueline de yong
Noisy May
Name It
~Cecil
Gina Tricot
Mamalicious
Dorothy Perkins
Miss Selfridge
River Island
Marks & Spencer
Cortefiel
Women'secret
Tezenis
Yamamay
Original Marines
Christine Laure
Jacqueline Riu
~Toscane
Scottage
MS Mode
RG512
Atlas for Men
Xti
~Refresh
Absorba
Grain de Blé
Prénatal
Zippy
Lascana
Loavies
~Costes
Cropp
Mohito

# clothing | 1.1
Zara
~Morgan
Jack & Jones
Benetton
~Gap
Hollister
NA-KD
Oysho
Kookaï
Devred
Quechua
Wedze
Forclaz
Kappa
Fila
Umbro
Lotto
Ellesse
~Champion
Kaporal
Teddy Smith
Éram
~André
Bata
San Marina
Tamaris
Marco Tozzi
Pier One
Petit Bateau
Catimini
Intimissimi
Hunkemöller
~Dockers
~Mustang
Superga
Bensimon
Isotoner
~Arena
Speedo
Roxy
Oxbow
David Jones
Mango, mng
~Opus
Gerry Weber
Betty Barclay
~Comma
~Bench
~Victoria
Jako
Hummel
Joma
Errea
Airness
Lonsdale
Everlast
~Bugatti
Bullboxer
Dr. Scholl, scholl
Rinascimento
Sisley
Stefanel
LPB, les petites bombes
Lola Espeleta
Lulu Castagnette
~Darjeeling
RougeGorge
Sloggi
Playtex
Trespass
McKinley
Icepeak
CMP
~Protest
Brunotti
~Element
Etnies
Urban Classics
Only & Sons
Petrol Industries
Y.A.S
Ichi
Kaffe
Soyaconcept
Noppies
Tommy Bahama
Ipanema
~Reef
Enrico Coveri
Carpisa
Misako

# clothing | 1.5
Uniqlo
Puma
Reebok
Le Coq Sportif
Superdry
Desigual
Pepe Jeans
Le Temps des Cerises
Quiksilver
Rip Curl
Billabong
Volcom
Under Armour
Gymshark
Abercrombie & Fitch, abercrombie
Brandy Melville
Caroll
Marc O'Polo
Maison 123, un deux trois
La Fée Maraboutée
Molly Bracken
Suncoo
Freeman T. Porter
Deeluxe
Izac
TBS
Princesse tam.tam
Victoria's Secret
Banana Moon
Regatta
O'Neill
Steve Madden
Aldo
Bexley
Mellow Yellow
Scalpers
Sud Express
Grace & Mila
~Lee
Wrangler
Geox
Rieker
Gabor
Kickers
Palladium
Skechers
Vans
Diadora
Havaianas
Jacadi
Cyrillus
Urban Outfitters
Weekday
Selected
~Triumph
Eastpak
Kipling
Delsey
American Tourister
Bocage
Vanessa Wu
Les Tropéziennes
DC Shoes
Sergio Tacchini
Gioseppo
U.S. Polo Assn., us polo
~Nautica
Boden
~Joules
Fat Face
White Stuff
Seasalt
Camel Active
Olymp
Seidensticker
Pierre Cardin
Daniel Hechter
Ted Lapidus
Rodier
Weill
Devernois
Paul Brial
Cop.Copine
One Step
I.Code
Lauren Vidal
Sinéquanone
Karl Marc John
Frnch
Yerse
Nice Things
King Louie
Skunkfunk
Oceans Apart
Fabletics
Women's Best
Karl Kani
Sixth June
Project X Paris
Unkut
Gola
Pataugas
~Caprice
~Ara
Remonte
Igi&Co
Toni Pons
Mjus
Sioux
Manfield
Pedro del Hierro
El Ganso
Odlo
Craft Sportswear
Cotélac
Absolut Cashmere
Noukie's
Natalys
Lollipops
Torrente
Arthur & Aston
Nine West

# clothing | 2
Levi's, levis, levi strauss
Tommy Hilfiger, tommy jeans, hilfiger
Calvin Klein
Guess
Converse
G-Star
~Diesel
~Replay
IKKS
Massimo Dutti
Scotch & Soda
Gant
Napapijri
Columbia
Jack Wolfskin
Lafuma
Liu Jo
Minelli
Clarks
Ecco
Armor-Lux
Des Petits Hauts
Serge Blanco
New Era
Obey
Chantelle
Fossil
Lancaster
Cabaïa
Herschel
Hexagona
Chevignon
Antonelle
Pikolinos
Munich
DKNY
Joop!
Bikkembergs
North Sails
Gaastra
PME Legend
~Harley-Davidson
Georges Rech
Uterqüe
Adolfo Domínguez
Purificación García
Trussardi
Alviero Martini
~Vagabond
Paul Green
Nero Giardini
~Hoff
Kost
Schmoove
Cosmoparis
Unisa
Hispanitas
Art Company
El Naturalista
~Keen
FitFlop
~Melissa
Free People
Anthropologie
French Connection
Whistles
~Hobbs
Karen Millen
Phase Eight
J.Crew
Banana Republic
Ben Sherman
Lyle & Scott
Hackett
Vicomte A.
Cacharel
~Berenice
Zapa
~Pablo
Leon & Harper
Maison Labiche
Marie Sixtine
Louise Misha
Emile et Ida
Bobo Choses
Mini Rodini
Konges Sløjd
Liewood
Tinycottons
Molo
Séraphine
Envie de Fraise
Vaude
Schöffel
Berghaus
Ternua
Trangoworld
Thrasher
~Huf
Santa Cruz
Wasted Paris
Mitchell & Ness
~Starter
Russell Athletic
Passionata
Le Slip Français
Armedangels
Thinking Mu
~Tous
Gas Jeans
Meltin' Pot
Fornarina
Pom d'Api
Shoo Pom
Naturino
Bobux
Tann's
Liebeskind
Radley
Hindbag

# clothing | 2.1 | faked
Adidas, addidas
Nike
Crocs

# clothing | 2.7
~Cos
& Other Stories
Arket
American Vintage
Eden Park
Saint James
~Aigle
Timberland
New Balance
Asics
Saucony
Mizuno
Brooks
Merrell
~Camper
Jonak
Mephisto
Helly Hansen
~Millet
Eider
~Picture
Hugo Boss, boss
Emporio Armani, armani, ea7
Fred Perry
Karl Lagerfeld
Bimba y Lola
Pinko
Twinset
Gérard Darel
Aubade
Rossignol
Haglöfs
Rab
Salewa
Ted Baker
AllSaints
Reiss
Tara Jarmon
Marella
Marina Rinaldi
Patrizia Pepe
Luisa Spagnoli
Ekyog
Chloé Stora
Petite Mendigote
Ed Hardy
True Religion
Miss Sixty
Von Dutch
Edwin
Nudie Jeans
Octobre Éditions
Figaret
Father & Sons
Simone Pérèle
Teva
Sorel
Panama Jack
Buffalo
Kurt Geiger
Coccinelle
Valentino Bags
Paul Marius
Pronovias
Cymbeline
Lise Charmel
Samsonite
Le Tanneur
Nat & Nin
Oakwood
Redskins
Bonton
Tartine et Chocolat
Faguo
Rains
Alpha Industries
Mac Douglas
Blauer
Wellensteyn
Aeronautica Militare
La Martina
Harmont & Blaine
~Colmar
Refrigiwear
Save the Duck
Ecoalf
Didriksons
Peak Performance
Icebreaker
Dynafit
Montura
~Marmot
Mountain Hardwear
Black Diamond
Samsøe Samsøe, samsoe
Filippa K
~Closed
Drykorn
Marc Cain
Essentiel Antwerp
Fabienne Chapot
Max&Co
Pennyblack
iBlues
Seventy
Dondup
7 For All Mankind
Citizens of Humanity
Mother Denim
~Hartford
Swildens
Mes Demoiselles
Antik Batik
Stella Forest
Maison Montagut
Le Minor
Le Mont Saint Michel
Vetra
Asphalte
BonneGueule
De Fursac, fursac
Suitsupply
Brooks Brothers
Alo Yoga
Sweaty Betty
Skims
House of CB
Oh Polly
Juicy Couture
Baby Phat
Affliction
Daily Paper
~Patta
Polar Skate
Dime MTL
Gramicci
Pendleton
L.L.Bean
Kennel & Schmenger
A.S.98
~Frau
D.A.T.E.
Flower Mountain
Karhu
Altra
Vivobarefoot
Wildling
Allbirds
Castañer
~Arche
Finsbury
~Loding
Rivecour
M.Moustache
Gianni Chiarini
The Bridge
Piquadro
Sabrina Paris
Mac Alyster
Herbert Frère Soeur
Sandqvist
Freitag
Stetson
Just Cavalli
Love Moschino
Versace Jeans
Armani Exchange
Armani Jeans
Lauren Ralph Lauren
See by Chloé
Comptoir des Cotonniers
Dickies

# clothing | 3 | faked
Lacoste
Ralph Lauren
Carhartt
The North Face, north face, tnf
Jordan
Michael Kors
K-Way
Stüssy

# clothing | 3.8
Salomon
Veja
Hoka
On Running, on cloud
Onitsuka Tiger
Patagonia
Fjällräven
Mammut
Schott
The Kooples
Claudie Pierlot
Lululemon
Balzac Paris
Bobbies
Sebago
Meindl
Lowa
La Sportiva
Hogan
Premiata
Philippe Model
Furla
~Coach
Kate Spade
Vanessa Bruno
Sessùn
Bellerose
Repetto
Blundstone
Moon Boot
~Hunter
Bonpoint
Vilebrequin
Woolrich
Free Lance
Oakley
Weekend Max Mara
Peuterey
Herno
Aspesi
Ortovox
Bogner
Norse Projects
Our Legacy
Drôle de Monsieur
Officine Générale
Maison Standards
~Theory
Forte Forte
Momoní
Laurence Bras
Roseanna
Margaux Lonnberg
Musier
Réalisation Par
Rixo
Farm Rio
Diane von Furstenberg
Paul & Joe
Manoush
~Carven
~Kith
Aimé Leon Dore
Represent Clo
Denim Tears
Hysteric Glamour
Y-3
Axel Arigato
Filling Pieces
Lottusse
Fratelli Rossetti
Loake
Meermin
K.Jacques
Robert Clergerie, clergerie
~Carel
Pretty Ballerinas
Mou Boots
Inuikii
Hanwag
Il Bisonte
Tumi
Borsalino
Maui Jim
Roberto Cavalli
~Iceberg
Escada
Christian Lacroix

# clothing | 4.6
Sandro
Maje
Ba&sh
Rouje
Paul Smith
Maison Kitsuné
~Iro
Ganni
Reformation
Pyrenex
Agnès b.
Dr. Martens, doc martens, martens
Autry
Moschino
Marc Jacobs
Tory Burch
Persol
Vuarnet

# clothing | 4.6 | faked
Zadig & Voltaire, zadig
Longchamp
Birkenstock
UGG
Kenzo
Jott
Ray-Ban
~Supreme
Corteiz
Trapstar
Yeezy
~Palace
Bape
Fear of God

# clothing | 6
Sézane
A.P.C.
Barbour
Arc'teryx
Lancel
Max Mara
Isabel Marant
Eric Bompard, bompard
Eres
~Soeur
Zimmermann
Self-Portrait
Anine Bing
Totême
Lemaire
Jil Sander
Marni
Etro
Issey Miyake
Sonia Rykiel
Mugler
Stella McCartney
Evisu
Avirex
Paul & Shark
Norrøna
Elisabetta Franchi
Moose Knuckles
New Rock
Giorgio Armani
Comme des Garçons
Missoni
Jean Paul Gaultier
Courrèges
Parajumpers
Fusalp
Belstaff
Sergio Rossi
Tod's, tods
Salvatore Ferragamo, ferragamo
Canali
Corneliani
Boglioli
Jacob Cohen
Dries Van Noten
Yohji Yamamoto
Ann Demeulemeester
Helmut Lang
Raf Simons
Sacai
Marine Serre
Coperni
Nanushka
JW Anderson
Paco Rabanne, rabanne
Emilio Pucci, pucci
Blumarine
Casablanca Paris
Philipp Plein
Mackage
Nobis
Yves Salomon
Filson
Common Projects
Stuart Weitzman
Casadei
Giuseppe Zanotti, zanotti
Bally
Maison Mihara Yasuhiro
DeMellier
Strathberry
Wandler
Telfar
Oliver Peoples
Moscot

# clothing | 9 | faked
Stone Island
C.P. Company
Burberry
Dolce & Gabbana
Versace
~Off-White
Palm Angels
Jacquemus
Golden Goose
Dsquared2, dsquared
Alexander McQueen, mcqueen
Givenchy
Jérôme Dreyfuss
Montblanc
Ami Paris
Acne Studios
Vivienne Westwood

# clothing | 13 | faked
Prada
Miu Miu
Balenciaga
Valentino
Balmain
~Chloé
Fendi
Gucci
Jimmy Choo
Lanvin
Polène
Mulberry
MM6
Amiri
Tom Ford
Zegna
Roger Vivier
Rimowa
Brioni
Kiton
Thom Browne
The Row
Khaite
Gianvito Rossi
Aquazzura
Amina Muaddi
Chrome Hearts
MCM
Jacques Marie Mage

# clothing | 19 | faked
Moncler
Canada Goose
Saint Laurent, ysl
Dior
~Celine
Loewe
Bottega Veneta
Maison Margiela, margiela
Christian Louboutin, louboutin, loboutin
Rick Owens
Manolo Blahnik
Alaïa
Loro Piana
Brunello Cucinelli
Berluti
Delvaux
Moynat

# clothing | 27 | faked
Louis Vuitton, vuitton, lv
Goyard
Hermès
Chanel

# shoes | 11
Paraboot
Church's
Red Wing
Heschung
Crockett & Jones
Santoni
Tricker's
Carmina
~Alden
R.M. Williams

# shoes | 17
J.M. Weston, weston
John Lobb

# bag | 170 | faked
Hermès
Chanel

# watch | 1.2
Casio
Swatch
Fossil
Festina
~Lotus
Ice-Watch
Daniel Wellington
Cluse
Pierre Lannier
Timex
Guess
Lorus
Pulsar
Skagen
Komono
MVMT
~Nixon
Sekonda
~Calypso
Flik Flak
Pagani Design
~Maserati
~Police
Invicta
~Vostok
Kelton

# watch | 4.3
Seiko
Citizen
~Orient
~Lip
Bulova
Herbelin
Briston
Mondaine
~Zeppelin
Luminox
San Martin
Spinnaker
Swiss Military

# watch | 9
Tissot
Certina
Yema
Mido
Raymond Weil
Victorinox

# watch | 18
~Hamilton
~Baltic
Frédérique Constant
Rado
~Alpina
Junghans
Maurice Lacroix
Steinhart
Christopher Ward
Squale
Doxa
March LA.B
Serica
Pequignet
Ebel
Eterna
Movado
Stowa
Laco
Glycine
ZRC

# watch | 36 | faked
Longines
Oris
TAG Heuer
Baume & Mercier
Nomos
Sinn

# watch | 85 | faked
Omega
Tudor
Breitling
Cartier
Bell & Ross
Grand Seiko
Chopard
Universal Genève
Girard-Perregaux
Ulysse Nardin
Franck Muller
Piaget
Glashütte Original

# watch | 140 | faked
IWC
Panerai
Jaeger-LeCoultre
~Zenith

# watch | 250 | faked
Rolex
Hublot
Breguet
Blancpain

# watch | 750 | faked
Audemars Piguet
Patek Philippe
Vacheron Constantin

# jewellery | 3 | faked
Pandora
Swarovski
~Agatha
Les Georgettes
Thomas Sabo
Histoire d'Or
Zag Bijoux
Hipanema
Lou Yetu
Clio Blue
~Reminiscence
~Satellite
Les Néréides
~Nomination
Uno de 50
Ania Haie
PDPaola
Missoma
Monica Vinader

# jewellery | 7
Gas Bijoux
APM Monaco
Maty

# jewellery | 20 | faked
Gigi Clozeau
Tiffany & Co., tiffany
Ginette NY
Arthus Bertrand
Aurélie Bidermann
Goossens
Vanrycke
Le Gramme

# jewellery | 50
Mauboussin
Dinh Van
Poiray

# jewellery | 170 | faked
Cartier
Van Cleef & Arpels, van cleef
Bulgari, bvlgari
Messika
Chaumet
Boucheron
Pomellato
`;
