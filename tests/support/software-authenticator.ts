import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

// Authenticator data flags, from the WebAuthn specification.
const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL_DATA = 0x40;

const hashBytes = (bytes) => createHash('sha256').update(bytes).digest();
const decodeHex = (text) => Buffer.from(text, 'hex');

/** The CBOR map {1: EC2, 3: ES256, -1: P-256, -2: x, -3: y}. */
function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return Buffer.concat([
    decodeHex('a5010203262001215820'),
    Buffer.from(x, 'base64url'),
    decodeHex('225820'),
    Buffer.from(y, 'base64url'),
  ]);
}

/** The CBOR map {fmt: 'none', attStmt: {}, authData}. */
function encodeAttestation(authenticatorData) {
  const header = decodeHex('a363666d74646e6f6e656761747453746d74a068617574684461746158');
  return Buffer.concat([header, Buffer.of(authenticatorData.length), authenticatorData]);
}

/** The signature counter stays zero, as it does for synced passkeys. */
function createAuthenticatorData(relyingPartyId, flags) {
  return Buffer.concat([hashBytes(relyingPartyId), Buffer.of(flags), Buffer.alloc(4)]);
}

/** One passkey that answers WebAuthn options with real ES256 signatures. */
export function createSoftwareAuthenticator(origin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = credentialId.toString('base64url');
  const credentialFields = { id, rawId: id, type: 'public-key', clientExtensionResults: {} };
  const createClientData = (type, { challenge }) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));

  return {
    createCredential(options) {
      const authenticatorData = Buffer.concat([
        createAuthenticatorData(options.rp.id, USER_PRESENT_AND_VERIFIED | HAS_CREDENTIAL_DATA),
        Buffer.alloc(16), // AAGUID
        Buffer.of(0, credentialId.length),
        credentialId,
        encodeCoseKey(publicKey),
      ]);
      const response = {
        clientDataJSON: createClientData('webauthn.create', options).toString('base64url'),
        attestationObject: encodeAttestation(authenticatorData).toString('base64url'),
      };
      return { ...credentialFields, response };
    },
    getCredential(options) {
      const authenticatorData = createAuthenticatorData(options.rpId, USER_PRESENT_AND_VERIFIED);
      const clientData = createClientData('webauthn.get', options);
      const signedData = Buffer.concat([authenticatorData, hashBytes(clientData)]);
      const response = {
        clientDataJSON: clientData.toString('base64url'),
        authenticatorData: authenticatorData.toString('base64url'),
        signature: sign('sha256', signedData, privateKey).toString('base64url'),
      };
      return { ...credentialFields, response };
    },
  };
}
