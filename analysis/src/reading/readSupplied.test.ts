import fc from 'fast-check';
import { readSupplied } from './readSupplied.ts';

const read = pastedText => readSupplied({ pastedText, screenshots: [] });
const page = (...parts) => parts.join('¶').replaceAll('¶', '\n');

const LEBONCOIN_MENU =
  'aller au contenu¶aller au pied de page¶Déposer une annonce¶Mes recherches¶Favoris¶Messages¶Julie¶Immobilier¶Véhicules¶Autres';
const LEBONCOIN_FOOT =
  'Signaler l’annonce¶Ces annonces peuvent vous intéresser¶Tabouret¶9 €¶Dijon 21000¶Hier, 10:12¶Qui sommes-nous ?¶Nous rejoindre';
const VINTED_MENU = "Aller au contenu¶Articles¶S'inscrire | Se connecter¶Vends tes articles¶Femmes¶Hommes¶Notre plateforme¶Publicité";
const VINTED_CARDS =
  'Dressing du membre¶Jupe, marque: Mango, 7,00 €, 8,05 € Protection acheteurs incluse¶3¶Mango¶S · Bon état¶7,00 €¶8,05 €¶incl.';
const FACEBOOK_MENU =
  'Marketplace¶Tout parcourir¶Boîte de réception¶Créer une annonce¶Lieu¶Brest · Dans un rayon de 40 km¶Catégories¶Jeux et jouets';

const PAGES = {
  'Leboncoin with a sticky header and the seller above the title': [
    page(
      LEBONCOIN_MENU,
      'Thermomix TM6¶780 €¶Acheter¶Accueil¶Électroménager¶Bretagne¶Rennes 35000¶Thermomix TM6¶1/4¶Voir les photos¶Thermomix TM6¶780 €',
      'aujourd’hui à 14:05¶Description¶Bonjour,¶¶Peu servi.¶Livraison¶possible dans le 35.¶Voir plus¶Critères¶État¶Bon état¶Marc¶4,5 (12)',
      LEBONCOIN_FOOT
    ),
    {
      title: 'Thermomix TM6',
      askedPriceCents: 78000,
      description: 'Bonjour,\n\nPeu servi.\nLivraison\npossible dans le 35.',
      photosCount: 4,
      attributes: { État: 'Bon état' },
      sellerRating: { score: 0.9, count: 12 },
    },
  ],
  'Leboncoin car with financing and a price gauge': [
    page(
      LEBONCOIN_MENU,
      'Voir les 14 photos¶Dacia Sandero Stepway TCe 90¶Niort•2019•71 500 km•Essence•Rapport d’historique disponible¶10 490 €¶Bonne affaire',
      'dès¶189 €¶/mois¶Garage du Marais¶Pro¶Les informations clés¶Marque¶DACIA¶Énergie¶Essence¶Équipements¶Climatisation¶Description¶Options :¶- GPS¶Couleur : gris',
      'Voir plus¶9 900 €¶11 400 €',
      LEBONCOIN_FOOT
    ),
    {
      title: 'Dacia Sandero Stepway TCe 90',
      askedPriceCents: 1049000,
      description: 'Options :\n- GPS\nCouleur : gris',
      professional: true,
      attributes: { Marque: 'DACIA', Kilométrage: '71 500 km', 'Année modèle': '2019' },
    },
  ],
  'Leboncoin on a phone, with the town under the title': [
    page(
      'Retour¶Partager¶2/5¶Poussette Yoyo 2¶Annecy¶99 € 109 € -9%¶Description¶Roue avant voilée¶Remise en main propre¶Payez en ligne et récupérez votre achat¶Réserver¶Message'
    ),
    { title: 'Poussette Yoyo 2', askedPriceCents: 9900, formerPriceCents: 10900, description: 'Roue avant voilée' },
  ],
  'Leboncoin with a town of several words under the title': [
    page(LEBONCOIN_MENU, 'Voir la photo¶Tondeuse Honda Izy¶Saint-Jean-de-Luz¶210 €¶hier à 09:00¶Description¶Démarre bien', LEBONCOIN_FOOT),
    { title: 'Tondeuse Honda Izy', askedPriceCents: 21000 },
  ],
  'Leboncoin gift, sold': [
    page(LEBONCOIN_MENU, 'Article vendu¶Clapier¶Don (gratuit)¶Description¶À retirer vite', LEBONCOIN_FOOT),
    { title: 'Clapier', askedPriceCents: 0, state: 'sold', description: 'À retirer vite' },
  ],
  'Leboncoin with no price but postage rates': [
    page(
      LEBONCOIN_MENU,
      'Lot de BD Astérix¶03/01/2027 à 08:12¶Description¶Faire offre¶Livraison¶Mondial Relay¶en 3-5 jours¶4,49 €¶Colissimo¶7,90 €',
      LEBONCOIN_FOOT
    ),
    { title: 'Lot de BD Astérix', askedPriceCents: null, description: 'Faire offre' },
  ],
  'Leboncoin with the seller right after the description': [
    page(
      'Canon EOS R6¶1 190 €¶Livraison : à partir de 6,99 €¶Description¶12 000 déclenchements¶0639980000¶Acheter¶Faire une offre¶photo_lyon¶Membre depuis mars 2016'
    ),
    { title: 'Canon EOS R6', askedPriceCents: 119000, description: '12 000 déclenchements\n0639980000' },
  ],
  'Vinted with other items above the ad': [
    page(
      VINTED_MENU,
      VINTED_CARDS,
      'Articles similaires¶Zara¶M · Très bon état¶12,00 €¶13,30 €¶Protection acheteurs incluse¶Robe¶L / 40 / 12·Neuf avec étiquette·Sézane¶60,00 €¶63,70 €',
      'Inclut la Protection acheteurs¶MarqueSézane¶TailleL / 40 / 12¶MatièreSoie¶AjoutéIl y a 2 jours¶Jamais portée¶Taille : grand 40¶... plus¶Envoi¶à partir de 2,88 €¶Acheter'
    ),
    {
      title: 'Robe',
      askedPriceCents: 6000,
      totalWithFeesCents: 6370,
      description: 'Jamais portée\nTaille : grand 40',
      attributes: { Marque: 'Sézane', Taille: 'L / 40 / 12', Matière: 'Soie' },
    },
  ],
  'Vinted with its services under the price': [
    page(
      "Sac Kelly¶Bon état·Hermès¶4 800,00 €¶5 040,70 €¶Inclut la Protection acheteurs¶Vérification de l'article 10,00 €¶Jusqu'à -20 % sur les lots¶Anse usée"
    ),
    { title: 'Sac Kelly', askedPriceCents: 480000, description: 'Anse usée' },
  ],
  'Vinted in English, reserved': [
    page(
      'Skip to content¶Sell now¶Reserved¶Barbour Bedale wax jacket¶L·Good·Barbour¶£55.00¶£58.45¶Includes Buyer Protection¶Brand¶Barbour¶Colour¶Khaki¶Uploaded¶an hour ago',
      "Small tear on the cuff¶Postage¶from £2.29¶Buy now¶Buyer Protection fee¶Our Buyer Protection is added for a fee¶Member's items¶Next¶£4.00¶£4.90 incl."
    ),
    {
      title: 'Barbour Bedale wax jacket',
      askedPriceCents: 5500,
      currency: 'GBP',
      state: 'reserved',
      description: 'Small tear on the cuff',
      attributes: { Couleur: 'Khaki' },
    },
  ],
  'Vinted with the price above the title': [
    page(
      VINTED_MENU,
      '25,00 €¶26,95 €¶Inclut la Protection acheteurs¶MARQUE¶LEGO¶ÉTAT¶BON ÉTAT¶AJOUTÉ¶IL Y A 3 JOURS¶Lego City caserne¶Il manque une figurine¶Acheter¶Message',
      VINTED_CARDS
    ),
    { title: 'Lego City caserne', askedPriceCents: 2500, description: 'Il manque une figurine' },
  ],
  'Vinted electronics with labels of its own': [
    page(
      'Pixel 8¶Très bon état·Google¶280,00 €¶294,70 €¶Inclut la Protection acheteurs¶Marque¶Google¶Verrouillage SIM¶Non¶Couleur¶Noir¶Ajouté¶Il y a 5 minutes¶Urgent¶Micro rayure',
      'https://paiement.example/p8¶Envoi¶à partir de 3,19 €'
    ),
    { title: 'Pixel 8', askedPriceCents: 28000, description: 'Urgent\nMicro rayure\nhttps://paiement.example/p8' },
  ],
  'Vinted with its summary on three lines': [
    page(
      VINTED_MENU,
      'Nike Dunk Low panda¶42¶·¶Très bon état¶·¶Nike Sportswear¶50,00 €¶53,20 €¶Inclut la Protection acheteurs¶Description¶Avec la boîte¶Acheter'
    ),
    { title: 'Nike Dunk Low panda', askedPriceCents: 5000, description: 'Avec la boîte' },
  ],
  'Facebook over its feed': [
    page(
      FACEBOOK_MENU,
      'Sélection du jour¶40 €¶Table basse¶Brest, BRE¶15 €¶Lampe de bureau¶Guipavas, BRE¶Vélo Btwin Riverside 500¶140 €  · En stock¶Publié il y a un jour dans Brest, BRE',
      'Envoyer un message¶Détails¶État¶D’occasion - comme neuf¶Freins à régler... Voir plus¶Brest, BRE · La localisation est approximative¶Informations vendeur¶Yann Le Goff'
    ),
    { title: 'Vélo Btwin Riverside 500', askedPriceCents: 14000, description: 'Freins à régler' },
  ],
  'Facebook car, sold': [
    page(
      'Sold  · 2015 Mazda 3 Sport¶1 875 C$2 000 C$¶Listed a week agoa week ago¶in Laval, QC¶Save¶Share¶About this vehicle¶Driven 210,000 km¶Manual transmission',
      "Fuel type: Gasoline¶This vehicle is paid off¶Seller's description¶Rust on the sills See less¶Laval, QC¶Location is approximate¶Today's picks¶C$20¶Chair"
    ),
    {
      title: '2015 Mazda 3 Sport',
      askedPriceCents: 187500,
      currency: 'CAD',
      state: 'sold',
      description: 'Rust on the sills',
      attributes: { Kilométrage: '210,000 km' },
    },
  ],
  'Facebook with its category and meeting options': [
    page(
      'PS5 Slim¶€320€380¶Video Games¶Listed 2 hours ago in Nice, PAC¶Door pickup¶Public meetup¶Send seller a message¶Hi Tom, is this still available?¶Send¶Details¶Condition¶New',
      'Sealed¶Cash only¶Nice, PAC¶Location is approximate'
    ),
    { title: 'PS5 Slim', askedPriceCents: 32000, formerPriceCents: 38000, description: 'Sealed\nCash only' },
  ],
  'Facebook gift that had a price': [
    page('Canapé 2 places¶GRATUIT30 €¶Publié il y a 3 jours dans Metz, GES¶Détails¶Un pied cassé¶Informations vendeur'),
    { title: 'Canapé 2 places', askedPriceCents: 0, description: 'Un pied cassé' },
  ],
  'a form typed by the buyer': [
    page('Titre : Dyson V11 Absolute¶Prix : 220€¶Description : batterie faible¶vendu sans le support'),
    { title: 'Dyson V11 Absolute', askedPriceCents: 22000, description: 'batterie faible\nvendu sans le support' },
  ],
  'a shared link, then the ad': [
    page(
      "J'ai trouvé une annonce qui devrait vous intéresser sur leboncoin¶ https://www.leboncoin.fr/ad/velos/3100000009¶Trek Marlin 7¶Cadre rayé¶Prix neuf¶900 €¶Prix¶430 €"
    ),
    { title: 'Trek Marlin 7', askedPriceCents: 43000 },
  ],
  'a price typed first': [
    page('75 €¶Perceuse Makita 18V¶Sans chargeur'),
    { title: 'Perceuse Makita 18V', askedPriceCents: 7500, description: 'Sans chargeur' },
  ],
};

describe.each(Object.entries(PAGES))('%s', (_, [text, expected]) => {
  it('is read', () => expect(read(text)).toMatchObject(expected));

  it.each([
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['blank lines and indents', text.replaceAll('\n', ' \n\n\t')],
    ['no-break spaces', text.replaceAll(' €', '\u00A0€').replace(/(?<=\d) (?=\d{3})/g, '\u202F')],
    ['decomposed accents and a byte order mark', `\uFEFF${text.normalize('NFD')}`],
  ])('reads alike with %s', (_name, variant) => {
    expect(read(variant)).toMatchObject({ title: expected.title, askedPriceCents: expected.askedPriceCents });
  });
});

describe('typed ads', () => {
  it.each([
    ['iPhone 13 450€', 'iPhone 13', 450],
    ['iPhone 16e 128 Go 480e', 'iPhone 16e 128 Go', 480],
    ['Apple iPhone 16e neuf sous blister', 'iPhone 16e', null],
    ['BMW 330e 2020 85000km 24 900 €', 'BMW 330e', 24900],
    ['Golf 7 - 2015 - 98 000 km - 11.500€', 'Golf 7', 11500],
    ['Clio 4 6 500 €', 'Clio 4', 6500],
    ['Tesla Model 3 de 2021, 23k€', 'Tesla Model 3', 23000],
    ['Switch OLED comme neuve 230 €', 'Switch OLED', 230],
    ['Bonjour,\nJe vends mon frigo Samsung, 3e étage sans ascenseur. Prix 150', 'frigo Samsung', 150],
    ['Bonjour à tous, je vends ma trottinette Xiaomi Pro 2 à 180 euros (neuve 499 euros)', 'trottinette Xiaomi Pro 2', 180],
    ['Cause déménagement vends 80€ lave-linge Beko 7kg', 'lave-linge Beko', 80],
    ['Sac Longchamp Pliage 45€ au lieu de 120€', 'Sac Longchamp', 45],
    ['Montre Seiko 5, prix neuf 320€, je la laisse à 150€', 'Montre Seiko 5', 150],
    ['Table en chêne achetée 600 € il y a 2 ans, cédée 200 €', 'Table en chêne', 200],
    ['Chaises Tolix, 40€ pièce ou 140€ le lot', 'Chaises Tolix', 140],
    ['Twingo 2 de 2011, 2800 à débattre', 'Twingo 2', 2800],
    ['Donne matelas 140x190, à venir chercher', 'matelas', 0],
    ['Lit bébé, livraison gratuite, 35 €', 'Lit bébé', 35],
    ['Baskets Veja taille 38 110 €', 'Baskets Veja', 110],
    ['Selling my Kindle Paperwhite, was €150, now €70', 'Kindle Paperwhite', 70],
    ['MacBook Air M2 - EUR 750', 'MacBook Air M2', 750],
    ['URGENT\nA VENDRE\nYamaha MT-07 2019\n5200 € à débattre', 'Yamaha MT-07', 5200],
    ['Piano Yamaha P45\nAcompte de 50 € pour réserver\nJe le vends 300 €', 'Piano Yamaha P45', 300],
    ['Four Bosch encastrable. Réparation à prévoir (devis 90 €). Faire offre', 'Four Bosch', null],
    ['AirPods Pro 2 avec facture 140€ envoi 5€', 'AirPods Pro 2', 140],
    ['RTX 3070 280€ ou 290€ fdp inclus', 'RTX 3070', 280],
    ['Livre Harry Potter tome 1 3,50€', 'Harry Potter', 3.5],
    ['Samsung Galaxy S21 200 €', 'Galaxy S21', 200],
    ['Suite à un déménagement. Je vends un congélateur Liebherr, 120 €', 'congélateur Liebherr', 120],
    ['Vélo enfant 16 pouces\nprix : 40', 'Vélo enfant', 40],
    ['Aspirateur Rowenta (199€ chez Darty) 60€', 'Aspirateur Rowenta', 60],
    ['Poussette Yoyo 2 (449€ neuve) 210€', 'Poussette Yoyo 2', 210],
    ['Nikon Z6 originally €2,000, €1,100 cash', 'Nikon Z6', 1100],
    ['Bosch dishwasher. Can deliver for €20. Looking for €180.', 'Bosch dishwasher', 180],
    ['Scénic 2011, embrayage changé 900 €, distribution 600 €. Faire offre', 'Scénic', null],
    ['Scénic 2011 embrayage changé 3500 € ou faire offre', 'Scénic', 3500],
    ['iPhone 11, batterie changée (69€ chez Apple)', 'iPhone 11', null],
    ['🔥 A VENDRE 🔥\nFrigo LG\nPrix 💶 : 400\nLivraison possible 30€', 'Frigo LG', 400],
    ['Congélateur Proline 80 E à prendre sur place', 'Congélateur Proline', 80],
    ['Dyson Supersonic\n199,-€', 'Dyson Supersonic', 199],
    ['Regarde cet article : Blazer Zara, 18,00 € https://www.vinted.fr/items/7100000055', 'Blazer Zara', 18],
    ['Accueil > Consoles > Lille 59000 Voir les 3 photos Xbox Series S 170 € Description Très peu servi', 'Xbox Series S', 170],
  ])('%j', (text, title, euros) => {
    expect(read(text)).toMatchObject({ title: expect.stringContaining(title), askedPriceCents: euros && euros * 100 });
  });

  it.each([
    ['ps5 slim 350', 350],
    ['nike air max 90 60', 60],
    ['canapé 3 places gris 150', 150],
    ['clio 3 2009 2800', 2800],
    ['Xbox Series X, bought for 499, want 300 for it', 300],
    ['xbox 360', null],
    ['Fiat 500', null],
    ['Vespa GTS 300', null],
    ['Clio 4 dci 90', null],
    ['matelas neuf 140', null],
    ['Vends 12 assiettes', null],
  ])('tells a price with no currency from a name in %j', (text, euros) => expect(read(text).askedPriceCents).toBe(euros && euros * 100));

  it.each([
    ['JBL Charge 5 100 €', 100],
    ['Pixel 7 200€', 200],
    ['Peugeot 106 800€', 800],
    ['Galaxy S23 256 550 €', 550],
    ['MacBook Pro 1 250 €', 1250],
    ['iPhone 16 Pro Max 1 100 €', 1100],
    ['Nissan Note 4 200 €', 4200],
    ['Ford Galaxy 16 500 €', 16500],
    ['Carrera S 124 900 €', 124900],
  ])("tells thousands from a model's number in %j", (text, euros) => expect(read(text).askedPriceCents).toBe(euros * 100));

  it.each([' ', '\u00A0', '\u202F'])('reads thousands parted by %j', space => {
    expect(read(`Kayak\n1${space}875${space}C$`)).toMatchObject({ askedPriceCents: 187500, currency: 'CAD' });
  });
});

it.each(['', ' \n ', '???', '120 €', 'https://www.vinted.fr/items/7100000001', 'Favoris\nMessages\nSe connecter'])(
  'finds no ad in %j',
  text => {
    expect(read(text)).toBeNull();
  }
);

it('gives only unbroken runs of any mix of lines', () => {
  const knownLine = fc.constantFrom(...Object.values(PAGES).flatMap(([text]) => text.split('\n')));
  const property = fc.property(fc.array(fc.oneof(knownLine, knownLine, fc.string({ unit: 'grapheme' })), { maxLength: 25 }), lines => {
    const text = lines.join('\n').normalize();
    const ad = read(text);
    for (const run of [ad?.title, ad?.description, ...Object.values(ad?.attributes ?? {})]) expect(text).toContain(run ?? '');
    expect(ad?.title).not.toBe('');
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
