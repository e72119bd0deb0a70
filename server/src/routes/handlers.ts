import type { ApiOutput } from '@analyser/contract/schemas/api';
import type { EndpointName, Endpoints } from '@analyser/contract/schemas/endpoints';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { relyingPartyFor, type RelyingParty } from '../gateways/identity/relyingParty.ts';
import type { AppContext } from '../plugins/AppContext.ts';
import { bearerToken } from '../plugins/bearerToken.ts';
import { addressOf } from '../plugins/rateLimits.ts';
import { uploadedFile } from './uploadedFile.ts';

type Parsed<E, Part extends string> = E extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : unknown;
type Input<E> = Parsed<E, 'params'> & Parsed<E, 'query'> & Parsed<E, 'body'>;
type Handlers = { [Name in EndpointName]: (request: FastifyRequest, input: Input<Endpoints[Name]>) => Promise<ApiOutput<Name>> };

const done = (): { done: true } => ({ done: true });

export function createHandlers({ config, services }: AppContext): Handlers {
  const { accounts, ads, details, entries, exports, history, images, passkeys, purchases, reports, signIn } = services;
  const partyOf = (request: FastifyRequest): RelyingParty | null => relyingPartyFor(config, request.headers);
  return {
    getServerInfo: async request => ({ passkeyDomain: partyOf(request)?.id ?? null }),
    createChallenge: (request, { method }) => passkeys.challenge(method, partyOf(request)),
    signIn: (request, { proof, locale }) => signIn.signIn(proof, { locale, address: addressOf(request), party: partyOf(request) }),
    signOut: request => signIn.signOut(request.userId, bearerToken(request)).then(done),

    getAccount: ({ userId }) => accounts.get(userId),
    updateAccount: ({ userId }, { locale }) => accounts.setLocale(userId, locale),
    getLedger: ({ userId }) => accounts.ledger(userId),
    createExport: async ({ userId }) => exports.link(userId),
    deleteAccount: ({ userId }) => accounts.delete(userId).then(done),
    requestDeletion: (request, { proof }) => accounts.deleteOnProof(proof, partyOf(request)).then(done),

    listAds: ({ userId }, query) => history.page(userId, query),
    getAdDetails: async ({ userId }, { adIds }) => ({ details: await details.getMany(userId, adIds) }),
    getAd: ({ userId }, { adId }) => details.get(userId, adId),
    previewAd: ({ userId }, input) => ads.preview(userId, input),
    createAd: ({ userId }, input) => ads.create(userId, input),
    updateAd: ({ userId }, input) => ads.update(userId, input),
    supplyContent: ({ userId }, input) => ads.supplyContent(userId, input),
    deleteAd: async ({ userId }, { adId }) => ({ credits: await ads.delete(userId, adId) }),

    reassess: ({ userId }, input) => reports.reassess(userId, input),
    setTicks: ({ userId }, input) => reports.setTicks(userId, input),
    getReport: ({ userId }, { reportId }) => reports.get(userId, reportId),
    getReportStatus: ({ userId }, { reportId }) => reports.status(userId, reportId),

    addEntry: ({ userId }, input) => entries.add(userId, input),
    deleteEntry: ({ userId }, input) => entries.delete(userId, input),
    uploadImage: async request => images.upload(request.userId, await uploadedFile(request)),
    getImage: ({ userId }, { imageId }) => images.get(userId, imageId),
    discardImage: ({ userId }, { imageId }) => images.discard(userId, imageId).then(done),

    listPacks: async () => purchases.offer(),
    createPurchase: ({ userId }, receipt) => purchases.confirm(userId, receipt),
  };
}
