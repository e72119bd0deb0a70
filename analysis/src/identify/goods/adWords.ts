import { fold } from '../../text/fold.ts';
import type { AdFields } from '../../types/ad.ts';
import { wordsOf } from './words.ts';

/** The parts of an ad that say what it sells. */
export interface AdWords {
  title: string[];
  /** The description's first words; later ones drift to other things and keyword lists. */
  opening: string[];
  description: string[];
  brand: string[];
  model: string[];
  kind: string[];
  /** A clothing or shoe size. */
  fit: string[];
  /** Capacities, dimensions and materials. */
  specifications: string[];
  /** It has a genre as books, films and records do. */
  hasGenre: boolean;
}

const TITLE_LENGTH = 200;
const DESCRIPTION_LENGTH = 600;
const OPENING_WORDS = 30;
const WEARERS = ['homme', 'femme', 'mixte', 'unisexe', 'fille', 'garcon', 'enfant'];

export function readAdWords({ title, description, attributes }: AdFields): AdWords {
  const labelled = Object.entries(attributes).map(([label, value]) => ({ label: fold(label).trim(), value }));
  const attribute = (pattern: RegExp): string[] => {
    const values = labelled.filter(({ label }) => pattern.test(label)).map(({ value }) => value);
    return values.length > 0 ? wordsOf(values.join(', ').slice(0, TITLE_LENGTH)) : [];
  };
  const described = wordsOf((description ?? '').slice(0, DESCRIPTION_LENGTH));
  return {
    title: wordsOf((title ?? '').slice(0, TITLE_LENGTH)),
    opening: described.slice(0, OPENING_WORDS),
    description: described,
    brand: attribute(/^(?:marque|brand)$/),
    model: attribute(/^modele?$/),
    kind: attribute(/^(?:produit|product|type|categorie|category)\b/),
    fit: attribute(/^(?:taille|size|pointure)$/),
    specifications: attribute(/capacit|stockage|storage|ecran|screen|matiere|material|process/),
    hasGenre: attribute(/^genre$/).some(word => !WEARERS.includes(word)),
  };
}
