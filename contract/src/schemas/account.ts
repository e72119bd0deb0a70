import { z } from 'zod';
import { ledgerReasonSchema, localeSchema } from './enums.ts';
import { idSchema, instantSchema } from './scalars.ts';

export const serverInfoSchema = z.object({
  /** The WebAuthn relying party, or null when the server has no domain that passkeys accept. */
  passkeyDomain: z.string().nullable(),
});

export const accountSchema = z.object({
  id: idSchema,
  signInMethod: z.enum(['passkey', 'device_key']),
  credits: z.int(),
  locale: localeSchema,
  /** Lets its holder ask for deletion on the web, and nothing else. */
  deletionCode: z.string(),
  createdAt: instantSchema,
});

/** WebAuthn's own JSON, checked by the library that reads it. */
const webAuthnJsonSchema = z.record(z.string(), z.unknown());

export const challengeSchema = z.object({ challengeId: idSchema, options: webAuthnJsonSchema });

const passkeyAnswer = { challengeId: idSchema, credential: webAuthnJsonSchema };
const passkeyProofSchema = z.object({ method: z.literal('passkey'), ...passkeyAnswer });

export const signInProofSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('device_key'), deviceKey: z.string().regex(/^[0-9a-f]{64}$/) }),
  z.object({ method: z.literal('new_passkey'), ...passkeyAnswer }),
  passkeyProofSchema,
]);

export const deletionProofSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('deletion_code'), code: z.string().max(100) }),
  passkeyProofSchema,
]);

export const accessSchema = z.object({ token: z.string(), expiresAt: instantSchema, account: accountSchema });

export const ledgerEntrySchema = z.object({
  id: idSchema,
  delta: z.int(),
  reason: ledgerReasonSchema,
  reportId: idSchema.nullable(),
  createdAt: instantSchema,
});

export type ServerInfo = z.infer<typeof serverInfoSchema>;
export type Account = z.infer<typeof accountSchema>;
export type Challenge = z.infer<typeof challengeSchema>;
export type SignInProof = z.infer<typeof signInProofSchema>;
export type DeletionProof = z.infer<typeof deletionProofSchema>;
export type Access = z.infer<typeof accessSchema>;
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
