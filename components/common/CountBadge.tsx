import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** Renders nothing for a `count` of 0. */
export function CountBadge({ count, className = '' }: CountBadgeProps): ReactNode {
  if (count === 0) return null;
  return (
    <View
      className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1 ${className}`}>
      <AppText variant="micro" weight="extrabold" color="onAction" numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}
