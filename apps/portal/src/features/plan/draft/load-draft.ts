import type { StaffApi } from '@sorrel/client';
import type { Draft, PlanVersionDetail } from '@sorrel/contracts';

export type DraftApi = Pick<
  StaffApi,
  'getDraft' | 'saveDraft' | 'discardDraft' | 'publishPlan' | 'getPlanVersion'
>;

export interface LoadedDraft {
  serverDraft: Draft;
  /** The version that the patient sees, which is the baseline of the draft's changes. */
  published: PlanVersionDetail | null;
}

export async function loadDraft(
  api: DraftApi,
  patientId: string,
  cachedVersion: PlanVersionDetail | null = null,
): Promise<LoadedDraft> {
  const serverDraft = await api.getDraft(patientId);
  const { publishedVersion } = serverDraft;
  if (publishedVersion === null) return { serverDraft, published: null };
  if (publishedVersion === cachedVersion?.version) return { serverDraft, published: cachedVersion };
  return { serverDraft, published: await api.getPlanVersion(patientId, publishedVersion) };
}
