import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecordWrite } from '../../hooks/useMoveInRecord';
import { FORM_MUTATION_META, showFieldErrors } from '../../services/formErrors';
import { commentOnMoveInRecord } from '../../services/moveIn';
import type { MoveInComments, MoveInRecord } from '../../types/api';
import {
  ActionBar,
  Button,
  Card,
  FormTextField,
  Notice,
  ScrollContent,
  UnsavedInputGuard,
} from '../common';
import { RoomRecord } from './RoomRecord';

interface CommentsFormProps {
  record: MoveInRecord;
}

export function CommentsForm({ record }: CommentsFormProps): ReactNode {
  const { bookingId, rooms, maxTextLength } = record;
  const navigation = useAppNavigation();
  const form = useForm({
    defaultValues: { comment: '', roomComments: rooms.map(({ id }) => ({ id, comment: '' })) },
  });
  const write = useRecordWrite(bookingId, sendComments, FORM_MUTATION_META);

  /** Navigates before the cache update, which unmounts this form. */
  async function sendComments(comments: MoveInComments): Promise<MoveInRecord> {
    const finalRecord = await commentOnMoveInRecord(bookingId, comments);
    navigation.popTo('MoveInRecord', { bookingId });
    return finalRecord;
  }

  const submitForm = form.handleSubmit(({ comment, roomComments }) =>
    write.mutate(
      { comment, rooms: roomComments },
      { onError: (error) => showFieldErrors(form, error) }
    )
  );

  return (
    <>
      <ScrollContent>
        <Notice
          tone="info"
          icon="lock-closed-outline"
          message="Say where you disagree. Once you send your comments, the record is final."
        />
        <FormTextField
          multiline
          control={form.control}
          name="comment"
          label="General comment"
          placeholder="About the home or the meter readings"
          maxLength={maxTextLength}
        />
        {rooms.map((room, index) => (
          <Card key={room.id} className="gap-3 p-4">
            <RoomRecord room={room} />
            <FormTextField
              multiline
              control={form.control}
              name={`roomComments.${index}.comment`}
              label={`Comment on ${room.name}`}
              placeholder="Leave it empty if you agree"
              maxLength={maxTextLength}
            />
          </Card>
        ))}
      </ScrollContent>
      <ActionBar offlineMessage="Reconnect to send your comments.">
        <Button
          requiresConnection
          label="Send comments"
          isLoading={write.isPending}
          onPress={submitForm}
          className="flex-1"
        />
      </ActionBar>
      <UnsavedInputGuard hasUnsavedInput={form.formState.isDirty} />
    </>
  );
}
