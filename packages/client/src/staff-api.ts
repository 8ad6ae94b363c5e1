import {
  auditEventSchema,
  createPageSchema,
  staffSchema,
  staffSessionSchema,
  type AuditEvent,
  type AuditQuery,
  type Page,
  type PageQuery,
  type Staff,
  type StaffInput,
  type StaffSession,
  type StaffUpdate,
} from '@sorrel/contracts';

import { createAuthApi, type AuthApi } from './auth-api';
import { createHttpClient, type HttpClientOptions } from './http-client';
import { createStaffPatientsApi, type StaffPatientsApi } from './staff-patients-api';
import { createStaffPlansApi, type StaffPlansApi } from './staff-plans-api';

const auditEventPageSchema = createPageSchema(auditEventSchema);
const staffPageSchema = createPageSchema(staffSchema);

/** The routes that the portal calls. */
export interface StaffApi extends AuthApi<StaffSession>, StaffPatientsApi, StaffPlansApi {
  getSession: () => Promise<StaffSession>;
  listStaff: (query: PageQuery) => Promise<Page<Staff>>;
  createStaff: (body: StaffInput) => Promise<Staff>;
  updateStaff: (staffId: string, body: StaffUpdate) => Promise<Staff>;
  deactivateStaff: (staffId: string) => Promise<Staff>;
  reactivateStaff: (staffId: string) => Promise<Staff>;
  listAuditEvents: (query: AuditQuery) => Promise<Page<AuditEvent>>;
}

export function createStaffApi(options: HttpClientOptions): StaffApi {
  const http = createHttpClient(options);
  return {
    ...createAuthApi(
      http,
      { authPath: '/auth/staff', accountPath: '/account' },
      staffSessionSchema,
    ),
    ...createStaffPatientsApi(http),
    ...createStaffPlansApi(http),
    getSession: () => http.get('/auth/staff/sessions/current', staffSessionSchema),
    listStaff: (query) => http.get('/staff', staffPageSchema, query),
    createStaff: (body) => http.send('POST', '/staff', staffSchema, body),
    updateStaff: (staffId, body) => http.send('PATCH', `/staff/${staffId}`, staffSchema, body),
    deactivateStaff: (staffId) => http.send('POST', `/staff/${staffId}/deactivate`, staffSchema),
    reactivateStaff: (staffId) => http.send('POST', `/staff/${staffId}/reactivate`, staffSchema),
    listAuditEvents: (query) => http.get('/audit-events', auditEventPageSchema, query),
  };
}
