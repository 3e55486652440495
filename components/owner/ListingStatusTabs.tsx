import type { ReactNode } from 'react';
import { PROPERTY_STATUS_APPEARANCES } from '../../constants/listings';
import type { ListingCounts, PropertyStatus } from '../../types/api';
import type { Option } from '../../types/display';
import { formatCount } from '../../utils/money';
import { ChipTabs } from '../common';

const STATUS_ORDER: PropertyStatus[] = [
  'verified',
  'pending',
  'rejected',
  'rented',
  'draft',
  'archived',
];

interface ListingStatusTabsProps {
  /** Undefined for all statuses. */
  status: PropertyStatus | undefined;
  /** Undefined while the counts are unknown. */
  listingCounts: ListingCounts | undefined;
  onChange: (status: PropertyStatus | undefined) => void;
}

/** The selected chip shows how many listings it matches. */
export function ListingStatusTabs({
  status,
  listingCounts,
  onChange,
}: ListingStatusTabsProps): ReactNode {
  function toOption(value: PropertyStatus | undefined): Option<PropertyStatus | undefined> {
    const label = value ? PROPERTY_STATUS_APPEARANCES[value].label : 'All';
    if (value !== status || !listingCounts) return { value, label };

    const matchCount = value
      ? listingCounts[value]
      : Object.values(listingCounts).reduce((total, statusCount) => total + statusCount);
    return { value, label: `${label} · ${formatCount(matchCount)}` };
  }

  return (
    <ChipTabs
      options={[undefined, ...STATUS_ORDER].map(toOption)}
      value={status}
      onChange={onChange}
    />
  );
}
