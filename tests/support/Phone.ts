import { execFileSync } from 'node:child_process';
import type { BuyingMethod, Locale } from '@analyser/contract/schemas/enums';
import { createInstance, type TFunction } from 'i18next';
import { chromium, type Browser, type BrowserContextOptions, type Locator, type Page } from 'playwright-core';
import en from '../../app/locales/en/common.json';
import fr from '../../app/locales/fr/common.json';

type Values = Record<string, unknown>;

export interface PhoneOptions extends BrowserContextOptions {
  locale?: Locale;
  /** Gives the device a platform authenticator. Without one, the app signs in with a device key. */
  passkeys?: boolean;
}

export interface Submission {
  url: string;
  method?: BuyingMethod;
  text?: string;
  note?: string;
}

const AUTHENTICATOR = {
  protocol: 'ctap2',
  transport: 'internal',
  hasResidentKey: true,
  hasUserVerification: true,
  isUserVerified: true,
} as const;

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim() });
}

/** The web build on a phone-sized screen. Controls are found as a screen reader names them, by their keys in the locale files. */
export class Phone {
  private constructor(
    readonly page: Page,
    readonly t: TFunction
  ) {}

  static async open(browser: Browser, url: string, { locale = 'en', passkeys, ...options }: PhoneOptions = {}): Promise<Phone> {
    const context = await browser.newContext({ viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true, locale, ...options });
    const page = await context.newPage();
    if (passkeys) {
      const devTools = await context.newCDPSession(page);
      await devTools.send('WebAuthn.enable');
      await devTools.send('WebAuthn.addVirtualAuthenticator', { options: AUTHENTICATOR });
    }
    await page.goto(url);
    const resources = { en: { translation: en }, fr: { translation: fr } };
    return new Phone(page, await createInstance().init({ lng: locale, resources, interpolation: { escapeValue: false } }));
  }

  /** A dialog comes last in the page, above whatever else has that name. */
  control(role: Parameters<Page['getByRole']>[0], key: string, values?: Values): Locator {
    return this.page.getByRole(role, { name: this.t(key, values), exact: true }).last();
  }

  /** A row or a chip, whose name holds more than its label. */
  row(words: string): Locator {
    return this.page.getByRole('button', { name: words }).last();
  }

  shown(words: string | RegExp): Locator {
    return this.page.getByText(words).filter({ visible: true });
  }

  /** Fails unless the words appear. */
  sees(words: string | RegExp): Promise<void> {
    return this.shown(words).first().waitFor();
  }

  tap(key: string, values?: Values): Promise<void> {
    return this.control('button', key, values).click();
  }

  type(key: string, text: string): Promise<void> {
    return this.control('textbox', key).fill(text);
  }

  async openTab(name: 'history' | 'newAnalysis' | 'account'): Promise<void> {
    const [tab, back] = [this.control('tab', `${name}.title`), this.control('button', 'common.back')];
    for (;;) {
      await tab.or(back).first().waitFor();
      if (await tab.isVisible()) return tab.click();
      await back.click();
    }
  }

  async signIn(): Promise<void> {
    await this.tap('signIn.action');
    await this.control('tab', 'history.title').waitFor();
  }

  async fillIn({ url, method = 'pickup', text, note }: Submission): Promise<void> {
    await this.openTab('newAnalysis');
    await this.type('newAnalysis.link', url);
    await this.control('radio', `method.${method}`).click();
    if (note) await this.type('newAnalysis.note', note);
    if (text) await this.pasteAd(text);
  }

  async pasteAd(text: string): Promise<void> {
    await this.type('content.text', text);
    await this.sees(this.t('content.read'));
  }

  async submit(submission: Submission): Promise<void> {
    await this.fillIn(submission);
    await this.tap('newAnalysis.submit');
  }

  seesReport(version = 1): Promise<void> {
    return this.sees(new RegExp(`^${this.t('versions.number', { version })} · `));
  }

  async analyse(submission: Submission): Promise<void> {
    await this.submit(submission);
    await this.seesReport();
  }

  async writeSellerInfo(text: string, photos: Buffer[] = []): Promise<void> {
    await this.tap('sellerInfo.title');
    await this.type('sellerInfo.text', text);
    if (!photos.length) return;
    await this.choosePhotos(photos);
    await this.control('button', 'photos.remove', { number: photos.length }).waitFor();
  }

  async choosePhotos(photos: Buffer[]): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('photos.library');
    await (await chooser).setFiles(photos.map((buffer, index) => ({ name: `${index}.png`, mimeType: 'image/png', buffer })));
  }

  async buyTestPack(size: number): Promise<void> {
    await this.row(this.t('credits.count', { count: size })).click();
    await this.tap('testPayment.pay');
  }

  async deleteAccount(): Promise<void> {
    await this.openTab('account');
    await this.row(this.t('deletion.title')).click();
    const word = this.t('deletion.word');
    await this.control('textbox', 'deletion.confirm', { word }).fill(` ${word.toLowerCase()} `);
    await this.tap('deletion.action');
  }

  async seesBalance(count: number): Promise<void> {
    await this.openTab('account');
    await this.sees(new RegExp(`^${this.t('credits.count', { count })}$`));
  }

  setOffline(offline: boolean): Promise<void> {
    return this.page.context().setOffline(offline);
  }

  /** Cookies, localStorage and IndexedDB, as one text. */
  async storage(): Promise<string> {
    return JSON.stringify(await this.page.context().storageState({ indexedDB: true }));
  }
}
