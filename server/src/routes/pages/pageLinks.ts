import type { Locale } from '@analyser/contract/schemas/enums';
import { html, type Markup } from '../../html.ts';

const OTHER_LANGUAGE = { fr: { lang: 'en', name: 'English' }, en: { lang: 'fr', name: 'Français' } };

/** A link to the sister page, and one to this page in the other language. */
export function pageLinks(locale: Locale, path: string, label: string): Markup {
  const { lang, name } = OTHER_LANGUAGE[locale];
  return html`<nav><a href="${path}?lang=${locale}">${label}</a> <a href="?lang=${lang}" lang="${lang}">${name}</a></nav>`;
}
