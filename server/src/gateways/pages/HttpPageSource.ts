import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { readPage } from '@analyser/analysis/reading/readPage';
import type { AdFields } from '@analyser/analysis/types/ad';
import { type AdLink, marketplaceOfHost } from '@analyser/contract/rules/links';
import type { PageSource } from './PageSource.ts';
import { publicLookup } from './publicLookup.ts';

const TIMEOUT_MS = 8_000;
const MAX_BYTES = 12 * 1024 * 1024;
const MAX_REQUESTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];
const GONE = [404, 410];
const HEADERS = { 'user-agent': 'SecondhandAdAnalyser/0.1', accept: 'text/html', 'accept-language': 'fr', 'accept-encoding': 'gzip' };

async function readBody(response: IncomingMessage): Promise<string> {
  const chunks: Buffer[] = [];
  let bytes = 0;
  for await (const chunk of response as AsyncIterable<Buffer>) {
    bytes += chunk.length;
    if (bytes > MAX_BYTES) throw new Error('The page is too large');
    chunks.push(chunk);
  }
  const body = Buffer.concat(chunks);
  return String(response.headers['content-encoding'] === 'gzip' ? await promisify(gunzip)(body, { maxOutputLength: MAX_BYTES }) : body);
}

const isOnSite = (url: URL, link: AdLink): boolean =>
  url.protocol === 'https:' && !url.port && !url.username && !url.password && marketplaceOfHost(url.hostname) === link.marketplace;

/** One plain fetch under our own name: no cookies, no disguise, no retry. */
export class HttpPageSource implements PageSource {
  private readonly origin: string | undefined;
  private readonly timeoutMs: number;

  /** `origin` is `off` to fetch nothing, or a stand-in that gets each ad's path and query in place of the site. */
  constructor(origin: string | undefined, timeoutMs = TIMEOUT_MS) {
    this.origin = origin;
    this.timeoutMs = timeoutMs;
  }

  async fetchAd(link: AdLink, signal: AbortSignal): Promise<AdFields | 'removed' | 'blocked'> {
    if (this.origin === 'off' || link.externalId === null) return 'blocked';
    // Node 20 may collect an `AbortSignal.timeout` that only `AbortSignal.any` holds, and it then never fires.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), this.timeoutMs);
    const page = await this.download(link, AbortSignal.any([signal, deadline.signal])).catch(() => 'blocked' as const);
    clearTimeout(timer);
    signal.throwIfAborted();
    return typeof page === 'string' ? page : readPage(page.html, link);
  }

  private async download(link: AdLink, signal: AbortSignal): Promise<{ html: string } | 'removed' | 'blocked'> {
    const visited = new Set<string>();
    let url = new URL(link.url);
    while (isOnSite(url, link) && !visited.has(url.href) && visited.size < MAX_REQUESTS) {
      visited.add(url.href);
      const response = await this.request(url, signal);
      const { statusCode = 0, headers } = response;
      if (statusCode === 200) return { html: await readBody(response) };
      response.destroy();
      if (GONE.includes(statusCode)) return 'removed';
      if (!REDIRECTS.includes(statusCode) || !headers.location) break;
      url = new URL(headers.location, url);
    }
    return 'blocked';
  }

  private request(url: URL, signal: AbortSignal): Promise<IncomingMessage> {
    // Assigned, not resolved: a path that starts with "//" must not name another host.
    const target = this.origin ? Object.assign(new URL(this.origin), { pathname: url.pathname, search: url.search }) : url;
    const options = { headers: HEADERS, signal, agent: false, lookup: this.origin ? undefined : publicLookup() };
    return new Promise((resolve, reject) =>
      (target.protocol === 'https:' ? https : http).get(target, options, resolve).on('error', reject)
    );
  }
}
