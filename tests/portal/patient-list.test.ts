import { addDays } from '@sorrel/domain';

import { buildPlanItem, getClinicDate, publishPlan } from '../support/builders';
import { expect, expectNoAxeViolations, focusByTabbing, test } from './support';

function getNameLinks(page) {
  return page.getByRole('table').getByRole('link', { name: /^\D/ });
}

function getRow(page, patient) {
  return page.getByRole('row', { name: patient.email });
}

test('an empty list says how to add a patient', async ({ page }) => {
  await page.goto('/patients');

  await expect(page.getByText('Invite a patient, or ask a clinic admin')).toBeVisible();
  await expectNoAxeViolations(page);
});

test.describe('with three patients', () => {
  test.beforeEach(async ({ page, server, staff }) => {
    const anita = await server.createPatient({ staff, name: 'Anita Desai' });
    await publishPlan(staff, anita.id, {
      items: [buildPlanItem({ date: addDays(getClinicDate(), 20) })],
    });
    await server.createPatient({ staff, name: 'Marisol Vega' });
    await server.invitePatient({ staff, name: 'Ruth Lindqvist' });
    await page.goto('/patients');
  });

  test('lists flagged patients first', async ({ page }) => {
    await expect(getNameLinks(page)).toHaveText(['Marisol Vega', 'Ruth Lindqvist', 'Anita Desai']);
  });

  test('counts patients by status', async ({ page }) => {
    await expect(page.getByText('2 active · 1 invited · 0 inactive')).toBeVisible();
  });

  test('a search survives a reload', async ({ page }) => {
    await page.getByRole('searchbox').pressSequentially(' MARISOL v');
    await expect(page).toHaveURL('/patients?search=MARISOL+v');

    await page.reload();

    await expect(page.getByRole('searchbox')).toHaveValue('MARISOL v');
    await expect(getNameLinks(page)).toHaveText(['Marisol Vega']);
  });

  test('filters combine', async ({ page }) => {
    await page.getByRole('button', { name: 'Flagged' }).click();
    await page.getByRole('combobox', { name: 'Status' }).selectOption('Active');

    await expect(page).toHaveURL('/patients?filter=flagged&status=active');
    await expect(getNameLinks(page)).toHaveText(['Marisol Vega']);
  });

  test('a second click on a column reverses its order', async ({ page }) => {
    await page.getByRole('button', { name: 'Name' }).click();
    await page.getByRole('button', { name: 'Name' }).click();

    await expect(getNameLinks(page)).toHaveText(['Ruth Lindqvist', 'Marisol Vega', 'Anita Desai']);
  });

  test('a search without matches can be cleared', async ({ page }) => {
    await page.getByRole('searchbox').fill('%');

    await page.getByRole('link', { name: 'Clear filters' }).click();

    await expect(page.getByRole('searchbox')).toHaveValue('');
    await expect(getNameLinks(page)).toHaveCount(3);
  });

  test('returning from a patient restores the filters', async ({ page }) => {
    await page.getByRole('combobox', { name: 'Status' }).selectOption('Invited');
    await expect(getNameLinks(page)).toHaveCount(1);
    await getNameLinks(page).click();
    await page.getByRole('link', { name: 'Journal' }).click();

    await page.getByRole('link', { name: 'Back to patients' }).click();

    await expect(page).toHaveURL('/patients?status=invited');
  });

  test('a patient opens by keyboard', async ({ page }) => {
    await focusByTabbing(page.getByRole('link', { name: 'Anita Desai' }));
    await page.keyboard.press('Enter');

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Anita Desai');
  });

  test('passes axe', async ({ page }) => {
    await expect(getNameLinks(page)).toHaveCount(3);
    await expectNoAxeViolations(page);
  });
});

test('paging works in both directions after a reload', async ({ page, server, staff }) => {
  await Promise.all(Array.from({ length: 51 }, () => server.invitePatient({ staff })));
  await page.goto('/patients');
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByText('Page 2')).toBeVisible();

  await page.reload();
  await expect(getNameLinks(page)).toHaveCount(1);
  await page.getByRole('button', { name: 'Previous' }).click();

  await expect(getNameLinks(page)).toHaveCount(50);
});

test('the unread count links to the messages', async ({ page, server, patient }) => {
  await server.database.queryRows('update patients set unread_by_staff_count = 2 where id = $1', [
    patient.id,
  ]);
  await page.goto('/patients');

  await page.getByRole('link', { name: '2 unread' }).click();

  await expect(page).toHaveURL(`/patients/${patient.id}/messages`);
});

test('flags a plan that ends within a week', async ({ page, staff, patient }) => {
  await publishPlan(staff, patient.id, {
    items: [buildPlanItem({ date: addDays(getClinicDate(), 4) })],
  });

  await page.goto('/patients');

  await expect(getRow(page, patient)).toContainText('Plan ends in 4 days');
});

test.describe('an admin', () => {
  test.use({ staffRole: 'admin' });

  test('filters by care team', async ({ page, server }) => {
    const coach = await server.createStaff({ role: 'coach' });
    await server.invitePatient({ staff: coach, name: 'Mei Tanaka' });
    await server.invitePatient({ name: 'Carol Bennett' });
    await page.goto('/patients');

    await page.getByRole('combobox', { name: 'Care team' }).selectOption(coach.id);

    await expect(getNameLinks(page)).toHaveText(['Mei Tanaka']);
  });
});
