import type { ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import type { IconName } from '../../types/display';
import { formatCount } from '../../utils/money';
import { AppText, Card, IconTile } from '../common';

interface QueueTileProps {
  icon: IconName;
  tone: Tone;
  count: number;
  /** What is waiting, such as "Listings". */
  subject: string;
  /** What it is waiting for, such as "to verify". */
  task: string;
  onPress: () => void;
}

export function QueueTile({
  icon,
  tone,
  count,
  subject,
  task,
  onPress,
}: QueueTileProps): ReactNode {
  return (
    <Card onPress={onPress} className="flex-1 py-3 pl-3 pr-1">
      <IconTile icon={icon} tone={tone} />
      <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit className="mt-2">
        {formatCount(count)}
      </AppText>
      <AppText variant="caption" color="textSecondary">{`${subject}\n${task}`}</AppText>
    </Card>
  );
}
