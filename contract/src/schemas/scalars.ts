import { z } from 'zod';
import { LIMITS } from '../rules/limits.ts';

export const idSchema = z.uuid();
export const instantSchema = z.iso.datetime();
export const centsSchema = z.int().min(0).max(LIMITS.priceCents);
export const idempotencyKeySchema = z.string().regex(/^[\w-]{8,64}$/);
export const imageIdsSchema = z.array(idSchema).max(LIMITS.imagesPerEntry);

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
export const storableText = (text: string): string => text.replaceAll('\0', '').replace(/[\uD800-\uDFFF]/gu, '\uFFFD');

export const textSchema = (maxChars: number): z.ZodString => z.string().max(maxChars).overwrite(storableText);
