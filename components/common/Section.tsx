import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';

interface SectionProps {
  title: string;
  count?: number;
  /** At the end of the title's line: a `TextLink`, a badge or a caption. */
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, count = 0, trailing, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <View className="shrink flex-row items-center gap-2">
          <AppText role="heading" variant="heading" className="shrink">
            {title}
          </AppText>
          <CountBadge count={count} />
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}
