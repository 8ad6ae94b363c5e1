import type { Config } from '../../config/config';

export function getRelyingPartyId(config: Config): string {
  return new URL(config.PUBLIC_URL).hostname;
}

/** The portal and iOS report the server's origin. Android reports the app's signing certificate. */
export function listExpectedOrigins(config: Config): string[] {
  const androidOrigins = config.ANDROID_CERT_FINGERPRINTS.map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
    return `android:apk-key-hash:${hash.toString('base64url')}`;
  });
  return [config.PUBLIC_URL, ...androidOrigins];
}
