import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ComparedHome } from '../../types/api';
import type { ComparisonRow } from '../../utils/comparison';
import { AppText, Section } from '../common';

interface ComparisonTableProps {
  title: string;
  homes: ComparedHome[];
  rows: ComparisonRow[];
  /** Shrinks a value that does not fit, since an amount must not wrap between its digits. */
  hasAmounts?: boolean;
}

/** Each label is above its values, which leaves the whole width to the homes' columns. */
export function ComparisonTable({
  title,
  homes,
  rows,
  hasAmounts = false,
}: ComparisonTableProps): ReactNode {
  if (rows.length === 0) return null;

  return (
    <Section title={title}>
      {rows.map(({ label, cells }) => (
        <View key={label} className="gap-1">
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <View className="flex-row gap-2">
            {cells.map(({ text, isBest }, index) => (
              <View
                key={index}
                accessible
                aria-label={`${homes[index]?.title}, ${label}: ${text}${isBest ? ', best' : ''}`}
                className={`min-h-9 flex-1 justify-center rounded-input px-1 py-1.5 ${isBest ? 'bg-success-container' : 'bg-surface'}`}>
                <AppText
                  variant="label"
                  weight={isBest ? 'extrabold' : 'semibold'}
                  color={isBest ? 'success' : 'textPrimary'}
                  numberOfLines={hasAmounts ? 1 : undefined}
                  adjustsFontSizeToFit={hasAmounts}
                  maxFontSizeMultiplier={1.3}
                  className="text-center">
                  {text}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      ))}
    </Section>
  );
}
