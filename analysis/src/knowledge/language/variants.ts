/** Traits that exclude each other. */
export const VARIANTS = {
  automatic: 'boite auto|automatique, bva, est une automatique, automatic gearbox|transmission, is an automatic',
  manual: 'boite manuelle|meca|mecanique, bvm, est une manuelle, manual gearbox|transmission, it is a manual',
  petrol: 'essence, petrol',
  diesel: 'diesel, gazole, gasoil',
  leather: 'cuir, leather',
  leatherette: 'simili, similicuir, skai, polyurethane, cuir synthetique|vegan, est du synthetique, leatherette, pleather, pu leather',
  solidWood: 'bois|chene|pin|noyer|teck|hetre|merisier massif, solid wood|oak|pine|walnut|teak',
  chipboard: `agglo*, panneau de particules, melamine, mdf, stratifie, placage, contreplaque, chipboard, veneer*,
    du panneau, decor bois, particules`,
  preciousMetal: 'or|argent massif, or # k|carat, or =750, argent =925, solid gold|silver, sterling silver, # k|ct|carat gold',
  plated: 'plaque or|argent, est du plaque, metal|acier|laiton dore, plated',
  fineFibre: `pur|pure|en|=100_% cachemire|soie|laine|cashmere|silk|wool|lin|merinos`,
  syntheticFibre: `=100 % acrylique|polyester|viscose|acrylic, est du|de acrylique|polyester|viscose,
    % acrylique|polyamide|polyester|acrylic|nylon|viscose`,
  discEdition: 'edition|version standard|disque, avec lecteur, disc edition|version',
  digitalEdition: `edition|version digital|numerique, est la digital, sans|pas lecteur, digital edition|version|one, no disc drive,
    ce|est la digitale,
    no disc slot`,
  frenchBuilt: 'origine france|francaise, vehicule francais',
  imported: 'importe|import de|du|depuis? allemagne|allemand|belgique|italie|espagne|pologne|suisse|angleterre, imported from',
  selfWinding: 'mouvement|montre|calibre|remontage automatique|mecanique, automatic movement|watch',
  quartz: 'quartz',
  cellular: 'cellular, cellulaire',
  wifiOnly: 'wifi seul|seulement|uniquement|only',
};

type Variant = keyof typeof VARIANTS;

/** What an ad may promise, and what belies it. */
export const OPPOSITES: [Variant, Variant][] = [
  ['automatic', 'manual'],
  ['manual', 'automatic'],
  ['petrol', 'diesel'],
  ['leather', 'leatherette'],
  ['solidWood', 'chipboard'],
  ['preciousMetal', 'plated'],
  ['fineFibre', 'syntheticFibre'],
  ['discEdition', 'digitalEdition'],
  ['selfWinding', 'quartz'],
  ['cellular', 'wifiOnly'],
  ['frenchBuilt', 'imported'],
];
