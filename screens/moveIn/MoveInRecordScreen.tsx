import type { ReactNode } from 'react';
import {
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
  StatusBadge,
  SummarySkeleton,
} from '../../components/common';
import { EmptyRecordView } from '../../components/moveIn/EmptyRecordView';
import { RecordDraft } from '../../components/moveIn/RecordDraft';
import { ReviewBar } from '../../components/moveIn/ReviewBar';
import { SubmissionBar } from '../../components/moveIn/SubmissionBar';
import { SubmittedRecord } from '../../components/moveIn/SubmittedRecord';
import { MOVE_IN_STATUS_APPEARANCES } from '../../constants/moveIn';
import { useMoveInRecord } from '../../hooks/useMoveInRecord';
import type { MoveInRecord } from '../../types/api';
import type { AppScreenProps } from '../../types/navigation';

interface RecordContentProps {
  record: MoveInRecord;
}

function RecordContent({ record }: RecordContentProps): ReactNode {
  if (record.canEdit) return <RecordDraft record={record} />;
  if (record.submittedAt !== null) return <SubmittedRecord record={record} />;
  return <EmptyRecordView record={record} />;
}

export function MoveInRecordScreen({ route }: AppScreenProps<'MoveInRecord'>): ReactNode {
  const query = useMoveInRecord(route.params.bookingId);

  return (
    <Screen>
      <ScreenHeader
        title="Move-in record"
        trailing={query.data && <StatusBadge {...MOVE_IN_STATUS_APPEARANCES[query.data.status]} />}
      />
      <QueryView query={query} skeleton={<SummarySkeleton />}>
        {(record) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              <RecordContent record={record} />
            </ScrollContent>
            {record.canEdit && <SubmissionBar record={record} />}
            {record.canReview && <ReviewBar bookingId={record.bookingId} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
