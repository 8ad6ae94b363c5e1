import { PATIENT_ACCOUNTS } from '../seed/content/accounts';
import {
  closeDetail,
  injectRenderError,
  openPreview,
  reopenFromBackground,
  scrollToEnd,
  toggleDevSwitch,
} from './phone-actions';
import type { Recorder } from './recorder';
import { publishSampleDraft } from './sample-draft';
import { submitSignInForm } from './sign-in';

async function capturePlan({ page, clickControl, captureScreen }: Recorder): Promise<void> {
  await captureScreen('today', 'Meals');
  await clickControl('button', /^Dinner/);
  await captureScreen('meal', 'Ingredients');
  await closeDetail(page);
  await clickControl('button', /^Breakfast/);
  await captureScreen('meal-eaten', 'Ingredients');
  await closeDetail(page);
  await clickControl('button', 'Shopping list');
  await captureScreen('shopping-list', 'picked up');
  await closeDetail(page);

  await publishSampleDraft();
  await captureScreen('today-updated', /\d\schanges/);
  await clickControl('button', /Your plan was updated/);
  await captureScreen('plan-changes', 'What changed');
  await closeDetail(page);

  await clickControl('button', /\d\smin\s·/);
  await captureScreen('exercise', 'Intensity');
  await closeDetail(page);
  await scrollToEnd(page);
  await captureScreen('today-end', 'Logged today');
}

async function captureLogForms({ clickControl, captureScreen }: Recorder): Promise<void> {
  await clickControl('button', 'Log entry');
  for (const tab of ['Food', 'Activity', 'Water', 'Sleep', 'Body']) {
    await clickControl('tab', tab);
    await captureScreen(`log-${tab.toLowerCase()}`, 'Save entry');
  }
  await clickControl('button', 'Save entry');
  await captureScreen('log-error', 'Enter a weight');
  await clickControl('button', 'Close');
}

async function captureProgress({ page, clickControl, captureScreen }: Recorder): Promise<void> {
  await clickControl('tab', 'Progress');
  for (const [metric, period] of [
    ['Calories', '7 days'],
    ['Water', '7 days'],
    ['Activity', '7 days'],
    ['Steps', '30 days'],
    ['Sleep', '30 days'],
    ['Body', '90 days'],
  ] as const) {
    await clickControl('radio', period);
    await clickControl('radio', metric);
    await captureScreen(`progress-${metric.toLowerCase()}`, period);
  }
  await scrollToEnd(page);
  await captureScreen('progress-end', 'Progress');
}

async function captureJournal({ page, clickControl, captureScreen }: Recorder): Promise<void> {
  await clickControl('tab', 'Journal');
  await captureScreen('journal', 'Restless night');
  await clickControl('button', /Restless night/);
  await captureScreen('journal-entry', 'From your care team');
  await closeDetail(page);
  await clickControl('button', 'New entry');
  await captureScreen('journal-editor', 'How are you feeling?');
  await scrollToEnd(page);
  await captureScreen('journal-editor-end', 'Symptoms');
  await closeDetail(page);
}

async function captureSettings({ page, clickControl, captureScreen }: Recorder): Promise<void> {
  await clickControl('tab', 'Settings');
  await captureScreen('settings', 'Health data');
  for (const [name, rowName, expectedText] of [
    ['profile', /Name, birth date/, 'Units'],
    ['health-access', /Health access/, 'Choose what Sorrel may read'],
    ['passkeys', /Passkeys/, 'No passkeys yet'],
    ['health-privacy', /Health data privacy/, 'What Sorrel reads'],
    ['disclaimer', /Medical disclaimer/, 'Not medical advice'],
  ] as const) {
    await clickControl('button', rowName);
    await captureScreen(`settings-${name}`, expectedText);
    await closeDetail(page);
  }
  await scrollToEnd(page);
  await captureScreen('settings-end', 'Sign out');
  await clickControl('button', 'Sign out');
  await captureScreen('settings-sign-out', 'Sign out?');
  await clickControl('button', 'Stay signed in');
}

async function captureRenderError({ page, clickControl, captureScreen }: Recorder): Promise<void> {
  await clickControl('tab', 'Progress');
  await injectRenderError(page);
  await clickControl('radio', 'Calories');
  await captureScreen('render-error', 'Something went wrong');
}

async function captureOfflineStates({
  page,
  clickControl,
  captureScreen,
}: Recorder): Promise<void> {
  await toggleDevSwitch(page, 'Network');
  await clickControl('tab', 'Messages');
  await page
    .getByRole('textbox', { name: 'Message your care team' })
    .fill('When will my plan be ready?');
  await clickControl('button', 'Send');
  await captureScreen('messages-offline', 'will send when connected');
  await clickControl('tab', 'Today');
  await clickControl('button', 'Log entry');
  await clickControl('tab', 'Water');
  await clickControl('button', 'Add 250 ml');
  await page.getByRole('button', { name: 'Pending' }).waitFor();
  await page.getByText('Entry saved').waitFor({ state: 'hidden' });
  await page.getByText('New entries are kept').first().scrollIntoViewIfNeeded();
  await captureScreen('today-offline', 'New entries are kept');
  await scrollToEnd(page);
  await captureScreen('today-offline-end', 'Pending');
}

async function capturePhoto({ clickControl, captureScreen }: Recorder): Promise<void> {
  await clickControl('button', 'Add a photo');
  await clickControl('button', 'Send');
  await captureScreen('messages-photo', /^Sent/);
  await clickControl('button', 'View photo');
  await captureScreen('photo-viewer', /^Sent/);
  await clickControl('button', 'Close');
}

async function captureAppLock({ page, clickControl, captureScreen }: Recorder): Promise<void> {
  await clickControl('tab', 'Settings');
  await clickControl('switch', /^App lock/);
  await toggleDevSwitch(page, 'Biometric match');
  await reopenFromBackground(page);
  await captureScreen('app-lock', 'Sorrel is locked');
}

/** The screens of a patient with a plan and 90 days of records. */
export async function captureFullApp(recorder: Recorder): Promise<void> {
  const { page, clickControl, captureScreen } = recorder;
  await openPreview(page);
  await clickControl('button', 'I have an invitation');
  await submitSignInForm(page, PATIENT_ACCOUNTS.history.email);
  await clickControl('button', 'Skip');

  await capturePlan(recorder);
  await captureLogForms(recorder);
  await captureProgress(recorder);
  await captureJournal(recorder);
  await clickControl('tab', /^Messages/);
  await captureScreen('messages', 'That helped today');
  await captureSettings(recorder);
  await captureRenderError(recorder);
}

/** Onboarding, then the screens of a patient without a plan or records. */
export async function captureEmptyApp(recorder: Recorder): Promise<void> {
  const { page, clickControl, captureScreen } = recorder;
  await openPreview(page);
  await captureScreen('welcome', 'Menopause support');
  await clickControl('button', 'I have an invitation');
  await captureScreen('sign-in', 'No password is needed');
  await submitSignInForm(page, PATIENT_ACCOUNTS.invited.email);
  await captureScreen('disclaimer', 'Not medical advice');
  await clickControl('button', 'I understand and accept');
  await captureScreen('health-access', 'Choose what Sorrel may read');
  await clickControl('button', 'Skip');
  await captureScreen('today', 'Your clinic is preparing your plan');
  for (const [tab, expectedText] of [
    ['Progress', 'No entries'],
    ['Journal', 'Your journal is empty'],
    ['Messages', 'No messages yet'],
  ] as const) {
    await clickControl('tab', tab);
    await captureScreen(tab.toLowerCase(), expectedText);
  }
  await capturePhoto(recorder);
  await captureOfflineStates(recorder);
  await captureAppLock(recorder);
}
