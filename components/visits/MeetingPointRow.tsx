import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSetMeetingPoint } from '../../hooks/useVisits';
import { showFieldErrors } from '../../services/formErrors';
import type { Visit } from '../../types/api';
import { Button, FormTextField, MenuRow, OfflineNotice, Sheet } from '../common';

interface MeetingPointRowProps {
  visit: Visit;
}

/** Shows the meeting point to the guide or an admin, and opens a sheet that edits it. */
export function MeetingPointRow({ visit }: MeetingPointRowProps): ReactNode {
  const update = useSetMeetingPoint(visit.id);
  const [isEditing, setIsEditing] = useState(false);
  const form = useForm({ values: { meetingPoint: visit.meetingPoint ?? '' } });

  const submitForm = form.handleSubmit(({ meetingPoint }) =>
    update.mutate(meetingPoint, {
      onSuccess: () => setIsEditing(false),
      onError: (error) => showFieldErrors(form, error),
    })
  );

  return (
    <>
      <MenuRow
        icon="flag-outline"
        label={visit.meetingPoint ? `Meet at ${visit.meetingPoint}` : 'Add a meeting point'}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title="Meeting point"
        footer={
          <Button
            requiresConnection
            label="Save"
            isLoading={update.isPending}
            onPress={submitForm}
            className="flex-1"
          />
        }>
        <FormTextField
          control={form.control}
          name="meetingPoint"
          label="Landmark"
          placeholder="Metro station, gate B"
          hint="The tenant sees this. Choose a public place, not the home’s address."
          onSubmitEditing={() => void submitForm()}
        />
        <OfflineNotice message="Reconnect to save the meeting point." />
      </Sheet>
    </>
  );
}
