import { X509Certificate } from 'node:crypto';
import { ApiError } from '@analyser/contract/schemas/errors';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

/** Apple's root also vouches for developers' certificates. Only these extensions mark the App Store's own. */
const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z.base64().transform(der => new X509Certificate(Buffer.from(der, 'base64')));
const chainSchema = z.tuple([certificateSchema, certificateSchema, certificateSchema]);
const signedSchema = z.object({ signedDate: z.number() });

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  const { extensions = [] } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
  return extensions.some(extension => extension.extnID === oid);
}

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate): boolean =>
  issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);

function isAppStoreChain(chain: z.infer<typeof chainSchema>, rootFingerprint: string, signedAt: number): boolean {
  const [leaf, intermediate, root] = chain;
  return (
    root.fingerprint256 === rootFingerprint.toUpperCase() &&
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, INTERMEDIATE_OID) &&
    hasExtension(leaf, RECEIPT_SIGNER_OID) &&
    chain.every(({ validFrom, validTo }) => Date.parse(validFrom) <= signedAt && signedAt <= Date.parse(validTo))
  );
}

/** The payload of a JWS that the App Store signed. Anything else, however malformed, is `receipt_refused`. */
export async function readSignedByApple<Payload>(jws: string, rootFingerprint: string, schema: z.ZodType<Payload>): Promise<Payload> {
  try {
    const chain = chainSchema.parse(decodeProtectedHeader(jws).x5c);
    const payload = decodeJwt(jws);
    if (!isAppStoreChain(chain, rootFingerprint, signedSchema.parse(payload).signedDate)) throw new Error('Untrusted chain');
    await compactVerify(jws, chain[0].publicKey, { algorithms: ['ES256'] });
    return schema.parse(payload);
  } catch {
    throw new ApiError('receipt_refused');
  }
}
