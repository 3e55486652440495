import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

interface ScreenHeaderProps {
  title: string;
  /** `stack` has a back button. `tab` has a large title. */
  variant?: 'stack' | 'tab';
  trailing?: ReactNode;
}

export function ScreenHeader({ title, variant = 'stack', trailing }: ScreenHeaderProps): ReactNode {
  const insets = useScreenInsets();

  return (
    <View style={{ paddingTop: insets.top }} className="px-gutter pb-2">
      <View className="min-h-11 flex-row items-center gap-3">
        {variant === 'stack' && <BackButton />}
        <AppText
          role="heading"
          variant={variant === 'tab' ? 'display' : 'heading'}
          numberOfLines={2}
          className="flex-1">
          {title}
        </AppText>
        {trailing}
      </View>
    </View>
  );
}
