import { useState, type ReactNode } from 'react';
import { ROOM_CONDITIONS } from '../../constants/moveIn';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useRoomDraftStore, useStoredRoomDraft } from '../../hooks/useRoomDrafts';
import { useRoomFindings } from '../../hooks/useRoomFindings';
import { useRoomUploads } from '../../hooks/useRoomUploads';
import type { RoomDraft } from '../../services/RoomDraftStore';
import { reportStorageFailure } from '../../services/userStorage';
import type { MoveInRecord, MoveInRoom } from '../../types/api';
import { toOptions } from '../../utils/options';
import {
  ActionBar,
  AppText,
  Button,
  ChoiceField,
  ScrollContent,
  TextField,
  UnsavedInputGuard,
} from '../common';
import { RoomPhotoEditor } from './RoomPhotoEditor';

const CONDITION_OPTIONS = toOptions(ROOM_CONDITIONS);

const SAVE_STATE_HINTS = {
  saved: 'Saved as you type.',
  saving: 'Saving…',
  unsaved: 'Not saved yet.',
};

interface RoomFormProps {
  record: MoveInRecord;
  room: MoveInRoom;
}

interface RoomFieldsProps extends RoomFormProps {
  storedDraft: RoomDraft;
}

function RoomFields({ record, room, storedDraft }: RoomFieldsProps): ReactNode {
  const { bookingId } = record;
  const navigation = useAppNavigation();
  const { isOffline } = useConnectivity();
  const store = useRoomDraftStore();
  const { findings, changeFindings, saveFindings, saveState } = useRoomFindings(
    bookingId,
    room,
    storedDraft.findings
  );
  const uploads = useRoomUploads(bookingId, room, storedDraft.photos);
  const [isFinishing, setIsFinishing] = useState(false);
  const hasPendingPhotos = uploads.pendingPhotos.length > 0;
  const isWaitingForPhotos = hasPendingPhotos && !isOffline;
  const hasFailedPhotos = uploads.pendingPhotos.some(({ hasFailed }) => hasFailed);

  async function finishRoom(): Promise<void> {
    setIsFinishing(true);
    const canLeave = isOffline || (await saveFindings());
    setIsFinishing(false);
    if (canLeave) navigation.popTo('MoveInRecord', { bookingId });
  }

  return (
    <>
      <ScrollContent>
        <ChoiceField
          label="Condition"
          options={CONDITION_OPTIONS}
          value={findings.condition}
          onChange={(condition) => changeFindings({ condition })}
        />
        <TextField
          multiline
          label="Notes"
          placeholder="Marks, cracks, leaks, and anything that does not work"
          hint={SAVE_STATE_HINTS[saveState]}
          maxLength={record.maxTextLength}
          value={findings.notes}
          onChangeText={(notes) => changeFindings({ notes })}
        />
        <RoomPhotoEditor record={record} room={room} uploads={uploads} />
      </ScrollContent>
      <ActionBar
        offlineMessage="Open this room again when you are online."
        footnote={
          isWaitingForPhotos && (
            <AppText variant="caption" color="textSecondary" className="text-center">
              {hasFailedPhotos ? 'Retry or discard the photos that failed.' : 'Uploading photos…'}
            </AppText>
          )
        }>
        <Button
          label={isOffline ? 'Keep on this phone' : 'Done'}
          disabled={isWaitingForPhotos}
          isLoading={isFinishing}
          onPress={finishRoom}
          className="flex-1"
        />
      </ActionBar>
      <UnsavedInputGuard
        hasUnsavedInput={saveState !== 'saved' || hasPendingPhotos}
        onDiscard={() => store.deleteDraft(room.id).catch(reportStorageFailure)}
      />
    </>
  );
}

export function RoomForm({ record, room }: RoomFormProps): ReactNode {
  const storedDraft = useStoredRoomDraft(room.id);
  return storedDraft && <RoomFields record={record} room={room} storedDraft={storedDraft} />;
}
