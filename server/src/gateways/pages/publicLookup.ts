import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import type { LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';

type Resolver = (host: string) => Promise<LookupAddress[]>;

const isPublic = ({ address }: LookupAddress): boolean => ipaddr.process(address).range() === 'unicast';

/** A socket's name lookup that refuses private addresses. The socket uses the very addresses that were checked, so they cannot change in between. */
export function publicLookup(resolve: Resolver = host => lookup(host, { all: true })): LookupFunction {
  return (host, options, callback) => {
    resolve(host).then(
      addresses => {
        const [first] = addresses;
        if (!first || !addresses.every(isPublic)) callback(new Error('The host does not resolve to public addresses only'), []);
        else callback(null, options.all ? addresses : first.address, first.family);
      },
      (error: Error) => callback(error, [])
    );
  };
}
