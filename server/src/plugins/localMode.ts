import { ApiError } from '@analyser/contract/schemas/errors';
import cors from '@fastify/cors';
import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { isLoopback, isPrivateAddress } from '../addresses.ts';
import type { AppContext } from './AppContext.ts';

const PROXY_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|cf-connecting-ip|true-client-ip)$/;

function isLocal({ headers, socket }: FastifyRequest, lanAddress: string | undefined): boolean {
  const isOurs = (origin: string): boolean => {
    const hostname = URL.parse(origin)?.hostname ?? '';
    return isLoopback(hostname) || hostname === lanAddress;
  };
  const peer = socket.remoteAddress ?? '';
  return (
    (isLoopback(peer) || (lanAddress !== undefined && isPrivateAddress(peer))) &&
    // A site whose name resolves to this machine still sends its own name as Host, and any other site its Origin.
    isOurs(`http://${headers.host}`) &&
    (headers.origin === undefined || isOurs(headers.origin)) &&
    !Object.keys(headers).some(name => PROXY_HEADER.test(name))
  );
}

/** Local mode accepts test payments, so it must not be reachable from outside, even through a tunnel or a browser. */
export const localMode = fastifyPlugin<AppContext>(async (app, { config }) => {
  app.addHook('onRequest', async request => {
    if (isLocal(request, config.LAN_ADDRESS)) return;
    throw new ApiError('forbidden', { message: 'In local mode the server answers only its own machine. See LAN_ADDRESS and PUBLIC_URL.' });
  });
  // Only local origins get this far, such as Expo's development server.
  await app.register(cors, { origin: true, methods: ['GET', 'POST', 'PATCH', 'DELETE'] });
});
