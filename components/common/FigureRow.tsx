import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface FigureRowProps {
  figures: { label: string; value: string; unit?: string }[];
}

/** Labelled values side by side, such as rent, deposit and token. They wrap when they do not fit. */
export function FigureRow({ figures }: FigureRowProps): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-2">
      {figures.map(({ label, value, unit }) => (
        <View key={label} accessible>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="subheading">
            {value}
            {unit !== undefined && (
              <AppText variant="caption" color="textSecondary">{` ${unit}`}</AppText>
            )}
          </AppText>
        </View>
      ))}
    </View>
  );
}
