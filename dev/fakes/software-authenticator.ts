import { p256 } from '@noble/curves/nist.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad as base64url } from '@scure/base';

// Authenticator data flags, from the WebAuthn specification.
const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL_DATA = 0x40;

export interface CreationOptions {
  challenge: string;
  rp: { id: string };
  excludeCredentials: { id: string }[];
}

export interface RequestOptions {
  challenge: string;
  rpId: string;
}

interface CredentialJson {
  id: string;
  rawId: string;
  type: 'public-key';
  response: Record<string, string>;
}

export interface SoftwareAuthenticator {
  credentialId: string;
  createCredential: (options: CreationOptions) => CredentialJson;
  getCredential: (options: RequestOptions) => CredentialJson;
}

/** Not cryptographically secure. Hermes has no crypto.getRandomValues. */
function createRandomBytes(length: number): Uint8Array {
  return Uint8Array.from({ length }, () => Math.floor(Math.random() * 256));
}

/** The CBOR map {1: EC2, 3: ES256, -1: P-256, -2: x, -3: y} of an uncompressed `publicKey`. */
function encodeCoseKey(publicKey: Uint8Array): Uint8Array {
  return concatBytes(
    hexToBytes('a5010203262001215820'),
    publicKey.subarray(1, 33),
    hexToBytes('225820'),
    publicKey.subarray(33),
  );
}

/** The CBOR map {fmt: 'none', attStmt: {}, authData}. */
function encodeAttestation(authenticatorData: Uint8Array): Uint8Array {
  const header = hexToBytes('a363666d74646e6f6e656761747453746d74a068617574684461746158');
  return concatBytes(header, Uint8Array.of(authenticatorData.length), authenticatorData);
}

/** The signature counter stays zero, as it does for synced passkeys. */
function createAuthenticatorData(relyingPartyId: string, flags: number): Uint8Array {
  return concatBytes(sha256(utf8ToBytes(relyingPartyId)), Uint8Array.of(flags), new Uint8Array(4));
}

/**
 * One passkey that answers WebAuthn options with real ES256 signatures. It runs in Node, Hermes
 * and browsers.
 */
export function createSoftwareAuthenticator(origin: string): SoftwareAuthenticator {
  const { secretKey } = p256.keygen(createRandomBytes(48));
  const rawId = createRandomBytes(16);
  const id = base64url.encode(rawId);
  const createClientData = (type: string, challenge: string): Uint8Array =>
    utf8ToBytes(JSON.stringify({ type, challenge, origin }));

  return {
    credentialId: id,
    createCredential({ challenge, rp }) {
      const authenticatorData = concatBytes(
        createAuthenticatorData(rp.id, USER_PRESENT_AND_VERIFIED | HAS_CREDENTIAL_DATA),
        new Uint8Array(16), // AAGUID
        Uint8Array.of(0, rawId.length),
        rawId,
        encodeCoseKey(p256.getPublicKey(secretKey, false)),
      );
      const response = {
        clientDataJSON: base64url.encode(createClientData('webauthn.create', challenge)),
        attestationObject: base64url.encode(encodeAttestation(authenticatorData)),
      };
      return { id, rawId: id, type: 'public-key', response };
    },
    getCredential({ challenge, rpId }) {
      const authenticatorData = createAuthenticatorData(rpId, USER_PRESENT_AND_VERIFIED);
      const clientData = createClientData('webauthn.get', challenge);
      const signedData = concatBytes(authenticatorData, sha256(clientData));
      const response = {
        clientDataJSON: base64url.encode(clientData),
        authenticatorData: base64url.encode(authenticatorData),
        signature: base64url.encode(p256.sign(signedData, secretKey, { format: 'der' })),
      };
      return { id, rawId: id, type: 'public-key', response };
    },
  };
}
