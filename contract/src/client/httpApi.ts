import type { Api } from '../schemas/api.ts';
import { ENDPOINTS, type Endpoint } from '../schemas/endpoints.ts';
import { ApiError, ConnectionError, errorBodySchema } from '../schemas/errors.ts';

export interface HttpApiOptions {
  baseUrl: string;
  getToken: () => string | null;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

type Fields = Record<string, unknown>;

const TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 120_000;

function pick(input: Fields, schema: Endpoint['body']): [string, unknown][] {
  return Object.entries(input).filter(([key, value]) => value !== undefined && key in (schema?.shape ?? {}));
}

function pathOf(endpoint: Endpoint, input: Fields): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(input[name])));
  const query = pick(input, endpoint.query).map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`);
  return query.length ? `${path}?${query.join('&')}` : path;
}

function bodyOf(endpoint: Endpoint, input: Fields): FormData | string | undefined {
  if (endpoint.body) return JSON.stringify(Object.fromEntries(pick(input, endpoint.body)));
  if (!endpoint.upload) return undefined;
  const form = new FormData();
  form.append('file', input.file as Blob, 'image');
  return form;
}

async function call({ baseUrl, getToken, fetch }: HttpApiOptions, endpoint: Endpoint, input: Fields): Promise<unknown> {
  const token = endpoint.open ? null : getToken();
  const headers: Record<string, string> = {};
  if (token) headers.authorization = `Bearer ${token}`;
  if (endpoint.body) headers['content-type'] = 'application/json';

  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), endpoint.upload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);
  let response: Response;
  let payload: unknown;
  try {
    response = await fetch(baseUrl + pathOf(endpoint, input), {
      method: endpoint.method,
      headers,
      body: bodyOf(endpoint, input),
      signal: abort.signal,
    });
    payload = await response.json();
  } catch {
    // An answer that is not JSON comes from a proxy or a captive portal, not from the server.
    throw new ConnectionError();
  } finally {
    clearTimeout(timer);
  }

  if (response.ok) {
    const parsed = endpoint.response.safeParse(payload);
    if (parsed.success) return parsed.data;
  }
  const { code, ...details } = errorBodySchema.safeParse(payload).data ?? { code: 'internal' };
  throw new ApiError(code, details);
}

export function createHttpApi(options: HttpApiOptions): Api {
  const calls = Object.entries(ENDPOINTS).map(([name, endpoint]) => [name, (input: Fields = {}) => call(options, endpoint, input)]);
  return Object.fromEntries(calls) as Api;
}
