import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface SelectableValueProps {
  label: string;
  value: string;
}

/** A labelled value that the user copies into another app. */
export function SelectableValue({ label, value }: SelectableValueProps): ReactNode {
  return (
    <View>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable variant="subheading">
        {value}
      </AppText>
    </View>
  );
}
