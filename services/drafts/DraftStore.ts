import type { PhotoFiles } from '../../types/adapters';
import type { DraftPhoto, ListingDraft } from '../../types/listingDrafts';
import { showToast } from '../../utils/toast';
import { reportStorageFailure } from '../userStorage';
import { getPhotoIds, isPhotoUploaded } from './draftState';
import { readStoredDrafts, removeStoredDraft, writeStoredDraft } from './draftStorage';

export interface DraftStoreState {
  isLoaded: boolean;
  drafts: ListingDraft[];
  /** The sent fraction of each running upload, by photo id. */
  uploadProgress: Record<string, number | undefined>;
}

/** One user's drafts. Every change is written to the phone's storage at once. */
export class DraftStore {
  private state: DraftStoreState = { isLoaded: false, drafts: [], uploadProgress: {} };
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly userId: string,
    readonly photoFiles: PhotoFiles
  ) {}

  readonly getState = (): DraftStoreState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async loadDrafts(): Promise<void> {
    try {
      const storedDrafts = await readStoredDrafts(this.userId);
      const drafts = await Promise.all(storedDrafts.map((draft) => this.locatePhotoFiles(draft)));
      this.setState({ isLoaded: true, drafts });
    } catch {
      showToast('error', 'We could not read the drafts on this phone.');
      this.setState({ isLoaded: true });
    }
  }

  findDraft(id: string): ListingDraft | undefined {
    return this.state.drafts.find((draft) => draft.id === id);
  }

  addDraft(draft: ListingDraft): void {
    this.setState({ drafts: [draft, ...this.state.drafts] });
    writeStoredDraft(this.userId, draft).catch(reportStorageFailure);
  }

  /** Does nothing if the draft has been deleted. */
  updateDraft(id: string, update: (draft: ListingDraft) => ListingDraft): void {
    const previous = this.findDraft(id);
    if (!previous) return;
    const next = update(previous);
    if (next === previous) return;

    this.setState({ drafts: this.state.drafts.map((draft) => (draft.id === id ? next : draft)) });
    const keptIds = getPhotoIds(next.photos);
    writeStoredDraft(this.userId, next)
      .then(() =>
        this.deletePhotoFiles(previous.photos.filter((photo) => !keptIds.includes(photo.id)))
      )
      .catch(reportStorageFailure);
  }

  async deleteDraft(id: string): Promise<void> {
    const photos = this.findDraft(id)?.photos ?? [];
    this.setState({ drafts: this.state.drafts.filter((draft) => draft.id !== id) });
    await removeStoredDraft(this.userId, id);
    await this.deletePhotoFiles(photos);
  }

  async deleteAllDrafts(): Promise<void> {
    await Promise.all(this.state.drafts.map(({ id }) => this.deleteDraft(id)));
  }

  setUploadProgress(photoId: string, fraction: number | undefined): void {
    this.setState({ uploadProgress: { ...this.state.uploadProgress, [photoId]: fraction } });
  }

  private setState(changes: Partial<DraftStoreState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  /** iOS moves the app's directory in an update, so a stored URI is looked up again. */
  private async locatePhotoFiles(draft: ListingDraft): Promise<ListingDraft> {
    const photos = await Promise.all(
      draft.photos.map(async (photo) => ({
        ...photo,
        localUri: await this.photoFiles.findFileUri(photo.id),
      }))
    );
    return {
      ...draft,
      photos: photos.filter((photo) => photo.localUri !== null || isPhotoUploaded(draft, photo)),
    };
  }

  private async deletePhotoFiles(photos: DraftPhoto[]): Promise<void> {
    await Promise.all(photos.map(({ id }) => this.photoFiles.deleteFile(id)));
  }
}
