import type { Locale } from '@analyser/contract/schemas/enums';

export class Markup {
  constructor(readonly source: string) {}
}

type Content = Markup | string | number | null | undefined | false | Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(render).join('');
  return content === false ? '' : String(content ?? '').replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** A template in which whatever is not itself a template stays text. */
export function html(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(parts.map((part, index) => part + render(contents[index])).join(''));
}

const STYLE = new Markup(`
  :root { color-scheme: light dark; --ground: #f5f5f5; --card: #fff; --text: #212121; --quiet: #616161; --link: #1565c0; --danger: #c62828 }
  @media (prefers-color-scheme: dark) {
    :root { --ground: #121212; --card: #1e1e1e; --text: #fff; --quiet: #b0b0b0; --link: #90caf9; --danger: #ef9a9a }
  }
  body { max-width: 44rem; margin: 0 auto; padding: 16px; font: 1rem/1.5 system-ui, sans-serif; background: var(--ground); color: var(--text); overflow-wrap: anywhere }
  section { margin: 16px 0; padding: 1px 16px; border-radius: 8px; background: var(--card) }
  h1 { font-size: 1.5rem; line-height: 1.25 }
  h2 { font-size: 1.125rem }
  h3, h4 { margin-bottom: 0; font-size: 1rem }
  ul { padding-left: 24px }
  a { color: var(--link) }
  nav { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 16px }
  nav a { padding: 10px 0 }
  img { max-width: 100%; max-height: 32rem }
  blockquote { margin: 8px 0; padding-left: 8px; border-left: 4px solid #8a8a8a; color: var(--quiet) }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; margin: 4px 0 16px; padding: 8px; border-radius: 8px; font: inherit }
  input { border: 1px solid #8a8a8a }
  button { border: 0; background: var(--danger); color: var(--card); font-weight: 600; cursor: pointer }
  button:active, button:disabled { opacity: 0.7 }
  [role='alert'] { color: var(--danger); font-weight: 600 }
  .as-typed { white-space: pre-wrap }
`);

/** A whole page that needs no other file, so that an exported one reads the same from a folder. */
export function htmlPage(locale: Locale, title: string, body: Markup): string {
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`.source;
}
