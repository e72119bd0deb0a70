import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const PRESENT_AND_VERIFIED = 0x05;
const HOLDS_CREDENTIAL = 0x40;

const encode = bytes => Buffer.from(bytes).toString('base64url');
const decode = text => new Uint8Array(Buffer.from(text, 'base64url'));
const sha256 = data => hash('sha256', data, 'buffer');
const header = (rpId, flags) => Buffer.concat([sha256(rpId), Buffer.of(flags, 0, 0, 0, 0)]);

/** One passkey, as a device keeps it: a P-256 key that answers as WebAuthn specifies. */
export class Authenticator {
  id = randomBytes(16);
  keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  constructor(public origin) {}

  async register(api) {
    const { challengeId, options } = await api.createChallenge({ method: 'new_passkey' });
    const { x, y } = this.keys.publicKey.export({ format: 'jwk' });
    const coseKey = { 1: 2, 3: -7, '-1': 1, '-2': decode(x), '-3': decode(y) };
    const authData = Buffer.concat([
      header(options.rp.id, PRESENT_AND_VERIFIED | HOLDS_CREDENTIAL),
      Buffer.alloc(16),
      Buffer.of(0, this.id.length),
      this.id,
      isoCBOR.encode(new Map(Object.entries(coseKey).map(([label, value]) => [Number(label), value]))),
    ]);
    const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData: new Uint8Array(authData) }));
    const response = { clientDataJSON: encode(this.clientData('create', options)), attestationObject: encode(isoCBOR.encode(attestation)) };
    return this.proof('new_passkey', challengeId, response);
  }

  async assert(api) {
    const { challengeId, options } = await api.createChallenge({ method: 'passkey' });
    const [authData, clientData] = [header(options.rpId, PRESENT_AND_VERIFIED), this.clientData('get', options)];
    const signature = sign('sha256', Buffer.concat([authData, sha256(clientData)]), this.keys.privateKey);
    return this.proof('passkey', challengeId, {
      clientDataJSON: encode(clientData),
      authenticatorData: encode(authData),
      signature: encode(signature),
    });
  }

  clientData(ceremony, { challenge }) {
    return JSON.stringify({ type: `webauthn.${ceremony}`, challenge, origin: this.origin });
  }

  proof(method, challengeId, response) {
    const id = encode(this.id);
    return { method, challengeId, credential: { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} } };
  }
}
