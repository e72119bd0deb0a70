/** A material or style that moves the price of an item whose model is unknown. */
interface Feature {
  id: string;
  /** Ids of sectors or kinds. */
  appliesTo: string[];
  /** Runs on the title's words, folded. */
  pattern: RegExp;
  /** Runs on the description's first words, where only the plainest wording can be trusted. */
  described?: RegExp;
  factor: number;
}

const WORN = ['clothing', 'shoes', 'bag', 'accessory'];
const SCREENS = ['television', 'projector', 'monitor'];
const INTERIOR = ['furniture', 'home'];

/** Model-labelled, January 2027. */
export const FEATURES: Feature[] = [
  {
    id: 'leather',
    appliesTo: [...WORN, 'furniture'],
    pattern: /(?<!faux |simili |imitation |eco )\b(?:cuir|leather|pelle|piel|leder|leren|daim|suede)\b/,
    factor: 1.45,
  },
  { id: 'imitation-leather', appliesTo: WORN, pattern: /\b(?:simili|(?:faux|imitation) (?:cuir|leather))/, factor: 0.6 },
  {
    id: 'fine-cloth',
    appliesTo: WORN,
    pattern: /\b(?:laine|wool|lana|wolle|soie|silk|seda|seta|lin|lino|linen|mohair|alpaga)\b/,
    factor: 1.45,
  },
  {
    id: 'cashmere',
    appliesTo: WORN,
    pattern: /(?<!effet |imitation |fausse |faux |facon )\b(?:cachemire|cashmere|kaschmir|vison|shearling|peau lainee|mouton retourne)\b/,
    factor: 2.3,
  },
  { id: 'technical-cloth', appliesTo: ['clothing', 'shoes'], pattern: /\b(?:gore ?tex|gtx|duvet)\b/, factor: 1.5 },
  { id: 'long', appliesTo: ['clothing'], pattern: /\b(?:long|longue|largo|lungo|midi|maxi)\b/, factor: 1.2 },
  { id: 'vintage', appliesTo: [...WORN, ...INTERIOR], pattern: /\b(?:vintage|ancien(?:ne)?s?|antique|art deco|annees \d0)\b/, factor: 1.3 },
  {
    id: 'limited',
    appliesTo: [...WORN, 'toy', 'media'],
    pattern: /\b(?:limitee|limited|limitada|collector|rare|collab|runway|archive)\b/,
    factor: 1.5,
  },
  {
    id: 'gold',
    appliesTo: ['jewellery', 'watch'],
    pattern: /(?<!plaque (?:or )?|plated )\b(?:(?:18|14) (?:k|carats?|ct)|or (?:massif|750|blanc|jaune))\b/,
    factor: 20,
  },
  { id: 'silver', appliesTo: ['jewellery'], pattern: /\b(?:925|argent massif|sterling)\b/, factor: 2 },
  {
    id: 'solid-material',
    appliesTo: ['furniture'],
    pattern:
      /(?<!effet |imitation |couleur |coloris |decor )\b(?:massif|massive|solid|chene|noyer|teck|merisier|marbre|travertin|oak|walnut|teak|marble)\b/,
    described: /\b(?:massif|solid (?:oak|wood|walnut|teak)|en (?:chene|noyer|teck|merisier|marbre))\b/,
    factor: 1.5,
  },
  {
    id: 'design',
    appliesTo: INTERIOR,
    pattern: /\b(?:chesterfield|club|mid century|cristal|limoges|murano|berbere|persan|signee?)\b/,
    factor: 1.8,
  },
  { id: 'induction', appliesTo: ['white'], pattern: /\b(?:cuisiniere|cooker) .{0,40}induction\b/, factor: 1.8 },
  { id: 'carbon', appliesTo: ['cycle'], pattern: /\b(?:carbone?|ultegra|dura ace|di 2)\b/, factor: 2.2 },
  { id: 'professional', appliesTo: ['white', 'kitchen', 'garden'], pattern: /\b(?:professionnel(?:le)?|industriel(?:le)?)\b/, factor: 2 },
  { id: 'frost-free', appliesTo: ['white'], pattern: /\b(?:no frost|frost free|froid ventile)\b/, factor: 1.25 },
  { id: 'automatic', appliesTo: ['watch'], pattern: /\b(?:automatique|automatic|mecanique|mechanical)\b/, factor: 1.9 },
  { id: 'heat-pump', appliesTo: ['white'], pattern: /\b(?:pompe a chaleur|heat pump)\b/, factor: 1.5 },
  {
    id: 'sharp-screen',
    appliesTo: SCREENS,
    pattern: /\b(?:4 k|uhd|[qo]led|w?qhd|1440 p|(?:144|165|180|240) hz)\b/,
    described: /\b(?:4 k|uhd|(?:144|165|180|240) hz)\b/,
    factor: 1.35,
  },
  { id: 'quantum-dots', appliesTo: SCREENS, pattern: /\b(?:qled|qned|mini led)\b/, factor: 1.35 },
  { id: 'oled', appliesTo: SCREENS, pattern: /\boled\b/, factor: 2.4 },
  { id: 'diamond', appliesTo: ['jewellery'], pattern: /\b(?:diamants?|diamonds?|saphirs?|emeraudes?|rubis)\b/, factor: 1.5 },
  { id: 'mid-century', appliesTo: ['furniture'], pattern: /\b(?:annees (?:19)?[5-7]0|19[5-7]0|[5-7]0 s|danois|danish)\b/, factor: 1.6 },
  { id: 'small', appliesTo: [...INTERIOR, 'garden'], pattern: /^(?:petite?s?|small|mini)\b/, factor: 0.7 },
  { id: 'large', appliesTo: [...INTERIOR, 'toy'], pattern: /\b(?:grande?s?|large|xxl|geante?)\b/, factor: 1.4 },
  { id: 'petrol', appliesTo: ['tool'], pattern: /\b(?:thermique|petrol)\b/, factor: 1.5 },
  { id: 'with-batteries', appliesTo: ['tool'], pattern: /\b[2-4] (?:batteries|accus)\b/, factor: 1.25 },
  {
    id: 'large-set',
    appliesTo: ['lego', 'playmobil', 'sylvanian-families'],
    pattern:
      /\b(?:technic|icons|ideas|creator expert|architecture|star wars|harry potter|chateau|castle|maison|bateau pirate|ferme|hopital)\b/,
    factor: 1.9,
  },
];
