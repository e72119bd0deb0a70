import { createHttpApi } from '@analyser/contract/client/httpApi';
import { describeConformance } from '@analyser/contract/conformance/describeConformance';
import Fastify from 'fastify';
import { useServer } from '../support/testServer.ts';

const AD = { list_id: 1234567890, subject: 'iPhone 13 128 Go', body: 'Très bon état.', price: [320] };
const AD_PATH = `/ad/telephones_objets_connectes/${AD.list_id}`;
const PAGE = `<script id="__NEXT_DATA__" type="application/json">${JSON.stringify({ props: { pageProps: { ad: AD } } })}</script>`;

const site = Fastify()
  .get(AD_PATH, (_request, reply) => reply.type('text/html').send(PAGE))
  .get('*', (_request, reply) => reply.code(403).send());
beforeAll(() => site.listen({ host: '127.0.0.1', port: 0 }));
afterAll(() => site.close());

const server = useServer(() => ({ PAGE_FETCH_ORIGIN: site.listeningOrigin }));

describeConformance({
  connect: getToken => createHttpApi({ baseUrl: server.url, getToken, fetch }),
  fetchableLink: () => `https://www.leboncoin.fr${AD_PATH}`,
});
