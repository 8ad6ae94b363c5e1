import { randomUUID } from 'node:crypto';

import { LIMITS } from '@sorrel/contracts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildJournalEntry } from '../support/builders';
import { buildRequestBody } from './support/request-bodies';
import { createRouteUrl, listRoutes } from './support/routes';
import { startTestApp } from './support/test-app';

const app = await startTestApp();
const writeRoutes = listRoutes(app.nestApp).filter(({ method }) =>
  ['POST', 'PUT', 'PATCH'].includes(method),
);

const patient = await app.createPatient();
await patient.api.putHealthConsent('water', { granted: true });
const accountByRule = {
  public: null,
  onboarding: patient,
  patient,
  staff: app.admin,
  admin: app.admin,
};

const targetPatient = await app.createPatient();
const parameters = {
  patientId: targetPatient.id,
  entryId: (await targetPatient.api.putJournalEntry(randomUUID(), buildJournalEntry())).id,
  staffId: (await app.createStaff()).id,
  templateId: (
    await app.admin.api.saveTemplate(randomUUID(), {
      ...buildRequestBody({ method: 'PUT', path: '/templates/:templateId' }),
      revision: 0,
    })
  ).id,
};

const EDGE_VALUES = [
  null,
  '',
  'a\0b',
  '\ud800',
  'x'.repeat(20_000),
  -1,
  0.5,
  2 ** 31,
  1e308,
  '0000-01-01',
  '9999-12-31T23:59:59Z',
  [],
  [[]],
  {},
];
const valueArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_VALUES), weight: 3 },
  fc.jsonValue({ maxDepth: 2 }),
);

function listFieldPaths(value) {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [
    [],
    ...entries.flatMap(([key, child]) => listFieldPaths(child).map((path) => [key, ...path])),
  ];
}

function replaceField(value, [key, ...remainingPath], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), {
    [key]: replaceField(value[key], remainingPath, replacement),
  });
}

function sendJson(route, text) {
  return app
    .sendRequest(accountByRule[route.rule], route.method, createRouteUrl(route, parameters))
    .type('json')
    .send(text);
}

async function getDatabaseChecksum() {
  const { rows } = await app.pool.query(
    "select md5(schema_to_xml('public', true, false, '')::text)",
  );
  return rows[0].md5;
}

describe.each(writeRoutes)('$method $path', (route) => {
  test('a body with any field replaced is accepted, or rejected without a write', async () => {
    const fieldPaths = listFieldPaths(buildRequestBody(route));
    const property = fc.asyncProperty(
      fc.constantFrom(...fieldPaths),
      valueArbitrary,
      async (fieldPath, value) => {
        // The bodies name revision 0, and a conflict would hide the rest of the route.
        await app.pool.query('update patients set plan_revision = 0 where plan_revision > 0');
        const expectedChecksum = await getDatabaseChecksum();

        const response = await sendJson(
          route,
          JSON.stringify(replaceField(buildRequestBody(route), fieldPath, value)),
        );

        expect(response.status).toBeLessThan(500);
        if (!response.ok) expect(await getDatabaseChecksum()).toBe(expectedChecksum);
      },
    );

    await fc.assert(property, { seed: 20270108, numRuns: 5 * fieldPaths.length });
  });

  test('truncated JSON gets 400', async () => {
    expect(await sendJson(route, '{"name":')).toMatchObject({
      status: 400,
      body: { reason: 'validation_failed' },
    });
  });

  test('deeply nested JSON causes no server error', async () => {
    const response = await sendJson(route, `{"values":${'['.repeat(50_000)}${']'.repeat(50_000)}}`);

    expect(response.status).toBeLessThan(500);
  });

  test('an oversized body gets 413', async () => {
    const response = await sendJson(
      route,
      JSON.stringify({ name: 'x'.repeat(LIMITS.planBodyBytes) }),
    );

    expect(response).toMatchObject({ status: 413, body: { reason: 'payload_too_large' } });
  });
});

test.each([
  ['/patients/not-an-id', 'patientId'],
  ['/patients?cursor=abc', 'cursor'],
  ['/patients?search=%00', 'search'],
  ['/audit-events?cursor=1e30', 'cursor'],
])('GET %s gets 400 for %s', async (path, field) => {
  const response = await app.sendRequest(app.admin, 'GET', path);

  expect(response).toMatchObject({
    status: 400,
    body: { fieldErrors: { [field]: expect.any(String) } },
  });
});
