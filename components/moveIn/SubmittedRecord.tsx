import type { ReactNode } from 'react';
import type { MoveInRecord } from '../../types/api';
import { formatBusinessDate } from '../../utils/dates';
import { AppText, Card, DetailRow, Notice, Section } from '../common';
import { MeterReadingsSection } from './MeterReadingsSection';
import { OwnerComment } from './OwnerComment';
import { RoomRecord } from './RoomRecord';

interface SubmittedRecordProps {
  record: MoveInRecord;
}

function formatEventDate(instant: string | null): string {
  return instant === null ? 'Not yet' : formatBusinessDate(instant, 'd MMM yyyy');
}

function describeState({ reviewedAt, canReview }: MoveInRecord): string {
  if (reviewedAt !== null)
    return 'This record is final. It is the reference for the deposit at move-out.';
  if (canReview) return 'Accept this record, or comment where you disagree. It is then final.';
  return 'The tenant’s entries can no longer change. The owner has not answered.';
}

export function SubmittedRecord({ record }: SubmittedRecordProps): ReactNode {
  return (
    <>
      <Card className="gap-2 p-4">
        <AppText variant="subheading">{record.homeTitle}</AppText>
        <DetailRow label="Sent by the tenant" value={formatEventDate(record.submittedAt)} />
        <DetailRow
          label={record.status === 'accepted' ? 'Accepted by the owner' : 'Answered by the owner'}
          value={formatEventDate(record.reviewedAt)}
        />
        <OwnerComment comment={record.ownerComment} />
        <Notice icon="lock-closed-outline" message={describeState(record)} />
      </Card>
      <Section title="Rooms">
        {record.rooms.map((room) => (
          <Card key={room.id} className="p-4">
            <RoomRecord room={room} />
          </Card>
        ))}
      </Section>
      <MeterReadingsSection record={record} />
    </>
  );
}
