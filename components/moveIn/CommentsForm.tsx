import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommentOnMoveInRecord } from '../../hooks/useMoveInRecord';
import { showFieldErrors } from '../../services/formErrors';
import type { MoveInRecord } from '../../types/api';
import { Card, FormTextField, Notice, ScrollContent, SubmitBar } from '../common';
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
  const commenting = useCommentOnMoveInRecord(bookingId, () =>
    navigation.popTo('MoveInRecord', { bookingId })
  );

  const submitForm = form.handleSubmit(({ comment, roomComments }) =>
    commenting.mutate(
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
      <SubmitBar
        label="Send comments"
        isLoading={commenting.isPending}
        onPress={submitForm}
        offlineMessage="Reconnect to send your comments."
        hasUnsavedInput={form.formState.isDirty}
      />
    </>
  );
}
