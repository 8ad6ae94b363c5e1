import type { HealthConsent, HealthType, Profile } from '@sorrel/contracts';

export function findHealthConsent(profile: Profile, type: HealthType): HealthConsent | undefined {
  return profile.healthConsents.find((consent) => consent.type === type);
}

export function isSharedFromThisDevice(profile: Profile, type: HealthType): boolean {
  return findHealthConsent(profile, type)?.isGrantedByThisSession ?? false;
}

export function replaceHealthConsent(profile: Profile, consent: HealthConsent): Profile {
  const otherConsents = profile.healthConsents.filter(({ type }) => type !== consent.type);
  return { ...profile, healthConsents: [...otherConsents, consent] };
}
