// Android's share sheet and in-app browser resolve before their activity covers the app.
const LAUNCH_TIMEOUT_MS = 2_000;

let pendingPromptCount = 0;
let launchDeadlineMs = 0;

/**
 * Runs a call that opens system UI, such as a picker, a permission dialog or the share sheet.
 * Android reports that UI as the app entering the background, which would engage the app lock.
 */
export async function runSystemPrompt<Result>(openPrompt: () => Promise<Result>): Promise<Result> {
  pendingPromptCount += 1;
  launchDeadlineMs = Date.now() + LAUNCH_TIMEOUT_MS;
  try {
    return await openPrompt();
  } finally {
    pendingPromptCount -= 1;
  }
}

export function isSystemPromptOpen(): boolean {
  return pendingPromptCount > 0 || Date.now() < launchDeadlineMs;
}
