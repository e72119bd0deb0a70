import { localeSchema, type Locale } from '@analyser/contract/schemas/enums';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { PATHS } from '../paths.ts';
import { deletionPage } from './pages/deletionPage.ts';
import { privacyPage } from './pages/privacyPage.ts';

type PageRequest = FastifyRequest<{ Querystring: { lang?: unknown } }>;

const PAGES = { '/privacy': privacyPage, '/delete-account': deletionPage };

/** Browsers list their languages by preference. */
function localeOf({ query, headers }: PageRequest): Locale {
  const wished = query.lang ?? /\b(fr|en)\b/.exec(headers['accept-language'] ?? '')?.[0];
  return localeSchema.catch('fr').parse(wished);
}

export async function pageRoutes(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: PATHS.pageAssets, prefix: '/page-assets/' });
  for (const [path, render] of Object.entries(PAGES)) {
    app.get(path, { schema: { hide: true } }, (request: PageRequest, reply) =>
      reply.type('text/html; charset=utf-8').send(render(localeOf(request)))
    );
  }
}
