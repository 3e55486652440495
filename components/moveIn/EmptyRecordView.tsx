import type { ReactNode } from 'react';
import { getToday } from '../../services/serverClock';
import type { MoveInRecord } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { EmptyView } from '../common';

interface EmptyRecordViewProps {
  record: MoveInRecord;
}

function describeAbsence(
  { role, startDate, lastDate }: MoveInRecord,
  today: string
): { title: string; message: string } {
  const dateRange = `${formatDate(startDate, 'd MMM')} to ${formatDate(lastDate, 'd MMM')}`;
  if (today > lastDate) {
    return {
      title: 'No record was made',
      message: `The home’s condition could be recorded from ${dateRange}.`,
    };
  }
  if (role === 'tenant') {
    return {
      title: 'Opens when you move in',
      message: `From ${dateRange}, note each room’s condition here to protect your deposit.`,
    };
  }
  return {
    title: 'Waiting for the tenant',
    message: `The tenant can record the home’s condition from ${dateRange}.`,
  };
}

/** For a record that has not been submitted and that the viewer cannot edit. */
export function EmptyRecordView({ record }: EmptyRecordViewProps): ReactNode {
  return <EmptyView illustration="noVisits" {...describeAbsence(record, getToday())} />;
}
