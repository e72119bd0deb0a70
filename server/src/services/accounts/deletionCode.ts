import { randomInt } from 'node:crypto';

/** Crockford's base 32: no I, L or O to mistake for a digit. Twenty characters hold 100 bits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LENGTH = 20;

export const newDeletionCode = (): string => Array.from({ length: LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');

export const formatDeletionCode = (code: string): string => code.replace(/.{4}(?=.)/g, '$&-');

export const parseDeletionCode = (typed: string): string =>
  typed
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
