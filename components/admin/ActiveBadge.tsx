import type { ReactNode } from 'react';
import { StatusBadge } from '../common';

interface ActiveBadgeProps {
  isActive: boolean;
}

export function ActiveBadge({ isActive }: ActiveBadgeProps): ReactNode {
  return isActive ? (
    <StatusBadge label="Active" tone="success" icon="checkmark-circle" />
  ) : (
    <StatusBadge label="Inactive" tone="muted" icon="eye-off" />
  );
}
