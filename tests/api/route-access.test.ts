import { Reflector } from '@nestjs/core';
import { ExecutionContextHost } from '@nestjs/core/helpers/execution-context-host';
import { describe, expect, test } from 'vitest';

import { AccessGuard } from '../../apps/api/src/modules/access/access.guard';
import { buildRequestBody } from './support/request-bodies';
import { createRouteUrl, listRoutes } from './support/routes';
import { startTestApp } from './support/test-app';

const app = await startTestApp();
const routes = listRoutes(app.nestApp);

const removedStaff = await app.createStaff();
const unassignedStaff = await app.createStaff();
const assignedCoach = await app.createStaff({ role: 'coach' });
const patient = await app.createPatient();
const otherPatient = await app.createPatient();
const inactivePatient = await app.createPatient();
const invitation = await app.invitePatient();
const onboardingPatient = await app.signInPatient(invitation.email, invitation.code);
await app.admin.api.putCareTeam(patient.id, { staffIds: [removedStaff.id, assignedCoach.id] });
await app.admin.api.deactivateStaff(removedStaff.id);
await app.admin.api.deactivatePatient(inactivePatient.id);

function filterRoutes(...rules) {
  return routes.filter((route) => rules.includes(route.rule));
}

function listRouteNames(rule) {
  return filterRoutes(rule)
    .map(({ method, path }) => `${method} ${path}`)
    .sort();
}

function callRoute(account, route) {
  const url = createRouteUrl(route, { patientId: patient.id });
  return app.sendRequest(account, route.method, url).send(buildRequestBody(route));
}

test('every route declares an access rule', () => {
  expect(routes.length).toBeGreaterThan(40);
  expect(listRouteNames(undefined)).toEqual([]);
});

test('the guard rejects a route that declares no access rule', async () => {
  const context = new ExecutionContextHost([{}], Object, () => undefined);

  await expect(new AccessGuard({}, new Reflector(), {}).canActivate(context)).rejects.toMatchObject(
    { reason: 'forbidden' },
  );
});

test('only sign-in, health checks and app associations are public', () => {
  expect(listRouteNames('public')).toEqual([
    'GET /.well-known/apple-app-site-association',
    'GET /.well-known/assetlinks.json',
    'GET /system/live',
    'GET /system/ready',
    'POST /auth/patient/codes',
    'POST /auth/patient/passkey-challenges',
    'POST /auth/patient/passkey-sessions',
    'POST /auth/patient/sessions',
    'POST /auth/staff/codes',
    'POST /auth/staff/passkey-challenges',
    'POST /auth/staff/passkey-sessions',
    'POST /auth/staff/sessions',
  ]);
});

test('only the profile, the disclaimer and sign-out precede the disclaimer', () => {
  expect(listRouteNames('onboarding')).toEqual([
    'DELETE /auth/patient/sessions/current',
    'GET /me',
    'POST /me/disclaimer',
  ]);
});

test('staff, assignments, template writes and the audit log require an admin', () => {
  expect(listRouteNames('admin')).toEqual([
    'DELETE /templates/:templateId',
    'GET /audit-events',
    'GET /staff',
    'PATCH /staff/:staffId',
    'POST /staff',
    'POST /staff/:staffId/deactivate',
    'POST /staff/:staffId/reactivate',
    'PUT /patients/:patientId/care-team',
    'PUT /templates/:templateId',
  ]);
});

describe.each([
  [
    'an anonymous caller',
    null,
    ['onboarding', 'patient', 'staff', 'admin'],
    401,
    'session_expired',
  ],
  ['another patient', otherPatient, ['staff', 'admin'], 401, 'session_expired'],
  ['an inactive patient', inactivePatient, ['onboarding', 'patient'], 401, 'not_patient'],
  ['a patient before the disclaimer', onboardingPatient, ['patient'], 403, 'disclaimer_required'],
  ['removed staff', removedStaff, ['staff', 'admin'], 401, 'session_expired'],
  ['an assigned coach', assignedCoach, ['admin'], 403, 'forbidden'],
  ['an admin', app.admin, ['onboarding', 'patient'], 401, 'session_expired'],
])('%s', (_description, account, rules, status, reason) => {
  test.each(filterRoutes(...rules))(`gets ${reason} from $method $path`, async (route) => {
    expect(await callRoute(account, route)).toMatchObject({ status, body: { reason } });
  });
});

const patientScopedRoutes = filterRoutes('staff').filter(({ path }) => path.includes(':patientId'));

test.each(patientScopedRoutes)(
  'unassigned staff find no patient at $method $path',
  async (route) => {
    expect(await callRoute(unassignedStaff, route)).toMatchObject({
      status: 404,
      body: { message: `No patient has id ${patient.id}` },
    });
  },
);

test.each(patientScopedRoutes.filter(({ method }) => method === 'GET'))(
  'GET $path appends an audit event',
  async (route) => {
    await app.database.queryRows('delete from audit_events');

    await callRoute(assignedCoach, route);

    const { items } = await app.admin.api.listAuditEvents({});
    expect(items).toMatchObject([{ staffId: assignedCoach.id, patientId: patient.id }]);
  },
);
