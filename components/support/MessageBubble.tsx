import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTime } from '../../utils/dates';
import { AppText, GradientFill } from '../common';

interface MessageBubbleProps {
  message: string;
  authorName: string;
  createdAt: string;
  /** The viewer's side wrote the message. */
  isOutgoing: boolean;
}

export function MessageBubble({
  message,
  authorName,
  createdAt,
  isOutgoing,
}: MessageBubbleProps): ReactNode {
  const bubbleClassName = isOutgoing ? 'rounded-br' : 'rounded-bl border border-border bg-surface';

  return (
    <View className={`gap-1 ${isOutgoing ? 'items-end' : 'items-start'}`}>
      <View className={`max-w-[85%] overflow-hidden rounded-card px-3.5 py-2.5 ${bubbleClassName}`}>
        {isOutgoing && <GradientFill gradient="action" />}
        <AppText selectable color={isOutgoing ? 'onAction' : 'textPrimary'}>
          {message}
        </AppText>
      </View>
      <AppText variant="micro" color="textSecondary" className="px-1">
        {`${authorName} · ${formatTime(createdAt)}`}
      </AppText>
    </View>
  );
}
