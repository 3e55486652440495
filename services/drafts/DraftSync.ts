import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import type { EditableListing } from '../../types/api';
import type { ListingDraft } from '../../types/listingDrafts';
import { findInvalidStep, getDraftErrors } from '../../utils/listingValidation';
import { recheckConnectivity } from '../connectivity';
import { ApiError, hasErrorCode } from '../errors';
import { deleteListing, getEditableListingKey, submitListing } from '../listingEdits';
import { isPrivateQuery } from '../queryFilters';
import type { DraftStore } from './DraftStore';
import { clearTemporaryUploadErrors } from './draftEdits';
import {
  createDraftFromListing,
  getReverifiedEdits,
  hasUnsyncedInput,
  isSubmitted,
} from './draftState';
import { refreshDraft, runSyncOperation, storeServerListing } from './syncOperations';
import { planSyncOperation } from './syncPlan';

const EDIT_DEBOUNCE_MS = 1500;
const RETRY_INTERVAL_MS = 30_000;

export type PublishResult =
  | { outcome: 'saved'; listing: EditableListing }
  /** Saving would hide a verified listing, and the owner has not agreed to that. */
  | { outcome: 'needsConsent' }
  /** The draft has an error, a conflict or a failed upload. */
  | { outcome: 'blocked' };

/** Sends one user's drafts to the server, with at most one request at a time for each draft. */
export class DraftSync {
  private isRunning = false;
  private debounceTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly queues = new Map<string, Promise<unknown>>();
  private readonly queuedSyncIds = new Set<string>();
  private readonly openDraftIds = new Set<string>();

  constructor(
    private readonly store: DraftStore,
    private readonly queryClient: QueryClient
  ) {}

  /** Returns the function that stops the sync, so that no draft is sent in another user's session. */
  startSync(): () => void {
    this.isRunning = true;
    const syncAllDrafts = (): void =>
      this.store.getState().drafts.forEach(({ id }) => void this.syncDraft(id));
    const removeOnlineListener = onlineManager.subscribe(syncAllDrafts);
    const removeFocusListener = focusManager.subscribe(syncAllDrafts);
    const retryTimer = setInterval(syncAllDrafts, RETRY_INTERVAL_MS);
    void this.store.loadDrafts().then(syncAllDrafts);

    return () => {
      this.isRunning = false;
      removeOnlineListener();
      removeFocusListener();
      clearInterval(retryTimer);
      clearTimeout(this.debounceTimer);
    };
  }

  /** Keeps the draft in the store, even with nothing to sync, until the returned function is called. */
  openDraft(initialDraft: ListingDraft): () => void {
    const { id } = initialDraft;
    this.openDraftIds.add(id);
    if (!this.store.findDraft(id)) this.store.addDraft(initialDraft);
    void this.enqueueTask(id, () => this.runInBackground(() => refreshDraft(this.store, id)));

    return () => {
      this.openDraftIds.delete(id);
      this.refreshQueries();
      void this.syncDraft(id);
    };
  }

  /** Stores an edit at once, and sends it when the user pauses. */
  editDraft(id: string, edit: (draft: ListingDraft) => ListingDraft): void {
    if (!this.store.findDraft(id)) this.restoreSyncedDraft(id);
    this.store.updateDraft(id, edit);
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(() => void this.syncDraft(id), EDIT_DEBOUNCE_MS);
  }

  /** Sends what can be sent without the owner's consent. It never changes a submitted listing. */
  async syncDraft(id: string): Promise<void> {
    // A sync that has not started yet will send this edit too.
    if (this.queuedSyncIds.has(id)) return;
    this.queuedSyncIds.add(id);

    await this.enqueueTask(id, async () => {
      this.queuedSyncIds.delete(id);
      await this.runInBackground(() => this.sendUnsubmittedDraft(id));
      await this.deleteIfSynced(id);
    });
  }

  /** Sends every edit, then submits the listing if it is a draft or was rejected. */
  publishDraft(id: string, allowsReverification: boolean): Promise<PublishResult> {
    const hasConsent = (draft: ListingDraft): boolean =>
      allowsReverification || getReverifiedEdits(draft).length === 0;
    const isValid = (draft: ListingDraft): boolean =>
      findInvalidStep(getDraftErrors(draft)) === undefined;

    return this.enqueueTask(id, async () => {
      await refreshDraft(this.store, id);
      await this.sendOperations(id, (draft) => hasConsent(draft) && isValid(draft));

      const draft = this.store.findDraft(id);
      const serverListing = draft?.serverListing;
      if (!draft || !serverListing?.canEdit || draft.conflictingFields.length > 0)
        return { outcome: 'blocked' };
      if (!hasConsent(draft)) return { outcome: 'needsConsent' };
      if (hasUnsyncedInput(draft)) return { outcome: 'blocked' };

      const listing = serverListing.canSubmit
        ? await submitListing(id, serverListing.version)
        : serverListing;
      storeServerListing(this.store, listing);
      return { outcome: 'saved', listing };
    });
  }

  /** A draft that only this phone has can be discarded offline. */
  discardDraft(id: string): Promise<void> {
    return this.enqueueTask(id, async () => {
      // The server is asked even for such a draft, because the response to its create may be lost.
      const isLocalOnly = this.store.findDraft(id)?.serverListing === null;
      if (onlineManager.isOnline() || !isLocalOnly) await deleteListing(id);
      await this.store.deleteDraft(id);
      this.queryClient.removeQueries({ queryKey: getEditableListingKey(id) });
    });
  }

  private async sendUnsubmittedDraft(id: string): Promise<void> {
    const canSend = (draft: ListingDraft): boolean => !isSubmitted(draft);
    const draft = this.store.findDraft(id);
    if (!draft || !canSend(draft) || !planSyncOperation(clearTemporaryUploadErrors(draft))) return;

    // Photo requests carry no version, and another device may have submitted the listing.
    await refreshDraft(this.store, id);
    await this.sendOperations(id, canSend);
    if (!this.openDraftIds.has(id)) this.refreshQueries();
  }

  private async sendOperations(
    id: string,
    canSend: (draft: ListingDraft) => boolean
  ): Promise<void> {
    this.store.updateDraft(id, clearTemporaryUploadErrors);
    while (this.isRunning) {
      const draft = this.store.findDraft(id);
      const operation = draft && canSend(draft) ? planSyncOperation(draft) : null;
      if (!operation) return;
      await runSyncOperation(this.store, id, operation);
    }
  }

  private enqueueTask<Result>(id: string, task: () => Promise<Result>): Promise<Result> {
    const result = (this.queues.get(id) ?? Promise.resolve()).then(task, task);
    this.queues.set(id, result);
    return result;
  }

  /** A failed request is not reported: the input is safe on the phone, and the next sync retries. */
  private async runInBackground(task: () => Promise<void>): Promise<void> {
    try {
      if (this.isRunning && onlineManager.isOnline()) await task();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (hasErrorCode(error, 'unreachable')) recheckConnectivity();
    }
  }

  private async deleteIfSynced(id: string): Promise<void> {
    const draft = this.store.findDraft(id);
    if (!this.isRunning || !draft || this.openDraftIds.has(id) || hasUnsyncedInput(draft)) return;
    // Offline, the cached list of listings may not include this draft yet.
    if (draft.serverListing?.status === 'draft' && !onlineManager.isOnline()) return;
    // The cached copy lets the owner reopen the listing offline.
    if (draft.serverListing)
      this.queryClient.setQueryData(getEditableListingKey(id), draft.serverListing);
    await this.store.deleteDraft(id);
  }

  /** A picked photo can finish shrinking after the wizard has closed and its draft has synced. */
  private restoreSyncedDraft(id: string): void {
    const listing = this.queryClient.getQueryData<EditableListing>(getEditableListingKey(id));
    if (listing) this.store.addDraft(createDraftFromListing(listing));
  }

  private refreshQueries(): void {
    if (this.isRunning) void this.queryClient.invalidateQueries({ predicate: isPrivateQuery });
  }
}
