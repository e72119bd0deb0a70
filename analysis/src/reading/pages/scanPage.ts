import { Parser } from 'htmlparser2';

export interface Script {
  attributes: Record<string, string>;
  body: string;
}

export interface ScannedPage {
  scripts: Script[];
  /** By `property` or `name`. */
  meta: Map<string, string>;
  /** The text that a visitor sees, node by node. Scripts hold every translation, so they prove nothing about the ad's state. */
  texts: string[];
  /** Where in `texts` each `h1` starts. */
  headings: number[];
}

// The parser slows down with each tag left open. No real page nests this deep.
const MAX_DEPTH = 2_000;

/** One pass over the whole page, with no tree built: Vinted puts its tags at the very end of 2 MB. */
export function scanPage(html: string): ScannedPage {
  const page: ScannedPage = { scripts: [], meta: new Map(), texts: [], headings: [] };
  let text = '';
  let depth = 0;
  let lastAttributes: Script['attributes'] = {};
  const endText = (closing?: string): void => {
    if (closing === 'script') page.scripts.push({ attributes: lastAttributes, body: text });
    else if (closing !== 'style' && text.trim()) page.texts.push(text.trim());
    text = '';
  };

  const parser = new Parser({
    onopentag(name, attributes) {
      endText();
      lastAttributes = attributes;
      if (name === 'h1') page.headings.push(page.texts.length);
      if (name === 'meta') page.meta.set(attributes.property ?? attributes.name ?? '', attributes.content ?? '');
      depth += 1;
      if (depth > MAX_DEPTH) parser.pause();
    },
    ontext(chunk) {
      text += chunk;
    },
    onclosetag(name) {
      endText(name);
      depth -= 1;
    },
  });
  parser.end(html);
  return page;
}
