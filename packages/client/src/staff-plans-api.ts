import {
  createPageSchema,
  draftSchema,
  planVersionDetailSchema,
  planVersionSchema,
  resolvedPlanSchema,
  templateSchema,
  templateSummarySchema,
  type DateRange,
  type Draft,
  type DraftInput,
  type Page,
  type PageQuery,
  type PlanVersion,
  type PlanVersionDetail,
  type PublishInput,
  type ResolvedPlan,
  type RevisionInput,
  type Template,
  type TemplateQuery,
  type TemplateSave,
  type TemplateSummary,
} from '@sorrel/contracts';

import type { HttpClient } from './http-client';

const planVersionPageSchema = createPageSchema(planVersionSchema);
const templateSummaryPageSchema = createPageSchema(templateSummarySchema);

/** Staff routes for plans and templates. */
export interface StaffPlansApi {
  getDraft: (patientId: string) => Promise<Draft>;
  saveDraft: (patientId: string, body: DraftInput) => Promise<Draft>;
  discardDraft: (patientId: string, body: RevisionInput) => Promise<Draft>;
  publishPlan: (patientId: string, body: PublishInput) => Promise<PlanVersion>;
  getResolvedPlan: (patientId: string, query: DateRange) => Promise<ResolvedPlan>;
  listPlanVersions: (patientId: string, query: PageQuery) => Promise<Page<PlanVersion>>;
  getPlanVersion: (patientId: string, version: number) => Promise<PlanVersionDetail>;
  listTemplates: (query: TemplateQuery) => Promise<Page<TemplateSummary>>;
  getTemplate: (templateId: string) => Promise<Template>;
  saveTemplate: (templateId: string, body: TemplateSave) => Promise<Template>;
  deleteTemplate: (templateId: string) => Promise<void>;
}

export function createStaffPlansApi(http: HttpClient): StaffPlansApi {
  return {
    getDraft: (patientId) => http.get(`/patients/${patientId}/plan/draft`, draftSchema),
    saveDraft: (patientId, body) =>
      http.send('PUT', `/patients/${patientId}/plan/draft`, draftSchema, body),
    discardDraft: (patientId, body) =>
      http.send('POST', `/patients/${patientId}/plan/discard`, draftSchema, body),
    publishPlan: (patientId, body) =>
      http.send('POST', `/patients/${patientId}/plan/publish`, planVersionSchema, body),
    getResolvedPlan: (patientId, query) =>
      http.get(`/patients/${patientId}/plan`, resolvedPlanSchema, query),
    listPlanVersions: (patientId, query) =>
      http.get(`/patients/${patientId}/plan/versions`, planVersionPageSchema, query),
    getPlanVersion: (patientId, version) =>
      http.get(`/patients/${patientId}/plan/versions/${version}`, planVersionDetailSchema),
    listTemplates: (query) => http.get('/templates', templateSummaryPageSchema, query),
    getTemplate: (templateId) => http.get(`/templates/${templateId}`, templateSchema),
    saveTemplate: (templateId, body) =>
      http.send('PUT', `/templates/${templateId}`, templateSchema, body),
    deleteTemplate: (templateId) => http.execute('DELETE', `/templates/${templateId}`),
  };
}
