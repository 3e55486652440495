import type { PhotoFiles } from '../types/adapters';
import type { MoveInRecord, RoomFindings } from '../types/api';
import { createUserStorage } from './userStorage';

/** Increase it when a stored entry changes shape. */
const FORMAT_VERSION = 2;

interface RoomKey {
  bookingId: string;
  roomId: string;
}

/** `id` is the room's. */
const findingsStorage = createUserStorage<RoomKey & { id: string; findings: RoomFindings }>(
  'roomFindings',
  FORMAT_VERSION
);
const photoStorage = createUserStorage<RoomKey & { id: string }>('roomPhoto', FORMAT_VERSION);

export interface LocalPhoto {
  id: string;
  uri: string;
}

export interface RoomDraft {
  findings: RoomFindings | null;
  photos: LocalPhoto[];
}

/** Keeps one user's move-in notes and photos on the phone until the server has them. */
export class RoomDraftStore {
  constructor(
    private readonly userId: string,
    private readonly photoFiles: PhotoFiles
  ) {}

  async listRoomIds(): Promise<string[]> {
    return [...new Set((await this.listRoomKeys()).map(({ roomId }) => roomId))];
  }

  async listBookingIds(): Promise<string[]> {
    return [...new Set((await this.listRoomKeys()).map(({ bookingId }) => bookingId))];
  }

  async readDraft(roomId: string): Promise<RoomDraft> {
    const entries = await findingsStorage.readDrafts(this.userId);
    const photos: LocalPhoto[] = [];
    for (const id of await this.listPhotoIds(roomId)) {
      const uri = await this.photoFiles.findFileUri(id);
      if (uri === null) await this.deletePhoto(id);
      else photos.push({ id, uri });
    }
    return { findings: entries.find(({ id }) => id === roomId)?.findings ?? null, photos };
  }

  saveFindings(key: RoomKey, findings: RoomFindings): Promise<void> {
    return findingsStorage.writeDraft(this.userId, { ...key, id: key.roomId, findings });
  }

  deleteFindings(roomId: string): Promise<void> {
    return findingsStorage.removeDraft(this.userId, roomId);
  }

  /** Resolves to the stored copy of the photo. */
  async savePhoto(key: RoomKey, { id, uri: sourceUri }: LocalPhoto): Promise<LocalPhoto> {
    const uri = await this.photoFiles.saveFile(id, sourceUri);
    await photoStorage.writeDraft(this.userId, { ...key, id });
    return { id, uri };
  }

  async deletePhoto(photoId: string): Promise<void> {
    await photoStorage.removeDraft(this.userId, photoId);
    await this.photoFiles.deleteFile(photoId);
  }

  async deleteDraft(roomId: string): Promise<void> {
    await this.deleteFindings(roomId);
    for (const photoId of await this.listPhotoIds(roomId)) await this.deletePhoto(photoId);
  }

  async deleteAllDrafts(): Promise<void> {
    for (const roomId of await this.listRoomIds()) await this.deleteDraft(roomId);
  }

  /** Deletes the drafts that `record` can no longer accept: it is closed, or their room is removed. */
  async deleteObsoleteDrafts(record: MoveInRecord): Promise<void> {
    const editableRoomIds = record.canEdit ? record.rooms.map(({ id }) => id) : [];
    for (const { bookingId, roomId } of await this.listRoomKeys()) {
      const isObsolete = bookingId === record.bookingId && !editableRoomIds.includes(roomId);
      if (isObsolete) await this.deleteDraft(roomId);
    }
  }

  private async listRoomKeys(): Promise<RoomKey[]> {
    const findings = await findingsStorage.readDrafts(this.userId);
    const photos = await photoStorage.readDrafts(this.userId);
    return [...findings, ...photos];
  }

  private async listPhotoIds(roomId: string): Promise<string[]> {
    const photos = await photoStorage.readDrafts(this.userId);
    return photos.filter((photo) => photo.roomId === roomId).map(({ id }) => id);
  }
}
