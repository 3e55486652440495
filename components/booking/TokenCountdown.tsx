import type { ReactNode } from 'react';
import { useSecondsLeft } from '../../hooks/useSecondsLeft';
import { formatCountdown } from '../../utils/bookings';
import { formatTime } from '../../utils/dates';
import { AppText, Card, IconTile, ListRow } from '../common';

interface TokenCountdownProps {
  expiresAt: string;
}

export function TokenCountdown({ expiresAt }: TokenCountdownProps): ReactNode {
  const secondsLeft = useSecondsLeft(expiresAt);
  const isExpired = secondsLeft === 0;
  const tone = isExpired ? 'danger' : 'warning';

  return (
    <Card className="px-3">
      <ListRow
        leading={<IconTile icon="hourglass-outline" tone={tone} />}
        title={isExpired ? 'Time is up' : 'The home is on hold'}
        subtitle={
          isExpired
            ? 'Checking for a payment before the hold ends'
            : `Token due by ${formatTime(expiresAt)}`
        }
        trailing={
          <AppText role="timer" variant="title" color={tone}>
            {formatCountdown(secondsLeft)}
          </AppText>
        }
      />
    </Card>
  );
}
