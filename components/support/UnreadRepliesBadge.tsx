import type { ReactNode } from 'react';
import { formatQuantity } from '../../utils/text';
import { StatusBadge } from '../common';

interface UnreadRepliesBadgeProps {
  count: number;
}

/** Renders nothing for a `count` of 0. */
export function UnreadRepliesBadge({ count }: UnreadRepliesBadgeProps): ReactNode {
  if (count === 0) return null;
  return <StatusBadge tone="info" label={formatQuantity(count, 'reply', 'replies')} />;
}
