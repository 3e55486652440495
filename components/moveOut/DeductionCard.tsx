import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMoveInRecord } from '../../hooks/useMoveInRecord';
import type { Deduction } from '../../types/api';
import { formatRupees } from '../../utils/money';
import { AppText, Card, Notice, Skeleton } from '../common';
import { RoomAtMoveIn } from './RoomAtMoveIn';

interface DeductionRoomProps {
  bookingId: string;
  roomId: string;
}

function DeductionRoom({ bookingId, roomId }: DeductionRoomProps): ReactNode {
  const { data: record, isFetching, refetch } = useMoveInRecord(bookingId);
  const room = record?.rooms.find(({ id }) => id === roomId);

  if (room) return <RoomAtMoveIn room={room} />;
  if (isFetching) return <Skeleton className="h-24 rounded-input" />;
  return (
    <Notice
      tone="muted"
      message="The move-in record of this room did not load."
      action={{ label: 'Retry', onPress: () => void refetch() }}
    />
  );
}

interface DeductionCardProps {
  bookingId: string;
  deduction: Deduction;
  /** Controls below the deduction. */
  children?: ReactNode;
}

export function DeductionCard({ bookingId, deduction, children }: DeductionCardProps): ReactNode {
  return (
    <Card className="gap-3 p-4">
      <View accessible className="flex-row gap-4">
        <AppText weight="extrabold" className="flex-1">
          {deduction.reason}
        </AppText>
        <AppText weight="extrabold">{formatRupees(deduction.amountPaise)}</AppText>
      </View>
      {deduction.roomId !== null && (
        <DeductionRoom bookingId={bookingId} roomId={deduction.roomId} />
      )}
      {children}
    </Card>
  );
}
