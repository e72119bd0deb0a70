import type { z } from 'zod';
import type { EndpointName, Endpoints } from './endpoints.ts';

type Part<E, Key extends string> = E extends Record<Key, infer Schema extends z.ZodType> ? z.input<Schema> : unknown;
type Fields<E> = Part<E, 'params'> & Part<E, 'query'> & Part<E, 'body'> & (E extends { upload: true } ? { file: Blob } : unknown);

/** Path, query and body fields in one object. */
export type ApiInput<Name extends EndpointName> = unknown extends Fields<Endpoints[Name]> ? void : Fields<Endpoints[Name]>;
export type ApiOutput<Name extends EndpointName> = z.output<Endpoints[Name]['response']>;

/** Every call rejects with an `ApiError` or a `ConnectionError`. */
export type Api = { [Name in EndpointName]: (input: ApiInput<Name>) => Promise<ApiOutput<Name>> };
