import { ApiError } from '@sorrel/client';
import { DEFAULT_TARGETS } from '@sorrel/contracts';
import { describe, expect, it, vi } from 'vitest';

import { undoEdit } from '../../plan-editor/edit-history';
import { DraftSession } from './draft-session';

const DATE = '2027-01-11';

/** Applies the server's revision rule to a draft in memory. `beforeResponse` runs after a commit. */
function createFakeApi() {
  const api = {
    draft: {
      revision: 0,
      startDate: DATE,
      fromDate: DATE,
      publishedVersion: null,
      targets: DEFAULT_TARGETS,
      items: [],
    },
    beforeResponse: vi.fn(),
    getDraft: async () => api.draft,
    saveDraft: async (_patientId, input) => {
      if (input.revision !== api.draft.revision)
        throw new ApiError('revision_conflict', 'Stale revision');
      api.draft = { ...api.draft, ...input, revision: input.revision + 1 };
      api.beforeResponse();
      return api.draft;
    },
  };
  return api;
}

function openSession(api) {
  return new DraftSession(api, 'patient-id', { serverDraft: api.draft, published: null });
}

function editKcalTarget(session, kcal) {
  session.editContent({ targets: { ...DEFAULT_TARGETS, kcal } });
}

function saveKcalTarget(session, kcal) {
  editKcalTarget(session, kcal);
  return session.syncDraft();
}

function dropNextResponse(api) {
  api.beforeResponse.mockImplementationOnce(() => {
    throw new ApiError('timeout', 'No response');
  });
}

describe('DraftSession', () => {
  it('saves an edit that is made during a save', async () => {
    const api = createFakeApi();
    const session = openSession(api);
    api.beforeResponse.mockImplementationOnce(() => editKcalTarget(session, 1_600));

    await saveKcalTarget(session, 1_500);

    expect(api.draft.targets.kcal).toBe(1_600);
  });

  it('sends one request for concurrent saves of the same content', async () => {
    const api = createFakeApi();
    const session = openSession(api);

    await Promise.all([saveKcalTarget(session, 1_500), session.syncDraft()]);

    expect(api.draft.revision).toBe(1);
  });

  it('saves a later edit after a lost response', async () => {
    const api = createFakeApi();
    const session = openSession(api);
    dropNextResponse(api);
    await saveKcalTarget(session, 1_500);

    await saveKcalTarget(session, 1_600);

    expect(api.draft.targets.kcal).toBe(1_600);
  });

  it('saves the undo of an edit whose response was lost', async () => {
    const api = createFakeApi();
    const session = openSession(api);
    dropNextResponse(api);
    await saveKcalTarget(session, 1_500);

    session.store.setState(({ history }) => ({ history: undoEdit(history) }));
    await session.syncDraft();

    expect(api.draft.targets.kcal).toBe(DEFAULT_TARGETS.kcal);
  });

  it("keeps another editor's save that follows a lost response", async () => {
    const api = createFakeApi();
    const session = openSession(api);
    dropNextResponse(api);
    await saveKcalTarget(session, 1_500);
    await saveKcalTarget(openSession(api), 2_000);

    const isSaved = await session.syncDraft();

    expect(isSaved).toBe(false);
    expect(api.draft.targets.kcal).toBe(2_000);
  });

  it("reports another editor's save without replacing the content on screen", async () => {
    const api = createFakeApi();
    const session = openSession(api);
    await saveKcalTarget(openSession(api), 2_000);

    await session.syncDraft();

    expect(session.store.getState()).toMatchObject({
      conflict: { serverDraft: { targets: { kcal: 2_000 } } },
      history: { present: { targets: DEFAULT_TARGETS } },
    });
  });
});
