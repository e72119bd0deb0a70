import { formatCents } from '@analyser/contract/rules/money';
import type { Locale } from '@analyser/contract/schemas/enums';
import type { Finding } from '@analyser/contract/schemas/finding';
import type { ChecklistItem, Report, ReportContent } from '@analyser/contract/schemas/report';
import { html, htmlPage, type Markup } from '../../html.ts';
import type { Inventory } from '../../repositories/archive.ts';
import type { ExportedAd, ExportedImage } from './exportAd.ts';
import { EXPORT_WORDING, type ExportWording } from './exportWording.ts';

const fact = (label: string, value: string | null): Markup | null => (value ? html`<p><strong>${label}</strong> ${value}</p>` : null);

const asTyped = (text: string | null): Markup | null => (text ? html`<p class="as-typed">${text}</p>` : null);

const titledList = (title: string, items: Markup[]): Markup | null =>
  items.length
    ? html`<h4>${title}</h4>
        <ul>
          ${items}
        </ul>`
    : null;

const checklistLine = ({ checked, text }: ChecklistItem): Markup => html`<li>${checked ? '☑' : '☐'} ${text}</li>`;

/** Writes the pages of an export. They hold no script and no live link, so they are safe to hand over in a dispute. */
export class ExportPageWriter {
  private readonly words: ExportWording;
  private readonly dates: Intl.DateTimeFormat;

  constructor(private readonly locale: Locale) {
    this.words = EXPORT_WORDING[locale];
    this.dates = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeStyle: 'long', timeZone: 'UTC' });
  }

  index(ads: Inventory['ads']): string {
    const items = ads.map(ad => html`<li><a href="ads/${ad.id}.html">${ad.title ?? ad.url}</a>, ${this.date(ad.createdAt)}</li>`);
    return htmlPage(
      this.locale,
      this.words.index,
      html`<ul>
        ${items}
      </ul>`
    );
  }

  ad(ad: ExportedAd): string {
    const { words } = this;
    const entries = ad.entries.map(
      (entry, index) =>
        html`<section>
          <h3>${words.entry} ${index + 1}, ${this.date(entry.createdAt)}</h3>
          ${asTyped(entry.text)} ${this.images(entry.images)}
        </section>`
    );
    const facts = [
      fact(words.link, ad.url),
      fact(words.savedOn, this.date(ad.createdAt)),
      fact(words.asked, this.amount(ad.askedPriceCents, ad.currency)),
      fact(words.seller, ad.sellerName),
      fact(words.note, ad.note),
    ];
    const body = html`<h2>${words.ad}</h2>
      <section>${facts} ${asTyped(ad.description)} ${this.images(ad.screenshots)}</section>
      ${entries.length > 0 && html`<h2>${words.conversation}</h2>`} ${entries}
      <h2>${words.reports}</h2>
      ${ad.reports.map(report => this.report(report))}
      <p>${words.disclaimer}</p>`;
    return htmlPage(this.locale, ad.title ?? words.untitled, body);
  }

  private report({ version, createdAt, content, checklist }: Report): Markup {
    const groups = Object.entries(this.words.groups).map(([group, title]) =>
      titledList(title, checklist.filter(item => item.group === group).map(checklistLine))
    );
    return html`<section>
      <h3>${this.words.version} ${version}, ${this.date(createdAt)}</h3>
      ${content ? this.conclusions(content) : asTyped(this.words.unfinished)} ${groups}
    </section>`;
  }

  private conclusions({ verdict, summary, buyingMethod, price, findings }: ReportContent): (Markup | null)[] {
    const { words } = this;
    const range = [price.lowCents, price.highCents].flatMap(cents => this.amount(cents, price.currency) ?? []);
    const sections = Object.entries(words.sections).map(([section, title]) =>
      titledList(
        title,
        findings.filter(finding => finding.section === section).map(finding => this.finding(finding))
      )
    );
    return [
      fact(`${words.verdicts[verdict]}.`, summary),
      fact(words.method, words.methods[buyingMethod]),
      fact(words.range, range.join(' – ')),
      fact(words.offer, this.amount(price.offerCents, price.currency)),
      ...sections,
    ];
  }

  private finding({ text, citations }: Finding): Markup {
    return html`<li>${text} ${citations.map(({ quote }) => html`<blockquote>${quote ?? this.words.removed}</blockquote>`)}</li>`;
  }

  private images(images: ExportedImage[]): Markup[] {
    return images.map(({ file }) => html`<p><img src="../${file}" alt="${this.words.image}" /></p>`);
  }

  private amount(cents: number | null, currency: string): string | null {
    return cents === null ? null : formatCents(cents, this.locale, currency);
  }

  private date(instant: string | Date): string {
    return this.dates.format(new Date(instant));
  }
}
