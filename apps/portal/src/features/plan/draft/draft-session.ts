import { hasErrorReason } from '@sorrel/client';
import type { PlanVersion, PublishInput } from '@sorrel/contracts';
import { isSamePlanContent, reusePublishedIds, type PlanContent } from '@sorrel/domain';
import { createStore, type StoreApi } from 'zustand';

import { recordEdit } from '../../plan-editor/edit-history';
import { createDraftState, getPlanContent, hasUnsavedEdits, type DraftState } from './draft-state';
import { loadDraft, type DraftApi, type LoadedDraft } from './load-draft';

/** Holds one editor's draft and sends its requests one at a time, each with the latest revision. */
export class DraftSession {
  readonly store: StoreApi<DraftState>;
  private queue: Promise<unknown> = Promise.resolve();
  /** The last confirmed content and all that were sent since. The server may hold any of them. */
  private ownContents: Set<PlanContent>;

  constructor(
    private readonly api: DraftApi,
    private readonly patientId: string,
    loadedDraft: LoadedDraft,
  ) {
    this.store = createStore(() => createDraftState(loadedDraft));
    this.ownContents = new Set([this.state.history.present]);
  }

  editContent(changes: Partial<PlanContent>): void {
    const { history, published } = this.state;
    const content = { ...history.present, ...changes };
    content.items = reusePublishedIds(content.items, published?.items ?? []);
    if (isSamePlanContent(history.present, content)) return;
    this.store.setState({ history: recordEdit(history, content) });
  }

  /**
   * Saves unsaved edits, or else checks for another editor's. Resolves to true when everything is
   * saved. A failure is stored in `syncError`.
   */
  syncDraft(): Promise<boolean> {
    return this.enqueueTask(async () => {
      try {
        await (hasUnsavedEdits(this.state) ? this.saveEdits() : this.checkServerDraft());
        this.store.setState({ syncError: null });
      } catch (syncError) {
        this.store.setState({ syncError });
      }
      return !hasUnsavedEdits(this.state);
    });
  }

  /** `input.revision` is the reviewed revision, so edits that arrived since are never published. */
  publishDraft(input: PublishInput): Promise<PlanVersion> {
    const sendRequest = (): Promise<PlanVersion> => this.api.publishPlan(this.patientId, input);
    // Publishing is idempotent, so one retry distinguishes a lost response from a failure.
    return this.enqueueTask(() => sendRequest().catch(sendRequest)).finally(() => this.syncDraft());
  }

  /** The discarded content stays in the undo history. */
  discardDraft(): Promise<void> {
    return this.enqueueTask(async () => {
      await this.checkServerDraft();
      const { revision } = this.state.serverDraft;
      const serverDraft = await this.api.discardDraft(this.patientId, { revision });
      const content = getPlanContent(serverDraft);
      this.confirmContent(content, {
        serverDraft,
        history: recordEdit(this.state.history, content),
      });
    });
  }

  resolveConflict(resolution: 'reload' | 'overwrite'): void {
    const { conflict, history } = this.state;
    if (!conflict) return;
    const reloadedState = createDraftState(conflict);
    this.confirmContent(
      reloadedState.history.present,
      resolution === 'reload' ? reloadedState : { ...reloadedState, history },
    );
  }

  private get state(): DraftState {
    return this.store.getState();
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task, task);
    this.queue = result;
    return result;
  }

  private confirmContent(savedContent: PlanContent, changes: Partial<DraftState>): void {
    this.ownContents = new Set([savedContent]);
    this.store.setState({ ...changes, savedContent, conflict: null });
  }

  private async saveEdits(): Promise<void> {
    while (hasUnsavedEdits(this.state) && !this.state.conflict) {
      const { history, published } = this.state;
      const { revision, fromDate } = this.state.serverDraft;
      this.ownContents.add(history.present);
      this.store.setState({ savedContent: null });
      try {
        // History entries from before a publish still hold the days that the publish dropped.
        const content = getPlanContent(history.present, published?.effectiveFrom);
        const serverDraft = await this.api.saveDraft(this.patientId, {
          ...content,
          revision,
          fromDate,
        });
        this.confirmContent(history.present, { serverDraft });
      } catch (error) {
        if (!hasErrorReason(error, 'revision_conflict')) throw error;
        await this.checkServerDraft();
      }
    }
  }

  /** A newer revision of this editor's own content is a lost response or a publish, not a conflict. */
  private async checkServerDraft(): Promise<void> {
    const loadedDraft = await loadDraft(this.api, this.patientId, this.state.published);
    const { serverDraft } = loadedDraft;
    if (serverDraft.revision === this.state.serverDraft.revision) {
      // The patient's date may have advanced.
      this.store.setState(loadedDraft);
      return;
    }
    const ownContent = [...this.ownContents].findLast((content) =>
      isSamePlanContent(getPlanContent(content, serverDraft.fromDate), serverDraft),
    );
    if (ownContent) this.confirmContent(ownContent, loadedDraft);
    else this.store.setState({ conflict: loadedDraft });
  }
}
