import type { ReactNode } from 'react';
import { formatRupees } from '../../utils/money';
import { AppText } from '../common';

interface MonthlyRentProps {
  rentPaise: number;
  variant: 'title' | 'heading' | 'subheading';
  /** For a home that is no longer available. */
  isMuted?: boolean;
}

export function MonthlyRent({ rentPaise, variant, isMuted = false }: MonthlyRentProps): ReactNode {
  return (
    <AppText variant={variant} color={isMuted ? 'textSecondary' : 'primary'}>
      {formatRupees(rentPaise)}
      <AppText variant="caption" color="textSecondary">
        {' /month'}
      </AppText>
    </AppText>
  );
}
