import type { Kind } from '../../types/goods.ts';
import { isAccessory, type Item } from './findItem.ts';
import type { Scan } from './scan.ts';
import { subjectLength } from './splitTitle.ts';
import { isNumber } from './words.ts';

/** Words that may stand before the item without naming anything. */
const PREAMBLE = new Set(
  `vend vends vds vendo vente cede selling sell sale urgent affaire bonne promo promotion occasion offre opportunite destockage cause
  demenagement superbe magnifique sublime splendide beau bel belle tres joli jolie grand grande super top excellent parfait etat tbe
  neuf neuve comme quasi tout toute nouveau nouvel nouvelle dernier derniere scelle authentique veritable vrai vraie rare vintage
  ancien ancienne pack lot ensemble mon ma un une le la les l de homme femme brand new sealed unopened unused boxed bnib mint like as
  nearly used unlocked genuine authentic original immaculate stunning beautiful lovely latest a an the my men mens women womens ladies
  black white silver gold grey blue red green pink`.split(/\s+/)
);
const BUNDLE = new Set(['pack', 'bundle', 'console', 'edition']);

function hasUnknownHead({ start, end }: Item, { words, brands }: Scan): boolean {
  const isInTitle = end > 0;
  const before = isInTitle ? words.slice(0, start) : words;
  const clauseStart = isInTitle ? before.lastIndexOf(',') + 1 : 0;
  const opensBrand = (at: number): boolean => brands.some(brand => brand.start === at);
  const head = before.findIndex((word, at) => at >= clauseStart && (opensBrand(at) || !(PREAMBLE.has(word) || isNumber(word))));
  return head === -1 ? !isInTitle : !opensBrand(head);
}

function hasTrailingAccessory({ end, kind }: Item, { words, kinds }: Scan): boolean {
  const followers = kinds.filter(({ start }) => start >= end && start < Math.min(end + 2, subjectLength(words)));
  const couldGoWithIt = ({ id, sector }: Kind): boolean => id !== 'battery' && (sector.id !== 'gaming' || sector === kind.sector);
  return followers.some(({ entry }) => isAccessory(entry) && couldGoWithIt(entry)) && !words.some(word => BUNDLE.has(word));
}

/** An unknown word before the item ("Nappe HDMI PS5") or an accessory right after it ("PS5 FIFA 23") may be what is really sold. */
export const isDoubtful = (item: Item, title: Scan): boolean => hasUnknownHead(item, title) || hasTrailingAccessory(item, title);
