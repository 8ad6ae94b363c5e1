import { PATIENT_ACCOUNTS, STAFF_ACCOUNTS } from '../seed/content/accounts';
import type { Recorder } from './recorder';
import { saveSampleDraft } from './sample-draft';
import { submitSignInForm } from './sign-in';

interface DialogTrigger {
  button: string | RegExp;
  /** The item to choose when `button` opens a menu. */
  menuItem?: string;
}

async function captureDialogs(
  { page, clickControl, captureScreen }: Recorder,
  triggersByName: Record<string, DialogTrigger>,
): Promise<void> {
  const dialog = page.getByRole('dialog');
  for (const [name, { button, menuItem }] of Object.entries(triggersByName)) {
    await clickControl('button', button);
    if (menuItem) await clickControl('menuitem', menuItem);
    await captureScreen(name, await dialog.getByRole('heading').first().innerText());
    await page.keyboard.press('Escape');
    await dialog.waitFor({ state: 'hidden' });
  }
}

async function capturePatientTabs(recorder: Recorder, patientId: string): Promise<void> {
  await recorder.page.goto(`/patients/${patientId}`);
  for (const [tab, expectedText] of [
    ['Progress', 'Charts'],
    ['Logs', 'Choose dates'],
    ['Journal', 'Journal entries'],
    ['Messages', /That helped today|No messages yet/],
    ['Plan', 'Daily targets'],
  ] as const) {
    await recorder.clickControl('link', new RegExp(`^${tab}`));
    await recorder.captureScreen(tab.toLowerCase(), expectedText);
  }
}

async function capturePrintedWeek({ page, captureScreen }: Recorder): Promise<void> {
  await page.emulateMedia({ media: 'print' });
  await page.evaluate(() => window.dispatchEvent(new Event('beforeprint')));
  await captureScreen('plan-print', 'Ingredients');
  await page.evaluate(() => window.dispatchEvent(new Event('afterprint')));
  await page.emulateMedia({ media: 'screen' });
}

async function captureHistoryPatient(recorder: Recorder): Promise<void> {
  await capturePatientTabs(recorder, PATIENT_ACCOUNTS.history.id);
  await capturePrintedWeek(recorder);
  await recorder.page.getByText('Programs').click();
  await captureDialogs(recorder, {
    'plan-review': { button: 'Review and publish' },
    'plan-history': { button: 'History' },
    'plan-targets': { button: 'Edit targets' },
    'plan-copy-week': { button: 'Copy week' },
    'plan-save-template': { button: 'More plan actions', menuItem: 'Save week as template' },
    'plan-apply-template': { button: 'Add Starter week' },
    'plan-item': { button: /^Apple and walnuts/ },
    'patient-edit': { button: 'Manage patient', menuItem: 'Edit details and allergens' },
    'patient-care-team': { button: 'Manage patient', menuItem: 'Change care team' },
    'patient-deactivate': { button: 'Manage patient', menuItem: 'Deactivate' },
  });
  await recorder.page.getByRole('row').last().scrollIntoViewIfNeeded();
  await recorder.captureScreen('plan-end', 'Totals');
  await recorder.clickControl('link', 'Progress');
  await recorder.page.getByText('Table', { exact: true }).click();
  await recorder.captureScreen('progress-table', 'and target');
}

async function captureFailureStates({
  page,
  clickControl,
  captureScreen,
}: Recorder): Promise<void> {
  await page.context().setOffline(true);
  await clickControl('link', 'Patients');
  await captureScreen('patients-offline', 'Waiting for a connection');
  await page.route('**/v1/**', (route) => route.abort());
  await page.context().setOffline(false);
  await captureScreen('patients-error', 'This didn’t load');
  await page.reload();
  await captureScreen('error', 'This page didn’t load');
}

/** Every page and main dialog, with a patient who has a draft and 90 days of records. */
export async function captureFullPortal(recorder: Recorder): Promise<void> {
  const { page, clickControl, captureScreen } = recorder;
  await saveSampleDraft();
  await page.goto('/');
  await captureScreen('sign-in', 'Sign in to your clinic');
  await submitSignInForm(page, STAFF_ACCOUNTS.admin.email);
  await captureScreen('patients', PATIENT_ACCOUNTS.history.name);
  await captureDialogs(recorder, { 'patients-invite': { button: 'Invite patient' } });
  await captureHistoryPatient(recorder);

  await clickControl('link', 'Templates');
  await captureScreen('templates', 'New template');
  await clickControl('link', /^Four-week foundations/);
  await captureScreen('template', 'Copy week');
  await clickControl('link', 'Staff');
  await captureScreen('staff', STAFF_ACCOUNTS.coach.email);
  await captureDialogs(recorder, { 'staff-add': { button: 'Add staff member' } });
  await clickControl('link', 'Audit log');
  await captureScreen('audit', PATIENT_ACCOUNTS.history.name);
  await page.goto('/account');
  await captureScreen('account', 'Add a passkey');
  await page.goto('/unknown');
  await captureScreen('not-found', 'not found');
}

/** The tabs of a patient without a plan or records, a new template, and the failure states. */
export async function captureEmptyPortal(recorder: Recorder): Promise<void> {
  await recorder.page.goto('/templates/new');
  await submitSignInForm(recorder.page, STAFF_ACCOUNTS.admin.email);
  await recorder.captureScreen('template', 'Copy week');
  await capturePatientTabs(recorder, PATIENT_ACCOUNTS.invited.id);
  await captureFailureStates(recorder);
}
