import 'reflect-metadata';
import { X509Certificate } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

async function certify({ subject, issuer, ca, oid, notAfter = new Date('2100-01-01') }) {
  const keys = await crypto.subtle.generateKey(ECDSA, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ECDSA,
    extensions: [new BasicConstraintsExtension(ca), ...(oid ? [new Extension(oid, false, DER_NULL)] : [])],
  });
  return { subject, keys, der: Buffer.from(certificate.rawData) };
}

/** A certificate chain shaped like the App Store's, under a root of our own. Each option spoils one link. */
export async function appleSigner({ root = undefined, intermediate = {}, leaf = {} } = {}) {
  root ??= await certify({ subject: 'CN=Test Root', ca: true });
  const issuer = await certify({
    subject: 'CN=Test Intermediate',
    issuer: root,
    ca: true,
    oid: '1.2.840.113635.100.6.2.1',
    ...intermediate,
  });
  const signer = await certify({ subject: 'CN=Test Receipts', issuer, ca: false, oid: '1.2.840.113635.100.6.11.1', ...leaf });
  const x5c = [signer, issuer, root].map(link => link.der.toString('base64'));
  return {
    root,
    issuer,
    fingerprint: new X509Certificate(root.der).fingerprint256,
    sign: payload =>
      new SignJWT({ signedDate: Date.now(), ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(signer.keys.privateKey),
  };
}
