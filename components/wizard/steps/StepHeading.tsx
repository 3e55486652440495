import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../common';

interface StepHeadingProps {
  title: string;
  subtitle: string;
  counter?: string;
}

export function StepHeading({ title, subtitle, counter }: StepHeadingProps): ReactNode {
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <AppText role="heading" variant="title" className="flex-1">
          {title}
        </AppText>
        {counter !== undefined && (
          <AppText variant="label" color="textSecondary">
            {counter}
          </AppText>
        )}
      </View>
      <AppText color="textSecondary">{subtitle}</AppText>
    </View>
  );
}
