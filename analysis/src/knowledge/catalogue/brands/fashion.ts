/**
 * Model-labelled, January 2027.
 * `# sectors | price against an unbranded item | traits`, then `name, aliases`.
 */
export const FASHION_BRANDS = `
# clothing | 0.62
Shein
Primark
Kiabi
H&M, h y m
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
Tezenis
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

# clothing | 0.82
Bershka
Pull&Bear, pull and bear, pull et bear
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

# clothing | 1.1
Zara
Mango
~Morgan
Jack & Jones, jack and jones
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
Sisley
Dockers
~Mustang
Superga
Bensimon
Isotoner
~Arena
Speedo
Roxy
Oxbow
David Jones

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
Comptoir des Cotonniers
Scotch & Soda
Gant
Napapijri
Columbia
Jack Wolfskin
Lafuma
Dickies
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
Acne Studios
Ami Paris
Comme des Garçons
Missoni
Vivienne Westwood
Jean Paul Gaultier
Courrèges
Parajumpers
Fusalp
Belstaff
Sergio Rossi
Tod's, tods
Salvatore Ferragamo, ferragamo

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

# watch | 4.3
Seiko
Citizen
~Orient
~Lip
Bulova
Herbelin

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
Alpina
Junghans
Maurice Lacroix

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

# jewellery | 7
Gas Bijoux
APM Monaco
Maty

# jewellery | 20 | faked
Gigi Clozeau
Tiffany & Co., tiffany
Ginette NY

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
