import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  isTotal?: boolean;
}

/** One line of a breakdown or a receipt. A value that does not fit moves below its label. */
export function DetailRow({
  label,
  value,
  valueColor,
  isTotal = false,
}: DetailRowProps): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className="flex-row flex-wrap items-center gap-x-3">
      <AppText
        weight={isTotal ? 'extrabold' : 'semibold'}
        color={isTotal ? 'textPrimary' : 'textSecondary'}
        className={isTotal ? 'flex-1' : 'max-w-[65%]'}>
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'heading' : 'body'}
        weight="extrabold"
        color={valueColor}
        className="ml-auto max-w-full text-right">
        {value}
      </AppText>
    </View>
  );
}
